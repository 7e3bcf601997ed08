import type { ReactNode } from 'react';
import { DateField } from '@/components/forms/DateFields';
import { ADDRESS_INPUT, TextField } from '@/components/forms/TextField';
import { TimeField } from '@/components/forms/TimeField';
import { Section } from '@/components/ui/SectionLabel';
import { TimeZoneField } from '@/features/time-zones/TimeZoneField';

interface AuditionFieldsProps {
  minDate?: string;
  /** Shown under the date and time. */
  scheduleNotice?: ReactNode;
}

export function AuditionFields({ minDate, scheduleNotice }: AuditionFieldsProps): ReactNode {
  return (
    <>
      <TextField name="title" label="Title" placeholder="What the casting is for" />
      <Section title="When and where">
        <DateField name="date" label="Date" minDate={minDate} />
        <TimeField name="time" label="Time" />
        <TimeZoneField name="timeZone" />
        {scheduleNotice}
        <TextField name="place" label="Place" placeholder="Venue and address" {...ADDRESS_INPUT} />
      </Section>
      <Section title="For the models">
        <TextField
          name="brief"
          label="Brief"
          isOptional
          multiline
          placeholder="The job, the look and what to expect"
        />
        <TextField
          name="bring"
          label="What to bring"
          isOptional
          multiline
          placeholder="Heels, basics, comp cards"
        />
      </Section>
    </>
  );
}
