import type { Page, SavedCard } from '@errand/core';
import { expect, test } from 'vitest';

import { balanceOf, ordersOf } from './support/customers';
import { startJourney } from './support/journey';
import { bankPageAfter, EMPTY_WALLET, reviewGift } from './support/paying';
import type { Person } from './support/person';
import { radio, watchFor } from './support/screens';
import { goTo } from './support/tracking';
import { FIND_COURIER, startGift, TEA, trackedOrder } from './support/wizard';

/** The server does the work, and the network goes before its reply. */
function dropAfter(person: Person, path: string) {
  return person.page.route(
    `**/api${path}`,
    async (route) => {
      await route.fetch();
      await person.setOffline(true);
      await route.abort();
    },
    { times: 1 },
  );
}

test("paying another way voids the bank's page, and a double tap on Top up does one thing", async () => {
  const { p, customer } = await reviewGift(EMPTY_WALLET);
  await p.tap('Bank confirms');
  const oldPage = await bankPageAfter(p, FIND_COURIER);
  await p.tap('Pay another way');
  await radio(p, /^Wallet/).click();
  await p.tap('Top up and carry on');
  await p.tap('Succeeds');
  await p.settle();
  const box = (await p.button(/^Top up 270,000/).boundingBox())!;
  for (const _ of [1, 2])
    await p.page.mouse.click(box.x + box.width / 2, box.y + box.height / 2, { delay: 100 });
  await p.sees('Your wallet is topped up');
  await p.settle();
  expect([await balanceOf(customer), (await ordersOf(customer))[0]?.status]).toEqual([270_000, 'draft']);

  await p.tap(FIND_COURIER);
  const order = await trackedOrder(p, customer);
  await oldPage.getByRole('button', { name: /Approve/ }).click();
  await oldPage.getByText('Payment not made').waitFor();
  expect(await ordersOf(customer)).toMatchObject([{ id: order.id, receipt: [{ method: 'wallet' }] }]);
  expect([await balanceOf(customer), await p.text('Checking payment').count()]).toEqual([0, 0]);
});

test("the gateway's page pays the gift that Review shows, though it was edited since, and after the draft's 30 minutes", async () => {
  const { journey, p, customer } = await reviewGift(EMPTY_WALLET);
  await p.tap('Declined');
  await p.tap(FIND_COURIER);
  await p.sees('Your card was declined');
  await journey.advanceClock(25 * 60_000);
  await radio(p, /^Payment page/).click();
  await p.checkScreen('pay-choices');
  const page = await bankPageAfter(p, FIND_COURIER);

  await p.tap('Back');
  await p.field("Receiver's name").fill('Dì Ba');
  await p.tap('Back');
  await p.tap(`One more ${TEA}`);
  await p.tap('Continue');
  await p.tap('Review');
  await p.sees('Your last changes are not in this payment');
  await p.sees(/^270,000/);
  expect(await p.text(/500,000|Dì Ba/).count()).toBe(0);
  await p.checkScreen('pay-edited');

  await journey.advanceClock(6 * 60_000);
  await page.getByRole('button', { name: /Approve/ }).click();
  expect(await trackedOrder(p, customer)).toMatchObject({ total: 270_000, receipt: [{ method: 'card' }] });
  expect(await balanceOf(customer)).toBe(0);
});

test('a digit can be corrected, a lost network says Checking payment, and the saved card is chosen next time', async () => {
  const { p, customer } = await reviewGift(EMPTY_WALLET);
  async function correct(label: string, typed: string, caret: number, digit: string) {
    const field = p.field(label);
    await field.pressSequentially(typed);
    for (const key of ['Home', ...Array(caret).fill('ArrowRight'), 'Backspace', digit])
      await field.press(key);
    return field.evaluate((input) => [input.value, input.selectionStart]);
  }
  expect(await correct('Card number', '4242494242424242', 7, '2')).toEqual(['4242 4242 4242 4242', 7]);
  expect(await correct('Expiry', '1190', 2, '2')).toEqual(['12/90', 2]);
  await p.field('Security code').fill('123');
  await p.page.getByRole('switch', { name: /Save this card/ }).click();

  const denied = await watchFor(p.page, /Nothing (has been|was) charged|needs a connection/);
  await dropAfter(p, '/payments');
  await p.tap(FIND_COURIER);
  await p.sees('Checking payment');
  await p.sees('It may have gone through');
  await p.setOffline(false);
  expect((await trackedOrder(p, customer)).receipt).toHaveLength(1);
  expect(await denied()).toBe(false);

  await goTo(p, '/');
  await startGift(p);
  await p.tap('Review');
  await expect.poll(() => radio(p, /Visa ending 4242/).getAttribute('aria-checked')).toBe('true');
  await p.button(/^Find courier · /).click({ trial: true });
  const [card] = (await customer.api.get<Page<SavedCard>>('/me/cards')).items;
  await customer.api.send('DELETE', `/me/cards/${card?.id}`);
  await p.tap(FIND_COURIER);
  await p.sees('That card is no longer saved');
  await radio(p, /Visa ending 4242/).waitFor({ state: 'detached' });
});

test('a top-up whose reply was lost never stands in for the next one', async () => {
  const journey = await startJourney();
  const customer = await journey.api.signIn(EMPTY_WALLET);
  const p = await journey.open({ as: customer, path: '/wallet' });
  async function topUpWith(card: string) {
    await p.tap(/^200,000/);
    await p.tap(card);
    await p.tap(/^Top up 200,000/);
  }
  await p.tap('Top up');
  await p.page.route('**/api/wallet/topup', (route) => route.abort(), { times: 1 });
  await topUpWith('Succeeds');
  await p.sees('The payment did not go through');

  await dropAfter(p, '/wallet/topup');
  await topUpWith('Declined');
  await p.sees('Checking payment');
  await p.setOffline(false);
  await p.sees('Your card was declined');

  await dropAfter(p, '/wallet/topup');
  await topUpWith('Succeeds');
  await p.sees('Checking payment');
  expect(await balanceOf(customer)).toBe(200_000);
  await p.tap('Close');
  await journey.advanceClock(3 * 24 * 60 * 60_000);
  const claimed = await watchFor(p.page, /Your wallet is topped up/);
  await p.tap('Top up');
  await p.sees('Checking payment');
  await p.setOffline(false);
  await p.sees(/Your earlier top-up of 200,000\s₫ is in your wallet/);
  expect(await claimed()).toBe(false);
  await topUpWith('Succeeds');
  await p.sees('Your wallet is topped up');
  expect(await balanceOf(customer)).toBe(400_000);
});
