import { Image } from 'expo-image';
import { deleteAccountLocalDrafts } from '@/features/article-editor/local-drafts';
import { useUploadQueue } from '@/features/uploads/UploadQueueProvider';
import { useServices } from '@/services/context';

/** Returns a function that deletes the account on the server, then its data on this phone. */
export function useDeleteAccount(): (userId: string, password: string) => Promise<void> {
  const { api, session, offlineQueue } = useServices();
  const uploadQueue = useUploadQueue();
  return async (userId, password) => {
    await api.delete('/me', { body: { password } });
    // The account is gone, so a failed clean-up step must not prevent the others or the sign-out.
    await Promise.allSettled([
      offlineQueue.discardAccountEntries(userId),
      uploadQueue.discardAccountDrafts(userId),
      deleteAccountLocalDrafts(userId),
      Image.clearDiskCache(),
      Image.clearMemoryCache(),
    ]);
    // Signing out clears the tokens, the query cache and the reminders.
    await session.signOut();
  };
}
