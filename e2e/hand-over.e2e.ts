// Every ending off the straight path, with the customer, the courier, the receiver and an operator all on screen.
import { TIMINGS, type CourierAccount, type Order } from '@errand/core';
import { expect, test } from 'vitest';

import { PHONES, PLACES } from './support/api';
import { cantDeliver, giveBack, handOver } from './support/courier';
import { balanceOf, DROPOFF, oneGift, signInBoth } from './support/customers';
import { startJourney } from './support/journey';
import { rideTo } from './support/rides';
import { choosePlace, dong, radio } from './support/screens';
import { goTo, headline, prepaid, step } from './support/tracking';

async function gather() {
  const journey = await startJourney();
  const accounts = { ...(await signInBoth(journey)), operator: await journey.api.signIn(PHONES.operator) };
  const [customer, courier, operator, receiver] = await Promise.all([
    journey.open({ as: accounts.customer }),
    journey.open({ as: accounts.courier, at: PLACES.tanDinh }),
    journey.open({ as: accounts.operator }),
    journey.open({ path: 'about:blank' }),
  ]);
  await Promise.all([customer, courier, operator].map(({ page }) => page.getByRole('tab').first().waitFor()));

  /** A prepaid order that the courier has brought this far, open on all four screens. */
  async function follow(status: Order['status'], changes = {}) {
    const before = await balanceOf(accounts.customer);
    const order = await accounts.courier.api.accept(await prepaid(accounts.customer, changes));
    await rideTo(accounts.courier, order, status);
    const { url } = await accounts.customer.api.post<{ url: string }>(`/orders/${order.id}/link`);
    await Promise.all([
      goTo(customer, `/order/${order.id}`),
      goTo(courier, `/job/${order.id}`),
      goTo(operator, `/operator/orders/${order.id}`),
      receiver.page.goto(new URL(url).pathname),
    ]);
    return {
      order,
      spent: async () => before - (await balanceOf(accounts.customer)),
      read: () => accounts.operator.api.get<Order>(`/orders/${order.id}`),
    };
  }

  async function nobodyAnswers() {
    await cantDeliver(courier);
    await Promise.all([
      headline(customer, 'Not handed over to Mẹ'),
      courier.sees(/The customer has until \d\d:\d\d to choose/),
      receiver.sees('The courier could not reach you'),
      step(operator, 'Could not hand over').waitFor(),
    ]);
  }

  const earned = async () =>
    (await accounts.courier.api.get<CourierAccount>('/couriers/account')).earnedThisWeek.amount;
  return { journey, accounts, customer, courier, operator, receiver, follow, nobodyAnswers, earned };
}

test('a failed hand-over ends in a second try, another address, or the way back', async () => {
  const { accounts, customer, courier, operator, receiver, follow, nobodyAnswers, earned } = await gather();
  const delivered = () =>
    Promise.all([
      headline(customer, /^Delivered at/),
      receiver.sees('Your delivery has arrived'),
      step(operator, 'Delivered').getByRole('button').waitFor(),
    ]);

  const retried = await follow('delivering');
  await nobodyAnswers();
  await customer.sees(/waits \d+:\d\d more for your choice/);
  await customer.button('Call Mẹ').waitFor();
  expect(await customer.button(/link/).filter({ hasText: 'Send' }).count()).toBe(0);
  await customer.checkScreen('hand-over-choice');
  await customer.tap(/^Ask .* to try again$/);
  await courier.sees('Try this door once more');
  await handOver(courier);
  await delivered();
  expect(await retried.spent()).toBe(20_000);
  expect((await retried.read()).flagged).toBe(false);

  const redirected = await follow('delivering');
  await nobodyAnswers();
  await radio(customer, /^Another address/).click();
  await customer.tap('Choose the address');
  await choosePlace(customer, 'Choose a place', 'Chợ Bà Chiểu');
  const priced = customer.button(/^Send it there · [\d,]+/);
  const extra = Number((await priced.innerText()).replace(/\D/g, ''));
  await customer.field('Floor, room or landmark').fill('Sạp 12');
  await customer.checkScreen('hand-over-another-address');
  await priced.click();
  await courier.sees('The customer gave another address');
  await courier.sees('Sạp 12');
  await handOver(courier);
  await delivered();
  await step(customer, 'Chợ Bà Chiểu').getByRole('button', { name: 'Photo: Delivered' }).waitFor();
  expect(extra).toBeGreaterThan(0);
  expect(await redirected.spent()).toBe(20_000 + extra);

  const earnedBefore = await earned();
  const items = await oneGift(accounts.customer);
  const returned = await follow('delivering', { type: 'gift', stops: [DROPOFF], items });
  const { fee, returnFee, goodsEstimate } = returned.order;
  await nobodyAnswers();
  await radio(customer, /^Take it back to the shop/).click();
  await customer.sees(`${dong(goodsEstimate - returnFee)} returns to your wallet`);
  await customer.tap(`Take it back to the shop · ${dong(returnFee)}`);
  await Promise.all([customer.sees('It is going back to'), receiver.sees('It is on its way back')]);
  await customer.checkScreen('hand-over-returning');
  await giveBack(courier);
  await Promise.all([
    customer.sees(`${dong(goodsEstimate - returnFee)} is back in your wallet.`),
    courier.sees('The goods are back.'),
    receiver.sees('No courier is coming'),
    step(operator, 'Brought back').getByRole('button').waitFor(),
  ]);
  await headline(customer, 'Not delivered');
  await customer.checkScreen('hand-over-returned');
  expect(await returned.spent()).toBe(fee + returnFee);
  expect((await earned()) - earnedBefore).toBe(fee + returnFee);
  expect(await returned.read()).toMatchObject({ status: 'failed', flagged: false });
});

test('an order ends rightly with no answer, a cancel after pickup, or a silent courier', async () => {
  const { journey, customer, courier, operator, receiver, follow, nobodyAnswers, earned } = await gather();

  const unanswered = await follow('delivering');
  await nobodyAnswers();
  await customer.sees('With no answer, we choose “Bring it back”.');
  await journey.advanceClock(TIMINGS.decisionMs);
  await Promise.all([
    customer.sees('It is going back to Chợ Bến Thành'),
    receiver.sees('It is on its way back'),
    step(operator, 'Next: the way back').waitFor(),
  ]);
  await giveBack(courier);
  await customer.sees(`You paid ${dong(30_000)} for the ride there and back.`);
  expect(await unanswered.spent()).toBe(30_000);
  expect(await unanswered.read()).toMatchObject({ endCause: 'returned', flagged: false });

  const earnedBefore = await earned();
  const cancelled = await follow('delivering');
  await nobodyAnswers();
  await operator.tap('Cancel order');
  await operator.field('Lower refund').fill('5000');
  await operator.field('Reason').fill('Địa chỉ không có thật');
  await operator.tap('Cancel and tell the customer');
  await Promise.all([
    customer.sees(`${dong(5_000)} is back in your wallet. ${dong(15_000)} of what you paid was kept.`),
    customer.sees("The operator's reason: Địa chỉ không có thật"),
    customer.sees('The courier is bringing the goods back to Chợ Bến Thành.'),
    courier.sees('You can take new jobs meanwhile.'),
    receiver.sees('This delivery was called off'),
  ]);
  await customer.checkScreen('hand-over-cancelled');
  await giveBack(courier);
  await customer.sees('The goods are back at Chợ Bến Thành.');
  expect(await cancelled.spent()).toBe(15_000);
  expect((await earned()) - earnedBefore).toBe(20_000);

  const stops = [{ kind: 'buy', ...PLACES.benThanh }, DROPOFF];
  const list = { items: [{ text: 'Phở bò', qty: 1 }], goodsEstimate: 60_000 };
  const bought = await follow('delivering', { type: 'purchase', stops, ...list });
  await nobodyAnswers();
  await radio(customer, /^Leave it to an operator/).click();
  await customer.tap('Ask an operator');
  await Promise.all([
    headline(customer, 'An operator is deciding'),
    courier.sees('Keep the goods and the receipt'),
  ]);
  await operator.tap('Cancel order');
  await radio(operator, /^The customer bears them/).click();
  await operator.field('Reason').fill('Quán không nhận lại');
  await operator.tap('Cancel and tell the customer');
  await Promise.all([
    customer.sees('The goods will not go back, and are charged to you.'),
    customer.sees(`${dong(60_000)} of what you paid was kept.`),
    courier.sees('You need not bring the goods back'),
  ]);
  expect(await bought.spent()).toBe(60_000);

  const abandoned = await follow('accepted');
  await courier.button('I have arrived').waitFor();
  await courier.setOffline(true);
  await journey.advanceClock(TIMINGS.silentMs);
  await Promise.all([
    headline(customer, /^No word from/),
    receiver.sees('We have lost touch with the courier'),
    operator.sees('The courier has gone silent'),
  ]);
  await customer.checkScreen('hand-over-silent');
  await customer.tap('Find another courier');
  await customer.tap('Yes, find another');
  // A courier who is heard first is no longer silent, and rightly keeps the job.
  await headline(customer, 'Finding a courier');
  await courier.setOffline(false);
  await Promise.all([
    courier.sees('This job is not yours'),
    receiver.sees('We are finding a courier'),
    step(operator, 'The job was taken from the courier').waitFor(),
  ]);
  const second = await journey.api.signIn(PHONES.secondCourier);
  await rideTo(second, await second.api.accept(abandoned.order), 'delivered');
  await headline(customer, /^Delivered at/);
  expect(await abandoned.read()).toMatchObject({ courierId: second.user.id, flagged: false });
});
