import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { StaleDataNotice } from '@/components/ui/QueryStates';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Section, SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { PendingChangesNotice } from '@/features/offline/PendingChangesNotice';
import { ReminderPermissionNotice } from '@/features/reminders/ReminderPermissionNotice';
import { DATE_FORMAT, formatDay, formatLongDay } from '@/utils/dates';
import { useNow } from '@/utils/use-now';
import { BookingCard } from './BookingCard';
import { DayBookings } from './DayBookings';
import { MonthGrid } from './MonthGrid';
import { addMonths, formatMonth, getMonth } from './months';
import { useBookingsCovering, useSchedule } from './queries';
import {
  describeNextCall,
  findNextCall,
  getDefaultDate,
  groupByCallDate,
  hasStarted,
} from './schedule';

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

  const schedule = useSchedule();
  const query = useBookingsCovering(month);
  const bookingsByDate = groupByCallDate(query.data ?? []);
  const selectedDate = selection.date ?? getDefaultDate(month, today, query.data ?? []);
  const nextCall = findNextCall(schedule.data ?? [], now);

  return (
    <Screen
      header={
        <View>
          <Text variant="overline" color="accent" style={styles.nextCall}>
            {schedule.data ? describeNextCall(nextCall, now) : 'Calendar'}
          </Text>
          <View style={styles.monthRow}>
            <Text role="heading" variant="title" style={styles.month}>
              {formatMonth(month)}
            </Text>
            <IconButton
              icon={ChevronLeft}
              label="Previous month"
              onPress={() => setSelection({ month: addMonths(month, -1) })}
            />
            <IconButton
              icon={ChevronRight}
              label="Next month"
              onPress={() => setSelection({ month: addMonths(month, 1) })}
            />
          </View>
        </View>
      }
    >
      <ScrollContent query={query}>
        <View>
          <StaleDataNotice query={query} />
          <PendingChangesNotice />
          {nextCall && <ReminderPermissionNotice />}
          <MonthGrid
            selectedDate={selectedDate}
            today={today}
            bookingsByDate={bookingsByDate}
            onSelectDate={(date) => setSelection({ month, date })}
            onChangeMonth={(newMonth) => setSelection({ month: newMonth })}
          />
          <View style={styles.dayLabel}>
            <SectionLabel
              title={formatLongDay(selectedDate)}
              accessory={
                selectedDate !== today && (
                  <Button label="Today" variant="link" onPress={() => setSelection({})} />
                )
              }
            />
          </View>
          <View style={styles.dayBookings}>
            <DayBookings query={query} bookings={bookingsByDate[selectedDate] ?? []} />
          </View>
        </View>
        {nextCall && nextCall.callDate !== selectedDate && (
          <Section
            title={
              hasStarted(nextCall, now)
                ? 'Shooting now'
                : `Next call · ${formatDay(nextCall.callDate)}`
            }
          >
            <BookingCard booking={nextCall} />
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  nextCall: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  monthRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  month: { flex: 1 },
  dayLabel: { minHeight: sizes.touchTarget, justifyContent: 'center', marginTop: spacing.sm },
  dayBookings: { gap: spacing.sm },
});
