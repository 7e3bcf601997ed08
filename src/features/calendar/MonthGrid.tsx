import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayNumber, MonthCalendar } from '@/components/ui/MonthCalendar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { BOOKING_STATUS_BADGES } from '@/features/bookings/BookingStatusBadge';
import type { Booking } from '@/features/bookings/queries';
import { formatLongDay } from '@/utils/dates';
import { getMonth } from '@/utils/months';
import { DOT_STATUSES, StatusDot, type DotStatus } from './StatusDot';

const MAX_DOT_COUNT = 3;

interface MonthGridProps {
  selectedDate: string;
  today: string;
  bookingsByDate: Record<string, Booking[]>;
  onSelectDate: (date: string) => void;
  onChangeMonth: (month: string) => void;
}

/** "Friday 12 February, today, 1 confirmed, 1 option" */
function describeDay(date: string, isToday: boolean, statuses: DotStatus[]): string {
  const counts = [...new Set(statuses)].map(
    (status) => `${statuses.filter((other) => other === status).length} ${status}`,
  );
  return [formatLongDay(date), ...(isToday ? ['today'] : []), ...counts].join(', ');
}

export function MonthGrid({
  selectedDate,
  today,
  bookingsByDate,
  onSelectDate,
  onChangeMonth,
}: MonthGridProps): ReactNode {
  function renderDay(date: string): ReactNode {
    const isToday = date === today;
    const isSelected = date === selectedDate;
    const statuses = (bookingsByDate[date] ?? [])
      .map(({ status }) => status)
      .filter((status) => status !== 'cancelled');
    return (
      <Touchable
        aria-label={describeDay(date, isToday, statuses)}
        aria-selected={isSelected}
        onPress={() => onSelectDate(date)}
        style={styles.day}
      >
        <DayNumber date={date} isToday={isToday} isSelected={isSelected} />
        <View style={styles.dots}>
          {statuses.slice(0, MAX_DOT_COUNT).map((status, index) => (
            <StatusDot key={index} status={status} />
          ))}
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      <MonthCalendar
        month={getMonth(selectedDate)}
        onChangeMonth={onChangeMonth}
        renderDay={renderDay}
      />
      <View aria-hidden style={styles.legend}>
        {DOT_STATUSES.map((status) => (
          <View key={status} style={styles.legendItem}>
            <StatusDot status={status} />
            <Text variant="tab" color="textMuted">
              {BOOKING_STATUS_BADGES[status].label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { alignSelf: 'stretch', alignItems: 'center', paddingBottom: 7 },
  dots: { height: 7, flexDirection: 'row', alignItems: 'center', gap: 3, marginTop: 1 },
  legend: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
    marginTop: spacing.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
