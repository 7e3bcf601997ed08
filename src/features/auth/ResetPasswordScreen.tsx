import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PasswordLinkScreen } from './PasswordLinkScreen';

export function ResetPasswordScreen(): ReactNode {
  return (
    <PasswordLinkScreen
      detailsPath="/auth/reset-details"
      submitPath="/auth/reset-confirm"
      overline="Reset password"
      heading="Choose a new password"
      introduction="You’ll be signed in here, and signed out on every other phone."
      submitLabel="Save and sign in"
      successMessage="Password changed"
      invalidLinkAction={{
        label: 'Get a new link',
        onPress: () => router.replace('/forgot-password'),
      }}
    />
  );
}
