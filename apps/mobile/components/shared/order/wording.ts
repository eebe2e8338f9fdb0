import { nameIn, type OrderRequest, type OrderStatus, type OrderType } from '@errand/core';
import { t } from '@lingui/core/macro';

import { currentLang } from '@/lib/i18n';
import { SERVICE_LOOKS } from '@/lib/services';

/** Ids start with their time, so it is the end that tells two apart. */
export function shortCode(id: string): string {
  return `#${id.slice(-6).toUpperCase()}`;
}

export function orderTitle({ type, stops }: Pick<OrderRequest, 'type' | 'stops'>): string {
  const dropoff = stops.at(-1);
  const receiver = dropoff?.contactName || dropoff?.placeName || '';
  const shop = stops.find((stop) => stop.kind === 'buy');
  const store = shop?.contactName || shop?.placeName || '';
  return SERVICE_LOOKS[type].orderTitle({ receiver, store });
}

export function itemLabel(item: { name: string; nameEn?: string; qty: number }): string {
  return `${nameIn(currentLang(), item)} ×\u00a0${item.qty}`;
}

/** Without a type, as in a filter, the wording suits every service. */
export function statusLabel(status: OrderStatus, type?: OrderType): string {
  return {
    draft: t`Not paid yet`,
    searching: t`Finding a courier`,
    accepted: t`Courier accepted`,
    at_pickup: type ? SERVICE_LOOKS[type].atFirstStop() : t`At the pick-up`,
    picked_up: type ? SERVICE_LOOKS[type].goodsOnBoard() : t`Picked up`,
    delivering: t`On the way`,
    delivered: t`Delivered`,
    cancelled: t`Cancelled`,
    failed: t`Failed`,
  }[status];
}

/** Closer than this, a number of minutes would only be wrong. */
export const ARRIVING_S = 30;

export function etaMinutes(etaS: number): number {
  return Math.max(1, Math.round(etaS / 60));
}

/** `9:05` */
export function countdown(leftMs: number): string {
  const seconds = Math.max(0, Math.ceil(leftMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function ageWords(seconds: number): string {
  if (seconds < 2) return t`just now`;
  const minutes = Math.floor(seconds / 60);
  return seconds < 120 ? t`${seconds} s ago` : t`${minutes} min ago`;
}
