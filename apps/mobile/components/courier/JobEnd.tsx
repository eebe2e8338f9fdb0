import { cashDueAt, parcelsOf, type Order } from '@errand/core';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { MessagesButton } from '@/components/shared/messages/MessagesButton';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Stack';
import { SummaryBox } from '@/components/ui/SummaryBox';
import { useFormat } from '@/lib/format';
import type { QueuedStep } from '@/stores/outbox';

/** Why a job was cancelled. */
export function endWords({ endCause, endReason }: Order): string {
  const causes: Partial<Record<NonNullable<Order['endCause']>, string>> = {
    customer: t`The customer cancelled it.`,
    operator: t`An operator cancelled it.`,
    price_not_agreed: t`The price was not agreed.`,
    sold_out: t`The shop is sold out.`,
  };
  return [endCause && causes[endCause], endReason].filter(Boolean).join('\n');
}

function Outcome({ job, unsent }: { job: Order; unsent: boolean }): ReactElement {
  const saved = unsent && t`Your steps are saved on this device, and are sent as soon as they can be.`;
  const wentBack = job.stops.some(({ kind, state }) => kind === 'return' && state === 'done');
  const back = wentBack && t`The goods are back.`;
  const lines = (...said: (string | false)[]): string => said.filter(Boolean).join('\n');
  if (job.status === 'cancelled')
    return (
      <EmptyState
        art="barrier"
        title={t`This job was cancelled`}
        message={lines(endWords(job), back, saved)}
      />
    );

  const parcels = parcelsOf(job);
  const [done, count] = [parcels.filter(({ state }) => state === 'done').length, parcels.length];
  const some = done === 0 ? t`Nothing was handed over.` : t`${done} of ${count} drop-offs were made.`;
  return (
    <EmptyState
      art={done > 0 ? 'party' : 'package'}
      title={t`Job done`}
      message={lines(done < count && some, back, saved)}
    />
  );
}

/** Goods that a cancelled job leaves on the bike with no stop to bring them to. */
function GoodsInHand({ job, steps }: { job: Order; steps: QueuedStep[] }): ReactElement | null {
  if (job.goodsFate === 'write_off' || job.goodsFate === 'customer')
    return <Banner title={t`You need not bring the goods back`} />;
  if (job.goodsFate === 'courier')
    return <Banner mood="warning" title={t`The goods did not come back, and are charged to you`} />;
  const late = steps.flatMap((step) => (step.kind === 'status' && step.refusal ? step.body : []));
  const loaded = late.find(({ status }) => status === 'picked_up');
  const place = job.stops.find(
    ({ id, tasks }) => id === (loaded?.stopId ?? id) && tasks.includes('load'),
  )?.placeName;
  if (!loaded || !place || late.some(({ status }) => status === 'delivered')) return null;
  return (
    <Banner
      mood="warning"
      title={t`Take the goods back`}
      message={t`If you still have them, return them to ${place}.`}
    />
  );
}

export function JobEnd({ job, steps }: { job: Order; steps: QueuedStep[] }): ReactElement {
  const { money } = useFormat();
  const sum = (amounts: number[]): number => amounts.reduce((total, amount) => total + amount, 0);
  const lines = [
    {
      label: t`Cash taken`,
      amount: sum(job.stops.map((stop) => (stop.cashTakenAt ? cashDueAt(job, stop) : 0))),
    },
    { label: t`Goods paid for`, amount: job.goodsActual },
    {
      label: t`Collected, to hand to the operator`,
      amount: sum(job.stops.map((stop) => stop.collectedAmount ?? 0)),
    },
    { label: t`Tip`, amount: job.tip },
  ].flatMap(({ label, amount }) => (amount ? { label, value: money(amount) } : []));
  const earned = job.courierPay ? { label: t`Fee earned`, value: money(job.courierPay) } : undefined;

  return (
    <>
      <Outcome job={job} unsent={steps.some((step) => !step.refusal)} />
      <Column center>
        <MessagesButton order={job} />
      </Column>
      <GoodsInHand job={job} steps={steps} />
      {(earned || lines.length > 0) && <SummaryBox lines={lines} total={earned} />}
    </>
  );
}
