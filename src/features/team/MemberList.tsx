import SearchX from 'lucide-react-native/icons/search-x';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { BadgeProps } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { QueryList, usePagedItems } from '@/components/ui/QueryList';
import { SearchBox } from '@/components/ui/SearchBox';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useCurrentUser } from '@/stores/session';
import { joinDetails } from '@/utils/text';
import { useDebouncedValue } from '@/utils/use-debounced-value';
import { describeJoinDate } from './account-status';
import { AccountRow, getAccountName } from './AccountRow';
import type { TeamActions } from './mutations';
import { useTeamMembers, type TeamMember } from './queries';
import { ROLE_LABELS, type Role } from './roles';

const ROLE_BADGES: Partial<Record<Role, BadgeProps>> = {
  staff: { label: ROLE_LABELS.staff },
  admin: { label: ROLE_LABELS.admin, tone: 'accent' },
};

export function MemberList({ roles, actions }: { roles: Role[]; actions: TeamActions }): ReactNode {
  const currentUserId = useCurrentUser()?.id;
  const [searchText, setSearchText] = useState('');
  const [selectedMember, setSelectedMember] = useState<TeamMember | null>(null);
  const search = useDebouncedValue(searchText.trim());
  const query = useTeamMembers({ roles, search: search || undefined });

  function renderMember({ item: member }: { item: TeamMember }): ReactElement {
    const isCurrentUser = member.id === currentUserId;
    return (
      <AccountRow
        account={member}
        caption={joinDetails(isCurrentUser && 'You', describeJoinDate(member))}
        badge={ROLE_BADGES[member.role]}
        onPress={isCurrentUser ? undefined : () => setSelectedMember(member)}
      />
    );
  }

  return (
    <>
      <SearchBox
        value={searchText}
        onChange={setSearchText}
        placeholder="Search by name or email"
      />
      <QueryList
        query={query}
        rows={usePagedItems(query)}
        keyExtractor={(member) => member.id}
        renderItem={renderMember}
        skeleton={<ListSkeleton hasThumbnails />}
        emptyState={
          search ? (
            <EmptyState
              icon={SearchX}
              title="No one matches"
              message="Check the spelling, or look under Invited."
            />
          ) : (
            <EmptyState
              icon={UsersRound}
              title="No one has joined yet"
              message="People appear here once they accept an invitation."
            />
          )
        }
      />
      {selectedMember && (
        <OptionSheet
          isOpen
          title={getAccountName(selectedMember)}
          onClose={() => setSelectedMember(null)}
          options={[
            {
              label: 'Remove account',
              description: 'Signs them out everywhere',
              icon: UserRoundX,
              isDestructive: true,
              onPress: () => void actions.removeMember(selectedMember),
            },
          ]}
        />
      )}
    </>
  );
}
