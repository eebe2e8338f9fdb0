import { sumOf } from '@errand/core';
import type { AccountKind, PaymentLine, PaymentMethod, WalletTxn } from '@errand/core';
import type { Change } from '../db/commit';
import { prepared } from '../db/prepared';
import type { Cause, Tables } from '../db/tables';
import { newId } from '../db/values';
import { Refusal } from '../http/refusal';
import { readUser } from '../people/users';

export interface Account {
  account: AccountKind;
  ownerId: string;
}

/** A positive amount is money that the account gains. Gateway, bank and till go negative as money comes in. */
export interface Line extends Account {
  amount: number;
}

export interface Posting {
  /** A top-up's is its charge's. */
  id?: string;
  cause: Cause;
  orderId?: string;
  byUserId?: string;
  /** With `purpose`, on a payment or a refund. */
  method?: PaymentMethod;
  purpose?: PaymentLine['cause'];
  note?: string;
  /** At most one for each account. */
  lines: Line[];
}

function accountsOf(account: AccountKind): (ownerId: string) => Account {
  return (ownerId) => ({ account, ownerId });
}

export const walletOf = accountsOf('wallet');
export const collectedFor = accountsOf('collected');
export const dueFrom = accountsOf('due');
export const orderAccount = accountsOf('order');
export const courierAccount = accountsOf('courier');
export const supplierAccount = accountsOf('supplier');
export const withdrawalsOf = accountsOf('withdrawal');
export const UNMATCHED = accountsOf('unmatched')('');
export const GATEWAY = accountsOf('gateway')('');
export const BANK = accountsOf('bank')('');
export const TILL = accountsOf('till')('');
export const ERRAND = accountsOf('errand')('');

export function moving(amount: number, from: Account, to: Account): Line[] {
  return [
    { ...from, amount: 0 - amount },
    { ...to, amount },
  ];
}

/** Each cause that can touch a wallet has that name in the wallet's history. */
export function walletKindOf(cause: Cause): WalletTxn['kind'] {
  return cause as WalletTxn['kind'];
}

const addToBalance = prepared(
  (sql, { userId, amount, least }: { userId: string; amount: number; least: number }) =>
    sql
      .updateTable('users')
      .set((eb) => ({ balance: eb('balance', '+', amount) }))
      .where('id', '=', userId)
      .where('balance', '>=', least)
      .returning('id'),
);
const insertLines = prepared((sql, { rows }: { rows: Tables['ledger'][] }) =>
  sql.insertInto('ledger').values(rows),
);

async function changeWallet(
  change: Change,
  { cause, orderId }: Posting,
  { ownerId, amount }: Line,
): Promise<void> {
  const [covered] = await addToBalance(change.sql, { userId: ownerId, amount, least: -amount });
  if (!covered) {
    const { balance } = await readUser(change.sql, ownerId);
    throw new Refusal('insufficient_balance', { amount: -amount - balance, balance });
  }
  change.notify(ownerId, { kind: 'wallet', walletKind: walletKindOf(cause), amount, orderId });
}

/** The only way that money moves. A posting about an order goes through `postForOrder`, which calls this. */
export async function post(change: Change, posting: Posting): Promise<void> {
  const { id = newId(), cause, orderId, lines } = posting;
  if (sumOf(lines) !== 0) throw new Error(`A ${cause} posting does not sum to zero.`);
  for (const line of lines) {
    if (line.account === 'wallet') await changeWallet(change, posting, line);
    if (line.account === 'courier') change.notify(line.ownerId, { kind: 'earnings' });
  }
  const shared = {
    id,
    cause,
    orderId: orderId ?? null,
    byUserId: posting.byUserId ?? null,
    method: posting.method ?? null,
    purpose: posting.purpose ?? null,
    note: posting.note ?? null,
    at: change.now,
  };
  await insertLines(change.sql, {
    rows: lines.map(({ account, ownerId, amount }) => ({ ...shared, account, ownerId, amount })),
  });
}
