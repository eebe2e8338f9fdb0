import { TIMINGS } from '@errand/core';
import { useEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';

import { useCourierState } from '@/api/couriers';
import { startBackgroundPositions, stopBackgroundPositions } from '@/components/courier/background-positions';
import {
  forgetFix,
  IDLE_EVERY_MS,
  noteFix,
  PACE_CHECK_MS,
  publishIfDue,
} from '@/components/courier/position-pace';
import { locate } from '@/components/shared/location/location';
import { watchPosition } from '@/components/courier/watch-position';
import { moveDemoSpot } from '@/stores/demo-spot';
import { useLocation } from '@/stores/location';
import { useUser } from '@/stores/session';

function nowAndOnReturn(action: () => unknown): () => void {
  action();
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && action());
  return () => subscription.remove();
}

function CourierPositions(): null {
  const state = useCourierState().data;
  const jobId = state?.jobId;
  const known = state !== undefined;
  const onJob = jobId !== undefined;
  const working = onJob || state?.online === true;
  const usesDevice = useLocation(
    ({ permission, standsInCentre }) => permission === 'granted' && !standsInCentre,
  );

  // The permission may have changed in Settings.
  useEffect(() => nowAndOnReturn(() => locate({ ask: false })), []);

  useEffect(() => {
    if (!working || !usesDevice) return;
    noteFix(null);
    const stopWatching = watchPosition(onJob, noteFix);
    return () => {
      stopWatching();
      forgetFix();
    };
  }, [working, usesDevice, onJob]);

  useEffect(() => {
    if (!working) return;
    const everyMs = onJob ? TIMINGS.positionEveryMs : IDLE_EVERY_MS;
    const timer = setInterval(() => void publishIfDue(everyMs), PACE_CHECK_MS);
    return () => clearInterval(timer);
  }, [working, onJob]);

  useEffect(() => {
    if (!jobId || !usesDevice) return;
    const stopRestarting = nowAndOnReturn(startBackgroundPositions);
    return () => {
      stopRestarting();
      void stopBackgroundPositions();
    };
  }, [jobId, usesDevice]);

  useEffect(() => {
    if (known && !onJob) moveDemoSpot(null);
  }, [known, onJob]);

  return null;
}

/** Tells the server where a courier is: often during a job, and now and then while waiting for one. */
export function PositionPublisher(): ReactElement | null {
  return useUser()?.role === 'courier' ? <CourierPositions /> : null;
}
