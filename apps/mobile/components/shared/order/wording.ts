import {
  nameIn,
  orderCode,
  situationOf,
  type Order,
  type OrderStatus,
  type OrderType,
  type Stop,
} from '@errand/core';
import { t } from '@lingui/core/macro';

import { currentLang } from '@/lib/i18n';
import { SERVICE_LOOKS } from '@/lib/services';

import { missedStops } from './attention';

export function shortCode(id: string): string {
  return `#${orderCode(id)}`;
}

/** An order, or a request for one. */
interface Titled {
  type: OrderType;
  stops: (Pick<Stop, 'kind' | 'contactName' | 'placeName' | 'parcelId'> & { id?: string })[];
  gift?: { to?: string };
}

function andMore(first: string, count: number): string {
  return count > 1 ? `${first} +${count - 1}` : first;
}

export function orderTitle({ type, stops, gift }: Titled): string {
  const doors = stops.filter(({ kind, id, parcelId }) => kind === 'dropoff' && parcelId === id);
  const shops = stops.filter(({ kind }) => kind === 'buy');
  const receiver = doors[0]?.contactName || gift?.to || doors[0]?.placeName;
  if (!receiver) return SERVICE_LOOKS[type].name();
  return SERVICE_LOOKS[type].orderTitle({
    receiver: andMore(receiver, doors.length),
    store: andMore(shops[0]?.contactName || shops[0]?.placeName || '', shops.length),
  });
}

/** A stop's address, or why there is none to show. */
export function placeOf({ placeName }: Pick<Stop, 'placeName'>): string {
  return placeName ?? t`The address that the receiver chooses`;
}

/** Who is at a stop and where, on one line. */
export function whoAndWhere(stop: Stop): string {
  const { contactName } = stop;
  const place = placeOf(stop);
  return contactName && !place.startsWith(contactName) ? `${contactName} · ${place}` : place;
}

export function itemLabel(item: { name: string; nameEn?: string; qty: number }): string {
  return `${nameIn(currentLang(), item)} ×\u00a0${item.qty}`;
}

/** Without a type, as in a filter, the wording suits every service. */
export function statusLabel(status: OrderStatus, type?: OrderType): string {
  return {
    draft: t`Not paid yet`,
    scheduled: t`Scheduled`,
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

/** Where an order stands, in the few words of a badge. Every party reads the same. */
export function situationLabel(order: Order): string {
  switch (situationOf(order)) {
    case 'paying':
      return t`Checking payment`;
    case 'awaiting_address':
      return t`Waiting for an address`;
    case 'price_asked':
      return t`Price needs approval`;
    case 'held':
      return t`Can't deliver`;
    case 'with_operator':
      return t`With an operator`;
    case 'returning':
      return t`On the way back`;
    case 'silent':
      return t`Courier out of contact`;
    case 'returned':
      return t`Not delivered`;
    case 'no_courier':
      return t`No courier found`;
    case 'delivered':
      return missedStops(order).length > 0 ? t`Partly delivered` : t`Delivered`;
    default:
      return statusLabel(order.status, order.type);
  }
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
