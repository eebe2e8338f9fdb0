import type { UserEvent } from '@errand/core';
import type { Database, Transaction } from './database';
import { prepared } from './prepared';
import type { Tables, TimerKind } from './tables';

export interface Clock {
  now(): number;
}

type EventDetail = Omit<UserEvent, 'seq' | 'at'>;

/** A transaction, with its time, and the events and timers that it will write. */
export interface Change extends Transaction {
  now: number;
  notify(userId: string, detail: EventDetail): void;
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
    )
    .returningAll(),
);
const insertEvents = prepared((sql, { rows }: { rows: Tables['events'][] }) =>
  sql.insertInto('events').values(rows),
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

// A user's cursor row stays locked until the commit, so their events become visible in the order of their numbers.
async function publish(change: Change, outgoing: Map<string, EventDetail[]>): Promise<void> {
  const counts = [...outgoing.keys()]
    .sort()
    .map((userId) => ({ userId, seq: outgoing.get(userId)?.length ?? 0 }));
  const cursors = await advanceCursors(change.sql, { counts });
  const rows = cursors.flatMap(({ userId, seq }) =>
    (outgoing.get(userId) ?? []).map((detail, index, all) => ({
      userId,
      seq: seq - all.length + index + 1,
      at: change.now,
      detail: JSON.stringify(detail),
    })),
  );
  await insertEvents(change.sql, { rows });
  for (const userId of outgoing.keys()) change.signal(userId);
}

export function commit<Result>(
  { db, clock }: { db: Database; clock: Clock },
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  return db.transact(async (transaction) => {
    const outgoing = new Map<string, EventDetail[]>();
    const timers = new Map<string, TimerSetting>();
    const change: Change = {
      ...transaction,
      now: clock.now(),
      notify: (userId, detail) => outgoing.set(userId, [...(outgoing.get(userId) ?? []), detail]),
      setTimer: (kind, key, runAt) => timers.set(`${kind} ${key}`, { kind, key, runAt }),
    };
    const result = await work(change);
    if (timers.size > 0) await writeTimers(change, [...timers.values()]);
    if (outgoing.size > 0) await publish(change, outgoing);
    return result;
  });
}
