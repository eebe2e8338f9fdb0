import * as Location from 'expo-location';

import type { Fix } from './position-pace';

const SWITCH_CHECK_MS = 10_000;

/** Follows the device while the app is open. Gives the function that stops it. */
export function watchPosition(precise: boolean, onFix: (fix: Fix | null) => void): () => void {
  const accuracy = precise ? Location.Accuracy.High : Location.Accuracy.Balanced;
  const lost = (): void => onFix(null);
  const options = { accuracy, distanceInterval: 0, mayShowUserSettingsDialog: false };
  const watching = Location.watchPositionAsync(options, onFix, lost).catch(lost);
  // When location is switched off, Android's watcher only falls silent, which looks like standing still.
  const timer = setInterval(
    () => void Location.hasServicesEnabledAsync().then((on) => on || lost(), lost),
    SWITCH_CHECK_MS,
  );
  return () => {
    clearInterval(timer);
    void watching.then((subscription) => subscription?.remove());
  };
}
