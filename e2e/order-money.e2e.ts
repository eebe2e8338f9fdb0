import { expect, test } from 'vitest';

import { PHONES, PLACES, type OrderChanges } from './support/api';
import { DROPOFF, signInBoth } from './support/customers';
import { startJourney } from './support/journey';
import { rideTo } from './support/rides';
import { headline, prepaid } from './support/tracking';

const PURCHASE: OrderChanges = {
  type: 'purchase',
  stops: [{ kind: 'buy', ...PLACES.benThanh }, DROPOFF],
  items: [{ text: 'Xoài cát Hoà Lộc', qty: 2 }],
  goodsEstimate: 200_000,
};

test('a higher price is declined, then approved, and the total follows the receipt', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await courier.api.accept(await prepaid(customer, PURCHASE));
  await rideTo(courier, order, 'at_pickup');
  const person = await journey.open({ as: customer, path: `/order/${order.id}` });
  await person.sees(/≈\s220,000/);

  await courier.api.post(`/orders/${order.id}/price-request`, { amount: 300_000 });
  await person.sees(/your total would be 320,000/);
  await person.checkScreen('tracking-price-request');
  await person.tap('Decline');
  await person.sees(/You declined 300,000/);
  await person.tap('Approve after all');
  await person.sees(/You approved 300,000/);

  await rideTo(courier, order, 'picked_up', { goodsActual: 290_000 });
  await person.sees('Goods, from the receipt');
  await person.sees(/^310,000\s₫$/);
  await person.sees('The difference on the shop');
  await person.tap('Show all details');
  await person.text('Paid in all').scrollIntoViewIfNeeded();
  await person.checkScreen('tracking-receipt');
});

test('a declined draft is paid from the wallet, its amount due later, and another draft is discarded', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const card = (number: string) => ({ number, expMonth: 12, expYear: 2099, cvc: '123' });
  const draft = await customer.api.order({ paymentMethod: 'card' });
  await expect(
    customer.api.post('/payments', { orderId: draft.id, method: 'card', card: card('4000000000000002') }),
  ).rejects.toThrow('402');
  const person = await journey.open({ as: customer, path: `/order/${draft.id}` });
  await person.sees('Payment did not go through');
  await person.checkScreen('tracking-draft');
  const payFromWallet = async (amount: RegExp) => {
    await person.tap(amount);
    await person.page.getByRole('radio', { name: /^Wallet/ }).click();
    await person.page.getByRole('dialog').getByRole('button', { name: amount }).click();
  };
  await payFromWallet(/^Pay 20,000/);
  await headline(person, 'Finding a courier');

  const unconfirmed = await customer.api.order({ paymentMethod: 'card' });
  await customer.api.post('/payments', {
    orderId: unconfirmed.id,
    method: 'card',
    card: card('4000000000003220'),
  });
  await person.page.goto(`/order/${unconfirmed.id}`);
  await person.sees('Checking payment');
  expect(await person.button(/^Pay \d/).count()).toBe(0);
  await person.tap('Discard draft');
  await person.tap('Yes, discard it');
  await person.sees('You paid nothing.');

  const purchase = await customer.api.order({ ...PURCHASE, paymentMethod: 'card' });
  await customer.api.post('/payments', {
    orderId: purchase.id,
    method: 'card',
    card: card('4242424242424242'),
  });
  await rideTo(courier, await courier.api.accept(purchase), 'delivered', { goodsActual: 240_000 });
  await person.page.goto(`/order/${purchase.id}`);
  await person.sees(/40,000\s₫ still to pay/);
  await person.checkScreen('tracking-amount-due');
  await payFromWallet(/^Pay 40,000/);
  await person.stopsSeeing(/still to pay/);
  await person.sees('An amount due');
});

test('collected cash is followed until it is in the wallet', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await courier.api.accept(
    await customer.api.order({ type: 'collect', collectAmount: 200_000 }),
  );
  await rideTo(courier, order, 'delivered', { collectedAmount: 150_000 });
  const person = await journey.open({ as: customer, path: `/order/${order.id}` });
  await person.sees(/150,000\s₫ collected, of 200,000\s₫ asked/);
  const operator = await journey.api.signIn(PHONES.operator);
  await operator.api.post(`/operator/settlements/${order.id}/return`, { via: 'wallet', amount: 200_000 });
  await person.sees(/200,000\s₫ returned to you/);
  await person.checkScreen('tracking-collected');
});
