import { isCarrying, isPlaced, parcelSituation, parcelsOf, straightDistanceM } from '@errand/core';
import type { OrderStatus, Position, ReceiverView, Situation } from '@errand/core';
import { found } from '../../http/refusal';
import { digest } from '../../secrets';
import type { LinkRecord, OrderRecord, StopRecord } from '../record';
import { hasPrivateAddress, shopStopsOf } from '../standing';
import type { Viewer } from './parts';

const CLEAR_OF_OTHERS_M = 300;

const PARCEL_STATUS: Partial<Record<Situation, OrderStatus>> = { delivered: 'delivered', returned: 'failed' };
const COMING: Situation[] = ['fetching', 'on_its_way'];

export function parcelOf(order: OrderRecord, link: LinkRecord): StopRecord {
  return found(parcelsOf(order).find(({ parcelId }) => parcelId === link.parcelId));
}

/** The sender's stop, and other receivers' doors, are not this receiver's to learn from where the courier waits. */
function isClearOfOthers({ stops }: OrderRecord, parcelId: string, position: Position): boolean {
  return stops
    .filter(isPlaced)
    .every(
      (stop) =>
        stop.kind === 'buy' ||
        stop.parcelId === parcelId ||
        straightDistanceM(stop, position) >= CLEAR_OF_OTHERS_M,
    );
}

function unwrapped(viewer: Viewer, order: OrderRecord): Partial<ReceiverView> {
  const { gift, note, items } = order;
  return {
    note,
    gift: gift && { design: gift.design, from: gift.from, photo: viewer.photo(gift.photoId) },
    items: items
      .filter(({ soldOut }) => !soldOut)
      .map(({ name, nameEn, photo, qty }) => ({ name, nameEn, photo, qty })),
    supplierName:
      shopStopsOf(order)
        .flatMap(({ contactName }) => contactName ?? [])
        .join(', ') || undefined,
  };
}

export interface LinkVisit {
  link: LinkRecord;
  deviceKey?: string;
  position?: Position;
}

/** The code at the door shows no place, and an address that the receiver gave shows only on that device. */
export function receiverView(
  viewer: Viewer,
  order: OrderRecord,
  { link, deviceKey, position }: LinkVisit,
): ReceiverView {
  const { courier, gift } = order;
  const stop = parcelOf(order, link);
  const situation = parcelSituation(order, link.parcelId);
  const isGiver = deviceKey !== undefined && digest(deviceKey) === order.deviceKeyHash;
  const seesPlace = !link.door && (isGiver || !hasPrivateAddress(order));
  const live = seesPlace && COMING.includes(situation) ? position : undefined;
  return {
    type: order.type,
    status: PARCEL_STATUS[situation] ?? order.status,
    situation,
    collectAmount: stop.collectAmount,
    dropoff:
      seesPlace && isPlaced(stop) ? { placeName: stop.placeName, lat: stop.lat, lng: stop.lng } : undefined,
    deliverAt: order.deliverAt,
    addressBy: order.addressBy,
    askedBy: order.addressBy ? gift?.from : undefined,
    anonymous: gift && !gift.from ? true : undefined,
    declined: order.endCause === 'declined' || undefined,
    courier: courier && { name: courier.name, vehicle: courier.vehicle },
    etaS: live?.etaS,
    position:
      live && isCarrying(order.status) && isClearOfOthers(order, link.parcelId, live)
        ? { lat: live.lat, lng: live.lng, heading: live.heading, at: live.at, ageS: live.ageS }
        : undefined,
    deliveredAt: stop.doneAt,
    thanked: order.thanks.some(({ token }) => token === link.token),
    ...(gift && situation === 'delivered' && unwrapped(viewer, order)),
  };
}
