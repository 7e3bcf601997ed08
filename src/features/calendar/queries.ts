import {
  queryOptions,
  useQuery,
  type QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { bookingKeys, type Booking } from '@/features/bookings/queries';
import type { ApiClient } from '@/services/api/client';
import type { Query, Schemas } from '@/services/api/types';
import { useApi, useServices } from '@/services/context';
import { PERSISTED_QUERY } from '@/services/query-client';
import { addDays, getToday } from '@/utils/dates';
import { getLastDate, getMonth } from '@/utils/months';

const PAGE_SIZE = 100;
// A night shoot in a time zone behind the phone's can still be running two dates after its call.
const LOOKBACK_DAY_COUNT = 2;

const calendarKeys = {
  schedule: ['bookings', 'schedule'],
  months: ['bookings', 'month'],
  month: (month: string): string[] => ['bookings', 'month', month],
};

function getScheduleStartMonth(): string {
  return getMonth(addDays(getToday(), -LOOKBACK_DAY_COUNT));
}

async function fetchAllBookings(
  api: ApiClient,
  range: Pick<NonNullable<Query<'get', '/bookings'>>, 'from' | 'to'>,
  signal: AbortSignal,
): Promise<Booking[]> {
  const bookings: Booking[] = [];
  let cursor: string | undefined;
  do {
    const query = { ...range, limit: PAGE_SIZE, cursor };
    const page = await api.get('/bookings', { query, signal });
    bookings.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return bookings;
}

/** The key has no date, so the saved schedule still opens offline on a later day. */
function createScheduleOptions(api: ApiClient): UseQueryOptions<Booking[]> {
  return queryOptions<Booking[]>({
    ...PERSISTED_QUERY,
    meta: { ...PERSISTED_QUERY.meta, isEssential: true },
    queryKey: calendarKeys.schedule,
    queryFn: ({ signal }) =>
      fetchAllBookings(api, { from: `${getScheduleStartMonth()}-01` }, signal),
  });
}

/** Every booking of the signed-in talent from the current month on, in full. */
export function useSchedule(): UseQueryResult<Booking[]> {
  return useQuery(createScheduleOptions(useApi()));
}

/** A query whose bookings include those of `month`. Only a past month needs its own request. */
export function useBookingsCovering(month: string): UseQueryResult<Booking[]> {
  const api = useApi();
  const schedule = useSchedule();
  const isBeforeSchedule = month < getScheduleStartMonth();
  const pastMonth = useQuery({
    ...PERSISTED_QUERY,
    enabled: isBeforeSchedule,
    queryKey: calendarKeys.month(month),
    queryFn: ({ signal }) =>
      fetchAllBookings(api, { from: `${month}-01`, to: getLastDate(month) }, signal),
  });
  return isBeforeSchedule ? pastMonth : schedule;
}

function findPastBooking(queryClient: QueryClient, bookingId: string): Booking | undefined {
  return queryClient
    .getQueriesData<Booking[]>({ queryKey: calendarKeys.months })
    .flatMap(([, bookings]) => bookings ?? [])
    .find(({ id }) => id === bookingId);
}

/** Reads a booking from the schedule, so that it opens offline; any other is requested by id. */
export function useTalentBooking(bookingId: string): UseQueryResult<Booking> {
  const { api, queryClient } = useServices();
  const scheduled = useQuery({
    ...createScheduleOptions(api),
    select: (bookings) => bookings.find(({ id }) => id === bookingId),
  });
  const unscheduled = useQuery({
    enabled: !scheduled.isPending && !scheduled.data,
    queryKey: bookingKeys.detail(bookingId),
    queryFn: ({ signal }) => api.get('/bookings/{id}', { params: { id: bookingId }, signal }),
    initialData: () => findPastBooking(queryClient, bookingId),
    initialDataUpdatedAt: 0,
  });
  return scheduled.data ? (scheduled as UseQueryResult<Booking>) : unscheduled;
}

/** Records a check-in that the server acknowledged, in case the refetch after it fails. */
export function storeCheckIn(queryClient: QueryClient, checkIn: Schemas['CheckIn']): void {
  queryClient.setQueryData<Booking[]>(calendarKeys.schedule, (bookings) =>
    bookings?.map((booking) =>
      booking.id === checkIn.bookingId ? { ...booking, checkIn } : booking,
    ),
  );
}
