import { sellsCatalogueGoods } from '@errand/core';
import type { RecentStop } from '@errand/core';
import type { Reader } from '../db/database';
import { parseOrder } from '../orders/store';

const ORDERS_READ = 30;
const STOPS_OFFERED = 12;

/** The places and receivers that the customer has named lately, newest first, each once. */
export async function recentStops(reader: Reader, customerId: string): Promise<RecentStop[]> {
  const rows = await reader
    .selectFrom('orders')
    .select('record')
    .where('customerId', '=', customerId)
    .orderBy('id', 'desc')
    .limit(ORDERS_READ)
    .execute();
  const distinct = new Map<string, RecentStop>();
  for (const order of rows.map(parseOrder)) {
    for (const {
      kind,
      placeName,
      lat,
      lng,
      contactName,
      contactPhone,
      directions,
    } of order.stops.toReversed()) {
      const key = [kind, lat, lng, contactPhone].join();
      if (distinct.has(key) || (kind === 'buy' && sellsCatalogueGoods(order.type))) continue;
      distinct.set(key, { kind, placeName, lat, lng, contactName, contactPhone, directions });
    }
  }
  return [...distinct.values()].slice(0, STOPS_OFFERED);
}
