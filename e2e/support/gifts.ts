import {
  cityDate,
  cityDayStart,
  inCity,
  TIMINGS,
  type Order,
  type Product,
  type ReceiverLink,
} from '@errand/core';

import type { Account, OrderChanges } from './api';
import { DROPOFF, oneGift, paidByWallet } from './customers';
import type { Person } from './person';

/** A gift of tea to Tân Định, paid by wallet, unless changed. */
export async function sendGift(customer: Account, changes: OrderChanges = {}): Promise<Order> {
  const gift = {
    type: 'gift',
    paymentMethod: 'wallet',
    stops: [DROPOFF],
    items: await oneGift(customer),
  } satisfies OrderChanges;
  return paidByWallet(customer, await customer.api.order({ ...gift, ...changes }));
}

export async function linkTo({ api }: Account, { id }: Order): Promise<string> {
  return (await api.post<ReceiverLink>(`/orders/${id}/link`)).url;
}

export async function shopLink({ api }: Account, { supplierId }: Product): Promise<string> {
  return (await api.get<ReceiverLink>(`/operator/suppliers/${supplierId}/link`)).url;
}

export function noteOn({ page }: Person): Promise<string> {
  return page.getByTestId('gift-note').filter({ visible: true }).innerText();
}

/** Nine in the morning, city time, on a Saturday far enough ahead to be named by its date. */
export function comingSaturday(): { nine: number; day: string } {
  const from = cityDayStart(Date.now()) + 3 * TIMINGS.dayMs;
  const nine = from + (6 - inCity(from).getDay()) * TIMINGS.dayMs + 9 * TIMINGS.windowMs;
  return { nine, day: cityDate(nine, 'en') };
}
