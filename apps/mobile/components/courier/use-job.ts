import { COURIER_STATUSES, isOnTheRoad, type Order, type OrderStatus } from '@errand/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { useOrder } from '@/api/orders';
import { failedHandover } from '@/components/shared/order/attention';
import { useQueuedSteps, type QueuedStep } from '@/stores/outbox';

const progressOf = (status: OrderStatus): number => COURIER_STATUSES.findIndex((step) => step === status);

function afterStep(order: Order, step: QueuedStep): Order {
  const at = new Date(step.queuedAt).toISOString();
  if (!isOnTheRoad(order.status)) return order;
  if (step.kind === 'cash') return { ...order, cashTakenAt: order.cashTakenAt ?? at };
  if (step.kind === 'problem') {
    const kind = step.body.cantDeliver ? 'cant_deliver' : 'problem';
    const problem = {
      id: step.key,
      kind,
      byUserId: order.courierId ?? '',
      reason: step.body.reason,
      at,
    } as const;
    return { ...order, problems: [...order.problems, problem] };
  }
  // The cached order can be behind the step before this one, or already past this one.
  const { status, goodsActual } = step.body;
  if (progressOf(status) <= progressOf(order.status)) return order;
  return {
    ...order,
    status,
    ...(goodsActual !== undefined && { goodsActual, total: order.fee + goodsActual }),
  };
}

/** The order as it will stand once its waiting steps arrive. */
function withQueuedSteps(order: Order, steps: QueuedStep[]): Order {
  return steps.filter((step) => !step.refusal).reduce(afterStep, order);
}

interface Job {
  query: UseQueryResult<Order>;
  job: Order | undefined;
  steps: QueuedStep[];
}

export function useJob(id: string): Job {
  const query = useOrder(id);
  const steps = useQueuedSteps().filter((step) => step.orderId === id);
  return { query, steps, job: query.data && withQueuedSteps(query.data, steps) };
}

/** The courier said that they cannot deliver, and the operator has not answered. */
export function isTakingBack(job: Order): boolean {
  return failedHandover(job) !== undefined;
}
