import type { ExpoConfig } from 'expo/config';

import english from './locales/permissions.en.json';

const APP_ID = process.env.APP_ID ?? 'vn.errand.app';
const CORAL = '#FF7F50';
const asks = english.ios;

const config: ExpoConfig = {
  name: 'Errand',
  slug: 'errand',
  scheme: 'errand',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  icon: './images/icon.png',
  locales: { en: './locales/permissions.en.json', vi: './locales/permissions.vi.json' },
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // The storage key stays on the device, so a restored copy of the storage could not be read.
    allowBackup: false,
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
        isAndroidBackgroundLocationEnabled: true,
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

export default config;
