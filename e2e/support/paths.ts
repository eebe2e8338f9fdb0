import { existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';

export const PROJECT_ROOT = resolve(import.meta.dirname, '../..');
export const OUTPUT_DIR = join(PROJECT_ROOT, 'e2e/output');

export function webBuild(): string {
  const folder = resolve(PROJECT_ROOT, process.env.WEB_DIR ?? 'dist/web');
  if (existsSync(join(folder, 'index.html'))) return folder;
  throw new Error(`There is no web build in ${folder}. Run npm run build, or set WEB_DIR.`);
}

/** The headless shell comes first: it makes no window for each person, which saves a quarter of the work. */
export function chromiumPath(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = ['chromium-headless-shell', 'chromium'].flatMap((name) =>
    folders.map((folder) => join(folder, name)),
  );
  const path = process.env.CHROMIUM_PATH ?? onPath.find((candidate) => existsSync(candidate));
  if (path) return path;
  throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
}
