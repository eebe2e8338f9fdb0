import type { Reader } from '../db/database';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { commitAside } from '../http/aside';
import type { Services } from '../services';

/** Someone who has not polled for this long has left the app. */
const AWAY_AFTER_MS = 30_000;
/** With one held poll on top, this stays under `AWAY_AFTER_MS`, so someone who keeps polling never seems away. */
const NOTE_EVERY_MS = 20_000;

export type Presence = Required<Omit<Tables['eventCursors'], 'userId'>>;

const selectPresence = prepared((sql, { userId }: { userId: string }) =>
  sql
    .selectFrom('eventCursors')
    .select(['seq', 'polledAt', 'seenSeq'])
    .where('userId', '=', userId)
    .$castTo<Presence>(),
);
const upsertPoll = prepared(
  (sql, { userId, ...poll }: { userId: string; polledAt: number; seenSeq: number }) =>
    sql
      .insertInto('eventCursors')
      .values({ userId, seq: 0, ...poll })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(poll)),
);

/** A person's newest event, with the last poll that was noted and the newest event that it gave them. */
export async function presenceOf(reader: Reader, userId: string): Promise<Presence> {
  const [presence] = await selectPresence(reader, { userId });
  return presence ?? { seq: 0, polledAt: 0, seenSeq: 0 };
}

/** Writes only when the poll gave news, or the last note is getting old. */
export async function notePoll(
  services: Services,
  userId: string,
  before: Presence,
  givenSeq: number,
): Promise<void> {
  const polledAt = services.clock.now();
  if (givenSeq <= before.seenSeq && Math.abs(polledAt - before.polledAt) < NOTE_EVERY_MS) return;
  const seenSeq = Math.max(givenSeq, before.seenSeq);
  await commitAside(services, `poll ${userId} ${seenSeq}`, ({ sql }) =>
    upsertPoll(sql, { userId, polledAt, seenSeq }),
  );
}

/** When the person counts as away, unless they poll again. A poll in the future is from a clock since corrected. */
export function awayAt({ polledAt }: Presence, now: number): number {
  return polledAt > now + AWAY_AFTER_MS ? now : polledAt + AWAY_AFTER_MS;
}
