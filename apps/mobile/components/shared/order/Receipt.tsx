import { hasEnded, netPaid, owesCash, type Order, type PaymentLine } from '@errand/core';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { SummaryBox, type SummaryLine } from '@/components/ui/SummaryBox';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

function refundLabel(cause: PaymentLine['cause']): string {
  if (cause === 'receipt') return t`Unspent, back to the wallet`;
  if (cause === 'address') return t`A shorter ride, back to the wallet`;
  if (cause === 'sold_out') return t`Sold out, back to the wallet`;
  return cause === 'late_charge' ? t`Late payment, back to the wallet` : t`Refunded to the wallet`;
}

function lineOf({ cause, method, amount }: PaymentLine): Pick<SummaryLine, 'label' | 'detail'> {
  if (amount < 0) return { label: refundLabel(cause) };
  const label = {
    wallet: t`Paid from the wallet`,
    card: t`Paid by card`,
    transfer: t`Paid by bank transfer`,
    cash: t`Paid in cash`,
  }[method];
  const reasons: Partial<Record<typeof cause, string>> = {
    receipt: t`The difference on the shop's receipt`,
    amount_due: t`An amount due`,
    redirect: t`Another address`,
    return: t`The way back`,
  };
  return { label, detail: reasons[cause] };
}

function beforePayment({ status, stops }: Order): string {
  // A card may have been charged without our having heard.
  if (status === 'draft') return t`No payment has reached us yet.`;
  const place = hasEnded(status) ? undefined : stops.find(owesCash)?.placeName;
  return place ? t`To be paid in cash to the courier at ${place}.` : t`Nothing has been charged.`;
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
    ...lineOf(line),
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
