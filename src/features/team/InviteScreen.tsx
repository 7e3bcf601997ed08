import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { navigateBack } from '@/components/ui/Header';
import { QueryFallbackScreen } from '@/components/ui/QueryFallbackScreen';
import { useModel } from '@/features/models/queries';
import { AdminGuard } from './AdminGuard';
import { InvitationForm } from './InvitationForm';

function ModelInvitationForm({ modelId }: { modelId: string }): ReactNode {
  const query = useModel(modelId);
  if (query.data)
    return <InvitationForm initialRole="talent" fixedModel={query.data} onSent={navigateBack} />;
  return <QueryFallbackScreen query={query} />;
}

function showInvitations(): void {
  router.dismissTo({ pathname: '/staff/team', params: { group: 'invited' } });
}

export function InviteScreen(): ReactNode {
  const { modelId, role } = useLocalSearchParams<{ modelId?: string; role?: string }>();
  return (
    <AdminGuard>
      {modelId ? (
        <ModelInvitationForm modelId={modelId} />
      ) : (
        <InvitationForm
          initialRole={role === 'talent' ? 'talent' : 'staff'}
          onSent={showInvitations}
        />
      )}
    </AdminGuard>
  );
}
