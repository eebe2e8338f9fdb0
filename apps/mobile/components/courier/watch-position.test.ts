import { watchPosition } from './watch-position';

const mockPhone = { switchedOn: true, dialogs: 0 };

// By LocationModule.kt: with location off a watcher shows a dialog unless told not to, and is told of no error.
jest.mock('expo-location', () => ({
  Accuracy: {},
  hasServicesEnabledAsync: async () => mockPhone.switchedOn,
  watchPositionAsync: async ({ mayShowUserSettingsDialog = true }) => {
    if (!mockPhone.switchedOn && mayShowUserSettingsDialog) mockPhone.dialogs += 1;
    return { remove: () => undefined };
  },
}));

afterEach(() => jest.useRealTimers());

test('location that is switched off counts as a lost signal, and opens no dialog', async () => {
  jest.useFakeTimers();
  const onFix = jest.fn();
  const stop = watchPosition(true, onFix);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(onFix).not.toHaveBeenCalled();

  mockPhone.switchedOn = false;
  await jest.advanceTimersByTimeAsync(10_000);
  expect(onFix.mock.calls).toEqual([[null]]);
  stop();
  watchPosition(false, onFix)();
  expect(mockPhone.dialogs).toBe(0);
});
