import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Schemas } from '@/services/api/types';
import { useServices } from '@/services/context';
import { useSubmitWrite } from '@/services/offline-queue/hooks';
import { useCurrentUser } from '@/stores/session';

export function useUpdateReminderSettings(): UseMutationResult<
  void,
  Error,
  Schemas['UserSettingsChanges']
> {
  const { session } = useServices();
  const user = useCurrentUser();
  const submitWrite = useSubmitWrite();
  return useMutation({
    mutationFn: async (body) => {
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
