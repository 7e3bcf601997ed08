import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { formatDateRange, formatDay } from '@/utils/dates';
import { DateRangeSheet, DateSheet, type DateRange } from './DateSheets';
import type { FieldLabelProps } from './Field';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldLabelProps {
  name: string;
  minDate?: string;
}

/** Edits a calendar date, `2027-02-12`, or an empty string. */
export function DateField({ minDate, ...props }: DateFieldProps): ReactNode {
  return (
    <PickerField<string>
      {...props}
      icon={CalendarDays}
      placeholder="Choose"
      formatValue={(date) => date && formatDay(date)}
      renderPicker={(controls) => <DateSheet {...controls} title={props.label} minDate={minDate} />}
    />
  );
}

/** Edits a `DateRange`. */
export function DateRangeField({ minDate, ...props }: DateFieldProps): ReactNode {
  return (
    <PickerField<DateRange>
      {...props}
      icon={CalendarDays}
      placeholder="Choose"
      formatValue={({ dateFrom, dateTo }) => dateFrom && formatDateRange(dateFrom, dateTo)}
      renderPicker={(controls) => (
        <DateRangeSheet {...controls} title={props.label} minDate={minDate} />
      )}
    />
  );
}
