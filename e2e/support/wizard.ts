import type { Order } from '@errand/core';

import { RECEIVER, type Account } from './api';
import type { Person } from './person';
import { choosePlace, radio } from './screens';

export const TEA = 'Da Lat oolong tea';
export const FIND_COURIER = /^Find courier/;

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

/** Waits for the tracking page, and gives its order. */
export async function trackedOrder(person: Person, { api }: Account): Promise<Order> {
  await person.page.waitForURL(/\/order\/(?!new)[\w-]+$/);
  await person.sees('Finding a courier');
  return api.get(`/orders/${person.page.url().split('/').at(-1)}`);
}

/** Counts real clicks in the page from now on. */
export async function countTaps({ page }: Person): Promise<() => Promise<number>> {
  // Playwright stops a press that would miss at the window, and tries again. Such a press never reaches the document.
  await page.evaluate("window.taps = 0; document.addEventListener('pointerdown', () => window.taps++, true)");
  return () => page.evaluate<number>('window.taps');
}
