import { hasEnded, parcelsOf, type Order, type Stop } from '@errand/core';

/** The drop-offs whose link has something to show: a parcel that is coming, or a delivered gift's card. */
export function sharedStops(order: Order): Stop[] {
  const { status, gift } = order;
  return parcelsOf(order).filter(({ state }) =>
    state === 'done'
      ? gift !== undefined && status !== 'cancelled'
      : state !== 'failed' && status !== 'draft' && !hasEnded(status),
  );
}
