import { foldText } from '@errand/core';
import type { productInputSchema } from '@errand/core';
import type * as z from 'zod';
import type { Transaction } from '../db/database';
import { flag, newId, optionalFlag } from '../db/values';
import { Refusal, found, invalidField } from '../http/refusal';
import { photoPath } from '../photos/paths';
import { nextRevision } from './revision';

type ProductFields = z.output<typeof productInputSchema>;

/** A comma separates tags in a search, so it does here too. */
function tidyTags(typed: string[]): string {
  const tags = new Map<string, string>();
  for (const part of typed.flatMap((text) => text.split(','))) {
    const tag = part.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
    if (tag && !tags.has(foldText(tag))) tags.set(foldText(tag), tag);
  }
  return JSON.stringify([...tags.values()]);
}

/** An operator can see every order's photos, and must not be able to publish them. */
async function publishPhotos({ sql }: Transaction, operatorId: string, given: string[]): Promise<string> {
  const ids = [...new Set(given.filter(Boolean).map((photo) => photo.replace(photoPath(''), '')))];
  if (ids.length > 0) {
    const published = await sql
      .updateTable('photos')
      .set({ public: 1 })
      .where('id', 'in', ids)
      .where((eb) => eb.or([eb('ownerId', '=', operatorId), eb('public', '=', 1)]))
      .returning('id')
      .execute();
    if (published.length < ids.length) throw invalidField('photos', 'photo_unknown');
  }
  return JSON.stringify(ids.map(photoPath));
}

async function checkSupplier({ sql }: Transaction, id: string): Promise<void> {
  found(await sql.selectFrom('suppliers').select('id').where('id', '=', id).executeTakeFirst());
}

export async function addProduct(
  transaction: Transaction,
  operatorId: string,
  { description = '', tags = [], photos = [], giftable, hidden, ...fields }: ProductFields,
): Promise<string> {
  const revision = await nextRevision(transaction);
  await checkSupplier(transaction, fields.supplierId);
  const row = {
    ...fields,
    id: newId(),
    description,
    reserved: 0,
    soldOut: flag(false),
    tags: tidyTags(tags),
    photos: await publishPhotos(transaction, operatorId, photos),
    giftable: flag(giftable),
    hidden: flag(hidden),
    revision,
  };
  await transaction.sql.insertInto('products').values(row).execute();
  return row.id;
}

export async function changeProduct(
  transaction: Transaction,
  operatorId: string,
  id: string,
  { tags, photos, giftable, hidden, stock: given, ...fields }: Partial<ProductFields>,
): Promise<void> {
  const { sql, lock } = transaction;
  const revision = await nextRevision(transaction);
  const held = sql.selectFrom('products').select(['reserved', 'soldOut']).where('id', '=', id);
  await lock(() => held);
  const { reserved, soldOut } = found(await held.executeTakeFirst());
  const stock = soldOut && given === 0 ? undefined : given;
  if ((stock ?? reserved) < reserved) throw new Refusal('stock_reserved', { reserved });
  if (fields.supplierId) await checkSupplier(transaction, fields.supplierId);
  await sql
    .updateTable('products')
    .set({
      ...fields,
      ...(stock !== undefined && { stock, soldOut: flag(false) }),
      tags: tags && tidyTags(tags),
      photos: photos && (await publishPhotos(transaction, operatorId, photos)),
      giftable: optionalFlag(giftable),
      hidden: optionalFlag(hidden),
      revision,
    })
    .where('id', '=', id)
    .execute();
}
