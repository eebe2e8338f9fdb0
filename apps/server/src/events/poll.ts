import type { EventsQuery, EventsReply, UserEvent } from '@errand/core';
import { sql } from 'kysely';
import { prepared } from '../db/prepared';
import { isoTime } from '../db/values';
import type { Caller } from '../http/api';
import { positionsForCustomer } from '../orders/positions';
import { notePoll, presenceOf } from '../people/presence';
import type { Services } from '../services';

const EVENTS_PER_REPLY = 100;

const selectEvents = prepared((db, { userId, since }: { userId: string; since: number }) =>
  db
    .selectFrom('events')
    .select(['seq', 'at', 'detail'])
    .where('userId', '=', userId)
    .where('seq', '>', since)
    .orderBy('seq')
    .limit(sql.lit(EVENTS_PER_REPLY)),
);

async function readNews(
  services: Services,
  userId: string,
  since: number,
  noteIt: boolean,
): Promise<EventsReply> {
  const { db, clock } = services;
  const presence = await presenceOf(db.read, userId);
  const rows = presence.seq > since ? await selectEvents(db.read, { userId, since }) : [];
  const cursor = rows.at(-1)?.seq ?? presence.seq;
  if (noteIt) await notePoll(services, userId, presence, cursor);
  const now = clock.now();
  const positions = await positionsForCustomer(services, userId);
  return {
    items: rows.map(({ seq, at, detail }) => ({
      ...(JSON.parse(detail) as UserEvent),
      seq,
      at: isoTime(at),
    })),
    cursor,
    positions,
    mark: positions.reduce((sum, position) => sum + Date.parse(position.at), 0),
    now: isoTime(now),
  };
}

/** Answers as soon as there is an event or a new position, and otherwise when the wait is over. */
export async function pollEvents(
  services: Services,
  caller: Caller,
  query: EventsQuery,
): Promise<EventsReply> {
  let waitIsOver = query.wait === 0;
  let rouse = (): void => undefined;
  const timer = setTimeout(() => {
    waitIsOver = true;
    rouse();
  }, query.wait * 1000);
  const stopListening = services.db.signals.listen(caller.id, () => rouse());

  try {
    let knownMark = query.mark;
    // Only customers are sent notices outside the app. A held poll may outlast its phone, so only its start is noted.
    for (let noteIt = caller.role === 'customer'; ; noteIt = false) {
      // Armed before reading, so that a commit during the read is not missed.
      const roused = new Promise<void>((resolve) => (rouse = resolve));
      const news = await readNews(services, caller.id, query.since, noteIt);
      knownMark ??= news.mark;
      if (news.cursor !== query.since || news.mark !== knownMark || waitIsOver || services.closing.aborted)
        return news;
      await roused;
    }
  } finally {
    clearTimeout(timer);
    stopListening();
  }
}
