import {
  cargoOf,
  goodsTotal,
  isServed,
  longestLikelyM,
  quoteRequestSchema,
  quoteRide,
  quoteSchema,
  straightLegs,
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
import { useDraft, type BasketLine } from '@/stores/draft';

export interface Price {
  /** Undefined while the draft lacks something that the price depends on. */
  request: QuoteRequest | undefined;
  quote: Quote | undefined;
  /** Why the order cannot be priced, or cannot go at its time. */
  refusal: ApiError | undefined;
}

export type RouteStop = QuoteRequest['stops'][number] & { isShop?: true };

/** Every stop in riding order, the shops among them. */
export function routeStops(request: QuoteRequest, basket: BasketLine[]): RouteStop[] {
  const shops = cargoOf(request) === 'products' ? shopsOf({ basket }) : [];
  return withSupplierStops<RouteStop>(
    request.stops,
    shops.map(({ name, placeName, lat, lng }) => {
      return { kind: 'buy', contactName: name, placeName, lat, lng, isShop: true };
    }),
  );
}

/** Its lines price the straight line, and its total is the most that the customer agrees to. */
function ceilingQuote(request: QuoteRequest, basket: BasketLine[]): Quote {
  const stops = routeStops(request, basket);
  const legs = straightLegs(stops);
  const goodsEstimate = quoteRequestSchema.parse(request).goodsEstimate ?? goodsTotal(basket);
  const ride = { stops, wayBack: [], goodsEstimate, size: request.package?.size };
  const longer = legs.map((leg) => ({ ...leg, distanceM: longestLikelyM(leg.distanceM) }));
  return { ...quoteRide({ ...ride, legs }), total: quoteRide({ ...ride, legs: longer }).total, upTo: true };
}

/** The server's quote, or an "up to" price when the server cannot give it. */
export function usePrice(type: OrderType, method: PaymentMethod): Price {
  const areas = useConfig().data?.areas;
  const basket = useDraft(type, (draft) => draft.basket);
  // As text it compares by value, so only a change of price draws the caller again.
  const text = useDraft(type, (draft) => JSON.stringify(priceable(requestOf(type, draft, method))));
  // A request leaves out a door that has no pin, and would price less than the whole ride.
  const isWhole = useDraft(type, ({ dropoffs }) => dropoffs.length === 1 || dropoffs.every(({ pin }) => pin));

  const request = useMemo(() => {
    const candidate = JSON.parse(text) as QuoteRequest;
    const served = !areas || isServed(routeStops(candidate, basket), areas);
    return isWhole && served && quoteRequestSchema.safeParse(candidate).success ? candidate : undefined;
  }, [text, isWhole, areas, basket]);

  const { data, error } = useQuote(request);
  return useMemo(() => {
    // An order that cannot go at its time still has a price.
    if (isRefusal(error))
      return { request, quote: quoteSchema.safeParse(error.details?.quote).data, refusal: error };
    if (data || !request || !isRetryable(error)) return { request, quote: data, refusal: undefined };
    // With no address there is no line to price.
    if (request.gift?.askAddress) return { request, quote: undefined, refusal: error as ApiError };
    return { request, quote: ceilingQuote(request, basket), refusal: undefined };
  }, [request, data, error, basket]);
}
