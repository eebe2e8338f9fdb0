import { type Order, type ReceiverLink, type Review, type ReviewRequest } from '@errand/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { api } from './client';
import { refreshOrder, storeOrder } from './orders';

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
