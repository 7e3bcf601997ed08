import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { DMSerifDisplay_400Regular_Italic } from '@expo-google-fonts/dm-serif-display/400Regular_Italic';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import { useFonts } from 'expo-font';
import { ExpoRoot, SplashScreen } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { DeviceServices } from '@/device/device-services';
import { createAppServices } from '@/services/app-services';
import { AppProviders } from './AppProviders';

const routeContext = require.context('../app');

// RootLayout hides the splash screen.
void SplashScreen.preventAutoHideAsync();

interface AppProps {
  device: DeviceServices;
  apiUrl: string;
}

export function App({ device, apiUrl }: AppProps): ReactNode {
  const [services] = useState(() => createAppServices(device, apiUrl));
  const [areFontsLoaded, fontError] = useFonts({
    DMSerifDisplay_400Regular,
    DMSerifDisplay_400Regular_Italic,
    Outfit_400Regular,
    Outfit_500Medium,
    Outfit_600SemiBold,
    SpaceMono_400Regular,
  });
  return (
    <AppProviders services={services}>
      {(areFontsLoaded || fontError) && <ExpoRoot context={routeContext} />}
    </AppProviders>
  );
}
