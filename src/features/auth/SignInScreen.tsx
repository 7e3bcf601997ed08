import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { FormScrollView } from '@/components/forms/FormScrollView';
import { EMAIL_INPUT, TextField } from '@/components/forms/TextField';
import { useFormSubmit } from '@/components/forms/use-form-submit';
import { Button } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useIsShortScreen } from '@/components/ui/use-is-short-screen';
import { useServices } from '@/services/context';
import { useSessionStore } from '@/stores/session';
import { signInFormSchema } from './auth-form-schemas';
import { PasswordField } from './PasswordField';
import { SignInHero } from './SignInHero';

const HEADING = { overline: 'Talent and staff', title: 'Welcome back' };

export function SignInScreen(): ReactNode {
  const { api, session } = useServices();
  const hasSessionExpired = useSessionStore((state) => state.hasExpired);
  const isShortScreen = useIsShortScreen();
  const form = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const { errors, isSubmitting, submitCount } = form.formState;
  const submitForm = useFormSubmit({
    form,
    onSubmit: async (body) => session.start(await api.post('/auth/login', { body })),
  });

  function openForgotPassword(): void {
    router.push({ pathname: '/forgot-password', params: { email: form.getValues('email') } });
  }

  return (
    <FormProvider {...form}>
      <Screen isFullBleed={!isShortScreen} header={isShortScreen && <TabHeader {...HEADING} />}>
        <FormScrollView>
          {!isShortScreen && <SignInHero {...HEADING} />}
          {hasSessionExpired && submitCount === 0 && (
            <Notice tone="info" message="Your session has ended. Sign in again." />
          )}
          <TextField name="email" label="Email" {...EMAIL_INPUT} autoComplete="username" />
          <PasswordField label="Password" enterKeyHint="go" onSubmitEditing={submitForm} />
          {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
          <Button label="Sign in" isLoading={isSubmitting} onPress={submitForm} />
          <View>
            <Button label="Forgot your password?" variant="link" onPress={openForgotPassword} />
            <Text variant="caption" color="textMuted" align="center">
              Accounts are by invitation from the agency.
            </Text>
            <Button label="Privacy notice" variant="link" onPress={() => router.push('/privacy')} />
          </View>
        </FormScrollView>
      </Screen>
    </FormProvider>
  );
}
