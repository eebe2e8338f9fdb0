import type { PrintedLink, ShopAnswer, ShopView } from '@errand/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { isRefusal } from './errors';
import { keys } from './keys';
import { queryClient } from './query-client';

const ASK_EVERY_MS = 10_000;

function shopPath(token: string, orderId?: string): string {
  const shop = `/shop/${encodeURIComponent(token)}`;
  return orderId ? `${shop}/orders/${encodeURIComponent(orderId)}` : shop;
}

/** A shop has no account, and so no events. */
export function useShop(token: string): UseQueryResult<ShopView> {
  return useQuery({
    queryKey: keys.shop(token),
    queryFn: ({ signal }) => api.get<ShopView>(shopPath(token), { signal }),
    refetchInterval: ({ state }) => (isRefusal(state.error) ? false : ASK_EVERY_MS),
    meta: { persist: false },
  });
}

export async function answerAsShop(token: string, orderId: string, answer: ShopAnswer): Promise<void> {
  await api
    .post(shopPath(token, orderId), answer)
    .finally(() => queryClient.invalidateQueries({ queryKey: keys.shop(token), exact: true }));
}

export function usePrintedLink(token: string, orderId: string): UseQueryResult<PrintedLink> {
  return useQuery({
    queryKey: [...keys.shop(token), orderId],
    queryFn: () => api.post<PrintedLink>(`${shopPath(token, orderId)}/card`),
    gcTime: 0,
    meta: { persist: false },
  });
}
