import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { StackHeader } from '@/components/ui/Header';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/SectionLabel';
import { ReminderSettingsSection } from '@/features/reminders/ReminderSettingsSection';
import { useServices } from '@/services/context';
import { useQueueEntries } from '@/services/offline-queue/hooks';
import { useCurrentUser } from '@/stores/session';
import { formatCount } from '@/utils/text';
import { AccountSummary } from './AccountSummary';

export function SettingsScreen(): ReactNode {
  const { session } = useServices();
  const askConfirmation = useConfirmation();
  const isTalent = useCurrentUser()?.role === 'talent';
  const unsentCount = useQueueEntries((entry) => !entry.isVisitorWrite).length;

  async function confirmSignOut(): Promise<void> {
    const consequences = [
      isTalent
        ? 'Call-time reminders stop until you sign in again.'
        : 'You’ll need your password to sign in again.',
      unsentCount > 0 &&
        `${formatCount(unsentCount, 'unsent change')} will wait on this phone until you’re back.`,
    ];
    const isConfirmed = await askConfirmation({
      title: 'Sign out?',
      message: consequences.filter(Boolean).join(' '),
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await session.signOut();
  }

  return (
    <Screen header={<StackHeader title="Settings" />}>
      <ScrollContent>
        <AccountSummary />
        {isTalent && <ReminderSettingsSection />}
        <Section title="Your data">
          <MenuGroup>
            <MenuRow
              icon={CloudUpload}
              title="Unsent changes"
              accessory={unsentCount > 0 && <Badge label={String(unsentCount)} tone="info" />}
              onPress={() => router.push('/account/pending-changes')}
            />
            <MenuRow
              icon={ShieldCheck}
              title="Privacy notice"
              onPress={() => router.push('/privacy')}
            />
          </MenuGroup>
        </Section>
        <Section title="Account">
          <MenuGroup>
            <MenuRow icon={LogOut} title="Sign out" hasChevron={false} onPress={confirmSignOut} />
            <MenuRow
              icon={Trash}
              title="Delete account"
              isDestructive
              onPress={() => router.push('/account/delete')}
            />
          </MenuGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
