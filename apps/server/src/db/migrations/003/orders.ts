import { orderMoney } from './money';
import { hasEnded, inPieces, insertAll } from './released';
import type { Db, OldEvent, OldOrder, OldProblem, OldStop } from './released';

const MINUTE = 60_000;
const ON_THE_ROAD = ['accepted', 'at_pickup', 'picked_up', 'delivering'];

/** The latest courier's, since a release starts the steps again. */
function reached({ events }: OldOrder, status: string): OldEvent | undefined {
  return events
    .slice(events.findLastIndex((event) => event.status === 'searching') + 1)
    .find((event) => event.status === status);
}

function tasksOf({ type, paymentMethod, package: parcel }: OldOrder, { kind }: OldStop): string[] {
  const cashAt = ['shop', 'purchase'].includes(type) ? 'dropoff' : 'pickup';
  const tasks: Record<OldStop['kind'], Record<string, string[]>> = {
    buy: { gift: ['load'], shop: ['load'], purchase: ['buy'] },
    pickup: { delivery: ['load'], collect: [parcel ? 'load' : 'meet'], gift: [] },
    dropoff: { gift: ['hand_over', 'show_card'], collect: parcel ? ['collect', 'hand_over'] : ['collect'] },
  };
  return [
    ...(paymentMethod === 'cash' && kind === cashAt ? ['take_cash'] : []),
    ...(tasks[kind][type] ?? ['hand_over']),
  ];
}

/** It waited for an operator, and still does. */
function failedHandOver(order: OldOrder): OldProblem | undefined {
  return hasEnded(order)
    ? undefined
    : order.problems.find(({ kind, resolvedAt }) => kind === 'cant_deliver' && !resolvedAt);
}

function stopOf(order: OldOrder, old: OldStop, supplierId: string | undefined): object {
  const { orderId: _orderId, seq: _seq, ...place } = old;
  const tasks = tasksOf(order, old);
  const cashTakenAt = tasks.includes('take_cash') ? order.cashTakenAt : undefined;
  const isDoor = old.kind === 'dropoff';
  const onlyCash = tasks.join() === 'take_cash';
  const done = onlyCash
    ? cashTakenAt && { at: cashTakenAt, photoId: undefined }
    : reached(order, isDoor ? 'delivered' : 'picked_up');
  const failed = isDoor ? failedHandOver(order) : undefined;
  const arrived = !isDoor && !onlyCash && reached(order, 'at_pickup');
  return {
    ...place,
    tasks,
    state: done ? 'done' : failed ? 'failed' : arrived ? 'arrived' : 'waiting',
    doneAt: done ? done.at : undefined,
    photoId: done ? done.photoId : undefined,
    cashTakenAt,
    failure: failed && { reason: failed.reason, at: failed.at, decideBy: failed.at, choice: 'operator' },
    ...(old.kind === 'buy' && { supplierId }),
    ...(isDoor && {
      parcelId: old.id,
      collectAmount: order.collectAmount,
      collectedAmount: order.settlement?.amount,
    }),
  };
}

function priceLinesOf({ fee, total, package: parcel }: OldOrder): object[] {
  const large = parcel?.size === 'L' ? 10_000 : 0;
  return [
    { kind: 'goods', amount: total - fee },
    { kind: 'base', amount: 15_000 },
    { kind: 'distance', amount: fee - 15_000 - large },
    { kind: 'large_package', amount: large },
  ].filter(({ amount }) => amount !== 0);
}

/** The way back is taken to be as long as the last leg out. */
function returnFeeOf({ type, package: parcel, legs }: OldOrder): number {
  if (type === 'collect' && !parcel) return 0;
  const fee = 15_000 + 5_000 * Math.ceil(Math.max(0, (legs.at(-1)?.distanceM ?? 0) - 2_000) / 1000);
  return Math.ceil(fee / 2000) * 1000;
}

function claimOf(
  order: OldOrder,
  { id, kind, byUserId, amount, photoId, reason, at, resolvedAt }: OldProblem,
): object {
  const onRecord: Record<string, boolean> = {
    refused_cash: order.cashTakenAt === at,
    refused_receipt: order.goodsActual === amount,
    refused_collection: order.settlement !== undefined,
  };
  const decided = order.status === 'cancelled' && onRecord[kind] ? 'booked' : 'rejected';
  const status = resolvedAt ? decided : 'open';
  return {
    id,
    kind: kind.replace('refused_', ''),
    byUserId,
    amount,
    photoId,
    refusal: reason,
    at,
    status,
    decidedAt: resolvedAt,
  };
}

/** Finishes what deleting an account left undone. */
function forget(order: OldOrder, deleted: Set<string>): void {
  for (const event of order.events) if (deleted.has(event.byUserId ?? '')) event.reason = undefined;
  for (const problem of order.problems)
    if (deleted.has(problem.byUserId) && !problem.kind.startsWith('refused_')) problem.reason = '';
  if (order.courier && deleted.has(order.courierId ?? '')) order.courier.phone = undefined;
  if (!deleted.has(order.customerId)) return;
  if (order.review) order.review.comment = undefined;
  if (order.endCause === 'customer') order.endReason = undefined;
  for (const item of order.items) if (!item.productId) Object.assign(item, { name: '', text: undefined });
}

function recordOf(order: OldOrder, money: object, supplierId: string | undefined): object {
  const {
    internal,
    problems,
    thanks,
    review,
    receipt: _r,
    settlement: _s,
    amountDue: _a,
    collectAmount: _c,
    cashTakenAt: _t,
    ...kept
  } = order;
  const door = order.stops.at(-1)?.id;
  const isRefused = ({ kind }: OldProblem): boolean => kind.startsWith('refused_');
  const leftAt = (id: string): string =>
    order.events.findLast((event) => event.byUserId === id)?.at ?? order.updatedAt;
  return {
    ...kept,
    status: failedHandOver(order) ? 'delivering' : order.status,
    stops: order.stops.map((stop) => stopOf(order, stop, supplierId)),
    wayBack: [],
    items: order.items.map(({ orderId: _, ...item }) =>
      item.productId ? { ...item, supplierId, hold: internal.stockHold } : { ...item, hold: 'none' },
    ),
    events: order.events.map(({ orderId: _, ...event }) => event),
    priceLines: priceLinesOf(order),
    returnFee: returnFeeOf(order),
    feeSharePercent: 0,
    money,
    formerCouriers: internal.releasedBy.map((id) => ({ id, leftAt: leftAt(id) })),
    silenceCheckAt: ON_THE_ROAD.includes(order.status)
      ? new Date(Date.parse(order.updatedAt) + 5 * MINUTE).toISOString()
      : undefined,
    reports: problems
      .filter((problem) => !isRefused(problem))
      .map((report) => (report.kind === 'cant_deliver' ? { ...report, stopId: door } : report)),
    claims: problems.filter(isRefused).map((problem) => claimOf(order, problem)),
    links: internal.linkToken
      ? [{ token: internal.linkToken, parcelId: door, createdAt: order.createdAt }]
      : [],
    thanks:
      thanks === undefined ? [] : [{ token: internal.linkToken ?? '', text: thanks, at: order.updatedAt }],
    review: review && { ...review, orderId: undefined },
  };
}

async function moveOrder(db: Db, order: OldOrder): Promise<void> {
  const { id, courierId, review, internal } = order;
  const productId = order.items[0]?.productId;
  const product = productId
    ? await db.selectFrom('products').select('supplierId').where('id', '=', productId).executeTakeFirst()
    : undefined;
  const supplierId = product?.supplierId;
  const { lines, money } = orderMoney(order, {
    txns: await db
      .selectFrom('walletTxns')
      .selectAll()
      .where('ref', '=', id)
      .where('kind', '!=', 'payout')
      .orderBy('id')
      .execute(),
    entries: await db.selectFrom('courierEntries').selectAll().where('orderId', '=', id).execute(),
    supplierId,
  });
  const record = JSON.stringify(recordOf(order, money, supplierId));
  await db
    .updateTable('orders')
    .set({ record, supplierIds: supplierId ?? null })
    .where('id', '=', id)
    .execute();
  await insertAll(db, 'ledger', lines);
  await insertAll(
    db,
    'formerJobs',
    internal.releasedBy.map((left) => ({ courierId: left, orderId: id })),
  );
  // The timer finds the order's next deadline by itself, once it has run.
  if (!hasEnded(order)) await insertAll(db, 'timers', [{ kind: 'order', key: id, runAt: 0, tries: 0 }]);
  if (review && courierId) {
    await db
      .updateTable('couriers')
      .set((eb) => ({ stars: eb('stars', '+', review.stars), reviews: eb('reviews', '+', 1) }))
      .where('userId', '=', courierId)
      .execute();
  }
}

export async function moveOrders(db: Db): Promise<void> {
  const gone = await db.selectFrom('users').select('id').where('deletedAt', 'is not', null).execute();
  const deleted = new Set(gone.map(({ id }) => id));
  const orders = db.selectFrom('orders').select(['id', 'record']).orderBy('id');
  for await (const rows of inPieces((after, limit) =>
    orders.where('id', '>', after).limit(limit).execute(),
  )) {
    for (const { id, record } of rows) {
      try {
        const order = JSON.parse(record) as OldOrder;
        forget(order, deleted);
        await moveOrder(db, order);
      } catch (error) {
        throw new Error(`Order ${id} could not be upgraded, so nothing was changed.`, { cause: error });
      }
    }
  }
}
