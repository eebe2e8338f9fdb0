import type { UserEvent } from '@errand/core';
import { inBatches } from './batches';
import type { Database, Transaction } from './database';
import { prepared } from './prepared';
import type { Tables, TimerKind } from './tables';
import { DatabaseUnavailable } from './unavailable';

/** Each length of list is compiled and kept, so lengths are few. */
const EVENTS_PER_INSERT = 16;

export interface Clock {
  now(): number;
}

type EventDetail = Omit<UserEvent, 'seq' | 'at'>;

/** A transaction, with its time, and the events and timers that it will write. */
export interface Change extends Transaction {
  now: number;
  notify(userId: string, detail: EventDetail): void;
  /** For a hint that many orders send to the same people. It follows the commit, and a crash may lose it. */
  announce(userId: string, detail: EventDetail): void;
  /** Replaces the timer of that kind and key. Without a time, it clears it. */
  setTimer(kind: TimerKind, key: string, runAt: number | undefined): void;
}

const advanceCursors = prepared((sql, { counts }: { counts: Tables['eventCursors'][] }) =>
  sql
    .insertInto('eventCursors')
    .values(counts)
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet((eb) => ({ seq: eb('eventCursors.seq', '+', eb.ref('excluded.seq')) })),
    ),
);
/** `back` is how many of that user's new events follow this one. */
type NewEvent = Omit<Tables['events'], 'seq'> & { back: number };

const insertEvents = prepared((sql, { rows }: { rows: NewEvent[] }) =>
  sql.insertInto('events').values(
    rows.map(({ back, ...row }) => ({
      ...row,
      seq: sql
        .selectFrom('eventCursors')
        .select((eb) => eb('seq', '-', back).as('seq'))
        .where('userId', '=', row.userId),
    })),
  ),
);

const upsertTimers = prepared((sql, { rows }: { rows: Tables['timers'][] }) =>
  sql
    .insertInto('timers')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['kind', 'key']).doUpdateSet((eb) => ({ runAt: eb.ref('excluded.runAt'), tries: 0 })),
    ),
);
const deleteTimer = prepared((sql, { kind, key }: { kind: TimerKind; key: string }) =>
  sql.deleteFrom('timers').where('kind', '=', kind).where('key', '=', key),
);

interface TimerSetting {
  kind: TimerKind;
  key: string;
  runAt: number | undefined;
}

async function writeTimers({ sql }: Transaction, settings: TimerSetting[]): Promise<void> {
  const rows: Tables['timers'][] = [];
  for (const { kind, key, runAt } of settings) {
    if (runAt === undefined) await deleteTimer(sql, { kind, key });
    else rows.push({ kind, key, runAt, tries: 0 });
  }
  if (rows.length > 0) await upsertTimers(sql, { rows });
}

type Outgoing = Omit<NewEvent, 'back'>;

// A user's cursor row stays locked until the commit, so their events become visible in the order of their numbers.
async function publish({ sql, signal }: Transaction, outgoing: Outgoing[]): Promise<void> {
  const left = new Map<string, number>();
  for (const { userId } of outgoing) left.set(userId, (left.get(userId) ?? 0) + 1);
  const userIds = [...left.keys()].sort();
  await advanceCursors(sql, { counts: userIds.map((userId) => ({ userId, seq: left.get(userId) ?? 0 })) });
  const rows = outgoing.map((event) => {
    const back = (left.get(event.userId) ?? 0) - 1;
    left.set(event.userId, back);
    return { ...event, back };
  });
  while (rows.length > 0) await insertEvents(sql, { rows: rows.splice(0, EVENTS_PER_INSERT) });
  userIds.forEach(signal);
}

const announcers = new WeakMap<Database, (outgoing: Outgoing[]) => Promise<void>>();

/** Inside each order's own transaction, the same few couriers' cursors would make all orders commit one at a time. */
async function publishAfterwards(db: Database, outgoing: Outgoing[]): Promise<void> {
  const announce =
    announcers.get(db) ??
    inBatches<Outgoing>((batch) => db.transact((transaction) => publish(transaction, batch)));
  announcers.set(db, announce);
  await announce(outgoing).catch((error: unknown) => {
    if (!(error instanceof DatabaseUnavailable)) throw error;
  });
}

export async function commit<Result>(
  { db, clock }: { db: Database; clock: Clock },
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  const outgoing: Outgoing[] = [];
  // SQLite has one writer anyway, and a second commit would cost it a second sync.
  const announced = db.dialect === 'sqlite' ? outgoing : [];
  const result = await db.transact(async (transaction) => {
    const now = clock.now();
    const timers = new Map<string, TimerSetting>();
    const change: Change = {
      ...transaction,
      now,
      notify: (userId, detail) => outgoing.push({ userId, at: now, detail: JSON.stringify(detail) }),
      announce: (userId, detail) => announced.push({ userId, at: now, detail: JSON.stringify(detail) }),
      setTimer: (kind, key, runAt) => timers.set(`${kind} ${key}`, { kind, key, runAt }),
    };
    const outcome = await work(change);
    if (timers.size > 0)
      await writeTimers(
        change,
        [...timers.keys()].sort().map((name) => timers.get(name)!),
      );
    if (outgoing.length > 0) await publish(change, outgoing);
    return outcome;
  });
  if (announced !== outgoing && announced.length > 0) await publishAfterwards(db, announced);
  return result;
}
