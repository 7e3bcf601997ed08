import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '@/components/forms/FormScreen';
import { navigateBack } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { QueryFallbackScreen } from '@/components/ui/QueryFallbackScreen';
import { getAvailableData } from '@/components/ui/QueryView';
import { useQueuedChanges } from '@/features/offline/use-queued-changes';
import { getChangedFields } from '@/utils/changes';
import {
  AUDITION_FIELD_NAMES,
  auditionFormSchema,
  toAuditionFields,
  toAuditionFormValues,
} from './audition-form-schema';
import { AuditionFields } from './AuditionFields';
import { AuditionNotFound } from './AuditionNotFound';
import { useUpdateAudition } from './mutations';
import { useAudition, type Audition } from './queries';

const TITLE = 'Edit audition';

function AuditionForm({ audition }: { audition: Audition }): ReactNode {
  const updateAudition = useUpdateAudition(audition);
  const getQueuedChanges = useQueuedChanges('/auditions/{id}');
  const [initialValues] = useState(() =>
    toAuditionFormValues({ ...audition, ...getQueuedChanges(audition.id) }),
  );
  const form = useForm({ resolver: zodResolver(auditionFormSchema), defaultValues: initialValues });
  const { dirtyFields } = form.formState;
  const isRescheduled = dirtyFields.date || dirtyFields.time || dirtyFields.timeZone;

  return (
    <FormScreen
      form={form}
      fieldNames={AUDITION_FIELD_NAMES}
      title={TITLE}
      submitLabel="Save changes"
      onSubmit={async (values) => {
        const changes = getChangedFields(toAuditionFields(initialValues), toAuditionFields(values));
        if (Object.keys(changes).length > 0) await updateAudition.mutateAsync(changes);
        navigateBack();
      }}
    >
      <AuditionFields
        scheduleNotice={
          isRescheduled &&
          audition.assignments.length > 0 && (
            <Notice
              tone="accent"
              message="A new time clears the answers and asks everyone again."
            />
          )
        }
      />
    </FormScreen>
  );
}

export function EditAuditionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAudition(id);
  const audition = getAvailableData(query);
  if (audition) return <AuditionForm audition={audition} />;
  return <QueryFallbackScreen query={query} title={TITLE} notFound={<AuditionNotFound />} />;
}
