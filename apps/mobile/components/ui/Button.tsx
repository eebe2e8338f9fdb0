import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { Tone } from '@/styles/tones';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

type Variant = 'primary' | 'outline' | 'quiet' | 'danger';

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  variant?: Variant;
  icon?: IconName;
  busy?: boolean;
  compact?: boolean;
}

const tones: Record<Variant, Tone> = {
  primary: 'onAccent',
  outline: 'text',
  quiet: 'tint',
  danger: 'danger',
};

export function Button({
  label,
  variant = 'primary',
  icon,
  busy,
  compact,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  const tone = tones[variant];
  return (
    <Tappable
      aria-label={label}
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.pill, styles[variant], compact && styles.compact, style]}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={20} tone={tone} />}
      <Text variant={compact ? 'label' : 'strong'} tone={tone} center style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create((theme) => ({
  pill: {
    minHeight: theme.size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.sm,
    paddingHorizontal: theme.space.xl,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.pill,
    borderWidth: 1,
  },
  compact: { minHeight: theme.size.touch, paddingHorizontal: theme.space.lg },
  primary: { backgroundColor: theme.colors.accent, borderColor: theme.colors.accent },
  outline: { borderColor: theme.colors.border },
  quiet: { borderColor: 'transparent' },
  danger: { borderColor: theme.colors.danger },
  label: { flexShrink: 1 },
}));
