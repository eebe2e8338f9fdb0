import type { Order, Page, Product } from '@errand/core';
import { expect } from 'vitest';

import { PHONES, PLACES, RECEIVER, type Account } from './api';
import type { Journey } from './journey';
import type { Person } from './person';

export const DROPOFF = { kind: 'dropoff', ...PLACES.tanDinh, ...RECEIVER } as const;

export async function signInBoth({ api }: Journey): Promise<{ customer: Account; courier: Account }> {
  return { customer: await api.signIn(PHONES.customer), courier: await api.signIn(PHONES.courier) };
}

export async function oneGift({ api }: Account): Promise<{ productId: string; qty: number }[]> {
  const { items } = await api.get<Page<Product>>('/products?tags=gift&q=tea');
  return items.slice(0, 1).map(({ id }) => ({ productId: id, qty: 1 }));
}

export async function paidByWallet({ api }: Account, order: Order): Promise<Order> {
  await api.post('/payments', { orderId: order.id, method: 'wallet' });
  return order;
}

/** In an open step sheet. */
export async function confirmWithPhoto(courier: Person, confirm: string): Promise<void> {
  await courier.tap('Use a sample photo');
  await courier.button('Remove photo').waitFor();
  await courier.tap(confirm);
}

export async function takeCash(courier: Person): Promise<void> {
  await courier.tap(/^Record .* in cash$/);
  await courier.tap('I have the cash');
}

export async function pickUp(courier: Person): Promise<void> {
  await courier.tap('Mark picked up');
  await confirmWithPhoto(courier, 'Confirm pick-up');
}

export async function handOver(courier: Person): Promise<void> {
  await courier.tap('Mark delivered');
  await confirmWithPhoto(courier, 'Confirm delivery');
  await courier.sees('Job done');
}

/** Waits until the browser holds the whole app, and the query cache has been written. */
export async function readyForOffline({ page }: Person): Promise<void> {
  await expect
    .poll(() => page.evaluate('navigator.serviceWorker.controller !== null'), { timeout: 60_000 })
    .toBe(true);
  await page.waitForTimeout(1500);
}
