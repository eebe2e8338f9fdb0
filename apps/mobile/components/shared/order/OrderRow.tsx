import { hasEnded, parcelsOf, type Order } from '@errand/core';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { windowWords } from '@/components/shared/when/window-words';
import { Emoji } from '@/components/ui/Emoji';
import { Column, Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { SERVICE_LOOKS } from '@/lib/services';
import { useUser } from '@/stores/session';

import { StatusBadge } from './StatusBadge';
import { orderTitle, shortCode } from './wording';

interface Props {
  order: Order;
  /** Replaces opening the order. */
  onPress?: () => void;
}

/** A courier sees their own pay. A collection's price is named, or it would read as the sum collected. */
function priceOf(order: Order, isCourier: boolean, money: (amount: number) => string): string {
  const amount = money(isCourier ? (order.courierPay ?? order.fee) : order.total);
  return isCourier || order.collectAmount !== undefined ? t`Fee ${amount}` : amount;
}

function collectionOf(order: Order, money: (amount: number) => string): string | undefined {
  if (order.collectAmount === undefined) return undefined;
  if (!hasEnded(order.status)) {
    const amount = money(order.collectAmount);
    return t`${amount} to collect`;
  }
  const amount = money(order.settlement?.amount ?? 0);
  return order.settlement ? t`${amount} collected` : t`Nothing collected`;
}

export function OrderRow({ order, onPress = () => router.push(`/order/${order.id}`) }: Props): ReactElement {
  const { money, dateTime } = useFormat();
  const isCourier = useUser()?.id === order.courierId;
  const address = parcelsOf(order)[0]?.placeName;
  const collection = collectionOf(order, money);
  const when = order.deliverAt ? windowWords(order.deliverAt) : dateTime(order.createdAt);
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <View style={styles.art}>
        <Emoji name={SERVICE_LOOKS[order.type].art} size={36} />
      </View>
      <Column grow gap="xs">
        <Row style={styles.head}>
          <Text variant="strong" numberOfLines={2} style={styles.title}>
            {orderTitle(order)}
          </Text>
          <Text>{priceOf(order, isCourier, money)}</Text>
        </Row>
        {collection !== undefined && <Text variant="label">{collection}</Text>}
        {address !== undefined && <Text variant="small">{address}</Text>}
        <Text variant="small" tone="muted">
          {`${when} · ${shortCode(order.id)}`}
        </Text>
        <StatusBadge order={order} />
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: theme.space.md,
    paddingVertical: theme.space.md,
  },
  art: { padding: theme.space.sm, borderRadius: theme.radius.box, backgroundColor: theme.colors.surface },
  head: { alignItems: 'flex-start' },
  title: { flex: 1 },
}));
