import { inCity, openUntil, WEEKDAYS, type Opening } from '@errand/core';
import { plural, t } from '@lingui/core/macro';
import { formatISO } from 'date-fns/formatISO';

export type NamedShop = Opening & { name: string };

function durationWords(minutes: number): string {
  if (minutes % 1440 === 0) return plural(minutes / 1440, { one: '# day', other: '# days' });
  if (minutes % 60 === 0) return plural(minutes / 60, { one: '# hour', other: '# hours' });
  return t`${minutes} min`;
}

/** Why a shop rules out some windows on the day of `at`, or, with no day chosen, why it rules out now. */
export function shopLimit(shop: NamedShop, at: number | undefined, now: number): string | undefined {
  const { name, hours, closedDates, prepMinutes } = shop;
  const time = prepMinutes ? durationWords(prepMinutes) : undefined;
  const preparing = time && t`${name} needs ${time} to prepare.`;
  if (at === undefined) return openUntil(shop, now) === undefined ? t`${name} is closed now.` : preparing;

  const day = inCity(at);
  const spans = hours && (hours[WEEKDAYS[day.getDay()] ?? 'sun'] ?? []);
  if (spans?.length === 0 || closedDates?.includes(formatISO(day, { representation: 'date' })))
    return t`${name} is closed that day.`;
  const open = spans?.map((span) => span.join('–')).join(', ');
  if (!open) return preparing;
  return time ? t`${name} is open ${open} and needs ${time} to prepare.` : t`${name} is open ${open}.`;
}
