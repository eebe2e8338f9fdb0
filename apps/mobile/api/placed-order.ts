import type { Order } from '@errand/core';

import { changeEntry, useOutbox } from '@/stores/outbox';

import { api } from './client';

/** The order that a key has placed, if any send of it arrived. */
export function placedOrder(key: string): Promise<Order | null> {
  return api.get<Order | null>('/me/placed-order', { params: { key } });
}

/** A list of orders may hold a queued one whose reply was lost, which must not be shown twice. */
export async function markArrivedOrders(): Promise<void> {
  const unknown = useOutbox
    .getState()
    .entries.filter((entry) => entry.kind === 'order' && !entry.refusal && !entry.asking && !entry.arrived);
  await Promise.all(
    unknown.map(async ({ key }) => {
      if (await placedOrder(key)) changeEntry(key, (entry) => ({ ...entry, arrived: true }));
    }),
  );
}
