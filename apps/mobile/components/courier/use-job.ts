import { applyStep, type Order, type Step } from '@errand/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { isRefusal } from '@/api/errors';
import { useOrder } from '@/api/orders';
import { useQueuedSteps, type QueuedStep } from '@/stores/outbox';
import { useUser } from '@/stores/session';

function afterStep(order: Order, queued: QueuedStep): Order {
  const filed = {
    id: queued.key,
    byUserId: order.courierId ?? '',
    at: new Date(queued.queuedAt).toISOString(),
  };
  if (queued.kind === 'claims') {
    const claim = { ...filed, kind: 'receipt', status: 'open', amount: queued.body.amount } as const;
    return { ...order, claims: [...order.claims, claim] };
  }
  if (queued.kind === 'problem' && !queued.body.cantDeliver) {
    const report = { ...filed, kind: 'problem', reason: queued.body.reason } as const;
    return { ...order, problems: [...order.problems, report] };
  }
  // A step that does not apply is already in the order, or is for the server to refuse.
  return applyStep(order, { ...queued.body, kind: queued.kind, at: filed.at } as Step).job ?? order;
}

interface Job {
  query: UseQueryResult<Order>;
  /** The order as it will stand once its waiting steps arrive. */
  job: Order | undefined;
  steps: QueuedStep[];
  /** The courier does not hold it: it was released or reassigned, or was never theirs. */
  left: boolean;
}

export function useJob(id: string): Job {
  const userId = useUser()?.id;
  const query = useOrder(id);
  const steps = useQueuedSteps().filter((step) => step.orderId === id);
  const job = query.data && steps.filter((step) => !step.refusal).reduce(afterStep, query.data);
  const left = isRefusal(query.error, 'not_found') || (job !== undefined && job.courierId !== userId);
  return { query, steps, job, left };
}
