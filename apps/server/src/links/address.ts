// A gift whose receiver chooses the place and the time.
import { isPlaced, pricedBy, quoteRide } from '@errand/core';
import type { AddressRequest, LatLng, Route, Trip } from '@errand/core';
import type { Change } from '../db/commit';
import { isoTime } from '../db/values';
import { Refusal } from '../http/refusal';
import { squareUp } from '../orders/charging';
import { endOrder } from '../orders/ending';
import { moveOrder, setDeadlines, tellShops } from '../orders/moves';
import { requireServed } from '../orders/planning';
import type { OrderRecord, StopRecord } from '../orders/record';
import { legsThrough, withShortest } from '../orders/riding';
import { hasPassed } from '../orders/standing';
import { tell } from '../orders/telling';
import { requireTimely, shopsOf, tripOf } from '../orders/timing';
import { originsOf } from '../orders/wayBack';
import { digest } from '../secrets';
import type { Services } from '../services';
import type { Linked } from './visits';

export interface Way {
  stops: StopRecord[];
  legs: Route[];
  wayBack: Route[];
  trip: Trip;
}

export function requireAwaited({ order, link }: Linked, now: number): void {
  if (link.door || !order.addressBy || hasPassed(order.addressBy, now)) {
    const given = order.gift?.askAddress && order.stops.every(isPlaced);
    throw given ? new Refusal('already_done') : new Refusal('wrong_status', { status: order.status });
  }
}

export async function findWay(
  { db, city, clock }: Services,
  linked: Linked,
  door: LatLng & Partial<StopRecord>,
): Promise<Way> {
  const { order } = linked;
  requireAwaited(linked, clock.now());
  const placed = order.stops.map((stop) => (isPlaced(stop) ? stop : { ...stop, ...door, kind: stop.kind }));
  await requireServed(db.read, placed);
  const stops = await withShortest(city, placed, 'buy');
  const legs = await legsThrough(city, stops);
  const wayBack = await legsThrough(city, [door, ...originsOf(stops)]);
  return { stops, legs, wayBack, trip: tripOf({ stops, legs }, await shopsOf(db.read, order)) };
}

/** The sender paid for the farthest corner. She gets the difference back, and Errand bears any excess. */
function priceWay(order: OrderRecord, way: Way): void {
  const quote = quoteRide({ ...way, goodsEstimate: order.goodsEstimate });
  const covered =
    quote.total > order.total ? [{ kind: 'covered' as const, amount: order.total - quote.total }] : [];
  Object.assign(order, quote, pricedBy([...quote.priceLines, ...covered]));
}

export async function giveAddress(
  change: Change,
  linked: Linked,
  request: AddressRequest & { deviceKey: string },
  found: () => Way,
): Promise<void> {
  const { order } = linked;
  if (order.deviceKeyHash === digest(request.deviceKey)) return;
  requireAwaited(linked, change.now);
  const way = found();
  requireTimely(way.trip, request.deliverAt, change.now);

  priceWay(order, way);
  order.stops = way.stops;
  order.wayBack = way.wayBack;
  order.deviceKeyHash = digest(request.deviceKey);
  order.addressBy = undefined;
  order.deliverAt = request.deliverAt && isoTime(Date.parse(request.deliverAt));
  await squareUp(change, order, 'address');
  tell(change, order, order.customerId, { kind: 'address' });
  tellShops(change, order, 'shop_new');
  if (order.deliverAt) setDeadlines(change, order);
  else await moveOrder(change, order, 'searching', {});
}

export async function declineGift(change: Change, linked: Linked): Promise<void> {
  if (linked.order.endCause === 'declined') return;
  requireAwaited(linked, change.now);
  await endOrder(change, linked.order, { cause: 'declined' });
}
