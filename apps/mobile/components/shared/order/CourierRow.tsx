import type { Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { call } from '@/lib/call';
import { useFormat } from '@/lib/format';

export function CourierRow({
  courier: { name, vehicle, phone, rating },
}: {
  courier: NonNullable<Order['courier']>;
}): ReactElement {
  const { t } = useLingui();
  const { decimal } = useFormat();
  const stars = rating === undefined ? undefined : decimal(Math.round(rating * 10) / 10);

  return (
    <Row wrap>
      <Row gap="md" style={styles.who}>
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
            {/* The plate is what people look for, so it must not break beside the button. */}
            {phone === undefined ? vehicle : vehicle.replace(' · ', '\n')}
          </Text>
        </Column>
      </Row>
      {phone !== undefined && (
        <Button
          compact
          variant="outline"
          icon="call-outline"
          label={t`Call courier`}
          onPress={() => call(phone)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  who: { flexGrow: 1, flexShrink: 1, flexBasis: 176 },
  initial: {
    width: theme.size.touch,
    height: theme.size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.surface,
  },
}));
