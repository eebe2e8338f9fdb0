import type { UserEvent } from '@errand/core';
import type { Database, Transaction } from './database';
import { prepared } from './prepared';
import type { Tables } from './tables';

export interface Clock {
  now(): number;
}

type EventDetail = Omit<UserEvent, 'seq' | 'at'>;

/** A transaction, with its time and the events that it will publish. */
export interface Change extends Transaction {
  now: number;
  notify(userId: string, detail: EventDetail): void;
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
    const change: Change = {
      ...transaction,
      now: clock.now(),
      notify: (userId, detail) => outgoing.set(userId, [...(outgoing.get(userId) ?? []), detail]),
    };
    const result = await work(change);
    if (outgoing.size > 0) await publish(change, outgoing);
    return result;
  });
}
