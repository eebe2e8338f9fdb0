import type { Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { call } from '@/lib/call';
import { useFormat } from '@/lib/format';

export function CourierRow({
  courier: { name, vehicle, phone, rating },
  children,
}: {
  courier: NonNullable<Order['courier']>;
  /** Other ways to reach the courier, beside the call. */
  children?: ReactNode;
}): ReactElement {
  const { t } = useLingui();
  const { decimal } = useFormat();
  const stars = rating === undefined ? undefined : decimal(Math.round(rating * 10) / 10);

  return (
    <Column gap="xs">
      <Row gap="md">
        <View aria-hidden style={styles.initial}>
          <Text variant="strong">{[...name][0]?.toUpperCase()}</Text>
        </View>
        <Column grow gap="xxs">
          <Row wrap>
            <Text>{name}</Text>
            {stars !== undefined && (
              <Text
                variant="label"
                role="img"
                aria-label={t`Rated ${stars} out of 5`}
              >{`★\u00a0${stars}`}</Text>
            )}
          </Row>
          <Text variant="small" tone="muted">
            {vehicle}
          </Text>
        </Column>
      </Row>
      <Row wrap>
        {phone !== undefined && (
          <Chip icon="call-outline" label={t`Call courier`} onPress={() => call(phone)} />
        )}
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  initial: {
    width: theme.size.touch,
    height: theme.size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.surface,
  },
}));
