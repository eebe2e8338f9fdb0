import type { Order } from '@errand/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Emoji } from '@/components/ui/Emoji';
import { Column, Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { SERVICE_LOOKS } from '@/lib/services';

import { StatusBadge } from './StatusBadge';
import { orderTitle, shortCode } from './wording';

interface Props {
  order: Order;
  /** Replaces opening the order. */
  onPress?: () => void;
}

export function OrderRow({ order, onPress = () => router.push(`/order/${order.id}`) }: Props): ReactElement {
  const { money, dateTime } = useFormat();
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
          <Text>{money(order.total)}</Text>
        </Row>
        <Text variant="small" tone="muted">
          {`${dateTime(order.createdAt)} · ${shortCode(order.id)}`}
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
