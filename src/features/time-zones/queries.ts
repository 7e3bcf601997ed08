import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Result } from '@/services/api/types';
import { useApi } from '@/services/context';
import { PERSISTED_QUERY } from '@/services/query-client';

export const DEFAULT_TIME_ZONE = 'Asia/Kolkata';

const ONE_DAY_MS = 24 * 60 * 60 * 1000;

export function useTimeZones(): UseQueryResult<Result<'get', '/time-zones'>> {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['time-zones'],
    queryFn: ({ signal }) => api.get('/time-zones', { signal }),
    staleTime: ONE_DAY_MS,
  });
}
