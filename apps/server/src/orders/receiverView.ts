import { TIMINGS, isCarrying, straightDistanceM } from '@errand/core';
import type { Position, ReceiverView } from '@errand/core';
import { positionOf } from '../dispatch/positions';
import { Refusal, found } from '../http/refusal';
import type { Services } from '../services';
import { parseOrder } from './store';
import type { OrderRecord } from './store';

const CLEAR_OF_SENDER_M = 300;

export async function orderByLink({ db, clock }: Services, token: string): Promise<OrderRecord> {
  const row = await db.read
    .selectFrom('orders')
    .select('record')
    .where('linkToken', '=', token)
    .executeTakeFirst();
  const order = parseOrder(found(row));
  if (clock.now() >= Date.parse(order.createdAt) + TIMINGS.linkMs) throw new Refusal('not_found');
  return order;
}

function mayShow(order: OrderRecord, position: Position): boolean {
  const sender = order.stops.find((stop) => stop.kind === 'pickup');
  return isCarrying(order.status) && (!sender || straightDistanceM(sender, position) >= CLEAR_OF_SENDER_M);
}

function unwrapped({ gift, note, items, stops }: OrderRecord): Partial<ReceiverView> {
  return {
    note,
    gift: gift && { design: gift.design, from: gift.from },
    items: items.map(({ name, nameEn, photo, qty }) => ({ name, nameEn, photo, qty })),
    supplierName: stops.find((stop) => stop.kind === 'buy')?.contactName,
  };
}

/** Built field by field, so that nothing new in an order reaches the link by accident. */
export async function receiverView({ db, clock }: Services, order: OrderRecord): Promise<ReceiverView> {
  const { type, status, courier, collectAmount } = order;
  const { placeName, lat, lng } = found(order.stops.at(-1));
  const live = await positionOf(db.read, order, clock.now());
  return {
    type,
    status,
    collectAmount,
    dropoff: { placeName, lat, lng },
    courier: courier && { name: courier.name, vehicle: courier.vehicle },
    etaS: live?.etaS,
    position:
      live && mayShow(order, live)
        ? { lat: live.lat, lng: live.lng, heading: live.heading, at: live.at, ageS: live.ageS }
        : undefined,
    deliveredAt: order.events.find((event) => event.status === 'delivered')?.at,
    thanked: order.thanks !== undefined,
    ...(type === 'gift' && status === 'delivered' && unwrapped(order)),
  };
}
