const MOST_WAITING_BYTES = 1024 * 1024;

/**
 * Standard output, dropping the lines that a full disk or a stalled reader cannot take. The logger's own destination
 * treats a full disk as fatal, and then retries for ever as it exits.
 */
export function droppingLog(): { write(line: string): void } {
  return {
    write(line) {
      if (process.stdout.writableLength < MOST_WAITING_BYTES) process.stdout.write(line);
    },
  };
}
