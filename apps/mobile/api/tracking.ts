import {
  hasEnded,
  TIMINGS,
  type Order,
  type ReceiverLink,
  type ReceiverView,
  type Review,
  type ReviewRequest,
} from '@errand/core';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { isRefusal } from './errors';
import { keys } from './keys';
import { refreshOrder, storeOrder } from './orders';
import { queryClient } from './query-client';

interface PriceDecision {
  amount: number;
  approve: boolean;
}

export function usePriceDecision(id: string): UseMutationResult<Order, Error, PriceDecision> {
  return useMutation({
    mutationFn: (decision: PriceDecision) => api.post<Order>(`/orders/${id}/price-decision`, decision),
    onSuccess: storeOrder,
    onError: () => void refreshOrder(id),
  });
}

export async function reportOrderProblem(id: string, reason: string): Promise<void> {
  storeOrder(await api.post<Order>(`/orders/${id}/problem`, { reason }));
}

export async function submitReview(review: ReviewRequest): Promise<void> {
  // After a refusal too: the order may have been reviewed on another device.
  await api.post<Review>('/reviews', review).finally(() => refreshOrder(review.orderId));
}

/** A drop-off's link, made if there is none. */
export function useMakeLink(id: string, stopId: string): UseMutationResult<ReceiverLink, Error, void> {
  return useMutation({
    mutationFn: () => api.post<ReceiverLink>(`/orders/${id}/link`, { stopId }),
    onSuccess: () => void refreshOrder(id),
  });
}

/** One drop-off's, or all of an order's. */
export async function revokeLinks(id: string, stopId?: string): Promise<void> {
  await api.delete(`/orders/${id}/link`, { params: { stopId } });
  await refreshOrder(id);
}

function trackPath(token: string): string {
  return `/track/${encodeURIComponent(token)}`;
}

/** A receiver has no account, and so no events: the page asks again until the order or the link ends. */
export function useReceiverView(token: string): UseQueryResult<ReceiverView> {
  return useQuery({
    queryKey: keys.receiverView(token),
    queryFn: ({ signal }) => api.get<ReceiverView>(trackPath(token), { signal }),
    refetchInterval: ({ state }) =>
      isRefusal(state.error) || (state.data && hasEnded(state.data.status)) ? false : TIMINGS.positionEveryMs,
    meta: { persist: false },
  });
}

export async function sendThanks(token: string, text: string): Promise<void> {
  await api
    .post(`${trackPath(token)}/thanks`, { text })
    .finally(() => queryClient.invalidateQueries({ queryKey: keys.receiverView(token) }));
}
