import { goodsTotal, isServed, quoteFor, sellsCatalogueGoods, withSupplierStop } from '@errand/core';
import type { LatLng, Order, ParsedQuoteRequest, Quote, StopRequest } from '@errand/core';
import { activeAreas } from '../areas/areas';
import type { Reader } from '../db/database';
import { newId } from '../db/values';
import { Refusal } from '../http/refusal';
import type { Parts } from '../services';
import { catalogueGoods } from './goods';
import type { Line } from './goods';

export interface PricedRequest {
  quote: Quote;
  stops: StopRequest[];
  lines: Line[];
}

export async function requireServed(reader: Reader, stops: LatLng[]): Promise<void> {
  const areas = await activeAreas(reader);
  if (isServed(stops, areas)) return;
  throw new Refusal('outside_area', { stopIndex: stops.findLastIndex((stop) => !isServed([stop], areas)) });
}

async function goodsOf(reader: Reader, request: ParsedQuoteRequest): Promise<Omit<PricedRequest, 'quote'>> {
  if (!sellsCatalogueGoods(request.type)) {
    return {
      stops: request.stops,
      lines: request.items.map(({ text = '', qty }) => ({ text, name: text, qty })),
    };
  }
  const { lines, supplierStop } = await catalogueGoods(reader, request.type, request.items);
  return { stops: withSupplierStop(request.stops, supplierStop), lines };
}

export async function priceRequest(
  { db, city }: Pick<Parts, 'db' | 'city'>,
  request: ParsedQuoteRequest,
): Promise<PricedRequest> {
  const { stops, lines } = await goodsOf(db.read, request);
  await requireServed(db.read, stops);
  const legs = await Promise.all(stops.slice(1).map((stop, index) => city.route(stops[index] ?? stop, stop)));
  const goods = request.type === 'purchase' ? (request.goodsEstimate ?? 0) : goodsTotal(lines);
  return { quote: quoteFor(legs, goods, request.package?.size), stops, lines };
}

/** Gives the price, or throws the refusal, that was worked out before the transaction began. */
export type Pricing = () => PricedRequest;

/**
 * Routes cannot be waited for inside a transaction. A refusal is held back until the price is needed, so a
 * repeated request still gets its first result, even if its own order took the last of the stock.
 */
export function priceAhead(pricing: Promise<PricedRequest>): Promise<Pricing> {
  return pricing.then(
    (priced) => () => priced,
    (refusal: unknown) => () => {
      throw refusal;
    },
  );
}

/** A lower price is charged. A higher one is never charged unasked. */
export function requireAgreed(quote: Quote, agreedTotal: number): void {
  const { distanceM, fee, goodsEstimate, total, approximate, legs } = quote;
  if (total <= agreedTotal) return;
  throw new Refusal('price_changed', {
    amount: total,
    quote: { distanceM, fee, goodsEstimate, total, approximate, legs },
  });
}

export function orderParts(
  orderId: string,
  { quote, stops, lines }: PricedRequest,
): Quote & Pick<Order, 'stops' | 'items'> {
  return {
    ...quote,
    stops: stops.map((stop, index) => ({ ...stop, id: newId(), orderId, seq: index + 1 })),
    items: lines.map((line) => ({ ...line, id: newId(), orderId })),
  };
}
