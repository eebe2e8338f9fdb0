import { useLocation } from '@/stores/location';

import { locate, locateDoor } from './location';

jest.mock('./device', () => jest.requireActual('./device.web'));

const HERE = { latitude: 10.7725, longitude: 106.698, accuracy: 10 };
const YESTERDAY = { coords: { latitude: 21.03, longitude: 105.85, accuracy: 10 }, ageMs: 86_400_000 };
let allowed: boolean;
let reads: number;

// Safari's query answers "prompt" whatever its user has said. Any browser gives a cached fix that is young enough.
beforeEach(() => {
  [allowed, reads] = [true, 0];
  const getCurrentPosition = (found, failed, { maximumAge = 0 }) => {
    reads += 1;
    if (!allowed) return failed({ code: 1, PERMISSION_DENIED: 1 });
    found(maximumAge >= YESTERDAY.ageMs ? YESTERDAY : { coords: HERE });
  };
  Object.defineProperty(globalThis, 'navigator', {
    configurable: true,
    value: { permissions: { query: async () => ({ state: 'prompt' }) }, geolocation: { getCurrentPosition } },
  });
});

test('a permission that was given outlasts switching apps, until it is taken back', async () => {
  expect([await locate({ ask: false }), reads]).toEqual([null, 0]);
  await locate({ ask: true });
  expect(await locate({ ask: false })).not.toBeNull();
  expect(useLocation.getState().permission).toBe('granted');

  allowed = false;
  await locate({ ask: false });
  expect(useLocation.getState()).toMatchObject({ permission: 'denied', fix: null });
});

test("a pin is never yesterday's cached fix", async () => {
  expect(await locateDoor()).toEqual({ lat: HERE.latitude, lng: HERE.longitude });
});
