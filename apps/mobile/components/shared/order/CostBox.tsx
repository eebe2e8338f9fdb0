import { cargoOf, hasEnded, routeLengthM, type Order, type PriceLine } from '@errand/core';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { SummaryBox } from '@/components/ui/SummaryBox';
import { useFormat } from '@/lib/format';

import { itemLabel } from './wording';

/** A purchase's total is a guess until its receipt, and a gift's until its receiver gives an address. */
export function isEstimate(order: Order): boolean {
  const awaitsReceipt = cargoOf(order) === 'list' && order.goodsActual === undefined;
  return !hasEnded(order.status) && (awaitsReceipt || order.addressBy !== undefined);
}

interface Cost {
  label: string;
  amount: number;
  detail?: string;
}

function goodsCosts(order: Order, amount: number): Cost[] {
  if (cargoOf(order) === 'list')
    return [
      { label: order.goodsActual === undefined ? t`Goods, estimated` : t`Goods, from the receipt`, amount },
    ];
  return order.items.map((item) => ({
    label: itemLabel(item),
    amount: item.qty * (item.unitPrice ?? 0),
    detail: item.soldOut ? t`Sold out` : item.note,
  }));
}

/** The ride that was first priced. Later stops have lines of their own. */
function pricedDistanceM({ stops, legs, distanceM }: Order): number {
  const lastDoor = stops.findLastIndex(({ id, parcelId }) => id === parcelId);
  return legs.length > lastDoor ? routeLengthM(legs.slice(0, lastDoor)) : distanceM;
}

function feeLabel(order: Order, kind: Exclude<PriceLine['kind'], 'goods'>, distance: string): string {
  const hasDistance = order.priceLines.some((line) => line.kind === 'distance');
  return {
    base: hasDistance ? t`Base fee` : t`Delivery fee · ${distance}`,
    distance: order.addressBy ? t`Distance, at most` : t`Distance · ${distance}`,
    large_package: t`Large package`,
    extra_stops: t`Extra stops`,
    redirect: t`Another address`,
    return: t`The way back`,
    goods_returned: t`Goods back at the shop`,
    sold_out: t`Less what is sold out`,
    covered: t`Covered by Errand`,
  }[kind];
}

export function CostBox({ order }: { order: Order }): ReactElement {
  const { money, distance } = useFormat();
  const ridden = distance(pricedDistanceM(order));
  const costs = order.priceLines.flatMap(({ kind, amount }): Cost[] =>
    kind === 'goods' ? goodsCosts(order, amount) : [{ label: feeLabel(order, kind, ridden), amount }],
  );
  return (
    <SummaryBox
      lines={costs.map(({ label, detail, amount }) => ({
        label,
        detail,
        value: `${amount < 0 ? '−' : ''}${money(Math.abs(amount))}`,
      }))}
      total={{ label: isEstimate(order) ? t`Estimated total` : t`Total`, value: money(order.total) }}
    />
  );
}
