import { useMutation } from '@tanstack/react-query';
import { useConfirmation } from '@/components/ui/ConfirmDialog';
import type { Schemas } from '@/services/api/types';
import { useServices } from '@/services/context';
import { invalidateResources } from '@/services/query-client';
import { playHaptic } from '@/utils/haptics';
import type { Invitation, TeamMember } from './queries';

export interface TeamActions {
  resendInvitation(invitation: Invitation): void;
  revokeInvitation(invitation: Invitation): Promise<void>;
  removeMember(member: Pick<TeamMember, 'id' | 'email' | 'role'>): Promise<void>;
  isPending: boolean;
  /** Why the last action failed. */
  error: Error | null;
}

interface TeamRequest {
  send(): Promise<unknown>;
  successMessage: string;
}

function useInvalidateTeam(): () => void {
  const { queryClient } = useServices();
  return () => invalidateResources(queryClient, ['users', 'invitations']);
}

export function useSendInvitation(): (body: Schemas['InvitationInput']) => Promise<void> {
  const { api, device } = useServices();
  const invalidateTeam = useInvalidateTeam();
  return async (body) => {
    await api.post('/auth/invite', { body });
    invalidateTeam();
    playHaptic('success');
    device.toast.show(`Invitation sent to ${body.email}`);
  };
}

/** An admin's actions on accounts and invitations. They need a connection and are never queued. */
export function useTeamActions(): TeamActions {
  const { api, device } = useServices();
  const askConfirmation = useConfirmation();
  const invalidateTeam = useInvalidateTeam();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (request: TeamRequest) => request.send(),
    onSuccess(_result, { successMessage }) {
      playHaptic('success');
      device.toast.show(successMessage);
    },
    onError: () => playHaptic('error'),
    onSettled: invalidateTeam,
  });

  return {
    isPending,
    error,

    resendInvitation({ id, email }) {
      mutate({
        send: () => api.post('/invitations/{id}/resend', { params: { id } }),
        successMessage: `New link sent to ${email}`,
      });
    },

    async revokeInvitation({ id, email }) {
      const isConfirmed = await askConfirmation({
        title: 'Revoke this invitation?',
        message: `The link sent to ${email} will stop working.`,
        confirmLabel: 'Revoke',
      });
      if (!isConfirmed) return;
      mutate({
        send: () => api.delete('/invitations/{id}', { params: { id } }),
        successMessage: 'Invitation revoked',
      });
    },

    async removeMember({ id, email, role }) {
      const retainedData =
        role === 'talent' ? 'Their profile, portfolio and bookings stay' : 'Their work stays';
      const isConfirmed = await askConfirmation({
        title: 'Remove this account?',
        message: `${email} will be signed out at once and will need a new invitation to come back. ${retainedData} with the agency.`,
        confirmLabel: 'Remove',
      });
      if (!isConfirmed) return;
      mutate({
        send: () => api.delete('/users/{id}', { params: { id } }),
        successMessage: 'Account removed',
      });
    },
  };
}
