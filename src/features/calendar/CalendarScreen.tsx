import dayjs from 'dayjs';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LoadErrorState, StaleDataNotice } from '@/components/ui/QueryStates';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/SectionLabel';
import { PendingChangesNotice } from '@/features/offline/PendingChangesNotice';
import { ReminderPermissionNotice } from '@/features/reminders/ReminderPermissionNotice';
import { DATE_FORMAT } from '@/utils/dates';
import { getMonth } from '@/utils/months';
import { useNow } from '@/utils/use-now';
import { BookingCard } from './BookingCard';
import { CalendarHeader } from './CalendarHeader';
import { DayBookings } from './DayBookings';
import { MonthGrid } from './MonthGrid';
import { useBookingsCovering, useSchedule } from './queries';
import {
  describeNextCall,
  findNextCall,
  getDefaultDate,
  getUpcomingBookings,
  groupByCallDate,
} from './schedule';

const UPCOMING_BOOKING_COUNT = 3;

/** What the user picked; a missing part follows the current date. */
interface Selection {
  month?: string;
  date?: string;
}

export function CalendarScreen(): ReactNode {
  const now = useNow();
  const today = dayjs(now).format(DATE_FORMAT);
  const [selection, setSelection] = useState<Selection>({});
  const month = selection.month ?? getMonth(today);

  const query = useBookingsCovering(month);
  const bookingsByDate = groupByCallDate(query.data ?? []);
  const selectedDate = selection.date ?? getDefaultDate(month, today, query.data ?? []);

  const { data: schedule } = useSchedule();
  const nextCall = findNextCall(schedule ?? [], now);
  const upcomingBookings = getUpcomingBookings(schedule ?? [], now)
    .filter(({ callDate }) => callDate !== selectedDate)
    .slice(0, UPCOMING_BOOKING_COUNT);

  function selectMonth(newMonth: string): void {
    setSelection({ month: newMonth });
  }

  return (
    <Screen
      header={
        <CalendarHeader
          overline={schedule ? describeNextCall(nextCall, now) : 'Calendar'}
          onPressOverline={nextCall && (() => router.push(`/talent/bookings/${nextCall.id}`))}
          month={month}
          onChangeMonth={selectMonth}
        />
      }
    >
      <ScrollContent query={query}>
        {query.isLoadingError ? (
          <LoadErrorState query={query} />
        ) : (
          <View>
            <StaleDataNotice query={query} />
            <PendingChangesNotice />
            {nextCall && <ReminderPermissionNotice />}
            <MonthGrid
              selectedDate={selectedDate}
              today={today}
              bookingsByDate={bookingsByDate}
              onSelectDate={(date) => setSelection({ month, date })}
              onChangeMonth={selectMonth}
            />
            <DayBookings
              date={selectedDate}
              bookings={query.data && (bookingsByDate[selectedDate] ?? [])}
              emptyMessage={
                schedule?.length === 0
                  ? 'Nothing booked. Shoots appear here as soon as the agency adds them.'
                  : 'Nothing booked on this day.'
              }
              onShowToday={selectedDate === today ? undefined : () => setSelection({})}
            />
          </View>
        )}
        {upcomingBookings.length > 0 && (
          <Section title="Up next">
            {upcomingBookings.map((booking) => (
              <BookingCard key={booking.id} booking={booking} showsDate />
            ))}
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}
