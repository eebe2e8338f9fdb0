import { useEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';

import { useCourierState } from '@/api/couriers';
import { locate, locateAskingOnce } from '@/components/shared/location/location';
import { moveDemoSpot } from '@/stores/demo-spot';
import { useLocation } from '@/stores/location';
import { useUser } from '@/stores/session';

import { startBackgroundPositions, stopBackgroundPositions } from './background-positions';
import { isOnDuty, keepDuty } from './duty';
import { forgetFix, noteFix, PACE_CHECK_MS } from './position-pace';
import { watchPosition } from './watch-position';

function nowAndOnReturn(action: () => unknown): () => void {
  action();
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && action());
  return () => subscription.remove();
}

function CourierPositions(): null {
  const state = useCourierState().data;
  const known = state !== undefined;
  const onJob = state?.jobId !== undefined;
  const working = known && isOnDuty(state);
  const usesDevice = useLocation(
    ({ permission, standsInCentre }) => permission === 'granted' && !standsInCentre,
  );

  // The permission may have changed in Settings.
  useEffect(() => nowAndOnReturn(() => locate({ ask: false })), []);

  // Safari forgets the permission with the page, and a phone forgets "Allow once".
  useEffect(() => {
    if (working) void locateAskingOnce();
  }, [working]);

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
    const timer = setInterval(() => void keepDuty(), PACE_CHECK_MS);
    return () => clearInterval(timer);
  }, [working]);

  // One run covers jobs and the time between them: a locked phone could not start another.
  useEffect(() => {
    if (!working || !usesDevice) return;
    const stopRestarting = nowAndOnReturn(startBackgroundPositions);
    return () => {
      stopRestarting();
      void stopBackgroundPositions();
    };
  }, [working, usesDevice]);

  useEffect(() => {
    if (known && !onJob) moveDemoSpot(null);
  }, [known, onJob]);

  return null;
}

/** Tells the server where a courier is: often during a job, and now and then while waiting for one. */
export function PositionPublisher(): ReactElement | null {
  return useUser()?.role === 'courier' ? <CourierPositions /> : null;
}
