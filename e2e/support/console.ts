import type { Wallet } from '@errand/core';

import { PHONES, type Account } from './api';
import { signInBoth } from './customers';
import { startJourney, type Journey } from './journey';
import type { Person } from './person';

export const SAMPLE_BALANCE = 2_000_000;

const DESK = { width: 1280, height: 800 };

type Cast = Record<'operator' | 'customer' | 'courier', Account>;

export async function startConsole(): Promise<Cast & { journey: Journey; wallet: () => Promise<Wallet> }> {
  const journey = await startJourney();
  const people = await signInBoth(journey);
  const operator = await journey.api.signIn(PHONES.operator);
  return { journey, operator, wallet: () => people.customer.api.get('/wallet'), ...people };
}

/** Checks the screen as it is, and again at a desk's width. */
export async function checkAtBothWidths(person: Person, name: string): Promise<void> {
  const phone = person.page.viewportSize()!;
  await person.checkScreen(name);
  await person.page.setViewportSize(DESK);
  await person.checkScreen(`${name}-desk`);
  await person.page.setViewportSize(phone);
}

/** The server gets the next such request, and the page never hears back. */
export async function loseNextReply({ page }: Person, path: string): Promise<void> {
  await page.context().route(`**${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}
