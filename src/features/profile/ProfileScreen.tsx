import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack, StackHeader } from '@/components/ui/Header';
import { OverlayHeader } from '@/components/ui/OverlayHeader';
import { LoadErrorState } from '@/components/ui/QueryStates';
import { ActionRow } from '@/components/ui/Row';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { SkeletonShape } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';
import { HeartButton } from '@/features/models/HeartButton';
import { useKnownModel, useModel } from '@/features/models/queries';
import { hasStatus } from '@/services/api/errors';
import { useCurrentUser } from '@/stores/session';
import { ProfileContent, useHeroHeight } from './ProfileContent';
import { StatsSkeleton } from './StatsSection';

function ProfileSkeleton(): ReactNode {
  return (
    <Screen isFullBleed>
      <SkeletonShape height={useHeroHeight()} radius={0} />
      <View style={styles.stats}>
        <StatsSkeleton />
      </View>
      <OverlayHeader />
    </Screen>
  );
}

export function ProfileScreen(): ReactNode {
  const { id: modelId } = useLocalSearchParams<{ id: string }>();
  const isVisitor = useCurrentUser() === null;
  const query = useModel(modelId);
  const knownModel = useKnownModel(modelId);
  const summary = query.data ?? knownModel;
  const isNotFound = hasStatus(query.error, 404);

  if (!summary && !query.error) return <ProfileSkeleton />;
  if (!summary || isNotFound) {
    const notFoundState = (
      <EmptyState
        title="This profile isn’t available"
        message="The model may have left our roster, or the link may be out of date."
        action={{
          label: isVisitor ? 'Browse the roster' : 'Go back',
          onPress: isVisitor ? () => router.dismissTo('/') : navigateBack,
        }}
      />
    );
    return (
      <Screen header={<StackHeader />}>
        <ScrollContent>
          {isNotFound ? notFoundState : <LoadErrorState query={query} />}
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      isFullBleed
      footer={
        isVisitor && (
          <ActionRow leading={<HeartButton model={summary} />}>
            <Button
              label="Enquire"
              onPress={() => router.push(`/enquiries/new?modelIds=${modelId}`)}
            />
          </ActionRow>
        )
      }
    >
      <ProfileContent summary={summary} query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({ stats: { paddingHorizontal: spacing.gutter } });
