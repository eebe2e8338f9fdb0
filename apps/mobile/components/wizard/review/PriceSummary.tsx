import {
  feeParts,
  highestTotal,
  nameIn,
  sellsCatalogueGoods,
  type OrderType,
  type Quote,
} from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { carriesPackage } from '@/components/shared/draft/request';
import { Column } from '@/components/ui/Stack';
import { SummaryBox, type SummaryLine } from '@/components/ui/SummaryBox';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { useLang } from '@/lib/i18n';
import type { Draft } from '@/stores/draft';

interface Props {
  type: OrderType;
  draft: Draft;
  quote: Quote;
}

export function PriceSummary({ type, draft, quote }: Props): ReactElement {
  const { t } = useLingui();
  const lang = useLang();
  const format = useFormat();
  const distance = format.distance(quote.distanceM);
  const fee = feeParts(quote.distanceM, carriesPackage(type, draft) ? draft.size : undefined);
  const line = (label: string, amount: number): SummaryLine => ({ label, value: format.money(amount) });

  const products = sellsCatalogueGoods(type) ? draft.basket : [];
  const lines = products.map((item) =>
    line(`${nameIn(lang, item)} × ${item.qty}`, item.qty * item.unitPrice),
  );
  if (products.length > 1) lines.push(line(t`Goods total`, quote.goodsEstimate));
  if (type === 'purchase') lines.push(line(t`Goods, estimated`, quote.goodsEstimate));
  lines.push(
    line(quote.approximate ? t`Delivery fee · about ${distance}` : t`Delivery fee · ${distance}`, quote.fee),
  );

  const [base, further, large] = [fee.base, fee.distance, fee.largePackage].map(format.money);
  const parts = [
    t`${base} base`,
    fee.distance > 0 && t`${further} distance`,
    fee.largePackage > 0 && t`${large} large package`,
  ];
  const feeLine = lines.at(-1);
  if (feeLine && quote.fee > fee.base) feeLine.detail = parts.filter(Boolean).join(' + ');
  const ceiling = format.money(highestTotal(type, quote));

  return (
    <Column>
      <SummaryBox lines={lines} total={line(t`Total`, quote.total)} />
      {type === 'purchase' && (
        <Text
          variant="small"
          tone="muted"
        >{t`Up to ${ceiling} without asking you. The total follows the receipt.`}</Text>
      )}
      {quote.approximate && (
        <Text variant="small" tone="muted">{t`The distance is estimated from a straight line.`}</Text>
      )}
    </Column>
  );
}
