import { cityDayStart, TIMINGS, type Slots } from '@errand/core';

const { dayMs, windowStepMs } = TIMINGS;
/** How many windows are shown struck out before the first of the day, so that the reason has something to explain. */
const STRUCK_BEFORE = 2;
const USUAL_HOUR_MS = 9 * 60 * 60_000;

export interface Day {
  start: number;
  /** The openings of the windows that can be chosen. */
  windows: number[];
}

/** Every day from today to the last with a window. The city keeps no summer time, so its days are all one length. */
export function daysOf({ items }: Slots, now: number): Day[] {
  const windows = items.map(({ deliverAt }) => Date.parse(deliverAt));
  const [first] = windows;
  if (first === undefined) return [];
  const days: Day[] = [];
  const today = cityDayStart(Math.min(now, first));
  for (const at of windows) {
    const index = Math.floor((at - today) / dayMs);
    while (days.length <= index) days.push({ start: today + days.length * dayMs, windows: [] });
    days[index]?.windows.push(at);
  }
  return days;
}

export function dayOf(days: Day[], at: number | undefined): Day | undefined {
  return at === undefined ? undefined : days.find(({ start }) => start <= at && at < start + dayMs);
}

/** A day's windows with the gaps between them, reaching to the one that is chosen. */
export function windowsShown({ start, windows }: Day, chosen: number): number[] {
  const from = Math.max(start, Math.min(chosen, (windows[0] ?? chosen) - STRUCK_BEFORE * windowStepMs));
  const to = Math.max(chosen, windows.at(-1) ?? chosen);
  return Array.from({ length: (to - from) / windowStepMs + 1 }, (_, index) => from + index * windowStepMs);
}

/** The window that tapping a day chooses: the nearest to the time of day already chosen, or else to nine. */
export function windowOn({ start, windows }: Day, chosen: number | undefined): number | undefined {
  const wanted = start + (chosen === undefined ? USUAL_HOUR_MS : chosen - cityDayStart(chosen));
  return windows.find((at) => at >= wanted) ?? windows.at(-1);
}
