import { isPlaced } from '@errand/core';
import type { RecentStop } from '@errand/core';
import { sql } from 'kysely';
import { prepared } from '../db/prepared';
import type { OrderRecord } from '../orders/record';
import { hasPrivateAddress } from '../orders/standing';
import { mapReadable } from '../orders/store';
import type { Services } from '../services';

const ORDERS_READ = 30;
const OFFERED_OF_A_KIND = 12;

const selectLatest = prepared((db, { customerId }: { customerId: string }) =>
  db
    .selectFrom('orders')
    .select(['id', 'record'])
    .where('customerId', '=', customerId)
    .orderBy('id', 'desc')
    .limit(sql.lit(ORDERS_READ)),
);

function namedStops(order: OrderRecord): RecentStop[] {
  if (hasPrivateAddress(order)) return [];
  return order.stops
    .filter(isPlaced)
    .reverse()
    .flatMap(({ kind, supplierId, placeName, lat, lng, precision, contactName, contactPhone, directions }) =>
      kind === 'return' || supplierId
        ? []
        : { kind, placeName, lat, lng, precision, contactName, contactPhone, directions },
    );
}

/** The places and receivers that the customer has named lately, newest first, each once. */
export async function recentStops(services: Services, customerId: string): Promise<RecentStop[]> {
  const rows = await selectLatest(services.db.read, { customerId });
  const offered = new Map<string, RecentStop>();
  const counts = { buy: 0, pickup: 0, dropoff: 0 };
  for (const stop of mapReadable(services, rows, namedStops).flat()) {
    const key = [stop.kind, stop.lat, stop.lng, stop.contactPhone].join();
    if (!offered.has(key) && counts[stop.kind]++ < OFFERED_OF_A_KIND) offered.set(key, stop);
  }
  return [...offered.values()];
}
