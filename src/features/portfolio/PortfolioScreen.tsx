import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { getAvailableData, QueryView } from '@/components/ui/QueryView';
import { contentStyle, Screen, useContentBottomPadding } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useQueryRefresh } from '@/components/ui/use-query-refresh';
import { useModel } from '@/features/models/queries';
import { PendingChangesNotice } from '@/features/offline/PendingChangesNotice';
import { useUploadDrafts } from '@/features/uploads/hooks';
import { UPLOAD_LIMITS } from '@/features/uploads/prepare-media';
import { useMediaAdder } from '@/features/uploads/use-media-adder';
import { useCurrentUser } from '@/stores/session';
import { PortfolioContent } from './PortfolioContent';
import { PortfolioSkeleton } from './PortfolioGrid';
import { useMediaWrites } from './mutations';

const { maxMediaCount } = UPLOAD_LIMITS;

interface PortfolioScreenProps {
  modelId: string;
  canReview: boolean;
}

function PortfolioScreen({ modelId, canReview }: PortfolioScreenProps): ReactNode {
  const query = useModel(modelId);
  const model = getAvailableData(query);
  const drafts = useUploadDrafts(modelId);
  const writes = useMediaWrites({ id: modelId, displayName: model?.displayName ?? '' });
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const adder = useMediaAdder(modelId, () => scrollRef.current?.scrollToEnd());
  const refreshControl = useQueryRefresh(query);
  const paddingBottom = useContentBottomPadding();

  const itemCount = (model?.media.length ?? 0) + drafts.length;
  const freeSlotCount = maxMediaCount - itemCount;

  const counter = (
    <Text
      variant="overline"
      color="textMuted"
      aria-label={`${itemCount} of ${maxMediaCount} items`}
    >
      {itemCount} / {maxMediaCount}
    </Text>
  );

  const footer = (
    <>
      {!writes.isSaving && <PendingChangesNotice />}
      {writes.errorMessage && <Notice tone="danger" message={writes.errorMessage} />}
      {adder.refusalMessage && (
        <Notice
          tone="danger"
          message={adder.refusalMessage}
          action={{ label: 'OK', onPress: adder.dismissRefusals }}
        />
      )}
      {freeSlotCount <= 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          Portfolio full. Delete one to make room.
        </Text>
      )}
      <Button
        label={adder.isPreparing ? 'Preparing…' : 'Add photos or videos'}
        icon={Plus}
        isLoading={adder.isPreparing}
        isDisabled={freeSlotCount <= 0}
        onPress={() => adder.addMedia(freeSlotCount)}
      />
    </>
  );

  return (
    <Screen
      header={
        <StackHeader
          title={canReview && model ? model.displayName : 'Portfolio'}
          accessory={model && counter}
        />
      }
      footer={model && footer}
    >
      <Animated.ScrollView
        ref={scrollRef}
        refreshControl={refreshControl}
        contentContainerStyle={[contentStyle, { paddingBottom }]}
      >
        <QueryView query={query} skeleton={<PortfolioSkeleton />}>
          {(loadedModel) => (
            <PortfolioContent
              model={loadedModel}
              drafts={drafts}
              canReview={canReview}
              writes={writes}
              scrollRef={scrollRef}
            />
          )}
        </QueryView>
      </Animated.ScrollView>
    </Screen>
  );
}

export function StaffPortfolioScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PortfolioScreen modelId={id} canReview />;
}

export function TalentPortfolioScreen(): ReactNode {
  const modelId = useCurrentUser()?.modelId;
  return modelId ? <PortfolioScreen modelId={modelId} canReview={false} /> : null;
}
