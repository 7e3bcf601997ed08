import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { DateField } from '@/components/forms/DateFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { Section } from '@/components/ui/SectionLabel';
import { useAddedClientStore } from '@/features/clients/added-client';
import { ModelField } from '@/features/models/ModelField';
import {
  bookingFormSchema,
  type BookingFormOutput,
  type BookingFormValues,
} from './booking-form-schema';
import { ClientField } from './ClientField';
import { OverlapWarning } from './OverlapWarning';
import { ShootLocationSection } from './ShootLocationSection';
import { TalentInstructionsSection, TermsSection } from './ShootTermsSections';
import { ShootTimeFields } from './ShootTimeFields';

const FIELD_NAMES = { modelId: 'model', clientId: 'client' } as const;

interface BookingFormProps {
  title: string;
  /** A value that arrives later fills its field unless that has been edited. */
  initialValues: BookingFormValues;
  /** Set when editing. The status of a saved booking changes on its own screen. */
  bookingId?: string;
  onSubmit: (output: BookingFormOutput, values: BookingFormValues) => Promise<void>;
}

export function BookingForm({
  title,
  initialValues,
  bookingId,
  onSubmit,
}: BookingFormProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(bookingFormSchema),
    defaultValues: initialValues,
    values: initialValues,
    resetOptions: { keepDirtyValues: true },
  });
  const [model, date] = useWatch({ control: form.control, name: ['model', 'date'] });

  useEffect(
    () =>
      useAddedClientStore.subscribe(({ client }) =>
        form.setValue('client', client, { shouldDirty: true, shouldValidate: true }),
      ),
    [form],
  );

  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel="Save booking"
      fieldNames={FIELD_NAMES}
      onSubmit={(output) => onSubmit(output, form.getValues())}
    >
      <TextField name="title" label="Title" placeholder="Campaign, lookbook or fitting" />
      <ModelField name="model" label="Model" />
      <ClientField
        name="client"
        onAddClient={() => router.push('/staff/clients/new?origin=booking')}
      />
      <Section title="When">
        <DateField name="date" label="Date" />
        <ShootTimeFields />
        <OverlapWarning
          modelIds={model ? [model.id] : []}
          dates={date ? [date] : []}
          excludedBookingId={bookingId}
        />
      </Section>
      <ShootLocationSection />
      <TermsSection hasStatusField={!bookingId} />
      <TalentInstructionsSection />
    </FormScreen>
  );
}
