import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { modelKeys, type Model } from '@/features/models/queries';
import type { Schemas } from '@/services/api/types';
import { useSubmitWrite } from '@/services/offline-queue/hooks';
import type { WriteOutcome } from '@/services/offline-queue/offline-queue';

type ModelMutation<Variables> = UseMutationResult<WriteOutcome<Model>, Error, Variables>;

/** Caches the server's answer, so that the next screen shows it without waiting for a refetch. */
function useCacheSavedModel(): (outcome: WriteOutcome<Model>) => void {
  const queryClient = useQueryClient();
  return (outcome) => {
    if (outcome.status !== 'sent') return;
    queryClient.setQueryData(modelKeys.detail(outcome.data.id), outcome.data);
  };
}

export function useCreateModel(): ModelMutation<Schemas['ModelInput'] & { id: string }> {
  const submitWrite = useSubmitWrite();
  return useMutation({
    mutationFn: (body) =>
      submitWrite('post', '/models', {
        body,
        label: `Add ${body.displayName}`,
        recordIds: [body.id],
        invalidates: ['models'],
      }),
    onSuccess: useCacheSavedModel(),
  });
}

export function useUpdateModel({ id, displayName }: Model): ModelMutation<Schemas['ModelChanges']> {
  const submitWrite = useSubmitWrite();
  return useMutation({
    mutationFn: (body) =>
      submitWrite('patch', '/models/{id}', {
        params: { id },
        body,
        label: `Edit ${displayName}`,
        recordIds: [id],
        invalidates: ['models', 'bookings', 'auditions', 'enquiries', 'dashboard'],
      }),
    onSuccess: useCacheSavedModel(),
  });
}
