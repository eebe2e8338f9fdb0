import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { inBatches } from './batches';
import type { Signals } from './signals';

const CHANNEL = 'errand';
const RELISTEN_MS = 500;
/** Between two sendings, so that a busy process sends few. */
const PAUSE_MS = 10;
/** A payload must stay under 8,000 bytes, and a topic is about as long as an id. */
const TOPICS_PER_NOTICE = 100;

export interface Relay {
  /** Wakes this process's listeners at once, and the other processes' a moment later. */
  spread(topics: Set<string>): void;
  stop(): Promise<void>;
}

/**
 * Carries signals between processes. They are sent after their transactions, and many at a time, because PostgreSQL
 * lets only one transaction that notifies commit at once. A lost signal costs a listener no more than its usual wait.
 */
export async function relaySignals(pool: pg.Pool, signals: Signals): Promise<Relay> {
  const self = randomUUID();
  let sending: Promise<void> | undefined;
  let listener: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function listen(): Promise<void> {
    const client = (listener = new pg.Client(pool.options));
    client.on('error', () => undefined);
    client.on('notification', ({ payload }) => {
      const [sender, ...topics] = JSON.parse(payload ?? '[]') as string[];
      if (sender !== self) signals.wake(topics);
    });
    client.once('end', () => {
      if (!stopped) retry = setTimeout(listen, RELISTEN_MS);
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
      // Whatever was signalled while nobody listened.
      signals.wakeAll();
    } catch {
      await client.end();
    }
  }

  const send = inBatches<string>(async (all) => {
    const topics = [...new Set(all)];
    const payloads = [];
    while (topics.length > 0) payloads.push(JSON.stringify([self, ...topics.splice(0, TOPICS_PER_NOTICE)]));
    await pool
      .query('select pg_notify($1, payload) from unnest($2::text[]) as payload', [CHANNEL, payloads])
      .catch(() => undefined);
    await sleep(PAUSE_MS);
  });

  await listen();
  return {
    spread(topics) {
      if (topics.size === 0) return;
      signals.wake(topics);
      sending = send([...topics]);
    },
    async stop() {
      stopped = true;
      clearTimeout(retry);
      await Promise.all([sending, listener.end()]);
    },
  };
}
