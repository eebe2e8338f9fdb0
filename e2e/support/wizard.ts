import type { Order, Page, Product, Wallet } from '@errand/core';
import type { Locator } from 'playwright-core';

import { RECEIVER, type Account } from './api';
import type { Person } from './person';

export const TEA = 'Da Lat oolong tea';
export const FIND_COURIER = /^Find courier/;

export function radio({ page }: Person, name: RegExp): Locator {
  return page.getByRole('radio', { name });
}

/** In an open place sheet. */
export async function searchPlace(person: Person, name: string): Promise<void> {
  await person.field('Search for a place or address').fill(name);
  // Recent places give way to the results.
  const sheet = person.page.getByRole('dialog').last();
  await sheet.getByText(/Use my current location|Location is off/).waitFor({ state: 'detached' });
  await sheet.getByRole('button', { name }).first().click();
}

export async function choosePlace(person: Person, question: string, name: string): Promise<void> {
  await person.tap(question);
  await searchPlace(person, name);
}

export async function enterReceiver(person: Person, place = 'Chợ Tân Định'): Promise<void> {
  await choosePlace(person, 'Deliver where?', place);
  await person.field("Receiver's name").fill(RECEIVER.contactName);
  await person.field("Receiver's phone").fill(RECEIVER.contactPhone);
}

/** From Home to the stops of a medium package. */
export async function startDelivery(person: Person): Promise<void> {
  await person.tap('Deliver');
  await radio(person, /Medium/).click();
  await person.field('Weight').fill('1,5');
  await person.tap('Continue');
}

export async function reviewDelivery(person: Person, from = 'Chợ Bến Thành', to?: string): Promise<void> {
  await startDelivery(person);
  await choosePlace(person, 'Pick up where?', from);
  await enterReceiver(person, to);
  await person.tap('Review');
}

/** From Home to the card of a gift of tea, with its receiver entered. */
export async function startGift(person: Person): Promise<void> {
  await person.tap('Send a gift');
  await person.tap(`Add ${TEA}`);
  await person.tap('Continue');
  await enterReceiver(person);
}

export async function typeCard(person: Person, number: string, cvc = '123'): Promise<void> {
  await person.field('Card number').fill(number);
  await person.field('Expiry').fill('1299');
  await person.field('Security code').fill(cvc);
}

export async function ordersOf({ api }: Account): Promise<Order[]> {
  return (await api.get<Page<Order>>('/orders')).items;
}

export async function balanceOf({ api }: Account): Promise<number> {
  return (await api.get<Wallet>('/wallet')).balance;
}

export async function productNamed({ api }: Account, name: string): Promise<Product> {
  const { items } = await api.get<Page<Product>>(`/products?q=${encodeURIComponent(name)}`);
  const product = items.find(({ nameEn }) => nameEn === name);
  if (!product) throw new Error(`The sample catalogue has no ${name}.`);
  return product;
}

/** Waits for the tracking page, and gives its order. */
export async function trackedOrder(person: Person, { api }: Account): Promise<Order> {
  await person.page.waitForURL(/\/order\/(?!new)[\w-]+$/);
  await person.sees('Finding a courier');
  return api.get(`/orders/${person.page.url().split('/').at(-1)}`);
}

/** Counts real clicks in the page from now on. */
export async function countTaps({ page }: Person): Promise<() => Promise<number>> {
  await page.evaluate("window.taps = 0; addEventListener('pointerdown', () => window.taps++, true)");
  return () => page.evaluate<number>('window.taps');
}
