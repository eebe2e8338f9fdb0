import { isServed, type LatLng } from '@errand/core';
import * as Location from 'expo-location';

import { useConfig } from '@/api/config';
import { positionOf, useLocation } from '@/stores/location';

const FIX_TIMEOUT_MS = 10_000;

async function readFix(ask: boolean): Promise<LatLng | null> {
  const check = ask ? Location.requestForegroundPermissionsAsync : Location.getForegroundPermissionsAsync;
  const { status, granted } = await check();
  useLocation.setState({ permission: status });
  const coords = granted
    ? (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })).coords
    : null;
  const fix = coords && { lat: coords.latitude, lng: coords.longitude };
  useLocation.setState({ fix });
  return fix;
}

/**
 * Finds where the device is, or gives null: denied, switched off, or too slow.
 * Without `ask` it uses a permission already given, and shows no prompt.
 */
export function locate({ ask }: { ask: boolean }): Promise<LatLng | null> {
  const known = useLocation.getState();
  if (known.standsInCentre) return Promise.resolve(positionOf(known));
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    void readFix(ask)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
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
