import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import type { Page } from '@/services/api/types';
import { Button } from './Button';
import { LoadErrorState, StaleDataNotice } from './QueryStates';
import { useContentBottomPadding } from './Screen';
import { ListSkeleton } from './Skeleton';
import { useQueryRefresh } from './use-query-refresh';

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

/** The items of every loaded page. */
export function usePagedItems<Item>({ data }: PagedQuery<Item>): Item[] {
  return useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
}

interface QueryListProps<Row> extends Pick<
  FlashListProps<Row>,
  | 'renderItem'
  | 'keyExtractor'
  | 'getItemType'
  | 'numColumns'
  | 'extraData'
  | 'ItemSeparatorComponent'
  | 'drawDistance'
> {
  ref?: Ref<FlashListRef<Row>>;
  query: PagedQuery<unknown>;
  /** `usePagedItems(query)`, or rows derived from it. */
  rows: Row[];
  emptyState: ReactElement;
  skeleton?: ReactElement;
  /** Scrolls with the list. */
  header?: ReactNode;
  horizontalPadding?: number;
}

/** A paged list with pull to refresh and its loading, empty, error and saved-data states. */
export function QueryList<Row>({
  query,
  rows,
  emptyState,
  skeleton,
  header,
  horizontalPadding = spacing.gutter,
  ...listProps
}: QueryListProps<Row>): ReactNode {
  const refreshControl = useQueryRefresh(query);
  const paddingBottom = useContentBottomPadding();
  const gutterStyle = { paddingHorizontal: spacing.gutter - horizontalPadding };

  function renderEmptyList(): ReactElement {
    if (query.data) return emptyState;
    return query.error ? <LoadErrorState query={query} /> : (skeleton ?? <ListSkeleton />);
  }

  function renderFooter(): ReactElement | null {
    if (query.isFetchingNextPage)
      return <ActivityIndicator color={colors.accent} style={styles.footer} />;
    if (!query.hasNextPage || !query.error) return null;
    return (
      <Button
        label="Couldn’t load more. Retry"
        variant="link"
        onPress={() => void query.fetchNextPage()}
        style={styles.footer}
      />
    );
  }

  function loadNextPage(): void {
    // A refetch in progress finishes first, so that the next page follows fresh pages.
    if (query.isRefetching)
      void query.refetch({ cancelRefetch: false }).then(() => query.fetchNextPage());
    else if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={rows}
      refreshControl={refreshControl}
      onEndReached={query.hasNextPage ? loadNextPage : undefined}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: horizontalPadding, paddingBottom }}
      ListHeaderComponent={
        <View style={gutterStyle}>
          {!query.isFetchNextPageError && <StaleDataNotice query={query} />}
          {header}
        </View>
      }
      ListEmptyComponent={<View style={gutterStyle}>{renderEmptyList()}</View>}
      ListFooterComponent={renderFooter()}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ footer: { marginVertical: spacing.lg } });
