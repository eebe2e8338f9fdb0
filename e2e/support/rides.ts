import { cashDueAt, needsPhoto, nextCourierStep, stopToWorkAt } from '@errand/core';
import type { LatLng, Order, OrderStatus, StatusRequest } from '@errand/core';

import type { Account } from './api';

type Amounts = Pick<StatusRequest, 'goodsActual' | 'collectedAmount'>;

/** As a courier, through the API: every step from where the order stands, until it is as wanted. */
export async function rideUntil(
  { api }: Account,
  { id }: Order,
  isThere: (order: Order) => boolean,
  amounts: Amounts = {},
): Promise<Order> {
  let order = await api.get<Order>(`/orders/${id}`);
  while (!isThere(order)) {
    const [step, stop] = [nextCourierStep(order), stopToWorkAt(order)];
    if (!step || !stop) throw new Error(`An order that is ${order.status} has no next step.`);
    if (step === 'cash') {
      order = await api.post(`/orders/${id}/cash`, { amount: cashDueAt(order, stop) });
    } else {
      const finishes = step === 'picked_up' || step === 'delivered';
      const photoId = finishes && needsPhoto(stop) ? await api.uploadPhoto() : undefined;
      const collectedAmount = finishes ? stop.collectAmount : undefined;
      const goodsActual = finishes && stop.tasks.includes('buy') ? order.goodsEstimate : undefined;
      order = await api.post(`/orders/${id}/status`, {
        status: step,
        photoId,
        collectedAmount,
        goodsActual,
        ...amounts,
      });
    }
  }
  return order;
}

export function rideTo(
  courier: Account,
  order: Order,
  status: OrderStatus,
  amounts?: Amounts,
): Promise<Order> {
  return rideUntil(courier, order, (now) => now.status === status, amounts);
}

/** Fails the hand-over at the current drop-off. */
export function cantDeliver({ api }: Account, { id }: Order, reason = 'Không ai mở cửa'): Promise<Order> {
  return api.post(`/orders/${id}/problem`, { reason, cantDeliver: true });
}

export async function reportPosition({ api }: Account, { lat, lng }: LatLng): Promise<void> {
  const at = new Date().toISOString();
  await api.post('/couriers/location', { lat, lng, heading: 330, at, sentAt: at });
}

/** On the straight line from Bến Thành to Tân Định. */
export const ON_THE_WAY = {
  halfway: { lat: 10.7812, lng: 106.694 },
  nearlyThere: { lat: 10.7866, lng: 106.6914 },
};

/** Through the API: an order to collect 200,000, delivered with what the courier really got. */
export async function collectedOrder(
  customer: Account,
  courier: Account,
  collectedAmount: number,
): Promise<Order> {
  const order = await customer.api.order({ type: 'collect', collectAmount: 200_000 });
  await courier.api.accept(order);
  await rideTo(courier, order, 'delivering');
  return rideTo(courier, order, 'delivered', { collectedAmount });
}
