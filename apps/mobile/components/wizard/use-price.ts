import {
  goodsTotal,
  isServed,
  quoteFor,
  quoteRequestSchema,
  sellsCatalogueGoods,
  straightRoute,
  withSupplierStop,
  type OrderType,
  type PaymentMethod,
  type Quote,
  type QuoteRequest,
} from '@errand/core';
import { useMemo } from 'react';

import { useConfig } from '@/api/config';
import { isRefusal, isRetryable, type ApiError } from '@/api/errors';
import { useQuote } from '@/api/quotes';
import { priceable, requestOf } from '@/components/shared/draft/request';
import { useDraft, type Draft, type NamedPoint } from '@/stores/draft';

export interface Price {
  /** Undefined while the draft lacks something that the price depends on. */
  request: QuoteRequest | undefined;
  quote: Quote | undefined;
  refusal: ApiError | undefined;
}

/** Every stop in riding order, the supplier's among them. */
export function routeStops(request: QuoteRequest, supplier: Draft['supplier']): NamedPoint[] {
  const { type, stops } = request;
  return supplier && sellsCatalogueGoods(type) ? withSupplierStop<NamedPoint>(stops, supplier) : stops;
}

function straightQuote(request: QuoteRequest, stops: NamedPoint[], basketTotal: number): Quote {
  const legs = stops.slice(1).map((stop, index) => straightRoute(stops[index] ?? stop, stop));
  const goods = quoteRequestSchema.parse(request).goodsEstimate ?? basketTotal;
  return quoteFor(legs, goods, request.package?.size);
}

/** The server's quote, or a straight-line one when the server cannot give it. */
export function usePrice(type: OrderType, method: PaymentMethod): Price {
  const areas = useConfig().data?.areas;
  const supplier = useDraft(type, (draft) => draft.supplier);
  const basketTotal = useDraft(type, (draft) => goodsTotal(draft.basket));
  // As text it compares by value, so only a change of price draws the caller again.
  const text = useDraft(type, (draft) => JSON.stringify(priceable(requestOf(type, draft, method))));

  const request = useMemo(() => {
    const candidate = JSON.parse(text) as QuoteRequest;
    const served = !areas || isServed(routeStops(candidate, supplier), areas);
    return served && quoteRequestSchema.safeParse(candidate).success ? candidate : undefined;
  }, [text, areas, supplier]);

  const { data, error } = useQuote(request);
  const unanswered = isRetryable(error);
  const fallback = useMemo(
    () =>
      request && unanswered ? straightQuote(request, routeStops(request, supplier), basketTotal) : undefined,
    [request, unanswered, supplier, basketTotal],
  );
  const refusal = isRefusal(error) ? error : undefined;
  return { request, quote: refusal ? undefined : (data ?? fallback), refusal };
}
