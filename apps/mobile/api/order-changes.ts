// What a customer can change about an order that has been placed.
import {
  formatLatLng,
  type DecisionRequest,
  type LatLng,
  type Order,
  type OrderPatch,
  type RedirectQuote,
  type Route,
  type Slots,
} from '@errand/core';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { keys } from './keys';
import { refreshOrder, storeOrder } from './orders';
import { refreshWallet } from './wallet';

/** After a failure the order is read again: it has moved on, or the change was made and its reply lost. */
async function change(id: string, write: Promise<Order>): Promise<void> {
  try {
    storeOrder(await write);
  } catch (error) {
    void refreshOrder(id);
    throw error;
  }
}

export function decideHandOver(id: string, decision: DecisionRequest): Promise<void> {
  return change(id, api.post(`/orders/${id}/decision`, decision));
}

export function askForAnotherCourier(id: string): Promise<void> {
  return change(id, api.post(`/orders/${id}/reassign`));
}

export function editOrder(id: string, patch: OrderPatch): Promise<void> {
  return change(id, api.patch(`/orders/${id}`, patch));
}

export function tipCourier(id: string, amount: number): Promise<void> {
  return change(id, api.post(`/orders/${id}/tip`, { amount })).finally(() => void refreshWallet());
}

/** The demo only. */
export function startAtOnce(id: string): Promise<void> {
  return change(id, api.post(`/demo/orders/${id}/start`));
}

export function useOrderSlots(id: string): UseQueryResult<Slots> {
  return useQuery({
    queryKey: keys.orderSlots(id),
    queryFn: () => api.get<Slots>(`/orders/${id}/slots`),
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useRedirectQuote(
  id: string,
  stopId: string,
  place: (LatLng & { placeName: string }) | null,
): UseQueryResult<RedirectQuote> {
  const stop = place && { lat: place.lat, lng: place.lng, placeName: place.placeName };
  return useQuery({
    queryKey: keys.quote({ stopId, stop }),
    queryFn: stop
      ? () => api.post<RedirectQuote>(`/orders/${id}/redirect-quote`, { stopId, stop })
      : skipToken,
    gcTime: 0,
    meta: { persist: false },
  });
}

/** About half a kilometre. */
const APPROACH_CELL_DEGREES = 0.005;

/** The road from a courier to the first stop. It is asked again as they cross each cell, not with each position. */
export function useApproach(from: LatLng | undefined, to: LatLng | undefined): Route | undefined {
  const cell = from && [from.lat, from.lng].map((degrees) => Math.round(degrees / APPROACH_CELL_DEGREES));
  const params = from && to && { from: formatLatLng(from), to: formatLatLng(to) };
  return useQuery({
    queryKey: keys.approach(`${cell} ${params?.to}`),
    queryFn: params ? () => api.get<Route>('/route', { params }) : skipToken,
    placeholderData: params && keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false },
  }).data;
}
