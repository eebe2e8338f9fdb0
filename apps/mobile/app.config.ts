import type { ExpoConfig } from 'expo/config';
import {
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

import english from './locales/permissions.en.json';

const APP_ID = process.env.APP_ID ?? 'vn.errand.app';
const CORAL = '#FF7F50';
const asks = english.ios;

const config: ExpoConfig = {
  name: 'Errand',
  slug: 'errand',
  scheme: 'errand',
  version: '0.2.0',
  userInterfaceStyle: 'automatic',
  icon: './images/icon.png',
  locales: { en: './locales/permissions.en.json', vi: './locales/permissions.vi.json' },
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // The storage key stays on the device, so a restored copy of the storage could not be read.
    allowBackup: false,
    // Expo's template and the notifications library ask for these: drawing over other apps, and remote push.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
    adaptiveIcon: {
      foregroundImage: './images/adaptive-icon.png',
      monochromeImage: './images/adaptive-icon.png',
      backgroundColor: CORAL,
    },
  },
  web: { output: 'single', bundler: 'metro', favicon: './images/favicon.png' },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './images/splash.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#151718' },
      },
    ],
    ['expo-localization', { supportedLocales: ['vi', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './images/notification-icon.png', color: CORAL }],
    [
      'expo-image-picker',
      {
        cameraPermission: asks.NSCameraUsageDescription,
        photosPermission: asks.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: asks.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: asks.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        // A foreground service that the open app starts needs only the "while in use" permission.
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
      },
    ],
    'react-native-edge-to-edge',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

function requireSettings(mapKey: string): void {
  const faults = [
    !/^https?:\/\/\S+$/.test(process.env.EXPO_PUBLIC_API_URL ?? '') &&
      "EXPO_PUBLIC_API_URL to the server's address, such as https://errand.example",
    !process.env[mapKey]?.trim() && `${mapKey} to a Google Maps key`,
  ].filter(Boolean);
  if (faults.length > 0)
    throw new Error(
      `The app would not work on a phone. In apps/mobile/.env.local, set ${faults.join(', and ')}.`,
    );
}

/** These run only when a native project is generated, and after the plugins above. */
const withPhoneChecks: ConfigPlugin = (base) => {
  const android = withAndroidManifest(base, (project) => {
    requireSettings('GOOGLE_MAPS_ANDROID_KEY');
    return project;
  });
  const ios = withInfoPlist(android, (project) => {
    requireSettings('GOOGLE_MAPS_IOS_KEY');
    // expo-task-manager adds `fetch`, which no task here uses.
    project.modResults.UIBackgroundModes = ['location'];
    return project;
  });
  return withEntitlementsPlist(ios, (project) => {
    // Every notification is local.
    delete project.modResults['aps-environment'];
    return project;
  });
};

export default withPhoneChecks(config);
