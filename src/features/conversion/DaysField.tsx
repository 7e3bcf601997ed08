import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { DateSheet } from '@/components/forms/DateSheets';
import { Field } from '@/components/forms/Field';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { formatDay } from '@/utils/dates';
import type { ConversionFormValues } from './conversion-form-schema';

function insertDate(dates: string[], date: string): string[] {
  return [...new Set([...dates, date])].sort();
}

/** The requested days as checkboxes, and any others that staff add. */
export function DaysField({ requestedDates }: { requestedDates: string[] }): ReactNode {
  const {
    field: { ref, value: selectedDates, onChange },
    fieldState: { error },
  } = useController<ConversionFormValues, 'dates'>({ name: 'dates' });
  const [dates, setDates] = useState(requestedDates);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function toggleDate(date: string): void {
    onChange(
      selectedDates.includes(date)
        ? selectedDates.filter((other) => other !== date)
        : insertDate(selectedDates, date),
    );
  }

  function addDate(date: string): void {
    setDates(insertDate(dates, date));
    onChange(insertDate(selectedDates, date));
    setIsCalendarOpen(false);
  }

  return (
    <Field
      label="Days"
      hint={selectedDates.length > 1 ? 'Same times each day. Edit any day later.' : undefined}
      error={error?.message}
      focusRef={ref}
    >
      <ChipWrap>
        {dates.map((date) => (
          <Chip
            key={date}
            role="checkbox"
            label={formatDay(date)}
            isSelected={selectedDates.includes(date)}
            onPress={() => toggleDate(date)}
          />
        ))}
        <Chip role="button" label="Add a day" icon={Plus} onPress={() => setIsCalendarOpen(true)} />
      </ChipWrap>
      {isCalendarOpen && (
        <DateSheet
          title="Add a day"
          value={dates.at(-1) ?? ''}
          onSelect={addDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Field>
  );
}
