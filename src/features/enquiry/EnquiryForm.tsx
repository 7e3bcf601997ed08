import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateRangeField } from '@/components/forms/DateFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { EMAIL_INPUT, PHONE_INPUT, TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { EqualColumns } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { getToday } from '@/utils/dates';
import { EMPTY_SHOOT, getInitialValues, hasShootDetails, saveDraft } from './draft-store';
import { EnquiryModelsField } from './EnquiryModelsField';
import { enquiryFormSchema, type EnquiryModel } from './enquiry-form-schema';
import { useSendEnquiry } from './use-send-enquiry';
import { USAGE_OPTIONS } from './wording';

export const ENQUIRY_FORM_TITLE = 'Booking enquiry';

const FIELD_NAMES = { modelIds: 'models', dateFrom: 'dates', dateTo: 'dates' } as const;

function ShootSection(): ReactNode {
  return (
    <Section title="The shoot">
      <EqualColumns>
        <DateRangeField name="dates" label="Dates" minDate={getToday()} />
        <TextField name="city" label="City" placeholder="Shoot city" autoCapitalize="words" />
      </EqualColumns>
      <ChoiceField name="usage" label="Usage" options={USAGE_OPTIONS} />
      <TextField
        name="message"
        label="Message"
        placeholder="The brief, the brand and where the pictures will run"
        multiline
      />
      <TextField name="budgetNote" label="Budget" isOptional placeholder="A day rate or a range" />
    </Section>
  );
}

function ContactSection(): ReactNode {
  return (
    <Section title="About you">
      <TextField name="name" label="Name" autoComplete="name" autoCapitalize="words" />
      <TextField
        name="company"
        label="Company"
        isOptional
        textContentType="organizationName"
        autoCapitalize="words"
      />
      <TextField name="email" label="Email" {...EMAIL_INPUT} />
      <TextField name="phone" label="Phone" {...PHONE_INPUT} />
      <View>
        <Text variant="caption" color="textMuted" align="center">
          We use these details to reply to you. This phone remembers them for your next enquiry.
        </Text>
        <Button label="Privacy notice" variant="link" onPress={() => router.push('/privacy')} />
      </View>
    </Section>
  );
}

interface EnquiryFormProps {
  modelIdsParam: string;
  requestedModels: EnquiryModel[];
}

export function EnquiryForm({ modelIdsParam, requestedModels }: EnquiryFormProps): ReactNode {
  const [defaultValues] = useState(() => getInitialValues(modelIdsParam, requestedModels));
  const [isResumed, setIsResumed] = useState(hasShootDetails(defaultValues));
  const form = useForm({ resolver: zodResolver(enquiryFormSchema), defaultValues });
  const sendEnquiry = useSendEnquiry();
  const askConfirmation = useConfirmation();

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type }) => {
          if (type === 'change') saveDraft(form.getValues(), modelIdsParam);
        },
      }),
    [form, modelIdsParam],
  );

  async function clearShoot(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Start afresh?',
      message: 'The dates, city, usage, message and budget will be cleared.',
      confirmLabel: 'Clear them',
    });
    if (!isConfirmed) return;
    const values = { ...form.getValues(), ...EMPTY_SHOOT };
    form.reset(values);
    saveDraft(values, modelIdsParam);
    setIsResumed(false);
  }

  return (
    <FormScreen
      title={ENQUIRY_FORM_TITLE}
      submitLabel="Send enquiry"
      skipsLeaveGuard
      form={form}
      fieldNames={FIELD_NAMES}
      onSubmit={sendEnquiry}
    >
      {isResumed && (
        <Notice
          icon={History}
          message="We kept your unsent enquiry."
          action={{ label: 'Clear', onPress: clearShoot }}
        />
      )}
      <EnquiryModelsField requestedModels={requestedModels} />
      <ShootSection />
      <ContactSection />
    </FormScreen>
  );
}
