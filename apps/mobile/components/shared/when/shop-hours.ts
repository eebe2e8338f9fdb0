import { inCity, openUntil, WEEKDAYS, type Opening } from '@errand/core';
import { plural, t } from '@lingui/core/macro';
import { formatISO } from 'date-fns/formatISO';

export type NamedShop = Opening & { name: string };

function durationWords(minutes: number): string {
  if (minutes % 1440 === 0) return plural(minutes / 1440, { one: '# day', other: '# days' });
  if (minutes % 60 === 0) return plural(minutes / 60, { one: '# hour', other: '# hours' });
  return t`${minutes} min`;
}

function hoursWords({ name, hours, closedDates }: NamedShop, at: number): string | undefined {
  const day = inCity(at);
  const spans = hours && (hours[WEEKDAYS[day.getDay()] ?? 'sun'] ?? []);
  if (spans?.length === 0 || closedDates?.includes(formatISO(day, { representation: 'date' })))
    return t`${name} is closed that day.`;
  const open = spans?.map((span) => span.join('–')).join(', ');
  return open && t`${name} is open ${open}.`;
}

/** Why a shop rules out some windows on the day of `at`, or, with no day chosen, why it rules out now. */
export function shopLimits(shop: NamedShop, at: number | undefined, now: number): string[] {
  const { name, prepMinutes } = shop;
  const isClosed = at === undefined && openUntil(shop, now) === undefined;
  const time = durationWords(prepMinutes ?? 0);
  return [
    isClosed && t`${name} is closed now.`,
    at !== undefined && hoursWords(shop, at),
    Boolean(prepMinutes) && t`${name} needs ${time} to prepare.`,
  ].filter((words) => typeof words === 'string');
}
