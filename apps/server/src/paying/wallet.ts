import type { PageQuery, Wallet, WalletTxn } from '@errand/core';
import { readUser } from '../people/users';
import type { Reader } from '../db/database';
import { newestFirst } from '../db/paging';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { isoTime, newId } from '../db/values';
import type { Change } from '../db/commit';
import { Refusal } from '../http/refusal';

type WalletChange = Pick<WalletTxn, 'userId' | 'kind' | 'amount' | 'ref'> &
  Partial<Pick<WalletTxn, 'id' | 'status'>>;

const addToBalance = prepared(
  (sql, { userId, amount, least }: { userId: string; amount: number; least: number }) =>
    sql
      .updateTable('users')
      .set((eb) => ({ balance: eb('balance', '+', amount) }))
      .where('id', '=', userId)
      .where('balance', '>=', least)
      .returning('id'),
);
const writeTxn = prepared((sql, txn: Tables['walletTxns']) =>
  sql
    .insertInto('walletTxns')
    .values(txn)
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ status: txn.status })),
);

/** The only place where a wallet changes. Naming an earlier `id` settles that pending transaction. */
export async function changeWallet(
  change: Change,
  { id = newId(), status = 'done', userId, kind, amount, ref }: WalletChange,
): Promise<void> {
  const { sql, now } = change;
  if (status === 'done') {
    const [covered] = await addToBalance(sql, { userId, amount, least: -amount });
    if (!covered) {
      const { balance } = await readUser(sql, userId);
      throw new Refusal('insufficient_balance', { amount: -amount - balance, balance });
    }
    const orderId = kind === 'topup' || kind === 'payout' ? undefined : ref;
    change.notify(userId, { kind: 'wallet', walletKind: kind, amount, orderId });
  }
  await writeTxn(sql, { id, userId, kind, amount, ref, status, at: now });
}

export async function readWallet(reader: Reader, userId: string, query: PageQuery): Promise<Wallet> {
  // One query, so that the balance and the transactions are of the same moment.
  const txns = reader
    .selectFrom('walletTxns')
    .selectAll()
    .select((eb) => eb.selectFrom('users').select('balance').where('users.id', '=', userId).as('balanceNow'))
    .where('userId', '=', userId);
  let balance: number | null = null;
  const page = await newestFirst(txns, query, ({ balanceNow, at, ...txn }) => {
    balance = balanceNow;
    return { ...txn, at: isoTime(at) };
  });
  return { balance: balance ?? (await readUser(reader, userId)).balance, ...page };
}
