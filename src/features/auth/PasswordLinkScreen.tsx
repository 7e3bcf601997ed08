import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Field } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader, TitleBlock } from '@/components/ui/Header';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { colors } from '@/constants/theme';
import { hasStatus } from '@/services/api/errors';
import { useServices } from '@/services/context';
import { getCurrentUserId, getHomePath, useCurrentUser } from '@/stores/session';
import { playHaptic } from '@/utils/haptics';
import { MIN_PASSWORD_LENGTH, newPasswordFormSchema } from './auth-form-schemas';
import { PasswordField } from './PasswordField';
import { useLinkAccount, type LinkDetailsPath } from './queries';

interface PasswordLinkScreenProps {
  detailsPath: LinkDetailsPath;
  submitPath: '/auth/reset-confirm' | '/auth/invite-accept';
  overline: string;
  heading: string;
  introduction: string;
  submitLabel: string;
  successMessage: string;
  invalidLinkAction: { label: string; onPress: () => void };
}

function PasswordForm({
  token,
  email,
  ...linkProps
}: PasswordLinkScreenProps & { token: string; email: string }): ReactNode {
  const { api, session, device } = useServices();
  const currentUser = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(newPasswordFormSchema),
    defaultValues: { password: '' },
  });

  async function savePassword({ password }: { password: string }): Promise<void> {
    const newSession = await api.post(linkProps.submitPath, { body: { token, password } });
    const isSameAccount = newSession.user.id === getCurrentUserId();
    await session.start(newSession);
    playHaptic('success');
    device.toast.show(linkProps.successMessage);
    // The root layout navigates only when the account changes.
    if (isSameAccount) router.dismissTo(getHomePath(newSession.user));
  }

  return (
    <FormScreen
      title=""
      submitLabel={linkProps.submitLabel}
      skipsLeaveGuard
      form={form}
      onSubmit={savePassword}
    >
      <TitleBlock
        overline={linkProps.overline}
        title={linkProps.heading}
        subtitle={linkProps.introduction}
      />
      {currentUser && currentUser.email !== email && (
        <Notice tone="info" message={`Continuing signs ${currentUser.email} out on this phone.`} />
      )}
      <Field label="Email">
        <Input
          aria-label="Email"
          value={email}
          autoComplete="username"
          readOnly
          trailing={<Lock size={16} color={colors.textMuted} />}
        />
      </Field>
      <PasswordField
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few words together work well.`}
        autoComplete="new-password"
        passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      />
    </FormScreen>
  );
}

/** Sets a password with the `token` of a mailed link, then signs in. */
export function PasswordLinkScreen(props: PasswordLinkScreenProps): ReactNode {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const query = useLinkAccount(props.detailsPath, token);
  if (query.data) return <PasswordForm {...props} token={token} email={query.data.email} />;

  return (
    <Screen header={<StackHeader />}>
      <ScrollContent>
        {hasStatus(query.error, 410) ? (
          <EmptyState
            icon={Link2Off}
            title="This link no longer works"
            message={query.error.message}
            action={props.invalidLinkAction}
          />
        ) : (
          <QueryView query={query}>{() => null}</QueryView>
        )}
      </ScrollContent>
    </Screen>
  );
}
