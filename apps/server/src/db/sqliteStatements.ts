import type Sqlite from 'better-sqlite3';
import type { SqliteStatement } from 'kysely';

const CACHED_STATEMENTS = 1000;

/** The driver gives rows as arrays in under half the time that it takes to give objects, so those are made here. */
function withQuickRows(statement: Sqlite.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null]));

  function all(parameters: readonly unknown[]): object[] {
    return (statement.all(parameters) as unknown[][]).map((values) => {
      const row: Record<string, unknown> = { ...blank };
      names.forEach((name, index) => (row[name] = values[index]));
      return row;
    });
  }

  return {
    reader: true,
    all,
    run: (parameters) => statement.run(parameters),
    iterate: (parameters) => all(parameters).values(),
  };
}

/** A statement remembers its columns, so this is not for migrations. */
export function cachedPrepare(file: Sqlite.Database): (sql: string) => SqliteStatement {
  const statements = new Map<string, SqliteStatement>();
  return (sql) => {
    const statement = statements.get(sql) ?? withQuickRows(file.prepare(sql));
    if (statements.size >= CACHED_STATEMENTS) statements.clear();
    statements.set(sql, statement);
    return statement;
  };
}
