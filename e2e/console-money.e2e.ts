import type { Order, Wallet } from '@errand/core';
import { expect, test } from 'vitest';

import { PHONES } from './support/api';
import { paidByWallet, signInBoth } from './support/customers';
import { startJourney } from './support/journey';
import { collectedOrder, rideTo } from './support/rides';
import { dong, sheet } from './support/screens';

const SAMPLE_BALANCE = 2_000_000;

async function startConsole() {
  const journey = await startJourney();
  const people = await signInBoth(journey);
  const operator = await journey.api.signIn(PHONES.operator);
  const wallet = () => people.customer.api.get<Wallet>('/wallet');
  return { journey, operator, wallet, ...people };
}

test('check 8: collected cash is held, the operator returns it, and the wallet shows +200,000', async () => {
  const { journey, operator, customer, courier, wallet } = await startConsole();
  const order = await collectedOrder(customer, courier, 200_000);
  expect(order.settlement).toMatchObject({ status: 'held', amount: 200_000 });
  const owner = await journey.open({ as: customer, path: '/wallet' });
  await owner.sees(dong(SAMPLE_BALANCE));

  const p = await journey.open({ as: operator });
  await p.button(/^1\s*Unsettled cash/).waitFor();
  await p.checkScreen('console');
  await p.tap(/Unsettled cash/);
  await p.sees('Held');
  await p.checkScreen('console-cash');
  await p.tap('Return the cash');
  await p.checkScreen('console-return');
  await p.tap('Mark returned');
  await p.sees('No cash is waiting');

  await owner.button(/^Collected cash.*\+200,000\s₫/).waitFor();
  await owner.sees(dong(SAMPLE_BALANCE + 200_000));
  expect((await wallet()).items[0]).toMatchObject({
    kind: 'collection_return',
    amount: 200_000,
    status: 'done',
  });
  await p.tap('Returned');
  await p.sees('Returned to the wallet');
});

test('a disputed collection needs its confirmed amount, and handing it over credits no wallet', async () => {
  const { journey, operator, customer, courier, wallet } = await startConsole();
  const { id } = await collectedOrder(customer, courier, 150_000);
  const p = await journey.open({ as: operator, path: '/operator/cash' });
  await p.sees('Disputed');
  await p.tap('Return the cash');
  await p.tap('Mark returned');
  await p.sees('Enter whole dong');
  await p.field('Confirmed amount').fill('250.000');
  await p.sees(`Enter an amount from ${dong(0)} to ${dong(200_000)}.`);
  await p.checkScreen('console-disputed');
  await p.field('Confirmed amount').fill('180.000');
  await p.page.getByRole('radio', { name: 'Handed over in person' }).click();
  await p.tap('Mark returned');
  await p.sees('No cash is waiting');

  expect((await customer.api.get<Order>(`/orders/${id}`)).settlement).toMatchObject({
    status: 'returned',
    via: 'in_person',
    amount: 180_000,
  });
  expect((await wallet()).balance).toBe(SAMPLE_BALANCE);
});

test('an operator finds a flagged order, cancels it after pickup with a lower refund, and resolves it', async () => {
  const { journey, operator, customer, courier, wallet } = await startConsole();
  const order = await paidByWallet(customer, await customer.api.order({ paymentMethod: 'wallet' }));
  await rideTo(courier, await courier.api.accept(order), 'delivering');
  await courier.api.post(`/orders/${order.id}/problem`, { reason: 'Nobody answers', cantDeliver: true });
  await customer.api.order({ type: 'collect', collectAmount: 50_000 });

  const p = await journey.open({ as: operator });
  await p.openTab('Orders');
  await p.sees('Cash from Mẹ');
  await p.checkScreen('console-orders');
  await p.tap('Filter');
  await p.tap('Cash collection');
  await p.checkScreen('console-filter');
  await p.tap('Show orders');
  await p.stopsSeeing('Parcel for Mẹ');
  await p.tap('Cash collection');
  await p.tap('Flagged');
  await p.stopsSeeing('Cash from Mẹ');
  await p.tap(/^Parcel for Mẹ/);
  await p.sees('Nobody answers');
  await p.checkScreen('console-order');

  await p.tap('Cancel order');
  await p.field('Lower refund').fill('5.000');
  await p.tap('Cancel and tell the customer');
  await p.sees('Fill this in.');
  await p.checkScreen('console-cancel');
  await p.field('Reason').fill('The trip was made');
  await p.tap('Cancel and tell the customer');
  await p.sees('Refunded to the wallet');
  expect((await wallet()).balance).toBe(SAMPLE_BALANCE - order.total + 5_000);

  await p.tap('Mark resolved');
  await p.checkScreen('console-resolve');
  await p.tap('Clear the flag');
  await p.button('Mark resolved').waitFor({ state: 'detached' });
  await p.tap('Back');
  await p.sees('No orders here');
});

test("a courier's refused step reaches the operator as a dispute, with its photo", async () => {
  const { journey, operator, customer, courier } = await startConsole();
  const order = await courier.api.accept(
    await customer.api.order({ type: 'collect', collectAmount: 200_000 }),
  );
  await rideTo(courier, order, 'delivering');
  await operator.api.post(`/orders/${order.id}/cancel`);
  const step = { status: 'delivered', photoId: await courier.api.uploadPhoto(), collectedAmount: 200_000 };
  await expect(courier.api.post(`/orders/${order.id}/status`, step)).rejects.toThrow('409');

  const p = await journey.open({ as: operator, path: `/operator/orders/${order.id}` });
  await p.sees(`The courier says they collected ${dong(200_000)}`);
  await p.checkScreen('console-dispute');
  await p.tap("The courier's photo");
  const photo = sheet(p, "The courier's photo").getByRole('img', { name: "The courier's photo" });
  await expect
    .poll(() => photo.evaluate((image) => image.naturalWidth), { timeout: 15_000 })
    .toBeGreaterThan(0);

  await p.page.keyboard.press('Escape');
  await p.tap('Book this amount');
  await p.checkScreen('console-book');
  await p.tap('Book it');
  await p.button('Return the cash').waitFor();
  expect((await customer.api.get<Order>(`/orders/${order.id}`)).settlement?.amount).toBe(200_000);
});

test("a courier's account is settled only at the figure that the operator saw", async () => {
  const { journey, operator, customer, courier } = await startConsole();
  async function earnFee() {
    const order = await paidByWallet(customer, await customer.api.order({ paymentMethod: 'wallet' }));
    return (await rideTo(courier, await courier.api.accept(order), 'delivered')).fee;
  }
  const fee = await earnFee();
  const p = await journey.open({ as: operator });
  await p.tap(/^Couriers' accounts/);
  await p.button(/^Minh.*Errand owes the courier/).waitFor();
  await p.checkScreen('console-couriers');
  await p.tap(/^Minh/);
  await p.sees('Fee earned');
  await p.checkScreen('console-ledger');
  await p.tap('Mark settled');
  await p.checkScreen('console-settle');

  await earnFee();
  await p.tap('Yes, it is settled');
  await p.sees('The account has changed.');
  expect(await courier.api.get('/couriers/account')).toMatchObject({ net: -2 * fee });
  await p.sees(dong(2 * fee));
  await p.tap('Mark settled');
  await p.tap('Yes, it is settled');
  await p.sees('Everyone is settled');
  expect(await courier.api.get('/couriers/account')).toMatchObject({ net: 0 });
});

test('a payout whose reply is lost is made once, though it is repeated after a restart', async () => {
  const { journey, operator, wallet } = await startConsole();
  const p = await journey.open({ as: operator, path: '/operator/people' });
  async function payOut() {
    await p.field('Name, phone or e-mail').fill('090 000 0004');
    await p.stopsSeeing('Minh');
    await p.tap(/^Lan/);
    await p.tap('Record a payout');
    await p.field('Amount').fill('300.000');
    await p.field('Reference').fill('VCB 0042');
    await p.tap('Take it off the wallet');
  }
  await p.page.context().route('**/payout', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await payOut();
  await p.sees('Errand cannot be reached');
  await p.checkScreen('console-payout');
  expect((await wallet()).balance).toBe(SAMPLE_BALANCE - 300_000);

  await p.page.reload();
  await payOut();
  await p.sees('Payout recorded');
  expect((await wallet()).balance).toBe(SAMPLE_BALANCE - 300_000);

  await payOut();
  await expect.poll(async () => (await wallet()).balance, { timeout: 15_000 }).toBe(SAMPLE_BALANCE - 600_000);
});
