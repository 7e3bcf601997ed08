import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '@/components/forms/FormScreen';
import { navigateBack } from '@/components/ui/Header';
import { QueryFallbackScreen } from '@/components/ui/QueryFallbackScreen';
import { getAvailableData } from '@/components/ui/QueryView';
import { useModel, type Model } from '@/features/models/queries';
import { useQueuedChanges } from '@/features/offline/use-queued-changes';
import { useWriteFeedback } from '@/features/offline/use-write-feedback';
import { getChangedFields } from '@/utils/changes';
import { modelFormSchema, toModelFormValues } from './model-form-schema';
import { useUpdateModel } from './mutations';

interface EditorProps {
  title: string;
  /** The fields to show. One that is not shown cannot change, so it is never sent. */
  children: ReactNode;
}

function ModelForm({ model, title, children }: EditorProps & { model: Model }): ReactNode {
  const updateModel = useUpdateModel(model);
  const showFeedback = useWriteFeedback();
  const getQueuedChanges = useQueuedChanges('/models/{id}');
  // Fixed when the form opens, so that a refetch cannot make another person's edit look like ours.
  const [initialValues] = useState(() =>
    toModelFormValues({ ...model, ...getQueuedChanges(model.id) }),
  );
  const form = useForm({ resolver: zodResolver(modelFormSchema), defaultValues: initialValues });

  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel="Save changes"
      onSubmit={async (values) => {
        const changes = getChangedFields(modelFormSchema.parse(initialValues), values);
        if (Object.keys(changes).length > 0) {
          showFeedback(await updateModel.mutateAsync(changes), 'Profile saved');
        }
        navigateBack();
      }}
    >
      {children}
    </FormScreen>
  );
}

/** Loads a model into the edit form, which sends only the changed fields. */
export function ModelEditor({ modelId, ...props }: EditorProps & { modelId: string }): ReactNode {
  const query = useModel(modelId);
  const model = getAvailableData(query);
  if (model) return <ModelForm {...props} model={model} />;
  return <QueryFallbackScreen query={query} title={props.title} />;
}
