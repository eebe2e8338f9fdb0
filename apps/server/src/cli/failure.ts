const UNBUILT_SQLITE = /locate the bindings file|NODE_MODULE_VERSION/;

/** An error's cause on one line. A failed connection to a name with several addresses has only a code. */
function causeOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (UNBUILT_SQLITE.test(error.message)) {
    return 'SQLite is not compiled for this Node. Run "npm rebuild better-sqlite3".';
  }
  return (error.message || (error as NodeJS.ErrnoException).code || error.name).replace(/\s*\n\s*/g, ' ');
}

/** For `catch`: says what was being done, then why it failed. */
export function failWith(doing: string): (error: unknown) => never {
  return (cause) => {
    throw new Error(`${doing}: ${causeOf(cause)}`, { cause });
  };
}

export function exitWith(error: unknown): never {
  console.error(`errand: ${causeOf(error)}`);
  process.exit(1);
}
