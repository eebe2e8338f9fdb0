import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { haptics } from '@/lib/haptics';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  /** What is being counted, for screen readers. */
  name: string;
  value: number;
  onChange: (value: number) => void;
  /** At 0, the last step down is drawn as a bin. */
  min?: number;
  max: number;
}

export function Stepper({ name, value, onChange, min = 0, max }: Props): ReactElement {
  const { t } = useLingui();
  const removes = min === 0 && value === 1;

  function step(by: number): void {
    haptics.tap();
    onChange(value + by);
  }

  return (
    <View style={styles.pill}>
      <IconButton
        icon={removes ? 'trash-outline' : 'remove'}
        label={removes ? t`Remove ${name}` : t`One less ${name}`}
        tone="onAccent"
        repeats={!removes}
        disabled={value <= min}
        onPress={() => step(-1)}
      />
      <Text variant="strong" tone="onAccent" aria-live="polite">
        {value}
      </Text>
      <IconButton
        icon="add"
        label={t`One more ${name}`}
        tone="onAccent"
        repeats
        disabled={value >= max}
        onPress={() => step(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.accent,
  },
}));
