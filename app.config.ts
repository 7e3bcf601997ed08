import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const APPLICATION_ID = 'in.chhavi.app';
const CANVAS_COLOR = '#111013';
const ACCENT_COLOR = '#F2A33A';

const COLLECTED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'PreciseLocation',
  'PhotosorVideos',
  'OtherUserContent',
  'OtherFinancialInfo',
  'UserID',
  'DeviceID',
];
// Crash reports and request logs carry no account or device id.
const UNLINKED_DATA_TYPES = ['CrashData', 'OtherUsageData'];

/** The required-reason APIs that React Native and the Expo modules call, with Apple's reason codes. */
const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

/** Android permissions that the template or a library's manifest adds and that the app never uses. */
const UNUSED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  // The system photo picker needs no storage permission.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // expo-secure-store: biometric unlocking.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-notifications: push messages and launcher badge counts.
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
  // expo-application, which expo-notifications depends on: the install referrer.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** Expo sets NODE_ENV to "production" whenever it bundles a release. */
function getApiUrl(): string | undefined {
  const apiUrl = process.env.API_URL?.trim().replace(/\/+$/, '');
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(`A release build needs API_URL to be an https address; got "${apiUrl ?? ''}"`);
  }
  return apiUrl;
}

const config: ExpoConfig = {
  name: 'Chhavi',
  slug: 'chhavi',
  scheme: 'chhavi',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: CANVAS_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    // Plain HTTP is allowed only to a development server on the local network.
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [...COLLECTED_DATA_TYPES, ...UNLINKED_DATA_TYPES].map(
        (dataType) => ({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
          NSPrivacyCollectedDataTypeLinked: COLLECTED_DATA_TYPES.includes(dataType),
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        }),
      ),
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: CANVAS_COLOR,
    },
    // A restored backup would copy cached bookings and unsent writes to another phone.
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  plugins: [
    'expo-router',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: CANVAS_COLOR },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: ACCENT_COLOR, defaultChannel: 'call-times' },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Chhavi reads your location once when you check in on set, or when you pin a shoot’s location.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Chhavi uploads the photos and videos that you choose for a portfolio or an article.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
};

/** expo-notifications adds the push entitlement, but reminders are local notifications. */
function withoutPushEntitlement(expoConfig: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(expoConfig, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** Expo loads this module once, before it sets NODE_ENV, but calls a function on every read. */
export default function createConfig(): ExpoConfig {
  return withoutPushEntitlement({ ...config, extra: { apiUrl: getApiUrl() } });
}
