import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nextCourierStep } from '@errand/core';
import { CARD } from '../testing/person';
import { DROPOFF, SENDER, collect, delivery, gift, purchase } from '../testing/requests';
import { startWorld } from '../testing/world';

const KINDS = [
  'place',
  'pay',
  'pay',
  'ride',
  'ride',
  'ride',
  'ride',
  'cancel',
  'release',
  'topUp',
  'transfer',
  'giveUp',
  'withdraw',
  'return',
  'retry',
  'wait',
] as const;
const METHODS = ['wallet', 'card', 'transfer', 'cash'];
const MOODS = ['charge', 'charge', 'decline', 'loseReply', 'loseRequest', 'askBank'] as const;

const action = fc.record({
  kind: fc.constantFrom(...KINDS),
  who: fc.nat(999),
  which: fc.nat(999),
  how: fc.nat(999),
});
const pick = <T>(items: readonly T[], index: number) => items[index % items.length]!;

/** Each round's actions run at once. The model is what the clients were told; the audit is what the database holds. */
test.each([1, 2, 3, 4, 5, 6])(
  'money and stock add up through random interleavings, seed %i',
  async (seed) => {
    const rounds = fc.sample(fc.noBias(fc.array(action, { minLength: 3, maxLength: 7 })), {
      seed,
      numRuns: 70,
    });
    const world = await startWorld();
    await world.openBankAccount();
    const memos: string[] = [];
    const customers = [await world.customer(900_000), await world.customer(300_000)];
    const couriers = [await world.courier(), await world.courier()];
    const photos = await Promise.all(couriers.map((courier) => courier.photo()));
    const productId = await world.product({ price: 100_000, stock: 12 });
    const sent: (() => Promise<unknown>)[] = [];
    const told = {
      orderOfKey: new Map<string, string>(),
      paid: new Set<string>(),
      cancelled: new Set<string>(),
    };

    function send(
      person: (typeof customers)[number],
      path: string,
      body: object,
      remember?: (reply, key: string) => void,
    ) {
      const key = `key-${sent.length}`;
      const request = async () => {
        const reply = await person.call('POST', path, body, { 'idempotency-key': key });
        expect(reply.status, JSON.stringify(reply.body)).toBeLessThan(500);
        if (reply.status === 200) remember?.(reply.body, key);
      };
      sent.push(request);
      return request();
    }

    async function act({ kind, who, which, how }, orders) {
      const among = (...statuses: string[]) =>
        pick(
          orders.filter((order) => statuses.includes(order.status)),
          which,
        );
      const ownerOf = (order) => customers.find((customer) => customer.id === order.customerId)!;
      const [courier, photoId] = [pick(couriers, who), pick(photos, who)];
      const job = orders.find((order) => order.courierId === courier.id && nextCourierStep(order));
      const method = pick(METHODS, how);

      if (kind === 'place') {
        const items = [{ productId, qty: 1 + (how % 2) }];
        const present = gift(productId, { items, stops: method === 'cash' ? [SENDER, DROPOFF] : [DROPOFF] });
        const request = pick([present, present, purchase(), delivery(), collect()], which);
        return send(
          pick(customers, who),
          '/orders',
          { ...request, paymentMethod: method, agreedTotal: 999_000 },
          (order, key) => {
            expect(order.id).toBe(told.orderOfKey.get(key) ?? order.id);
            told.orderOfKey.set(key, order.id);
          },
        );
      }
      if (kind === 'pay') {
        const order = orders.find((candidate) => candidate.amountDue > 0) ?? among('draft');
        world.bank.mood = pick(MOODS, who);
        const payment = { orderId: order?.id, method: pick(METHODS, how % 3), card: CARD };
        return (
          order &&
          send(ownerOf(order), '/payments', payment, ({ status, transfer }) => {
            if (transfer) memos.push(transfer.memo);
            else if (status === 'done' && payment.method !== 'transfer') told.paid.add(order.id);
          })
        );
      }
      if (kind === 'ride' && job) {
        const status = nextCourierStep(job);
        const step = {
          status,
          photoId,
          goodsActual: pick([150_000, 200_000, 240_000], how),
          collectedAmount: 200_000,
        };
        return send(
          courier,
          `/orders/${job.id}/${status === 'cash' ? 'cash' : 'status'}`,
          status === 'cash' ? { amount: job.total } : step,
        );
      }
      if (kind === 'ride')
        return (
          among('searching') &&
          send(courier, `/orders/${among('searching').id}/status`, { status: 'accepted' })
        );
      if (kind === 'cancel') {
        const order = among('draft', 'searching', 'accepted', 'picked_up', 'cancelled');
        return (
          order &&
          send(who % 2 ? world.operator : ownerOf(order), `/orders/${order.id}/cancel`, {}, () =>
            told.cancelled.add(order.id),
          )
        );
      }
      if (kind === 'release')
        return job && how % 3 === 0 && send(courier, `/orders/${job.id}/release`, { reason: 'Rain' });
      if (kind === 'transfer') {
        const amount = pick([20_000, 135_000, 300_000], how);
        return world.transfer({ id: `FT${who % 40}`, amount, memo: pick(memos.slice(-3), which) ?? '' });
      }
      if (kind === 'giveUp') {
        const order = pick(
          orders.filter(({ pendingPayment }) => pendingPayment),
          which,
        );
        return order && send(ownerOf(order), `/payments/${order.pendingPayment.id}/cancel`, {});
      }
      if (kind === 'withdraw')
        return send(pick(customers, who), '/wallet/withdrawals', {
          amount: 50_000,
          bankBin: '970436',
          account: '1',
          name: 'A',
        });
      if (kind === 'topUp')
        return send(pick(customers, who), '/wallet/topup', { amount: 100_000, card: CARD });
      if (kind === 'return')
        return (
          among('delivered') &&
          send(world.operator, `/operator/settlements/${among('delivered').id}/return`, { via: 'wallet' })
        );
      if (kind === 'retry') return pick(sent.slice(-12), which)?.();
      if (how % 2) world.bank.confirmAll();
      return world.wait(pick([2000, 2000, 60_000, 400_000], which));
    }

    const allOrders = async () => (await world.operator.get('/operator/orders?limit=100')).items;
    for (const round of rounds) {
      const orders = await allOrders();
      await Promise.all(round.map((step) => act(step, orders)));
    }
    await world.wait(31 * 60_000);

    const orders = await allOrders();
    await world.audit();
    expect(orders.map((order) => order.id).sort()).toEqual([...told.orderOfKey.values()].sort());
    for (const order of orders) {
      if (told.cancelled.has(order.id)) expect(order.status).toBe('cancelled');
      if (told.paid.has(order.id)) expect(order.receipt).not.toEqual([]);
    }
    expect(new Set(world.bank.requests.map((request) => request.key)).size).toBe(world.bank.requests.length);
    expect(orders.map((order) => order.status)).toEqual(expect.arrayContaining(['delivered', 'cancelled']));
  },
);
