import { highestTotal, nameIn, pricedBy, type OrderType, type PriceLine, type Quote } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { cargoIn, receiverChooses } from '@/components/shared/draft/request';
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

/** "15,000 ₫ base + 20,000 ₫ distance", for a fee of several parts. */
function useFeeParts(priceLines: PriceLine[]): string | undefined {
  const { t } = useLingui();
  const { money } = useFormat();
  const parts = priceLines.flatMap((line) => {
    const amount = money(line.amount);
    const words: Partial<Record<PriceLine['kind'], string>> = {
      base: t`${amount} base`,
      distance: t`${amount} distance`,
      large_package: t`${amount} large package`,
      extra_stops: t`${amount} extra stops`,
    };
    return words[line.kind] ?? [];
  });
  return parts.length > 1 ? parts.join(' + ') : undefined;
}

export function PriceSummary({ type, draft, quote }: Props): ReactElement {
  const { t } = useLingui();
  const lang = useLang();
  const format = useFormat();
  const feeParts = useFeeParts(quote.priceLines);
  const cargo = cargoIn(type, draft);
  const asks = receiverChooses(type, draft);
  const line = (label: string, amount: number): SummaryLine => ({ label, value: format.money(amount) });

  const products = cargo === 'products' ? draft.basket : [];
  const lines = products.map((item): SummaryLine => ({
    ...line(`${nameIn(lang, item)} × ${item.qty}`, item.qty * item.unitPrice),
    detail: item.note?.trim() ? `“${item.note.trim()}”` : undefined,
  }));
  if (products.length > 1) lines.push(line(t`Goods total`, quote.goodsEstimate));
  if (cargo === 'list') lines.push(line(t`Goods, estimated`, quote.goodsEstimate));

  const distance = format.distance(quote.distanceM);
  const ride = quote.approximate ? t`Delivery fee · about ${distance}` : t`Delivery fee · ${distance}`;
  const fee = asks
    ? line(t`Delivery fee, at most`, quote.fee)
    : { ...line(ride, quote.fee), detail: feeParts };
  const allowance = quote.total - pricedBy(quote.priceLines).total;
  const longerRoad = allowance > 0 ? [line(t`If the road is longer`, allowance)] : [];

  const ceiling = format.money(highestTotal(type, quote) + allowance);
  const wayBack = format.money(quote.returnFee);
  const notes = [
    cargo === 'list' && t`Up to ${ceiling} without asking you. The total follows the receipt.`,
    asks &&
      t`You pay for the farthest address in the city. Once they choose, the difference returns to your wallet.`,
    allowance > 0 &&
      t`Without a connection the road cannot be measured. You pay its real price, and never more than this.`,
    !asks && allowance === 0 && quote.approximate && t`The distance is estimated from a straight line.`,
    quote.returnFee > 0 &&
      (quote.upTo
        ? t`If it cannot be handed over, the way back costs up to ${wayBack}.`
        : t`If it cannot be handed over, the way back costs ${wayBack}.`),
    allowance > 0 &&
      cargo !== 'nothing' &&
      cargo !== 'list' &&
      t`If it cannot be handed over, the way back costs half the fee for its distance.`,
  ].filter(Boolean);

  return (
    <Column>
      <SummaryBox
        lines={[...lines, fee, ...longerRoad]}
        total={line(quote.upTo ? t`Total, at most` : t`Total`, quote.total)}
      />
      {notes.length > 0 && (
        <Text variant="small" tone="muted">
          {notes.join(' ')}
        </Text>
      )}
    </Column>
  );
}
