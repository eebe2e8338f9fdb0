import { sql } from 'kysely';
import type { Migration } from 'kysely';

export const dropStockRevision: Migration = {
  async up(db): Promise<void> {
    await db.schema.dropIndex('products_by_stock_revision').execute();
    await db.schema.alterTable('products').dropColumn('stockRevision').execute();
    await sql`delete from meta where key = 'stockRevision'`.execute(db);
  },
};
