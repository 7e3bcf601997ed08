import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { PagedQuery } from '@/components/ui/QueryList';
import type { Query, Result, Schemas } from '@/services/api/types';
import { useApi } from '@/services/context';
import { CURSOR_PAGING, findListedItem, PERSISTED_QUERY } from '@/services/query-client';

export type Booking = Schemas['Booking'];
export type BookingStatus = Schemas['BookingStatus'];
export type BookingLocation = Schemas['BookingLocation'];
export type BookingFilters = Omit<NonNullable<Query<'get', '/bookings'>>, 'cursor'>;
export type BookingDayFilters = Query<'get', '/booking-days'>;
export type OverlapSearch = Schemas['OverlapSearch'];

export const bookingKeys = {
  lists: ['bookings', 'list'],
  list: (filters: BookingFilters): unknown[] => ['bookings', 'list', filters],
  detail: (bookingId: string): unknown[] => ['bookings', 'detail', bookingId],
  days: (filters: BookingDayFilters): unknown[] => ['bookings', 'days', filters],
  overlaps: (search: OverlapSearch | null): unknown[] => ['bookings', 'overlaps', search],
  locations: ['bookings', 'locations'],
};

export function useBookings(filters: BookingFilters): PagedQuery<Booking> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    ...PERSISTED_QUERY,
    queryKey: bookingKeys.list(filters),
    queryFn: ({ pageParam, signal }) =>
      api.get('/bookings', { query: { ...filters, cursor: pageParam }, signal }),
  });
}

/** Starts from a loaded list, so that a listed booking opens at once and offline. */
export function useBooking(bookingId: string): UseQueryResult<Booking> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: bookingKeys.detail(bookingId),
    queryFn: ({ signal }) => api.get('/bookings/{id}', { params: { id: bookingId }, signal }),
    initialData: () => findListedItem<Booking>(queryClient, bookingKeys.lists, bookingId),
    initialDataUpdatedAt: 0,
  });
}

export function useBookingDays(
  filters: BookingDayFilters,
): UseQueryResult<Result<'get', '/booking-days'>> {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: bookingKeys.days(filters),
    queryFn: ({ signal }) => api.get('/booking-days', { query: filters, signal }),
  });
}

export function useBookingLocations(): UseQueryResult<Result<'get', '/booking-locations'>> {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: bookingKeys.locations,
    queryFn: ({ signal }) => api.get('/booking-locations', { signal }),
  });
}

/** The confirmed bookings that `search` overlaps. Idle while `search` is `null`. */
export function useOverlaps(search: OverlapSearch | null): UseQueryResult<{ items: Booking[] }> {
  const api = useApi();
  return useQuery({
    queryKey: bookingKeys.overlaps(search),
    queryFn: search
      ? ({ signal }) => api.post('/bookings/overlap-search', { body: search, signal })
      : skipToken,
  });
}
