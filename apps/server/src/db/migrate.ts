import { Migrator } from 'kysely';
import type { Kysely, Migration } from 'kysely';
import type { Database } from './database';
import { firstSchema } from './migrations/001-first-schema';
import { addressDirections } from './migrations/002-address-directions';
import { stopsLedgerTimers } from './migrations/003-stops-ledger-timers';
import { dropStockRevision } from './migrations/004-drop-stock-revision';
import { notices } from './migrations/005-notices';
import { transfersWithdrawals } from './migrations/006-transfers-withdrawals';
import { findingOrders } from './migrations/007-finding-orders';
import { soldOutDoorPhotos } from './migrations/008-sold-out-door-photos';
import type { Tables } from './tables';

export async function migrate(
  sql: Kysely<Tables>,
  dialect: Database['dialect'],
  { inTransaction = false } = {},
): Promise<void> {
  const migrations: Record<string, Migration> = {
    '001-first-schema': firstSchema(dialect),
    '002-address-directions': addressDirections,
    '003-stops-ledger-timers': stopsLedgerTimers,
    '004-drop-stock-revision': dropStockRevision,
    '005-notices': notices,
    '006-transfers-withdrawals': transfersWithdrawals,
    '007-finding-orders': findingOrders(dialect),
    '008-sold-out-door-photos': soldOutDoorPhotos,
  };
  const migrator = new Migrator({
    db: sql,
    disableTransactions: inTransaction,
    provider: { getMigrations: async () => migrations },
  });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error && error.message.startsWith('corrupted migrations')) {
    throw new Error(
      'This database was written by a newer Errand. Upgrade the program; the data is untouched.',
    );
  }
  if (error) throw error;
}
