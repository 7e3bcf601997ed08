import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/services/context';

export type LinkDetailsPath = '/auth/reset-details' | '/auth/invite-details';

/** The account that a mailed link is for. The error is a 410 once the link is invalid. */
export function useLinkAccount(
  path: LinkDetailsPath,
  token: string,
): UseQueryResult<{ email: string }> {
  const api = useApi();
  return useQuery({
    queryKey: ['auth', path, token],
    queryFn: ({ signal }) => api.get(path, { query: { token }, signal }),
    gcTime: 0,
    staleTime: 'static',
  });
}
