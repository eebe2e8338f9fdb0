import { expect, test } from 'vitest';

import { PHONES } from './support/api';
import { startJourney } from './support/journey';
import type { Person } from './support/person';
import { choosePlace, searchPlace } from './support/screens';
import { enterReceiver, startDelivery } from './support/wizard';

async function openHome(): Promise<Person> {
  const journey = await startJourney();
  return journey.open({ as: await journey.api.signIn(PHONES.customer) });
}

async function holdsUnseen(person: Person, words: string | RegExp): Promise<void> {
  await person.page.getByText(words).first().waitFor({ state: 'attached' });
  expect(await person.text(words).count()).toBe(0);
}

test('a tab that was never opened still opens offline, and recovers with the connection', async () => {
  const customer = await openHome();
  await customer.sees('Send a gift');

  await customer.setOffline(true);
  await customer.openTab('Wallet');
  await customer.sees('You are offline.');
  await customer.sees('No connection');

  await customer.setOffline(false);
  await customer.sees('Top-up');
  expect(await customer.text('You are offline.').count()).toBe(0);
});

test("the wizard, made ready in the background, opens at the wanted step and follows the browser's history", async () => {
  const customer = await openHome();
  const { page } = customer;
  await holdsUnseen(customer, 'Choose a gift');
  expect(await customer.button('Continue').count()).toBe(0);
  expect(new URL(page.url()).pathname).toBe('/');

  await customer.tap('Send a gift');
  await customer.sees('Choose a gift');
  await holdsUnseen(customer, 'Receiver and note');
  await page.goBack();
  await customer.stopsSeeing('Choose a gift');
  await holdsUnseen(customer, 'Your package');
  await page.goForward();
  await customer.sees('Choose a gift');
  await page.goBack();
  await customer.tap('Deliver');
  await customer.field('Weight').waitFor();
});

test('a step that was made ready takes the theme of the moment when it is opened', async () => {
  const customer = await openHome();
  await holdsUnseen(customer, 'Your package');
  const colourOfBack = () =>
    customer
      .button('Back')
      .locator('[aria-hidden]')
      .evaluate((icon) => icon.style.color);

  await customer.page.emulateMedia({ colorScheme: 'dark' });
  await customer.tap('Deliver');
  const prepared = await colourOfBack();
  await customer.page.reload();
  expect(prepared).toBe(await colourOfBack());
});

test('Review, made ready for one route, never paints that price for another', async () => {
  const customer = await openHome();
  const { page } = customer;
  await startDelivery(customer);
  await choosePlace(customer, 'Pick up where?', 'Chợ Bến Thành');
  await enterReceiver(customer);
  await holdsUnseen(customer, /^Find courier · 20,000/);

  // While the new price is on its way, the hidden Review is not drawn again.
  let answerQuotes;
  const answered = new Promise((resolve) => (answerQuotes = resolve));
  await page.route('**/api/quotes', (route) => answered.then(() => route.continue()));
  await customer.tap(/^Deliver where\?/);
  await searchPlace(customer, 'Đại học Bách Khoa');
  await holdsUnseen(customer, /^Find courier · 20,000/);

  await page.evaluate(`window.painted = new Set();
    (function record() {
      for (const [label] of document.body.innerText.matchAll(/Find courier.*/g)) painted.add(label);
      requestAnimationFrame(record);
    })()`);
  await customer.tap('Review');
  await page.waitForFunction('painted.size > 0');
  answerQuotes();
  await customer.sees(/^Find courier · /);
  expect(await page.evaluate('[...painted].join()')).not.toContain('20,000');
});
