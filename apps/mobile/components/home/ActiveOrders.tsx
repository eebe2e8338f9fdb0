import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useOrders } from '@/api/orders';
import { ActiveOrderCard } from '@/components/shared/order/ActiveOrderCard';
import { QueuedOrders } from '@/components/shared/outbox/QueuedOrders';
import { Button } from '@/components/ui/Button';

/** More would push the services off a small screen. */
const MOST_SHOWN = 2;

export function ActiveOrders(): ReactElement {
  const { t } = useLingui();
  const orders = useOrders('active').data ?? [];
  const count = orders.length;
  return (
    <>
      <QueuedOrders />
      {orders.slice(0, MOST_SHOWN).map((order) => (
        <ActiveOrderCard key={order.id} order={order} />
      ))}
      {count > MOST_SHOWN && (
        <Button
          compact
          variant="quiet"
          label={t`See all ${count} active orders`}
          onPress={() => router.navigate('/orders')}
        />
      )}
    </>
  );
}
