import type { Withdrawal, withdrawalRequestSchema } from '@errand/core';
import type * as z from 'zod';
import type { Change } from '../db/commit';
import type { Tables } from '../db/tables';
import { isoTime, newId } from '../db/values';
import { Refusal, found } from '../http/refusal';
import { BANK, moving, post, walletOf, withdrawalsOf } from '../ledger/postings';
import { holdUser, lockUser } from '../people/users';
import { tellOperatorsOfBank } from './transfers';

export function presentWithdrawal(row: Tables['withdrawals']): Withdrawal {
  const { id, amount, bankBin, account, name, status, note, at } = row;
  return { id, amount, bankBin, account, name, status, note: note ?? undefined, at: isoTime(at) };
}

/** The money leaves the wallet at once, and waits on an account of its own. Its posting has the withdrawal's id. */
export async function requestWithdrawal(
  change: Change,
  userId: string,
  request: z.output<typeof withdrawalRequestSchema>,
): Promise<string> {
  const id = newId();
  await lockUser(change, userId);
  await post(change, {
    id,
    cause: 'payout',
    lines: moving(request.amount, walletOf(userId), withdrawalsOf(userId)),
  });
  await change.sql
    .insertInto('withdrawals')
    .values({ ...request, id, userId, status: 'waiting', note: null, at: change.now })
    .execute();
  await tellOperatorsOfBank(change, request.amount);
  return id;
}

export async function decideWithdrawal(
  change: Change,
  id: string,
  { status, note, byUserId }: { status: 'paid' | 'refused'; note: string; byUserId: string },
): Promise<void> {
  const asked = change.sql.selectFrom('withdrawals').where('id', '=', id);
  await holdUser(change, asked.select('userId'));
  const { userId, amount, status: before } = found(await asked.selectAll().executeTakeFirst());
  if (before !== 'waiting') throw new Refusal('already_done');
  await change.sql.updateTable('withdrawals').set({ status, note }).where('id', '=', id).execute();
  const paid = status === 'paid';
  const lines = moving(amount, withdrawalsOf(userId), paid ? BANK : walletOf(userId));
  await post(change, { cause: paid ? 'payout' : 'refund', note, byUserId, lines });
  change.notify(userId, { kind: paid ? 'withdrawal_paid' : 'withdrawal_refused', amount });
}
