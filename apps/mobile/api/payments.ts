import type {
  Charge,
  Order,
  Page,
  PaymentRequest,
  PaymentResult,
  SavedCard,
  TopUpRequest,
} from '@errand/core';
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
import { loadOrder, storeOrder } from './orders';
import { queryClient } from './query-client';
import { refreshWallet } from './wallet';

// Calls that carry a card are plain functions, so that no cache ever holds its number.

const PAYMENT_TIMEOUT_MS = 45_000;
const RECHECK_MS = 2000;

export function useTakesCards(): boolean {
  return useConfig().data?.paymentMethods.includes('card') ?? false;
}

function refreshCards(): Promise<void> {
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

export async function fetchOrder(id: string): Promise<Order> {
  const order = await loadOrder(id);
  storeOrder(order);
  return order;
}

/** Safe to repeat under a new key: the server lets an order be paid once. */
export async function payOrder(request: PaymentRequest): Promise<PaymentResult> {
  try {
    return await api.post<PaymentResult>('/payments', request, { timeout: PAYMENT_TIMEOUT_MS });
  } finally {
    void refreshWallet();
    void refreshCards();
    // After a lost reply, only the order can tell whether it was paid.
    await fetchOrder(request.orderId).catch(() => undefined);
  }
}

/** Asks again for as long as the outcome of the order's payment is unknown. */
export function useOrderBeingPaid(id: string | undefined): Order | undefined {
  return useQuery({
    queryKey: keys.order(id ?? ''),
    queryFn: id ? () => loadOrder(id) : skipToken,
    refetchInterval: ({ state }) => (state.data?.pendingPayment || state.error ? RECHECK_MS : false),
  }).data;
}

export async function topUp(request: TopUpRequest, idempotencyKey: string): Promise<PaymentResult> {
  try {
    return await api.post('/wallet/topup', request, { idempotencyKey, timeout: PAYMENT_TIMEOUT_MS });
  } finally {
    void refreshCards();
    await refreshWallet();
  }
}

export function useCharge(id: string): UseQueryResult<Charge> {
  return useQuery({
    queryKey: keys.charge(id),
    queryFn: async () => {
      const charge = await api.get<Charge>(`/payments/${id}`);
      if (charge.status !== 'pending') await Promise.all([refreshWallet(), refreshCards()]);
      return charge;
    },
    refetchInterval: RECHECK_MS,
    meta: { persist: false },
  });
}
