import { cashStopKind, hasEnded, netPaid, type Order, type ReceiptLine } from '@errand/core';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { SummaryBox } from '@/components/ui/SummaryBox';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

function lineLabel({ cause, method, amount }: ReceiptLine): string {
  if (amount < 0) {
    if (cause === 'receipt') return t`Unspent, back to the wallet`;
    return cause === 'late_charge' ? t`Late payment, back to the wallet` : t`Refunded to the wallet`;
  }
  if (cause === 'receipt' || cause === 'amount_due')
    return method === 'card' ? t`Difference paid by card` : t`Difference paid from the wallet`;
  return { wallet: t`Paid from the wallet`, card: t`Paid by card`, cash: t`Paid in cash` }[method];
}

function beforePayment({ status, paymentMethod, type, stops }: Order): string {
  if (hasEnded(status) || paymentMethod !== 'cash') return t`Nothing has been charged.`;
  const place = stops.find(({ kind }) => kind === cashStopKind(type))?.placeName ?? '';
  return t`To be paid in cash to the courier at ${place}.`;
}

/** What was paid for an order, and what came back. */
export function Receipt({ order }: { order: Order }): ReactElement {
  const { money } = useFormat();
  const { receipt, amountDue } = order;
  if (receipt.length === 0) {
    return (
      <Text variant="small" tone="muted">
        {beforePayment(order)}
      </Text>
    );
  }

  const lines = receipt.map((line) => ({
    label: lineLabel(line),
    value: `${line.amount < 0 ? '−' : ''}${money(Math.abs(line.amount))}`,
  }));
  const sum = lines.length > 1 ? { label: t`Paid in all`, value: money(netPaid(order)) } : undefined;
  return (
    <SummaryBox
      lines={lines}
      total={amountDue > 0 ? { label: t`Amount due`, value: money(amountDue) } : sum}
    />
  );
}
