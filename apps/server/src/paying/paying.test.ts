import { Writable } from 'node:stream';
import { describe, expect, test } from 'vitest';
import type { Kysely } from 'kysely';
import { CARD } from '../testing/person';
import { DROPOFF, SENDER, gift, purchase } from '../testing/requests';
import { startWorld } from '../testing/world';

async function draftGift(balance: number, paymentMethod: string, ...setUp: Parameters<typeof startWorld>) {
  const world = await startWorld(...setUp);
  const [customer, productId] = [await world.customer(balance), await world.product()];
  const order = await customer.place(gift(productId, { paymentMethod }));
  const byCard = { orderId: order.id, method: 'card', card: CARD };
  const byWallet = { orderId: order.id, method: 'wallet' };
  const available = async () => (await customer.get(`/products/${productId}`)).available;
  return { world, bank: world.bank, customer, productId, order, byCard, byWallet, available };
}

describe('wallet', () => {
  test('pays and starts the search, once', async () => {
    const { customer, order, byWallet } = await draftGift(600_000, 'wallet');
    const outcomes = await Promise.all([1, 2, 3].map(() => customer.attempt('/payments', byWallet)));
    expect(outcomes.sort()).toEqual(['ok', 'wrong_status', 'wrong_status']);
    expect(await customer.get('/wallet')).toMatchObject({
      balance: 315_000,
      items: [{ kind: 'payment', amount: -285_000, ref: order.id }, { kind: 'topup' }],
    });
    expect(await customer.order(order)).toMatchObject({
      status: 'searching',
      receipt: [{ method: 'wallet', amount: 285_000 }],
    });
  });

  test('of two orders at once on 300,000, one is paid and the other is told what is short', async () => {
    const { customer, productId, byWallet } = await draftGift(300_000, 'wallet');
    const other = { ...byWallet, orderId: (await customer.place(gift(productId))).id };
    const replies = await Promise.all(
      [byWallet, other].map((payment) => customer.call('POST', '/payments', payment)),
    );
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 402]);
    expect(replies.find((reply) => reply.status === 402)!.body).toMatchObject({
      code: 'insufficient_balance',
      details: { amount: 270_000 },
    });
    expect(await customer.balance()).toBe(15_000);
  });

  test('nobody pays for the last item while another order holds it', async () => {
    const world = await startWorld();
    const productId = await world.product({ stock: 1 });
    const customers = [await world.customer(500_000), await world.customer(500_000)];
    const drafts = await Promise.all(customers.map((customer) => customer.place(gift(productId))));
    const paying = customers.map((customer, index) =>
      customer.attempt('/payments', { orderId: drafts[index].id, method: 'wallet' }),
    );
    expect((await Promise.all(paying)).sort()).toEqual(['ok', 'out_of_stock']);
    expect((await Promise.all(customers.map((customer) => customer.balance()))).sort()).toEqual([
      215_000, 500_000,
    ]);
  });

  test('a draft whose supplier was suspended cannot be paid', async () => {
    const { world, customer, productId, byWallet } = await draftGift(500_000, 'wallet');
    const { supplierId } = await customer.get(`/products/${productId}`);
    await world.operator.patch(`/operator/suppliers/${supplierId}`, { suspended: true });
    expect(await customer.attempt('/payments', byWallet)).toBe('product_unavailable');
  });

  test('a top-up is credited only when its charge is done', async () => {
    const world = await startWorld();
    const customer = await world.customer();
    for (const amount of [9_999, 5_000_001, 200.5, '200.5']) {
      expect(await customer.attempt('/wallet/topup', { amount, card: CARD })).toBe('invalid_input');
    }
    world.bank.mood = 'decline';
    expect(await customer.attempt('/wallet/topup', { amount: 50_000, card: CARD })).toBe('card_declined');
    world.bank.mood = 'loseReply';
    const { id } = await customer.post('/wallet/topup', { amount: '200.000', card: CARD });
    expect(await customer.get('/wallet')).toMatchObject({
      balance: 0,
      items: [{ status: 'pending' }, { status: 'failed' }],
    });
    await world.wait(2000);
    expect(await customer.get('/wallet')).toMatchObject({
      balance: 200_000,
      items: [{ status: 'done' }, { status: 'failed' }],
    });
    expect(await customer.get(`/payments/${id}`)).toEqual({ id, status: 'done' });
  });

  test("an operator's payout never exceeds the balance, and is recorded once", async () => {
    const world = await startWorld();
    const customer = await world.customer(100_000);
    const payOut = (amount: number, key: string) =>
      world.operator.attempt(
        `/operator/users/${customer.id}/payout`,
        { amount, reference: 'Bank transfer' },
        key,
      );
    expect([await payOut(100_001, 'a'), await payOut(40_000, 'b'), await payOut(40_000, 'b')]).toEqual([
      'insufficient_balance',
      'ok',
      'ok',
    ]);
    expect(await customer.balance()).toBe(60_000);
  });
});

describe('card', () => {
  test('a decline leaves a draft with its error, unseen by couriers, and a retry may change method', async () => {
    const { world, bank, customer, order, byCard, byWallet, available } = await draftGift(500_000, 'card');
    bank.mood = 'decline';
    const declined = await customer.call('POST', '/payments', byCard, { 'idempotency-key': 'first' });
    expect([declined.status, declined.body.code]).toEqual([402, 'card_declined']);
    expect(await customer.attempt('/payments', byCard, 'first')).toBe('card_declined');
    expect(await customer.order(order)).toMatchObject({ status: 'draft', paymentError: 'card_declined' });
    expect((await (await world.courier()).get('/couriers/jobs')).items).toEqual([]);
    expect(await available()).toBe(5);

    await customer.post('/payments', byWallet);
    expect(await customer.order(order)).toMatchObject({ status: 'searching', paymentMethod: 'wallet' });
  });

  test('a lost reply and three taps make one charge, which finishes by itself and leaves the wallet alone', async () => {
    const { world, bank, customer, order, byCard, byWallet, available } = await draftGift(500_000, 'card');
    bank.mood = 'loseReply';
    const taps = await Promise.all(['a', 'a', 'b'].map((key) => customer.post('/payments', byCard, key)));
    expect(taps.map((tap) => tap.status)).toEqual(['pending', 'pending', 'pending']);
    expect(await customer.attempt('/payments', byWallet)).toBe('payment_pending');
    expect(await available()).toBe(4);

    await world.wait(2000);
    expect((await customer.order(order)).status).toBe('searching');
    expect((await customer.post('/payments', byCard, 'b')).status).toBe('done');
    expect(bank.requests.filter((request) => request.amount === 285_000)).toHaveLength(1);
    expect(await customer.balance()).toBe(500_000);
  });

  test('a charge stays pending while the gateway is down, and fails only once it is voided', async () => {
    const { world, bank, customer, order, byCard, available } = await draftGift(0, 'card');
    bank.mood = 'loseRequest';
    bank.reachable = false;
    await customer.post('/payments', byCard);
    await world.wait(20 * 60_000);
    expect((await customer.order(order)).pendingPayment).toBeDefined();

    bank.reachable = true;
    await world.wait(2000);
    expect(await customer.order(order)).toMatchObject({ status: 'draft', paymentError: 'payment_failed' });
    expect(await available()).toBe(5);
    bank.mood = 'charge';
    expect((await bank.charge(bank.requests[0]!)).status).toBe('voided');
  });

  test("the bank's page is offered, and an unanswered one is voided after 15 minutes", async () => {
    const { world, bank, customer, order, byCard } = await draftGift(0, 'card');
    bank.mood = 'askBank';
    const { confirmUrl } = await customer.post('/payments', byCard);
    expect(confirmUrl).toMatch(/^https:\/\/bank\.example\//);
    expect((await customer.order(order)).pendingPayment.confirmUrl).toBe(confirmUrl);
    await world.wait(15 * 60_000 + 1);
    expect((await customer.order(order)).paymentError).toBe('card_not_confirmed');
  });

  test('a late success on a cancelled order is refunded', async () => {
    const { world, bank, customer, order, byCard } = await draftGift(0, 'card');
    bank.mood = 'askBank';
    await customer.post('/payments', byCard);
    bank.confirmAll();
    await customer.post(`/orders/${order.id}/cancel`);
    await world.wait(2000);
    expect((await customer.order(order)).status).toBe('cancelled');
    expect(await customer.balance()).toBe(285_000);
    await world.audit();
  });

  test("a saved card is the gateway's token, is its owner's alone, and can be removed", async () => {
    const { world, bank, customer, byCard } = await draftGift(0, 'card');
    await customer.post('/wallet/topup', {
      amount: 10_000,
      card: { ...CARD, number: '4242 4242 4242 4242', save: true },
    });
    const { items } = await customer.get('/me/cards');
    expect(items).toEqual([{ id: expect.any(String), brand: 'Visa', last4: '4242' }]);
    const card = { savedId: items[0].id };

    expect(await (await world.customer()).attempt('/wallet/topup', { amount: 10_000, card })).toBe(
      'not_found',
    );
    await customer.post('/payments', { ...byCard, card });
    expect(bank.requests.at(-1)!.card).toEqual({ token: `token-${bank.requests[0]!.key}` });
    await customer.must('DELETE', `/me/cards/${card.savedId}`);
    expect((await customer.get('/me/cards')).items).toEqual([]);
  });

  test('an expired or mistyped card never reaches the gateway', async () => {
    const { bank, customer, byCard } = await draftGift(0, 'card');
    expect(await customer.attempt('/payments', { ...byCard, card: { ...CARD, expYear: 2026 } })).toBe(
      'card_expired',
    );
    expect(
      await customer.attempt('/payments', { ...byCard, card: { ...CARD, number: '4242424242424243' } }),
    ).toBe('invalid_input');
    expect(bank.requests).toEqual([]);
  });

  test('no number or code reaches the database or the log, even as a hash', async () => {
    let log = '';
    const stream = new Writable({ write: (line, _encoding, done) => done(void (log += line)) });
    const { world, bank, customer, byCard } = await draftGift(
      0,
      'card',
      {},
      { logger: { level: 'trace', stream } },
    );
    const card = { ...CARD, cvc: '7319', save: true };
    for (const mood of ['decline', 'loseReply'] as const) {
      bank.mood = mood;
      await customer.attempt('/payments', { ...byCard, card }, mood);
    }
    await world.wait(2000);

    const sql = world.services.db.read as Kysely<Record<string, object>>;
    const tables = await sql.introspection.getTables();
    const stored = JSON.stringify(
      await Promise.all(tables.map(({ name }) => sql.selectFrom(name).selectAll().execute())),
    );
    expect(stored).toContain('"last4":"4242"');
    expect(log).toContain('calling the card gateway failed');
    expect(stored + log).not.toMatch(/4242424242|cvc|"7319\\?"/);
    // Were they hashed, another number or code under the same key would be another body.
    const other = { ...card, number: '4000000000024242', cvc: '111' };
    expect(await customer.attempt('/payments', { ...byCard, card: other }, 'loseReply')).toBe('ok');
  });

  test('without a gateway, cards and top-ups are neither offered nor accepted', async () => {
    const { customer, productId, byCard } = await draftGift(0, 'wallet', { gateway: undefined });
    expect((await customer.get('/config')).paymentMethods).toEqual(['wallet', 'cash']);
    expect(await customer.attempt('/payments', byCard)).toBe('payment_method_off');
    expect(await customer.attempt('/wallet/topup', { amount: 10_000, card: CARD })).toBe(
      'payment_method_off',
    );
    expect(
      await customer.attempt('/orders', gift(productId, { paymentMethod: 'card', agreedTotal: 285_000 })),
    ).toBe('payment_method_off');
  });
});

describe('turning a draft to cash', () => {
  test("a gift needs its sender's place and the new total", async () => {
    const { customer, order } = await draftGift(0, 'card');
    const byCash = { orderId: order.id, method: 'cash' };
    expect(await customer.attempt('/payments', byCash)).toBe('invalid_input');
    expect(await customer.attempt('/payments', { ...byCash, stops: [SENDER, DROPOFF] })).toBe(
      'price_changed',
    );
    await customer.post('/payments', { ...byCash, stops: [SENDER, DROPOFF], agreedTotal: 290_000 });
    expect(await customer.order(order)).toMatchObject({
      status: 'searching',
      paymentMethod: 'cash',
      total: 290_000,
      stops: [{ kind: 'pickup' }, { kind: 'buy' }, { kind: 'dropoff' }],
    });
  });

  test("a purchase keeps cash's lower limit", async () => {
    const customer = await (await startWorld()).customer();
    const toCash = async (goodsEstimate: number) =>
      customer.attempt('/payments', {
        orderId: (await customer.place(purchase({ goodsEstimate }))).id,
        method: 'cash',
      });
    expect([await toCash(1_000_000), await toCash(1_000_001)]).toEqual(['ok', 'invalid_input']);
  });
});
