import type { Order } from '@errand/core';
import type { Locator } from 'playwright-core';

import type { Account, OrderChanges } from './api';
import { paidByWallet } from './customers';
import type { Person } from './person';

export async function prepaid(customer: Account, changes: OrderChanges = {}): Promise<Order> {
  return paidByWallet(customer, await customer.api.order({ paymentMethod: 'wallet', ...changes }));
}

export function headline({ page }: Person, name: string | RegExp): Promise<void> {
  return page.getByRole('heading', { level: 1, name }).waitFor();
}

export function step({ page }: Person, words: string): Locator {
  return page.getByRole('list', { name: 'Timeline' }).getByRole('listitem').filter({ hasText: words });
}

/** Goes to another page as a tapped notification does, without the cost of loading the app again. */
export async function goTo({ page }: Person, path: string): Promise<void> {
  await page.evaluate(`history.pushState(null, '', '${path}'); dispatchEvent(new PopStateEvent('popstate'))`);
}

export function openOrder(person: Person, { id }: Order): Promise<void> {
  return goTo(person, `/order/${id}`);
}
