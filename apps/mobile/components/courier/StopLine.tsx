import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface Props {
  /** The stop's number on the map. */
  seq: number;
  title: string;
  detail?: string;
}

export function StopLine({ seq, title, detail }: Props): ReactElement {
  return (
    <Row gap="md">
      <View style={styles.number}>
        <Text variant="label" tone="inverse">
          {seq}
        </Text>
      </View>
      <Column grow gap="xxs">
        <Text>{title}</Text>
        {Boolean(detail) && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  number: {
    minWidth: theme.space.xl,
    minHeight: theme.space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.text,
  },
}));
