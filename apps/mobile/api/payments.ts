import type { Charge, Order, Page, PaymentRequest, SavedCard, TopUpRequest } from '@errand/core';
import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api } from './client';
import { useConfig } from './config';
import { keys } from './keys';
import { loadOrder } from './orders';
import { queryClient } from './query-client';

// Calls that carry a card are plain functions, so that no cache ever holds its number.

const PAYMENT_TIMEOUT_MS = 30_000;
const RETRY_MS = 2000;

/** Whether money can come in from outside: by card or by transfer. */
export function useTakesTopUps(): boolean {
  return (
    useConfig().data?.paymentMethods.some((method) => method === 'card' || method === 'transfer') ?? false
  );
}

export function refreshCards(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: keys.savedCards });
}

export function useSavedCards(): UseQueryResult<SavedCard[]> {
  return useQuery({
    queryKey: keys.savedCards,
    queryFn: async () => (await api.get<Page<SavedCard>>('/me/cards')).items,
  });
}

export function useRemoveCard(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (id) => api.delete(`/me/cards/${id}`), onSuccess: refreshCards });
}

export function sendPayment(request: PaymentRequest | TopUpRequest, idempotencyKey: string): Promise<Charge> {
  const path = 'orderId' in request ? '/payments' : '/wallet/topup';
  return api.post<Charge>(path, request, { idempotencyKey, timeout: PAYMENT_TIMEOUT_MS });
}

/** The answer is final: a request that has not arrived by now is refused when it does. */
export function recallPayment(key: string, topUp: boolean): Promise<Charge> {
  return api.post<Charge>('/payments/recall', { key, topUp });
}

export function loadCharge(id: string): Promise<Charge> {
  return api.get<Charge>(`/payments/${id}`);
}

export function cancelCharge(id: string): Promise<Charge> {
  return api.post<Charge>(`/payments/${id}/cancel`, {}, { timeout: PAYMENT_TIMEOUT_MS });
}

/** Demo only. */
export async function playTheBank(id: string): Promise<void> {
  await api.post(`/sandbox/transfers/${id}`);
}

/** An order that there may not be yet. It keeps trying while the server cannot be reached. */
export function useOrderIfAny(id: string | undefined): Order | undefined {
  return useQuery({
    queryKey: keys.order(id ?? ''),
    queryFn: id ? () => loadOrder(id) : skipToken,
    refetchInterval: ({ state }) => (state.error ? RETRY_MS : false),
  }).data;
}
