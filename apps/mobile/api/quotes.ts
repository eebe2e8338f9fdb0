import type { Quote, QuoteRequest, Slots } from '@errand/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { keys } from './keys';
import { queryClient } from './query-client';

const QUOTE_TIMEOUT_MS = 6000;

/** Not retried: the caller has a straight line to fall back on. */
export function useQuote(request: QuoteRequest | undefined): UseQueryResult<Quote> {
  return useQuery({
    queryKey: keys.quote(request),
    queryFn: () => api.post<Quote>('/quotes', request, { timeout: QUOTE_TIMEOUT_MS }),
    enabled: request !== undefined,
    retry: false,
    meta: { persist: false },
  });
}

export function storeQuote(request: QuoteRequest | undefined, quote: Quote): void {
  queryClient.setQueryData(keys.quote(request), quote);
}

/** The windows that can be chosen, whichever the request has now. */
export function useSlots(request: QuoteRequest | undefined): UseQueryResult<Slots> {
  const untimed = request && { ...request, deliverAt: undefined };
  return useQuery({
    queryKey: keys.quote({ slotsFor: untimed }),
    queryFn: () => api.post<Slots>('/slots', untimed, { timeout: QUOTE_TIMEOUT_MS }),
    enabled: request !== undefined,
    retry: false,
    meta: { persist: false },
  });
}
