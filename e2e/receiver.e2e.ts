import type { ReceiverLink } from '@errand/core';
import { expect, test } from 'vitest';

import type { Account } from './support/api';
import { DROPOFF, oneGift, paidByWallet, signInBoth } from './support/customers';
import { startJourney } from './support/journey';
import { ON_THE_WAY, reportPosition, rideTo } from './support/rides';

const NOTE = 'Chúc mừng sinh nhật mẹ! 🎂\n<b>Con</b> "thương" mẹ nhiều.';

async function sendGift(customer: Account, gift: object) {
  const items = await oneGift(customer);
  return paidByWallet(
    customer,
    await customer.api.order({
      type: 'gift',
      paymentMethod: 'wallet',
      stops: [DROPOFF],
      items,
      note: NOTE,
      gift,
    }),
  );
}

async function linkTo({ api }: Account, orderId: string) {
  return (await api.post<ReceiverLink>(`/orders/${orderId}/link`)).url;
}

test('the receiver follows a gift, unwraps it and thanks the sender, who then revokes the link', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await sendGift(customer, { design: 'birthday', from: 'Linh', surprise: true });
  const sender = await journey.open({ as: customer, path: `/order/${order.id}` });
  expect(await sender.page.getByTestId('gift-note').textContent()).toBe(NOTE);
  await sender.tap('Send the receiver a link');
  await sender.sees('This gift is a surprise');
  await sender.tap('Copy the link');
  await sender.checkScreen('receiver-link-sheet');
  const url = await sender.page.evaluate<string>('navigator.clipboard.readText()');
  await sender.tap('Close');

  const receiver = await journey.open({ path: url, at: null });
  await receiver.sees('A gift is coming for you');
  await receiver.sees('We are finding a courier');
  await rideTo(courier, await courier.api.accept(order), 'delivering');
  await reportPosition(courier, ON_THE_WAY.halfway);
  await receiver.page.getByTestId('courier-marker').waitFor();
  await receiver.sees(/Arrives in about \d+ min/);
  expect(await receiver.page.locator('body').innerText()).not.toMatch(/₫|Linh|sinh nhật|09\d/);
  await receiver.checkScreen('receiver-coming');

  await rideTo(courier, order, 'delivered');
  await receiver.sees('Your gift has arrived');
  await receiver.checkScreen('receiver-wrapped');
  await receiver.tap('Open your gift');
  await receiver.sees('A gift from Linh');
  expect(await receiver.page.getByTestId('gift-note').textContent()).toBe(NOTE);
  await receiver.page.waitForTimeout(2500);
  await receiver.checkScreen('receiver-open');

  await receiver.tap('Say thank you');
  await receiver.tap('I love it!');
  await receiver.field('Your message').fill('Mẹ cảm ơn <i>con</i> ❤️');
  await receiver.checkScreen('receiver-thanks');
  await receiver.tap('Send thank-you');
  await receiver.sees('Your thank-you has been sent');
  await sender.sees('The receiver sent you a thank-you');
  await sender.sees('Mẹ cảm ơn <i>con</i> ❤️');
  await sender.checkScreen('tracking-thanked');

  await sender.tap('Send the receiver a link');
  await sender.tap('Revoke the link');
  await sender.sees('The link no longer works.');
  await receiver.page.reload();
  await receiver.sees('This link no longer works');
  await receiver.checkScreen('receiver-revoked');
});

test('an anonymous gift opens without motion, in Vietnamese, at 320 px', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await sendGift(customer, { design: 'love' });
  await rideTo(courier, await courier.api.accept(order), 'delivered');
  const receiver = await journey.open({
    path: 'about:blank',
    lang: 'vi',
    viewport: { width: 320, height: 568 },
  });
  await receiver.page.emulateMedia({ reducedMotion: 'reduce' });
  await receiver.page.goto(await linkTo(customer, order.id));
  await receiver.tap('Mở hộp quà');
  // With motion, the card would be a second away.
  expect(await receiver.page.getByTestId('gift-note').count()).toBe(1);
  expect(await receiver.page.locator('body').innerText()).not.toContain('Lan');
  await receiver.checkScreen('receiver-320');
  await receiver.tap('English');
  await receiver.sees('A gift for you');
});

test('a payer sees the amount to hand over, and an open page learns of a cancellation or a revoked link', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const collection = await courier.api.accept(
    await customer.api.order({ type: 'collect', collectAmount: 200_000 }),
  );
  const receiver = await journey.open({ path: await linkTo(customer, collection.id) });
  await receiver.sees(/Please have 200,000\s₫ ready/);
  expect(await receiver.page.getByTestId('courier-marker').count()).toBe(0);
  await receiver.checkScreen('receiver-collect');
  await customer.api.post(`/orders/${collection.id}/cancel`);
  await receiver.sees('This delivery was called off');
  await receiver.checkScreen('receiver-called-off');

  const parcel = await customer.api.order();
  await receiver.page.goto(await linkTo(customer, parcel.id));
  await receiver.sees('A delivery is coming for you');
  await customer.api.send('DELETE', `/orders/${parcel.id}/link`);
  await receiver.sees('This link no longer works');
  expect(await receiver.text('Chợ Tân Định').count()).toBe(0);
});
