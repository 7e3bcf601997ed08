import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '@/services/api/types';
import { useApi } from '@/services/context';
import { PERSISTED_QUERY } from '@/services/query-client';

export type PrivacyNotice = Schemas['PrivacyNotice'];

export function usePrivacyNotice(): UseQueryResult<PrivacyNotice> {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['privacy-notice'],
    queryFn: ({ signal }) => api.get('/privacy-notice', { signal }),
  });
}
