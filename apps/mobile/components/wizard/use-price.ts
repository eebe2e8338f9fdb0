import {
  goodsTotal,
  isServed,
  quoteRide,
  cargoOf,
  quoteRequestSchema,
  straightRoute,
  withSupplierStops,
  type OrderType,
  type PaymentMethod,
  type Quote,
  type QuoteRequest,
} from '@errand/core';
import { useMemo } from 'react';

import { useConfig } from '@/api/config';
import { isRefusal, isRetryable, type ApiError } from '@/api/errors';
import { useQuote } from '@/api/quotes';
import { priceable, requestOf, shopsOf } from '@/components/shared/draft/request';
import { useDraft, type Draft } from '@/stores/draft';

export interface Price {
  /** Undefined while the draft lacks something that the price depends on. */
  request: QuoteRequest | undefined;
  quote: Quote | undefined;
  refusal: ApiError | undefined;
}

export type RouteStop = QuoteRequest['stops'][number] & { isShop?: true };

/** Every stop in riding order, the shops among them. */
export function routeStops(request: QuoteRequest, basket: Draft['basket']): RouteStop[] {
  const shops = cargoOf(request) === 'products' ? shopsOf({ basket }) : [];
  return withSupplierStops<RouteStop>(
    request.stops,
    shops.map(({ name, placeName, lat, lng }) => ({
      kind: 'buy',
      contactName: name,
      placeName,
      lat,
      lng,
      isShop: true,
    })),
  );
}

function straightQuote(request: QuoteRequest, basket: Draft['basket']): Quote {
  const stops = routeStops(request, basket);
  const legs = stops.slice(1).map((stop, index) => straightRoute(stops[index] ?? stop, stop));
  const goodsEstimate = quoteRequestSchema.parse(request).goodsEstimate ?? goodsTotal(basket);
  return quoteRide({ stops, legs, wayBack: [], goodsEstimate, size: request.package?.size });
}

/** The server's quote, or a straight-line one when the server cannot give it. */
export function usePrice(type: OrderType, method: PaymentMethod): Price {
  const areas = useConfig().data?.areas;
  const basket = useDraft(type, (draft) => draft.basket);
  // As text it compares by value, so only a change of price draws the caller again.
  const text = useDraft(type, (draft) => JSON.stringify(priceable(requestOf(type, draft, method))));

  const request = useMemo(() => {
    const candidate = JSON.parse(text) as QuoteRequest;
    const served = !areas || isServed(routeStops(candidate, basket), areas);
    return served && quoteRequestSchema.safeParse(candidate).success ? candidate : undefined;
  }, [text, areas, basket]);

  const { data, error } = useQuote(request);
  const unanswered = isRetryable(error);
  const fallback = useMemo(
    () => (request && unanswered ? straightQuote(request, basket) : undefined),
    [request, unanswered, basket],
  );
  const refusal = isRefusal(error) ? error : undefined;
  return { request, quote: refusal ? undefined : (data ?? fallback), refusal };
}
