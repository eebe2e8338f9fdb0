import { cityDate, cityDayStart, inCity, TIMINGS, windowHours } from '@errand/core';
import { t } from '@lingui/core/macro';

import { isAwayFromCity } from '@/lib/format';
import { currentLang } from '@/lib/i18n';

type Moment = string | number;

/** "Today", "Tomorrow" or the date. Always the date on a device whose own today is another day. */
export function cityDay(at: Moment, now = Date.now()): string {
  if (new Date(now).getDate() !== inCity(now).getDate()) return cityDate(at, currentLang());
  const daysAhead = (cityDayStart(new Date(at).getTime()) - cityDayStart(now)) / TIMINGS.dayMs;
  return [t`Today`, t`Tomorrow`][daysAhead] ?? cityDate(at, currentLang());
}

/** Says whose clock it is, on a device in another zone. */
export function inCityTime(when: string, at: Moment): string {
  return isAwayFromCity(at) ? t`${when} (Vietnam\u00a0time)` : when;
}

/** "Tomorrow, 09:00–10:00" or "Sat 9 Jan, 09:00–10:00". */
export function windowWords(deliverAt: Moment): string {
  return inCityTime(`${cityDay(deliverAt)}, ${windowHours(deliverAt)}`, deliverAt);
}
