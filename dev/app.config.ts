import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Chhavi',
  slug: 'chhavi-preview',
  scheme: 'chhavi',
  platforms: ['web'],
  web: { output: 'single' },
  extra: { apiUrl: process.env.PREVIEW_API_URL },
};

export default config;
