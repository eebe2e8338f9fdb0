import { describe, expect, test } from 'vitest';
import { CARD, Person } from '../testing/person';
import { gift, purchase } from '../testing/requests';
import { startWorld } from '../testing/world';
import { vietQr } from './vietQr';

const MINUTE = 60_000;

async function giftByTransfer(balance = 0, changes: object = {}) {
  const world = await startWorld();
  await world.openBankAccount();
  const [customer, productId] = [await world.customer(balance), await world.product()];
  const order = await customer.place(gift(productId, { paymentMethod: 'transfer', ...changes }));
  const pay = (method = 'transfer', card?: object) =>
    customer.post('/payments', { orderId: order.id, method, card });
  const payment = await pay();
  let sent = 0;
  const send = (amount: number, memo = payment.transfer.memo) =>
    world.transfer({ id: `FT${++sent}`, amount, memo });
  const told = async (kind: string) => (await customer.events()).filter((event) => event.kind === kind);
  const status = async () => (await customer.order(order)).status;
  const charge = () => customer.get(`/payments/${payment.id}`);
  return { world, customer, productId, order, payment, pay, send, told, status, charge };
}

test.each([
  [
    285_000,
    'ERR7K2M9QX4',
    '00020101021238540010A00000072701240006970436011000000000010208QRIBFTTA530370454062850005802VN62150811ERR7K2M9QX4630485F5',
  ],
  [
    1_250_000,
    'ERR0000AAAA',
    '00020101021238540010A00000072701240006970436011000000000010208QRIBFTTA5303704540712500005802VN62150811ERR0000AAAA6304E48A',
  ],
])('VietQR for %i and %s', (amount, memo, expected) => {
  expect(vietQr({ bankBin: '970436', account: '0000000001' }, amount, memo)).toBe(expected);
});

describe('an order by transfer', () => {
  test("is paid once when its money arrives twice under one id, among the bank's own words", async () => {
    const { world, customer, order, payment, pay, charge } = await giftByTransfer(500_000);
    const { memo, qr } = payment.transfer;
    expect(payment).toMatchObject({
      status: 'pending',
      transfer: { bankBin: '970436', account: '0000000001', amount: 285_000 },
    });
    expect(qr).toBe(vietQr(payment.transfer, 285_000, memo));
    expect(await pay()).toEqual(payment);

    const transfer = { id: 'FT1', amount: 285_000, memo: `MBVCB.123.${memo.toLowerCase()}.CT tu 0001` };
    await Promise.all([world.transfer(transfer), world.transfer(transfer)]);
    expect(await customer.order(order)).toMatchObject({
      status: 'searching',
      receipt: [{ method: 'transfer', amount: 285_000 }],
    });
    expect(await charge()).toEqual({ id: payment.id, status: 'done' });
    expect(await customer.get('/wallet')).toMatchObject({
      balance: 500_000,
      items: [
        { kind: 'payment', amount: -285_000 },
        { kind: 'topup', method: 'transfer', amount: 285_000 },
        {},
      ],
    });
    await world.audit();
  });

  test.each([
    (memo: string) => `TRANSFERR${memo}FT2700`,
    (memo: string) => `chuyen tien ${memo.slice(0, 6)} ${memo.slice(6)}`,
    (memo: string) => `\u0000${memo.replace(/0/g, 'o').replace(/1/g, 'l')}\n`,
  ])('is found in a memo that the bank or the payer has mangled (%#)', async (mangle) => {
    const { payment, send, status } = await giftByTransfer();
    await send(285_000, mangle(payment.transfer.memo));
    expect(await status()).toBe('searching');
  });

  test('asks for the rest of too little, and keeps too much in the wallet', async () => {
    const { world, customer, order, send, told, status, charge } = await giftByTransfer();
    await send(200_000);
    const { transfer } = await charge();
    expect(transfer).toMatchObject({
      amount: 85_000,
      received: 200_000,
      qr: expect.stringContaining('540585000'),
    });
    expect((await customer.order(order)).pendingPayment.transfer).toEqual(transfer);
    await send(100_000);
    expect([await status(), await customer.balance()]).toEqual(['searching', 15_000]);
    expect(await told('kept_in_wallet')).toMatchObject([{ amount: 15_000 }]);
    await world.audit();
  });

  test('asks again for a part that has been spent since', async () => {
    const { world, customer, send, charge } = await giftByTransfer();
    await send(200_000);
    await customer.post('/wallet/withdrawals', {
      amount: 150_000,
      bankBin: '970415',
      account: '1',
      name: 'A',
    });
    await send(85_000);
    expect((await charge()).transfer.amount).toBe(150_000);
    await world.audit();
  });

  test('holds its stock for 30 minutes; later money stays in the wallet, and she is told', async () => {
    const { world, customer, productId, send, told, status, charge } = await giftByTransfer();
    await world.wait(29 * MINUTE);
    expect((await customer.get(`/products/${productId}`)).available).toBe(4);
    await world.wait(2 * MINUTE);
    expect([await status(), (await charge()).error]).toEqual(['cancelled', 'transfer_expired']);
    await send(285_000);
    expect([await status(), await customer.balance()]).toEqual(['cancelled', 285_000]);
    await world.wait(MINUTE);
    expect(world.messages).toMatchObject([
      { text: expect.stringContaining('ended without being delivered') },
    ]);
    expect(await told('kept_in_wallet')).toMatchObject([{ amount: 285_000 }]);
    await world.audit();
  });

  test('stays unpaid, with the money in the wallet, when its goods are no longer sold', async () => {
    const { world, customer, productId, send, told, status, charge } = await giftByTransfer();
    const { supplierId } = await customer.get(`/products/${productId}`);
    await world.operator.patch(`/operator/suppliers/${supplierId}`, { suspended: true });
    await send(285_000);
    expect([await status(), await customer.balance()]).toEqual(['draft', 285_000]);
    expect(await charge()).toMatchObject({ status: 'done', inWallet: true });
    expect(await told('kept_in_wallet')).toHaveLength(1);
    await world.audit();
  });

  test('stays unpaid when its window has become impossible', async () => {
    const { world, customer, send, status } = await giftByTransfer(0, {
      deliverAt: '2027-01-06T04:00:00.000Z',
    });
    await world.wait(29 * MINUTE);
    await send(1000);
    await world.wait(29 * MINUTE);
    await send(284_000);
    expect([await status(), await customer.balance()]).toEqual(['draft', 285_000]);
    await world.audit();
  });

  test('gives way to a card, and money that then comes is not lost', async () => {
    const { world, customer, pay, send, status, charge } = await giftByTransfer();
    await pay('card', CARD);
    expect(await charge()).toMatchObject({ status: 'failed', cancelled: true });
    await send(285_000);
    expect([await status(), await customer.balance()]).toEqual(['searching', 285_000]);
    await world.audit();
  });

  test('keeps its memo when given up and chosen again, and counts what came meanwhile', async () => {
    const { world, customer, payment, pay, send, status } = await giftByTransfer();
    await customer.post(`/payments/${payment.id}/cancel`);
    await send(200_000);
    expect(await status()).toBe('draft');
    expect((await pay()).transfer).toMatchObject({ memo: payment.transfer.memo, amount: 85_000 });
    await send(85_000);
    expect(await status()).toBe('searching');
    await world.audit();
  });
});

test('a transfer pays an amount due, and tops up as often as its code is used', async () => {
  const world = await startWorld({ gateway: undefined });
  const customer = await world.customer();
  const topUp = (amount: number) => customer.call('POST', '/wallet/topup', { amount, method: 'transfer' });
  expect((await topUp(235_000)).body.code).toBe('payment_method_off');
  await world.openBankAccount();
  await topUp(50_000);
  const { id, transfer } = (await topUp(235_000)).body;
  expect((await customer.get('/wallet')).items).toMatchObject([{ id, status: 'pending' }]);
  expect((await customer.call('DELETE', '/me')).body.details.cause).toBe('payment');
  await world.transfer({ id: 'a', amount: 235_000, memo: transfer.memo });

  const order = await customer.placeAndPay(purchase());
  await (await world.courier()).ride(order, 'delivered', { goodsActual: 230_000 });
  const due = await customer.post('/payments', { orderId: order.id, method: 'transfer' });
  expect(due.transfer.amount).toBe(30_000);
  await world.transfer({ id: 'b', amount: 30_000, memo: due.transfer.memo });
  await world.transfer({ id: 'c', amount: 235_000, memo: transfer.memo });
  expect(await customer.get('/wallet')).toMatchObject({ balance: 235_000, dues: [] });
  await world.audit();
});

test('the feed needs its secret, and without one set nobody is let in', async () => {
  const transfer = { id: 1, amount: 5000, memo: null };
  const [world, without] = [await startWorld(), await startWorld({ bankSecret: undefined })];
  const tries = [
    world.stranger,
    world.operator,
    new Person(world.server, 'wrong'),
    without.stranger,
    new Person(without.server, 'undefined'),
  ];
  for (const caller of tries)
    expect((await caller.call('POST', '/bank/transfers', transfer)).status).toBe(401);
  const feed = new Person(world.server, 'test-bank-secret');
  expect(await feed.attempt('/bank/transfers', { ...transfer, amount: -5000 })).toBe('invalid_input');
  expect(await feed.attempt('/bank/transfers', transfer)).toBe('ok');
});

describe('operators', () => {
  test('confirm an expected transfer by hand, and the feed then adds nothing', async () => {
    const { world, customer, order, status } = await giftByTransfer();
    const { items } = await world.operator.get('/operator/transfers/expected');
    expect(items).toMatchObject([{ userId: customer.id, orderId: order.id, amount: 285_000, waiting: true }]);
    const transfer = { id: 'FT9', amount: 285_000, memo: items[0].memo };
    expect(await world.operator.post('/operator/transfers', transfer)).toMatchObject({ status: 'matched' });
    expect(await world.operator.attempt('/operator/transfers', transfer)).toBe('already_done');
    await world.transfer(transfer);
    expect([await status(), await customer.balance()]).toEqual(['searching', 0]);
    expect((await world.operator.get('/operator/transfers/expected')).items).toEqual([]);
    await world.audit();
  });

  test('match money with no known memo to a payment or a wallet, or send it back, each once', async () => {
    const { world, customer, payment, send, status } = await giftByTransfer();
    const { operator } = world;
    for (const amount of [285_000, 70_000, 9000]) await send(amount, 'tien hoa ERRAAAAAAAA');
    expect((await operator.get('/operator/books')).accounts).toContainEqual({
      kind: 'unmatched',
      balance: 364_000,
    });
    const [small, middle, large] = (await operator.get('/operator/transfers?status=unmatched')).items;
    await world.audit();

    await operator.post(`/operator/transfers/${large.id}/match`, { paymentId: payment.id });
    const both = await Promise.all(
      [1, 2].map(() => operator.attempt(`/operator/transfers/${middle.id}/match`, { userId: customer.id })),
    );
    expect(both.sort()).toEqual(['already_done', 'ok']);
    await operator.post(`/operator/transfers/${small.id}/send-back`, { reference: 'FT77' });
    expect([await status(), await customer.balance()]).toEqual(['searching', 70_000]);
    expect((await operator.get('/operator/books')).accounts).toContainEqual({
      kind: 'bank',
      balance: -355_000,
    });
    await world.audit();
  });
});

test('a withdrawal leaves the wallet at once, comes back if refused, and holds up deleting the account', async () => {
  const world = await startWorld();
  const [customer, { operator }] = [await world.customer(100_000), world];
  const request = { amount: '60.000', bankBin: '970415', account: '1234 5678', name: 'NGUYEN MAI' };
  expect(await customer.attempt('/wallet/withdrawals', { ...request, amount: 9999 })).toBe('invalid_input');
  const { id } = await customer.post('/wallet/withdrawals', request, 'key');
  expect((await customer.post('/wallet/withdrawals', request, 'key')).id).toBe(id);
  expect(await customer.attempt('/wallet/withdrawals', request)).toBe('insufficient_balance');
  await world.audit();

  await operator.post(`/operator/withdrawals/${id}/refuse`, { reason: 'No such account' });
  expect(await operator.attempt(`/operator/withdrawals/${id}/pay`, { reference: 'FT1' })).toBe(
    'already_done',
  );
  expect(await customer.get('/wallet?full=true')).toMatchObject({
    balance: 100_000,
    items: [
      { amount: 60_000, note: 'No such account' },
      { withdrawal: { status: 'refused', account: '12345678' } },
      {},
    ],
  });

  await customer.post('/wallet/withdrawals', { ...request, amount: 100_000 });
  expect((await customer.call('DELETE', '/me')).body.details.cause).toBe('withdrawal');
  const [waiting] = (await operator.get('/operator/withdrawals?status=waiting')).items;
  await operator.post(`/operator/withdrawals/${waiting.id}/pay`, { reference: 'FT2' });
  await customer.must('DELETE', '/me');
  expect(JSON.stringify(await operator.get('/operator/withdrawals'))).not.toMatch(/12345678|NGUYEN/);
  await world.audit();
});
