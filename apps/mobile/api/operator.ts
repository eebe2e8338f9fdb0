import type {
  AreaInput,
  CancelRequest,
  ClaimDecision,
  DecisionRequest,
  ManagedUser,
  OperatorDay,
  OperatorOrderQuery,
  Order,
  Product,
  ProductInput,
  Role,
  RolePatch,
  ServiceArea,
  Settings,
  SettingsPatch,
  Supplier,
  SupplierInput,
  WayBackClosing,
} from '@errand/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { refreshing, useList, useRecord } from './operator-base';
import type { PagedQuery } from './paging';
import { postOnce } from './post-once';

export type OrderFilter = Omit<OperatorOrderQuery, 'cursor' | 'limit'>;
export interface PeopleFilter {
  q?: string;
  role?: Role;
  applied?: boolean;
}

export function useDay(): UseQueryResult<OperatorDay> {
  return useRecord('/operator/day');
}

export function useSettings(): UseQueryResult<Settings> {
  return useRecord('/operator/settings');
}

export function changeSettings(changes: SettingsPatch): Promise<Settings> {
  return refreshing(api.patch('/operator/settings', changes));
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

export function closeWayBack(orderId: string, closing: WayBackClosing): Promise<Order> {
  return refreshing(postOnce(`/operator/orders/${orderId}/way-back`, closing));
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

export function usePeople(filter: PeopleFilter): PagedQuery<ManagedUser> {
  return useList('/operator/users', filter);
}

export function setRole(userId: string, patch: RolePatch): Promise<ManagedUser> {
  return refreshing(api.patch(`/operator/users/${userId}`, patch));
}

export function usePerson(id: string): UseQueryResult<ManagedUser> {
  return useRecord(`/operator/users/${encodeURIComponent(id)}`);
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

export function useShopLink(supplierId: string): UseQueryResult<{ url: string }> {
  return useRecord(`/operator/suppliers/${supplierId}/link`);
}

export function replaceShopLink(supplierId: string): Promise<unknown> {
  return refreshing(api.post(`/operator/suppliers/${supplierId}/link`));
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
