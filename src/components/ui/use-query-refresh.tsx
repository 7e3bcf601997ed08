import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '@/constants/theme';
import { truncateCachedPages } from '@/services/query-pages';

export type RefreshableQuery = Pick<UseQueryResult, 'data' | 'error' | 'isFetching' | 'isStale'> & {
  refetch(options?: { cancelRefetch?: boolean }): Promise<unknown>;
};

/** Keeps the spinner below the status bar when content runs under it. */
export const RefreshOffsetContext = createContext(0);

/** Refetches stale data whenever the screen regains focus. */
export function useRefetchOnFocus(query: RefreshableQuery | undefined): void {
  const latestQuery = useRef(query);
  const hasBeenFocused = useRef(false);
  useEffect(() => {
    latestQuery.current = query;
  });
  useFocusEffect(
    useCallback(() => {
      const focusedQuery = latestQuery.current;
      // An error state mounts when its query fails; refetching then would unmount it, in a loop.
      const isNewErrorState = !hasBeenFocused.current && Boolean(focusedQuery?.error);
      hasBeenFocused.current = true;
      if (isNewErrorState) return;
      // A fetch from the last render may have finished by now, and must not be repeated.
      if (focusedQuery?.isStale && !focusedQuery.isFetching)
        void focusedQuery.refetch({ cancelRefetch: false });
    }, []),
  );
}

/** Adds refetch on focus and returns the pull-to-refresh control for a scroll view. */
export function useQueryRefresh(
  query: RefreshableQuery | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const progressViewOffset = use(RefreshOffsetContext);
  useRefetchOnFocus(query);

  async function refreshQuery(): Promise<void> {
    setIsRefreshing(true);
    // The list is at its top, so the spinner need not wait for pages far below.
    truncateCachedPages(queryClient, query?.data);
    await query?.refetch();
    setIsRefreshing(false);
  }

  return (
    query && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshQuery}
        progressViewOffset={progressViewOffset}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.input}
      />
    )
  );
}
