import { formatMoney } from '@errand/core';
import type { Locator, Page } from 'playwright-core';
import { expect } from 'vitest';

import type { Person } from './person';

export function dong(amount: number): string {
  return formatMoney(amount, 'en');
}

export function sheet({ page }: Person, title: string): Locator {
  return page.getByRole('dialog', { name: title, exact: true });
}

export function radio({ page }: Person, name: RegExp): Locator {
  return page.getByRole('radio', { name });
}

/** In an open place sheet. */
export async function searchPlace(
  person: Person,
  words: string,
  name: string | RegExp = words,
): Promise<void> {
  await person.field('Search for a place or address').fill(words);
  // Recent places give way to the results.
  const sheet = person.page.getByRole('dialog').last();
  await sheet.getByText(/Use my current location|Location is off/).waitFor({ state: 'detached' });
  await sheet.getByRole('button', { name }).first().click();
}

/** Also where the stop has a place already, as a remembered pick-up does. */
export async function choosePlace(
  person: Person,
  question: string,
  words: string,
  name?: RegExp,
): Promise<void> {
  await person.page.getByRole('button', { name: question }).first().click();
  const another = person.button('Another place');
  const search = person.field('Search for a place or address');
  await another.or(search).first().waitFor();
  if (!(await search.isVisible())) await another.click();
  await searchPlace(person, words, name);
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

/** Waits until the browser holds the whole app, and the query cache has been written. */
export async function readyForOffline({ page }: Person): Promise<void> {
  await page.evaluate('window.allowOfflineCopy()');
  await expect
    .poll(() => page.evaluate('navigator.serviceWorker.controller !== null'), { timeout: 60_000 })
    .toBe(true);
  await page.waitForTimeout(1500);
}

/** Records whether the words are ever on the page, however briefly. */
export async function watchFor(page: Page, words: RegExp): Promise<() => Promise<boolean>> {
  await page.evaluate(`{
    const look = () => { window.sawWords ||= ${words}.test(document.body.innerText) };
    new MutationObserver(look).observe(document.body, { childList: true, subtree: true, characterData: true });
    look();
  }`);
  return () => page.evaluate<boolean>('window.sawWords');
}
