import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ClientChoice } from '@/features/bookings/shoot-form-schema';
import type { EnquiryDetail } from '@/features/inbox/queries';
import type { ApiClient } from '@/services/api/client';
import { useApi } from '@/services/context';

const MAX_SEARCH_LENGTH = 100;

async function findClient(
  api: ApiClient,
  field: 'email' | 'company',
  value: string,
): Promise<ClientChoice | null> {
  const search = value.slice(0, MAX_SEARCH_LENGTH);
  const { items } = await api.get('/clients', { query: { search } });
  const client = items.find((item) => item[field].toLowerCase() === value.toLowerCase());
  return client ? { id: client.id, company: client.company } : null;
}

/** The client with the enquiry's email or, failing that, its company's name; otherwise `null`. */
export function useMatchingClient(
  enquiry: EnquiryDetail | undefined,
): UseQueryResult<ClientChoice | null> {
  const api = useApi();
  return useQuery({
    queryKey: ['clients', 'match', enquiry?.id],
    queryFn: enquiry
      ? async () =>
          (await findClient(api, 'email', enquiry.email)) ??
          findClient(api, 'company', enquiry.company ?? enquiry.name)
      : skipToken,
    gcTime: 0,
  });
}
