import type { ReactElement } from 'react';
import { Platform, Pressable, Switch } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ label, hint, value, onChange, disabled }: Props): ReactElement {
  const { colors } = useUnistyles().theme;
  return (
    <Row gap="lg">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={disabled ? undefined : () => onChange(!value)}
        style={styles.words}
      >
        <Text>{label}</Text>
        {hint && (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        )}
      </Pressable>
      <Switch
        // Unlike View, Switch does not turn `aria-label` into a name on a phone.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ true: colors.tint, false: colors.muted }}
        thumbColor={colors.knob}
        {...(Platform.OS === 'web' && { activeThumbColor: colors.knob })}
      />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  words: { flex: 1, minHeight: theme.size.touch, justifyContent: 'center' },
}));
