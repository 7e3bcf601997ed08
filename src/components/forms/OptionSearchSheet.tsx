import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { OptionRow, type SheetOption } from '../ui/OptionSheet';
import { QueryView } from '../ui/QueryView';
import { useContentBottomPadding } from '../ui/Screen';
import { ListSkeleton } from '../ui/Skeleton';
import { SearchSheet, type SearchSheetProps } from './SearchSheet';

interface OptionSearchSheetProps<Item> extends Omit<SearchSheetProps, 'children'> {
  query: UseQueryResult<{ items: Item[] }>;
  toOption: (item: Item) => SheetOption;
  renderEmptyState: (search: string) => ReactElement;
}

/** Returns the options whose label or description contains `search`, the selected one first. */
function filterOptions(options: SheetOption[], search: string): SheetOption[] {
  const matches = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(search.toLowerCase()),
  );
  return [
    ...matches.filter(({ isSelected }) => isSelected),
    ...matches.filter(({ isSelected }) => !isSelected),
  ];
}

interface OptionListProps {
  options: SheetOption[];
  emptyState: ReactElement;
}

function OptionList({ options, emptyState }: OptionListProps): ReactNode {
  const paddingBottom = useContentBottomPadding();
  return (
    <FlashList
      data={options}
      renderItem={({ item: option }) => <OptionRow {...option} />}
      ListEmptyComponent={emptyState}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

/** A `SearchSheet` for a list that loads in one request and is filtered on the device. */
export function OptionSearchSheet<Item>({
  query,
  toOption,
  renderEmptyState,
  ...sheetProps
}: OptionSearchSheetProps<Item>): ReactNode {
  return (
    <SearchSheet {...sheetProps}>
      {(search) => (
        <View style={styles.list}>
          <QueryView query={query} skeleton={<ListSkeleton />}>
            {({ items }) => (
              <OptionList
                options={filterOptions(items.map(toOption), search)}
                emptyState={renderEmptyState(search)}
              />
            )}
          </QueryView>
        </View>
      )}
    </SearchSheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
