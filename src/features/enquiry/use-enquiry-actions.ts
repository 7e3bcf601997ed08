import { router } from 'expo-router';
import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { navigateBack } from '@/components/ui/Header';
import { useRetryWrite } from '@/features/offline/use-retry-write';
import { useServices } from '@/services/context';
import { hasShootDetails, saveDraft, useDraftStore } from './draft-store';
import type { DeliveryStatus, VisitorEnquiry } from './visitor-enquiries';

const REMOVAL_MESSAGES: Record<DeliveryStatus, string> = {
  waiting: 'We’ll stop trying to send it, and what you typed will be lost.',
  sent: 'Its reference will go from this phone. The agency still has your enquiry.',
  refused: 'What you typed will be lost.',
};

type EnquiryActions = Record<'retryEnquiry' | 'editEnquiry' | 'removeEnquiry', () => Promise<void>>;

export function useEnquiryActions({ entryId, status, values }: VisitorEnquiry): EnquiryActions {
  const { offlineQueue } = useServices();
  const askConfirmation = useConfirmation();
  const retryWrite = useRetryWrite();

  /** Moves the enquiry back into the form. */
  async function editEnquiry(): Promise<void> {
    await useDraftStore.persist.rehydrate();
    const canReplaceDraft =
      !hasShootDetails(useDraftStore.getState().values) ||
      (await askConfirmation({
        title: 'Replace your unsent enquiry?',
        message: 'You started another enquiry. What you typed there will be lost.',
        confirmLabel: 'Replace it',
      }));
    if (!canReplaceDraft) return;
    saveDraft(values, '');
    router.replace('/enquiries/new');
    await offlineQueue.discard(entryId);
  }

  async function removeEnquiry(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Remove this enquiry?',
      message: REMOVAL_MESSAGES[status],
      confirmLabel: 'Remove',
    });
    if (!isConfirmed) return;
    navigateBack();
    await offlineQueue.discard(entryId);
  }

  return { retryEnquiry: () => retryWrite(entryId), editEnquiry, removeEnquiry };
}
