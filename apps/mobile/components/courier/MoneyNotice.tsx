import { cashDueAt, owesCash, unaskedCeiling, type Order, type Stop } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useFormat } from '@/lib/format';

import { collectWords } from './wording';

/** What money changes hands at this stop. It always answers, so that the courier never has to guess. */
export function MoneyNotice({ job, stop }: { job: Order; stop: Stop }): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const total = money(cashDueAt(job, stop));
  const collect = collectWords(stop);

  if (owesCash(stop)) {
    const senderPays = job.gift ? t`The sender pays before you fetch the gift.` : undefined;
    return (
      <Banner
        mood="warning"
        icon="cash-outline"
        title={t`Cash to take here: ${total}`}
        message={stop.kind === 'return' ? t`This is the fee for the way back.` : senderPays}
      />
    );
  }
  if (collect) {
    return (
      <Banner
        mood="warning"
        icon="cash-outline"
        title={collect}
        message={t`Count it, and keep it for the operator.`}
      />
    );
  }
  if (stop.tasks.includes('buy')) {
    const ceiling = money(Math.max(unaskedCeiling(job.goodsEstimate), job.approvedGoods ?? 0));
    return (
      <Banner
        icon="receipt-outline"
        title={t`Spend up to ${ceiling}`}
        message={t`Pay with your own money and keep the receipt. If it costs more, enter the price before you buy, and the customer is asked.`}
      />
    );
  }
  if (stop.kind === 'buy')
    return <Banner mood="success" title={t`Pay nothing`} message={t`Errand pays the supplier.`} />;
  const gift = stop.tasks.includes('show_card') ? t`This is a gift. The receiver never pays.` : undefined;
  return <Banner mood="success" title={t`Collect nothing`} message={gift} />;
}
