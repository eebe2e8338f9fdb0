import { TIMINGS } from '@errand/core';
import { t } from '@lingui/core/macro';
import { focusManager } from '@tanstack/react-query';

import { knownCourierState, recheckCourierState } from '@/api/couriers';
import { drainOutbox } from '@/api/outbox-sender';
import { showNotices } from '@/lib/notices';
import { wake } from '@/lib/wake';
import { usePreferences } from '@/stores/preferences';

import { hasLocationStopped, pacer, publishIfDue } from './position-pace';

/** While waiting for a job. The server offers jobs only to those heard from in the last minute. */
const IDLE_EVERY_MS = 20_000;
const ROUND_EVERY_MS = 5000;

const isRoundDue = pacer();
let warned = false;

export function isOnDuty(state = knownCourierState()): boolean {
  return state?.online === true || state?.jobId !== undefined;
}

async function warnOnceIfStopped(): Promise<void> {
  const wasWarned = warned;
  warned = hasLocationStopped(Date.now());
  if (!warned || wasWarned || !usePreferences.getState().notifications) return;
  const notice = { topic: 'location', path: '/', title: t`Your location has stopped` };
  await showNotices([notice], () => undefined).catch(() => undefined);
}

/** One beat of a courier's duty, from a timer or from the location task. Call it as often as you like. */
export async function keepDuty(): Promise<void> {
  await publishIfDue(knownCourierState()?.jobId ? TIMINGS.positionEveryMs : IDLE_EVERY_MS);
  if (focusManager.isFocused() || !isRoundDue(ROUND_EVERY_MS)) return;
  // What the open app does by itself: hearing of jobs and news, and sending what waits.
  wake();
  await Promise.all([drainOutbox(), recheckCourierState(), warnOnceIfStopped()]);
}
