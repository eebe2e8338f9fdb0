import { unsettledNet } from '../dispatch/courierAccount';
import type { Change } from '../db/commit';
import { Refusal } from '../http/refusal';
import { withoutPersonalDetails } from '../orders/present';
import { parseOrder, saveOrder } from '../orders/store';
import { lockUser, refuseIfLastOperator, updateUser } from '../people/users';
import type { UserRow } from '../people/users';

async function hasOpenBusiness({ sql }: Change, { id, balance }: UserRow): Promise<boolean> {
  const order = await sql
    .selectFrom('orders')
    .select('id')
    .where((eb) => eb.or([eb('customerId', '=', id), eb('courierId', '=', id)]))
    .where((eb) =>
      eb.or([
        eb('active', '=', 1),
        eb('flagged', '=', 1),
        eb.and([eb('customerId', '=', id), eb('amountDue', '>', 0)]),
        eb('settlementStatus', 'in', ['held', 'disputed']),
      ]),
    )
    .executeTakeFirst();
  const charge = await sql
    .selectFrom('charges')
    .select('id')
    .where('checkAt', 'is not', null)
    .where('userId', '=', id)
    .executeTakeFirst();
  return balance > 0 || order !== undefined || charge !== undefined || (await unsettledNet(sql, id)) !== 0;
}

/** Removes who the person was. The amounts of past orders stay, for the books. */
export async function deleteAccount(change: Change, userId: string): Promise<void> {
  const { sql } = change;
  const user = await lockUser(change, userId);
  await refuseIfLastOperator(change, user);
  await sql.deleteFrom('couriers').where('userId', '=', userId).execute();
  if (await hasOpenBusiness(change, user)) throw new Refusal('account_in_use');

  for (const row of await sql
    .selectFrom('orders')
    .select('record')
    .where('customerId', '=', userId)
    .execute()) {
    const order = withoutPersonalDetails(parseOrder(row));
    await saveOrder(change, { ...order, internal: { ...order.internal, linkToken: undefined } });
  }
  for (const table of ['sessions', 'addresses', 'savedCards', 'events'] as const) {
    await sql.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await sql.deleteFrom('photos').where('ownerId', '=', userId).where('public', '=', 0).execute();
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
