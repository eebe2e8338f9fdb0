import { isOnTheRoad, isSignalLost, type Order, type Position } from '@errand/core';

import { useCourierPosition, useServerNow } from '@/stores/live';

export interface Progress {
  position?: Position;
  ageS: number;
  signalLost: boolean;
  /** Until a draft is cancelled, or the search for a courier ends. */
  leftMs: number;
}

/** The parts of an order that change by the second. */
export function useProgress(order: Order): Progress {
  const now = useServerNow();
  const known = useCourierPosition(order.id);
  const position = isOnTheRoad(order.status) ? known : undefined;
  // The age goes on counting between replies, and while there are none.
  const ageS = position ? Math.max(position.ageS, Math.floor((now - Date.parse(position.at)) / 1000)) : 0;
  const leftMs = order.deadlineAt ? Date.parse(order.deadlineAt) - now : 0;
  return { position, ageS, signalLost: isSignalLost(ageS), leftMs };
}
