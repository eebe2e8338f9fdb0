import type { PageQuery, Wallet, WalletTxn } from '@errand/core';
import { sql } from 'kysely';
import type { Reader } from '../db/database';
import { newestFirst } from '../db/paging';
import { prepared } from '../db/prepared';
import type { Cause } from '../db/tables';
import { isoTime } from '../db/values';
import { readUser } from '../people/users';
import { linesOf } from './balances';
import { sumOf, walletKindOf, walletOf } from './postings';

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

/** The wallet's lines, and the top-ups that are pending or failed, which have none. */
export async function readWallet(reader: Reader, userId: string, query: PageQuery): Promise<Wallet> {
  // Read with the lines, so that both are of the same moment.
  const balanceNow = reader
    .selectFrom('users')
    .select('balance')
    .where('users.id', '=', userId)
    .as('balanceNow');
  const lines = linesOf(reader, walletOf(userId)).select([
    ...(['id', 'cause', 'amount', 'orderId', 'note', 'at'] as const),
    sql<WalletTxn['status']>`'done'`.as('status'),
    balanceNow,
  ]);
  const unpaidTopUps = reader
    .selectFrom('charges')
    .select(['id', sql<Cause>`'topup'`.as('cause'), 'amount', 'orderId', 'createdAt as at', 'status'])
    .where('userId', '=', userId)
    .where('orderId', 'is', null)
    .where('status', '!=', 'done');
  let balance: number | undefined;
  const page = await newestFirst(
    [lines, unpaidTopUps as unknown as typeof lines],
    query,
    (row): WalletTxn => {
      const { id, cause, amount, status, orderId, note, at } = row;
      balance ??= row.balanceNow ?? undefined;
      const ref = (cause === 'adjustment' ? note : orderId) ?? note ?? id;
      return {
        id,
        userId,
        kind: walletKindOf(cause),
        amount,
        ref,
        orderId: orderId ?? undefined,
        status,
        at: isoTime(at),
      };
    },
  );
  return {
    balance: balance ?? (await readUser(reader, userId)).balance,
    ...(await openAmounts(reader, userId)),
    ...page,
  };
}
