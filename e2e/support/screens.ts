import { formatMoney, type Order, type Page, type Product } from '@errand/core';
import type { Locator } from 'playwright-core';
import { expect } from 'vitest';

import type { Account } from './api';
import type { Person } from './person';
import { rideTo } from './rides';

export function dong(amount: number): string {
  return formatMoney(amount, 'en');
}

export async function findProduct({ api }: Account, q: string): Promise<Product> {
  const [product] = (await api.get<Page<Product>>(`/products?q=${encodeURIComponent(q)}`)).items;
  if (!product) throw new Error(`No product matches ${q}.`);
  return product;
}

/** Through the API: an order to collect 200,000, delivered with what the courier really got. */
export async function collectedOrder(
  customer: Account,
  courier: Account,
  collectedAmount: number,
): Promise<Order> {
  const order = await customer.api.order({ type: 'collect', collectAmount: 200_000 });
  await courier.api.accept(order);
  await rideTo(courier, order, 'delivering');
  return rideTo(courier, order, 'delivered', { collectedAmount });
}

export function sheet({ page }: Person, title: string): Locator {
  return page.getByRole('dialog', { name: title, exact: true });
}

export async function choosePlace(person: Person, words: string, result: RegExp): Promise<void> {
  await person.tap('Choose a place');
  await person.field('Search for a place or address').fill(words);
  await person.button(result).first().click();
}

/** Fails where anything outside a sideways scroller reaches past the edge of the window. */
export async function fitsWindow({ page }: Person): Promise<void> {
  const spilled =
    await page.evaluate(`[...document.querySelectorAll('#root *, [role=dialog] *')].filter((node) => {
    const { right, width } = node.getBoundingClientRect();
    if (!node.checkVisibility() || width === 0 || right <= innerWidth + 1) return false;
    for (let outer = node; outer; outer = outer.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(outer);
      if (overflowX === 'auto' && overflowY === 'hidden') return false;
    }
    return true;
  }).map((node) => node.textContent)`);
  expect(spilled).toEqual([]);
}
