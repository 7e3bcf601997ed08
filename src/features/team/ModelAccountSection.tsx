import { router } from 'expo-router';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/SectionLabel';
import { Skeleton, SkeletonShape } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useRefetchOnFocus } from '@/components/ui/use-query-refresh';
import { radii, spacing } from '@/constants/theme';
import { getErrorMessage } from '@/services/api/errors';
import { useCurrentUser } from '@/stores/session';
import { describeInvitationExpiry, describeJoinDate, getInvitationBadge } from './account-status';
import { useTeamActions } from './mutations';
import { useModelAccount, type ModelAccount } from './queries';

function describeAccount(
  { user, invitation }: ModelAccount,
  isAdmin: boolean,
): { title: string; caption: string; badge?: BadgeProps } {
  if (user) {
    return {
      title: user.email,
      caption: describeJoinDate(user),
      badge: { label: 'Active', tone: 'success' },
    };
  }
  if (invitation) {
    return {
      title: invitation.email,
      caption: describeInvitationExpiry(invitation),
      badge: getInvitationBadge(invitation),
    };
  }
  return {
    title: 'No account yet',
    caption: isAdmin
      ? 'With an account, they can see their bookings and auditions, and check in on set.'
      : 'Ask an admin to invite them.',
  };
}

function AdminActions({
  modelId,
  user,
  invitation,
}: ModelAccount & { modelId: string }): ReactNode {
  const actions = useTeamActions();
  const buttonProps = {
    variant: 'secondary',
    isCompact: true,
    isDisabled: actions.isPending,
    style: styles.fill,
  } as const;
  return (
    <>
      <ErrorNotice error={actions.error} />
      <View style={styles.row}>
        {user && (
          <Button
            {...buttonProps}
            label="Remove account"
            variant="danger"
            onPress={() => void actions.removeMember({ ...user, role: 'talent' })}
          />
        )}
        {invitation && (
          <>
            <Button
              {...buttonProps}
              label="Resend"
              onPress={() => actions.resendInvitation(invitation)}
            />
            <Button
              {...buttonProps}
              label="Revoke"
              variant="danger"
              onPress={() => void actions.revokeInvitation(invitation)}
            />
          </>
        )}
        {!user && !invitation && (
          <Button
            {...buttonProps}
            label="Invite to the app"
            icon={MailPlus}
            onPress={() => router.push({ pathname: '/staff/invite', params: { modelId } })}
          />
        )}
      </View>
    </>
  );
}

function AccountCard({ modelId, account }: { modelId: string; account: ModelAccount }): ReactNode {
  const isAdmin = useCurrentUser()?.role === 'admin';
  const { title, caption, badge } = describeAccount(account, isAdmin);
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Text selectable>{title}</Text>
        <View style={styles.row}>
          {badge && <Badge {...badge} />}
          <Text variant="caption" color="textMuted" style={styles.fill}>
            {caption}
          </Text>
        </View>
      </View>
      {isAdmin && <AdminActions modelId={modelId} {...account} />}
    </Card>
  );
}

/** Shows staff whether a model can sign in, and gives an admin the matching actions. */
export function ModelAccountSection({ modelId }: { modelId: string }): ReactNode {
  const query = useModelAccount(modelId);
  useRefetchOnFocus(query);

  function renderContent(): ReactNode {
    if (query.data) return <AccountCard modelId={modelId} account={query.data} />;
    if (query.error) {
      return (
        <Notice
          message={getErrorMessage(query.error)}
          action={{ label: 'Retry', onPress: () => void query.refetch() }}
        />
      );
    }
    return (
      <Skeleton>
        <SkeletonShape height={86} radius={radii.card} />
      </Skeleton>
    );
  }

  return <Section title="App account">{renderContent()}</Section>;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
