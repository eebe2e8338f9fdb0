import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { STOP_DWELL_S } from './eta';
import { TIMINGS } from './limits';
import { WEEKDAYS } from './schemas/catalogue';
import type { Opening } from './schemas/catalogue';
import type { Route } from './schemas/city';

export const CITY_TIME_ZONE = 'Asia/Ho_Chi_Minh';

const MINUTE_MS = 60_000;

/** A moment as the city's clocks read it, for date-fns. */
export function inCity(at: number | string): TZDate {
  return new TZDate(new Date(at), CITY_TIME_ZONE);
}

export function cityDayStart(at: number): number {
  return startOfDay(inCity(at)).getTime();
}

export function cityWeekStart(at: number): number {
  return startOfISOWeek(inCity(at)).getTime();
}

interface Span {
  opens: number;
  closes: number;
}

function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** The stretches in which a shop is open, from the day before `now`. Those that touch are one. */
function openSpans({ hours, closedDates = [] }: Opening, now: number, daysAhead: number): Span[] {
  if (!hours && closedDates.length === 0) return [{ opens: -Infinity, closes: Infinity }];
  const today = startOfDay(inCity(now));
  const days = Array.from({ length: daysAhead + 3 }, (_, index) => {
    const day = addDays(today, index - 1);
    const closed = closedDates.includes(formatISO(day, { representation: 'date' }));
    return { start: day.getTime(), weekday: WEEKDAYS[day.getDay()] ?? 'sun', closed };
  });

  const spans: Span[] = [];
  for (const [index, { start, weekday, closed }] of days.entries()) {
    const next = days[index + 1];
    if (closed || !next) continue;
    const times = hours ? (hours[weekday] ?? []) : [['00:00', '24:00'] as const];
    for (const [from, to] of [...times].sort()) {
      const opens = start + minutesOf(from) * MINUTE_MS;
      const pastMidnight = next.start + (next.closed ? 0 : minutesOf(to) * MINUTE_MS);
      const closes = to > from ? start + minutesOf(to) * MINUTE_MS : pastMidnight;
      const last = spans.at(-1);
      if (last && opens <= last.closes) last.closes = Math.max(last.closes, closes);
      else spans.push({ opens, closes });
    }
  }
  return spans;
}

/** When a shop that is open now closes: Infinity if it is always open, and undefined if it is closed. */
export function openUntil(shop: Opening, now: number): number | undefined {
  return openSpans(shop, now, 1).find(({ opens, closes }) => opens <= now && now < closes)?.closes;
}

/** From leaving the stop at `index` until the first drop-off. */
export function rideToDoorMs(
  { stops, legs }: { stops: { kind: string }[]; legs: Route[] },
  index = 0,
): number {
  const door = stops.findIndex((stop) => stop.kind === 'dropoff');
  const ridden = legs.slice(index, door);
  const dwellS = Math.max(0, ridden.length - 1) * STOP_DWELL_S;
  return 1000 * ridden.reduce((seconds, leg) => seconds + leg.durationS, dwellS);
}

export function searchStartFor(deliverAt: number, rideMs: number): number {
  return deliverAt - rideMs - TIMINGS.searchLeadMs;
}

export interface Trip {
  /** From the first stop to the first drop-off. */
  rideMs: number;
  /** Each supplier, with the ride from it to the first drop-off. */
  shops: (Opening & { rideMs: number })[];
}

/** A shop prepares while it is open. Work longer than its working day goes by the clock alone. */
function pickUpSpans(shop: Opening, now: number): Span[] {
  const prepMs = (shop.prepMinutes ?? 0) * MINUTE_MS;
  return openSpans(shop, now, TIMINGS.scheduleAheadMs / TIMINGS.dayMs).map(({ opens, closes }) => ({
    opens: Math.max(now + prepMs, closes - opens > prepMs ? opens + prepMs : opens),
    closes,
  }));
}

/** The opening of every window that can be chosen now, earliest first. */
export function windowsFor({ rideMs, shops }: Trip, now: number): number[] {
  const step = TIMINGS.windowStepMs;
  const pickUps = shops.map((shop) => ({ rideMs: shop.rideMs, spans: pickUpSpans(shop, now) }));
  const windows: number[] = [];
  const first = Math.ceil((now + rideMs + TIMINGS.searchLeadMs) / step) * step;
  for (let at = first; at <= now + TIMINGS.scheduleAheadMs; at += step) {
    const fits = pickUps.every((shop) =>
      shop.spans.some(({ opens, closes }) => opens <= at - shop.rideMs && at - shop.rideMs < closes),
    );
    if (fits) windows.push(at);
  }
  return windows;
}
