import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '@/services/api/types';
import { useApi } from '@/services/context';
import { PERSISTED_QUERY } from '@/services/query-client';

export type Dashboard = Schemas['Dashboard'];

// No realtime event announces a new day, or a colleague's review.
const REFETCH_INTERVAL_MS = 60_000;

export function useDashboard(): UseQueryResult<Dashboard> {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['dashboard'],
    queryFn: ({ signal }) => api.get('/dashboard', { signal }),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
