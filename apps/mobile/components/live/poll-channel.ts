import { TIMINGS, type EventsReply } from '@errand/core';
import { focusManager } from '@tanstack/react-query';

import { fetchEvents } from '@/api/events';
import { onOnlineChange } from '@/lib/connectivity';
import { onWake } from '@/lib/wake';
import { useAnnounced } from '@/stores/announced';

import type { PushChannel, PushMessage } from './push-channel';

/** Past any event, so the server answers with its newest cursor and no history. */
const FROM_NOW = 2 ** 31 - 1;
const BACK_OFF_MS = { first: 1000, longest: 10_000 };
/** The least time from one poll's start to the next, by what the first one brought. */
const SPACING_MS = { events: 0, positions: 250, nothing: 1000 };

/** Random in its upper half, so that the devices of a restarted server do not all return at once. */
function backOffMs(failures: number): number {
  const ceiling = Math.min(BACK_OFF_MS.longest, BACK_OFF_MS.first * 2 ** (failures - 1));
  return ceiling * (0.5 + Math.random() / 2);
}

function toMessage({ items, cursor, positions, now }: EventsReply, since: number): PushMessage {
  const seen = useAnnounced.getState().cursor ?? 0;
  // The cursor goes back on a new device, and when the server was restored from a backup.
  const gap = cursor < since;
  if (gap || cursor > seen) useAnnounced.setState({ cursor });
  return { events: items, unseen: items.filter(({ seq }) => seq > seen), gap, positions, now };
}

/** The local channel: one held `GET /events` at a time, while someone listens and the app is in front. A locked phone polls when it is woken. */
export class PollChannel implements PushChannel {
  private readonly listeners = new Set<(message: PushMessage) => void>();
  // Each tab has a cache of its own to refresh, so it follows its own cursor from the saved one.
  private since = useAnnounced.getState().cursor ?? FROM_NOW;
  private failures = 0;
  private request?: AbortController;
  private timer?: ReturnType<typeof setTimeout>;
  private stopWatching: (() => void)[] = [];

  constructor(private readonly userId: string) {}

  async register(): Promise<string> {
    return `poll:${this.userId}`;
  }

  onMessage(listener: (message: PushMessage) => void): () => void {
    this.listeners.add(listener);
    if (this.listeners.size === 1) {
      this.stopWatching = [
        focusManager.subscribe(() => this.restart()),
        onOnlineChange((online) => online && this.failures > 0 && this.restart()),
        onWake(() => !this.request && !focusManager.isFocused() && void this.poll()),
      ];
      this.restart();
    }
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size > 0) return;
      for (const stop of this.stopWatching) stop();
      this.restart();
    };
  }

  private restart(): void {
    this.request?.abort();
    this.request = undefined;
    clearTimeout(this.timer);
    this.failures = 0;
    if (this.listeners.size > 0 && focusManager.isFocused()) void this.poll();
  }

  private pollAfter(delayMs: number, mark?: number): void {
    if (focusManager.isFocused()) this.timer = setTimeout(() => void this.poll(mark), delayMs);
  }

  /** Without a mark the poll is not held, so that a start, a return or a retry learns the positions at once. */
  private async poll(mark?: number): Promise<void> {
    const { since } = this;
    const { signal } = (this.request = new AbortController());
    const startedAt = performance.now();
    const wait = mark === undefined ? 0 : TIMINGS.pollWaitMs / 1000;
    const reply = await fetchEvents({ since, wait, mark }, signal).catch(() => undefined);
    if (signal.aborted) return;
    this.request = undefined;
    if (!reply) {
      this.pollAfter(backOffMs(++this.failures));
      return;
    }

    this.failures = 0;
    this.since = reply.cursor;
    const brought = reply.cursor > since ? 'events' : reply.mark !== mark ? 'positions' : 'nothing';
    const restMs = wait === 0 ? 0 : SPACING_MS[brought] - (performance.now() - startedAt);
    this.pollAfter(Math.max(0, restMs), reply.mark);

    const message = toMessage(reply, since);
    for (const listener of this.listeners) listener(message);
  }
}
