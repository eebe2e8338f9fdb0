import { access, constants, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from '../db/database';
import { takeLock } from '../db/folderLock';
import { firstValueOf } from '../db/meta';
import { openSqlite } from '../db/sqlite';
import { failWith } from './failure';
import type { Settings } from './settings';

export const DATABASE_FILE = 'errand.sqlite';
const LOCK_FILE = 'server.lock';

type InstallationKind = 'demo' | 'production';

const COMMAND_FOR: Record<InstallationKind, string> = { demo: 'errand demo', production: 'errand serve' };

/** The folder holds sessions and private photos, so a new one is for its owner alone. */
export async function prepareDataDir(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 })
    .then(() => access(folder, constants.W_OK))
    .catch(failWith(`Cannot write to the data folder ${folder} (DATA_DIR)`));
}

/** PostgreSQL when DATABASE_URL is set, else the SQLite file in DATA_DIR. Either is migrated. */
export async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings): Promise<Database> {
  if (DATABASE_URL) {
    const { openPostgres } = await import('../db/postgres');
    return openPostgres(DATABASE_URL).catch(failWith('Cannot open DATABASE_URL'));
  }
  await prepareDataDir(DATA_DIR);
  const file = join(DATA_DIR, DATABASE_FILE);
  return openSqlite(file).catch(failWith(`Cannot open ${file}`));
}

/** Two servers on one SQLite file would not hear of each other's events, and would wait on each other's writes. */
async function openAsOnlyServer(settings: Settings): Promise<Database> {
  const { DATA_DIR: folder } = settings;
  await prepareDataDir(folder);
  const release = takeLock(join(folder, LOCK_FILE));
  if (!release) {
    throw new Error(
      `Another Errand server is using ${folder}. Stop it, or set another DATA_DIR. Several servers need PostgreSQL.`,
    );
  }
  const db = await openDatabase(settings);
  return { ...db, close: () => db.close().finally(release) };
}

/** For a server. The first command to open a database stamps it, so that the demo's fixed code never opens real accounts. */
export async function openInstallation(settings: Settings, kind: InstallationKind): Promise<Database> {
  const db = await (settings.DATABASE_URL ? openDatabase(settings) : openAsOnlyServer(settings));
  const stamp = (await firstValueOf(db, 'installation', kind)) as InstallationKind;
  if (stamp === kind) return db;
  await db.close();
  const setting = settings.DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR';
  throw new Error(
    `This is a ${stamp} database, which only "${COMMAND_FOR[stamp]}" runs. Set another ${setting}.`,
  );
}
