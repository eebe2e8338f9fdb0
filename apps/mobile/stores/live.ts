import type { EventsReply, Position } from '@errand/core';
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

export const useLive = create<LiveState>(() => ({ positions: {}, clockOffsetMs: 0 }));

onUserChange(() => useLive.setState({ positions: {} }));

export function storeLiveNews({ positions, now }: Pick<EventsReply, 'positions' | 'now'>): void {
  const known = useLive.getState().clockOffsetMs;
  const measured = Date.parse(now) - Date.now();
  useLive.setState({
    positions: Object.fromEntries(positions.map((position) => [position.orderId, position])),
    clockOffsetMs: Math.abs(measured - known) > CLOCK_JITTER_MS ? measured : known,
  });
}

export function useCourierPosition(orderId: string): Position | undefined {
  return useLive((live) => live.positions[orderId]);
}

/** The server's time in milliseconds, for deadlines and ages: a device's own clock can be hours out. */
export function useServerNow(everyMs?: number): number {
  return useNow(everyMs) + useLive((live) => live.clockOffsetMs);
}
