import { LIMITS } from '@errand/core';
import type { Reader } from '../db/database';
import type { Tables } from '../db/tables';
import { newId } from '../db/values';
import type { Change } from '../db/commit';
import type { Caller } from '../http/api';
import { Refusal, invalidField } from '../http/refusal';

const LONGEST_SIDE_PX = 1600;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'heif'];

export type Picture = Pick<Tables['photos'], 'bytes' | 'contentType'>;

/** Upright, shrunk and without metadata, which sharp drops unless asked to keep it. */
export async function cleanPicture(upload: Buffer): Promise<Picture> {
  const unreadable = (): never => {
    throw new Refusal('bad_photo');
  };
  if (upload.length === 0) unreadable();
  const { default: sharp } = await import('sharp');
  const image = sharp(upload, { failOn: 'error', limitInputPixels: false });
  const { format, width, height, hasAlpha } = await image.metadata().catch(unreadable);
  if (!PHOTO_FORMATS.includes(format)) unreadable();
  if (width * height > LIMITS.photoPixels) throw new Refusal('too_large');
  const kept = hasAlpha ? 'webp' : 'jpeg';
  const bytes = await image
    .autoOrient()
    .resize(LONGEST_SIDE_PX, LONGEST_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .toFormat(kept)
    .toBuffer()
    .catch(unreadable);
  return { bytes, contentType: `image/${kept}` };
}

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
): Promise<void> {
  const owned = sql
    .selectFrom('photos')
    .select('id')
    .where('id', '=', photoId)
    .where('ownerId', '=', ownerId);
  if (!(await owned.executeTakeFirst())) throw invalidField('photoId', 'photo_unknown');
  await sql
    .insertInto('orderPhotos')
    .values({ photoId, orderId })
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
    .where((eb) => eb.or([eb('customerId', '=', caller.id), eb('courierId', '=', caller.id)]))
    .executeTakeFirst();
  return order !== undefined;
}
