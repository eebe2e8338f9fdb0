export const ORDER_STATUSES = [
  'draft',
  'scheduled',
  'searching',
  'accepted',
  'at_pickup',
  'picked_up',
  'delivering',
  'delivered',
  'cancelled',
  'failed',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const COURIER_STATUSES = ['accepted', 'at_pickup', 'picked_up', 'delivering', 'delivered'] as const;
export type CourierStatus = (typeof COURIER_STATUSES)[number];

const MOVES: Record<OrderStatus, OrderStatus[]> = {
  draft: ['scheduled', 'searching', 'cancelled'],
  scheduled: ['searching', 'cancelled', 'failed'],
  searching: ['accepted', 'cancelled', 'failed'],
  // A release goes back to `searching`, or to `failed` the third time.
  accepted: ['at_pickup', 'cancelled', 'searching', 'failed'],
  at_pickup: ['picked_up', 'cancelled', 'searching', 'failed'],
  picked_up: ['delivering', 'cancelled'],
  // It fails when nothing could be handed over.
  delivering: ['delivered', 'cancelled', 'failed'],
  delivered: [],
  cancelled: [],
  failed: [],
};

export function canMove(from: OrderStatus, to: OrderStatus): boolean {
  return MOVES[from].includes(to);
}

export function hasEnded(status: OrderStatus): boolean {
  return MOVES[status].length === 0;
}

/** A courier holds the job and is on the way to the goods. */
export function isFetching(status: OrderStatus): boolean {
  return status === 'accepted' || status === 'at_pickup';
}

/** A courier has the goods. */
export function isCarrying(status: OrderStatus): boolean {
  return status === 'picked_up' || status === 'delivering';
}

export function isOnTheRoad(status: OrderStatus): boolean {
  return isFetching(status) || isCarrying(status);
}

export function customerMayCancel(status: OrderStatus): boolean {
  return !hasEnded(status) && !isCarrying(status);
}
