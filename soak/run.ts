import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '../apps/server/src/db/database';
import { openPostgres } from '../apps/server/src/db/postgres';
import { openSqlite } from '../apps/server/src/db/sqlite';
import { startLocalGateway } from '../apps/server/src/testing/localGateway';
import type { LocalGateway, Mishap } from '../apps/server/src/testing/localGateway';
import { freePort, startLocalServer } from '../apps/server/src/testing/localServer';
import { runErrand, startErrand } from '../apps/server/src/testing/program';
import type { Env, RunningErrand } from '../apps/server/src/testing/program';
import { audit } from './audit';
import type { Figures } from './audit';
import type { Client, Traffic } from './client';
import { actAsCustomer } from './customer';
import type { Dice } from '../apps/server/src/testing/dice';
import { startCluster } from './postgres';
import type { Cluster } from './postgres';
import { actAsCourier, actAsOperator } from './staff';
import { BANK_SECRET, OPERATOR_PHONE, foundTown } from './town';
import type { Town } from './town';

const MISHAPS: Mishap[] = ['lose_request', 'refuse', 'lose_reply', 'error'];
const KILLS_PER_DATABASE_CRASH = 10;
const PATIENCE_MS = 90_000;

interface Plan {
  dialect: Database['dialect'];
  kills: number;
  dice: Dice;
  /** Ends the run early, with everything that it started. */
  signal: AbortSignal;
}

async function until(
  what: string,
  signal: AbortSignal,
  holds: () => boolean | Promise<boolean>,
): Promise<void> {
  for (const deadline = Date.now() + PATIENCE_MS; !(await holds()); await sleep(20)) {
    signal.throwIfAborted();
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}.`);
  }
}

/** Keeps everyone busy until `during` ends, and then lets each finish what they began. */
async function keepBusy(
  town: Town,
  dice: Dice,
  during: (failed: AbortSignal) => Promise<void>,
): Promise<void> {
  const over = new AbortController();
  const play = (role: string, clients: Client[], act: typeof actAsCustomer): Promise<void>[] =>
    clients.map(async (client, index) => {
      const own = dice.fork(`${role} ${index}`);
      while (!over.signal.aborted) await act(town, client, own);
    });
  const parts = [
    during(over.signal),
    ...play('customer', town.customers, actAsCustomer),
    ...play('courier', town.couriers, actAsCourier),
    ...play('operator', [town.operator], actAsOperator),
  ];
  await Promise.allSettled(
    parts.map((part) => part.then(() => over.abort()).catch((error) => over.abort(error))),
  );
  await Promise.all(parts);
}

/** Pays every page that is still open, and spares the wait for look-ups that a kill or a back-off has put off. */
async function settleCharges(db: Database, gateway: LocalGateway): Promise<boolean> {
  gateway.plan.mishap = () => undefined;
  for (const { key } of gateway.charges) gateway.approve(key);
  const cards = db.read.selectFrom('charges').select('id').where('method', '=', 'card');
  const waiting = await db.transact(({ sql }) =>
    sql.updateTable('timers').set({ runAt: 0 }).where('key', 'in', cards).returning('key').execute(),
  );
  if (waiting.length > 0) await sleep(2000);
  return waiting.length === 0;
}

class Fleet {
  readonly servers: RunningErrand[] = [];
  databaseCrashes = 0;

  constructor(
    private readonly env: Env,
    private readonly cluster: Cluster | undefined,
  ) {}

  async add(): Promise<void> {
    this.servers.push(await startErrand(['serve'], { ...this.env, PORT: String(await freePort()) }));
  }

  /** Each kill waits for fresh writes, so that it lands among requests in flight. */
  async torment({ kills, dice }: Plan, traffic: Traffic, signal: AbortSignal): Promise<void> {
    const moreWrites = (): Promise<void> => {
      const wanted = traffic.writes + dice.between(30, 120);
      return until('more writes', signal, () => traffic.writes >= wanted);
    };
    for (let kill = 0; kill < kills; kill += 1) {
      await moreWrites();
      const index = dice.between(0, this.servers.length - 1);
      await this.requireAlive();
      const victim = this.servers[index]!;
      await victim.stop('SIGKILL');
      this.servers[index] = await startErrand(['serve'], { ...this.env, PORT: new URL(victim.url).port });
      if (this.cluster && kill % KILLS_PER_DATABASE_CRASH === 1) {
        await moreWrites();
        await this.cluster.crash();
        this.databaseCrashes += 1;
      }
    }
    await moreWrites();
  }

  async requireAlive(): Promise<void> {
    const dead = this.servers.find((server) => !server.isRunning());
    if (dead) throw new Error(`A server ended by itself:\n${(await dead.ended).output.slice(-2000)}`);
  }
}

/** Runs `errand serve` under load and kills, and throws unless the books then agree with what clients were told. */
export async function soak(plan: Plan): Promise<Figures> {
  const { dialect, kills, dice, signal } = plan;
  const undo: (() => Promise<unknown>)[] = [];
  try {
    const folder = await mkdtemp(join(tmpdir(), 'errand-soak-'));
    undo.push(() => rm(folder, { recursive: true }));
    const cluster = dialect === 'postgres' ? await startCluster() : undefined;
    if (cluster) undo.push(cluster.remove);

    const gateway = await startLocalGateway();
    undo.push(gateway.close);
    const luck = dice.fork('gateway');
    gateway.plan.mishap = () => (luck.percent(20) ? luck.pick(MISHAPS) : undefined);
    gateway.plan.delayMs = () => (luck.percent(20) ? luck.between(0, 500) : 0);
    const codes = new Map<string, string>();
    const sms = await startLocalServer((_request, response, body) => {
      const { to, text } = body as { to: string; text: string };
      if (/^\d{6}/.test(text)) codes.set(to, text.slice(0, 6));
      response.end();
    });
    undo.push(sms.close);

    const env = {
      ...{ DATA_DIR: folder, DATABASE_URL: cluster?.url, PUBLIC_URL: 'http://localhost', SMS_URL: sms.url },
      ...{
        GATEWAY_URL: gateway.url,
        GATEWAY_SECRET: gateway.secret,
        GATEWAY_TAKES: 'card,page',
        BANK_SECRET,
      },
    };
    const { code, output } = await runErrand(['operator', OPERATOR_PHONE], env).ended;
    if (code !== 0) throw new Error(output);
    const fleet = new Fleet(env, cluster);
    undo.push(() => Promise.all(fleet.servers.map((server) => server.stop('SIGKILL'))));
    while (fleet.servers.length < (cluster ? 3 : 1)) await fleet.add();

    const traffic = { urls: fleet.servers.map(({ url }) => url), writes: 0, interrupted: 0, repeats: 0 };
    const town = await foundTown(traffic, dice, codes, gateway);
    await keepBusy(town, dice, (failed) => fleet.torment(plan, traffic, AbortSignal.any([signal, failed])));

    const db = await (cluster ? openPostgres(cluster.url) : openSqlite(join(folder, 'errand.sqlite')));
    undo.push(db.close);
    await until('card charges to settle', signal, () => settleCharges(db, gateway));
    await fleet.requireAlive();
    await Promise.all(fleet.servers.map((server) => server.stop()));

    const { writes, interrupted, repeats } = traffic;
    return {
      'server kills': kills,
      'database crashes': fleet.databaseCrashes,
      'acknowledged writes': writes,
      'interrupted sends': interrupted,
      'repeated on purpose': repeats,
      ...(await audit(db, town, gateway)),
    };
  } finally {
    for (const step of undo.toReversed()) await step().catch(console.error);
  }
}
