import MailOpen from 'lucide-react-native/icons/mail-open';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { QueryList, usePagedItems } from '@/components/ui/QueryList';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { joinDetails } from '@/utils/text';
import { describeInvitationExpiry, getInvitationBadge } from './account-status';
import { AccountRow, getAccountName } from './AccountRow';
import type { TeamActions } from './mutations';
import { useInvitations, type Invitation } from './queries';
import { ROLE_LABELS } from './roles';

export function InvitationList({ actions }: { actions: TeamActions }): ReactNode {
  const [selectedInvitation, setSelectedInvitation] = useState<Invitation | null>(null);
  const query = useInvitations();

  return (
    <>
      <QueryList
        query={query}
        rows={usePagedItems(query)}
        keyExtractor={(invitation) => invitation.id}
        renderItem={({ item: invitation }) => (
          <AccountRow
            account={invitation}
            caption={joinDetails(
              ROLE_LABELS[invitation.role],
              describeInvitationExpiry(invitation),
            )}
            badge={invitation.expired ? getInvitationBadge(invitation) : undefined}
            onPress={() => setSelectedInvitation(invitation)}
          />
        )}
        skeleton={<ListSkeleton hasThumbnails />}
        emptyState={
          <EmptyState
            icon={MailOpen}
            title="No open invitations"
            message="Invite someone, and they’ll be listed here until they accept."
          />
        }
      />
      {selectedInvitation && (
        <OptionSheet
          isOpen
          title={getAccountName(selectedInvitation)}
          onClose={() => setSelectedInvitation(null)}
          options={[
            {
              label: 'Resend invitation',
              description: 'Emails a new link in place of the old one',
              icon: Send,
              onPress: () => actions.resendInvitation(selectedInvitation),
            },
            {
              label: 'Revoke invitation',
              icon: MailX,
              isDestructive: true,
              onPress: () => void actions.revokeInvitation(selectedInvitation),
            },
          ]}
        />
      )}
    </>
  );
}
