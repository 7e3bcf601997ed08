import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing, type ColorName } from '@/constants/theme';
import { BOOKING_STATUS_BADGES } from '@/features/bookings/BookingStatusBadge';
import type { Booking } from '@/features/bookings/queries';
import { formatLongDay } from '@/utils/dates';
import { getMonth } from './months';
import { DOT_STATUSES, StatusDot, type DotStatus } from './StatusDot';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const MONDAY = 1;
const MAX_DOT_COUNT = 3;
const CALENDAR_THEME = { calendarBackground: colors.canvas, weekVerticalMargin: 0 };

interface MonthGridProps {
  selectedDate: string;
  today: string;
  bookingsByDate: Record<string, Booking[]>;
  onSelectDate: (date: string) => void;
  onChangeMonth: (month: string) => void;
}

/** Reaches `DayCell`, which the library renders with props of its own. */
const GridContext = createContext<MonthGridProps | null>(null);

function getDayColor(isToday: boolean, isSelected: boolean): ColorName {
  if (isSelected) return 'canvas';
  return isToday ? 'accent' : 'textPrimary';
}

/** "Friday 12 February, today, 1 confirmed, 1 option" */
function describeDay(date: string, isToday: boolean, statuses: DotStatus[]): string {
  const counts = [...new Set(statuses)].map(
    (status) => `${statuses.filter((other) => other === status).length} ${status}`,
  );
  return [formatLongDay(date), ...(isToday ? ['today'] : []), ...counts].join(', ');
}

function DayCell({ date }: { date?: DateData }): ReactNode {
  const grid = use(GridContext);
  if (!grid || !date) return null;
  const { dateString } = date;
  const isToday = dateString === grid.today;
  const isSelected = dateString === grid.selectedDate;
  const statuses = (grid.bookingsByDate[dateString] ?? [])
    .map(({ status }) => status)
    .filter((status) => status !== 'cancelled');
  return (
    <Touchable
      aria-label={describeDay(dateString, isToday, statuses)}
      aria-selected={isSelected}
      onPress={() => grid.onSelectDate(dateString)}
      style={styles.day}
    >
      <View style={[styles.number, isSelected && styles.selected]}>
        <Text
          variant={isToday || isSelected ? 'bodyStrong' : 'body'}
          color={getDayColor(isToday, isSelected)}
          maxFontSizeMultiplier={1.3}
        >
          {date.day}
        </Text>
      </View>
      <View style={styles.dots}>
        {statuses.slice(0, MAX_DOT_COUNT).map((status, index) => (
          <StatusDot key={index} status={status} />
        ))}
      </View>
    </Touchable>
  );
}

export function MonthGrid(props: MonthGridProps): ReactNode {
  const month = getMonth(props.selectedDate);
  return (
    <View>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text
            key={index}
            variant="overline"
            color="textMuted"
            align="center"
            style={styles.weekday}
          >
            {initial}
          </Text>
        ))}
      </View>
      <GridContext value={props}>
        <Calendar
          initialDate={`${month}-01`}
          firstDay={MONDAY}
          hideExtraDays
          enableSwipeMonths
          onMonthChange={({ dateString }) => {
            if (getMonth(dateString) !== month) props.onChangeMonth(getMonth(dateString));
          }}
          dayComponent={DayCell}
          theme={CALENDAR_THEME}
          headerStyle={styles.libraryHeader}
          style={styles.calendar}
        />
      </GridContext>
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
  weekdays: { flexDirection: 'row', marginBottom: spacing.sm },
  weekday: { flex: 1 },
  // The screen draws the title and arrows; this header stays mounted because it handles swipes.
  libraryHeader: { display: 'none' },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  day: { alignSelf: 'stretch', alignItems: 'center', paddingBottom: 6 },
  number: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  selected: { backgroundColor: colors.textPrimary },
  dots: { height: 7, flexDirection: 'row', alignItems: 'center', gap: 3, marginTop: 2 },
  legend: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
    marginTop: spacing.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
