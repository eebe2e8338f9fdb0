import type { Order } from './schemas/orders';
import { isFetching, isOnTheRoad } from './status';
import { currentStop, isHeld, parcelsOf } from './stops';
import type { JobStop } from './stops';

export const SITUATIONS = [
  'unpaid',
  /** A payment is under way. */
  'paying',
  'awaiting_address',
  'scheduled',
  'searching',
  /** The courier is on the way to the goods, or at a shop with more to load. */
  'fetching',
  /** The courier waits for the customer to approve a price. */
  'price_asked',
  'on_its_way',
  /** A hand-over failed, and the customer has to choose. */
  'held',
  /** A purchase could not be handed over, and an operator has to choose. */
  'with_operator',
  'returning',
  'silent',
  'delivered',
  /** Nothing could be handed over. */
  'returned',
  'no_courier',
  'cancelled',
] as const;
export type Situation = (typeof SITUATIONS)[number];

type Facts = Pick<Order, 'status' | 'endCause' | 'addressBy' | 'silentSince' | 'priceRequest'> & {
  stops: JobStop[];
  pendingPayment?: object;
};

function onTheRoad(order: Facts, stops: JobStop[]): Situation {
  const held = stops.filter(isHeld);
  if (held.some(({ failure }) => !failure?.choice)) return 'held';
  if (held.length > 0) return 'with_operator';
  if (order.silentSince) return 'silent';
  if (isFetching(order.status) && order.priceRequest?.status === 'pending') return 'price_asked';
  const kind = currentStop(order)?.kind;
  if (kind === 'return') return 'returning';
  return kind === 'dropoff' ? 'on_its_way' : 'fetching';
}

/** Where an order stands, in one word. Every headline, main button and list reads this, so they cannot disagree. */
export function situationOf(order: Facts): Situation {
  switch (order.status) {
    case 'draft':
      return order.pendingPayment ? 'paying' : 'unpaid';
    case 'scheduled':
      return order.addressBy ? 'awaiting_address' : 'scheduled';
    case 'failed':
      return order.endCause === 'returned' ? 'returned' : 'no_courier';
    case 'searching':
    case 'delivered':
    case 'cancelled':
      return order.status;
    default:
      return onTheRoad(order, order.stops);
  }
}

/** The same for one parcel's receiver, to whom the other drop-offs are nothing. */
export function parcelSituation(order: Facts, parcelId: string): Situation {
  const stop = parcelsOf(order).find((parcel) => parcel.parcelId === parcelId);
  if (stop?.state === 'done') return 'delivered';
  if (!stop || order.status === 'cancelled') return situationOf(order);
  if (stop.failure?.choice === 'return') return isOnTheRoad(order.status) ? 'returning' : 'returned';
  if (!isOnTheRoad(order.status)) return situationOf(order);
  const situation = onTheRoad(order, [stop]);
  return situation === 'price_asked' ? 'fetching' : situation;
}
