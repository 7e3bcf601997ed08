import { useState, type ReactNode } from 'react';
import { formatDateRange } from '@/utils/dates';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { DatePicker } from './DatePicker';
import type { PickerControls } from './PickerField';

/** Calendar dates; both are empty until chosen. */
export interface DateRange {
  dateFrom: string;
  dateTo: string;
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
      <DatePicker dateFrom={value} dateTo={value} minDate={minDate} onPressDate={onSelect} />
    </Sheet>
  );
}

/** A first date starts a range, a second completes it in either direction, and a third starts again. */
function addDateToRange({ dateFrom, dateTo }: DateRange, date: string): DateRange {
  if (!dateFrom || dateTo) return { dateFrom: date, dateTo: '' };
  return date < dateFrom ? { dateFrom: date, dateTo: dateFrom } : { dateFrom, dateTo: date };
}

export function DateRangeSheet({
  title,
  minDate,
  value,
  onSelect,
  onClose,
}: DateSheetProps<DateRange>): ReactNode {
  const [range, setRange] = useState(value);
  const { dateFrom } = range;
  const dateTo = range.dateTo || dateFrom;
  return (
    <Sheet
      title={title}
      isOpen
      onClose={onClose}
      footer={
        <Button
          label={
            dateFrom ? `Use ${formatDateRange(dateFrom, dateTo)}` : 'Tap the first and last day'
          }
          isDisabled={!dateFrom}
          onPress={() => onSelect({ dateFrom, dateTo })}
        />
      }
    >
      <DatePicker
        dateFrom={dateFrom}
        dateTo={dateTo}
        minDate={minDate}
        onPressDate={(date) => setRange(addDateToRange(range, date))}
      />
    </Sheet>
  );
}
