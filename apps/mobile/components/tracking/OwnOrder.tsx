import type { Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { Redirect, router, useLocalSearchParams, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { isRefusal } from '@/api/errors';
import { useOrder } from '@/api/orders';
import { orderPath } from '@/components/shared/order/order-path';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/stores/session';

interface Props {
  /** The page's title until the order is there. */
  title: string;
  children: (order: Order) => ReactElement;
}

/** Loads the order that the address names. Anyone but its customer is sent to their own page for it. */
export function OwnOrder({ title, children }: Props): ReactElement {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOrder(id);
  const user = useUser();
  const order = query.data;

  if (order && user) {
    return order.customerId === user.id ? (
      children(order)
    ) : (
      <Redirect href={orderPath(id, user, order) as Href} />
    );
  }
  return (
    <Screen title={title}>
      {isRefusal(query.error) ? (
        <EmptyState
          art="magnifier"
          title={t`We cannot find this order`}
          message={t`It may belong to another account.`}
          action={{ label: t`See your orders`, onPress: () => router.replace('/orders') }}
        />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
