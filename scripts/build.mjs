import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { ROOT, node, step } from './steps.mjs';

const NOT_SOURCE = /^(node_modules|dist|android|ios|testing|expo-env\.d\.ts|\..*|.*\.test\.tsx?)$/;
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf)$/;
const SHARED_SOURCES = ['packages/core', 'package-lock.json', 'scripts/build.mjs'];

/**
 * @param {string} path A file or folder, from the project's root.
 * @returns {string[]}
 */
export function sourceFiles(path) {
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  const names = readdirSync(join(ROOT, path)).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().flatMap((name) => sourceFiles(join(path, name)));
}

/** @param {string[]} paths */
function fingerprint(paths) {
  const hash = createHash('sha256');
  for (const file of paths.flatMap(sourceFiles)) hash.update(file).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex').slice(0, 16);
}

/**
 * Builds a part unless its output was made from exactly these sources.
 * @param {{ name: string, output: string, sources: string[], build: () => Promise<unknown> }} part
 */
async function ensureBuilt({ name, output, sources, build }) {
  const stamp = join(ROOT, 'dist', `.${name.replace(' ', '-')}-sources`);
  const wanted = fingerprint([...sources, ...SHARED_SOURCES]);
  if (existsSync(join(ROOT, output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  rmSync(stamp, { force: true });
  await step(`Building the ${name}`, build);
  writeFileSync(stamp, wanted);
}

/** @param {string} file */
async function precompress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes));
}

async function exportWebApp() {
  const [app, web] = [join(ROOT, 'apps/mobile'), join(ROOT, 'dist/web')];
  // Metro caches in the temporary folder, and notices neither a phone build's API address nor a new Babel setup.
  const setup = fingerprint(['apps/mobile/babel.config.js', 'apps/mobile/metro.config.js']);
  const cache = join(ROOT, 'node_modules/.cache', `web-export-${setup}`);
  mkdirSync(cache, { recursive: true });
  const trimmed = join(app, '.expo/trimmed');
  await node(['scripts/trim/main.js', trimmed], { cwd: app });
  const expo = createRequire(join(app, 'package.json')).resolve('expo/bin/cli');
  await node([expo, 'export', '--platform', 'web', '--output-dir', web], {
    cwd: app,
    env: {
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // The web app calls the server that served it.
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_API_URL: '',
      TRIMMED_DIR: trimmed,
      TMPDIR: cache,
      TEMP: cache,
    },
  });
  const files = readdirSync(web, { recursive: true }).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(files.map((file) => precompress(join(web, file))));
}

export function ensureServer() {
  return ensureBuilt({
    name: 'server',
    output: 'dist/errand.js',
    sources: ['apps/server', 'package.json', 'tsdown.config.ts'],
    build: async () => (await import('tsdown')).build({ cwd: ROOT, logLevel: 'warn' }),
  });
}

export function ensureWebApp() {
  return ensureBuilt({
    name: 'web app',
    output: 'dist/web/index.html',
    sources: ['apps/mobile'],
    build: exportWebApp,
  });
}
