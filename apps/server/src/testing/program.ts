import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const MAIN = fileURLToPath(new URL('../cli/main.ts', import.meta.url));
/** TEST_PROGRAM names a fresh build, which starts at a third of the cost. */
const PROGRAM = process.env.TEST_PROGRAM ? [process.env.TEST_PROGRAM] : ['--import', 'tsx', MAIN];
const START_MS = 60_000;

export type Env = Record<string, string | undefined>;

/** Runs `errand` as one process, with no settings but these. */
export function runErrand(args: string[], env: Env) {
  const child = spawn(process.execPath, [...PROGRAM, ...args], {
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code: code as number | null, output }));
  return {
    ended,
    output: () => output,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

/** Resolves once the server answers on its loopback port. */
export async function startErrand(args: string[], env: Env & { PORT: string }) {
  const program = runErrand(args, { HOST: '127.0.0.1', ...env });
  const url = `http://127.0.0.1:${env.PORT}`;
  for (
    const deadline = Date.now() + START_MS;
    program.isRunning() && Date.now() < deadline;
    await sleep(50)
  ) {
    const reply = await fetch(`${url}/api/health`).catch(() => undefined);
    if (reply?.ok) return { ...program, url };
  }
  throw new Error(`errand ${args.join(' ')} did not start:\n${(await program.stop('SIGKILL')).output}`);
}

export type RunningErrand = Awaited<ReturnType<typeof startErrand>>;
