import { describe, expect, test, vi } from 'vitest';
import { CARD } from '../testing/person';
import { gift, purchase } from '../testing/requests';
import { startWorld } from '../testing/world';

const MINUTE = 60_000;

async function giftOnThePage() {
  const world = await startWorld();
  const customer = await world.customer(500_000);
  const order = await customer.place(gift(await world.product(), { paymentMethod: 'card' }));
  const payment = await customer.post('/payments', { orderId: order.id, method: 'card' });
  const { bank } = world;
  const pathOf = (url: string) => url.replace(/^.*?\/api/, '');
  const { callbackUrl, returnUrl } = bank.requests.at(-1)!;
  async function callBack(body: object = {}, path = pathOf(callbackUrl)) {
    await world.stranger.post(path, body);
    await world.wait(0);
  }
  const standing = async () => [(await customer.order(order)).status, await customer.balance()];
  return { world, bank, customer, order, payment, callBack, standing, returnPath: pathOf(returnUrl) };
}

describe("the gateway's page", () => {
  test('is the same charge when asked for again, and gives way to a card', async () => {
    const { world, bank, customer, order, payment, standing } = await giftOnThePage();
    const pay = (card?: object) => customer.post('/payments', { orderId: order.id, method: 'card', card });
    expect([(await pay()).id, (await pay(CARD)).status]).toEqual([payment.id, 'done']);
    await world.wait(0);
    bank.confirmAll();
    expect([await standing(), bank.taken]).toEqual([['searching', 500_000], 785_000]);
    await world.audit();
  });

  test('takes a charge with no card, and coming back from it prompts a look-up', async () => {
    const { world, bank, payment, standing, returnPath } = await giftOnThePage();
    expect(payment).toMatchObject({ status: 'pending', confirmUrl: `https://bank.example/${payment.id}` });
    expect(bank.requests.at(-1)!.card).toBeUndefined();
    bank.confirmAll();
    expect((await world.stranger.call('GET', returnPath)).raw.toString()).toContain('return to Errand');
    await world.wait(0);
    expect(await standing()).toEqual(['searching', 500_000]);
  });

  test('a callback that is unsigned, repeated, early or for another amount only prompts a look-up', async () => {
    const { world, bank, payment, callBack, standing } = await giftOnThePage();
    const lookUp = vi.spyOn(bank, 'lookUp').mockResolvedValueOnce({ status: 'not_found' });
    await callBack({ status: 'done', amount: 285_000 });
    await callBack({ status: 'declined' }, `/gateway/callback/${payment.id}`);
    expect(lookUp).toHaveBeenCalledTimes(2);
    expect(await standing()).toEqual(['draft', 500_000]);
    bank.confirmAll();
    for (const amount of [1, 9_000_000]) await callBack({ status: 'done', amount });
    expect(await standing()).toEqual(['searching', 500_000]);
    await world.audit();
  });

  test('only the ways that the gateway takes are accepted', async () => {
    const world = await startWorld();
    const customer = await world.customer();
    const topUp = (card?: object) => customer.attempt('/wallet/topup', { amount: 10_000, card });
    world.bank.takes = ['page'];
    expect((await customer.get('/config')).cardEntries).toEqual(['page']);
    expect([await topUp(), await topUp(CARD)]).toEqual(['ok', 'payment_method_off']);
    world.bank.takes = ['card'];
    expect([await topUp(), await topUp(CARD)]).toEqual(['invalid_input', 'ok']);
    expect(await topUp({ ...CARD, cvc: '' })).toBe('invalid_input');
    expect(await topUp({ ...CARD, number: '9704000000000018', cvc: undefined })).toBe('ok');
  });

  test("approval just after the draft's 30 minutes lets the order go ahead", async () => {
    const world = await startWorld();
    const customer = await world.customer();
    const order = await customer.place(gift(await world.product(), { paymentMethod: 'card' }));
    await world.wait(25 * MINUTE);
    await customer.post('/payments', { orderId: order.id, method: 'card' });
    await world.wait(6 * MINUTE);
    world.bank.confirmAll();
    await world.wait(15_000);
    expect([(await customer.order(order)).status, await customer.balance()]).toEqual(['searching', 0]);
  });

  test('look-ups that are refused come ever further apart', async () => {
    const { world, bank, standing } = await giftOnThePage();
    const lookUp = vi.spyOn(bank, 'lookUp');
    bank.reachable = false;
    for (let second = 0; second < 60; second += 1) await world.wait(1000);
    expect(lookUp).toHaveBeenCalledTimes(5);
    bank.reachable = true;
    bank.confirmAll();
    await world.wait(MINUTE);
    expect(await standing()).toEqual(['searching', 500_000]);
  });
});

describe('giving a charge up', () => {
  test.each([
    [
      'paying another way',
      ({ customer, order }) => customer.post('/payments', { orderId: order.id, method: 'wallet' }),
      ['searching', 215_000],
    ],
    [
      'discarding the order',
      ({ customer, order }) => customer.post(`/orders/${order.id}/cancel`),
      ['cancelled', 500_000],
    ],
    [
      'cancelling the payment',
      ({ customer, payment }) => customer.post(`/payments/${payment.id}/cancel`),
      ['draft', 500_000],
    ],
  ])('by %s voids it, and the order asks for nothing', async (_, giveUp, expected) => {
    const scene = await giftOnThePage();
    const { world, bank, customer, order, payment } = scene;
    await giveUp(scene);
    expect((await customer.order(order)).pendingPayment).toBeUndefined();
    await world.wait(0);
    bank.confirmAll();
    await scene.callBack();
    expect(await bank.lookUp(payment.id)).toEqual({ status: 'voided' });
    expect(await customer.get(`/payments/${payment.id}`)).toEqual({
      id: payment.id,
      status: 'failed',
      cancelled: true,
    });
    expect(await scene.standing()).toEqual(expected);
    await world.audit();
  });

  test('comes too late once she has approved: the card pays, and the wallet does not', async () => {
    for (const way of ['cancel', 'wallet']) {
      const { bank, customer, order, payment, standing } = await giftOnThePage();
      bank.confirmAll();
      if (way === 'cancel')
        expect((await customer.post(`/payments/${payment.id}/cancel`)).status).toBe('done');
      else
        expect(await customer.attempt('/payments', { orderId: order.id, method: 'wallet' })).toBe(
          'wrong_status',
        );
      expect(await standing()).toEqual(['searching', 500_000]);
    }
  });

  test('works with a gateway that cannot void; a success days later goes to the wallet, and she is told', async () => {
    const { world, bank, customer, order, payment, standing } = await giftOnThePage();
    bank.canVoid = false;
    await world.wait(16 * MINUTE);
    expect(await customer.order(order)).toMatchObject({
      status: 'draft',
      paymentError: 'card_not_confirmed',
    });
    await world.wait(48 * 60 * MINUTE);
    bank.confirmAll();
    await world.wait(60 * MINUTE);
    expect(await standing()).toEqual(['cancelled', 785_000]);
    expect(await customer.get(`/payments/${payment.id}`)).toMatchObject({ status: 'done', inWallet: true });
    expect(await customer.events()).toContainEqual(
      expect.objectContaining({ kind: 'kept_in_wallet', amount: 285_000 }),
    );
    await world.audit();
  });

  test('follows when an operator waives the amount due that it was to pay', async () => {
    const world = await startWorld();
    const customer = await world.customer();
    const order = await customer.placeAndPay(purchase({ paymentMethod: 'card' }));
    await (await world.courier()).ride(order, 'delivered', { goodsActual: 230_000 });
    const { id } = await customer.post('/payments', { orderId: order.id, method: 'card' });
    await world.operator.post('/operator/adjustments', {
      userId: customer.id,
      account: 'due',
      amount: 30_000,
      reason: 'Sorry',
    });
    await world.wait(0);
    expect(await world.bank.lookUp(id)).toEqual({ status: 'voided' });
    await world.audit();
  });

  test('works while the gateway is down', async () => {
    const { world, bank, customer, payment } = await giftOnThePage();
    bank.reachable = false;
    expect((await customer.post(`/payments/${payment.id}/cancel`)).status).toBe('failed');
    await world.wait(0);
    bank.reachable = true;
    await world.wait(2000);
    expect(await bank.lookUp(payment.id)).toEqual({ status: 'voided' });
  });

  test('a success that is reported after a void is not lost', async () => {
    const { world, bank, customer, payment, callBack, standing } = await giftOnThePage();
    await customer.post(`/payments/${payment.id}/cancel`);
    await world.wait(0);
    vi.spyOn(bank, 'lookUp').mockResolvedValue({ status: 'done' });
    await callBack();
    await callBack();
    expect(await standing()).toEqual(['draft', 785_000]);
  });
});

test("the full history has a refund's card payment beside it, and still sums to the balance", async () => {
  const world = await startWorld();
  const customer = await world.customer();
  const order = await customer.placeAndPay(gift(await world.product(), { paymentMethod: 'card' }));
  await customer.post(`/orders/${order.id}/cancel`);
  expect((await customer.get('/wallet')).items).toHaveLength(1);
  expect((await customer.get('/wallet?full=true')).items).toMatchObject([
    { kind: 'refund', amount: 285_000, order: { type: 'gift', receiver: 'Mẹ' } },
    { kind: 'payment', amount: 0, byCard: { amount: 285_000, brand: 'Visa', last4: '4242' } },
  ]);
});

test('a payment whose reply was lost can be recalled, and one that had not arrived is then refused', async () => {
  const world = await startWorld();
  const customer = await world.customer();
  const topUp = (key: string) => customer.attempt('/wallet/topup', { amount: 50_000, card: CARD }, key);
  const recall = (key: string, who = customer) => who.post('/payments/recall', { key, topUp: true });
  await topUp('arrived');
  expect(await recall('arrived')).toEqual({ id: expect.any(String), status: 'done' });
  expect((await recall('arrived', await world.customer())).status).toBe('failed');
  for (const _ of [1, 2])
    expect(await recall('delayed')).toEqual({ status: 'failed', error: 'payment_failed' });
  expect([await topUp('delayed'), await customer.balance()]).toEqual(['key_reused', 50_000]);
});
