import {
  formatLatLng,
  hasEnded,
  type CourierAccount,
  type CourierEntry,
  type CourierState,
  type LatLng,
  type OnlineRequest,
  type OpenJob,
  type Order,
} from '@errand/core';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { noteLeftJob } from '@/stores/left-jobs';

import { api } from './client';
import { isRefusal } from './errors';
import { keys } from './keys';
import { knownOrder, storeOrder } from './orders';
import { usePagedQuery, type PagedQuery } from './paging';
import { postOnce } from './post-once';
import { queryClient } from './query-client';

const JOBS_REFRESH_MS = 5000;
const STATE_REFRESH_MS = 30_000;

export function refreshCourier(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: keys.courier });
}

/** Drops a read that is under way, which would bring back the state from before the write. */
async function storeCourierState(state: CourierState): Promise<void> {
  await queryClient.cancelQueries({ queryKey: keys.courierState });
  queryClient.setQueryData(keys.courierState, state);
}

export function knownCourierState(): CourierState | undefined {
  return queryClient.getQueryData(keys.courierState);
}

async function fetchCourierState(): Promise<CourierState> {
  const heldId = knownCourierState()?.jobId;
  const state = await api.get<CourierState>('/couriers/me');
  const held = heldId === undefined || heldId === state.jobId ? undefined : knownOrder(heldId);
  if (held && !hasEnded(held.status)) noteLeftJob(held);
  return state;
}

/** For a locked phone, where no query refreshes by itself and a retry's timer would never fire. */
export function recheckCourierState(): Promise<void> {
  return queryClient.prefetchQuery({
    queryKey: keys.courierState,
    queryFn: fetchCourierState,
    staleTime: STATE_REFRESH_MS,
    retry: false,
  });
}

export function useCourierState(): UseQueryResult<CourierState> {
  return useQuery({
    queryKey: keys.courierState,
    queryFn: fetchCourierState,
    refetchInterval: STATE_REFRESH_MS,
  });
}

export async function setCourierOnline(request: OnlineRequest): Promise<void> {
  await storeCourierState(await api.post('/couriers/online', request));
}

/** Nearest first. Each refresh asks from the latest position; without one, the list rests. */
export function useOpenJobs(position: LatLng | null): PagedQuery<OpenJob> {
  return usePagedQuery(
    keys.openJobs,
    '/couriers/jobs',
    { near: position && formatLatLng(position) },
    { enabled: position !== null, persist: false, refetchInterval: JOBS_REFRESH_MS },
  );
}

export function useAcceptJob(): UseMutationResult<Order, Error, string> {
  return useMutation({
    mutationFn: (id: string) => postOnce<Order>(`/orders/${id}/status`, { status: 'accepted' }),
    onSuccess: async (order) => {
      storeOrder(order);
      await storeCourierState({
        ...knownCourierState(),
        online: true,
        jobId: order.id,
      });
      // By the end of this job, the list would offer it and others that are long gone.
      queryClient.removeQueries({ queryKey: keys.openJobs });
    },
    onError: () => void refreshCourier(),
  });
}

export async function releaseJob(id: string, reason: string): Promise<void> {
  try {
    await postOnce(`/orders/${id}/release`, { reason });
  } catch (error) {
    // A released job is hidden from its courier, so this is the answer when the first reply was lost.
    if (!isRefusal(error, 'not_found')) throw error;
  }
  await Promise.all([refreshCourier(), queryClient.invalidateQueries({ queryKey: keys.orderLists })]);
}

export async function requestPrice(id: string, amount: number): Promise<void> {
  storeOrder(await postOnce(`/orders/${id}/price-request`, { amount }));
}

export function useCourierAccount(): UseQueryResult<CourierAccount> {
  return useQuery({
    queryKey: keys.courierAccount,
    queryFn: () => api.get<CourierAccount>('/couriers/account', { params: { limit: 1 } }),
  });
}

export function useCourierEntries(): PagedQuery<CourierEntry> {
  return usePagedQuery(keys.courierEntries, '/couriers/account');
}
