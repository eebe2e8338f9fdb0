import type { Supplier } from '@errand/core';
import type { Reader, Transaction } from '../db/database';
import { found } from '../http/refusal';
import { randomToken } from '../secrets';
import { presentSupplier } from './suppliers';

export function shopLinkPath(token: string): string {
  return `/shop/${token}`;
}

/** The token of a supplier's private page, made on first need. */
export async function shopLinkToken({ sql }: Transaction, supplierId: string): Promise<string> {
  await sql
    .updateTable('suppliers')
    .set({ linkToken: randomToken() })
    .where('id', '=', supplierId)
    .where('linkToken', 'is', null)
    .execute();
  const row = await sql
    .selectFrom('suppliers')
    .select('linkToken')
    .where('id', '=', supplierId)
    .executeTakeFirst();
  return found(row?.linkToken ?? undefined);
}

/** The old link stops working. */
export async function replaceShopLink(transaction: Transaction, supplierId: string): Promise<string> {
  await transaction.sql
    .updateTable('suppliers')
    .set({ linkToken: null })
    .where('id', '=', supplierId)
    .execute();
  return shopLinkToken(transaction, supplierId);
}

export async function shopOfLink(reader: Reader, token: string): Promise<Supplier> {
  const row = await reader
    .selectFrom('suppliers')
    .selectAll()
    .where('linkToken', '=', token)
    .executeTakeFirst();
  return presentSupplier(found(row));
}
