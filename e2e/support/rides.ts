import { needsPhoto, nextCourierStep } from '@errand/core';
import type { CourierStatus, LatLng, Order, StatusRequest } from '@errand/core';

import type { Account } from './api';

/** As a courier, through the API: every step from where the order stands, up to a status. */
export async function rideTo(
  { api }: Account,
  { id }: Order,
  status: CourierStatus,
  amounts: Pick<StatusRequest, 'goodsActual' | 'collectedAmount'> = {},
): Promise<Order> {
  let order = await api.get<Order>(`/orders/${id}`);
  while (order.status !== status) {
    const step = nextCourierStep(order);
    if (!step) throw new Error(`An order that is ${order.status} cannot become ${status}.`);
    if (step === 'cash') {
      order = await api.post(`/orders/${id}/cash`, { amount: order.total });
    } else {
      const photoId = needsPhoto(step) ? await api.uploadPhoto() : undefined;
      order = await api.post(`/orders/${id}/status`, { status: step, photoId, ...amounts });
    }
  }
  return order;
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
