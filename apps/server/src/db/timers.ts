import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { inBatches } from './batches';
import type { Clock } from './commit';
import type { Database, Transaction } from './database';
import { prepared } from './prepared';
import type { Tables, TimerKind } from './tables';

const LOOK_EVERY_MS = 500;
const LONGEST_BACK_OFF_MS = 10 * 60_000;

export interface TimerHandler {
  kind: TimerKind;
  atOnce: number;
  /** How long one process has a timer to itself. If it dies meanwhile, the timer runs again after this. */
  leaseMs: number;
  /** The timer is cleared afterwards, unless this set it again. If this throws, it runs again later. */
  run(key: string, tries: number): Promise<void>;
}

interface Surroundings {
  db: Database;
  clock: Clock;
  reportError(error: unknown, doing: string): void;
}

type Timer = Tables['timers'];

const deleteUntouched = prepared((db, timer: Timer) => db.deleteFrom('timers').where((eb) => eb.and(timer)));

/** In the order of their keys, so that two transactions that each take several cannot wait for each other. */
function holdTimers({ sql, lock }: Transaction, kind: TimerKind, keys: string[]): Promise<void> {
  return lock(() =>
    sql.selectFrom('timers').select('key').where('kind', '=', kind).where('key', 'in', keys).orderBy('key'),
  );
}

/** The timers of one kind. Each kind has its own lane, so a stalled gateway delays no deadline. */
class Lane {
  private readonly running = new Set<Promise<unknown>>();

  constructor(
    private readonly around: Surroundings,
    private readonly handler: TimerHandler,
  ) {}

  /** Those that finish together share a commit, which costs PostgreSQL more than a deletion does. */
  private readonly clear = inBatches<Timer>((timers) =>
    this.around.db.transact(async (transaction) => {
      const keys = timers.map(({ key }) => key);
      await holdTimers(transaction, this.handler.kind, keys);
      for (const timer of timers) await deleteUntouched(transaction.sql, timer);
    }),
  );

  /** Moving a timer into the future is what keeps every other process off it. */
  private async claimDue(): Promise<Timer[]> {
    const { db, clock } = this.around;
    const { kind, atOnce, leaseMs } = this.handler;
    const now = clock.now();
    const due = await db.read
      .selectFrom('timers')
      .select('key')
      .where('kind', '=', kind)
      .where('runAt', '<=', now)
      .orderBy('runAt')
      .limit(sql.lit(Math.max(0, atOnce - this.running.size)))
      .execute();
    if (due.length === 0) return [];
    const keys = due.map(({ key }) => key);
    return db.transact(async (transaction) => {
      await holdTimers(transaction, kind, keys);
      return transaction.sql
        .updateTable('timers')
        .set((eb) => ({ runAt: now + leaseMs, tries: eb('tries', '+', 1) }))
        .where('kind', '=', kind)
        .where('key', 'in', keys)
        .where('runAt', '<=', now)
        .returningAll()
        .execute();
    });
  }

  private async fire({ kind, key, runAt, tries }: Timer): Promise<void> {
    const { db, clock, reportError } = this.around;
    const untouched = { kind, key, runAt, tries };
    try {
      await this.handler.run(key, tries);
      await this.clear([untouched]);
    } catch (error) {
      reportError(error, `the ${kind} timer ${key}`);
      const later = { runAt: clock.now() + Math.min(1000 * 2 ** tries, LONGEST_BACK_OFF_MS) };
      await db.transact(({ sql }) =>
        sql
          .updateTable('timers')
          .set(later)
          .where((eb) => eb.and(untouched))
          .execute(),
      );
    }
  }

  private track<Result>(work: Promise<Result>): Promise<Result | undefined> {
    const tracked = work
      .catch((error: unknown) => void this.around.reportError(error, `running ${this.handler.kind} timers`))
      .finally(() => this.running.delete(tracked));
    this.running.add(tracked);
    return tracked;
  }

  /** Gives how many it started. */
  private async startDue(): Promise<number> {
    const fireAll = (timers: Timer[]): number => timers.map((timer) => this.track(this.fire(timer))).length;
    return (await this.track(this.claimDue().then(fireAll))) ?? 0;
  }

  private async finish(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running);
  }

  /** Gives whether there was anything to run or to wait for. */
  async runDue(): Promise<boolean> {
    const busy = this.running.size > 0;
    const started = await this.startDue();
    await this.finish();
    return busy || started > 0;
  }

  async keepRunning(closing: AbortSignal): Promise<void> {
    while (!closing.aborted) {
      // More may be waiting behind those that it started.
      if (await this.startDue())
        await Promise.race([this.finish(), sleep(LOOK_EVERY_MS, undefined, { ref: false })]);
      else await sleep(LOOK_EVERY_MS, undefined, { signal: closing }).catch(() => undefined);
    }
    await this.finish();
  }
}

export interface TimerRunner {
  runDue(): Promise<void>;
  /** Resolves once the server is closing and the work in hand is finished. */
  keepRunning(closing: AbortSignal): Promise<void>;
}

export function timerRunner(around: Surroundings, handlers: TimerHandler[]): TimerRunner {
  const lanes = handlers.map((handler) => new Lane(around, handler));
  return {
    async runDue(): Promise<void> {
      // One timer may set another that is due at once.
      while ((await Promise.all(lanes.map((lane) => lane.runDue()))).includes(true));
    },
    keepRunning: async (closing) => void (await Promise.all(lanes.map((lane) => lane.keepRunning(closing)))),
  };
}
