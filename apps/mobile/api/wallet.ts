import type { Page, Wallet, WalletTxn, Withdrawal, WithdrawalRequest } from '@errand/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { keys } from './keys';
import { usePagedQuery, type PagedQuery } from './paging';
import { queryClient } from './query-client';

export type WalletSummary = Pick<Wallet, 'balance' | 'collected' | 'collections' | 'dues'>;

const summary = {
  queryKey: keys.walletSummary,
  queryFn: (): Promise<WalletSummary> => api.get<Wallet>('/wallet', { params: { limit: 1, full: true } }),
};

export function useWalletSummary(): UseQueryResult<WalletSummary> {
  return useQuery(summary);
}

export function useBalance(): UseQueryResult<number> {
  return useQuery({ ...summary, select: ({ balance }) => balance });
}

export function useWalletTransactions(): PagedQuery<WalletTxn> {
  return usePagedQuery(keys.walletTransactions, '/wallet', { full: true });
}

export function refreshWallet(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: keys.wallet });
}

export function useLastWithdrawal(): UseQueryResult<Withdrawal | null> {
  return useQuery({
    queryKey: keys.lastWithdrawal,
    queryFn: async () =>
      (await api.get<Page<Withdrawal>>('/wallet/withdrawals', { params: { limit: 1 } })).items[0] ?? null,
  });
}

export async function withdraw(request: WithdrawalRequest, idempotencyKey: string): Promise<void> {
  try {
    await api.post('/wallet/withdrawals', request, { idempotencyKey });
  } finally {
    void refreshWallet();
  }
}
