import type { AccountUse } from '@errand/core';
import type { Change } from '../db/commit';
import { Refusal } from '../http/refusal';
import { balanceOf } from '../ledger/balances';
import { courierAccount, withdrawalsOf } from '../ledger/postings';
import { erasePerson } from '../orders/record';
import { changeOrder } from '../orders/store';
import { lockUser, refuseIfLastOperator, updateUser } from '../people/users';
import type { UserRow } from '../people/users';

async function requireNoBusiness({ sql }: Change, { id, balance }: UserRow): Promise<void> {
  const orders = await sql
    .selectFrom('orders')
    .select(['customerId', 'active', 'flagged', 'amountDue', 'settlementStatus', 'goodsOut'])
    .where((eb) => eb.or([eb('customerId', '=', id), eb('courierId', '=', id)]))
    .execute();
  const charge = await sql
    .selectFrom('charges')
    .select('id')
    .where('userId', '=', id)
    .where('status', '=', 'pending')
    .executeTakeFirst();
  const uses: Record<AccountUse, boolean> = {
    active_order: orders.some(({ active }) => active),
    goods_to_return: orders.some(({ customerId, goodsOut }) => customerId !== id && goodsOut),
    open_report: orders.some(({ flagged }) => flagged),
    due: orders.some(({ customerId, amountDue }) => customerId === id && amountDue > 0),
    collected: orders.some(
      ({ settlementStatus }) => settlementStatus === 'held' || settlementStatus === 'disputed',
    ),
    payment: charge !== undefined,
    withdrawal: (await balanceOf(sql, withdrawalsOf(id))) !== 0,
    wallet: balance > 0,
    courier: (await balanceOf(sql, courierAccount(id))) !== 0,
  };
  const cause = (Object.keys(uses) as AccountUse[]).find((use) => uses[use]);
  if (cause) throw new Refusal('account_in_use', { cause });
}

async function eraseFromOrders(change: Change, userId: string): Promise<void> {
  const orders = change.sql.selectFrom('orders').select(['id', 'customerId']);
  const former = change.sql.selectFrom('formerJobs').select('orderId').where('courierId', '=', userId);
  const theirs = await orders
    .where('customerId', '=', userId)
    .union(orders.where('courierId', '=', userId))
    .union(orders.where('id', 'in', former))
    // Two couriers who leave together lock the customers that they share in the same order.
    .orderBy('customerId')
    .execute();
  for (const { id } of theirs) await changeOrder(change, id, (order) => erasePerson(order, userId));
}

/** A courier's photos of a step are proof for other people's orders, and stay. */
async function erasePhotosAndMessages({ sql }: Change, userId: string): Promise<void> {
  const sent = sql
    .selectFrom('messages')
    .select('photoId')
    .where('byUserId', '=', userId)
    .where('photoId', 'is not', null);
  await sql
    .deleteFrom('photos')
    .where('ownerId', '=', userId)
    .where('public', '=', 0)
    .where((eb) => {
      const proof = eb
        .selectFrom('orderPhotos')
        .innerJoin('orders', 'orders.id', 'orderId')
        .select('orderId')
        .whereRef('photoId', '=', 'photos.id')
        .where('customerId', '!=', userId);
      return eb.or([eb.not(eb.exists(proof)), eb('photos.id', 'in', sent.$castTo<{ photoId: string }>())]);
    })
    .execute();
  await sql.deleteFrom('messages').where('byUserId', '=', userId).execute();
}

/** Removes who the person was, and all that they wrote. The amounts of past orders stay, for the books. */
export async function deleteAccount(change: Change, userId: string): Promise<void> {
  const { sql } = change;
  const user = await lockUser(change, userId);
  await refuseIfLastOperator(change, user);
  await requireNoBusiness(change, user);
  await eraseFromOrders(change, userId);
  // A courier's row is always locked after customers. Until it is gone, a job can still be accepted.
  await sql.deleteFrom('couriers').where('userId', '=', userId).execute();
  await requireNoBusiness(change, user);

  await erasePhotosAndMessages(change, userId);
  for (const table of ['sessions', 'addresses', 'savedCards', 'events'] as const) {
    await sql.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await sql.updateTable('withdrawals').set({ account: '', name: '' }).where('userId', '=', userId).execute();
  // A bank's own words name the payer.
  await sql.updateTable('arrivals').set({ memo: '' }).where('userId', '=', userId).execute();
  await updateUser(change, userId, {
    role: 'customer',
    name: '',
    phone: null,
    email: null,
    contactPhone: null,
    vehicle: null,
    courierAppliedAt: null,
    deletedAt: change.now,
  });
}
