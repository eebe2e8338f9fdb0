import { hasEnded, LIMITS, type Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useOrders } from '@/api/orders';
import { orderAgain } from '@/components/shared/draft/entry';
import { orderPath } from '@/components/shared/order/order-path';
import { OrderRow } from '@/components/shared/order/OrderRow';
import { QueuedOrders } from '@/components/shared/outbox/QueuedOrders';
import { Divider } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { useQueuedOrders } from '@/stores/outbox';
import { useUser } from '@/stores/session';

function Entry({ order }: { order: Order }): ReactElement {
  const { t } = useLingui();
  const user = useUser();
  const mayRepeat = user?.role === 'customer' && order.customerId === user.id && hasEnded(order.status);
  return (
    <Column gap="xxs">
      <OrderRow order={order} onPress={() => user && router.push(orderPath(order.id, user, order))} />
      {mayRepeat && (
        <Button
          compact
          variant="outline"
          icon="refresh"
          label={t`Order again`}
          onPress={() => orderAgain(order)}
          style={styles.again}
        />
      )}
      <Divider />
    </Column>
  );
}

function Group({
  title,
  note,
  orders,
}: {
  title: string;
  note?: string;
  orders: Order[];
}): ReactElement | null {
  if (orders.length === 0) return null;
  return (
    <Column gap="xxs">
      <Row between>
        <Heading>{title}</Heading>
        <Text variant="small" tone="muted">
          {note}
        </Text>
      </Row>
      {orders.map((order) => (
        <Entry key={order.id} order={order} />
      ))}
    </Column>
  );
}

function NoOrders(): ReactElement {
  const { t } = useLingui();
  const home = (): void => router.navigate('/');
  const role = useUser()?.role;
  if (role === 'courier')
    return (
      <EmptyState
        art="scooter"
        title={t`No jobs yet`}
        message={t`Go online to see the jobs near you.`}
        action={{ label: t`Go to Home`, onPress: home }}
      />
    );
  return (
    <EmptyState
      art="receipt"
      title={t`No orders yet`}
      message={t`Send a gift or a parcel, and follow it here.`}
      action={{ label: t`Choose a service`, onPress: home }}
    />
  );
}

export function OrdersScreen(): ReactElement {
  const { t } = useLingui();
  const active = useOrders('active');
  const past = useOrders('past');
  const queued = useQueuedOrders().length;
  const isCustomer = useUser()?.role === 'customer';
  const open = active.data ?? [];
  const scheduled = open
    .filter(({ status }) => status === 'scheduled')
    .sort((a, b) => (a.deliverAt ?? '').localeCompare(b.deliverAt ?? ''));
  const count = open.length;
  const limit = LIMITS.activeOrders;

  const header = (
    <>
      <QueuedOrders />
      {past.data && <QueryView query={active}>{() => null}</QueryView>}
      <Group title={t`Waiting for payment`} orders={open.filter(({ status }) => status === 'draft')} />
      <Group
        title={t`Active`}
        note={isCustomer ? t`${count} of ${limit} in use` : undefined}
        orders={open.filter(({ status }) => status !== 'draft' && status !== 'scheduled')}
      />
      <Group title={t`Scheduled`} orders={scheduled} />
      {Boolean(past.data?.length) && <Heading style={styles.past}>{t`Past`}</Heading>}
    </>
  );

  return (
    <Screen scroll={false} title={t`Orders`}>
      <PagedList
        query={past}
        onRefresh={active.refetch}
        header={header}
        keyOf={(order) => order.id}
        renderItem={(order) => <Entry order={order} />}
        empty={active.data?.length === 0 && queued === 0 && <NoOrders />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  again: { alignSelf: 'flex-end', marginBottom: theme.space.md },
  past: { marginBottom: -theme.space.md },
}));
