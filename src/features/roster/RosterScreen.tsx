import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { LogoMark } from '@/components/ui/LogoMark';
import { usePagedItems } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { ActiveFilterRow } from '@/features/filters/ActiveFilterRow';
import {
  hasActiveFilters,
  listActiveFilters,
  toModelFilters,
  type CastingFilters,
} from '@/features/filters/casting-filters';
import { FilterButton } from '@/features/filters/FilterButton';
import { FilterSheet } from '@/features/filters/FilterSheet';
import { DIVISION_OPTIONS, type Division } from '@/features/models/divisions';
import { useModels } from '@/features/models/queries';
import { useMeasurementUnit } from '@/stores/preferences';
import { formatCount } from '@/utils/text';
import { useDebouncedValue } from '@/utils/use-debounced-value';
import { RosterGrid } from './RosterGrid';

const DEFAULT_DIVISION = 'women';
const DIVISION_OPTIONS_WITH_ALL = [{ value: undefined, label: 'All' }, ...DIVISION_OPTIONS];

function Masthead({ totalCount }: { totalCount: number | undefined }): ReactNode {
  return (
    <View style={styles.masthead}>
      <LogoMark height={30} />
      <Text role="heading" variant="title" style={styles.brand}>
        Chhavi
      </Text>
      {totalCount !== undefined && (
        <Text aria-live="polite" variant="overline" color="textMuted">
          {formatCount(totalCount, 'model')}
        </Text>
      )}
    </View>
  );
}

export function RosterScreen(): ReactNode {
  const [browseDivision, setBrowseDivision] = useState<Division | undefined>(DEFAULT_DIVISION);
  // A search covers every division until the visitor narrows it.
  const [searchDivision, setSearchDivision] = useState<Division | undefined>();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const [castingFilters, setCastingFilters] = useState<CastingFilters>({});
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const unit = useMeasurementUnit();

  const scope = search ? { search, division: searchDivision } : { division: browseDivision };
  const filters = { ...scope, ...toModelFilters(castingFilters, unit) };
  const activeFilters = listActiveFilters(castingFilters, unit, scope.division);
  const isFiltered = activeFilters.length > 0;
  const query = useModels(filters);
  const models = usePagedItems(query);

  function applyFilters(nextFilters: CastingFilters): void {
    setCastingFilters(nextFilters);
    setIsFilterSheetOpen(false);
    // The "All" chip goes with the last filter.
    if (!hasActiveFilters(nextFilters)) setBrowseDivision(browseDivision ?? DEFAULT_DIVISION);
  }

  function openFilterSheet(): void {
    Keyboard.dismiss();
    setIsFilterSheetOpen(true);
  }

  function changeSearchText(text: string): void {
    setSearchText(text);
    if (text === '') setSearchDivision(undefined);
  }

  function renderEmptyState(): ReactElement {
    if (isFiltered) {
      return (
        <EmptyState
          icon={SlidersHorizontal}
          title="No one fits these filters"
          message={`Widen a range or remove a filter${scope.division ? ', or look in all divisions' : ''}.`}
          action={{ label: 'Clear filters', onPress: () => applyFilters({}) }}
        />
      );
    }
    if (!search) {
      return (
        <EmptyState
          title="No models in this division yet."
          message="Have a look at the other divisions."
        />
      );
    }
    return (
      <EmptyState
        icon={SearchX}
        title={`No one called “${search}”`}
        message="Check the spelling, or try just the first name."
        action={{ label: 'Clear search', onPress: () => changeSearchText('') }}
      />
    );
  }

  return (
    <Screen header={<Masthead totalCount={query.data?.pages[0]?.totalCount} />}>
      <SearchBox
        value={searchText}
        onChange={changeSearchText}
        placeholder="Search by name"
        accessory={<FilterButton activeCount={activeFilters.length} onPress={openFilterSheet} />}
      />
      <ChipRow
        options={search || isFiltered ? DIVISION_OPTIONS_WITH_ALL : DIVISION_OPTIONS}
        value={filters.division}
        onChange={search ? setSearchDivision : setBrowseDivision}
      />
      <ActiveFilterRow activeFilters={activeFilters} onChange={applyFilters} />
      {/* The key starts each new result at the top. */}
      <RosterGrid
        key={JSON.stringify(filters)}
        query={query}
        models={models}
        emptyState={renderEmptyState()}
      />
      {isFilterSheetOpen && (
        <FilterSheet
          scope={scope}
          appliedFilters={castingFilters}
          onApply={applyFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  masthead: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  brand: { flex: 1 },
});
