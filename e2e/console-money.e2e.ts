import type { Order } from '@errand/core';
import { expect, test } from 'vitest';

import { PLACES } from './support/api';
import { checkAtBothWidths, SAMPLE_BALANCE, startConsole } from './support/console';
import { paidByWallet } from './support/customers';
import { cantDeliver, collectedOrder, rideTo } from './support/rides';
import { dong, radio, searchPlace, sheet } from './support/screens';
import { goTo, prepaid } from './support/tracking';

test('check 8: collected cash is held, the operator returns it, and the wallet shows +200,000', async () => {
  const { journey, operator, customer, courier, wallet } = await startConsole();
  const order = await collectedOrder(customer, courier, 200_000);
  expect(order.settlement).toMatchObject({ status: 'held', amount: 200_000 });
  const owner = await journey.open({ as: customer, path: '/wallet' });
  await owner.sees(dong(SAMPLE_BALANCE));

  const p = await journey.open({ as: operator });
  await p.button(/^Collected cash is held.*200,000/).waitFor();
  await p.checkScreen('console');
  await p.tap(/^Collected cash\s*Held for/);
  await p.sees('Held');
  await p.checkScreen('console-cash');
  await p.tap('Return the cash');
  await p.checkScreen('console-return');
  await p.tap('Mark returned');
  await p.sees('No cash is waiting');

  await owner.button(/Collected cash.*\+200,000\s₫/).waitFor();
  await owner.sees(dong(SAMPLE_BALANCE + 200_000));
  expect((await wallet()).items[0]).toMatchObject({
    kind: 'collection_return',
    amount: 200_000,
    status: 'done',
  });
  await p.tap('Returned');
  await p.sees('Returned to the wallet');
});

test('a disputed collection is returned in part, later, and written off, and only the wallet part credits it', async () => {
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
  await p.field('Confirmed amount').fill('100.000');
  await radio(p, /^Handed over in person/).click();
  await p.tap('Mark returned');
  await p.sees(`${dong(50_000)} is not yet returned.`);
  expect((await wallet()).balance).toBe(SAMPLE_BALANCE);

  await p.tap('Return the cash');
  await p.field('Confirmed amount').fill('30k');
  await p.tap('Mark returned');
  await p.sees(`${dong(20_000)} is not yet returned.`);
  await p.tap('Return the cash');
  await radio(p, /^Written off/).click();
  await p.field('Confirmed amount').fill('20k');
  await p.tap('Write it off');
  await p.sees('No cash is waiting');

  expect((await customer.api.get<Order>(`/orders/${id}`)).settlement).toMatchObject({
    status: 'returned',
    via: 'written_off',
    left: 0,
  });
  expect((await wallet()).balance).toBe(SAMPLE_BALANCE + 30_000);
});

test('an operator finds a flagged order, cancels it after pickup with a lower refund, and resolves it', async () => {
  const { journey, operator, customer, courier, wallet } = await startConsole();
  const order = await paidByWallet(customer, await customer.api.order({ paymentMethod: 'wallet' }));
  await rideTo(courier, await courier.api.accept(order), 'delivering');
  await courier.api.post(`/orders/${order.id}/problem`, { reason: 'Nobody answers', cantDeliver: true });
  await customer.api.post(`/orders/${order.id}/problem`, { reason: 'Please call her' });
  await customer.api.order({ type: 'collect', collectAmount: 50_000 });

  const p = await journey.open({ as: operator });
  await p.openTab('Orders');
  await p.sees('Cash from Mẹ');
  await checkAtBothWidths(p, 'console-orders');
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
  await checkAtBothWidths(p, 'console-order');

  await p.tap('Cancel order');
  await p.field('Lower refund').fill('5.000');
  await p.tap('Cancel and tell the customer');
  await p.sees('Fill this in.');
  await p.checkScreen('console-cancel');
  await p.field('Reason').fill('The trip was made');
  await p.tap('Cancel and tell the customer');
  await p.sees('Refunded to the wallet');
  expect((await wallet()).balance).toBe(SAMPLE_BALANCE - order.total + 5_000);

  await p.tap('Say what became of them');
  await p.field('Reason').fill('The sender has it');
  await p.tap('Close the way back');
  await p.stopsSeeing('Goods are still to come back');

  await p.tap('Mark resolved');
  await p.field('Answer (optional)').fill('We called twice');
  await p.checkScreen('console-resolve');
  await p.tap('Resolve it');
  await p.sees('Answer: We called twice');
  await p.button('Mark resolved').waitFor({ state: 'detached' });
  await p.tap('Back');
  await p.sees('No orders here');
});

test("a courier's refused step reaches the operator as a claim, with its photo", async () => {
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
  await p.tap('Book the claim');
  await p.field('Reason').fill('The photo shows it');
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

  await goTo(p, `/operator/couriers/${courier.user.id}`);
  await p.page.getByRole('heading', { name: /^Minh/ }).waitFor();
  await p.tap('Adjust the account');
  await radio(p, /^In Errand's favour/).click();
  await p.field('Amount').fill('15k');
  await p.field('Reason').fill('A lost bag');
  await p.tap('Make the adjustment');
  await p.sees('Adjusted by an operator');
  expect(await courier.api.get('/couriers/account')).toMatchObject({ net: 15_000 });
});

test('an operator reads the messages, gives another address, and sees a distant hand-over', async () => {
  const { journey, operator, customer, courier } = await startConsole();
  const order = await rideTo(courier, await courier.api.accept(await prepaid(customer)), 'delivering');
  await courier.api.post(`/orders/${order.id}/messages`, { text: 'Cổng khoá rồi' });
  await cantDeliver(courier, order);
  const p = await journey.open({ as: operator, path: `/operator/orders/${order.id}` });
  await p.sees('Cổng khoá rồi');
  await p.tap('Another address');
  await searchPlace(p, 'Landmark 81');
  await p.sees(/Going there costs the customer .* more/);
  await p.tap('Tell them both');
  await p.sees('Next: another address');

  const step = { status: 'delivered', photoId: await courier.api.uploadPhoto(), position: PLACES.benThanh };
  await courier.api.post(`/orders/${order.id}/status`, step);
  await p.sees(/Handed over [\d.]+\skm from the pin/);

  const { net } = await courier.api.get<{ net: number }>('/couriers/account');
  for (const way of [/^They owe more/, /^They paid this order's courier/]) {
    await p.tap('Adjust the amount due');
    await radio(p, way).click();
    await p.field('Amount').fill('5k');
    await p.field('Reason').fill('Parking');
    await p.tap('Make the adjustment');
    await p.sees(way.source.includes('owe') ? /^Amount due$/ : 'Paid in cash');
  }
  expect(await courier.api.get('/couriers/account')).toMatchObject({ net: net + 5000 });
});
