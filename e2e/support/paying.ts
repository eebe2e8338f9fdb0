import type { Page } from 'playwright-core';

import type { Account } from './api';
import { startJourney, type Journey } from './journey';
import type { Person } from './person';
import { startGift } from './wizard';

export const EMPTY_WALLET = '0912345678';

/** A customer at Review with a gift of tea. `prepare` runs before the app opens. */
export async function reviewGift(
  phone: string,
  prepare?: (customer: Account, person: Person) => Promise<unknown>,
): Promise<{ journey: Journey; p: Person; customer: Account }> {
  const journey = await startJourney();
  const customer = await journey.api.signIn(phone);
  const p = await journey.open({ as: customer, path: 'about:blank' });
  await prepare?.(customer, p);
  await p.page.goto('/');
  await startGift(p);
  await p.tap('Review');
  return { journey, p, customer };
}

export async function bankPageAfter(person: Person, button: string | RegExp): Promise<Page> {
  const [page] = await Promise.all([person.page.context().waitForEvent('page'), person.tap(button)]);
  return page;
}
