import { isServed, type LatLng } from '@errand/core';

import { useConfig } from '@/api/config';
import { positionOf, useLocation } from '@/stores/location';

import { readDevice } from './device';
import type { Wish } from './reading';

/** Further off than this, a pin would be at somebody else's door. */
const DOOR_ACCURACY_M = 100;

async function read(wish: Wish): Promise<{ here: LatLng; rough: boolean } | null> {
  const known = useLocation.getState();
  const madeUp = known.standsInCentre && positionOf(known);
  if (madeUp) return { here: madeUp, rough: false };

  const reading = await readDevice(wish).catch(() => undefined);
  if (!reading) return null;
  const { permission, approximate = false, coords } = reading;
  const here = coords && { lat: coords.latitude, lng: coords.longitude };
  const fix = here ?? (permission === 'granted' ? useLocation.getState().fix : null);
  useLocation.setState({ permission, approximate, fix });
  return here ? { here, rough: approximate || (coords.accuracy ?? 0) > DOOR_ACCURACY_M } : null;
}

/** Finds about where the device is, or gives null: denied, switched off, or too slow. */
export async function locate({ ask }: Pick<Wish, 'ask'>): Promise<LatLng | null> {
  return (await read({ ask }))?.here ?? null;
}

/** Prompts only someone who has not answered. */
export async function locateAskingOnce(): Promise<void> {
  await locate({ ask: false });
  if (useLocation.getState().permission === 'undetermined') await locate({ ask: true });
}

/** The same for a pin, which has to be at the right door. */
export async function locateDoor(): Promise<LatLng | 'rough' | null> {
  const found = await read({ ask: true, precise: true });
  return found && (found.rough ? 'rough' : found.here);
}

export function usePosition(): LatLng | null {
  return useLocation(positionOf);
}

/** True only when the device is known to be outside every area. An unknown position blocks nothing. */
export function useOutsideArea(): boolean {
  const position = usePosition();
  const areas = useConfig().data?.areas;
  return position !== null && areas !== undefined && !isServed([position], areas);
}
