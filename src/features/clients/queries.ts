import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { PagedQuery } from '@/components/ui/QueryList';
import type { Schemas } from '@/services/api/types';
import { useApi } from '@/services/context';
import { CURSOR_PAGING, findListedItem, PERSISTED_QUERY } from '@/services/query-client';

export type Client = Schemas['Client'];

const clientKeys = {
  lists: ['clients', 'list'],
  list: (search: string): unknown[] => ['clients', 'list', search],
  detail: (clientId: string): unknown[] => ['clients', 'detail', clientId],
};

/** `search` matches the company, contact name or email. */
export function useClients(search: string): PagedQuery<Client> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    ...(search ? {} : PERSISTED_QUERY),
    queryKey: clientKeys.list(search),
    queryFn: ({ pageParam, signal }) =>
      api.get('/clients', { query: { search: search || undefined, cursor: pageParam }, signal }),
  });
}

/**
 * Starts from a loaded list, so that a listed client opens at once and offline. Idle while
 * `clientId` is empty.
 */
export function useClient(clientId: string): UseQueryResult<Client> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: clientKeys.detail(clientId),
    queryFn: ({ signal }) => api.get('/clients/{id}', { params: { id: clientId }, signal }),
    enabled: clientId !== '',
    initialData: () => findListedItem<Client>(queryClient, clientKeys.lists, clientId),
    initialDataUpdatedAt: 0,
  });
}
