import { spawn } from 'node:child_process';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import ReactNativeEnvironment from 'react-native/jest/react-native-env';

import { standInAt } from '../../../e2e/support/stand-in';

const PROJECT_ROOT = resolve(__dirname, '../../..');
const START_MS = 60_000;

async function addressOf(server) {
  const complaints = text(server.stderr);
  for await (const line of createInterface({ input: server.stdout, signal: AbortSignal.timeout(START_MS) })) {
    const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(line) ?? [];
    if (address) return address;
  }
  server.kill('SIGKILL');
  throw new Error(`The stand-in did not start:\n${await complaints}`);
}

/** Gives each test file an `errand stand-in` of its own, started before the app reads its server's address. */
export default class StandInEnvironment extends ReactNativeEnvironment {
  private server?: ReturnType<typeof spawn>;

  async setup(): Promise<void> {
    await super.setup();
    this.server = spawn(process.execPath, ['dist/errand.js', 'stand-in', '--no-limits'], {
      cwd: PROJECT_ROOT,
      env: { PATH: process.env.PATH, PORT: '0', DATABASE_URL: process.env.TEST_DATABASE_URL },
    });
    const url = await addressOf(this.server);
    this.global.standIn = standInAt(url, PROJECT_ROOT);
    this.global.process.env.EXPO_PUBLIC_API_URL = url;
    this.global.process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  }

  async teardown(): Promise<void> {
    // Only an orderly stop drops its PostgreSQL database.
    this.server?.kill(process.env.TEST_DATABASE_URL ? 'SIGTERM' : 'SIGKILL');
    await super.teardown();
  }
}
