import type {
  Adjustment,
  Arrival,
  ArrivalMatch,
  BankTransfer,
  CourierAccount,
  CourierBalance,
  ExpectedTransfer,
  NamedSettlement,
  NamedWithdrawal,
  SettlementReturn,
  SupplierAccount,
  Wallet,
} from '@errand/core';

import { refreshing, useList, useStatement, type Statement } from './operator-base';
import type { PagedQuery } from './paging';
import { postOnce } from './post-once';

interface Payout {
  amount: number;
  reference: string;
}

function book<Reply = unknown>(path: string, body: object, occasion?: string): Promise<Reply> {
  return refreshing(postOnce(`/operator${path}`, body, occasion));
}

export function useSettlements(status: 'unsettled' | 'returned'): PagedQuery<NamedSettlement> {
  return useList('/operator/settlements', { status });
}

export function returnCash(orderId: string, request: SettlementReturn): Promise<unknown> {
  return book(`/settlements/${orderId}/return`, request);
}

export function useCourierBalances(): PagedQuery<CourierBalance> {
  return useList('/operator/couriers');
}

export function useCourierLedger(courierId: string): Statement<CourierAccount> {
  return useStatement(`/operator/couriers/${encodeURIComponent(courierId)}/account`);
}

export function settleCourier(courierId: string, net: number, newestEntryId?: string): Promise<unknown> {
  return book(`/couriers/${courierId}/settle`, { net }, newestEntryId);
}

export function useWalletOf(userId: string): Statement<Wallet> {
  return useStatement(`/operator/users/${encodeURIComponent(userId)}/wallet`);
}

export function recordPayout(userId: string, payout: Payout): Promise<unknown> {
  return book(`/users/${userId}/payout`, payout);
}

export function adjustAccount(adjustment: Adjustment): Promise<unknown> {
  return book('/adjustments', adjustment);
}

export function useSupplierAccount(supplierId: string): Statement<SupplierAccount> {
  return useStatement(`/operator/suppliers/${encodeURIComponent(supplierId)}/account`);
}

export function paySupplier(supplierId: string, payout: Payout): Promise<unknown> {
  return book(`/suppliers/${supplierId}/payments`, payout);
}

export function useExpectedTransfers(): PagedQuery<ExpectedTransfer> {
  return useList('/operator/transfers/expected');
}

export function useArrivals(status?: Arrival['status']): PagedQuery<Arrival> {
  return useList('/operator/transfers', { status });
}

export function recordTransfer(transfer: BankTransfer): Promise<Arrival> {
  return book('/transfers', transfer);
}

export function matchArrival(id: string, match: ArrivalMatch): Promise<unknown> {
  return book(`/transfers/${id}/match`, match);
}

export function sendArrivalBack(id: string, reference: string): Promise<unknown> {
  return book(`/transfers/${id}/send-back`, { reference });
}

export function useWithdrawals(status?: NamedWithdrawal['status']): PagedQuery<NamedWithdrawal> {
  return useList('/operator/withdrawals', { status });
}

export function payWithdrawal(id: string, reference: string): Promise<unknown> {
  return book(`/withdrawals/${id}/pay`, { reference });
}

export function refuseWithdrawal(id: string, reason: string): Promise<unknown> {
  return book(`/withdrawals/${id}/refuse`, { reason });
}
