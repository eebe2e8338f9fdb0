import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** An empty folder, removed after the test. */
export function emptyFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'errand-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}
