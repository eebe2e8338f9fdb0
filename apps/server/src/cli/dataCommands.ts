import { existsSync } from 'node:fs';
import { mkdir, open, readFile, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { SOURCE_FILE } from '../city/import/keptSource';
import { MAP_FILE } from '../city/mapFile';
import { copyToPostgres } from '../db/copyToPostgres';
import { failWith } from './failure';
import { DATABASE_FILE, openDatabase } from './installation';
import { postgresUrlSetting, readSettings } from './settings';

function existingFile(dataDir: string): string {
  const file = join(dataDir, DATABASE_FILE);
  if (!existsSync(file)) throw new Error(`There is no database in ${dataDir}. Set DATA_DIR.`);
  return file;
}

async function flush(path: string): Promise<void> {
  const handle = await open(path, 'r+');
  await handle.sync().finally(() => handle.close());
}

/** One read transaction sees one moment and holds up no writer. The copy gets its name only once it is whole. */
async function copyDatabase(source: string, target: string): Promise<void> {
  const draft = `${target}.partial`;
  // Made first, so that a second backup into the same folder stops here.
  await writeFile(draft, '', { flag: 'wx' });
  try {
    const file = new Sqlite(source, { fileMustExist: true });
    try {
      file.prepare('VACUUM INTO ?').run(draft);
    } finally {
      file.close();
    }
    await flush(draft);
    await rename(draft, target);
  } finally {
    await rm(draft, { force: true });
  }
}

export async function runBackup(folder: string): Promise<void> {
  const { DATA_DIR, DATABASE_URL } = readSettings();
  if (DATABASE_URL) throw new Error('DATABASE_URL is set. Back PostgreSQL up with pg_dump.');
  const source = existingFile(DATA_DIR);
  const failed = failWith(`Cannot back up into ${folder}`);
  await mkdir(folder, { recursive: true }).catch(failed);
  if ((await readdir(folder)).length > 0) throw new Error(`${folder} is not empty. Name a new folder.`);

  await copyDatabase(source, join(folder, DATABASE_FILE)).catch(failed);
  // Without its source, a map could not be opened by a later version.
  for (const name of [MAP_FILE, SOURCE_FILE]) {
    const file = join(DATA_DIR, name);
    if (existsSync(file))
      await writeFile(join(folder, name), await readFile(file), { flush: true }).catch(failed);
  }
  console.log(`Backed up into ${folder}. To restore it, start Errand with that folder as DATA_DIR.`);
}

export async function runCopyTo(url: string): Promise<void> {
  const fault = postgresUrlSetting.safeParse(url).error?.issues[0];
  if (fault) throw new Error(`The URL ${fault.message}.`);
  const settings = { ...readSettings(), DATABASE_URL: undefined };
  const source = existingFile(settings.DATA_DIR);
  // Opening it migrates it, so that both sides have the same columns.
  await (await openDatabase(settings)).close();
  const rows = await copyToPostgres(source, url).catch(failWith('Nothing was copied'));
  console.log(`Copied ${rows} rows. Start Errand with DATABASE_URL set, and keep DATA_DIR for the map.`);
}
