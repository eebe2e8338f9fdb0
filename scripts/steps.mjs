// These scripts run before anything is installed, so they use Node's own modules alone.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = resolve(fileURLToPath(import.meta.url), '../..');

const STILL_WORKING_MS = 15_000;

/** @param {string} path From the project's root. */
export function readJson(path) {
  return JSON.parse(readFileSync(resolve(ROOT, path), 'utf8'));
}

/**
 * Runs Node and gives what it printed, which is shown only if it fails.
 * @param {string[]} args
 * @param {{ cwd?: string, env?: Record<string, string> }} [options]
 * @returns {Promise<string>}
 */
export async function node(args, { cwd = ROOT, env } = {}) {
  const child = spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const [code, signal] = await once(child, 'close');
  if (code !== 0) throw Object.assign(new Error(`it ended with ${signal ?? `code ${code}`}`), { output });
  return output;
}

/**
 * Runs the npm that runs this script, without the flags that it was given for the outer command.
 * @param {string[]} args
 * @param {string} [cwd]
 * @returns {Promise<string>}
 */
export async function npm(args, cwd = ROOT) {
  const { npm_execpath: program } = process.env;
  if (!program) throw new Error('this script has to be started by npm');
  const plain = ['--prefix', cwd, '--no-global', '--no-dry-run', '--no-audit', '--no-fund'];
  return node([program, ...args, ...plain], { cwd });
}

/**
 * Shows a piece of work as it goes, on stderr: `npm pack` keeps stdout for its result.
 * @template Result
 * @param {string} title
 * @param {() => Promise<Result>} work
 * @param {string} [advice] What to try if it fails.
 * @returns {Promise<Result>}
 */
export async function step(title, work, advice = '') {
  const startedAt = Date.now();
  const elapsed = () => `${Math.round((Date.now() - startedAt) / 1000)} s`;
  console.error(`${title}…`);
  const ticker = setInterval(() => console.error(`${title}… ${elapsed()}`), STILL_WORKING_MS);
  try {
    const result = await work();
    console.error(`${title}: done in ${elapsed()}`);
    return result;
  } catch (error) {
    if (error.output) console.error(error.output);
    throw new Error(`${title} failed: ${error.message}. ${advice}`, { cause: error });
  } finally {
    clearInterval(ticker);
  }
}

/**
 * Waits for all of the work, so that a failure leaves nothing running, and reports each failure on one line.
 * @param {Promise<unknown>[]} work
 */
export async function finish(work) {
  for (const { reason } of await Promise.allSettled(work)) {
    if (!reason) continue;
    console.error(`errand: ${reason.message}`);
    process.exitCode = 1;
  }
  if (process.exitCode) process.exit();
}
