import {
  cashDueAt,
  hasEnded,
  isHeld,
  isOnTheRoad,
  nextCourierStep,
  parcelSituation,
  parcelsOf,
  situationOf,
  stopToWorkAt,
} from '@errand/core';
import { expect, test } from 'vitest';
import { MINUTE, startCast } from '../testing/cast';
import { Dice } from '../testing/dice';
import {
  DROPOFF,
  PICKUP,
  SENDER,
  collect,
  delivery,
  doorsAt,
  gift,
  northOfShop,
  purchase,
} from '../testing/requests';

const SEEDS = Number(process.env.WALK_SEEDS ?? 4);
const ORDERS_PER_SEED = 8;
const MOVES_PER_ORDER = 22;

function anyRequest(dice: Dice, products: string[], now: number) {
  const paymentMethod = dice.pick(['wallet', 'card', 'cash']);
  const doors = (changes = {}) => [
    PICKUP,
    ...doorsAt([1800, 5400, 3600].slice(0, dice.between(1, 3)), changes),
  ];
  const items = products.slice(0, dice.between(1, 2)).map((productId) => ({ productId, qty: 1 }));
  const parcel = dice.percent(60) ? { size: 'M', weightKg: 2 } : undefined;
  const request = dice.pick([
    () => gift('', { items, stops: paymentMethod === 'cash' ? [SENDER, DROPOFF] : [DROPOFF] }),
    () => gift('', { items, type: 'shop' }),
    () => delivery({ type: 'gift' }),
    () => purchase(),
    () => delivery({ stops: doors() }),
    () => collect({ stops: doors({ collectAmount: 100_000 }), collectAmount: undefined, package: parcel }),
  ])();
  const deliverAt = dice.percent(15)
    ? new Date(Math.ceil(now / 1_800_000 + 3) * 1_800_000).toISOString()
    : undefined;
  return { ...request, paymentMethod, deliverAt };
}

test.each(Array.from({ length: SEEDS }, (_, seed) => seed))(
  'walk %i: every order can still end, every view agrees, and books and stock add up',
  async (seed) => {
    const dice = new Dice(`walk ${seed}`);
    const { world, operator } = await startCast();
    await operator.patch('/operator/settings', { feeSharePercent: dice.pick([0, 12.5]) });
    const shops = [await world.supplier({ sharePercent: 10 }), await world.supplier(northOfShop(1000))];
    const products = await Promise.all(
      shops.map(({ id }) => world.product({ supplierId: id, stock: 50, price: 30_000 })),
    );

    for (let count = 0; count < ORDERS_PER_SEED; count += 1) {
      const customer = await world.customer(dice.pick([300_000, 1_000_000]));
      let order = await customer.placeAndPay(anyRequest(dice, products, world.now()));
      const path = `/orders/${order.id}`;
      let courier = await world.courier();
      const links = await Promise.all(
        parcelsOf(order).map(async ({ id }) => [
          id,
          (await customer.post(`${path}/link`, { stopId: id })).token,
        ]),
      );

      async function takeStep(seen, stopId?: string) {
        const stop = stopToWorkAt(seen, stopId);
        const status = nextCourierStep(seen, stopId);
        if (status === 'cash') return courier.attempt(`${path}/cash`, { amount: cashDueAt(seen, stop) });
        const amounts = {
          goodsActual: dice.pick([150_000, 240_000]),
          collectedAmount: dice.pick([100_000, 100_000, 90_000]),
        };
        const photoId = ['picked_up', 'delivered'].includes(status) ? await courier.photo() : undefined;
        return status && courier.attempt(`${path}/status`, { status, stopId: stop.id, photoId, ...amounts });
      }

      async function goOn() {
        if (order.status === 'scheduled') return world.wait(30 * MINUTE);
        if (order.status !== 'searching') return expect(await takeStep(order)).toBeOneOf(['ok', undefined]);
        courier = await world.courier();
        await courier.attempt(`${path}/status`, { status: 'accepted' });
      }

      function decide() {
        const stop = { placeName: 'Nơi khác', ...northOfShop(dice.between(1000, 9000)) };
        const choice = dice.pick(['retry', 'redirect', 'return', 'return']);
        return customer.attempt(`${path}/decision`, {
          stopId: dice.pick(order.stops.filter(isHeld).concat(order.stops[0])).id,
          choice,
          stop,
          agreedTotal: 9_000_000,
        });
      }

      async function decideClaims() {
        for (const { id } of order.claims) {
          await operator.attempt(`/operator${path}/claims/${id}`, {
            decision: dice.pick(['book', 'reject']),
            reason: 'Sample',
          });
        }
      }

      let stale = order;
      const cantDeliver = () => courier.attempt(`${path}/problem`, { reason: 'Nobody', cantDeliver: true });
      const moves = [
        ...Array(14).fill(goOn),
        ...Array(3).fill(decide),
        () => takeStep(order, dice.pick(order.stops).id),
        () => takeStep(stale),
        () => world.wait(dice.pick([1, 5, 10]) * MINUTE),
        () => dice.percent(50) && courier.attempt(`${path}/release`, { reason: 'Rain' }),
        () => dice.percent(50) && dice.pick([customer, operator]).attempt(`${path}/reassign`),
        () => dice.percent(25) && customer.attempt(`${path}/cancel`),
        () =>
          dice.percent(40) &&
          operator.attempt(`${path}/cancel`, {
            goods: dice.pick(['return', 'write_off', 'customer']),
            payCourier: dice.percent(70),
            reason: 'Sample',
          }),
        () => operator.attempt(`/operator${path}/resolve`),
        () => customer.attempt('/payments', { orderId: order.id, method: 'wallet' }),
        decideClaims,
      ];

      for (
        let move = 0;
        move < MOVES_PER_ORDER || stopToWorkAt(order) || !hasEnded(order.status);
        move += 1
      ) {
        expect(move, `${order.type} ${order.status} does not end`).toBeLessThan(MOVES_PER_ORDER + 25);
        const atDoor = order.status === 'delivering' && dice.percent(35);
        await (move >= MOVES_PER_ORDER ? goOn : atDoor ? cantDeliver : dice.pick(moves))();

        // A courier is heard on asking, so theirs is read first.
        const theirs = (await courier.call('GET', path)).body;
        if (isOnTheRoad(order.status)) stale = order;
        order = await operator.order(order);
        if (theirs.id && theirs.revision === order.revision)
          expect(situationOf(theirs)).toBe(situationOf(order));
        const hers = await customer.order(order);
        if (hers.revision === order.revision) expect(situationOf(hers)).toBe(situationOf(order));
        const [parcelId, token] = dice.pick(links);
        if (!order.silentSince)
          expect((await world.stranger.get(`/track/${token}`)).situation).toBe(
            parcelSituation(order, parcelId),
          );
      }
      await decideClaims();
      await operator.post(`/operator${path}/resolve`);
      expect((await operator.order(order)).flags).toEqual([]);
      await world.audit();
    }
  },
);
