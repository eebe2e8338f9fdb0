import { SANDBOX_CARDS, type Order, type ReceiverLink } from '@errand/core';
import { expect, test } from 'vitest';

import { PHONES, type Account } from './support/api';
import { balanceOf, DROPOFF, oneGift, ordersOf, signInBoth } from './support/customers';
import { comingSaturday, noteOn } from './support/gifts';
import { startJourney, type Journey } from './support/journey';
import type { Person } from './support/person';
import { rideTo } from './support/rides';
import { radio, searchPlace } from './support/screens';
import { goTo, headline } from './support/tracking';
import {
  countTaps,
  enterReceiver,
  FIND_COURIER,
  startGift,
  TEA,
  trackedOrder,
  typeCard,
} from './support/wizard';

const NOTE = '<b>Mẹ</b> ơi, con "thương" mẹ & \'ba\'\n\n  <script>alert(1)</script> 🎂👨‍👩‍👧';

/** The courier rides, and the receiver opens the gift and thanks the sender, who sees it. */
async function throughToThanks(journey: Journey, sender: Person, customer: Account, order: Order) {
  const courier = await journey.api.signIn(PHONES.courier);
  if (order.courierId === undefined) await courier.api.accept(order);
  await rideTo(courier, order, 'delivered');
  const { url } = await customer.api.post<ReceiverLink>(`/orders/${order.id}/link`);
  const receiver = await journey.open({ path: url, at: null });
  await receiver.tap('Open your gift');
  await receiver.tap('Say thank you');
  await receiver.field('Your message').fill('Cảm ơn con!');
  await receiver.tap('Send thank-you');
  await sender.sees('Cảm ơn con!');
  return receiver;
}

test('a gift by wallet, with a top-up on the way, shows its note as typed to sender, courier and receiver', async () => {
  const journey = await startJourney();
  const customer = await journey.api.signIn('0912345678', 'Linh');
  const p = await journey.open({ as: customer });
  await p.tap('Send a gift');
  await p.tap('Thanks');
  await p.tap(/^200,000\s₫ – 400,000/);
  await p.button('Add Cau Dat roasted coffee').waitFor({ state: 'detached' });
  await p.tap(`Add ${TEA}`);
  expect(await p.button('Add Birthday cake').count()).toBe(0);
  await p.checkScreen('gift-picker');
  await p.tap('Continue');
  await enterReceiver(p);
  await p.field('Note (optional)').fill(NOTE);
  expect(await noteOn(p)).toBe(NOTE);
  await p.page.getByRole('switch', { name: 'Keep it a surprise' }).click();
  await p.checkScreen('gift-card-editor');
  await p.tap('Review');

  await radio(p, /Wallet/).click();
  await p.sees(/Your wallet is 270,000\s₫ short/);
  expect(await p.button(FIND_COURIER).isDisabled()).toBe(true);
  await p.checkScreen('gift-wallet-short');
  await p.tap('Top up and carry on');
  expect(await p.field('Amount').inputValue()).toBe('270,000');
  await p.tap('Succeeds');
  await p.checkScreen('gift-top-up');
  await p.tap(/^Top up 270,000/);
  await p.tap(FIND_COURIER);
  const order = await trackedOrder(p, customer);
  expect(order).toMatchObject({
    note: NOTE,
    paymentMethod: 'wallet',
    gift: { design: 'thanks', from: 'Linh', surprise: true },
  });
  expect(await balanceOf(customer)).toBe(0);
  expect(await noteOn(p)).toBe(NOTE);

  const courier = await journey.api.signIn(PHONES.courier);
  const accepted = await courier.api.accept(order);
  expect(await noteOn(await journey.open({ as: courier, path: `/job/${order.id}` }))).toBe(NOTE);
  expect(await noteOn(await throughToThanks(journey, p, customer, accepted))).toBe(NOTE);
});

test('a gift by card is declined, then paid on the same draft, and no card number or code is kept on the device', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  const p = await journey.open({ as: customer });
  const logged: string[] = [];
  p.page.on('console', (message) => logged.push(message.text()));
  await p.page.evaluate(`window.written = [];
    const write = Storage.prototype.setItem;
    Storage.prototype.setItem = function (key, value) { window.written.push(value); write.call(this, key, value); }`);
  await startGift(p);
  await p.tap('Review');
  await radio(p, /^Card/).click();
  await p.tap(FIND_COURIER);
  await p.sees('Check the card number.');
  expect(await ordersOf(customer)).toEqual([]);

  await typeCard(p, SANDBOX_CARDS.declined, '7391');
  expect(await p.field('Card number').inputValue()).toBe('4000 0000 0000 0002');
  expect(await p.field('Expiry').inputValue()).toBe('12/99');
  await p.tap(FIND_COURIER);
  await p.sees('Your card was declined');
  await p.checkScreen('gift-declined');
  const [draft] = await ordersOf(customer);
  expect(draft).toMatchObject({ status: 'draft' });

  await p.field('Card number').fill(SANDBOX_CARDS.succeeds);
  await p.page.getByRole('switch', { name: 'Save this card' }).click();
  await p.tap(FIND_COURIER);
  const order = await trackedOrder(p, customer);
  expect(await ordersOf(customer)).toMatchObject([
    { id: draft?.id, status: 'searching', paymentMethod: 'card' },
  ]);
  expect(await balanceOf(customer)).toBe(2_000_000);
  await throughToThanks(journey, p, customer, order);

  const stored = JSON.stringify(await p.page.context().storageState({ indexedDB: true }));
  const everything = [stored, ...logged, ...(await p.page.evaluate<string[]>('window.written'))].join();
  expect(everything).toContain('Chợ Tân Định');
  expect(everything).not.toMatch(/4000 ?0000 ?0000 ?0002|4242 ?4242 ?4242 ?4242|"7391\\?"|cvc/);
});

test('an anonymous gift turns to cash after a declined card: the sender names a place, and the fee shows that leg', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  const p = await journey.open({ as: customer });
  await startGift(p);
  await p.tap('Tết');
  await p.tap('Suggest a wish');
  await p.tap('Tiếng Việt');
  await p.checkScreen('gift-wishes');
  await p.tap(/^Chúc mừng năm mới/);
  await p.page.getByRole('switch', { name: 'Send anonymously' }).click();
  await p.tap('Review');
  await radio(p, /^Card/).click();
  await p.tap('No funds');
  await p.tap(/^Find courier · 270,000/);
  await p.sees('Your card has insufficient funds');

  await radio(p, /Cash/).click();
  await p.tap('Close');
  expect(await p.button(FIND_COURIER).isDisabled()).toBe(true);
  await p.tap('Choose where you pay');
  await searchPlace(p, 'Ga Sài Gòn');
  await p.button(/^Find courier · 285,000/).waitFor();
  await p.checkScreen('gift-cash');
  await p.tap(FIND_COURIER);
  const order = await trackedOrder(p, customer);
  expect(await ordersOf(customer)).toHaveLength(1);
  expect(order).toMatchObject({
    paymentMethod: 'cash',
    total: 285_000,
    stops: [{ kind: 'pickup' }, { kind: 'buy' }, { kind: 'dropoff' }],
  });
  expect(order.gift).toEqual({ design: 'tet', surprise: false });
  expect(await noteOn(await throughToThanks(journey, p, customer, order))).toMatch(/^Chúc mừng năm mới!\n/);
});

test('a returning customer sends a gift to a recent receiver in 7 taps, or 9 for a chosen day and time', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  await customer.api.order({ type: 'shop', stops: [DROPOFF], items: await oneGift(customer) });
  const p = await journey.open({ as: customer });
  const taps = await countTaps(p);
  await p.tap('Send a gift');
  await p.tap(`Add ${TEA}`);
  await p.tap('Continue');
  await p.tap(/Mẹ · 090 555 0142/);
  await p.field('Note (optional)').click();
  await p.page.keyboard.type('Chúc mừng sinh nhật mẹ!\nCon thương mẹ nhiều.');
  await p.screenshot('gift-recent');
  await p.tap('Review');
  await p.checkScreen('gift-review');
  await p.tap(FIND_COURIER);
  expect(await trackedOrder(p, customer)).toMatchObject({ type: 'gift', stops: [{}, { contactName: 'Mẹ' }] });
  expect(await taps()).toBe(7);

  const { day, nine } = comingSaturday();
  await goTo(p, '/');
  await p.tap('Send a gift');
  await p.tap(`Add ${TEA}`);
  await p.tap('Continue');
  await p.tap(/Mẹ · 090 555 0142/);
  await p.tap(day);
  await p.tap('10:00');
  await p.field('Note (optional)').click();
  await p.page.keyboard.type('Thứ Bảy vui nhé mẹ!');
  await p.tap('Review');
  await p.tap(FIND_COURIER);
  await headline(p, `${day}, 10:00–11:00`);
  expect((await ordersOf(customer))[0]?.deliverAt).toBe(new Date(nine + 3_600_000).toISOString());
  expect(await taps()).toBe(7 + 9);
});

test('a gift is chosen from its sheet and sent in Vietnamese at 320 px', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  const p = await journey.open({
    as: customer,
    path: '/order/new',
    lang: 'vi',
    viewport: { width: 320, height: 568 },
  });
  await p.tap(/thiệp gửi kèm/);
  await p.checkScreen('gift-picker-320');
  await p.page.getByRole('link', { name: /320\.000/ }).click();
  await p.checkScreen('gift-product-320');
  await p.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Thêm / })
    .click();
  await p.tap('Đóng');
  await p.tap('Tiếp tục');
  await p.tap(/Công ty/);
  await p.field('Tên người nhận').fill('Mai');
  await p.field('Số điện thoại người nhận').fill('0905550142');
  await p.tap('Gợi ý lời chúc');
  await p.tap(/^Chúc mừng sinh nhật! /);
  await p.field('Lời nhắn (không bắt buộc)').focus();
  await p.checkScreen('gift-card-320');
  await p.tap('Xem lại');
  await radio(p, /^Thẻ/).click();
  await p.tap('Thành công');
  await p.checkScreen('gift-review-320');
  await p.tap(/^Tìm tài xế/);
  await p.page.waitForURL(/\/order\/(?!new)/);
  expect(await ordersOf(customer)).toMatchObject([{ status: 'searching', gift: { design: 'birthday' } }]);
});
