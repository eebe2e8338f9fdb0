import type { Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { SummaryBox } from '@/components/ui/SummaryBox';
import { useFormat } from '@/lib/format';
import type { QueuedStep } from '@/stores/outbox';

export function JobEnd({ job, steps }: { job: Order; steps: QueuedStep[] }): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const marked = steps.flatMap((step) => (step.kind === 'status' ? step.body : []));
  const collected =
    job.settlement?.amount ?? marked.findLast((step) => step.collectedAmount !== undefined)?.collectedAmount;
  const lines = [
    { label: t`Cash taken`, amount: job.cashTakenAt ? job.total : undefined },
    { label: t`Goods paid for`, amount: job.type === 'purchase' ? job.goodsActual : undefined },
    { label: t`Collected, to hand to the operator`, amount: collected },
  ].flatMap(({ label, amount }) => (amount === undefined ? [] : { label, value: money(amount) }));

  if (job.status === 'delivered') {
    const unsent = steps.some((step) => !step.refusal);
    return (
      <>
        <EmptyState
          art="party"
          title={t`Job done`}
          message={
            unsent ? t`Your steps are saved on this device, and are sent as soon as they can be.` : undefined
          }
        />
        <SummaryBox lines={lines} total={{ label: t`Fee earned`, value: money(job.fee) }} />
      </>
    );
  }

  const reached = [...job.events, ...marked].map((step) => step.status);
  const hasGoods = reached.includes('picked_up') && !reached.includes('delivered');
  const place = job.stops.at(-2)?.placeName;
  const causes: Partial<Record<NonNullable<Order['endCause']>, string>> = {
    customer: t`The customer cancelled it.`,
    operator: t`An operator cancelled it.`,
    price_not_agreed: t`The price was not agreed.`,
  };
  return (
    <>
      <EmptyState
        art="barrier"
        title={t`This job was cancelled`}
        message={[job.endCause && causes[job.endCause], job.endReason].filter(Boolean).join('\n')}
      />
      {hasGoods && (
        <Banner
          mood="warning"
          title={t`Take the goods back`}
          message={t`If you still have them, return them to ${place}.`}
        />
      )}
      {lines.length > 0 && <SummaryBox lines={lines} />}
    </>
  );
}
