import { cashStopKind, isCarrying, unaskedCeiling, type Order, type Stop } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useFormat } from '@/lib/format';

/** What money changes hands at this stop. It always answers, so that the courier never has to guess. */
export function MoneyNotice({ job, stop }: { job: Order; stop: Stop }): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const total = money(job.total);

  if (job.paymentMethod === 'cash' && stop.kind === cashStopKind(job.type) && !job.cashTakenAt) {
    const message = job.type === 'gift' ? t`The sender pays before you fetch the gift.` : undefined;
    return (
      <Banner mood="warning" icon="cash-outline" title={t`Cash to take here: ${total}`} message={message} />
    );
  }
  if (job.type === 'collect' && isCarrying(job.status)) {
    const toCollect = money(job.collectAmount ?? 0);
    return (
      <Banner
        mood="warning"
        icon="cash-outline"
        title={t`Collect ${toCollect}`}
        message={t`Count it, and keep it for the operator.`}
      />
    );
  }
  if (job.type === 'purchase' && stop.kind === 'buy') {
    const ceiling = money(Math.max(unaskedCeiling(job.goodsEstimate), job.approvedGoods ?? 0));
    return (
      <Banner
        icon="receipt-outline"
        title={t`Spend up to ${ceiling}`}
        message={t`Pay with your own money and keep the receipt. If it costs more, enter the price before you buy, and the customer is asked.`}
      />
    );
  }
  const paid = job.type === 'gift' ? t`This is a gift. The receiver never pays.` : t`This order is paid for.`;
  if (stop.kind === 'buy')
    return <Banner mood="success" title={t`Pay nothing`} message={t`Errand pays the supplier.`} />;
  return <Banner mood="success" title={t`Collect nothing`} message={paid} />;
}
