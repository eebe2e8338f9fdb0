import type { Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useOrders } from '@/api/orders';
import { ActiveOrderCard } from '@/components/shared/order/ActiveOrderCard';
import { QueuedOrders } from '@/components/shared/outbox/QueuedOrders';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { Heading } from '@/components/ui/Text';

/** More would push the services off a small screen. */
const MOST_SHOWN = 2;

function Cards({ orders, seeAll }: { orders: Order[]; seeAll: string }): ReactElement {
  return (
    <>
      {orders.slice(0, MOST_SHOWN).map((order) => (
        <ActiveOrderCard key={order.id} order={order} />
      ))}
      {orders.length > MOST_SHOWN && (
        <Button compact variant="quiet" label={seeAll} onPress={() => router.navigate('/orders')} />
      )}
    </>
  );
}

export function ActiveOrders(): ReactElement {
  const { t } = useLingui();
  const orders = useOrders('active').data ?? [];
  const count = orders.length;
  return (
    <>
      <QueuedOrders />
      <Cards
        orders={orders.filter(({ status }) => status !== 'scheduled')}
        seeAll={t`See all ${count} active orders`}
      />
    </>
  );
}

/** Soonest first, after those that still wait for an address. They have their own place, so that none hides a ride under way. */
export function ScheduledOrders(): ReactElement | null {
  const { t } = useLingui();
  const orders = (useOrders('active').data ?? [])
    .filter(({ status }) => status === 'scheduled')
    .sort(({ deliverAt: one = '' }, { deliverAt: other = '' }) => one.localeCompare(other));
  const count = orders.length;
  if (count === 0) return null;
  return (
    <Column gap="md">
      <Heading>{t`Coming up`}</Heading>
      <Cards orders={orders} seeAll={t`See all ${count} scheduled orders`} />
    </Column>
  );
}
