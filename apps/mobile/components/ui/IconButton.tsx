import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { Tone } from '@/styles/tones';

import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  tone?: Tone;
  /** Gives it a ground of its own, for use over a map or a picture. */
  floating?: boolean;
}

export function IconButton({ icon, label, tone, floating, style, ...rest }: Props): ReactElement {
  return (
    <Tappable {...rest} aria-label={label} style={[styles.round, floating && styles.floating, style]}>
      <Icon name={icon} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create((theme) => ({
  round: {
    width: theme.size.touch,
    height: theme.size.touch,
    borderRadius: theme.radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { backgroundColor: theme.colors.background, borderWidth: 1, borderColor: theme.colors.border },
}));
