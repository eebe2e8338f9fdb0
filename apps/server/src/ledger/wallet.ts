import { sumOf } from '@errand/core';
import type { PageQuery, Wallet, WalletTxn } from '@errand/core';
import { sql } from 'kysely';
import type { Reader } from '../db/database';
import { newestFirst } from '../db/paging';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { isoTime } from '../db/values';
import { readUser } from '../people/users';
import { linesOf } from './balances';
import { walletKindOf, walletOf } from './postings';

const selectOpenAmounts = prepared((db, { userId }: { userId: string }) =>
  db
    .selectFrom('ledger')
    .select((eb) => ['account', 'orderId', eb.fn.sum<number>('amount').as('amount')])
    .where('account', 'in', ['collected', 'due'])
    .where('ownerId', '=', userId)
    .groupBy(['account', 'orderId'])
    .having((eb) => eb.fn.sum('amount'), '!=', sql.lit(0))
    .orderBy('orderId', 'desc'),
);

async function openAmounts(
  reader: Reader,
  userId: string,
): Promise<Pick<Wallet, 'collected' | 'collections' | 'dues'>> {
  const rows = await selectOpenAmounts(reader, { userId });
  const byOrder = (kind: string): Wallet['dues'] =>
    rows
      .filter(({ account }) => account === kind)
      .map(({ orderId, amount }) => ({ orderId: orderId ?? '', amount: Math.abs(amount) }));
  const collections = byOrder('collected');
  return { collected: sumOf(collections), collections, dues: byOrder('due') };
}

type ChargeLine = Pick<
  Tables['charges'],
  'id' | 'orderId' | 'amount' | 'status' | 'method' | 'brand' | 'last4' | 'createdAt'
>;
type WalletLine = Pick<
  Tables['ledger'],
  'id' | 'cause' | 'amount' | 'orderId' | 'method' | 'purpose' | 'note' | 'at'
> & {
  balanceNow: number | null;
};

function presentLine(
  userId: string,
  { id, cause, amount, orderId, method, purpose, note, at }: WalletLine,
): WalletTxn {
  return {
    id,
    userId,
    kind: walletKindOf(cause),
    amount,
    ref: (cause === 'adjustment' ? note : orderId) ?? note ?? id,
    orderId: orderId ?? undefined,
    status: 'done',
    at: isoTime(at),
    method: method ?? undefined,
    purpose: purpose ?? undefined,
    note: note ?? undefined,
  };
}

/** A card's payment for an order has no amount here, so the done items always sum to the balance. */
function presentCharge(
  userId: string,
  { id, orderId, amount, status, method, brand, last4, createdAt }: ChargeLine,
): WalletTxn {
  const shared = { id, userId, ref: orderId ?? id, status, method, at: isoTime(createdAt) };
  return orderId
    ? { ...shared, kind: 'payment', amount: 0, orderId, byCard: { amount, brand, last4 } }
    : { ...shared, kind: 'topup', amount };
}

/** The wallet's lines, and what has none: top-ups that are pending or failed and, if asked for, card payments. */
export async function readWallet(
  reader: Reader,
  userId: string,
  query: PageQuery,
  { withCards = false } = {},
): Promise<Wallet> {
  // Read with the lines, so that both are of the same moment.
  const balanceNow = reader
    .selectFrom('users')
    .select('balance')
    .where('users.id', '=', userId)
    .as('balanceNow');
  const lines = linesOf(reader, walletOf(userId)).select([
    ...(['id', 'cause', 'amount', 'orderId', 'method', 'purpose', 'note', 'at'] as const),
    balanceNow,
  ]);
  const charges = reader
    .selectFrom('charges')
    .select(['id', 'orderId', 'amount', 'status', 'method', 'brand', 'last4', 'createdAt'])
    .where('userId', '=', userId)
    .where((eb) => {
      const unpaidTopUp = eb.and([
        eb('orderId', 'is', null),
        eb('status', '!=', 'done'),
        eb('cancelled', '=', 0),
      ]);
      const cardPayment = eb.and([
        eb('orderId', 'is not', null),
        eb('status', '=', 'done'),
        eb('method', '=', 'card'),
      ]);
      return withCards ? eb.or([unpaidTopUp, cardPayment]) : unpaidTopUp;
    });
  let balance: number | undefined;
  const page = await newestFirst(
    [lines, charges as unknown as typeof lines],
    query,
    (row: WalletLine | ChargeLine) => {
      if (!('cause' in row)) return presentCharge(userId, row);
      balance ??= row.balanceNow ?? undefined;
      return presentLine(userId, row);
    },
  );
  return {
    balance: balance ?? (await readUser(reader, userId)).balance,
    ...(await openAmounts(reader, userId)),
    ...page,
  };
}
