import { BOOKING_WRITE_RESOURCES } from '@/features/bookings/mutations';
import type { Result, Schemas } from '@/services/api/types';
import { useServices } from '@/services/context';
import { invalidateResources } from '@/services/query-client';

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
