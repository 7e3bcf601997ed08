import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { getCurrentUserId } from '@/stores/session';
import { hasStatus } from './api/errors';
import { truncatePages } from './query-pages';

export const QUERY_CACHE_KEY = 'chhavi.query-cache';
const CACHE_FORMAT_VERSION = 1;
// Android cannot read back a value over 2 MB, and a UTF-16 unit takes up to 3 bytes in UTF-8.
const MAX_CACHE_LENGTH = 650_000;

type StoredQuery = DehydratedState['queries'][number];

/** A cache that another account or format wrote is discarded on restore. */
function getCacheBuster(): string {
  return `${CACHE_FORMAT_VERSION}:${getCurrentUserId() ?? 'visitor'}`;
}

/** Data survives a failed refetch, unless the server said that the record is gone. */
function shouldDehydrateQuery({ meta, state }: Query): boolean {
  return Boolean(meta?.isPersisted) && state.data !== undefined && !hasStatus(state.error, 404);
}

function toStoredQuery({ state, ...query }: StoredQuery): StoredQuery {
  const data = truncatePages(state.data);
  return {
    ...query,
    state: { ...state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Orders queries with `meta.isEssential` first, then the most recently fetched. */
function compareByPriority(first: StoredQuery, second: StoredQuery): number {
  const essentialOrder =
    Number(second.meta?.isEssential ?? false) - Number(first.meta?.isEssential ?? false);
  return essentialOrder || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Keeps the highest-priority queries that fit within `MAX_CACHE_LENGTH`. */
function serializeCache(cache: PersistedClient): string {
  let totalLength = 0;
  const queries = cache.clientState.queries
    .map(toStoredQuery)
    .sort(compareByPriority)
    .filter((query) => {
      const queryLength = JSON.stringify(query).length;
      if (totalLength + queryLength > MAX_CACHE_LENGTH) return false;
      totalLength += queryLength;
      return true;
    });
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

export interface QueryPersistence {
  restore(): Promise<void>;
  /** Saves the cache as it changes, until the returned function is called. */
  startSaving(): () => void;
}

export function createQueryPersistence(queryClient: QueryClient): QueryPersistence {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: QUERY_CACHE_KEY,
    serialize: serializeCache,
  });
  return {
    restore: () =>
      persistQueryClientRestore({
        queryClient,
        persister,
        maxAge: Infinity,
        buster: getCacheBuster(),
      }),
    startSaving: () =>
      queryClient.getQueryCache().subscribe((event) => {
        const hasSettled = event.type === 'updated' && event.query.state.fetchStatus === 'idle';
        if (!event.query.meta?.isPersisted || !(hasSettled || event.type === 'removed')) return;
        void persistQueryClientSave({
          queryClient,
          persister,
          buster: getCacheBuster(),
          dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
        });
      }),
  };
}
