import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ComponentProps, type ReactNode } from 'react';
import DateTimePicker, { type DateType } from 'react-native-ui-datepicker';
import { colors, radii, sizes, typography } from '@/constants/theme';
import { DATE_FORMAT, formatDateRange } from '@/utils/dates';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import type { PickerControls } from './PickerField';

/** Calendar dates; both are empty until chosen. */
export interface DateRange {
  dateFrom: string;
  dateTo: string;
}

const label = { ...typography.body, color: colors.textPrimary };
const headerLabel = { ...typography.heading, color: colors.textPrimary };
const selection = { backgroundColor: colors.textPrimary, borderRadius: radii.control };
const selectionLabel = { ...typography.bodyStrong, color: colors.canvas };
const navigationButton = {
  width: sizes.touchTarget,
  height: sizes.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

const CALENDAR_PROPS = {
  firstDayOfWeek: 1,
  weekdaysFormat: 'min',
  components: {
    IconPrev: <ChevronLeft size={sizes.icon} color={colors.textPrimary} />,
    IconNext: <ChevronRight size={sizes.icon} color={colors.textPrimary} />,
  },
  styles: {
    button_prev: navigationButton,
    button_next: navigationButton,
    month_selector_label: headerLabel,
    year_selector_label: headerLabel,
    weekday_label: { ...typography.overline, color: colors.textMuted },
    day_label: label,
    month_label: label,
    year_label: label,
    today_label: { ...typography.bodyStrong, color: colors.accent },
    disabled_label: { color: colors.ornament },
    selected: selection,
    selected_label: selectionLabel,
    selected_month: selection,
    selected_month_label: selectionLabel,
    selected_year: selection,
    selected_year_label: selectionLabel,
    range_fill: { backgroundColor: colors.borderStrong },
    range_middle: { backgroundColor: 'transparent' },
    range_middle_label: label,
  },
} satisfies Partial<ComponentProps<typeof DateTimePicker>>;

function toCalendarDate(date: DateType): string {
  return date ? dayjs(date).format(DATE_FORMAT) : '';
}

interface DateSheetProps<Value> extends PickerControls<Value> {
  title: string;
  minDate?: string;
}

export function DateSheet({
  title,
  minDate,
  value,
  onSelect,
  onClose,
}: DateSheetProps<string>): ReactNode {
  return (
    <Sheet title={title} isOpen onClose={onClose}>
      <DateTimePicker
        {...CALENDAR_PROPS}
        mode="single"
        minDate={minDate}
        date={value || undefined}
        onChange={({ date }) => onSelect(toCalendarDate(date))}
      />
    </Sheet>
  );
}

export function DateRangeSheet({
  title,
  minDate,
  value,
  onSelect,
  onClose,
}: DateSheetProps<DateRange>): ReactNode {
  const [range, setRange] = useState(value);
  // One tap chooses a single day; a second extends the range.
  const dateTo = range.dateTo || range.dateFrom;
  return (
    <Sheet
      title={title}
      isOpen
      onClose={onClose}
      footer={
        <Button
          label={
            range.dateFrom
              ? `Use ${formatDateRange(range.dateFrom, dateTo)}`
              : 'Tap the first and last day'
          }
          isDisabled={!range.dateFrom}
          onPress={() => onSelect({ dateFrom: range.dateFrom, dateTo })}
        />
      }
    >
      <DateTimePicker
        {...CALENDAR_PROPS}
        mode="range"
        minDate={minDate}
        startDate={range.dateFrom || undefined}
        endDate={range.dateTo || undefined}
        onChange={({ startDate, endDate }) =>
          setRange({ dateFrom: toCalendarDate(startDate), dateTo: toCalendarDate(endDate) })
        }
      />
    </Sheet>
  );
}
