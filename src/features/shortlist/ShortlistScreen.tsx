import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { StaleDataNotice } from '@/components/ui/QueryStates';
import { ActionRow } from '@/components/ui/Row';
import { Screen, useContentBottomPadding } from '@/components/ui/Screen';
import { useQueryRefresh } from '@/components/ui/use-query-refresh';
import { spacing } from '@/constants/theme';
import { YourEnquiriesLink } from '@/features/enquiry/YourEnquiriesLink';
import { ShareShortlistButton } from '@/features/sharing/ShareButtons';
import {
  addToShortlist,
  removeFromShortlist,
  useShortlistStore,
  type ShortlistItem,
} from '@/stores/shortlist';
import { formatCount } from '@/utils/text';
import { useShortlistRefresh } from './queries';
import { ShortlistRow } from './ShortlistRow';

const UNDO_DURATION_MS = 8000;

interface ShortlistProps {
  items: ShortlistItem[];
  onRemove: (item: ShortlistItem) => void;
}

function Shortlist({ items, onRemove }: ShortlistProps): ReactNode {
  const query = useShortlistRefresh();
  const refreshControl = useQueryRefresh(query);
  const paddingBottom = useContentBottomPadding();
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.modelId}
      renderItem={({ item }) => <ShortlistRow model={item.model} onRemove={() => onRemove(item)} />}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
      ListHeaderComponent={
        <>
          {items.length > 0 && <StaleDataNotice query={query} />}
          <YourEnquiriesLink />
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon={Heart}
          title="No one shortlisted yet"
          message="Tap the heart on a model to keep them here, then enquire about everyone at once."
          action={{ label: 'Browse the roster', onPress: () => router.navigate('/') }}
        />
      }
    />
  );
}

export function ShortlistScreen(): ReactNode {
  const items = useShortlistStore((state) => state.items);
  const [removedItem, setRemovedItem] = useState<ShortlistItem | null>(null);
  const availableIds = items.filter((item) => item.model.published).map((item) => item.modelId);

  useEffect(() => {
    if (!removedItem) return;
    const timer = setTimeout(() => setRemovedItem(null), UNDO_DURATION_MS);
    return () => clearTimeout(timer);
  }, [removedItem]);

  function removeItem(item: ShortlistItem): void {
    removeFromShortlist(item.modelId);
    setRemovedItem(item);
  }

  function restoreItem({ model, addedAt }: ShortlistItem): void {
    addToShortlist(model, addedAt);
    setRemovedItem(null);
  }

  const footer = (
    <>
      {removedItem && (
        <Notice
          icon={HeartOff}
          message={`${removedItem.model.displayName} removed`}
          action={{ label: 'Undo', onPress: () => restoreItem(removedItem) }}
        />
      )}
      {availableIds.length > 0 && (
        <ActionRow leading={<ShareShortlistButton modelIds={availableIds} />}>
          <Button
            label="Enquire about all"
            onPress={() => router.push(`/enquiries/new?modelIds=${availableIds.join(',')}`)}
          />
        </ActionRow>
      )}
    </>
  );

  return (
    <Screen
      header={<TabHeader overline={formatCount(items.length, 'model')} title="Your shortlist" />}
      footer={(removedItem !== null || availableIds.length > 0) && footer}
    >
      <Shortlist items={items} onRemove={removeItem} />
    </Screen>
  );
}
