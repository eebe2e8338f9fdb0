import 'react-native-unistyles/mocks';

import axios, { AxiosError, getAdapter } from 'axios';

import { device } from './device';

axios.defaults.adapter = (request) =>
  device.online
    ? getAdapter('http')(request)
    : Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', request));

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => {
  const mock = require('react-native-reanimated/mock');
  // What the sheets need, and the library's own mock leaves out.
  return { ...mock, makeMutable: mock.useSharedValue, useReducedMotion: () => false };
});
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-secure-store', () => ({ getItem: () => null, setItem: () => undefined }));

jest.mock('expo-crypto', () => {
  const { randomBytes, randomFillSync } = require('node:crypto');
  return { getRandomBytes: randomBytes, getRandomValues: randomFillSync };
});

jest.mock('@react-native-community/netinfo', () => {
  const { connectionListeners, connectionState } = require('./device');
  return {
    configure: () => undefined,
    refresh: async () => connectionState(),
    addEventListener: (listener) => {
      connectionListeners.add(listener);
      return () => connectionListeners.delete(listener);
    },
  };
});

jest.mock('expo-location', () => {
  const { device } = require('./device');
  const permission = async () => ({
    granted: Boolean(device.position),
    status: device.position ? 'granted' : 'denied',
    canAskAgain: true,
  });
  const fix = () => ({
    coords: { latitude: device.position?.lat, longitude: device.position?.lng, heading: 0 },
    timestamp: Date.now(),
  });
  return {
    Accuracy: {},
    ActivityType: {},
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync: permission,
    getBackgroundPermissionsAsync: permission,
    requestBackgroundPermissionsAsync: permission,
    enableNetworkProviderAsync: async () => undefined,
    hasServicesEnabledAsync: async () => true,
    getCurrentPositionAsync: async () => fix(),
    watchPositionAsync: async (_options, listener) => {
      listener(fix());
      return { remove: () => undefined };
    },
    hasStartedLocationUpdatesAsync: jest.fn(async () => false),
    startLocationUpdatesAsync: jest.fn(async () => undefined),
    stopLocationUpdatesAsync: jest.fn(async () => undefined),
  };
});

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

jest.mock('expo-notifications', () => {
  const permission = async () => ({ granted: true, status: 'granted', canAskAgain: true });
  return {
    AndroidImportance: {},
    getPermissionsAsync: permission,
    requestPermissionsAsync: permission,
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => null),
    scheduleNotificationAsync: jest.fn(async () => 'id'),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: () => undefined })),
    dismissAllNotificationsAsync: jest.fn(async () => undefined),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse: () => undefined,
    useLastNotificationResponse: () => null,
  };
});

jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');
  const { View } = require('react-native');
  class MapView extends Component {
    fitToCoordinates = jest.fn();
    animateToRegion = jest.fn();
    animateCamera = jest.fn();
    render() {
      return createElement(View, this.props);
    }
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: View,
    Polyline: View,
    Polygon: View,
    PROVIDER_GOOGLE: 'google',
  };
});

jest.mock('expo-image-picker', () => {
  const { device } = require('./device');
  const pick = async () => ({ assets: [{ uri: 'file:///picked.jpg' }] });
  return {
    requestCameraPermissionsAsync: async () => ({ granted: device.cameraAllowed }),
    launchCameraAsync: jest.fn(pick),
    getPendingResultAsync: jest.fn(async () => null),
    launchImageLibraryAsync: pick,
  };
});

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
  ImageManipulator: { manipulate: () => ({ renderAsync: async () => ({ width: 640, height: 480 }) }) },
}));

// There is no phone file system here, so every photo uploads as the sample one.
jest.mock('@/lib/photo-files', () => ({
  hasRoomFor: () => true,
  keepPhoto: async () => 'file:///kept.jpg',
  copyPhoto: () => 'file:///copy.jpg',
  discardPhoto: jest.fn(),
  photoForm: () =>
    require('axios').toFormData({
      file: require('node:fs').createReadStream(`${__dirname}/../images/sample-photo.jpg`),
    }),
}));
