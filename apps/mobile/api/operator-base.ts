import type { Page } from '@errand/core';
import { useQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { keys } from './keys';
import { usePagedQuery, type PagedQuery } from './paging';
import { queryClient } from './query-client';

/** Operators get no event for most of what they watch, so the console asks again. */
const REFRESH_MS = 10_000;

export function useList<Item>(path: string, params?: object): PagedQuery<Item> {
  return usePagedQuery(keys.operatorData(path, params), path, params, {
    persist: false,
    refetchInterval: REFRESH_MS,
  });
}

export function useRecord<Item>(path: string): UseQueryResult<Item> {
  return useQuery({
    queryKey: keys.operatorData(path),
    queryFn: () => api.get<Item>(path),
    refetchInterval: REFRESH_MS,
    meta: { persist: false },
  });
}

/** A refusal often means that the screen was out of date, so it refreshes too. */
export function refreshing<Reply>(write: Promise<Reply>): Promise<Reply> {
  return write.finally(() => {
    for (const queryKey of [keys.operator, keys.config]) void queryClient.invalidateQueries({ queryKey });
  });
}

export interface Statement<Reply extends Page<unknown>> {
  entries: PagedQuery<Reply['items'][number]>;
  totals: Omit<Reply, keyof Page<unknown>> | undefined;
}

/** An account's totals and the entries that make them up come in one reply, so they always agree. */
export function useStatement<Reply extends Page<unknown>>(path: string): Statement<Reply> {
  const entries = useList<Reply['items'][number]>(path);
  // Reading this redraws the caller when only the totals have changed.
  const loaded = entries.dataUpdatedAt > 0;
  const replies = queryClient.getQueryData<InfiniteData<Reply>>(keys.operatorData(path));
  return { entries, totals: loaded ? replies?.pages[0] : undefined };
}
