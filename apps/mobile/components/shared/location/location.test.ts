import { useLocation } from '@/stores/location';

import { locate, locateDoor } from './location';

const HERE = { lat: 10.7725, lng: 106.698 };
const usual = { switchedOn: true, details: {}, accuracy: 12, promptMs: 0, fixMs: 0, dialogs: 0 };
const mockPhone = { ...usual };

// By LocationModule.kt: a coarse permission is `granted`, and a read with location off shows a dialog unless told not to.
jest.mock('expo-location', () => {
  const pass = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
  const permission = async () => ({ granted: true, status: 'granted', ...mockPhone.details });
  const refusedDialog = () => {
    mockPhone.dialogs += 1;
    throw new Error('Location request failed due to unsatisfied device settings');
  };
  return {
    Accuracy: {},
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync: () => pass(mockPhone.promptMs).then(permission),
    enableNetworkProviderAsync: async () => mockPhone.switchedOn || refusedDialog(),
    getCurrentPositionAsync: async ({ mayShowUserSettingsDialog = true }) => {
      if (!mockPhone.switchedOn && mayShowUserSettingsDialog) refusedDialog();
      if (!mockPhone.switchedOn) throw new Error('Current location is unavailable');
      await pass(mockPhone.fixMs);
      return { coords: { latitude: 10.7725, longitude: 106.698, accuracy: mockPhone.accuracy } };
    },
  };
});

async function inTheEnd<Result>(work: Promise<Result>): Promise<Result> {
  await jest.advanceTimersByTimeAsync(120_000);
  return work;
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(mockPhone, usual);
});
afterEach(() => jest.useRealTimers());

test('with location switched off, only someone who asks is shown the dialog, and once', async () => {
  mockPhone.switchedOn = false;
  for (let returns = 0; returns < 3; returns++) expect(await inTheEnd(locate({ ask: false }))).toBeNull();
  expect(mockPhone.dialogs).toBe(0);
  expect(await inTheEnd(locate({ ask: true }))).toBeNull();
  expect(mockPhone.dialogs).toBe(1);
});

test.each([
  ["Android's coarse permission", { details: { android: { accuracy: 'coarse' } } }],
  ["iOS's reduced accuracy", { details: { ios: { accuracy: 'reduced' } } }],
  ['a fix from a cell tower', { accuracy: 1500 }],
])('%s tells the city, but sets no pin', async (_name, phone) => {
  Object.assign(mockPhone, phone);
  expect(await inTheEnd(locateDoor())).toBe('rough');
  expect(useLocation.getState().fix).toEqual(HERE);
});

test('the time limit is for the fix, and not for reading the prompt', async () => {
  mockPhone.promptMs = 60_000;
  expect(await inTheEnd(locateDoor())).toEqual(HERE);
  mockPhone.fixMs = 11_000;
  expect(await inTheEnd(locateDoor())).toBeNull();
});
