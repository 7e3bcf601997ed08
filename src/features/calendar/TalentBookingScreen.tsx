import { useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { StackHeader, TitleBlock } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { getAvailableData, QueryView } from '@/components/ui/QueryView';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { BookingStatusBadge } from '@/features/bookings/BookingStatusBadge';
import { CheckInButton } from '@/features/check-in/CheckInButton';
import { CheckInStatus } from '@/features/check-in/CheckInStatus';
import { ReminderRow } from '@/features/reminders/ReminderRow';
import { formatDay } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { BookingFacts } from './BookingFacts';
import { BookingNotFound } from './BookingNotFound';
import { BookingTimesCard } from './BookingTimesCard';
import { useTalentBooking } from './queries';

export function TalentBookingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTalentBooking(id);
  const loadedBooking = getAvailableData(query);
  const isCancelled = loadedBooking?.status === 'cancelled';

  return (
    <Screen
      header={
        <StackHeader
          accessory={loadedBooking && <BookingStatusBadge status={loadedBooking.status} />}
        />
      }
      footer={loadedBooking && !isCancelled && <CheckInButton booking={loadedBooking} />}
    >
      <ScrollContent query={query}>
        <QueryView query={query} notFound={<BookingNotFound />}>
          {(booking) => (
            <>
              <TitleBlock
                overline={joinDetails(formatDay(booking.callDate), booking.client.company)}
                title={booking.title}
              />
              {isCancelled && (
                <Notice
                  tone="danger"
                  icon={CalendarX}
                  message="This booking was cancelled. You’re not needed on set."
                />
              )}
              <BookingTimesCard booking={booking} />
              <CheckInStatus booking={booking} />
              <BookingFacts booking={booking} />
              <ReminderRow booking={booking} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
