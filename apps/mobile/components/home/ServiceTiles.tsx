import { ORDER_TYPES, type OrderType } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SERVICE_ART } from '@/components/tracking/wording';
import { Emoji } from '@/components/ui/Emoji';
import { Column } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Heading, Text } from '@/components/ui/Text';
import { startOrder } from '@/components/wizard/entry';

export function ServiceTiles(): ReactElement {
  const { t } = useLingui();
  const labels: Record<OrderType, string> = {
    gift: t`Send a gift`,
    purchase: t`Buy for me`,
    shop: t`Shop`,
    delivery: t`Deliver`,
    collect: t`Collect cash`,
  };
  return (
    <Column gap="md">
      <Heading>{t`What do you need?`}</Heading>
      <View style={styles.row}>
        {ORDER_TYPES.map((type) => (
          <Tappable key={type} onPress={() => startOrder({ type })} style={styles.tile}>
            <View style={styles.art}>
              <Emoji name={SERVICE_ART[type]} size={44} />
            </View>
            <Text variant="caption" center>
              {labels[type]}
            </Text>
          </Tappable>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', gap: theme.space.sm },
  tile: { flex: 1, minWidth: 0, gap: theme.space.sm },
  art: {
    alignItems: 'center',
    paddingVertical: { xs: theme.space.sm, sm: theme.space.md, md: theme.space.xl },
    borderRadius: theme.radius.box,
    backgroundColor: theme.colors.surface,
  },
}));
