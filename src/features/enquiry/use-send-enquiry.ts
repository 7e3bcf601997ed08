import { router, useNavigation } from 'expo-router';
import { useWriteFeedback } from '@/features/offline/use-write-feedback';
import { getErrorMessage } from '@/services/api/errors';
import { useDevice } from '@/services/context';
import { playHaptic } from '@/utils/haptics';
import { clearDraft, useDraftStore } from './draft-store';
import type { ValidEnquiry } from './enquiry-form-schema';
import { useQueueEnquiry } from './visitor-enquiries';

/** Returns the form's submit handler. A visitor who has left the form meanwhile gets a toast. */
export function useSendEnquiry(): (values: ValidEnquiry) => Promise<void> {
  const queueEnquiry = useQueueEnquiry();
  const showFeedback = useWriteFeedback();
  const navigation = useNavigation();
  const { toast } = useDevice();

  return async (values) => {
    const draft = useDraftStore.getState();
    const pendingOutcome = queueEnquiry(values);
    // The queue holds the enquiry now. A draft that outlived a crash would be sent a second time.
    clearDraft();
    try {
      const outcome = await pendingOutcome;
      if (!navigation.isFocused()) return showFeedback(outcome, 'Enquiry sent');
      playHaptic('success');
      router.replace(`/enquiries/${outcome.entryId}?isConfirmation=true`);
    } catch (error) {
      useDraftStore.setState(draft);
      if (!navigation.isFocused()) toast.show(`Enquiry not sent. ${getErrorMessage(error)}`);
      throw error;
    }
  };
}
