import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';

import { allowNotices, showNotices } from './notices';

// As on Android 13, by NotificationPermissionsModule.kt: "denied" before any prompt, and a prompt for each request.
const mockPhone = { granted: false, answer: false, prompts: 0 };
jest.mock('expo-notifications', () => {
  const state = () => ({
    granted: mockPhone.granted,
    status: mockPhone.granted ? 'granted' : 'denied',
    canAskAgain: true,
  });
  return {
    AndroidImportance: {},
    setNotificationHandler: () => undefined,
    setNotificationChannelAsync: async () => null,
    scheduleNotificationAsync: jest.fn(),
    getPermissionsAsync: async () => state(),
    requestPermissionsAsync: async () => {
      if (!mockPhone.granted)
        Object.assign(mockPhone, { granted: mockPhone.answer, prompts: mockPhone.prompts + 1 });
      return state();
    },
  };
});

const toast = jest.fn();
const tell = () => showNotices([{ topic: 'order', title: 'News', path: '/' }], toast);

beforeEach(() => {
  Object.assign(mockPhone, { granted: false, answer: false, prompts: 0 });
  AppState.currentState = 'active';
  jest.clearAllMocks();
});

test('after a no, news comes as toasts with no further prompt, until the user turns the switch on', async () => {
  for (let news = 0; news < 3; news++) await tell();
  expect([mockPhone.prompts, toast.mock.calls.length]).toEqual([1, 3]);

  mockPhone.answer = true;
  expect(await allowNotices()).toBe(true);
  await tell();
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test('the one prompt is not spent on a locked phone', async () => {
  AppState.currentState = 'background';
  await tell();
  expect(mockPhone.prompts).toBe(0);
  AppState.currentState = 'active';
  await tell();
  expect(mockPhone.prompts).toBe(1);
});
