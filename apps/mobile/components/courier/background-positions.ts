import { t } from '@lingui/core/macro';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { useSession } from '@/stores/session';

import { isOnDuty, keepDuty } from './duty';
import { noteFix, type Fix } from './position-pace';

const TASK = 'errand.courier-position';
/** Half of a job's pace, so that one late report does not double the gap. */
const REPORT_EVERY_MS = 2500;

let switching: Promise<unknown> = Promise.resolve();

/** Keeps a stop from overtaking the start before it. A refusal leaves publishing to the open app. */
function inTurn(change: () => Promise<void>): Promise<unknown> {
  return (switching = switching.then(change).catch(() => undefined));
}

/** Call it in the foreground: a foreground service starts only there, and needs only the "while using the app" permission. */
export function startBackgroundPositions(): Promise<unknown> {
  return inTurn(() =>
    Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.High,
      timeInterval: REPORT_EVERY_MS,
      distanceInterval: 0,
      activityType: Location.ActivityType.OtherNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: t`You are on duty`,
        notificationBody: t`Errand uses your location to find you jobs, and shows it to your customer.`,
      },
    }),
  );
}

export function stopBackgroundPositions(): Promise<unknown> {
  return inTurn(async () => {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
  });
}

defineTask<{ locations?: Fix[] } | null>(TASK, async ({ data }) => {
  if (!useSession.getState().token) return stopBackgroundPositions();
  noteFix(data?.locations?.at(-1) ?? null);
  await keepDuty();
  if (!isOnDuty()) await stopBackgroundPositions();
});
