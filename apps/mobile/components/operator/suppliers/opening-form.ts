import { parseAmount, readOr, supplierInputSchema, type Opening } from '@errand/core';
import { t } from '@lingui/core/macro';
import { isExists } from 'date-fns/isExists';
import * as z from 'zod';

export const WEEK = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
type Weekday = (typeof WEEK)[number];
type Span = [opens: string, closes: string];

export interface OpeningValues extends Record<Weekday, string> {
  alwaysOpen: boolean;
  closedDates: string;
  prepMinutes: string;
}

const { hours, closedDates, prepMinutes } = supplierInputSchema.shape;

function listOf(typed: string): string[] {
  return typed
    .split(/[,;\n]/)
    .map((part) => part.trim())
    .filter(Boolean);
}

function readSpans(typed: string): Span[] | undefined {
  const spans = listOf(typed).map((span) => span.split(/\s*(?:[-–—~]|to|đến)\s*/i));
  return hours.safeParse({ mon: spans }).data?.mon;
}

/** The day first, as in Vietnam, or the year first. */
function readDate(typed: string): string | undefined {
  const parts = /^\d{4}\D/.test(typed) ? typed.split(/[./-]/) : typed.split(/[./-]/).reverse();
  const [year = 0, month = 0, day = 0] = parts.map(Number);
  if (parts.length !== 3 || year < 2000 || year > 9999 || !isExists(year, month - 1, day)) return undefined;
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

const spansField = z.string().transform(readOr('opening_hours', readSpans));

const always = z.object({
  alwaysOpen: z.literal(true),
  closedDates: z
    .string()
    .transform(readOr('dates', (typed) => closedDates.safeParse(listOf(typed).map(readDate)).data)),
  prepMinutes: z
    .string()
    .transform(readOr('count', (typed) => parseAmount(typed.trim() || '0')))
    .pipe(prepMinutes.unwrap()),
});
const weekly = always.extend({
  alwaysOpen: z.literal(false),
  ...(Object.fromEntries(WEEK.map((day) => [day, spansField])) as Record<Weekday, typeof spansField>),
});

export const openingFormSchema = z
  .discriminatedUnion('alwaysOpen', [always, weekly])
  .transform(({ alwaysOpen, closedDates: dates, prepMinutes: minutes, ...week }) => ({
    hours: alwaysOpen ? null : week,
    closedDates: dates,
    prepMinutes: minutes,
  }));

function spansText(spans: Span[] = []): string {
  return spans.map((span) => span.join('–')).join(', ');
}

export function openingValues(opening: Opening): OpeningValues {
  const week = WEEK.map((day) => [day, opening.hours ? spansText(opening.hours[day]) : '08:00–20:00']);
  return {
    ...(Object.fromEntries(week) as Record<Weekday, string>),
    alwaysOpen: !opening.hours,
    closedDates: (opening.closedDates ?? []).map((date) => date.split('-').reverse().join('/')).join(', '),
    prepMinutes: String(opening.prepMinutes ?? 0),
  };
}

export function weekdayName(day: Weekday): string {
  return {
    mon: t`Monday`,
    tue: t`Tuesday`,
    wed: t`Wednesday`,
    thu: t`Thursday`,
    fri: t`Friday`,
    sat: t`Saturday`,
    sun: t`Sunday`,
  }[day];
}

/** One line for each run of days with the same hours. */
export function openingWords(opening: Opening): string {
  const values = openingValues(opening);
  const { closedDates: dates, prepMinutes: minutes } = values;
  const runs: { first: Weekday; last: Weekday }[] = [];
  for (const day of WEEK) {
    const run = runs.at(-1);
    if (run && values[run.first] === values[day]) run.last = day;
    else runs.push({ first: day, last: day });
  }
  const week = runs.map(
    ({ first, last }) =>
      `${[...new Set([first, last])].map(weekdayName).join('–')}: ${values[first] || t`Closed`}`,
  );
  return [
    ...(values.alwaysOpen ? [t`Always open`] : week),
    dates && t`Closed on ${dates}`,
    minutes !== '0' && t`${minutes} min to prepare`,
  ]
    .filter(Boolean)
    .join('\n');
}
