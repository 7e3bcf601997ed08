import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Schemas } from '@/services/api/types';
import { useServices } from '@/services/context';
import { useSubmitWrite } from '@/services/offline-queue/hooks';
import { useCurrentUser } from '@/stores/session';

type SettingsChanges = Schemas['UserSettingsUpdate'];

export function useUpdateReminderSettings(): UseMutationResult<void, Error, SettingsChanges> {
  const { session } = useServices();
  const user = useCurrentUser();
  const submitWrite = useSubmitWrite();
  return useMutation({
    mutationFn: async (body: SettingsChanges) => {
      const outcome = await submitWrite('patch', '/me', {
        body,
        label: 'Change reminder settings',
        recordIds: user ? [user.id] : [],
        invalidates: ['users'],
      });
      if (outcome.status === 'sent') session.updateUser(outcome.data);
    },
  });
}
