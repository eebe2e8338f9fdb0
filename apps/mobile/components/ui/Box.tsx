import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** A bordered group. `rows` suits ListRows, which bring their own height. */
export function Box({ rows, style, ...rest }: ViewProps & { rows?: boolean }): ReactElement {
  return <View {...rest} style={[styles.box, rows ? styles.rows : styles.padded, style]} />;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create((theme) => ({
  box: {
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.box,
    paddingHorizontal: theme.space.md,
  },
  padded: { paddingVertical: theme.space.md, gap: theme.space.sm },
  rows: { paddingVertical: theme.space.xs },
  divider: { height: 1, backgroundColor: theme.colors.border },
}));
