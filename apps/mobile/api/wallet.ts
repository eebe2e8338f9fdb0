import type { Wallet, WalletTxn } from '@errand/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { keys } from './keys';
import { usePagedQuery, type PagedQuery } from './paging';
import { queryClient } from './query-client';

export function useBalance(): UseQueryResult<number> {
  return useQuery({
    queryKey: keys.walletBalance,
    queryFn: async () => (await api.get<Wallet>('/wallet', { params: { limit: 1 } })).balance,
  });
}

export function useWalletTransactions(): PagedQuery<WalletTxn> {
  return usePagedQuery(keys.walletTransactions, '/wallet');
}

export function refreshWallet(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: keys.wallet });
}
