import { commit } from '../db/commit';
import type { Change } from '../db/commit';
import type { Tables } from '../db/tables';
import type { TimerHandler } from '../db/timers';
import { flag } from '../db/values';
import { readOrder } from '../orders/store';
import { noticeOf } from '../orders/telling';
import { sendMessage } from '../people/messages';
import { awayAt, presenceOf } from '../people/presence';
import { holdUser } from '../people/users';
import { digest } from '../secrets';
import type { Services } from '../services';
import { SEND_TIMEOUT_MS } from './senders';
import { letterFor } from './letters';

const MOST_TO_CUSTOMER = 5;
/** With the timers' back-off, that is about 17 minutes. */
const MOST_TRIES = 10;

type Entry = Omit<Tables['notices'], 'count' | 'sent'>;

/** Gives the notice's number among those on its subject, or nothing if it has gone out already or is one too many. */
async function enter(change: Change, customerId: string, entry: Entry): Promise<number | undefined> {
  const { sql } = change;
  if (entry.toCustomer) await holdUser(change, customerId);
  const earlier = await sql.selectFrom('notices').selectAll().where('orderId', '=', entry.orderId).execute();
  const last = earlier.find(({ subject }) => subject === entry.subject);
  if (last?.textHash === entry.textHash) return last.sent ? undefined : last.count;
  const toCustomer = earlier.reduce((sum, row) => sum + row.toCustomer * row.count, 0);
  if (entry.toCustomer && toCustomer >= MOST_TO_CUSTOMER) return undefined;

  const fresh = { textHash: entry.textHash, count: (last?.count ?? 0) + 1, sent: flag(false) };
  await sql
    .insertInto('notices')
    .values({ ...entry, ...fresh })
    .onConflict((conflict) => conflict.columns(['orderId', 'subject']).doUpdateSet(fresh))
    .execute();
  return fresh.count;
}

/** Someone who was in the app a moment ago may have just put her phone down, so her notice waits until that is known. */
async function isAway(services: Services, userId: string, key: string): Promise<boolean> {
  const presence = await presenceOf(services.db.read, userId);
  if (presence.seenSeq >= presence.seq) return false;
  const now = services.clock.now();
  const at = awayAt(presence, now);
  if (at > now) await commit(services, async (change) => change.setTimer('notice', key, at));
  return at <= now;
}

async function sendNotice(services: Services, key: string): Promise<void> {
  const { db } = services;
  const notice = noticeOf(key);
  const order = await readOrder(db.read, notice.orderId);
  const letter = await letterFor(services, order, notice);
  if (!letter || (letter.toCustomer && !(await isAway(services, order.customerId, key)))) return;

  const where = { orderId: order.id, subject: key.slice(order.id.length + 1) };
  const entry = {
    ...where,
    toCustomer: flag(letter.toCustomer),
    textHash: digest(JSON.stringify(letter.content)),
  };
  const number = await commit(services, (change) => enter(change, order.customerId, entry));
  if (!number) return;
  await sendMessage(services, letter.to, letter.content, digest(`${key} ${number}`));
  await db.transact(({ sql }) =>
    sql
      .updateTable('notices')
      .set({ sent: 1 })
      .where((eb) => eb.and({ ...where, count: number }))
      .execute(),
  );
}

/** Sends what `sendLater` asked for, by the operator's SMS or mail. */
export function noticeTimer(services: Services): TimerHandler {
  const { phone, email } = services.senders;
  return {
    kind: 'notice',
    atOnce: 32,
    // A mail server may take its time over each of several steps.
    leaseMs: 12 * SEND_TIMEOUT_MS,
    async run(key, tries): Promise<void> {
      if (!phone && !email) return;
      await sendNotice(services, key).catch((error: unknown) => {
        if (tries < MOST_TRIES) throw error;
        services.reportError(error, `the last try at the notice ${key}`);
      });
    },
  };
}
