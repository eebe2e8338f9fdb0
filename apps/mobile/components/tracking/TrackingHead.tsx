import { situationOf, TIMINGS, type Order, type Situation } from '@errand/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { heldStop } from '@/components/shared/order/attention';
import { isEstimate } from '@/components/shared/order/CostBox';
import { useProgress } from '@/components/shared/order/use-progress';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

import { headlineOf } from './headline';

/** Elsewhere the total would be taken for a choice's price or a refund, as it would for a sum collected. */
const PRICED: Situation[] = ['unpaid', 'paying', 'searching', 'fetching', 'price_asked', 'on_its_way'];

/** The length of the wait that the bar under the headline counts down, if one is running. */
function waitMs(order: Order): number | undefined {
  const failure = heldStop(order)?.failure;
  if (failure && !failure.choice) return TIMINGS.decisionMs;
  return order.status === 'searching' && !order.deliverAt ? TIMINGS.searchMs : undefined;
}

export function TrackingHead({ order }: { order: Order }): ReactElement {
  const { money } = useFormat();
  const progress = useProgress(order);
  const { title, detail, arrival, worrying } = headlineOf(order, progress);
  const wait = waitMs(order);
  const showsTotal = PRICED.includes(situationOf(order)) && !order.collectAmount;

  return (
    <Column gap="xxs">
      <Row between gap="md">
        <Heading
          aria-level={1}
          numberOfLines={2}
          variant="title"
          tone={worrying ? 'warning' : 'text'}
          style={styles.words}
        >
          {title}
        </Heading>
        {showsTotal && (
          <Text variant="strong">{`${isEstimate(order) ? '≈\u00a0' : ''}${money(order.total)}`}</Text>
        )}
      </Row>
      <Row between wrap gap="xxs">
        <Text variant="small" tone="muted" style={styles.words}>
          {detail}
        </Text>
        {arrival !== undefined && <Text variant="label">{arrival}</Text>}
      </Row>
      {wait !== undefined && (
        <View aria-hidden style={styles.track}>
          <View
            style={[styles.left, { width: `${Math.max(0, Math.min(1, progress.leftMs / wait)) * 100}%` }]}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  words: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  track: {
    height: theme.space.xs,
    marginTop: theme.space.sm,
    overflow: 'hidden',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.border,
  },
  left: { height: '100%', backgroundColor: theme.colors.tint },
}));
