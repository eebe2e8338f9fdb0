import { SERVICES, cargoOf, flatDistanceM, goodsTotal, isServed, quoteRide, tasksAt } from '@errand/core';
import type { LatLng, ParsedQuoteRequest, Quote, Route, ServiceArea, StopRequest } from '@errand/core';
import { activeAreas } from '../areas/areas';
import { goodsForSale } from '../catalogue/forSale';
import type { Goods, Shop } from '../catalogue/forSale';
import type { Reader } from '../db/database';
import { newId } from '../db/values';
import { Refusal } from '../http/refusal';
import type { Parts } from '../services';
import type { OrderRecord, StopRecord } from './record';
import { legsThrough, withShops, withShortest } from './riding';
import { originsOf } from './wayBack';

type PlannedStop = StopRequest & Pick<StopRecord, 'supplierId' | 'prepMinutes' | 'sharePercent'>;

/** A request with its stops in riding order, its goods at today's prices, and what it costs. */
export interface Plan extends Goods {
  stops: (PlannedStop & Pick<StopRecord, 'tasks'>)[];
  wayBack: Route[];
  quote: Quote;
}

export async function requireServed(reader: Reader, stops: LatLng[]): Promise<void> {
  requireWithin(await activeAreas(reader), stops);
}

function requireWithin(areas: ServiceArea[], stops: LatLng[]): void {
  if (isServed(stops, areas)) return;
  throw new Refusal('outside_area', { stopIndex: stops.findLastIndex((stop) => !isServed([stop], areas)) });
}

function stopAt({ id, name, placeName, lat, lng, phone, prepMinutes, sharePercent }: Shop): PlannedStop {
  return {
    kind: 'buy',
    placeName,
    lat,
    lng,
    contactName: name,
    contactPhone: phone,
    supplierId: id,
    prepMinutes,
    sharePercent,
  };
}

/** Stands in for an address that the receiver has yet to give. */
function farthestCorner(areas: ServiceArea[], shops: Shop[]): PlannedStop {
  requireWithin(areas, shops);
  const corners = areas
    .filter((area) => isServed(shops, [area]))
    .flatMap(({ polygon }) => polygon.map(([lat, lng]) => ({ lat, lng })));
  const awayM = (corner: LatLng): number => Math.min(...shops.map((shop) => flatDistanceM(shop, corner)));
  return { kind: 'dropoff', placeName: '', ...corners.reduce((a, b) => (awayM(b) > awayM(a) ? b : a)) };
}

async function goodsOf(reader: Reader, request: ParsedQuoteRequest): Promise<Goods> {
  if (cargoOf(request) === 'products')
    return goodsForSale(reader, request.items, { asGift: SERVICES[request.type].hasCard });
  return {
    shops: [],
    lines: request.items.map(({ text = '', qty, note }) => ({
      text,
      name: text,
      qty,
      note: note || undefined,
    })),
  };
}

/** A single drop-off's amount may be given for the whole order. */
function namedStops({ stops, collectAmount }: ParsedQuoteRequest): PlannedStop[] {
  const unassigned = collectAmount && !stops.some((stop) => stop.collectAmount);
  return unassigned
    ? stops.map((stop) => (stop.kind === 'dropoff' ? { ...stop, collectAmount } : stop))
    : stops;
}

export async function planOrder(
  { db, city }: Pick<Parts, 'db' | 'city'>,
  request: ParsedQuoteRequest & { shortest?: boolean },
): Promise<Plan> {
  const [{ lines, shops }, areas] = await Promise.all([goodsOf(db.read, request), activeAreas(db.read)]);
  const upTo = request.gift?.askAddress || undefined;
  const named = upTo ? [farthestCorner(areas, shops)] : namedStops(request);
  const inOrder = request.shortest ? await withShortest(city, named, 'dropoff') : named;
  const route = await withShops(city, inOrder, shops.map(stopAt));
  if (!upTo) requireWithin(areas, route);

  const stops = route.map((stop) => ({ ...stop, tasks: tasksAt(request, stop) }));
  const [legs, wayBack] = await Promise.all([
    legsThrough(city, stops),
    legsThrough(city, [...stops.slice(-1), ...originsOf(stops)]),
  ]);
  const goodsEstimate = cargoOf(request) === 'list' ? (request.goodsEstimate ?? 0) : goodsTotal(lines);
  const quote = quoteRide({ stops, legs, wayBack, goodsEstimate, size: request.package?.size });
  const stopOrder = request.shortest ? inOrder.map((stop) => named.indexOf(stop)) : undefined;
  return {
    lines,
    shops,
    stops,
    wayBack,
    quote: upTo ? { ...quote, legs: [], upTo } : { ...quote, stopOrder },
  };
}

/** A lower price is charged. A higher one is never charged unasked. */
export function requireAgreed(price: Quote | OrderRecord, agreedTotal: number): void {
  const { distanceM, fee, goodsEstimate, total, priceLines, returnFee, approximate, legs } = price;
  if (total <= agreedTotal) return;
  throw new Refusal('price_changed', {
    amount: total,
    quote: { distanceM, fee, goodsEstimate, total, priceLines, returnFee, approximate, legs },
  });
}

type PlannedParts = Pick<
  OrderRecord,
  'stops' | 'items' | 'wayBack' | Exclude<keyof Quote, 'upTo' | 'stopOrder'>
>;

/** A draft that is planned again keeps its parcels' ids, which its links name. */
export function plannedParts({ stops, lines, wayBack, quote }: Plan, parcelIds: string[] = []): PlannedParts {
  const { upTo, stopOrder: _, ...price } = quote;
  const unused = [...parcelIds];
  return {
    ...price,
    wayBack: upTo ? [] : wayBack,
    items: lines.map((line) => ({ ...line, id: newId(), hold: 'none' })),
    stops: stops.map((stop): StopRecord => {
      if (stop.kind !== 'dropoff') return { ...stop, id: newId(), state: 'waiting' };
      const id = unused.shift() ?? newId();
      return {
        ...(upTo ? { kind: stop.kind, tasks: stop.tasks } : stop),
        id,
        parcelId: id,
        state: 'waiting',
      };
    }),
  };
}
