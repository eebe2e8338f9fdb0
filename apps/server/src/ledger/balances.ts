import { ACCOUNT_KINDS } from '@errand/core';
import type { Books } from '@errand/core';
import type { SelectQueryBuilder } from 'kysely';
import type { Reader } from '../db/database';
import type { Tables } from '../db/tables';
import type { Account } from './postings';

export function linesOf(
  reader: Reader,
  { account, ownerId }: Account,
): SelectQueryBuilder<Tables, 'ledger', object> {
  return reader.selectFrom('ledger').where('account', '=', account).where('ownerId', '=', ownerId);
}

export async function balanceOf(reader: Reader, account: Account): Promise<number> {
  const { balance } = await linesOf(reader, account)
    .select((eb) => eb.fn.sum<number | null>('amount').as('balance'))
    .executeTakeFirstOrThrow();
  return balance ?? 0;
}

/** One row for each kind of account. They sum to zero. */
export async function readBooks(reader: Reader): Promise<Books> {
  const sums = await reader
    .selectFrom('ledger')
    .select((eb) => ['account', eb.fn.sum<number>('amount').as('balance')])
    .groupBy('account')
    .execute();
  return {
    accounts: ACCOUNT_KINDS.map((kind) => ({
      kind,
      balance: sums.find(({ account }) => account === kind)?.balance ?? 0,
    })),
  };
}
