import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { QueryList, usePagedItems } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';
import { DIVISION_LABELS, DIVISION_OPTIONS, type Division } from '@/features/models/divisions';
import { ModelRow } from '@/features/models/ModelRow';
import { useModels, type ModelSummary } from '@/features/models/queries';
import { PendingChangesNotice } from '@/features/offline/PendingChangesNotice';
import { PendingMark } from '@/features/offline/PendingMark';
import { useMeasurementUnit } from '@/stores/preferences';
import { formatHeight } from '@/utils/measurements';
import { formatCount, joinDetails } from '@/utils/text';
import { useDebouncedValue } from '@/utils/use-debounced-value';

const DIVISION_FILTER_OPTIONS = [{ value: undefined, label: 'All' }, ...DIVISION_OPTIONS];
const VISIBILITY_OPTIONS = [
  { value: undefined, label: 'Everyone' },
  { value: true, label: 'Published', description: 'On the public roster' },
  { value: false, label: 'Unpublished', description: 'Hidden from visitors' },
];

function openNewModel(): void {
  router.push('/staff/models/new');
}

function RosterRow({ model }: { model: ModelSummary }): ReactNode {
  const height = formatHeight(model.heightCm, useMeasurementUnit());
  return (
    <ModelRow
      model={model}
      subtitle={joinDetails(DIVISION_LABELS[model.division], height, model.city)}
      onPress={() => router.push(`/staff/models/${model.id}`)}
    >
      <View style={styles.badges}>
        {!model.published && <Badge label="Unpublished" />}
        <PendingMark recordId={model.id} />
      </View>
    </ModelRow>
  );
}

export function StaffRosterScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [division, setDivision] = useState<Division>();
  const [published, setPublished] = useState<boolean>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const filters = { search, division, published };
  const query = useModels(filters);
  const models = usePagedItems(query);
  const totalCount = query.data?.pages[0]?.totalCount;
  const visibilityLabel =
    published !== undefined && VISIBILITY_OPTIONS.find(({ value }) => value === published)?.label;

  function clearFilters(): void {
    setSearchText('');
    setDivision(undefined);
    setPublished(undefined);
  }

  function renderEmptyState(): ReactElement {
    if (!search && !division && !visibilityLabel) {
      return (
        <EmptyState
          title="No models yet"
          message="Add your first model, upload a portfolio, and publish when it’s ready."
          action={{ label: 'Add a model', onPress: openNewModel }}
        />
      );
    }
    return (
      <EmptyState
        icon={SearchX}
        title="No models match"
        message="Try another name, or clear the filters."
        action={{ label: 'Show everyone', onPress: clearFilters }}
      />
    );
  }

  return (
    <Screen
      header={
        <TabHeader
          overline={joinDetails(
            totalCount === undefined ? 'Models' : formatCount(totalCount, 'model'),
            visibilityLabel,
          )}
          title="Roster"
          accessory={<IconButton icon={Plus} label="New model" onPress={openNewModel} />}
        />
      }
    >
      <SearchBox
        value={searchText}
        onChange={setSearchText}
        placeholder="Search by name"
        accessory={
          <IconButton
            icon={SlidersHorizontal}
            label={joinDetails('Filter by visibility', visibilityLabel)}
            variant="field"
            color={visibilityLabel ? 'accent' : 'textPrimary'}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      <ChipRow options={DIVISION_FILTER_OPTIONS} value={division} onChange={setDivision} />
      <QueryList
        key={JSON.stringify(filters)}
        query={query}
        rows={models}
        keyExtractor={(model) => model.id}
        renderItem={({ item }) => <RosterRow model={item} />}
        header={<PendingChangesNotice />}
        skeleton={<ListSkeleton hasThumbnails />}
        emptyState={renderEmptyState()}
      />
      <OptionSheet
        title="Visibility"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        options={VISIBILITY_OPTIONS.map(({ value, ...option }) => ({
          ...option,
          isSelected: value === published,
          onPress: () => setPublished(value),
        }))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
