import type { Route } from './schemas/city';
import type { OrderType, PackageSize } from './schemas/orderRequest';
import type { Order, Quote } from './schemas/orders';

const BASE_FEE = 15_000;
const BASE_DISTANCE_M = 2_000;
const FEE_PER_EXTRA_KM = 5_000;
const LARGE_PACKAGE_FEE = 10_000;

export interface FeeParts {
  base: number;
  distance: number;
  largePackage: number;
}

export function feeParts(distanceM: number, size?: PackageSize): FeeParts {
  return {
    base: BASE_FEE,
    distance: FEE_PER_EXTRA_KM * Math.ceil(Math.max(0, distanceM - BASE_DISTANCE_M) / 1000),
    largePackage: size === 'L' ? LARGE_PACKAGE_FEE : 0,
  };
}

/** Every part is a multiple of 1,000, so the fee needs no rounding. */
export function deliveryFee(distanceM: number, size?: PackageSize): number {
  const { base, distance, largePackage } = feeParts(distanceM, size);
  return base + distance + largePackage;
}

export function goodsTotal(lines: { qty: number; unitPrice?: number }[]): number {
  return lines.reduce((sum, line) => sum + line.qty * (line.unitPrice ?? 0), 0);
}

/** The most that a courier may spend on a purchase without asking: the estimate plus 20%. */
export function unaskedCeiling(goodsEstimate: number): number {
  return Math.floor((goodsEstimate * 6) / 5);
}

/** The most that an order can cost unless the customer approves more. */
export function highestTotal(
  type: OrderType,
  { fee, goodsEstimate }: Pick<Quote, 'fee' | 'goodsEstimate'>,
): number {
  return fee + (type === 'purchase' ? unaskedCeiling(goodsEstimate) : goodsEstimate);
}

export function quoteFor(legs: Route[], goodsEstimate: number, size?: PackageSize): Quote {
  const distanceM = legs.reduce((sum, leg) => sum + leg.distanceM, 0);
  const fee = deliveryFee(distanceM, size);
  const approximate = legs.some((leg) => leg.approximate);
  return { distanceM, fee, goodsEstimate, total: fee + goodsEstimate, approximate, legs };
}

/** What was paid, less what was refunded. */
export function netPaid({ receipt }: Pick<Order, 'receipt'>): number {
  return receipt.reduce((sum, line) => sum + line.amount, 0);
}
