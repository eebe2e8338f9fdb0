import type { UserEvent } from '@errand/core';
import type { QueryKey } from '@tanstack/react-query';

import { keys } from '@/api/keys';
import { fetchMessages } from '@/api/messages';
import { fetchOrder, refreshOrder } from '@/api/orders';
import { queryClient } from '@/api/query-client';

/** Beyond this many changed orders, as after weeks away, it is cheaper to refresh only what is on screen. */
const MOST_ORDERS_FETCHED = 20;

const STALE_AFTER: Partial<Record<UserEvent['kind'], QueryKey[]>> = {
  // Cash that is collected at a stop shows in the customer's wallet.
  status: [keys.courier, keys.wallet],
  job: [keys.courier],
  stop: [keys.courier, keys.wallet],
  decision: [keys.courier],
  changed: [keys.courier, keys.operator],
  earnings: [keys.courier],
  wallet: [keys.wallet],
  due: [keys.wallet],
  due_paid: [keys.wallet],
  settlement: [keys.wallet],
  payment_failed: [keys.wallet],
  withdrawal_paid: [keys.wallet],
  bank: [keys.operator],
  problem: [keys.operator],
  role: [keys.me, keys.orders, keys.courier],
  application_declined: [keys.me],
};

/** Resolves once the orders that the events name are fresh, so that a notice never runs ahead of its screen. */
export async function refreshAfter(events: UserEvent[]): Promise<void> {
  for (const queryKey of new Set(events.flatMap(({ kind }) => STALE_AFTER[kind] ?? []))) {
    void queryClient.invalidateQueries({ queryKey });
  }
  // A job that is only on offer cannot be read yet.
  const ids = new Set(events.flatMap(({ kind, orderId }) => (orderId && kind !== 'job' ? [orderId] : [])));
  const written = new Set(
    events.flatMap(({ kind, orderId }) => (orderId && kind === 'message' ? [orderId] : [])),
  );
  const conversations = Promise.all([...written].map(fetchMessages));
  if (ids.size > MOST_ORDERS_FETCHED) await queryClient.invalidateQueries({ queryKey: keys.orders });
  // After a failure, whatever shows the order tries again by itself, or says why it cannot.
  else await Promise.all([...ids].map((id) => fetchOrder(id).catch(() => void refreshOrder(id))));
  await conversations;
  if (events.some(({ kind }) => kind === 'role'))
    await queryClient.refetchQueries({ queryKey: keys.me }, { cancelRefetch: false });
}

export function refreshEverything(): void {
  for (const queryKey of [
    keys.me,
    keys.orders,
    keys.conversations,
    keys.wallet,
    keys.courier,
    keys.operator,
  ]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
