import type { Opening, Supplier, supplierInputSchema } from '@errand/core';
import type * as z from 'zod';
import type { Reader, Transaction } from '../db/database';
import type { Tables } from '../db/tables';
import { flag, newId, optionalFlag } from '../db/values';
import { found } from '../http/refusal';
import { nextRevision } from './revision';

type SupplierFields = z.output<typeof supplierInputSchema>;

export function openingOf({ opening }: { opening: string }): Opening {
  return JSON.parse(opening) as Opening;
}

export function presentSupplier(row: Tables['suppliers']): Supplier {
  const { id, name, originRegion, placeName, lat, lng, phone, sharePercent } = row;
  return {
    ...{ id, name, originRegion, placeName, lat, lng, phone, sharePercent },
    ...openingOf(row),
    approved: row.approved === 1,
    suspended: row.suspended === 1,
  };
}

export async function readSupplier(reader: Reader, id: string): Promise<Supplier> {
  return presentSupplier(
    found(await reader.selectFrom('suppliers').selectAll().where('id', '=', id).executeTakeFirst()),
  );
}

function splitOpening<Fields extends Partial<SupplierFields>>(
  { hours, closedDates, prepMinutes, ...fields }: Fields,
  before: Opening = {},
): Omit<Fields, keyof Opening> & { opening: string } {
  const opening: Opening = {
    hours: hours === null ? undefined : (hours ?? before.hours),
    closedDates: closedDates ? [...new Set(closedDates)].sort() : before.closedDates,
    prepMinutes: prepMinutes ?? before.prepMinutes,
  };
  return { ...fields, opening: JSON.stringify(opening) };
}

export async function addSupplier(transaction: Transaction, fields: SupplierFields): Promise<string> {
  await nextRevision(transaction);
  const row = {
    ...splitOpening(fields),
    id: newId(),
    approved: flag(fields.approved),
    suspended: flag(fields.suspended),
    sharePercent: fields.sharePercent ?? 0,
  };
  await transaction.sql.insertInto('suppliers').values(row).execute();
  return row.id;
}

export async function changeSupplier(
  transaction: Transaction,
  id: string,
  patch: Partial<SupplierFields>,
): Promise<Supplier> {
  await nextRevision(transaction);
  const { sql } = transaction;
  const fields = splitOpening(patch, await readSupplier(sql, id));
  await sql
    .updateTable('suppliers')
    .set({ ...fields, approved: optionalFlag(patch.approved), suspended: optionalFlag(patch.suspended) })
    .where('id', '=', id)
    .execute();
  return readSupplier(sql, id);
}
