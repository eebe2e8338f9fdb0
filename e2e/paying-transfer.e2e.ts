import { readFile } from 'node:fs/promises';

import type { Order, Page, Withdrawal } from '@errand/core';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { PHONES, PLACES } from './support/api';
import { balanceOf, DROPOFF, ordersOf } from './support/customers';
import { startJourney } from './support/journey';
import { bankPageAfter, EMPTY_WALLET, reviewGift } from './support/paying';
import { rideTo } from './support/rides';
import { fitsWindow, radio, sheet } from './support/screens';
import { FIND_COURIER, trackedOrder } from './support/wizard';

const CARD = { number: '4242424242424242', expMonth: 12, expYear: 2099, cvc: '123' };

async function readQr(picture: Buffer) {
  const { data, info } = await sharp(picture).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

test('a gift is paid by transfer: its code scans and saves, and the screen carries on across a restart', async () => {
  const { journey, p, customer } = await reviewGift(EMPTY_WALLET);
  await radio(p, /^Bank transfer/).click();
  await p.tap(FIND_COURIER);
  await p.sees(/Waiting for your bank · (30:0|29:)/);
  await p.checkScreen('pay-transfer');
  const { qr, memo } = (await ordersOf(customer))[0]!.pendingPayment!.transfer!;
  const code = p.page.getByRole('img', { name: 'QR code of the transfer' });
  expect(qr).toMatch(new RegExp(`^000201010212.*5406270000.*${memo}6304[0-9A-F]{4}$`));
  expect(await readQr(await code.screenshot())).toBe(qr);
  const [saved] = await Promise.all([
    p.page.waitForEvent('download'),
    p.tap('Save the code to scan from photos'),
  ]);
  expect(await readQr(await readFile(await saved.path()))).toBe(qr);
  await p.tap(new RegExp(memo));
  expect(await p.page.evaluate('navigator.clipboard.readText()')).toBe(memo);

  const feed = journey.api.withToken('sandbox');
  await feed.post('/bank/transfers', {
    id: 'FT1',
    amount: 200_000,
    memo: `MBVCB.1.${memo.toLowerCase()}.CT`,
  });
  await p.sees(/Send the other 70,000/);
  await p.page.reload();
  await p.sees(/Send the other 70,000/);
  expect(await readQr(await code.screenshot())).toContain('540570000');
  await p.tap('Demo: pretend that I have sent it');
  expect((await trackedOrder(p, customer)).receipt).toMatchObject([{ method: 'transfer', amount: 270_000 }]);
  expect(await balanceOf(customer)).toBe(0);
});

test('the wallet shows an amount due, collected cash and card payments, and takes a transfer and a withdrawal', async () => {
  const journey = await startJourney();
  const customer = await journey.api.signIn(EMPTY_WALLET);
  const [courier, operator] = [
    await journey.api.signIn(PHONES.courier),
    await journey.api.signIn(PHONES.operator),
  ];
  async function paidByCard(changes: object) {
    const order: Order = await customer.api.order({ paymentMethod: 'card', ...changes });
    await customer.api.post('/payments', { orderId: order.id, method: 'card', card: CARD });
    return order;
  }
  await customer.api.post(`/orders/${(await paidByCard({})).id}/cancel`);
  const collection = await customer.api.order({ type: 'collect', collectAmount: 350_000 });
  const purchase = await paidByCard({
    type: 'purchase',
    stops: [{ kind: 'buy', ...PLACES.benThanh }, DROPOFF],
    items: [{ text: 'Xoài', qty: 2 }],
    goodsEstimate: 200_000,
  });
  const p = await journey.open({ as: customer, path: '/wallet' });
  await p.sees('Visa ending 4242, not from the wallet');
  await p.sees(/\+20,000/);

  await rideTo(courier, await courier.api.accept(collection), 'delivered', { collectedAmount: 350_000 });
  await rideTo(courier, await courier.api.accept(purchase), 'delivered', { goodsActual: 240_000 });
  await p.sees('Collected for you');
  await p.sees(/Purchase at Chợ Bến Thành · #/);
  await p.checkScreen('wallet');
  await fitsWindow(p);

  await p.openTab('Home');
  await p.tap('Pay the amount due');
  await radio(p, /^Card/).click();
  await p.tap('Bank confirms');
  await (await bankPageAfter(p, /^Pay 40,000/)).close();
  await p.tap('Pay another way');
  await radio(p, /^Bank transfer/).click();
  await p.checkScreen('pay-due');
  await p.tap(/^Pay 40,000/);
  await p.tap('Demo: pretend that I have sent it');
  await p.stopsSeeing('New orders wait until it is paid');

  await p.openTab('Wallet');
  await p.tap('Top up');
  await p.tap(/^500,000/);
  await radio(p, /^Bank transfer/).click();
  await p.tap(/^Top up 500,000/);
  await sheet(p, 'Top up by transfer').waitFor();
  await p.checkScreen('top-up-transfer');
  await p.tap('Close');
  await p.sees(/Waiting for your transfer of 500,000/);
  const [expected] = (await operator.api.get<Page<{ memo: string }>>('/operator/transfers/expected')).items;
  await operator.api.post('/operator/transfers', { id: 'FT2', amount: 500_000, memo: expected?.memo });
  await p.sees(/^520,000/);
  await p.stopsSeeing('Waiting for your transfer');

  await p.tap('Withdraw');
  await p.field('Amount').fill('600k');
  await p.tap('Choose your bank');
  await p.field('Search').fill('vietcom');
  await p.tap('Vietcombank');
  await p.field('Account number').fill('0071 000 123 456');
  await p.field('Account name').fill('TRAN THI LINH');
  await p.tap(/^Withdraw 600,000/);
  await p.sees(/Your wallet has only 520,000/);
  await p.checkScreen('withdraw');
  await p.field('Amount').fill('300k');
  await p.tap(/^Withdraw 300,000/);
  await p.sees('Being sent');
  const [withdrawal] = (await operator.api.get<Page<Withdrawal>>('/operator/withdrawals')).items;
  expect(withdrawal).toMatchObject({ amount: 300_000, bankBin: '970436', account: '0071000123456' });
  await operator.api.post(`/operator/withdrawals/${withdrawal?.id}/refuse`, { reason: 'No such account' });
  await p.sees('No such account');
  await p.sees(/^520,000/);
  await p.checkScreen('wallet-history');

  const rider = await journey.open({ as: courier, path: '/wallet' });
  await rider.sees(/^40,000/);
  expect(await rider.button('Top up').count()).toBe(0);
  await rider.checkScreen('wallet-courier');
  await rider.tap('Earnings and cash to hand in');
  await rider.page.waitForURL('**/courier/account');
});
