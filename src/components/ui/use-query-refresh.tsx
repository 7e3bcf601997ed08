import type { UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '@/constants/theme';

export type RefreshableQuery = Pick<UseQueryResult, 'data' | 'error' | 'isFetching' | 'isStale'> & {
  refetch(options?: { cancelRefetch?: boolean }): Promise<unknown>;
};

/** Refetches stale data whenever the screen regains focus. */
export function useRefetchOnFocus(query: RefreshableQuery | undefined): void {
  const latestQuery = useRef(query);
  useEffect(() => {
    latestQuery.current = query;
  });
  useFocusEffect(
    useCallback(() => {
      if (latestQuery.current?.isStale) void latestQuery.current.refetch({ cancelRefetch: false });
    }, []),
  );
}

/** Adds refetch on focus and returns the pull-to-refresh control for a scroll view. */
export function useQueryRefresh(
  query: RefreshableQuery | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  useRefetchOnFocus(query);

  async function refreshQuery(): Promise<void> {
    setIsRefreshing(true);
    await query?.refetch();
    setIsRefreshing(false);
  }

  return (
    query && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshQuery}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.input}
      />
    )
  );
}
