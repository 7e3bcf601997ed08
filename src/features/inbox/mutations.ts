import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useWriteFeedback } from '@/features/offline/use-write-feedback';
import type { Schemas } from '@/services/api/types';
import { useSubmitWrite } from '@/services/offline-queue/hooks';
import type { WriteOutcome } from '@/services/offline-queue/offline-queue';
import { playHaptic } from '@/utils/haptics';
import type { InboxEnquiry } from './queries';
import { ENQUIRY_STATUS_BADGES } from './statuses';

export type SettableStatus = NonNullable<Schemas['EnquiryChanges']['status']>;

export function useSetEnquiryStatus({
  id,
  refCode,
}: InboxEnquiry): UseMutationResult<WriteOutcome, Error, SettableStatus> {
  const submitWrite = useSubmitWrite();
  const showFeedback = useWriteFeedback();
  return useMutation({
    mutationFn: (status) =>
      submitWrite('patch', '/enquiries/{id}', {
        params: { id },
        body: { status },
        label: `Mark enquiry ${refCode} as ${ENQUIRY_STATUS_BADGES[status].label.toLowerCase()}`,
        recordIds: [id],
        invalidates: ['enquiries', 'dashboard'],
      }),
    onSuccess: (outcome) => showFeedback(outcome, 'Status changed'),
    onError: () => playHaptic('error'),
  });
}
