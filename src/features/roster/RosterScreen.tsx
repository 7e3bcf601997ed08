import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { LogoMark } from '@/components/ui/LogoMark';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { DIVISION_OPTIONS, type Division } from '@/features/models/divisions';
import { useModels, type ModelFilters } from '@/features/models/queries';
import { formatCount } from '@/utils/text';
import { useDebouncedValue } from '@/utils/use-debounced-value';
import { RosterGrid } from './RosterGrid';

const SEARCH_DIVISION_OPTIONS = [{ value: undefined, label: 'All' }, ...DIVISION_OPTIONS];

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
  const [browseDivision, setBrowseDivision] = useState<Division | undefined>('women');
  // A search covers every division until the visitor narrows it.
  const [searchDivision, setSearchDivision] = useState<Division | undefined>();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const filters: ModelFilters = search
    ? { search, division: searchDivision }
    : { division: browseDivision };
  const query = useModels(filters);

  function changeSearchText(text: string): void {
    setSearchText(text);
    if (text === '') setSearchDivision(undefined);
  }

  function renderEmptyState(): ReactElement {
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
        action={{ label: 'Show everyone', onPress: () => changeSearchText('') }}
      />
    );
  }

  return (
    <Screen header={<Masthead totalCount={query.data?.pages[0]?.totalCount} />}>
      <SearchBox value={searchText} onChange={changeSearchText} placeholder="Search by name" />
      <ChipRow
        options={search ? SEARCH_DIVISION_OPTIONS : DIVISION_OPTIONS}
        value={filters.division}
        onChange={search ? setSearchDivision : setBrowseDivision}
      />
      {/* The key starts each new result at the top. */}
      <RosterGrid key={JSON.stringify(filters)} query={query} emptyState={renderEmptyState()} />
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
