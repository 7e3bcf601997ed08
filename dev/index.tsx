import '@expo/metro-runtime';
import './preview.css';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '@/App';
import { browserDeviceServices } from './stand-ins';

// Each end-to-end test stores the address of its own server.
const apiUrl: string =
  localStorage.getItem('preview.apiUrl') ?? Constants.expoConfig?.extra?.apiUrl;

registerRootComponent(() => <App device={browserDeviceServices} apiUrl={apiUrl} />);
