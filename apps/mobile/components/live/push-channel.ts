import type { EventsReply, UserEvent } from '@errand/core';

export interface PushMessage extends Pick<EventsReply, 'positions' | 'now'> {
  /** What has happened since this copy of the app last heard, oldest first. */
  events: UserEvent[];
  /** Those of them that no other tab, and no earlier run, has seen. */
  unseen: UserEvent[];
  /** Something may have happened that `events` does not hold, so all cached data is suspect. */
  gap: boolean;
}

/** How news reaches the app. A vendor's push service can stand behind it in place of the poll. */
export interface PushChannel {
  /** Gives the address at which this device receives messages. */
  register(): Promise<string>;
  /** Returns the way to stop listening. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
