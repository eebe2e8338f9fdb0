import { v7 } from 'uuid';
import { hasEnded, inPieces, insertAll, sum } from './released';
import type { Db, OldCourierEntry, OldOrder, OldWalletTxn } from './released';

type Account = [kind: string, ownerId: string];

interface Posting {
  id: string;
  cause: string;
  at: number;
  orderId?: string;
  method?: string;
  purpose?: string;
  note?: string;
}

type Line = { [Key in keyof Posting]-?: Exclude<Posting[Key], undefined> | null } & {
  account: string;
  ownerId: string;
  amount: number;
};

const [GATEWAY, BANK, TILL, ERRAND] = ['gateway', 'bank', 'till', 'errand'].map((kind): Account => [
  kind,
  '',
]) as [Account, Account, Account, Account];

function linesOf(posting: Posting, amounts: [Account, number][]): Line[] {
  const shared = { orderId: null, method: null, purpose: null, note: null, ...posting };
  return amounts.map(([[account, ownerId], amount]) => ({ ...shared, account, ownerId, amount }));
}

function moving(posting: Posting, amount: number, from: Account, to: Account): Line[] {
  return linesOf(posting, [
    [from, 0 - amount],
    [to, amount],
  ]);
}

export interface OrderBooks {
  txns: OldWalletTxn[];
  entries: OldCourierEntry[];
  supplierId?: string;
}

/** Ids sort by time, and those that people have seen are kept. */
function paymentLines(order: OldOrder, { txns, entries }: OrderBooks): Line[] {
  const unused = txns.filter(({ kind }) => kind === 'payment' || kind === 'refund');
  const cash = entries.find(({ kind }) => kind === 'cash_taken');
  const [purse, due]: [Account, Account] = [
    ['order', order.id],
    ['due', order.customerId],
  ];
  let before = '';

  const lines = order.receipt.flatMap(({ cause: purpose, method, amount, at }) => {
    const kept = method === 'wallet' ? unused.shift()?.id : method === 'cash' ? cash?.id : undefined;
    const id = (before = kept ?? `${before || order.id}0`);
    const source: Account =
      method === 'wallet'
        ? ['wallet', order.customerId]
        : cash && method === 'cash'
          ? ['courier', cash.courierId]
          : GATEWAY;
    const posting = {
      id,
      cause: amount < 0 ? 'refund' : 'payment',
      orderId: order.id,
      method,
      purpose,
      at: Date.parse(at),
    };
    return moving(posting, amount, source, purpose === 'amount_due' ? due : purse);
  });
  const everDue = order.amountDue + sum(order.receipt.filter(({ cause }) => cause === 'amount_due'));
  const raised = { id: `${order.id}d`, cause: 'due', orderId: order.id, at: Date.parse(order.updatedAt) };
  return everDue > 0 ? [...lines, ...moving(raised, everDue, due, purse)] : lines;
}

/** Cash that a courier still holds was on no account. It joins theirs now, after any settlement. */
function collectionLines({ id: orderId, customerId, settlement }: OldOrder, { txns }: OrderBooks): Line[] {
  if (!settlement) return [];
  const { amount, status, via, courierId } = settlement;
  const [courier, collected]: [Account, Account] = [
    ['courier', courierId],
    ['collected', customerId],
  ];
  const at = Date.parse(settlement.at);
  const txn = txns.find(({ kind }) => kind === 'collection_return');
  // The start of an id sorts just before it.
  const id = txn?.id.slice(0, -1) ?? (status === 'returned' ? `${orderId}k` : v7());
  const taken = moving({ id, cause: 'collection', orderId, at }, amount, courier, collected);
  if (status !== 'returned') return taken;

  const cause = via === 'wallet' ? 'collection_return' : 'collection_handed';
  const to: Account = txn ? ['wallet', customerId] : via === 'wallet' ? ERRAND : courier;
  return [
    ...taken,
    ...moving({ id: txn?.id ?? `${id}r`, cause, orderId, at: txn?.at ?? at }, amount, collected, to),
  ];
}

/** Suppliers were paid outside the app, so none is owed anything for an order that has ended. */
function closingLines(order: OldOrder, { entries, supplierId }: OrderBooks, held: number): Line[] {
  const fee = entries.find(({ kind }) => kind === 'fee_earned');
  const goods = supplierId && order.status === 'delivered' ? order.total - order.fee : 0;
  const supplier: Account = ['supplier', supplierId ?? ''];
  const posting = {
    id: fee?.id ?? `${order.id}z`,
    cause: 'earned',
    orderId: order.id,
    at: fee?.at ?? Date.parse(order.updatedAt),
  };
  const amounts: [Account, number][] = [
    [['order', order.id], -held],
    [['courier', fee?.courierId ?? ''], -(fee?.amount ?? 0)],
    [supplier, goods],
    [ERRAND, held + (fee?.amount ?? 0) - goods],
  ];
  const paid = { id: `${posting.id}p`, cause: 'supplier_paid', at: posting.at };
  return [
    ...linesOf(
      posting,
      amounts.filter(([, amount]) => amount !== 0),
    ),
    ...(goods > 0 ? moving(paid, goods, supplier, TILL) : []),
  ];
}

/** An order's postings, and their summary for its record. */
export function orderMoney(order: OldOrder, books: OrderBooks): { lines: Line[]; money: object } {
  const goods = books.entries.find(({ kind }) => kind === 'goods_paid');
  const payments = paymentLines(order, books);
  const onOrder = (lines: Line[]): number => sum(lines.filter(({ account }) => account === 'order'));
  const bought = goods
    ? moving(
        { id: goods.id, cause: 'goods_paid', orderId: order.id, at: goods.at },
        -goods.amount,
        ['order', order.id],
        ['courier', goods.courierId],
      )
    : [];
  const held = onOrder(payments) + onOrder(bought);
  const { settlement } = order;
  const returned = settlement?.status === 'returned';
  return {
    lines: [
      ...payments,
      ...bought,
      ...collectionLines(order, books),
      ...(hasEnded(order) ? closingLines(order, books, held) : []),
    ],
    money: {
      held: hasEnded(order) ? 0 : held,
      charged: onOrder(payments),
      due: order.amountDue,
      payments: order.receipt,
      courierPaid: 0 - sum(books.entries.filter(({ kind }) => kind === 'fee_earned')),
      collection: settlement && {
        courierId: settlement.courierId,
        amount: settlement.amount,
        left: returned ? 0 : settlement.amount,
        via: settlement.via,
        at: settlement.at,
        answered: returned,
      },
    },
  };
}

/** The money that belongs to no order: top-ups, payouts, and couriers' settlements. */
export async function moveMoney(db: Db): Promise<void> {
  const outside = db
    .selectFrom('walletTxns')
    .selectAll()
    .where('status', '=', 'done')
    .where('kind', 'in', ['topup', 'payout']);
  for await (const txns of inPieces((after, limit) =>
    outside.where('id', '>', after).orderBy('id').limit(limit).execute(),
  )) {
    const lines = txns.flatMap(({ id, userId, kind, amount, ref, at }) => {
      const source = kind === 'payout' ? BANK : ref === id ? GATEWAY : TILL;
      return moving({ id, cause: kind, at, ...(ref !== id && { note: ref }) }, amount, source, [
        'wallet',
        userId,
      ]);
    });
    await insertAll(db, 'ledger', lines);
  }

  const settlements = await db
    .selectFrom('courierEntries')
    .select((eb) => [
      'courierId',
      'settledAt',
      eb.fn.max('id').as('lastId'),
      eb.fn.sum<number>('amount').as('net'),
    ])
    .where('settledAt', 'is not', null)
    .groupBy(['courierId', 'settledAt'])
    .execute();
  const lines = settlements.flatMap(({ courierId, settledAt, lastId, net }) =>
    moving({ id: `${lastId}s`, cause: 'courier_settled', at: settledAt ?? 0 }, net, TILL, [
      'courier',
      courierId,
    ]),
  );
  await insertAll(db, 'ledger', lines);
}
