import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '@/components/forms/FormScreen';
import { EMAIL_INPUT, TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack, StackHeader, TitleBlock } from '@/components/ui/Header';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useApi } from '@/services/context';
import { playHaptic } from '@/utils/haptics';
import { resetRequestFormSchema } from './auth-form-schemas';

export function ForgotPasswordScreen(): ReactNode {
  const api = useApi();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const [requestedEmail, setRequestedEmail] = useState<string | null>(null);
  const form = useForm({ resolver: zodResolver(resetRequestFormSchema), defaultValues: { email } });

  async function requestLink(body: { email: string }): Promise<void> {
    await api.post('/auth/reset-request', { body });
    playHaptic('success');
    setRequestedEmail(body.email);
  }

  if (requestedEmail) {
    return (
      <Screen header={<StackHeader />} footer={<Button label="Done" onPress={navigateBack} />}>
        <ScrollContent>
          <EmptyState
            icon={MailCheck}
            title="Check your email"
            message={`If ${requestedEmail} has an account, a link is on its way. It works for an hour. Look in spam if you don’t see it.`}
            action={{ label: 'Send another link', onPress: () => setRequestedEmail(null) }}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <FormScreen title="" submitLabel="Send link" skipsLeaveGuard form={form} onSubmit={requestLink}>
      <TitleBlock
        overline="Reset password"
        title="Forgot your password?"
        subtitle="Enter the email you sign in with, and we’ll send a link to choose a new one."
      />
      <TextField
        name="email"
        label="Email"
        {...EMAIL_INPUT}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
    </FormScreen>
  );
}
