import Sqlite from 'better-sqlite3';

/**
 * Takes a lock file and returns the function that frees it, or nothing if another process holds it. The system frees
 * it too when its holder ends, however that happens.
 */
export function takeLock(path: string): (() => void) | undefined {
  const file = new Sqlite(path, { timeout: 0 });
  try {
    file.pragma('journal_mode = MEMORY');
    file.exec('BEGIN EXCLUSIVE');
    return () => void file.close();
  } catch (error) {
    file.close();
    if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') return undefined;
    throw error;
  }
}
