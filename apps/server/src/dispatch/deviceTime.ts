import type { StepTimes } from '@errand/core';

/** When something was done, on the server's clock: corrected for a device's wrong one, and never in the future. */
export function serverTimeOf({ at, sentAt }: StepTimes, now: number): number {
  const clockError = sentAt ? now - Date.parse(sentAt) : 0;
  return at ? Math.min(now, Date.parse(at) + clockError) : now;
}
