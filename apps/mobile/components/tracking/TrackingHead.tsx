import { TIMINGS, type Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { failedHandover } from '@/components/shared/order/attention';
import { isEstimate } from '@/components/shared/order/CostBox';
import { useProgress } from '@/components/shared/order/use-progress';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

import { headlineOf } from './headline';

export function TrackingHead({ order }: { order: Order }): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const progress = useProgress(order);
  const { position, signalLost, leftMs } = progress;
  const { title, detail } = headlineOf(order, progress);
  const arrival =
    position &&
    !signalLost &&
    !failedHandover(order) &&
    format.time(Date.parse(position.at) + position.etaS * 1000);

  return (
    <Column gap="xxs">
      <Row between gap="md">
        <Heading aria-level={1} variant="title" tone={signalLost ? 'warning' : 'text'} style={styles.words}>
          {title}
        </Heading>
        <Text variant="strong">{`${isEstimate(order) ? '≈\u00a0' : ''}${format.money(order.total)}`}</Text>
      </Row>
      <Row between wrap gap="xxs">
        <Text variant="small" tone="muted" style={styles.words}>
          {detail}
        </Text>
        {typeof arrival === 'string' && <Text variant="small" tone="muted">{t`Drop-off ${arrival}`}</Text>}
      </Row>
      {order.status === 'searching' && (
        <View aria-hidden style={styles.track}>
          <View
            style={[styles.left, { width: `${Math.max(0, Math.min(1, leftMs / TIMINGS.searchMs)) * 100}%` }]}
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
