import * as Location from 'expo-location';

import { FIX_TIMEOUT_MS, type Reading, type Wish } from './reading';

function orNothingInTime<Result>(work: Promise<Result>): Promise<Result | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(undefined), FIX_TIMEOUT_MS);
    void work.then(resolve, () => resolve(undefined)).finally(() => clearTimeout(timer));
  });
}

export async function readDevice({ ask, precise }: Wish): Promise<Reading> {
  const check = ask ? Location.requestForegroundPermissionsAsync : Location.getForegroundPermissionsAsync;
  const { status: permission, granted, ios, android } = await check();
  if (!granted) return { permission };

  // Android's "turn on location" dialog is shown only to someone who asked, and the time it takes is not counted.
  if (ask) await Location.enableNetworkProviderAsync().catch(() => undefined);
  const fix = await orNothingInTime(
    Location.getCurrentPositionAsync({
      accuracy: precise ? Location.Accuracy.High : Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    }),
  );
  const approximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return { permission, approximate, coords: fix?.coords };
}
