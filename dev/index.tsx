import '@expo/metro-runtime';
import './preview.css';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '@/App';
import { browserDeviceServices } from './stand-ins';

const MAX_PHONE_WIDTH = 600;

if (window.top === window && window.innerWidth > MAX_PHONE_WIDTH) {
  location.replace(`/phone.html#${location.pathname}${location.search}`);
}

// Each end-to-end test stores the address of its own server.
const apiUrl: string =
  localStorage.getItem('preview.apiUrl') ?? Constants.expoConfig?.extra?.apiUrl;

registerRootComponent(() => <App device={browserDeviceServices} apiUrl={apiUrl} />);
