import { cityTime, openUntil, TIMINGS, windowsFor, type Opening, type Product } from '@errand/core';
import { t } from '@lingui/core/macro';

import { cityDay, inCityTime, windowWords } from '@/components/shared/when/window-words';
import type { SummaryLine } from '@/components/ui/SummaryBox';

const MINUTE_MS = 60_000;
/** The page knows no address, so it reckons with a ride across the inner city. */
const USUAL_RIDE_MS = 20 * MINUTE_MS;
const ROUNDING_MS = 5 * MINUTE_MS;

function soonestWords(shop: Opening, now: number): string {
  if (openUntil(shop, now) === undefined) {
    const [first] = windowsFor({ rideMs: USUAL_RIDE_MS, shops: [{ ...shop, rideMs: USUAL_RIDE_MS }] }, now);
    return first === undefined ? t`The shop is closed for now` : windowWords(first);
  }
  const leaves = now + Math.max((shop.prepMinutes ?? 0) * MINUTE_MS, TIMINGS.searchLeadMs);
  const at = Math.ceil((leaves + USUAL_RIDE_MS) / ROUNDING_MS) * ROUNDING_MS;
  const [day, time] = [cityDay(at, now), cityTime(at)];
  return inCityTime(t`${day}, about ${time}`, at);
}

export function productFacts({ supplier, available: stock }: Product, now: number): SummaryLine[] {
  return [
    ...(stock > 0 ? [{ label: t`Can arrive`, value: soonestWords(supplier, now) }] : []),
    { label: t`Supplier`, value: supplier.name },
    { label: t`Origin`, value: supplier.originRegion },
    { label: t`Stock`, value: stock > 0 ? t`${stock} in stock` : t`Sold out` },
  ];
}
