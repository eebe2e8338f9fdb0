import { feeParts, hasEnded, sellsCatalogueGoods, type Order } from '@errand/core';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { SummaryBox } from '@/components/ui/SummaryBox';
import { useFormat } from '@/lib/format';

import { itemLabel } from './wording';

/** A purchase's total is a guess until the courier enters the receipt. */
export function isEstimate({ type, goodsActual, status }: Order): boolean {
  return type === 'purchase' && goodsActual === undefined && !hasEnded(status);
}

function goodsLines({ type, items, goodsEstimate, goodsActual }: Order): [string, number][] {
  if (sellsCatalogueGoods(type))
    return items.map((item) => [itemLabel(item), item.qty * (item.unitPrice ?? 0)]);
  if (type !== 'purchase') return [];
  return [
    goodsActual === undefined
      ? [t`Goods, estimated`, goodsEstimate]
      : [t`Goods, from the receipt`, goodsActual],
  ];
}

export function CostBox({ order }: { order: Order }): ReactElement {
  const format = useFormat();
  const fee = feeParts(order.distanceM, order.package?.size);
  const distance = format.distance(order.distanceM);
  const parts: [string, number][] = [
    ...goodsLines(order),
    [fee.distance > 0 ? t`Base fee` : t`Delivery fee · ${distance}`, fee.base],
    [t`Distance · ${distance}`, fee.distance],
    [t`Large package`, fee.largePackage],
  ];
  return (
    <SummaryBox
      lines={parts
        .filter(([, amount]) => amount > 0)
        .map(([label, amount]) => ({ label, value: format.money(amount) }))}
      total={{ label: isEstimate(order) ? t`Estimated total` : t`Total`, value: format.money(order.total) }}
    />
  );
}
