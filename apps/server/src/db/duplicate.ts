import type { Tables } from './tables';

const DUPLICATE_KEY = ['SQLITE_CONSTRAINT_PRIMARYKEY', '23505'];

/** Whether an insert failed on a key that this table already holds. Both databases name the table in the message. */
export function isDuplicateIn(table: keyof Tables, error: unknown): boolean {
  const { code = '', message } = error as Error & { code?: string };
  return DUPLICATE_KEY.includes(code) && message.includes(table);
}
