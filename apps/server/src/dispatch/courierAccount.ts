import type { CourierAccount, CourierBalance, CourierEntry, Page, PageQuery } from '@errand/core';
import type { Reader } from '../db/database';
import { newestFirst } from '../db/paging';
import { isoTime, newId, optionalIsoTime } from '../db/values';
import type { Change } from '../db/commit';
import { Refusal, found } from '../http/refusal';
import type { OrderRecord } from '../orders/store';

const OWED_TO_COURIER: CourierEntry['kind'][] = ['goods_paid', 'fee_earned'];

export async function addCourierEntry(
  { sql, now }: Change,
  order: OrderRecord,
  kind: CourierEntry['kind'],
  amount: number,
): Promise<void> {
  const entry = { id: newId(), courierId: found(order.courierId), orderId: order.id, kind, at: now };
  await sql
    .insertInto('courierEntries')
    .values({ ...entry, amount: OWED_TO_COURIER.includes(kind) ? -amount : amount })
    .execute();
}

export async function unsettledNet(reader: Reader, courierId: string): Promise<number> {
  const { net } = await reader
    .selectFrom('courierEntries')
    .select((eb) => eb.fn.sum<number | null>('amount').as('net'))
    .where('courierId', '=', courierId)
    .where('settledAt', 'is', null)
    .executeTakeFirstOrThrow();
  return net ?? 0;
}

export async function courierAccount(
  reader: Reader,
  courierId: string,
  query: PageQuery,
): Promise<CourierAccount> {
  const entries = reader.selectFrom('courierEntries').selectAll().where('courierId', '=', courierId);
  const page = await newestFirst(entries, query, ({ id, orderId, kind, amount, at, settledAt }) => ({
    ...{ id, orderId, kind, amount },
    at: isoTime(at),
    settledAt: optionalIsoTime(settledAt),
  }));
  return { net: await unsettledNet(reader, courierId), ...page };
}

/** Everyone with unsettled entries, whether or not they are still a courier. */
export function courierBalances(reader: Reader, query: PageQuery): Promise<Page<CourierBalance>> {
  const owing = reader
    .selectFrom('courierEntries')
    .select((eb) => {
      const courier = eb.selectFrom('users').whereRef('users.id', '=', 'courierId');
      const net = eb.fn.sum<number>('amount').as('net');
      return ['courierId as id', net, courier.select('name').as('name'), courier.select('phone').as('phone')];
    })
    .where('settledAt', 'is', null)
    .groupBy('courierId');
  return newestFirst(
    owing,
    query,
    ({ id, name, phone, net }) => ({ courierId: id, name: name ?? '', phone: phone ?? undefined, net }),
    'courierId',
  );
}

/** Refuses if the account has moved since the operator saw it, so that no entry is settled unseen. */
export async function settleCourier({ sql, now }: Change, courierId: string, seenNet: number): Promise<void> {
  const settled = await sql
    .updateTable('courierEntries')
    .set({ settledAt: now })
    .where('courierId', '=', courierId)
    .where('settledAt', 'is', null)
    .returning('amount')
    .execute();
  const net = settled.reduce((sum, entry) => sum + entry.amount, 0);
  if (net !== seenNet) throw new Refusal('wrong_amount', { amount: net });
}
