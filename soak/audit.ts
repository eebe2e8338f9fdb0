import type { Database } from '../apps/server/src/db/database';
import type { Tables } from '../apps/server/src/db/tables';
import { parseOrder } from '../apps/server/src/orders/store';
import type { OrderRecord } from '../apps/server/src/orders/store';
import { auditBooks } from '../apps/server/src/testing/books';
import type { LocalGateway } from '../apps/server/src/testing/localGateway';
import type { Promises, Town } from './town';

export type Figures = Record<string, number>;

interface Stored {
  orders: OrderRecord[];
  txns: Tables['walletTxns'][];
  charges: Tables['charges'][];
  photos: string[];
}

/** What is in one list more often than in the other: lost, or done twice. */
function* differences(what: string, promised: Iterable<unknown>, stored: unknown[]): Generator<string> {
  const surplus = new Map<unknown, number>();
  for (const item of stored) surplus.set(item, (surplus.get(item) ?? 0) + 1);
  for (const item of promised) surplus.set(item, (surplus.get(item) ?? 0) - 1);
  for (const [item, count] of surplus) {
    if (count !== 0) yield `${what} ${String(item)} is ${count < 0 ? 'lost' : 'stored once too often'}`;
  }
}

function* brokenPromises(promises: Promises, { orders, txns, photos }: Stored): Generator<string> {
  const byId = new Map(orders.map((order) => [order.id, order]));
  const ofKind = (kind: string): Stored['txns'] => txns.filter((txn) => txn.kind === kind);
  const refs = (kind: string): string[] => ofKind(kind).map(({ ref }) => ref);
  yield* differences('order', promises.orders, [...byId.keys()]);
  yield* differences('photo', promises.photos, photos);
  yield* differences('payout', promises.payouts, refs('payout'));
  yield* differences('returned collection', promises.returnedCollections, refs('collection_return'));
  yield* differences(
    'step',
    promises.statuses.map(({ orderId, status }) => `${orderId} ${status}`),
    // A search starts by a payment or a release, and a deadline has no author.
    orders.flatMap(({ events }) =>
      events
        .filter(({ status, byUserId }) => byUserId && !['draft', 'searching', 'failed'].includes(status))
        .map(({ orderId, status }) => `${orderId} ${status}`),
    ),
  );
  for (const { orderId, method } of promises.payments) {
    const paid = byId.get(orderId)?.receipt.some((line) => line.method === method && line.amount > 0);
    if (!paid) yield `the ${method} payment of ${orderId} is lost`;
  }
  for (const [amount, told] of promises.topUps) {
    const outcomes = ofKind('topup').flatMap((txn) => (txn.amount === amount ? [txn.status] : []));
    const allowed = { done: ['done'], pending: ['done', 'failed'], refused: ['failed'] }[told];
    if (!allowed.includes(outcomes.join()))
      yield `the top-up of ${amount} was ${told}, but is [${outcomes.join()}]`;
  }
}

function* wrongCharges(gateway: LocalGateway, { orders, charges }: Stored): Generator<string> {
  const asked = gateway.charges.map(({ key }) => key);
  yield* differences('gateway call', new Set(asked), asked);
  yield* differences(
    'charge',
    gateway.paid().map(({ key, amount }) => `${key} of ${amount}`),
    charges.filter(({ status }) => status === 'done').map(({ id, amount }) => `${id} of ${amount}`),
  );
  // A second charge would be refunded, and the books would balance, but the card would still have paid twice.
  for (const { id, receipt, goodsActual } of orders) {
    const paid = receipt.filter(
      ({ cause, amount }) => amount > 0 && (cause === 'order' || cause === 'late_charge'),
    );
    // A purchase's amount due may be paid just as the order is cancelled.
    if (paid.length > (goodsActual ? 2 : 1)) yield `${id} was paid ${paid.length} times`;
  }
}

/** Throws unless the database agrees with the clients, with the gateway and with itself. */
export async function audit({ read }: Database, town: Town, gateway: LocalGateway): Promise<Figures> {
  const stored: Stored = {
    orders: (await read.selectFrom('orders').select('record').execute()).map(parseOrder),
    txns: await read.selectFrom('walletTxns').selectAll().execute(),
    charges: await read.selectFrom('charges').selectAll().execute(),
    photos: (await read.selectFrom('photos').select('id').execute()).map(({ id }) => id),
  };
  const cardsCharged = gateway.paid().reduce((sum, { amount }) => sum + amount, 0);
  const firstStock = Object.fromEntries(town.products.map(({ id, stock }) => [id, stock]));
  const count = (holds: (order: OrderRecord) => boolean): number => stored.orders.filter(holds).length;
  const paidBy = (method: string): number =>
    count(({ receipt }) => receipt.some((line) => line.method === method && line.amount > 0));
  const figures = {
    orders: stored.orders.length,
    delivered: count(({ status }) => status === 'delivered'),
    cancelled: count(({ status }) => status === 'cancelled'),
    'paid by wallet': paidBy('wallet'),
    'paid by card': paidBy('card'),
    'paid in cash': paidBy('cash'),
    'card charges': gateway.paid().length,
  };
  const faults = [
    ...brokenPromises(town.promises, stored),
    ...wrongCharges(gateway, stored),
    ...(await auditBooks(read, { cardsCharged, firstStock })),
    ...Object.entries(figures).flatMap(([name, figure]) =>
      figure === 0 ? [`the run had nothing ${name}`] : [],
    ),
  ];
  if (faults.length > 0) throw new Error(`${faults.length} faults:\n${faults.slice(0, 20).join('\n')}`);
  return figures;
}
