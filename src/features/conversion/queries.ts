import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { BOOKING_WRITE_RESOURCES } from '@/features/bookings/queries';
import type { ClientChoice } from '@/features/bookings/shoot-form-schema';
import type { EnquiryDetail } from '@/features/inbox/queries';
import type { ApiClient } from '@/services/api/client';
import type { Result, Schemas } from '@/services/api/types';
import { useApi, useServices } from '@/services/context';
import { invalidateResources } from '@/services/realtime';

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

/** Online only: a queued conversion could lose to another booker long after it seemed saved. */
export function useConvertEnquiry(
  enquiryId: string,
): (conversion: Schemas['Conversion']) => Promise<Result<'post', '/enquiries/{id}/convert'>> {
  const { api, queryClient } = useServices();
  return async (body) => {
    const result = await api.post('/enquiries/{id}/convert', { params: { id: enquiryId }, body });
    invalidateResources(queryClient, [...BOOKING_WRITE_RESOURCES, 'clients']);
    return result;
  };
}
