import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { Api } from './api';

export interface StandIn {
  url: string;
  /** Signed out. `api.signIn(phone)` gives an account with a client of its own. */
  api: Api;
  advanceClock: (ms: number) => Promise<unknown>;
  stop: () => Promise<void>;
}

const START_TIMEOUT_MS = 60_000;

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Runs `errand stand-in` from source, in a process of its own with a fresh database. */
export async function startStandIn(
  projectRoot: string,
  settings: Record<string, string> = {},
): Promise<StandIn> {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', 'apps/server/src/cli/main.ts', 'stand-in', '--no-limits'],
    {
      cwd: projectRoot,
      env: {
        ...process.env,
        DATABASE_URL: undefined,
        CITY_OSM_FILE: undefined,
        PUBLIC_URL: undefined,
        HOST: undefined,
        PORT: String(port),
        ...settings,
      },
    },
  );
  let output = '';
  for (const stream of [server.stdout, server.stderr]) stream.on('data', (text) => (output += text));
  const exited = once(server, 'exit');
  const api = new Api(url, projectRoot);

  async function stop(): Promise<void> {
    server.kill('SIGKILL');
    await exited;
  }

  const giveUpAt = Date.now() + START_TIMEOUT_MS;
  while (
    !(await api.get('/health').then(
      () => true,
      () => false,
    ))
  ) {
    if (server.exitCode !== null || Date.now() > giveUpAt) {
      await stop();
      throw new Error(`The stand-in did not start:\n${output}`);
    }
    await sleep(100);
  }
  return { url, api, stop, advanceClock: (advanceMs) => api.post('/test/clock', { advanceMs }) };
}
