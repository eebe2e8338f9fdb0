import { TIMINGS } from '@errand/core';
import { t } from '@lingui/core/macro';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { fetchCourierState } from '@/api/couriers';
import { isRefusal } from '@/api/errors';
import { drainOutbox } from '@/api/outbox-sender';
import { useSession } from '@/stores/session';

import { noteFix, PACE_CHECK_MS, publishIfDue, type Fix } from './position-pace';

const TASK = 'errand.courier-position';
const JOB_CHECK_MS = 30_000;

let jobCheckedAt = -Infinity;
let switching: Promise<unknown> = Promise.resolve();

/** Keeps a stop from overtaking the start before it. A refusal leaves publishing to the open app. */
function inTurn(change: () => Promise<void>): Promise<unknown> {
  return (switching = switching.then(change).catch(() => undefined));
}

/** Call it in the foreground: started there, it needs only the "while using the app" permission. */
export function startBackgroundPositions(): Promise<unknown> {
  return inTurn(() =>
    Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.High,
      timeInterval: PACE_CHECK_MS,
      distanceInterval: 0,
      activityType: Location.ActivityType.OtherNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: t`Job in progress`,
        notificationBody: t`The customer sees your position until the job ends.`,
      },
    }),
  );
}

export function stopBackgroundPositions(): Promise<unknown> {
  return inTurn(async () => {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
  });
}

/** No events reach a locked phone, so it has to ask whether the job was cancelled. */
async function jobHasEnded(): Promise<boolean> {
  if (Math.abs(Date.now() - jobCheckedAt) < JOB_CHECK_MS) return false;
  jobCheckedAt = Date.now();
  return fetchCourierState().then(({ jobId }) => !jobId, isRefusal);
}

defineTask<{ locations?: Fix[] } | null>(TASK, async ({ data }) => {
  if (!useSession.getState().token) return stopBackgroundPositions();
  noteFix(data?.locations?.at(-1) ?? null);
  if (!(await publishIfDue(TIMINGS.positionEveryMs))) return;
  // Timers sleep on a locked phone, so the queue is retried from here too.
  await drainOutbox();
  if (await jobHasEnded()) await stopBackgroundPositions();
});
