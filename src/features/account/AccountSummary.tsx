import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { EmailAvatar } from '@/features/team/EmailAvatar';
import { ROLE_LABELS } from '@/features/team/roles';
import { useCurrentUser } from '@/stores/session';

export function AccountSummary(): ReactNode {
  const user = useCurrentUser();
  if (!user) return null;
  return (
    <Card style={styles.card}>
      <EmailAvatar email={user.email} />
      <View style={styles.text}>
        <Text variant="overline" color="textMuted">
          Signed in · {ROLE_LABELS[user.role]}
        </Text>
        <Text selectable variant="bodyStrong">
          {user.email}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1 },
});
