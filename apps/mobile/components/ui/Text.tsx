import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Theme } from '@/styles/theme';
import { toneColor, type Tone } from '@/styles/tones';

type Variant = keyof Theme['type'];

interface Props extends TextProps {
  variant?: Variant;
  tone?: Tone;
  center?: boolean;
}

export function Text({ variant = 'body', tone = 'text', center, style, ...rest }: Props): ReactElement {
  return <NativeText {...rest} style={[styles.text(variant, tone), center && styles.center, style]} />;
}

/** A section title that screen readers can jump to. */
export function Heading({ variant = 'heading', ...rest }: Props): ReactElement {
  return <Text role="heading" aria-level={2} variant={variant} {...rest} />;
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: Variant, tone: Tone) => ({ ...theme.type[variant], color: toneColor(theme, tone) }),
  center: { textAlign: 'center' },
}));
