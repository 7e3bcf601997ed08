import { useDevice } from '@/services/context';
import type { WriteOutcome } from '@/services/offline-queue/offline-queue';
import { playHaptic } from '@/utils/haptics';

/** Returns a function that confirms a write, or says that it will send later. */
export function useWriteFeedback(): (outcome: WriteOutcome, sentMessage: string) => void {
  const { toast } = useDevice();
  return (outcome, sentMessage) => {
    playHaptic('success');
    toast.show(
      outcome.status === 'sent'
        ? sentMessage
        : 'Saved on this phone. It will send when you’re online.',
    );
  };
}
