import type {
  Charge,
  Order,
  Page,
  PaymentRequest,
  PaymentResult,
  SavedCard,
  TopUpRequest,
  Wallet,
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
import { isRefusal } from './errors';
import { keys } from './keys';
import { fetchOrder, loadOrder } from './orders';
import { isUnanswered, withSavedKey } from './post-once';
import { queryClient } from './query-client';
import { refreshWallet } from './wallet';

// Calls that carry a card are plain functions, so that no cache ever holds its number.

const PAYMENT_TIMEOUT_MS = 45_000;
const RECHECK_MS = 2000;
const TOP_UP = 'top-up';

/** The last two charge nothing: this top-up, or a different one, had arrived with its reply lost. */
type TopUpOutcome = PaymentResult | { status: 'credited_earlier' } | { status: 'other_arrived' };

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

/** Whatever its amount or card, a top-up takes the key of one whose reply was lost, so the two charge once. */
export async function topUp(request: TopUpRequest): Promise<TopUpOutcome> {
  try {
    const before = isUnanswered(TOP_UP) ? (await api.get<Wallet>('/wallet')).items : [];
    const result = await withSavedKey(TOP_UP, (idempotencyKey) =>
      api.post<PaymentResult>('/wallet/topup', request, { idempotencyKey, timeout: PAYMENT_TIMEOUT_MS }),
    );
    const credited = before.some(({ ref, status }) => ref === result.id && status === 'done');
    return credited ? { status: 'credited_earlier' } : result;
  } catch (error) {
    if (isRefusal(error, 'key_reused')) return { status: 'other_arrived' };
    throw error;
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
