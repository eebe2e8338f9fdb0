import { SANDBOX_CARDS } from '@errand/core';
import { expect, test } from 'vitest';

import { PHONES } from './support/api';
import { balanceOf, ordersOf } from './support/customers';
import { bankPageAfter, EMPTY_WALLET, reviewGift } from './support/paying';
import { radio, searchPlace, watchFor } from './support/screens';
import { FIND_COURIER, TEA, trackedOrder } from './support/wizard';

test('editing a gift after a declined card discards its draft, and a saved card pays the new one and can be removed', async () => {
  const card = { number: SANDBOX_CARDS.succeeds, expMonth: 12, expYear: 2099, cvc: '123', save: true };
  const { p, customer } = await reviewGift(PHONES.customer, ({ api }) =>
    api.post('/wallet/topup', { amount: 10_000, card }),
  );
  await radio(p, /Another card/).click();
  await p.tap('Declined');
  await p.tap(FIND_COURIER);
  await p.sees('Your card was declined');
  await radio(p, /^Wallet/).click();
  await p.stopsSeeing('Your card was declined');
  await p.tap('Back');
  await p.field('Note (optional)').fill('Suýt quên lời chúc');
  await p.tap('Review');
  await radio(p, /Visa ending 4242/).click();
  await p.tap(FIND_COURIER);
  await trackedOrder(p, customer);
  expect(await ordersOf(customer)).toMatchObject([
    { status: 'searching', note: 'Suýt quên lời chúc' },
    { status: 'cancelled' },
  ]);

  await p.page.goto('/profile');
  await p.tap('Remove Visa ending 4242');
  await p.tap('Remove card');
  await p.stopsSeeing('Saved cards');
  expect(await customer.api.get('/me/cards')).toMatchObject({ items: [] });
});

test('a charge whose reply is lost is checked, settles by itself, and is made once for three taps', async () => {
  const { p, customer } = await reviewGift(PHONES.customer);
  await radio(p, /Card/).click();
  await p.tap('Reply lost');
  const denied = await watchFor(p.page, /Nothing (has been|was) charged/);
  await p.button(FIND_COURIER).evaluate((button) => [button.click(), button.click(), button.click()]);
  await p.sees('Checking payment');
  expect((await trackedOrder(p, customer)).receipt).toMatchObject([{ method: 'card', amount: 270_000 }]);
  expect(await ordersOf(customer)).toHaveLength(1);
  expect(await denied()).toBe(false);
});

test("the bank's page declines once, then confirms a payment that was pending across a reload", async () => {
  const { p, customer } = await reviewGift(PHONES.customer);
  await radio(p, /Card/).click();
  await p.tap('Bank confirms');
  const first = await bankPageAfter(p, FIND_COURIER);
  await first.getByRole('button', { name: /Decline/ }).click();
  await first.getByText('Payment not made').waitFor();
  await first.close();
  await p.sees('Your bank did not confirm the payment');

  await (await bankPageAfter(p, FIND_COURIER)).close();
  await p.page.reload();
  await p.sees('Checking payment');
  await p.checkScreen('gift-checking');
  await (await bankPageAfter(p, "Open the bank's page")).getByRole('button', { name: /Approve/ }).click();
  expect((await trackedOrder(p, customer)).receipt).toHaveLength(1);
  expect(await ordersOf(customer)).toHaveLength(1);
});

test('a wallet payment and a top-up whose replies are lost each move the money once', async () => {
  const { p, customer } = await reviewGift(EMPTY_WALLET);
  for (const path of ['**/api/wallet/topup', '**/api/payments'])
    await p.page.route(path, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await radio(p, /Wallet/).click();
  await p.tap('Top up and carry on');
  await p.tap(/^500,000/);
  await p.tap('Succeeds');
  await p.tap(/^Top up 500,000/);
  await p.sees('Your wallet is topped up');
  await p.tap(FIND_COURIER);
  await trackedOrder(p, customer);
  expect(await balanceOf(customer)).toBe(230_000);
});

test('two tabs that send one draft in the same instant make one order, paid once', async () => {
  // Neither hears of the other's tap, as when both come before the browser has passed it on.
  const { p, customer } = await reviewGift(PHONES.customer, (_customer, { page }) =>
    page.context().addInitScript("addEventListener('storage', (event) => event.stopImmediatePropagation())"),
  );
  const other = await p.page.context().newPage();
  await other.goto(p.page.url());
  const buttons = [p.page, other].map((tab) => tab.getByRole('button', { name: /^Find courier · 270,000/ }));
  for (const button of buttons) await button.click({ trial: true });

  await Promise.all(buttons.map((button) => button.click()));
  const order = await trackedOrder(p, customer);
  await other.waitForURL(/\/order\/(?!new)/);
  expect(await ordersOf(customer)).toMatchObject([{ id: order.id }]);
  expect(await balanceOf(customer)).toBe(2_000_000 - 270_000);
});

test('no toast repeats what Find courier has just shown, and a top-up says when there is no connection', async () => {
  const { p, customer } = await reviewGift(PHONES.customer);
  const echoed = await watchFor(p.page, /did not go through|We are finding you/);
  await radio(p, /Card/).click();
  await p.tap('Declined');
  await p.tap(FIND_COURIER);
  await p.sees('Your card was declined');
  await p.tap('Succeeds');
  await p.tap(FIND_COURIER);
  await customer.api.post(`/orders/${(await trackedOrder(p, customer)).id}/cancel`);
  await p.sees(/is back in your wallet/);
  expect(await echoed()).toBe(false);

  await p.page.goto('/wallet');
  await p.tap('Top up');
  await p.field('Card number').waitFor();
  await p.setOffline(true);
  await p.sees('Payment needs a connection');
  await p.checkScreen('top-up-offline');
});

test('a server that takes no cards offers neither card nor top-up', async () => {
  const { p } = await reviewGift(EMPTY_WALLET, async ({ api }, { page }) => {
    const config = { ...(await api.get<object>('/config')), paymentMethods: ['wallet', 'cash'] };
    await page.route('**/api/config', (route) => route.fulfill({ json: config }));
  });
  await radio(p, /Wallet/).click();
  await p.sees('Choose cash for this order.');
  expect(await p.page.getByRole('radio').count()).toBe(2);
  expect(await p.button(/Top up/).count()).toBe(0);
});

test('an unpaid gift is turned to cash from its own page, and the wizard then starts afresh', async () => {
  const { p, customer } = await reviewGift(PHONES.customer);
  await radio(p, /Card/).click();
  await p.tap('Declined');
  await p.tap(FIND_COURIER);
  await p.sees('Your card was declined');
  await p.page.goto(`/order/${(await ordersOf(customer))[0]?.id}`);
  await p.tap(/^Pay 270,000/);
  await radio(p, /Cash/).click();
  await p.tap('Choose where you pay');
  await searchPlace(p, 'Ga Sài Gòn');
  await p.tap(/^Find courier · 285,000/);
  expect(await trackedOrder(p, customer)).toMatchObject({ paymentMethod: 'cash', total: 285_000 });

  await p.tap('Back');
  await p.tap('Send a gift');
  await p.button(`Add ${TEA}`).waitFor();
  expect(await p.button('Continue').isDisabled()).toBe(true);
});

test('a top-up that waits for the bank outlives a reload, and a payment that waits can be given up for another', async () => {
  const { p, customer } = await reviewGift(EMPTY_WALLET);
  await p.tap('Bank confirms');
  await (await bankPageAfter(p, FIND_COURIER)).close();
  await p.tap('Pay another way');
  await radio(p, /Wallet/).click();
  await p.tap('Top up and carry on');
  await p.tap('Bank confirms');
  await (await bankPageAfter(p, /^Top up 270,000/)).close();

  await p.page.reload();
  await p.tap('Top up and carry on');
  await (await bankPageAfter(p, "Open the bank's page")).getByRole('button', { name: /Approve/ }).click();
  await p.tap(FIND_COURIER);
  await trackedOrder(p, customer);
  expect(await ordersOf(customer)).toMatchObject([{ status: 'searching', paymentMethod: 'wallet' }]);
  expect(await balanceOf(customer)).toBe(0);
});

test('the toast after a top-up rises without letting the page scroll under the next tap', async () => {
  const { p } = await reviewGift(EMPTY_WALLET);
  await radio(p, /Wallet/).click();
  await p.tap('Top up and carry on');
  await p.tap('Succeeds');
  await p.page.evaluate(`window.overflow = 0;
    new MutationObserver(() => (overflow = Math.max(overflow, document.scrollingElement.scrollHeight - innerHeight)))
      .observe(document.body, { subtree: true, childList: true, attributes: true });`);
  await p.tap(/^Top up 270,000/);
  await p.page.getByRole('dialog').waitFor({ state: 'detached' });
  await p.sees('Your wallet is topped up');
  expect(await p.page.evaluate('overflow')).toBe(0);
});
