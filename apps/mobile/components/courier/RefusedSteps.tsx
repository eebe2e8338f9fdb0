import type { Order } from '@errand/core';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { statusLabel } from '@/components/shared/order/wording';
import { Banner } from '@/components/ui/Banner';
import { useFormat } from '@/lib/format';
import { removeEntry, type QueuedStep } from '@/stores/outbox';

function stepName(step: QueuedStep, job: Order | undefined): string {
  if (step.kind === 'status') return statusLabel(step.body.status, job?.type);
  return step.kind === 'cash' ? t`Cash taken` : t`Problem report`;
}

function amountOf(step: QueuedStep): number | undefined {
  if (step.kind === 'status') return step.body.goodsActual ?? step.body.collectedAmount;
  return step.kind === 'cash' ? step.body.amount : undefined;
}

export function RefusedSteps({
  steps,
  job,
}: {
  steps: QueuedStep[];
  job: Order | undefined;
}): ReactElement | null {
  const { money } = useFormat();
  const refused = steps.filter((step) => step.refusal);
  if (refused.length === 0) return null;

  const names = refused.map((step) => stepName(step, job)).join(', ');
  const reasons = new Set(refused.map((step) => step.refusal?.message));
  const claims = refused.flatMap((step) => {
    const claimed = amountOf(step);
    if (!claimed) return [];
    const amount = money(claimed);
    return job?.problems.some((problem) => problem.amount === claimed)
      ? t`The operator has your record of ${amount} and will settle it with you.`
      : t`Check the ${amount} under Earnings, and tell the operator if it is missing.`;
  });

  return (
    <Banner
      mood="danger"
      title={t`Not recorded: ${names}`}
      message={[...reasons, ...claims].join('\n')}
      action={{ label: t`Got it`, onPress: () => refused.forEach((step) => removeEntry(step.key)) }}
    />
  );
}
