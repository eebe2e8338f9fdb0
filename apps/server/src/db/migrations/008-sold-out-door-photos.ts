import type { Migration } from 'kysely';

export const soldOutDoorPhotos: Migration = {
  async up(db): Promise<void> {
    await db.schema
      .alterTable('products')
      .addColumn('soldOut', 'integer', (column) => column.notNull().defaultTo(0))
      .execute();
    await db.schema
      .alterTable('orderPhotos')
      .addColumn('keptFromCustomer', 'integer', (column) => column.notNull().defaultTo(0))
      .execute();
  },
};
