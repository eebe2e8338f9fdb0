import { parcelsOf } from '../packages/core/src';
import type { Database } from '../apps/server/src/db/database';
import type { Tables } from '../apps/server/src/db/tables';
import { parseOrder } from '../apps/server/src/orders/store';
import type { OrderRecord } from '../apps/server/src/orders/record';
import { auditBooks } from '../apps/server/src/testing/books';
import type { LocalGateway } from '../apps/server/src/testing/localGateway';
import type { Town } from './town';

export type Figures = Record<string, number>;

interface Stored {
  orders: OrderRecord[];
  walletLines: Tables['ledger'][];
  arrivals: Tables['arrivals'][];
  withdrawals: Tables['withdrawals'][];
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

function wasPaidBy(order: OrderRecord | undefined, method: string): boolean {
  return order?.money.payments.some((line) => line.method === method && line.amount > 0) ?? false;
}

function* brokenPromises({ promises, owners }: Town, stored: Stored): Generator<string> {
  const { orders, walletLines, charges, arrivals, withdrawals, photos } = stored;
  const byId = new Map(orders.map((order) => [order.id, order]));
  const stops = orders.flatMap((order) => order.stops);
  const caused = (cause: string): Stored['walletLines'] => walletLines.filter((line) => line.cause === cause);
  yield* differences('order', owners.keys(), [...byId.keys()]);
  yield* differences('photo', promises.photos, photos);
  yield* differences(
    'payout',
    promises.payouts,
    caused('payout').flatMap(({ note }) => note ?? []),
  );
  yield* differences(
    'returned collection',
    promises.returnedCollections,
    caused('collection_return').map(({ orderId }) => orderId),
  );
  yield* differences(
    'transfer',
    promises.transfers,
    arrivals.map(({ bankId, amount }) => `${bankId} of ${amount}`),
  );
  yield* differences(
    'withdrawal',
    [...promises.withdrawals].map((entry) => entry.join(' ')),
    withdrawals.map(({ id, status }) => `${id} ${status}`),
  );
  yield* differences(
    'done stop',
    promises.doneStops,
    stops.filter(({ state }) => state === 'done').map(({ id }) => id),
  );
  yield* differences(
    'failed hand-over',
    promises.failedStops,
    orders.flatMap(({ reports }) =>
      reports.filter(({ kind }) => kind === 'cant_deliver').map(({ stopId }) => stopId),
    ),
  );
  yield* differences(
    'step',
    promises.statuses.map(({ orderId, status }) => `${orderId} ${status}`),
    // A deadline has no author.
    orders.flatMap(({ id, events }) =>
      events
        .filter(({ status, byUserId }) => byUserId && (status === 'accepted' || status === 'cancelled'))
        .map(({ status }) => `${id} ${status}`),
    ),
  );
  for (const { orderId, method } of promises.payments) {
    // A transfer that is done may have come too late, and be in the wallet.
    const keptInWallet = charges.some((charge) => charge.orderId === orderId && charge.inWallet);
    if (!wasPaidBy(byId.get(orderId), method) && !keptInWallet)
      yield `the ${method} payment of ${orderId} is lost`;
  }
  for (const [amount, told] of promises.topUps) {
    const outcomes = charges.flatMap((charge) =>
      !charge.orderId && charge.amount === amount ? [charge.status] : [],
    );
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
    charges
      .filter(({ status, method }) => status === 'done' && method === 'card')
      .map(({ id, amount }) => `${id} of ${amount}`),
  );
  // A second charge would be refunded, and the books would balance, but the card would still have paid twice.
  for (const { id, money } of orders) {
    const givenUp = charges.filter(({ orderId, inWallet }) => orderId === id && inWallet).length;
    const paid = (purpose: string): number =>
      money.payments.filter(({ cause, amount }) => amount > 0 && cause === purpose).length;
    if (paid('order') > 1) yield `${id} was paid ${paid('order')} times`;
    if (paid('late_charge') > givenUp) yield `${id} was charged again without anyone giving a charge up`;
  }
}

/** Throws unless the database agrees with the clients, with the gateway and with itself. */
export async function audit(db: Database, town: Town, gateway: LocalGateway): Promise<Figures> {
  const { read } = db;
  const stored: Stored = {
    orders: (await read.selectFrom('orders').select(['id', 'record']).execute()).map(parseOrder),
    walletLines: await read.selectFrom('ledger').selectAll().where('account', '=', 'wallet').execute(),
    charges: await read.selectFrom('charges').selectAll().execute(),
    arrivals: await read.selectFrom('arrivals').selectAll().execute(),
    withdrawals: await read.selectFrom('withdrawals').selectAll().execute(),
    photos: (await read.selectFrom('photos').select('id').execute()).map(({ id }) => id),
  };
  const cardsCharged = gateway.paid().reduce((sum, { amount }) => sum + amount, 0);
  const firstStock = Object.fromEntries(town.products.map(({ id, stock }) => [id, stock]));
  const count = (holds: (order: OrderRecord) => boolean): number => stored.orders.filter(holds).length;
  const paidBy = (method: string): number => count((order) => wasPaidBy(order, method));
  const required = {
    orders: stored.orders.length,
    delivered: count(({ status }) => status === 'delivered'),
    cancelled: count(({ status }) => status === 'cancelled'),
    'with several drop-offs': count((order) => parcelsOf(order).length > 1),
    'paid by card': paidBy('card'),
    'paid by transfer': paidBy('transfer'),
    'paid in cash': paidBy('cash'),
    'card charges': gateway.paid().length,
    "paid on the gateway's page": gateway.paid().filter(({ card }) => !card).length,
    transfers: stored.arrivals.length,
  };
  const faults = [
    ...brokenPromises(town, stored),
    ...wrongCharges(gateway, stored),
    ...Object.entries(required).flatMap(([name, figure]) =>
      figure === 0 ? [`the run had nothing ${name}`] : [],
    ),
  ];
  if (faults.length > 0) throw new Error(`${faults.length} faults:\n${faults.slice(0, 20).join('\n')}`);
  await auditBooks({ db, clock: Date }, { cardsCharged, firstStock });
  // A short run may have none of these.
  return {
    ...required,
    'paid by wallet': paidBy('wallet'),
    'failed hand-overs': town.promises.failedStops.length,
    withdrawals: stored.withdrawals.length,
  };
}
