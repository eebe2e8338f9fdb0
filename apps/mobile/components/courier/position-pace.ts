import type { PositionReport } from '@errand/core';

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

let latest: Fix | null = null;
let lastPostAt = -Infinity;

/** Null when the device no longer knows where it is, so that the customer sees the signal as lost. */
export function noteFix(fix: Fix | null): void {
  latest = fix;
}

function reportAt(now: number): PositionReport | null {
  const sentAt = new Date(now).toISOString();
  const madeUp = demoPosition();
  if (madeUp) return { ...madeUp, heading: 0, at: sentAt, sentAt };
  if (!latest) return null;

  const { latitude: lat, longitude: lng, heading, speed } = latest.coords;
  useLocation.setState({ fix: { lat, lng } });
  // A device at rest reports nothing new, and its last fix is still true. One that was moving has lost its signal.
  const at = (speed ?? 0) > WALKING_M_PER_S ? new Date(latest.timestamp).toISOString() : sentAt;
  return { lat, lng, heading, at, sentAt };
}

/** Posts at most once in `everyMs`, however often it is called. A lost position is not sent again. */
export async function publishIfDue(everyMs: number): Promise<boolean> {
  const now = Date.now();
  // The distance also covers a clock that was set back.
  if (Math.abs(now - lastPostAt) < everyMs - PACE_CHECK_MS / 2) return false;
  const report = reportAt(now);
  if (!report) return false;
  lastPostAt = now;
  await api.post('/couriers/location', report, { timeout: POST_TIMEOUT_MS }).catch(() => undefined);
  return true;
}
