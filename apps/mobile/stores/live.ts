import type { EventsReply, Position, UserEvent } from '@errand/core';
import { create } from 'zustand';

import { useNow } from '@/lib/use-now';

import { onUserChange } from './session';

interface LiveState {
  /** The courier's last position, by order. */
  positions: Record<string, Position>;
  /** What to add to the device's clock to get the server's. */
  clockOffsetMs: number;
}

/** A reply's travel time varies by less than this, and following it would make countdowns stutter. */
const CLOCK_JITTER_MS = 500;

const useLive = create<LiveState>(() => ({ positions: {}, clockOffsetMs: 0 }));

onUserChange(() => useLive.setState({ positions: {} }));

/** An order that has just changed keeps its position until the next news, so that its screen changes in one step. */
export function storeLiveNews(
  { positions, now }: Pick<EventsReply, 'positions' | 'now'>,
  events: UserEvent[],
): void {
  const known = useLive.getState();
  const kept = Object.entries(known.positions).filter(([id]) => events.some(({ orderId }) => orderId === id));
  const measured = Date.parse(now) - Date.now();
  useLive.setState({
    positions: Object.fromEntries([
      ...kept,
      ...positions.map((position) => [position.orderId, position] as const),
    ]),
    clockOffsetMs:
      Math.abs(measured - known.clockOffsetMs) > CLOCK_JITTER_MS ? measured : known.clockOffsetMs,
  });
}

export function useCourierPosition(orderId: string): Position | undefined {
  return useLive((live) => live.positions[orderId]);
}

/** The server's time in milliseconds, for deadlines and ages: a device's own clock can be hours out. */
export function useServerNow(everyMs?: number): number {
  return useNow(everyMs) + useLive((live) => live.clockOffsetMs);
}
