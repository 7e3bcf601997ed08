import Clock from 'lucide-react-native/icons/clock';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Model } from '@/features/models/queries';
import type { Draft } from '@/features/uploads/drafts';
import { UPLOAD_LIMITS } from '@/features/uploads/prepare-media';
import { formatCount } from '@/utils/text';
import { DraftSheet } from './DraftSheet';
import { MediaSheet } from './MediaSheet';
import type { MediaWrites } from './mutations';
import { PortfolioGrid } from './PortfolioGrid';
import { useItemsWithoutUnsentWrite } from './unsent-writes';
import { useOrderedMedia } from './use-ordered-media';

interface PortfolioContentProps {
  model: Model;
  drafts: Draft[];
  canReview: boolean;
  writes: MediaWrites;
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

export function PortfolioContent({
  model,
  drafts,
  canReview,
  writes,
  scrollRef,
}: PortfolioContentProps): ReactNode {
  const { items, moveMedia } = useOrderedMedia(model, writes);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const closeSheet = (): void => setSelectedId(null);

  const selectedItem = items.find(({ id }) => id === selectedId);
  const selectedDraft = drafts.find(({ id }) => id === selectedId);
  // Without a chosen cover the server picks one, and identifies it only by its URL.
  const coverId = items.find(({ url }) => url === model.cover?.url)?.id;
  const pendingItems = useItemsWithoutUnsentWrite(
    items.filter(({ status }) => status === 'pending'),
  );
  const approvalHint = `New uploads go live once ${canReview ? 'you approve' : 'the agency approves'} them.`;

  if (items.length + drafts.length === 0) {
    return (
      <EmptyState
        icon={Images}
        title="No photos yet"
        message={`Add photos, and videos of up to ${UPLOAD_LIMITS.maxVideoDurationSec} seconds. ${approvalHint}`}
      />
    );
  }

  return (
    <>
      <Text variant="caption" color="textSecondary">
        Hold and drag to reorder. {approvalHint}
      </Text>
      {canReview && pendingItems.length > 0 && (
        <Notice
          tone="accent"
          icon={Clock}
          message={`${formatCount(pendingItems.length, 'upload')} pending`}
          action={{
            label: pendingItems.length === 1 ? 'Approve' : 'Approve all',
            onPress: () => void writes.approveAll(pendingItems),
          }}
        />
      )}
      <PortfolioGrid
        items={items}
        drafts={drafts}
        coverId={coverId}
        scrollRef={scrollRef}
        onSelect={setSelectedId}
        onMove={moveMedia}
      />
      {selectedItem && (
        <MediaSheet
          item={selectedItem}
          index={items.indexOf(selectedItem)}
          itemCount={items.length}
          isCover={selectedItem.id === coverId}
          canReview={canReview}
          writes={writes}
          onMove={moveMedia}
          onClose={closeSheet}
        />
      )}
      {selectedDraft && <DraftSheet draft={selectedDraft} onClose={closeSheet} />}
    </>
  );
}
