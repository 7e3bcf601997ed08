import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { ModelSummary } from '@/features/models/queries';
import { useWriteFeedback } from '@/features/offline/use-write-feedback';
import type { Schemas } from '@/services/api/types';
import { useSubmitWrite } from '@/services/offline-queue/hooks';
import type { WriteOutcome } from '@/services/offline-queue/offline-queue';
import { formatCount } from '@/utils/text';
import { auditionKeys, type Assignment, type Audition } from './queries';
import type { AuditionResponse } from './responses';

type Mutation<Variables> = UseMutationResult<WriteOutcome, Error, Variables>;

const invalidates = ['auditions'];

export function useCreateAudition(): Mutation<Schemas['AuditionInput'] & { id: string }> {
  const submitWrite = useSubmitWrite();
  const showFeedback = useWriteFeedback();
  return useMutation({
    mutationFn: (body) =>
      submitWrite('post', '/auditions', {
        body,
        label: `Add ${body.title}`,
        recordIds: [body.id],
        invalidates,
      }),
    onSuccess: (outcome) => showFeedback(outcome, 'Audition created'),
  });
}

export function useUpdateAudition({ id, title }: Audition): Mutation<Schemas['AuditionChanges']> {
  const submitWrite = useSubmitWrite();
  const showFeedback = useWriteFeedback();
  return useMutation({
    mutationFn: (body) =>
      submitWrite('patch', '/auditions/{id}', {
        params: { id },
        body,
        label: `Edit ${title}`,
        recordIds: [id],
        invalidates,
      }),
    onSuccess: (outcome) => showFeedback(outcome, 'Audition saved'),
  });
}

export function useDeleteAudition({ id, title }: Audition): Mutation<void> {
  const submitWrite = useSubmitWrite();
  const showFeedback = useWriteFeedback();
  return useMutation({
    mutationFn: () =>
      submitWrite('delete', '/auditions/{id}', {
        params: { id },
        label: `Delete ${title}`,
        recordIds: [id],
        invalidates,
      }),
    onSuccess: (outcome) => showFeedback(outcome, 'Audition deleted'),
  });
}

export function useAssignModels(
  audition: Audition,
): UseMutationResult<unknown, Error, ModelSummary[]> {
  const submitWrite = useSubmitWrite();
  const showFeedback = useWriteFeedback();
  const assignModel = (model: ModelSummary): Promise<WriteOutcome> =>
    submitWrite('post', '/assignments', {
      body: { auditionId: audition.id, modelId: model.id },
      label: `Add ${model.displayName} to ${audition.title}`,
      recordIds: [audition.id],
      invalidates,
    });
  return useMutation({
    mutationFn: (models) => Promise.all(models.map(assignModel)),
    onSuccess: (outcomes) => {
      // The queue sends in order, so the last write is sent only if all of them are.
      const lastOutcome = outcomes.at(-1);
      if (lastOutcome) showFeedback(lastOutcome, `${formatCount(outcomes.length, 'model')} added`);
    },
  });
}

export function useRemoveAssignment(audition: Audition): Mutation<Assignment> {
  const submitWrite = useSubmitWrite();
  const showFeedback = useWriteFeedback();
  return useMutation({
    mutationFn: ({ id, model }) =>
      submitWrite('delete', '/assignments/{id}', {
        params: { id },
        label: `Remove ${model.displayName} from ${audition.title}`,
        recordIds: [id, audition.id],
        invalidates,
      }),
    onSuccess: (outcome, { model }) => showFeedback(outcome, `${model.displayName} removed`),
  });
}

export function useAnswerAudition(
  audition: Audition,
): Mutation<{ assignmentId: string; response: AuditionResponse }> {
  const submitWrite = useSubmitWrite();
  const showFeedback = useWriteFeedback();
  const queryClient = useQueryClient();

  /** Shows the server's answer without waiting for the refetch. */
  function cacheAssignment(savedAssignment: Assignment): void {
    queryClient.setQueryData<Audition>(
      auditionKeys.detail(audition.id),
      (cachedAudition) =>
        cachedAudition && {
          ...cachedAudition,
          assignments: cachedAudition.assignments.map((assignment) =>
            assignment.id === savedAssignment.id ? savedAssignment : assignment,
          ),
        },
    );
  }

  return useMutation({
    mutationFn: ({ assignmentId, response }) =>
      submitWrite('patch', '/assignments/{id}', {
        params: { id: assignmentId },
        body: { response },
        label: `Answer ${audition.title}`,
        recordIds: [assignmentId, audition.id],
        invalidates,
      }),
    onSuccess: (outcome) => {
      if (outcome.status === 'sent') cacheAssignment(outcome.data);
      showFeedback(outcome, 'Answer saved');
    },
  });
}
