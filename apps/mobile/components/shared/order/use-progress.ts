import { isOnTheRoad, isSignalLost, type Order, type Position } from '@errand/core';

import { useCourierPosition, useServerNow } from '@/stores/live';

import { heldStop } from './attention';

export interface Progress {
  position?: Position;
  ageS: number;
  signalLost: boolean;
  /** Until a draft is cancelled, a search starts or ends, or a failed hand-over's choice is made for the customer. */
  leftMs: number;
}

/** The parts of an order that change by the second. */
export function useProgress(order: Order): Progress {
  const now = useServerNow();
  const known = useCourierPosition(order.id);
  const position = isOnTheRoad(order.status) ? known : undefined;
  // The age goes on counting between replies, and while there are none.
  const ageS = position ? Math.max(position.ageS, Math.floor((now - Date.parse(position.at)) / 1000)) : 0;
  const deadline = heldStop(order)?.failure?.decideBy ?? order.deadlineAt;
  const leftMs = deadline ? Date.parse(deadline) - now : 0;
  return { position, ageS, signalLost: isSignalLost(ageS), leftMs };
}
