import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '@/constants/theme';
import { formatLongDay, getToday, parseWallClock } from '@/utils/dates';
import { addMonths, getMonth } from '@/utils/months';
import { IconButton } from '../ui/IconButton';
import { DayNumber, MonthCalendar } from '../ui/MonthCalendar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { OptionGrid, type GridOption } from './OptionGrid';

const MAX_WEEK_COUNT = 6;
const MONTHS_PER_YEAR = 12;
const WEEKDAY_ROW_HEIGHT = 24;

function listMonthOptions(year: string, minMonth: string): GridOption<string>[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => {
    const month = addMonths(`${year}-01`, index);
    const label = parseWallClock(`${month}-01`).format('MMM');
    return { value: month, label, isDisabled: month < minMonth };
  });
}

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
  const [isYearView, setIsYearView] = useState(false);
  const minMonth = getMonth(minDate);
  const year = month.slice(0, 4);
  const title = isYearView ? year : parseWallClock(`${month}-01`).format('MMMM YYYY');
  const TitleIcon = isYearView ? ChevronUp : ChevronDown;

  function changePage(direction: 1 | -1): void {
    const nextMonth = addMonths(month, direction * (isYearView ? MONTHS_PER_YEAR : 1));
    setMonth(nextMonth < minMonth ? minMonth : nextMonth);
  }

  function openMonth(selectedMonth: string): void {
    setMonth(selectedMonth);
    setIsYearView(false);
  }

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
          isDisabled={(isYearView ? `${year}-01` : month) <= minMonth}
          onPress={() => changePage(-1)}
        />
        <Touchable
          accessibilityHint={isYearView ? 'Shows the days' : 'Shows every month of the year'}
          aria-expanded={isYearView}
          onPress={() => setIsYearView(!isYearView)}
          style={styles.title}
        >
          <Text variant="heading" align="center" style={styles.titleText}>
            {title}
          </Text>
          <TitleIcon size={16} color={colors.textMuted} />
        </Touchable>
        <IconButton
          icon={ChevronRight}
          label="Next"
          variant="plain"
          onPress={() => changePage(1)}
        />
      </View>
      <View style={styles.page}>
        {isYearView ? (
          <OptionGrid
            columnCount={3}
            options={listMonthOptions(year, minMonth)}
            value={month}
            onChange={openMonth}
          />
        ) : (
          <MonthCalendar month={month} onChangeMonth={setMonth} renderDay={renderDay} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.sm },
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  titleText: { flexShrink: 1 },
  // A constant height keeps the header's buttons at the same position on every page.
  page: { minHeight: WEEKDAY_ROW_HEIGHT + MAX_WEEK_COUNT * sizes.touchTarget },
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
