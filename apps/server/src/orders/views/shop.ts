import { hasEnded, isCarrying, isOpen } from '@errand/core';
import type { ShopOrder } from '@errand/core';
import { isPrintOutdated } from '../links';
import type { OrderRecord, StopRecord } from '../record';
import { pickUpTimeOf, shopStopsOf } from '../standing';
import type { Viewer } from './parts';

/** The shop's stop, from when the order is paid and has an address until its goods are loaded. */
export function comingStopOf(order: OrderRecord, supplierId: string): StopRecord | undefined {
  if (order.status === 'draft' || order.addressBy || hasEnded(order.status)) return undefined;
  return shopStopsOf(order).find((stop) => stop.supplierId === supplierId && isOpen(stop));
}

export function printsCard(order: OrderRecord, supplierId: string): boolean {
  return order.gift !== undefined && shopStopsOf(order)[0]?.supplierId === supplierId;
}

export function shopView(viewer: Viewer, order: OrderRecord, supplierId: string): ShopOrder | undefined {
  const stop = comingStopOf(order, supplierId);
  if (!stop) return undefined;
  const { courier } = order;
  const card = printsCard(order, supplierId) ? order.gift : undefined;
  return {
    orderId: order.id,
    lines: order.items
      .filter((item) => item.supplierId === supplierId)
      .map(({ productId, name, nameEn, photo, qty, unitPrice, note, soldOut }) => {
        return { productId, name, nameEn, photo, qty, unitPrice, note, soldOut };
      }),
    pickupAt: pickUpTimeOf(order, stop) ?? order.createdAt,
    ready: stop.readyAt ? true : undefined,
    othersLoaded: isCarrying(order.status) || undefined,
    courier: courier && {
      name: courier.name,
      vehicle: courier.vehicle,
      here: stop.state === 'arrived' || undefined,
    },
    card: card && { design: card.design, from: card.from, photo: viewer.photo(card.photoId) },
    note: card && order.note,
    reprint: card && isPrintOutdated(order) ? true : undefined,
  };
}
