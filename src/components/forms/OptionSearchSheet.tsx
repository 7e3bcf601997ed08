import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { OptionRow, type SheetOption } from '../ui/OptionSheet';
import { QueryView } from '../ui/QueryView';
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
              <FlashList
                data={filterOptions(items.map(toOption), search)}
                renderItem={({ item: option }) => <OptionRow {...option} />}
                ListEmptyComponent={renderEmptyState(search)}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                maintainVisibleContentPosition={{ disabled: true }}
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
