import { hasEnded, type CancelRequest, type Order, type Page } from '@errand/core';
import {
  useMutation,
  useQuery,
  type InfiniteData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api } from './client';
import { keys } from './keys';
import { listedItems, usePagedQuery, type PagedQuery } from './paging';
import { markArrivedOrders } from './placed-order';
import { queryClient } from './query-client';
import { refreshWallet } from './wallet';

type OrderPages = InfiniteData<Page<Order>>;

/** Replies can arrive out of order, and an old one must not undo a newer one. */
function newer(known: Order | undefined, received: Order): Order {
  return known && known.revision > received.revision ? known : received;
}

function listedOrder(id: string): Order | undefined {
  return listedItems<Order>(keys.orderLists).find((order) => order.id === id);
}

export function useOrders(scope: 'active' | 'past'): PagedQuery<Order> {
  return usePagedQuery(keys.orderList(scope), '/orders', { scope }, { beforeShowing: markArrivedOrders });
}

export async function loadOrder(id: string): Promise<Order> {
  const order = await api.get<Order>(`/orders/${encodeURIComponent(id)}`);
  return newer(queryClient.getQueryData(keys.order(id)), order);
}

export function useOrder(id: string): UseQueryResult<Order> {
  return useQuery({
    queryKey: keys.order(id),
    queryFn: () => loadOrder(id),
    initialData: () => listedOrder(id),
    initialDataUpdatedAt: 0,
  });
}

/** Shows an order from a write's reply everywhere at once, then lets the lists sort themselves out. */
export function storeOrder(order: Order): void {
  queryClient.setQueryData<Order>(keys.order(order.id), (known) => newer(known, order));
  queryClient.setQueriesData<OrderPages>(
    { queryKey: keys.orderLists },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          items: page.items.map((listed) => (listed.id === order.id ? newer(listed, order) : listed)),
        })),
      },
  );
  // The history is the dearest list to load, and an order that has not ended is not in it.
  const queryKey = hasEnded(order.status) ? keys.orderLists : keys.orderList('active');
  // Invalidating alone would reuse a list's first load, which may have begun before this order existed.
  void queryClient
    .cancelQueries({ queryKey, predicate: ({ state }) => state.data === undefined })
    .then(() => queryClient.invalidateQueries({ queryKey }));
}

export async function fetchOrder(id: string): Promise<Order> {
  const order = await loadOrder(id);
  storeOrder(order);
  return order;
}

/** The freshest copy on this device, without asking the server. */
export function knownOrder(id: string): Order | undefined {
  return queryClient.getQueryData<Order>(keys.order(id)) ?? listedOrder(id);
}

export async function refreshOrder(id: string): Promise<void> {
  await Promise.all(
    [keys.order(id), keys.orderLists].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  );
}

export async function cancelOrder(id: string, request: CancelRequest = {}): Promise<void> {
  storeOrder(await api.post<Order>(`/orders/${id}/cancel`, request));
  void refreshWallet();
}

export function useCancelOrder(id: string): UseMutationResult<void, Error, CancelRequest> {
  return useMutation({
    mutationFn: (request: CancelRequest) => cancelOrder(id, request),
    onError: () => void refreshOrder(id),
  });
}
