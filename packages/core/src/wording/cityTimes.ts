import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { vi } from 'date-fns/locale/vi';
import { TIMINGS } from '../limits';
import { inCity } from '../schedule';
import type { Lang } from '../text';

type Moment = string | number;

/** "09:00", on the city's clocks. */
export function cityTime(at: Moment): string {
  return format(inCity(at), 'HH:mm');
}

/** "Sat 9 Jan", on the city's calendar. */
export function cityDate(at: Moment, lang: Lang): string {
  return lang === 'vi'
    ? format(inCity(at), 'EEE, dd/MM', { locale: vi })
    : format(inCity(at), 'EEE d MMM', { locale: enGB });
}

/** "09:00–10:00". */
export function windowHours(deliverAt: Moment): string {
  return `${cityTime(deliverAt)}–${cityTime(new Date(deliverAt).getTime() + TIMINGS.windowMs)}`;
}
