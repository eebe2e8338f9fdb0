import { TIMINGS, type LatLng, type PositionReport } from '@errand/core';

import { api } from '@/api/client';
import { demoPosition } from '@/stores/demo-spot';
import { useLocation } from '@/stores/location';

/** What expo-location and the browser both report. */
export interface Fix {
  coords: { latitude: number; longitude: number; heading: number | null; speed?: number | null };
  timestamp: number;
}

export const PACE_CHECK_MS = 1000;
const WALKING_M_PER_S = 1;
const POST_TIMEOUT_MS = 5000;
/** A first fix takes a while, and devices report a loss that mends itself. */
const PATIENCE_MS = 15_000;

let latest: Fix | null = null;
let lostAt = Infinity;

/** Gives a function that says yes at most once in `everyMs`, however often it is asked. */
export function pacer(): (everyMs: number) => boolean {
  let lastAt = -Infinity;
  return (everyMs) => {
    // The distance also covers a clock that was set back.
    if (Math.abs(Date.now() - lastAt) < everyMs - PACE_CHECK_MS / 2) return false;
    lastAt = Date.now();
    return true;
  };
}

const isPostDue = pacer();

/** Null when the device no longer knows where it is, so that the customer sees the signal as lost. */
export function noteFix(fix: Fix | null): void {
  lostAt = fix ? Infinity : Math.min(lostAt, Date.now());
  latest = fix;
}

/** For when nobody follows the device any more, which is no loss. */
export function forgetFix(): void {
  latest = null;
  lostAt = Infinity;
}

/** A device at rest reports nothing new, and its last fix is still true. One that was moving has lost its signal. */
function lastTrueAt({ coords, timestamp }: Fix, now: number): number {
  return (coords.speed ?? 0) > WALKING_M_PER_S ? timestamp : now;
}

export function hasLocationStopped(now: number): boolean {
  if (demoPosition()) return false;
  return latest ? now - lastTrueAt(latest, now) > TIMINGS.signalLostMs : now - lostAt > PATIENCE_MS;
}

/** Where a step is being taken, if the device knows. */
export function positionNow(): LatLng | undefined {
  const coords = hasLocationStopped(Date.now()) ? undefined : latest?.coords;
  return demoPosition() ?? (coords && { lat: coords.latitude, lng: coords.longitude });
}

function reportAt(now: number): PositionReport | null {
  const sentAt = new Date(now).toISOString();
  const madeUp = demoPosition();
  if (madeUp) return { ...madeUp, heading: 0, at: sentAt, sentAt };
  if (!latest) return null;

  const { latitude: lat, longitude: lng, heading } = latest.coords;
  return { lat, lng, heading, at: new Date(lastTrueAt(latest, now)).toISOString(), sentAt };
}

/** A lost position is not sent again. */
export async function publishIfDue(everyMs: number): Promise<void> {
  const report = reportAt(Date.now());
  if (!report || !isPostDue(everyMs)) return;
  if (!demoPosition()) useLocation.setState({ fix: { lat: report.lat, lng: report.lng } });
  await api.post('/couriers/location', report, { timeout: POST_TIMEOUT_MS }).catch(() => undefined);
}
