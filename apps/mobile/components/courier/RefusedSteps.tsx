import type { Claim, Order } from '@errand/core';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { statusLabel } from '@/components/shared/order/wording';
import { Banner } from '@/components/ui/Banner';
import { removeEntry, type QueuedStep } from '@/stores/outbox';

import { claimTitle } from './JobRecords';

/** The money or the photo that a step carries. */
function claimIn(step: QueuedStep): Pick<Claim, 'kind' | 'amount' | 'photoId'> | undefined {
  if (step.kind === 'problem') return undefined;
  if (step.kind !== 'status')
    return { kind: step.kind === 'cash' ? 'cash' : 'receipt', amount: step.body.amount };
  const { status, goodsActual, collectedAmount, photoId } = step.body;
  if (goodsActual) return { kind: 'receipt', amount: goodsActual, photoId };
  if (collectedAmount) return { kind: 'collection', amount: collectedAmount, photoId };
  return step.photo && { kind: status === 'picked_up' ? 'pickup' : 'delivery', photoId };
}

function stepName(step: QueuedStep, job: Order | undefined): string {
  const carried = claimIn(step);
  if (carried) return claimTitle(carried);
  return step.kind === 'status' ? statusLabel(step.body.status, job?.type) : t`Problem report`;
}

/** Only the first refusal says so. After a lost reply, the job's own claims do. */
function isKept(step: QueuedStep, job: Order | undefined): boolean {
  const carried = claimIn(step);
  const isIt = ({ kind, amount, photoId }: Claim): boolean =>
    kind === carried?.kind && amount === carried.amount && photoId === carried.photoId;
  return step.refusal?.details?.claimed === true || (job?.claims.some(isIt) ?? false);
}

interface Props {
  steps: QueuedStep[];
  job: Order | undefined;
}

export function RefusedSteps({ steps, job }: Props): ReactElement | null {
  const refused = steps.filter((step) => step.refusal);
  if (refused.length === 0) return null;

  const namesOf = (some: QueuedStep[]): string =>
    [...new Set(some.map((step) => stepName(step, job)))].join(', ');
  const kept = namesOf(refused.filter((step) => isKept(step, job)));
  // Beside a claim, a bare "I have arrived" is no loss.
  const names = namesOf(
    refused.filter((step) => !isKept(step, job) && (!kept || step.kind !== 'status' || step.photo)),
  );
  const lost = names && t`Not recorded: ${names}`;
  const reasons = new Set(refused.map((step) => step.refusal?.message));
  const lines = kept
    ? [...reasons, t`An operator will book or reject it, and you will be told.`, lost]
    : [...reasons];

  return (
    <Banner
      mood={kept ? 'warning' : 'danger'}
      title={kept ? t`Kept as a claim: ${kept}` : lost}
      message={lines.filter(Boolean).join('\n')}
      action={{ label: t`Got it`, onPress: () => refused.forEach((step) => removeEntry(step.key)) }}
    />
  );
}
