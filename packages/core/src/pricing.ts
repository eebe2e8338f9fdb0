import type { Route } from './schemas/city';
import type { OrderType, PackageSize } from './schemas/orderRequest';
import type { Order, PriceLine, Quote } from './schemas/orders';
import { SERVICES } from './services';

const BASE_FEE = 15_000;
const BASE_DISTANCE_M = 2_000;
const FEE_PER_EXTRA_KM = 5_000;
const LARGE_PACKAGE_FEE = 10_000;
const FEE_PER_EXTRA_STOP = 5_000;

/** The lines that pay for the ride. The courier's pay is a share of them. */
const FEE_KINDS: PriceLine['kind'][] = [
  'base',
  'distance',
  'large_package',
  'extra_stops',
  'redirect',
  'return',
];

const GOODS_KINDS: PriceLine['kind'][] = ['goods', 'goods_returned', 'sold_out'];

export function sumOf(lines: { amount: number }[]): number {
  return lines.reduce((total, line) => total + line.amount, 0);
}

function distanceFee(distanceM: number): number {
  return FEE_PER_EXTRA_KM * Math.ceil(Math.max(0, distanceM - BASE_DISTANCE_M) / 1000);
}

/** Every part is a multiple of 1,000, so the fee needs no rounding. */
export function deliveryFee(distanceM: number, size?: PackageSize): number {
  return BASE_FEE + distanceFee(distanceM) + (size === 'L' ? LARGE_PACKAGE_FEE : 0);
}

/** Half the fee for its distance. What would not be brought back has no way back, and pays for none. */
export function returnFeeFor(wayBack: Route[]): number {
  return wayBack.length > 0 ? Math.ceil(deliveryFee(routeLengthM(wayBack)) / 2 / 1000) * 1000 : 0;
}

export function routeLengthM(legs: Route[]): number {
  return legs.reduce((total, leg) => total + leg.distanceM, 0);
}

/** An order's fee and total always follow from its lines. */
export function pricedBy(priceLines: PriceLine[]): Pick<Quote, 'priceLines' | 'fee' | 'total'> {
  return {
    priceLines,
    fee: sumOf(priceLines.filter(({ kind }) => FEE_KINDS.includes(kind))),
    total: sumOf(priceLines),
  };
}

export function goodsTotal(lines: { qty: number; unitPrice?: number }[]): number {
  return lines.reduce((total, line) => total + line.qty * (line.unitPrice ?? 0), 0);
}

/** What the goods still cost, after any that were sold out or have gone back. */
export function goodsOnBill({ priceLines }: Pick<Quote, 'priceLines'>): number {
  return sumOf(priceLines.filter(({ kind }) => GOODS_KINDS.includes(kind)));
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
  return fee + (SERVICES[type].cargo === 'list' ? unaskedCeiling(goodsEstimate) : goodsEstimate);
}

export interface Ride {
  /** In riding order. */
  stops: { kind: string }[];
  /** One route between each stop and the next. */
  legs: Route[];
  /** From the last drop-off to where the cargo came from. Empty if it would not be brought back. */
  wayBack: Route[];
  goodsEstimate: number;
  size?: PackageSize;
}

export function quoteRide({ stops, legs, wayBack, goodsEstimate, size }: Ride): Quote {
  const distanceM = routeLengthM(legs);
  const afterFirst = (kind: string): number =>
    Math.max(0, stops.filter((stop) => stop.kind === kind).length - 1);
  const lines: PriceLine[] = [
    { kind: 'goods', amount: goodsEstimate },
    { kind: 'base', amount: BASE_FEE },
    { kind: 'distance', amount: distanceFee(distanceM) },
    { kind: 'large_package', amount: size === 'L' ? LARGE_PACKAGE_FEE : 0 },
    { kind: 'extra_stops', amount: FEE_PER_EXTRA_STOP * (afterFirst('buy') + afterFirst('dropoff')) },
  ];
  return {
    ...pricedBy(lines.filter(({ amount }) => amount > 0)),
    distanceM,
    goodsEstimate,
    returnFee: returnFeeFor(wayBack),
    approximate: legs.some((leg) => leg.approximate),
    legs,
  };
}

/** What is left of an amount after Errand's share, which is rounded down. */
export function lessShare(amount: number, sharePercent: number): number {
  return amount - Math.floor((amount * sharePercent) / 100);
}

/** What was paid, less what was refunded. */
export function netPaid({ receipt }: Pick<Order, 'receipt'>): number {
  return sumOf(receipt);
}
