import type { Reader } from '../db/database';
import { flag, newId } from '../db/values';
import type { Change } from '../db/commit';
import type { Caller } from '../http/api';
import { invalidField } from '../http/refusal';
import type { Picture } from './pictures';

export async function storePhoto({ sql, now }: Change, ownerId: string, picture: Picture): Promise<string> {
  const id = newId();
  await sql
    .insertInto('photos')
    .values({ id, ownerId, public: 0, createdAt: now, ...picture })
    .execute();
  return id;
}

/** Lets an order's parties see a photo. Only its uploader can do that. */
export async function attachPhoto(
  { sql }: Change,
  photoId: string,
  ownerId: string,
  orderId: string,
  { keptFromCustomer = false } = {},
): Promise<void> {
  const owned = sql
    .selectFrom('photos')
    .select('id')
    .where('id', '=', photoId)
    .where('ownerId', '=', ownerId);
  if (!(await owned.executeTakeFirst())) throw invalidField('photoId', 'photo_unknown');
  await sql
    .insertInto('orderPhotos')
    .values({ photoId, orderId, keptFromCustomer: flag(keptFromCustomer) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function maySeePhoto(
  reader: Reader,
  caller: Caller,
  photo: { id: string; ownerId: string },
): Promise<boolean> {
  if (caller.role === 'operator' || caller.id === photo.ownerId) return true;
  const order = await reader
    .selectFrom('orderPhotos')
    .innerJoin('orders', 'orders.id', 'orderId')
    .select('id')
    .where('photoId', '=', photo.id)
    .where((eb) =>
      eb.or([eb.and({ customerId: caller.id, keptFromCustomer: 0 }), eb('courierId', '=', caller.id)]),
    )
    .executeTakeFirst();
  return order !== undefined;
}
