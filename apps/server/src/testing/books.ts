import { isDeepStrictEqual } from 'node:util';
import { goodsTotal, hasEnded, isOnTheRoad, lessShare, owesCash, statusByStops, sumOf } from '@errand/core';
import type { Reader } from '../db/database';
import type { Tables } from '../db/tables';
import { readCourierAccount } from '../ledger/couriers';
import type { Posting } from '../ledger/postings';
import { readWallet } from '../ledger/wallet';
import { NO_MONEY, afterPosting } from '../orders/money';
import { orderRecordSchema } from '../orders/record';
import type { OrderRecord } from '../orders/record';
import { nextWakeOf, shopStopsOf } from '../orders/standing';
import { parseOrder } from '../orders/store';
import type { Parts } from '../services';
import { auditPayments } from './paymentBooks';

export interface Outside {
  /** What the gateway says that it took from cards. */
  cardsCharged: number;
  /** Each product's stock before any order. */
  firstStock: Record<string, number>;
}

type Line = Tables['ledger'];
type Same = (what: string, actual: unknown, expected: unknown) => void;

function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    (groups.get(key) ?? groups.set(key, []).get(key)!).push(item);
  }
  return groups;
}

const on = (lines: Line[], account: Line['account']) =>
  sumOf(lines.filter((line) => line.account === account));
const plain = (value: unknown) => JSON.parse(JSON.stringify(value ?? null));

function auditOrder(order: OrderRecord, lines: Line[], same: Same) {
  const { id, money, status } = order;
  same(`record of ${id}`, orderRecordSchema.safeParse(order).error?.message, undefined);
  same(
    `legs of ${id}`,
    order.addressBy || order.legs.length === 0 ? order.stops.length - 1 : order.legs.length,
    order.stops.length - 1,
  );
  same(`price lines of ${id}`, sumOf(order.priceLines), order.total);
  same(
    `endings of ${id}`,
    order.events.filter((event) => hasEnded(event.status)).length,
    Number(hasEnded(status)),
  );
  if (isOnTheRoad(status)) same(`status of ${id}`, status, statusByStops(order));
  if (hasEnded(status)) same(`account of ended order ${id}`, on(lines, 'order'), 0);

  let summed = NO_MONEY;
  for (const posting of groupBy(lines, (line) => line.id).values()) {
    const { cause, method, purpose, at } = posting[0]!;
    summed = afterPosting(summed, { cause, method, purpose, lines: posting } as Posting, at);
  }
  const byAmount = (of: typeof money) =>
    plain({
      ...of,
      payments: of.payments.toSorted((a, b) => a.amount - b.amount || a.cause.localeCompare(b.cause)),
    });
  same(`money of ${id}`, byAmount(money), byAmount(summed));
  same(`amount due on ${id} is not negative`, money.due >= 0, true);
  same(`refunds of ${id} are within its payments`, sumOf(money.payments) >= 0, true);
  same(`collected cash of ${id} is not negative`, on(lines, 'collected') >= 0, true);

  const byOperator =
    order.endCause === 'operator' || money.payments.some(({ cause }) => cause === 'goodwill');
  if (status === 'delivered' || order.endCause === 'returned') {
    if (!byOperator) same(`charged for ${id}`, money.charged, order.total);
    same(`courier's pay for ${id}`, money.courierPaid, lessShare(order.fee, order.feeSharePercent));
  } else if (hasEnded(status) || status === 'draft') {
    if (!byOperator) same(`charged for ${id}`, money.charged, 0);
  } else if (!order.stops.some((stop) => owesCash(stop) || stop.kind === 'return')) {
    same(`charged for ${id}`, money.charged, order.total);
  }
  for (const { supplierId, sharePercent = 0 } of shopStopsOf(order)) {
    const sold = order.items.filter(
      (item) => hasEnded(status) && item.supplierId === supplierId && item.hold === 'taken',
    );
    const owed = sumOf(lines.filter(({ ownerId }) => ownerId === supplierId));
    same(`owed to ${supplierId} for ${id}`, owed, lessShare(goodsTotal(sold), sharePercent));
  }
}

async function auditPeople(
  parts: Pick<Parts, 'db' | 'clock'>,
  orders: OrderRecord[],
  ledger: Line[],
  same: Same,
) {
  const byOwner = groupBy(ledger, (line) => line.ownerId);
  const byCustomer = groupBy(orders, (order) => order.customerId);
  const everything = { limit: ledger.length + 1000 };
  for (const { id, balance } of await parts.db.read.selectFrom('users').selectAll().execute()) {
    const lines = byOwner.get(id) ?? [];
    const theirs = byCustomer.get(id) ?? [];
    const wallet = await readWallet(parts.db.read, id, everything);
    same(
      `balance of ${id}`,
      [balance, wallet.balance, balance >= 0],
      [on(lines, 'wallet'), on(lines, 'wallet'), true],
    );
    same(`wallet history of ${id}`, sumOf(wallet.items.filter(({ status }) => status === 'done')), balance);
    same(`collected cash of ${id}`, wallet.collected, on(lines, 'collected'));
    same(
      `amounts due from ${id}`,
      sumOf(wallet.dues),
      sumOf(theirs.map(({ money }) => ({ amount: money.due }))),
    );
    same(
      `${id} has at most 10 active orders`,
      theirs.filter(({ status }) => !hasEnded(status)).length <= 10,
      true,
    );
    if (!lines.some(({ account }) => account === 'courier')) continue;
    const { net, items } = await readCourierAccount(parts, id, everything);
    same(`account of courier ${id}`, net, 0 - on(lines, 'courier'));
    same(
      `entries of courier ${id}`,
      sumOf(items) - sumOf(lines.filter(({ cause }) => cause === 'courier_settled')),
      net,
    );
  }
}

async function auditStockAndJobs(reader: Reader, orders: OrderRecord[], { firstStock }: Outside, same: Same) {
  const holdIn = ({ status, pendingPayment }: OrderRecord) =>
    isOnTheRoad(status) || status === 'delivered'
      ? 'taken'
      : hasEnded(status) || (status === 'draft' && !pendingPayment)
        ? 'none'
        : 'reserved';
  for (const order of orders) {
    const keptOrBack =
      order.goodsFate || order.claims.length > 0 || order.stops.some(({ kind }) => kind === 'return');
    const holds = order.items
      .filter(({ productId, soldOut }) => productId && !soldOut)
      .map(({ hold }) => hold);
    if (!keptOrBack || order.endCause === 'returned')
      same(
        `stock held by ${order.id}`,
        holds,
        holds.map(() => holdIn(order)),
      );
  }
  const items = groupBy(
    orders.flatMap((order) => order.items),
    (item) => `${item.productId} ${item.hold}`,
  );
  for (const { id, stock, reserved, soldOut } of await reader.selectFrom('products').selectAll().execute()) {
    const held = (hold: string) =>
      sumOf((items.get(`${id} ${hold}`) ?? []).map(({ qty }) => ({ amount: qty })));
    if (id in firstStock && !soldOut) same(`stock of ${id}`, stock, firstStock[id]! - held('taken'));
    same(`reserved of ${id}`, reserved, held('reserved'));
  }
  const jobs = groupBy(
    orders.filter(({ status }) => isOnTheRoad(status)),
    (order) => order.courierId ?? '',
  );
  for (const { userId, jobId } of await reader.selectFrom('couriers').selectAll().execute()) {
    same(`job of courier ${userId}`, jobId ?? '', (jobs.get(userId) ?? []).map(({ id }) => id).join());
  }
}

/** Throws, naming all that does not add up. Call it when the gateway has taken nothing that is still pending. */
export async function auditBooks(parts: Pick<Parts, 'db' | 'clock'>, outside: Outside) {
  const faults: string[] = [];
  const same: Same = (what, actual, expected) => {
    if (!isDeepStrictEqual(actual, expected))
      faults.push(`${what}: ${JSON.stringify(actual)}, not ${JSON.stringify(expected)}`);
  };
  const { read } = parts.db;
  const ledger = (await read.selectFrom('ledger').selectAll().execute()).sort(
    (a, b) => a.at - b.at || (a.id < b.id ? -1 : 1),
  );
  const orders = (await read.selectFrom('orders').select(['id', 'record']).execute()).map(parseOrder);
  const timers = new Set(
    (await read.selectFrom('timers').select('key').where('kind', '=', 'order').execute()).map(
      ({ key }) => key,
    ),
  );

  for (const [id, lines] of groupBy(ledger, (line) => line.id)) same(`sum of posting ${id}`, sumOf(lines), 0);
  same('taken from cards', 0 - on(ledger, 'gateway'), outside.cardsCharged);
  const byOrder = groupBy(ledger, (line) => line.orderId ?? '');
  for (const order of orders) {
    auditOrder(order, byOrder.get(order.id) ?? [], same);
    if (nextWakeOf(order) !== undefined) same(`${order.id} has its timer`, timers.has(order.id), true);
  }
  await auditPayments(read, orders, ledger, same);
  await auditPeople(parts, orders, ledger, same);
  await auditStockAndJobs(read, orders, outside, same);
  if (faults.length > 0) throw new Error(`The books do not add up:\n${faults.slice(0, 30).join('\n')}`);
}
