import { TIMINGS, type AddressRequest, type LatLng, type ReceiverView, type Slots } from '@errand/core';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { newId } from '@/lib/ids';
import { storage } from '@/lib/storage';

import { api } from './client';
import { isRefusal } from './errors';
import { keys } from './keys';
import { queryClient } from './query-client';

/** The sender holds the link too, so an address is shown only to the device that has this key. */
const DEVICE_KEY = 'receiver.device-key';

function trackPath(token: string): string {
  return `/track/${encodeURIComponent(token)}`;
}

/** A receiver has no account, and so no events. The page asks again even after the end, since the link can still be revoked. */
export function useReceiverView(token: string): UseQueryResult<ReceiverView> {
  return useQuery({
    queryKey: keys.receiverView(token),
    queryFn: ({ signal }) =>
      api.get<ReceiverView>(trackPath(token), {
        params: { deviceKey: storage.getString(DEVICE_KEY) },
        signal,
      }),
    refetchInterval: ({ state }) => (isRefusal(state.error) ? false : TIMINGS.positionEveryMs),
    meta: { persist: false },
  });
}

export function useReceiverSlots(token: string, place: LatLng | null): UseQueryResult<Slots> {
  const stop = place && { lat: place.lat, lng: place.lng };
  return useQuery({
    queryKey: [...keys.receiverView(token), stop],
    queryFn: stop ? () => api.post<Slots>(`${trackPath(token)}/slots`, { stop }) : skipToken,
    refetchInterval: 60_000,
    meta: { persist: false },
  });
}

/** After a refusal too, since another device may have answered first. */
async function answer(token: string, action: string, body?: object): Promise<void> {
  await api
    .post(`${trackPath(token)}/${action}`, body)
    .finally(() => queryClient.invalidateQueries({ queryKey: keys.receiverView(token) }));
}

export function giveAddress(token: string, request: AddressRequest): Promise<void> {
  const deviceKey = storage.getString(DEVICE_KEY) ?? newId();
  storage.set(DEVICE_KEY, deviceKey);
  return answer(token, 'address', { ...request, deviceKey });
}

export function declineGift(token: string): Promise<void> {
  return answer(token, 'decline');
}

export function sendThanks(token: string, text: string): Promise<void> {
  return answer(token, 'thanks', { text });
}
