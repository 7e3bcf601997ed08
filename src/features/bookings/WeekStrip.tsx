import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateSheet } from '@/components/forms/DateSheets';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { addDays, formatLongDay, getToday, parseWallClock } from '@/utils/dates';
import { formatCount } from '@/utils/text';
import { DAYS_PER_WEEK, getWeekStart } from './agenda';
import { useBookingDays, type BookingFilters } from './queries';

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 4;

interface DayCellProps {
  date: string;
  /** Absent until the counts have loaded. */
  bookingCount: number | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function DayCell({ date, bookingCount, isSelected, onPress }: DayCellProps): ReactNode {
  const day = parseWallClock(date);
  const unselectedColor = date === getToday() ? 'accent' : 'textPrimary';
  const countLabel = bookingCount === undefined ? '' : `, ${formatCount(bookingCount, 'booking')}`;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatLongDay(date) + countLabel}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text variant="overline" color={isSelected ? 'canvas' : 'textMuted'}>
        {day.format('dd').charAt(0)}
      </Text>
      <Text variant="heading" color={isSelected ? 'canvas' : unselectedColor}>
        {day.date()}
      </Text>
      <View style={styles.dots}>
        {Array.from({ length: Math.min(bookingCount ?? 0, MAX_DOT_COUNT) }, (_, index) => (
          <View key={index} style={[styles.dot, isSelected && styles.selectedDot]} />
        ))}
      </View>
    </Touchable>
  );
}

interface WeekStripProps {
  selectedDate: string;
  /** Limits the bookings that the dots count. */
  filters: Pick<BookingFilters, 'modelId' | 'clientId' | 'status'>;
  onSelectDate: (date: string) => void;
}

export function WeekStrip({ selectedDate, filters, onSelectDate }: WeekStripProps): ReactNode {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const from = getWeekStart(selectedDate);
  const days = useBookingDays({ ...filters, from, to: addDays(from, DAYS_PER_WEEK - 1) }).data
    ?.items;
  const weekDates = Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(from, index));
  const monthLabel = parseWallClock(selectedDate).format('MMMM YYYY');

  return (
    <View>
      <View style={styles.controls}>
        <Touchable
          aria-label={`${monthLabel}. Go to a date`}
          onPress={() => setIsCalendarOpen(true)}
          style={styles.month}
        >
          <Text variant="bodyStrong" numberOfLines={1} style={styles.monthLabel}>
            {monthLabel}
          </Text>
          <ChevronDown size={16} color={colors.textMuted} />
        </Touchable>
        {selectedDate !== getToday() && (
          <Button label="Today" variant="link" onPress={() => onSelectDate(getToday())} />
        )}
        <IconButton
          icon={ChevronLeft}
          label="Previous week"
          variant="plain"
          onPress={() => onSelectDate(addDays(selectedDate, -DAYS_PER_WEEK))}
        />
        <IconButton
          icon={ChevronRight}
          label="Next week"
          variant="plain"
          onPress={() => onSelectDate(addDays(selectedDate, DAYS_PER_WEEK))}
        />
      </View>
      <View role="radiogroup" style={styles.week}>
        {weekDates.map((date) => (
          <DayCell
            key={date}
            date={date}
            bookingCount={days && (days.find((day) => day.date === date)?.bookingCount ?? 0)}
            isSelected={date === selectedDate}
            onPress={() => onSelectDate(date)}
          />
        ))}
      </View>
      {isCalendarOpen && (
        <DateSheet
          title="Go to a date"
          value={selectedDate}
          onSelect={(date) => {
            setIsCalendarOpen(false);
            onSelectDate(date);
          }}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
  month: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  monthLabel: { flexShrink: 1 },
  // On a narrow phone the row extends into the gutters, so that each day stays a full touch target.
  week: {
    width: '100%',
    minWidth: DAYS_PER_WEEK * sizes.touchTarget,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  day: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radii.photo },
  selectedDay: { backgroundColor: colors.textPrimary },
  dots: { height: DOT_SIZE, flexDirection: 'row', gap: 3, marginTop: 2 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.textSecondary,
  },
  selectedDot: { backgroundColor: colors.canvas },
});
