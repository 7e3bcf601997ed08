import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useWatch, type Path } from 'react-hook-form';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { TitleBlock } from '@/components/ui/Header';
import { Section } from '@/components/ui/SectionLabel';
import { OverlapWarning } from '@/features/bookings/OverlapWarning';
import type { ClientChoice } from '@/features/bookings/shoot-form-schema';
import { ShootLocationSection } from '@/features/bookings/ShootLocationSection';
import { TalentInstructionsSection, TermsSection } from '@/features/bookings/ShootTermsSections';
import { ShootTimeFields } from '@/features/bookings/ShootTimeFields';
import { formatShoot } from '@/features/enquiry/wording';
import type { EnquiryDetail } from '@/features/inbox/queries';
import { useDevice } from '@/services/context';
import { playHaptic } from '@/utils/haptics';
import { formatCount } from '@/utils/text';
import { ClientSection } from './ClientSection';
import {
  conversionFormSchema,
  listRequestedDates,
  toConversion,
  toConversionFormValues,
  type ConversionFormOutput,
  type ConversionFormValues,
} from './conversion-form-schema';
import { DaysField } from './DaysField';
import { ModelsField } from './ModelsField';
import { useConvertEnquiry } from './mutations';

export const CONVERSION_TITLE = 'Convert to booking';

const FIELD_NAMES: Record<string, Path<ConversionFormValues>> = {
  days: 'dates',
  clientId: 'existingClient',
};

interface ConversionFormProps {
  enquiry: EnquiryDetail;
  matchedClient: ClientChoice | null;
  timeZone: string;
}

export function ConversionForm({
  enquiry,
  matchedClient,
  timeZone,
}: ConversionFormProps): ReactNode {
  const { toast } = useDevice();
  const convertEnquiry = useConvertEnquiry(enquiry.id);
  const form = useForm<ConversionFormValues, unknown, ConversionFormOutput>({
    resolver: zodResolver(conversionFormSchema),
    defaultValues: toConversionFormValues(enquiry, matchedClient, timeZone),
  });
  const [modelIds, dates, status] = useWatch({
    control: form.control,
    name: ['modelIds', 'dates', 'status'],
  });
  const recordName = status === 'option' ? 'option' : 'booking';

  function getSubmitLabel(): string {
    if (modelIds.length === 0) return 'Choose a model';
    if (dates.length === 0) return 'Choose a day';
    return `Create ${formatCount(modelIds.length * dates.length, recordName)}`;
  }

  async function submitConversion(output: ConversionFormOutput): Promise<void> {
    const { items } = await convertEnquiry(toConversion(output));
    playHaptic('success');
    toast.show(`${formatCount(items.length, recordName)} created`);
    router.dismissTo(`/staff/enquiries/${enquiry.id}`);
  }

  return (
    <FormScreen
      form={form}
      title={CONVERSION_TITLE}
      submitLabel={getSubmitLabel()}
      fieldNames={FIELD_NAMES}
      onSubmit={submitConversion}
    >
      <TitleBlock
        overline={enquiry.refCode}
        title={enquiry.company ?? enquiry.name}
        subtitle={formatShoot(enquiry)}
      />
      <TextField name="title" label="Title" />
      <ModelsField enquiry={enquiry} />
      <Section title="When">
        <DaysField requestedDates={listRequestedDates(enquiry)} />
        <ShootTimeFields />
        <OverlapWarning modelIds={modelIds} dates={dates} />
      </Section>
      <ShootLocationSection />
      <ClientSection matchedClientId={matchedClient?.id} />
      <TermsSection
        hasStatusField
        rateLabel="Rate per model, per day"
        rateHint={enquiry.budgetNote ? `Their budget: ${enquiry.budgetNote}` : undefined}
      />
      <TalentInstructionsSection />
    </FormScreen>
  );
}
