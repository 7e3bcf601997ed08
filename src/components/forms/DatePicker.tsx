import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '@/constants/theme';
import { formatLongDay, getToday, parseWallClock } from '@/utils/dates';
import { addMonths, getMonth } from '@/utils/months';
import { IconButton } from '../ui/IconButton';
import { DayNumber, MonthCalendar } from '../ui/MonthCalendar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_WEEK_COUNT = 6;
const WEEKDAY_ROW_HEIGHT = 24;

interface DatePickerProps {
  /** The first selected date, or an empty string. */
  dateFrom: string;
  dateTo: string;
  minDate?: string;
  onPressDate: (date: string) => void;
}

/**
 * Works on date strings only. Pickers built on Day.js's time zone plugin depend on
 * `Intl.DateTimeFormat.formatToParts`, which Hermes on iOS gets wrong in a zone named like GMT+5:30
 * (https://github.com/facebook/hermes/issues/1601).
 */
export function DatePicker({
  dateFrom,
  dateTo,
  minDate = '',
  onPressDate,
}: DatePickerProps): ReactNode {
  const today = getToday();
  const [month, setMonth] = useState(getMonth(dateFrom || (minDate > today ? minDate : today)));

  function renderDay(date: string): ReactNode {
    const isInRange = dateFrom <= date && date <= dateTo;
    const isDisabled = date < minDate;
    return (
      <Touchable
        accessibilityHint={formatLongDay(date)}
        aria-selected={isInRange}
        disabled={isDisabled}
        onPress={() => onPressDate(date)}
        style={styles.day}
      >
        {isInRange && (
          <View
            style={[
              styles.rangeFill,
              date === dateFrom && styles.rangeStart,
              date === dateTo && styles.rangeEnd,
            ]}
          />
        )}
        <DayNumber
          date={date}
          isToday={date === today}
          isSelected={date === dateFrom || date === dateTo}
          isDisabled={isDisabled}
        />
      </Touchable>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label="Previous"
          variant="plain"
          isDisabled={month <= getMonth(minDate)}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text role="heading" variant="heading" align="center" style={styles.month}>
          {parseWallClock(`${month}-01`).format('MMMM YYYY')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next"
          variant="plain"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={styles.weeks}>
        <MonthCalendar month={month} onChangeMonth={setMonth} renderDay={renderDay} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.sm },
  month: { flex: 1 },
  // A constant height keeps the arrows under the finger from one month to the next.
  weeks: { minHeight: WEEKDAY_ROW_HEIGHT + MAX_WEEK_COUNT * sizes.touchTarget },
  day: {
    height: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  rangeFill: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 34,
    backgroundColor: colors.ornament,
  },
  rangeStart: { left: '50%' },
  rangeEnd: { right: '50%' },
});
