import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { firstValueOf } from '../db/meta';
import { openSqlite } from '../db/sqlite';
import { emptyPostgres, postgresUrl } from '../testing/databases';
import { freePort, startLocalServer } from '../testing/localServer';
import { runErrand, startErrand } from '../testing/program';
import { delivery } from '../testing/requests';
import { DATABASE_FILE } from './installation';

/** A data folder that is also a web app. */
async function settings() {
  const folder = await mkdtemp(join(tmpdir(), 'errand-test-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'index.html'), 'The web app');
  return { DATA_DIR: join(folder, 'data'), WEB_DIR: folder, PORT: String(await freePort()) };
}

async function start(args: string[], env) {
  const program = await startErrand(args, env);
  onTestFinished(async () => void (await program.stop('SIGKILL')));
  async function call(path: string, body?: object, token?: string) {
    const reply = await fetch(`${program.url}/api${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    });
    return reply.json();
  }
  return { ...program, call };
}

test('the demo takes only its own code, answers a held poll as it stops, and keeps its orders', async () => {
  const env = {
    ...(await settings()),
    DATABASE_URL: postgresUrl && (await emptyPostgres()),
    HOST: '0.0.0.0',
  };
  const first = await start(['demo', '--no-couriers'], env);
  expect(await (await fetch(`${first.url}/orders`)).text()).toBe('The web app');
  expect((await first.call('/test/clock', { advanceMs: 1 })).code).toBe('not_found');

  const phone = '0912345678';
  await first.call('/auth/code', { phone });
  expect((await first.call('/auth/verify', { phone, code: '123456' })).code).toBe('wrong_code');
  const { token } = await first.call('/auth/verify', { phone, code: '000000' });
  const order = await first.call('/orders', { ...delivery(), agreedTotal: 35_000 }, token);

  const { cursor } = await first.call('/events', undefined, token);
  const held = first.call(`/events?since=${cursor}&wait=5`, undefined, token);
  for (let trip = 0; trip < 3; trip++) await first.call('/health');
  expect((await first.stop('SIGINT')).code).toBe(0);
  expect(await held).toMatchObject({ items: [], cursor });

  const second = await start(['demo', '--no-couriers'], env);
  expect((await second.call('/orders', undefined, token)).items).toEqual([order]);
});

test('the stand-in keeps nothing', async () => {
  const env = { ...(await settings()), DATABASE_URL: postgresUrl };
  const first = await start(['stand-in'], env);
  const { token } = await first.call('/auth/verify', { phone: '0912345678', code: '424242' });
  expect((await first.call('/me', undefined, token)).role).toBe('customer');
  expect((await first.stop()).code).toBe(0);
  const second = await start(['stand-in'], env);
  expect((await second.call('/me', undefined, token)).code).toBe('signed_out');
  await second.stop();
  expect(await readdir(env.WEB_DIR)).toEqual(['index.html']);
});

test('a failed start names its cause on one line', async () => {
  const env = await settings();
  const occupant = await startLocalServer(() => undefined);
  onTestFinished(occupant.close);
  const production = await openSqlite(join(env.WEB_DIR, DATABASE_FILE));
  await firstValueOf(production, 'installation', 'production');
  await production.close();

  for (const [change, cause] of [
    [{ PORT: new URL(occupant.url).port }, /Port \d+ is in use/],
    [{ PORT: 'eighty', PUBLIC_URL: 'errand.vn' }, /PORT must be a number.*PUBLIC_URL must look like/],
    [{ DATA_DIR: join(env.WEB_DIR, 'index.html', 'data') }, /Cannot write to the data folder/],
    [{ DATA_DIR: env.WEB_DIR }, /production database/],
    [{ WEB_DIR: env.DATA_DIR }, /WEB_DIR .* holds no index.html/],
    [{ DATABASE_URL: `postgres://errand:secret@127.0.0.1:${env.PORT}/errand` }, /DATABASE_URL.*ECONNREFUSED/],
  ] as const) {
    const { code, output } = await runErrand(['demo'], { ...env, ...change }).ended;
    expect({ code, output }).toEqual({ code: 1, output: expect.stringMatching(/^errand: .*\n$/) });
    expect(output).toMatch(cause);
    expect(output).not.toContain('secret');
  }
}, 120_000);
