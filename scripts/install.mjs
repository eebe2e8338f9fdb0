import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, node, npm, readJson, step } from './steps.mjs';

/** npm's own record of what it put in node_modules, written when an install completes. */
const INSTALLED = 'node_modules/.package-lock.json';

function checkNode() {
  const needed = readJson('package.json').engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(needed, 'en', { numeric: true }) < 0) {
    throw new Error(`Errand needs Node ${needed} or later, and this is ${process.versions.node}.`);
  }
}

function isInstalled() {
  if (!existsSync(join(ROOT, INSTALLED))) return false;
  const installed = readJson(INSTALLED).packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([path, { version, optional, devOptional }]) =>
      !path.includes('node_modules/') ||
      (path in installed ? installed[path].version === version : optional || devOptional),
  );
}

/** Without install scripts, so `prepare` cannot start itself again, and SQLite can compile beside the build. */
export async function ensurePackages() {
  checkNode();
  if (isInstalled()) return;
  const command = existsSync(join(ROOT, 'node_modules')) ? ['install', '--no-save'] : ['ci'];
  await step(
    'Installing packages',
    () => npm([...command, '--include=dev', '--ignore-scripts']),
    'Check the network and try again.',
  );
}

export async function ensureSqlite() {
  const opens = node(['-e', "new (require('better-sqlite3'))(':memory:')"]);
  await opens.catch(() =>
    step(
      'Preparing SQLite (two minutes if it has to be compiled)',
      () => npm(['rebuild', 'better-sqlite3', '--no-ignore-scripts']),
      'With no prebuilt binary at hand, it needs python3, make and a C++ compiler.',
    ),
  );
}
