import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { colors, radii, sizes, spacing, type ColorName } from '@/constants/theme';
import { parseWallClock } from '@/utils/dates';
import { getMonth } from '@/utils/months';
import { Text } from './Text';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const MONDAY = 1;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface DayNumberProps {
  date: string;
  isToday: boolean;
  isSelected: boolean;
  isDisabled?: boolean;
}

function getDayColor({ isToday, isSelected, isDisabled }: DayNumberProps): ColorName {
  if (isSelected) return 'canvas';
  if (isDisabled) return 'ornament';
  return isToday ? 'accent' : 'textPrimary';
}

export function DayNumber(props: DayNumberProps): ReactNode {
  const { date, isToday, isSelected } = props;
  return (
    <View style={[styles.number, isSelected && styles.selected]}>
      <Text
        variant={isToday || isSelected ? 'bodyStrong' : 'body'}
        color={getDayColor(props)}
        maxFontSizeMultiplier={1.3}
      >
        {parseWallClock(date).date()}
      </Text>
    </View>
  );
}

interface MonthCalendarProps {
  month: string;
  /** Called after a swipe. */
  onChangeMonth: (month: string) => void;
  renderDay: (date: string) => ReactNode;
}

/** Reaches `DayCell`, which the library renders with props of its own. */
const RenderDayContext = createContext<MonthCalendarProps['renderDay']>(() => null);

function DayCell({ date }: { date?: DateData }): ReactNode {
  const renderDay = use(RenderDayContext);
  return date && renderDay(date.dateString);
}

/** The days of `month` under their weekdays. */
export function MonthCalendar({ month, onChangeMonth, renderDay }: MonthCalendarProps): ReactNode {
  return (
    <View style={styles.month}>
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
      <RenderDayContext value={renderDay}>
        <Calendar
          initialDate={`${month}-01`}
          firstDay={MONDAY}
          hideExtraDays
          enableSwipeMonths
          onMonthChange={({ dateString }) => {
            if (getMonth(dateString) !== month) onChangeMonth(getMonth(dateString));
          }}
          dayComponent={DayCell}
          theme={CALENDAR_THEME}
          headerStyle={styles.libraryHeader}
          style={styles.calendar}
        />
      </RenderDayContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow screen it extends into the gutters, so that a day remains a full touch target.
  month: {
    width: '100%',
    minWidth: WEEKDAY_INITIALS.length * sizes.touchTarget,
    alignSelf: 'center',
  },
  weekdays: { flexDirection: 'row', marginBottom: spacing.sm },
  weekday: { flex: 1 },
  // The caller draws the title and arrows; this header stays mounted because it handles swipes.
  libraryHeader: { display: 'none' },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  number: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  selected: { backgroundColor: colors.textPrimary },
});
