import type {
  AreaInput,
  CancelRequest,
  ClaimDecision,
  CourierAccount,
  CourierBalance,
  CourierEntry,
  DecisionRequest,
  ManagedUser,
  NamedSettlement,
  OperatorOrderQuery,
  Order,
  Product,
  ProductInput,
  Role,
  RolePatch,
  ServiceArea,
  SettlementReturn,
  Supplier,
  SupplierInput,
} from '@errand/core';
import { useQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { keys } from './keys';
import { usePagedQuery, type PagedQuery } from './paging';
import { postOnce } from './post-once';
import { queryClient } from './query-client';

/** Operators get no event for most of what they watch, so the console asks again. */
const REFRESH_MS = 10_000;

export type OrderFilter = Omit<OperatorOrderQuery, 'cursor' | 'limit'>;
export interface PeopleFilter {
  q?: string;
  role?: Role;
  applied?: boolean;
}

function useList<Item>(path: string, params?: object): PagedQuery<Item> {
  return usePagedQuery(keys.operatorData(path, params), path, params, {
    persist: false,
    refetchInterval: REFRESH_MS,
  });
}

function useRecord<Item>(path: string): UseQueryResult<Item> {
  return useQuery({
    queryKey: keys.operatorData(path),
    queryFn: () => api.get<Item>(path),
    refetchInterval: REFRESH_MS,
    meta: { persist: false },
  });
}

/** A refusal often means that the screen was out of date, so it refreshes too. */
function refreshing<Reply>(write: Promise<Reply>): Promise<Reply> {
  return write.finally(() => {
    for (const queryKey of [keys.operator, keys.config]) void queryClient.invalidateQueries({ queryKey });
  });
}

export function useAllOrders(filter: OrderFilter): PagedQuery<Order> {
  return useList('/operator/orders', filter);
}

export function useWatchedOrder(id: string): UseQueryResult<Order> {
  return useRecord(`/orders/${encodeURIComponent(id)}`);
}

export function resolveReport(orderId: string, problemId: string, answer: string): Promise<Order> {
  return refreshing(api.post(`/operator/orders/${orderId}/resolve`, { problemId, answer }));
}

export function decideClaim(orderId: string, claimId: string, decision: ClaimDecision): Promise<Order> {
  return refreshing(postOnce(`/operator/orders/${orderId}/claims/${claimId}`, decision));
}

export function decideForCustomer(orderId: string, decision: DecisionRequest): Promise<Order> {
  return refreshing(postOnce(`/orders/${orderId}/decision`, decision));
}

export function reassignOrder(orderId: string): Promise<Order> {
  return refreshing(api.post(`/orders/${orderId}/reassign`));
}

export function refundOrder(orderId: string, refund: { amount: number; reason: string }): Promise<Order> {
  return refreshing(postOnce(`/operator/orders/${orderId}/refund`, refund));
}

export function cancelAsOperator(orderId: string, request: CancelRequest): Promise<Order> {
  return refreshing(postOnce(`/orders/${orderId}/cancel`, request));
}

export function useSettlements(status: 'unsettled' | 'returned'): PagedQuery<NamedSettlement> {
  return useList('/operator/settlements', { status });
}

export function returnCash(orderId: string, request: SettlementReturn): Promise<NamedSettlement> {
  return refreshing(postOnce(`/operator/settlements/${orderId}/return`, request));
}

export function useCourierBalances(): PagedQuery<CourierBalance> {
  return useList('/operator/couriers');
}

/** The net and the entries that make it up come in one reply, so they always agree. */
export function useCourierLedger(courierId: string): {
  entries: PagedQuery<CourierEntry>;
  net: number | undefined;
} {
  const path = `/operator/couriers/${encodeURIComponent(courierId)}/account`;
  const entries = useList<CourierEntry>(path);
  const replies = queryClient.getQueryData<InfiniteData<CourierAccount>>(keys.operatorData(path));
  return { entries, net: replies?.pages[0]?.net };
}

export function settleCourier(courierId: string, net: number, newestEntryId?: string): Promise<unknown> {
  return refreshing(postOnce(`/operator/couriers/${courierId}/settle`, { net }, newestEntryId));
}

export function usePeople(filter: PeopleFilter): PagedQuery<ManagedUser> {
  return useList('/operator/users', filter);
}

export function setRole(userId: string, patch: RolePatch): Promise<ManagedUser> {
  return refreshing(api.patch(`/operator/users/${userId}`, patch));
}

export function recordPayout(
  userId: string,
  payout: { amount: number; reference: string },
): Promise<ManagedUser> {
  return refreshing(postOnce(`/operator/users/${userId}/payout`, payout));
}

export function useSuppliers(): PagedQuery<Supplier> {
  return useList('/operator/suppliers');
}

export function useSupplier(id: string): UseQueryResult<Supplier> {
  return useRecord(`/operator/suppliers/${encodeURIComponent(id)}`);
}

export function addSupplier(supplier: SupplierInput): Promise<Supplier> {
  return refreshing(postOnce('/operator/suppliers', supplier));
}

export function changeSupplier(id: string, changes: Partial<SupplierInput>): Promise<Supplier> {
  return refreshing(api.patch(`/operator/suppliers/${id}`, changes));
}

export function useSupplierProducts(supplierId: string): PagedQuery<Product> {
  return useList('/operator/products', { supplierId });
}

export function addProduct(product: ProductInput): Promise<Product> {
  return refreshing(postOnce('/operator/products', product));
}

export function changeProduct(id: string, changes: Partial<ProductInput>): Promise<Product> {
  return refreshing(api.patch(`/operator/products/${id}`, changes));
}

export function useAreas(): PagedQuery<ServiceArea> {
  return useList('/operator/areas');
}

export function addArea(area: AreaInput): Promise<ServiceArea> {
  return refreshing(postOnce('/operator/areas', area));
}

export function changeArea(id: string, changes: Partial<AreaInput>): Promise<ServiceArea> {
  return refreshing(api.patch(`/operator/areas/${id}`, changes));
}
