// expo-location's web side takes a cached fix of any age, and believes Safari's permission query.
import { useLocation } from '@/stores/location';

import { FIX_TIMEOUT_MS, type Reading, type Wish } from './reading';

const FRESH_MS = 5000;

async function permissionNow(): Promise<Reading['permission']> {
  const query = await navigator.permissions?.query({ name: 'geolocation' });
  if (query && query.state !== 'prompt') return query.state;
  // Safari goes on answering "prompt" after its user has answered, so what this page was last told stands.
  return useLocation.getState().permission;
}

export async function readDevice({ ask, precise }: Wish): Promise<Reading> {
  const permission = await permissionNow();
  if (!ask && permission !== 'granted') return { permission };
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ permission: 'granted', coords }),
      (error) => resolve({ permission: error.code === error.PERMISSION_DENIED ? 'denied' : 'granted' }),
      // The browser starts this timeout once its prompt is answered.
      { enableHighAccuracy: precise, maximumAge: FRESH_MS, timeout: FIX_TIMEOUT_MS },
    ),
  );
}
