import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PagedQuery } from '@/components/ui/QueryList';
import type { Query, Schemas } from '@/services/api/types';
import { useApi } from '@/services/context';
import { CURSOR_PAGING } from '@/services/query-client';

export type TeamMember = Schemas['TeamMember'];
export type Invitation = Schemas['Invitation'];
export type ModelAccount = Schemas['ModelAccount'];

export function useTeamMembers(
  filters: Omit<Query<'get', '/users'>, 'cursor'>,
): PagedQuery<TeamMember> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['users', 'list', filters],
    queryFn: ({ pageParam, signal }) =>
      api.get('/users', { query: { ...filters, cursor: pageParam }, signal }),
  });
}

export function useInvitations(): PagedQuery<Invitation> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['invitations', 'list'],
    queryFn: ({ pageParam, signal }) =>
      api.get('/invitations', { query: { cursor: pageParam }, signal }),
  });
}

export function useModelAccount(modelId: string): UseQueryResult<ModelAccount> {
  const api = useApi();
  return useQuery({
    queryKey: ['users', 'model', modelId],
    queryFn: ({ signal }) => api.get('/models/{id}/account', { params: { id: modelId }, signal }),
  });
}
