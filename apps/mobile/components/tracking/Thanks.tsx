import type { Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

import { receiverAt } from './names';

export function Thanks({ order }: { order: Order }): ReactElement | null {
  const { t } = useLingui();
  const { time } = useFormat();
  const { thanks, thankedAt } = order;
  if (thanks === undefined) return null;
  const receiver = receiverAt(order);
  return (
    <Column center gap="xs" style={styles.card}>
      <Text variant="note" center>
        {thanks}
      </Text>
      <Text variant="small" center>
        {[t`A thank-you from ${receiver}`, thankedAt && time(thankedAt)].filter(Boolean).join(' · ')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { padding: theme.space.lg, borderRadius: theme.radius.box, backgroundColor: theme.colors.card.rose },
}));
