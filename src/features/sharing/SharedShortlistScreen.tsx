import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { usePagedItems } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useModels, type ModelSummary } from '@/features/models/queries';
import { NotFoundScreen } from '@/features/navigation/NotFoundScreen';
import { RosterGrid } from '@/features/roster/RosterGrid';
import { useDevice } from '@/services/context';
import { useCurrentUser } from '@/stores/session';
import { addToShortlist, useShortlistStore } from '@/stores/shortlist';
import { playHaptic } from '@/utils/haptics';
import { formatCount } from '@/utils/text';
import { MAX_SHARED_MODELS, parseSharedIds } from './links';

function AddAllButton({ models }: { models: ModelSummary[] }): ReactNode {
  const { toast } = useDevice();
  const items = useShortlistStore((state) => state.items);
  const newModels = models.filter((model) => !items.some((item) => item.modelId === model.id));

  function addNewModels(): void {
    for (const model of newModels) addToShortlist(model);
    playHaptic('success');
    toast.show(`${formatCount(newModels.length, 'model')} added to your shortlist`);
  }

  if (newModels.length === 0) {
    return <Button label="View my shortlist" onPress={() => router.dismissTo('/shortlist')} />;
  }
  return <Button label={`Add ${newModels.length} to my shortlist`} onPress={addNewModels} />;
}

function describeSelection(availableCount: number, sharedCount: number): string {
  const summary = `Someone picked ${formatCount(sharedCount, 'model')} for you.`;
  const missingCount = sharedCount - availableCount;
  if (missingCount === 0) return summary;
  return `${summary} ${missingCount === 1 ? 'One is' : `${missingCount} of them are`} no longer on our roster.`;
}

function SharedShortlist({ ids }: { ids: string[] }): ReactNode {
  const query = useModels({ ids, published: true, limit: MAX_SHARED_MODELS });
  const items = usePagedItems(query);
  const models = ids.flatMap((id) => items.find((model) => model.id === id) ?? []);
  const hasModels = models.length > 0;
  // Only visitors have a Shortlist tab.
  const isVisitor = useCurrentUser() === null;

  return (
    <Screen
      header={<StackHeader title="Shared shortlist" />}
      footer={hasModels && isVisitor && <AddAllButton models={models} />}
    >
      <RosterGrid
        query={query}
        models={models}
        header={
          hasModels && (
            <Text color="textSecondary" style={styles.summary}>
              {describeSelection(models.length, ids.length)}
            </Text>
          )
        }
        emptyState={
          <EmptyState
            title="This shortlist is out of date"
            message="No one on it is on our roster now. Ask the sender for a new link."
            action={
              isVisitor
                ? { label: 'Browse the roster', onPress: () => router.dismissTo('/') }
                : undefined
            }
          />
        }
      />
    </Screen>
  );
}

export function SharedShortlistScreen(): ReactNode {
  const parameters = useLocalSearchParams<{ ids?: string }>();
  const ids = useMemo(() => parseSharedIds(parameters.ids), [parameters.ids]);
  return ids.length === 0 ? <NotFoundScreen /> : <SharedShortlist ids={ids} />;
}

const styles = StyleSheet.create({ summary: { marginBottom: spacing.lg } });
