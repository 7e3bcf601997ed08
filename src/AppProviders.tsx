import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { colors } from '@/constants/theme';
import { restoreAppState, startSynchronization, type AppServices } from '@/services/app-services';
import { ServicesContext } from '@/services/context';

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

/** Renders `children` once the stored state is restored, so that the first frame has saved data. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void restoreAppState(services).then(() => setIsRestored(true));
  }, [services]);
  useEffect(
    () => (isRestored ? startSynchronization(services) : undefined),
    [services, isRestored],
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>
          <KeyboardProvider>{isRestored && children}</KeyboardProvider>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.canvas } });
