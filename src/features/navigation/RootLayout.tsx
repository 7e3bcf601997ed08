import { DarkTheme, router, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, type ReactNode } from 'react';
import { ConfirmDialogHost } from '@/components/ui/ConfirmDialog';
import { colors } from '@/constants/theme';
import { ReminderSync } from '@/features/reminders/ReminderSync';
import { UploadQueueProvider } from '@/features/uploads/UploadQueueProvider';
import { getHomePath, useCurrentUser } from '@/stores/session';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.canvas,
    card: colors.canvas,
    primary: colors.accent,
  },
};

/** Closes every screen when the account changes, so that none shows the previous account's data. */
function useAccountNavigation(): void {
  const user = useCurrentUser();
  const previousUserId = useRef(user?.id);
  useEffect(() => {
    if (user?.id === previousUserId.current) return;
    previousUserId.current = user?.id;
    if (router.canDismiss()) router.dismissAll();
    router.replace(user ? getHomePath(user) : '/sign-in');
  }, [user]);
}

export function RootLayout(): ReactNode {
  const role = useCurrentUser()?.role;
  useAccountNavigation();
  useEffect(() => {
    void SplashScreen.hideAsync();
  }, []);

  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style="light" />
      <ReminderSync />
      <UploadQueueProvider>
        <ConfirmDialogHost>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={!role}>
              <Stack.Screen name="(visitor)" />
            </Stack.Protected>
            <Stack.Protected guard={role === 'talent'}>
              <Stack.Screen name="talent" />
            </Stack.Protected>
            <Stack.Protected guard={role === 'staff' || role === 'admin'}>
              <Stack.Screen name="staff" />
            </Stack.Protected>
            <Stack.Protected guard={Boolean(role)}>
              <Stack.Screen name="account" />
            </Stack.Protected>
          </Stack>
        </ConfirmDialogHost>
      </UploadQueueProvider>
    </ThemeProvider>
  );
}
