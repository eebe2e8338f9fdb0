import { formatMoney, inCity, type Lang } from '@errand/core';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { vi } from 'date-fns/locale/vi';

import { useLang } from './i18n';

type Moment = string | number | Date;

interface Formats {
  money: (amount: number) => string;
  decimal: (value: number) => string;
  distance: (metres: number) => string;
  time: (at: Moment) => string;
  date: (at: Moment) => string;
  dateTime: (at: Moment) => string;
}

/** Whether the device's clock reads differently from the city's. */
export function isAwayFromCity(at: Moment = Date.now()): boolean {
  return new Date(at).getTimezoneOffset() !== cityClock(at).getTimezoneOffset();
}

function cityClock(at: Moment): Date {
  return inCity(new Date(at).getTime());
}

/** Dates and times are the city's. A device in another zone is told so. */
export function formatsFor(lang: Lang): Formats {
  const locale = lang === 'vi' ? vi : enGB;
  const day = lang === 'vi' ? 'dd/MM/yyyy' : 'd MMM yyyy';
  const decimal = (value: number): string => String(value).replace('.', lang === 'vi' ? ',' : '.');
  const zone = (at: Moment): string => (isAwayFromCity(at) ? '\u00a0(VN)' : '');
  return {
    money: (amount) => formatMoney(amount, lang),
    decimal,
    distance: (metres) =>
      metres < 995
        ? `${Math.round(metres / 10) * 10}\u00a0m`
        : `${decimal(Math.round(metres / 100) / 10)}\u00a0km`,
    time: (at) => format(cityClock(at), 'HH:mm') + zone(at),
    date: (at) => format(cityClock(at), day, { locale }),
    dateTime: (at) => format(cityClock(at), `${day}, HH:mm`, { locale }) + zone(at),
  };
}

const formats = { vi: formatsFor('vi'), en: formatsFor('en') };

export function useFormat(): Formats {
  return formats[useLang()];
}
