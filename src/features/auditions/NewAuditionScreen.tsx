import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '@/components/forms/FormScreen';
import { navigateBack } from '@/components/ui/Header';
import { useTimeZones } from '@/features/time-zones/queries';
import { getToday } from '@/utils/dates';
import {
  AUDITION_FIELD_NAMES,
  auditionFormSchema,
  toAuditionFields,
  toAuditionFormValues,
} from './audition-form-schema';
import { AuditionFields } from './AuditionFields';
import { ModelsField } from './ModelsField';
import { useCreateAudition } from './mutations';

export function NewAuditionScreen(): ReactNode {
  const createAudition = useCreateAudition();
  const timeZone = useTimeZones().data?.defaultTimeZone;
  const form = useForm({
    resolver: zodResolver(auditionFormSchema),
    defaultValues: toAuditionFormValues({ timeZone }),
  });

  return (
    <FormScreen
      form={form}
      fieldNames={AUDITION_FIELD_NAMES}
      title="New audition"
      submitLabel="Create audition"
      onSubmit={async (values) => {
        const id = randomUUID();
        const modelIds = values.models.map((model) => model.id);
        const outcome = await createAudition.mutateAsync({
          ...toAuditionFields(values),
          id,
          modelIds,
        });
        if (outcome.status === 'sent') router.replace(`/staff/auditions/${id}`);
        else navigateBack();
      }}
    >
      <AuditionFields minDate={getToday()} />
      <ModelsField />
    </FormScreen>
  );
}
