import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Theme } from '@/styles/theme';

type Space = keyof Theme['space'];

interface ColumnProps extends ViewProps {
  gap?: Space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  center?: boolean;
}

interface RowProps extends Omit<ColumnProps, 'center'> {
  between?: boolean;
  wrap?: boolean;
}

export function Column({ gap = 'sm', grow, center, style, ...rest }: ColumnProps): ReactElement {
  return <View {...rest} style={[styles.gap(gap), grow && styles.grow, center && styles.center, style]} />;
}

export function Row({ gap = 'sm', grow, between, wrap, style, ...rest }: RowProps): ReactElement {
  return (
    <View
      {...rest}
      style={[
        styles.row,
        styles.gap(gap),
        grow && styles.grow,
        between && styles.between,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  gap: (gap: Space) => ({ gap: theme.space[gap] }),
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  center: { alignItems: 'center' },
  between: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
}));
