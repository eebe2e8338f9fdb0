/** The topic that is woken when a write finds no room, or a database that takes no writes. */
export const WRITE_REFUSED = 'write refused';

/** The database, not the work, is at fault: it is full, locked, stalled or gone. The same work may succeed later. */
export class DatabaseUnavailable extends Error {
  constructor(
    cause: Error,
    /** It may still answer reads, and so look healthy. */
    readonly refusesWrites = false,
  ) {
    super(`The database is unavailable: ${cause.message || (cause as NodeJS.ErrnoException).code}`);
  }
}
