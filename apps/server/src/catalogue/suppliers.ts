import type { Supplier, supplierInputSchema } from '@errand/core';
import type * as z from 'zod';
import type { Transaction } from '../db/database';
import type { Tables } from '../db/tables';
import { flag, newId, optionalFlag } from '../db/values';
import { found } from '../http/refusal';
import { nextRevision } from './revision';

type SupplierFields = z.output<typeof supplierInputSchema>;

export function presentSupplier(row: Tables['suppliers']): Supplier {
  return { ...row, approved: row.approved === 1, suspended: row.suspended === 1 };
}

export async function addSupplier(transaction: Transaction, fields: SupplierFields): Promise<string> {
  await nextRevision(transaction);
  const row = { ...fields, id: newId(), approved: flag(fields.approved), suspended: flag(fields.suspended) };
  await transaction.sql.insertInto('suppliers').values(row).execute();
  return row.id;
}

export async function changeSupplier(
  transaction: Transaction,
  id: string,
  patch: Partial<SupplierFields>,
): Promise<Supplier> {
  await nextRevision(transaction);
  const changed = await transaction.sql
    .updateTable('suppliers')
    .set({ ...patch, id, approved: optionalFlag(patch.approved), suspended: optionalFlag(patch.suspended) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  return presentSupplier(found(changed));
}
