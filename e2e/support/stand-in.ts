import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { Api } from './api';

export interface StandIn {
  url: string;
  /** Signed out. `api.signIn(phone)` gives an account with a client of its own. */
  api: Api;
  advanceClock: (ms: number) => Promise<unknown>;
  stop: () => Promise<void>;
}

const START_TIMEOUT_MS = 60_000;
const ADDRESS = /is at (http:\/\/127\.0\.0\.1:\d+)\./;

/**
 * Runs the built `errand stand-in` in a process of its own, with a fresh database: in memory, or on the
 * PostgreSQL server of TEST_DATABASE_URL.
 */
export async function startStandIn(
  projectRoot: string,
  settings: Record<string, string> = {},
): Promise<StandIn> {
  const env = { PATH: process.env.PATH, PORT: '0', DATABASE_URL: process.env.TEST_DATABASE_URL, ...settings };
  const server = spawn(process.execPath, ['dist/errand.js', 'stand-in', '--no-limits'], {
    cwd: projectRoot,
    env,
  });
  const closed = once(server, 'close');

  async function stop(): Promise<void> {
    // Only an orderly stop drops its PostgreSQL database.
    server.kill(env.DATABASE_URL ? 'SIGTERM' : 'SIGKILL');
    await closed;
  }

  const giveUp = setTimeout(() => server.kill('SIGKILL'), START_TIMEOUT_MS);
  const url = await new Promise<string>((resolve, reject) => {
    let output = '';
    for (const stream of [server.stdout, server.stderr]) {
      stream.on('data', (text) => {
        const address = ADDRESS.exec((output += text))?.[1];
        if (address) resolve(address);
      });
    }
    closed.then(() => reject(new Error(`The stand-in did not start:\n${output}`)), reject);
  }).finally(() => clearTimeout(giveUp));

  const api = new Api(url, projectRoot);
  return { url, api, stop, advanceClock: (advanceMs) => api.post('/test/clock', { advanceMs }) };
}
