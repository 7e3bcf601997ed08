import { router, useLocalSearchParams } from 'expo-router';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { AdminGuard } from './AdminGuard';
import { InvitationList } from './InvitationList';
import { MemberList } from './MemberList';
import { useTeamActions } from './mutations';

const GROUPS = [
  { value: 'staff', label: 'Staff' },
  { value: 'talent', label: 'Talent' },
  { value: 'invited', label: 'Invited' },
];

export function TeamScreen(): ReactNode {
  const { group = 'staff' } = useLocalSearchParams<{ group?: string }>();
  const actions = useTeamActions();

  function openInviteForm(): void {
    router.push({
      pathname: '/staff/invite',
      params: { role: group === 'talent' ? 'talent' : 'staff' },
    });
  }

  return (
    <AdminGuard>
      <Screen
        header={<StackHeader title="Team and invitations" />}
        footer={
          <>
            <ErrorNotice error={actions.error} />
            <Button label="Invite someone" icon={MailPlus} onPress={openInviteForm} />
          </>
        }
      >
        <View style={styles.groups}>
          <SegmentedControl
            options={GROUPS}
            value={group}
            onChange={(value) => router.setParams({ group: value })}
          />
        </View>
        {group === 'invited' ? (
          <InvitationList actions={actions} />
        ) : (
          <MemberList
            roles={group === 'talent' ? ['talent'] : ['staff', 'admin']}
            actions={actions}
          />
        )}
      </Screen>
    </AdminGuard>
  );
}

const styles = StyleSheet.create({
  groups: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
