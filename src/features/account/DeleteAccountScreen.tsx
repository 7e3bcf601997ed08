import { zodResolver } from '@hookform/resolvers/zod';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormScreen } from '@/components/forms/FormScreen';
import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { Section } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { colors, spacing, type ColorName } from '@/constants/theme';
import { currentPasswordFormSchema } from '@/features/auth/auth-form-schemas';
import { PasswordField } from '@/features/auth/PasswordField';
import { useDevice } from '@/services/context';
import { useCurrentUser } from '@/stores/session';
import { useDeleteAccount } from './mutations';

const TALENT_DATA = {
  deleted: [
    'Your sign-in and your place on the public roster',
    'Your bio, Instagram and every measurement except height',
    'Photos and videos that weren’t approved',
    'The locations of your check-ins',
    'Reminders, drafts and unsent changes on this phone',
  ],
  retained: [
    'An unpublished record: name, division, city, height, hair and eyes',
    'Your approved portfolio',
    'Booking history, under your name',
  ],
};

const STAFF_DATA = {
  deleted: ['Your sign-in, on every phone', 'Drafts and unsent changes on this phone'],
  retained: ['The models, bookings, clients, auditions and articles you worked on'],
};

interface DataListProps {
  title: string;
  items: string[];
  icon: LucideIcon;
  iconColor: ColorName;
}

function DataList({ title, items, icon: Icon, iconColor }: DataListProps): ReactNode {
  return (
    <Section title={title}>
      {items.map((item) => (
        <View key={item} style={styles.item}>
          <Icon size={18} color={colors[iconColor]} />
          <Text variant="caption" style={styles.itemText}>
            {item}
          </Text>
        </View>
      ))}
    </Section>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { toast } = useDevice();
  const user = useCurrentUser();
  const askConfirmation = useConfirmation();
  const deleteAccount = useDeleteAccount();
  const form = useForm({
    resolver: zodResolver(currentPasswordFormSchema),
    defaultValues: { password: '' },
  });
  if (!user) return null;
  const { id: userId, email, role } = user;
  const { deleted, retained } = role === 'talent' ? TALENT_DATA : STAFF_DATA;

  async function confirmDeletion({ password }: { password: string }): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Delete your account?',
      message: `${email} will no longer be able to sign in. This can’t be undone.`,
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
    });
    if (!isConfirmed) return;
    await deleteAccount(userId, password);
    toast.show('Your account has been deleted');
  }

  return (
    <FormScreen
      title="Delete account"
      submitLabel="Delete my account"
      isDestructive
      skipsLeaveGuard
      form={form}
      onSubmit={confirmDeletion}
    >
      <Text color="textSecondary">This takes effect at once and can’t be undone.</Text>
      <DataList title="What goes" items={deleted} icon={X} iconColor="danger" />
      <DataList
        title="What stays with the agency"
        items={retained}
        icon={Check}
        iconColor="textMuted"
      />
      <Section title="Confirm it’s you">
        <PasswordField label="Password" />
      </Section>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.md },
  itemText: { flex: 1 },
});
