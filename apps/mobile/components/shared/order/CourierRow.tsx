import { formatPhone, type Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { toast } from '@/lib/toast';

export function CourierRow({
  courier: { name, vehicle, phone },
}: {
  courier: NonNullable<Order['courier']>;
}): ReactElement {
  const { t } = useLingui();

  function call(number: string): void {
    Linking.openURL(`tel:${number}`).catch(() =>
      toast.error(t`This device cannot make calls.`, { detail: formatPhone(number) }),
    );
  }

  return (
    <Row wrap>
      <Row gap="md" style={styles.who}>
        <View aria-hidden style={styles.initial}>
          <Text variant="strong">{[...name][0]?.toUpperCase()}</Text>
        </View>
        <Column grow gap="xxs">
          <Text>{name}</Text>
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
