import { cityDayStart, inCity, TIMINGS } from '@errand/core';
import { t } from '@lingui/core/macro';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { vi } from 'date-fns/locale/vi';

import { currentLang } from '@/lib/i18n';

type Moment = string | number;

/** Whether the device's clock reads differently from the city's. */
export function isAwayFromCity(at: Moment = Date.now()): boolean {
  return new Date(at).getTimezoneOffset() !== inCity(at).getTimezoneOffset();
}

/** "09:00", on the city's clocks. */
export function cityTime(at: Moment): string {
  return format(inCity(at), 'HH:mm');
}

/** "Sat 9 Jan", on the city's calendar. */
export function cityDate(at: Moment): string {
  return currentLang() === 'vi'
    ? format(inCity(at), 'EEEEEE dd/MM', { locale: vi })
    : format(inCity(at), 'EEE d MMM', { locale: enGB });
}

/** "Today", "Tomorrow" or the date. Always the date on a device whose own today is another day. */
export function cityDay(at: Moment, now = Date.now()): string {
  if (new Date(now).getDate() !== inCity(now).getDate()) return cityDate(at);
  const daysAhead = (cityDayStart(new Date(at).getTime()) - cityDayStart(now)) / TIMINGS.dayMs;
  return [t`Today`, t`Tomorrow`][daysAhead] ?? cityDate(at);
}

/** "09:00–10:00". */
export function windowHours(deliverAt: Moment): string {
  return `${cityTime(deliverAt)}–${cityTime(new Date(deliverAt).getTime() + TIMINGS.windowMs)}`;
}

/** "Tomorrow, 09:00–10:00" or "Sat 9 Jan, 09:00–10:00", and that it is city time on a device in another zone. */
export function windowWords(deliverAt: Moment): string {
  const when = `${cityDay(deliverAt)}, ${windowHours(deliverAt)}`;
  return isAwayFromCity(deliverAt) ? t`${when} (Vietnam time)` : when;
}
