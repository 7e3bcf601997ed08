import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '@/App';
import { nativeDeviceServices } from '@/device/native';

const apiUrl: string = Constants.expoConfig?.extra?.apiUrl;

registerRootComponent(() => <App device={nativeDeviceServices} apiUrl={apiUrl} />);
