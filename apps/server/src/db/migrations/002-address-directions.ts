import type { Migration } from 'kysely';

export const addressDirections: Migration = {
  async up(db): Promise<void> {
    await db.schema
      .alterTable('addresses')
      .addColumn('directions', 'text', (column) => column.notNull().defaultTo(''))
      .execute();
  },
};
