import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

/** An order that is still under way, in four steps. */
export function Milestones({ reached }: { reached: number }): ReactElement {
  const { t } = useLingui();
  return (
    <Row role="list" aria-label={t`Timeline`} gap="xs" style={styles.steps}>
      {[t`Ordered`, t`Courier found`, t`On the way`, t`Delivered`].map((label, index) => (
        <Column
          key={label}
          role="listitem"
          aria-current={index === reached ? 'step' : undefined}
          grow
          gap="xs"
        >
          <View style={[styles.bar, index <= reached && styles.reached]} />
          <Text variant="caption" tone={index === reached ? 'text' : 'muted'} center>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  steps: { alignItems: 'flex-start' },
  bar: { height: theme.space.xs, borderRadius: theme.radius.pill, backgroundColor: theme.colors.border },
  reached: { backgroundColor: theme.colors.tint },
}));
