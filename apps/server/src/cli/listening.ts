import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { App } from '../app';
import { BUILT_WEB_DIR } from '../programFiles';
import { exitWith, failWith } from './failure';
import type { Settings } from './settings';

export const LOOPBACK = '127.0.0.1';

/** How long a request that is still running may hold up a shutdown. */
const GRACE_MS = 15_000;
/** Then a stalled database is left behind. Nothing that was acknowledged depends on closing it. */
const LAST_WAIT_MS = 5000;
const IDLE_SWEEP_MS = 50;

/** Undefined when the program runs from its source, with no web app beside it. */
export function findWebApp({ WEB_DIR }: Settings): string | undefined {
  const folder = WEB_DIR ?? BUILT_WEB_DIR;
  if (existsSync(join(folder, 'index.html'))) return folder;
  if (WEB_DIR) throw new Error(`WEB_DIR (${WEB_DIR}) holds no index.html. "npm run build" makes dist/web.`);
  console.error('There is no web app here, so only the API is served. Run "npm run build", or set WEB_DIR.');
  return undefined;
}

function refuseAddress(error: NodeJS.ErrnoException, host: string, port: number): never {
  if (error.code !== 'EADDRINUSE') failWith(`Cannot listen on ${host}, port ${port}`)(error);
  throw new Error(`Port ${port} is in use. Stop what uses it, or set PORT to another.`);
}

/** Fails at once, before the data is touched or a map is compiled. */
export async function checkPort(host: string, port: number): Promise<void> {
  const probe = createServer((socket) => socket.destroy()).listen(port, host);
  await once(probe, 'listening').catch((error: NodeJS.ErrnoException) => refuseAddress(error, host, port));
  await once(probe.close(), 'close');
}

async function shutDown({ server, services }: App): Promise<void> {
  // A held poll is answered on a kept-alive connection, which is idle only after the close has begun.
  setInterval(() => server.server.closeIdleConnections(), IDLE_SWEEP_MS).unref();
  setTimeout(() => server.server.closeAllConnections(), GRACE_MS).unref();
  setTimeout(() => exitWith('The database did not answer while stopping.'), GRACE_MS + LAST_WAIT_MS).unref();
  await server.close();
  await services.db.close();
}

/** Listens until SIGINT or SIGTERM, then answers held polls, closes the database and exits. Returns the port. */
export async function listenUntilStopped(app: App, host: string, port: number): Promise<number> {
  await app.server.listen({ host, port }).catch(async (error: NodeJS.ErrnoException) => {
    await shutDown(app);
    refuseAddress(error, host, port);
  });
  // Ctrl+C reaches the program twice under npm: from the terminal, and passed on.
  let stopping: Promise<never> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= shutDown(app).then(() => process.exit(0), exitWith)));
  }
  return (app.server.server.address() as AddressInfo).port;
}
