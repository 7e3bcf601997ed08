import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '@/components/forms/FormScreen';
import { navigateBack } from '@/components/ui/Header';
import { useWriteFeedback } from '@/features/offline/use-write-feedback';
import { modelFormSchema, toModelFormValues } from './model-form-schema';
import { ModelFields } from './ModelFields';
import { useCreateModel } from './mutations';

export function NewModelScreen(): ReactNode {
  const createModel = useCreateModel();
  const showFeedback = useWriteFeedback();
  const form = useForm({
    resolver: zodResolver(modelFormSchema),
    defaultValues: toModelFormValues(),
  });

  return (
    <FormScreen
      form={form}
      title="New model"
      submitLabel="Add to roster"
      onSubmit={async (values) => {
        const outcome = await createModel.mutateAsync({ ...values, id: randomUUID() });
        showFeedback(outcome, `${values.displayName} added`);
        if (outcome.status === 'sent') router.replace(`/staff/models/${outcome.data.id}`);
        else navigateBack();
      }}
    >
      <ModelFields />
    </FormScreen>
  );
}
