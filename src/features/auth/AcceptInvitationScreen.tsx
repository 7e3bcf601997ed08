import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { navigateBack } from '@/components/ui/Header';
import { useCurrentUser } from '@/stores/session';
import { PasswordLinkScreen } from './PasswordLinkScreen';

export function AcceptInvitationScreen(): ReactNode {
  const isSignedIn = useCurrentUser() !== null;
  return (
    <PasswordLinkScreen
      detailsPath="/auth/invite-details"
      submitPath="/auth/invite-accept"
      overline="Your invitation"
      heading="Welcome to Chhavi"
      introduction="Choose a password, and your account is ready."
      submitLabel="Create account"
      successMessage="Your account is ready"
      invalidLinkAction={
        isSignedIn
          ? { label: 'Back to Chhavi', onPress: navigateBack }
          : { label: 'Go to Sign in', onPress: () => router.dismissTo('/sign-in') }
      }
    />
  );
}
