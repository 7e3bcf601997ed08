import { createContext, use } from 'react';
import type { DeviceServices } from '@/device/device-services';
import type { ApiClient } from './api/client';
import type { AppServices } from './app-services';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside AppProviders');
  return services;
}

export function useApi(): ApiClient {
  return useServices().api;
}

export function useDevice(): DeviceServices {
  return useServices().device;
}
