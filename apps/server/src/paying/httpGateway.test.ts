import { SANDBOX_CARDS } from '@errand/core';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startLocalGateway } from '../testing/localGateway';
import { startLocalServer } from '../testing/localServer';
import { CARD } from '../testing/person';
import { delivery } from '../testing/requests';
import { startWorld } from '../testing/world';
import { IN_FLIGHT_MS } from './cards';
import { httpGateway } from './httpGateway';

async function setUp(timeoutMs = 10_000) {
  const bank = await startLocalGateway();
  onTestFinished(bank.close);
  let log = '';
  const logger = { stream: { write: (line: string) => void (log += line) } };
  const gateway = httpGateway({ ...bank, timeoutMs });
  const world = await startWorld({ gateway }, { logger });
  const customer = await world.customer();
  const order = await customer.place(delivery({ paymentMethod: 'card' }));
  const pay = (card: object = CARD) =>
    customer.call('POST', '/payments', { orderId: order.id, method: 'card', card });
  const spoilCharges = (mishap) => (bank.plan.mishap = (call) => (call === 'charge' ? mishap : undefined));
  return { bank, gateway, world, customer, order, pay, spoilCharges, log: () => log };
}

describe('paying through the HTTP gateway', () => {
  it('charges a card, saves it, and then charges its token', async () => {
    const { bank, customer, order, pay } = await setUp();
    const { body } = await pay({ ...CARD, save: true });
    expect((await customer.order(order)).status).toBe('searching');
    const [saved] = (await customer.get('/me/cards')).items;
    const topUp = await customer.post('/wallet/topup', { amount: 50_000, card: { savedId: saved.id } });
    expect(bank.charges).toMatchObject([
      { key: body.id, amount: 35_000, currency: 'VND', card: { ...CARD, save: true } },
      { key: topUp.id, amount: 50_000, currency: 'VND', card: { token: `token-${body.id}` } },
    ]);
    expect(await customer.balance()).toBe(50_000);
  });

  it('leaves a declined order a draft', async () => {
    const { customer, order, pay } = await setUp();
    expect(await pay({ ...CARD, number: SANDBOX_CARDS.declined })).toMatchObject({ status: 402 });
    expect(await customer.order(order)).toMatchObject({ status: 'draft', paymentError: 'card_declined' });
  });

  it("passes on the bank's page, and voids a charge that is never confirmed", async () => {
    const { bank, world, customer, order, pay } = await setUp();
    const { body } = await pay({ ...CARD, number: SANDBOX_CARDS.asksBank });
    expect(body).toMatchObject({ status: 'pending', confirmUrl: `https://bank.example/${body.id}` });
    await world.wait(16 * 60_000);
    expect(bank.verdicts.get(body.id)).toEqual({ status: 'voided' });
    expect(await customer.order(order)).toMatchObject({
      status: 'draft',
      paymentError: 'card_not_confirmed',
    });
  });

  it.each(['lose_reply', 'stall', 'error'])(
    'charges once when it took the money and then: %s',
    async (mishap) => {
      const { bank, world, customer, order, pay, spoilCharges, log } = await setUp(
        mishap === 'stall' ? 2000 : undefined,
      );
      spoilCharges(mishap);
      for (let tap = 0; tap < 3; tap += 1) expect((await pay()).body.status).toBe('pending');
      await world.wait(2000);
      expect((await customer.order(order)).status).toBe('searching');
      expect(bank.charges).toHaveLength(1);
      expect(log()).toContain('calling the card gateway failed');
      expect(log()).not.toContain(CARD.number);
    },
  );

  it.each(['lose_request', 'refuse'])(
    'voids a charge that it never saw, before another starts: %s',
    async (mishap) => {
      const { bank, world, customer, order, pay, spoilCharges } = await setUp();
      spoilCharges(mishap);
      const { body } = await pay();
      await world.wait(2000);
      expect(bank.verdicts.get(body.id)).toEqual({ status: 'voided' });
      expect(await customer.order(order)).toMatchObject({ status: 'draft', paymentError: 'payment_failed' });
      spoilCharges(undefined);
      expect((await pay()).body.status).toBe('done');
      expect(bank.paid()).toHaveLength(1);
    },
  );

  it('keeps a charge pending through an outage and a restart, and then finishes it', async () => {
    const { bank, gateway, world, customer, order, pay } = await setUp();
    bank.plan.mishap = () => 'error';
    const { body } = await pay();
    await world.wait(IN_FLIGHT_MS);
    expect(await customer.get(`/payments/${body.id}`)).toMatchObject({ status: 'pending' });
    const { phone } = await customer.get('/me');
    await world.server.close();

    bank.plan.mishap = () => undefined;
    const restarted = await startWorld({ db: world.services.db, gateway });
    await restarted.wait(2 * IN_FLIGHT_MS);
    expect((await (await restarted.signIn({ phone })).order(order)).status).toBe('searching');
    expect(bank.charges).toHaveLength(1);
  });
});

describe('reading replies', () => {
  async function chargeAnswered(status: number, text: string) {
    const paths: unknown[] = [];
    const server = await startLocalServer((request, response) => {
      paths.push(request.url);
      response.writeHead(status, { location: '/elsewhere' }).end(text);
    });
    onTestFinished(server.close);
    const gateway = httpGateway({ url: `${server.url}/`, timeoutMs: 10_000 });
    const outcome = await gateway
      .charge({ key: 'key', amount: 1000, card: CARD, returnUrl: '', callbackUrl: '' })
      .catch((error) => error);
    expect(paths).toEqual(['/charges']);
    return outcome;
  }

  it.each([
    [307, '{"status":"done"}'],
    [402, '{"status":"declined","error":"card_declined"}'],
    [404, '{"status":"not_found"}'],
    [200, ''],
    [200, `${CARD.number} is no good`],
    [200, `{"status":"${CARD.number}"}`],
  ])('takes %i %s as unknown, and does not quote it', async (status, text) => {
    const error = await chargeAnswered(status, text);
    expect(error).toBeInstanceOf(Error);
    expect(`${error.stack} ${error.cause}`).not.toContain('4242');
  });

  it.each([
    [{ status: 'pending', confirmUrl: 'javascript:alert(1)' }, { status: 'pending' }],
    [{ status: 'pending', confirmUrl: 'https://bank.example/\0' }, { status: 'pending' }],
    [{ status: 'done', cardToken: null }, { status: 'done' }],
    [
      { status: 'declined', error: 'do_not_honour' },
      { status: 'declined', error: 'card_declined' },
    ],
  ])('keeps the status of %j without its flawed detail', async (reply, verdict) => {
    expect(await chargeAnswered(200, JSON.stringify(reply))).toEqual(verdict);
  });
});
