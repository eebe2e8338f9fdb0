import * as Location from 'expo-location';

import type { Fix } from '@/components/courier/position-pace';

/** Follows the device while the app is open. Gives the function that stops it. */
export function watchPosition(precise: boolean, onFix: (fix: Fix | null) => void): () => void {
  const accuracy = precise ? Location.Accuracy.High : Location.Accuracy.Balanced;
  const lost = (): void => onFix(null);
  const watching = Location.watchPositionAsync({ accuracy, distanceInterval: 0 }, onFix, lost).catch(lost);
  return () => void watching.then((subscription) => subscription?.remove());
}
