import type { ReactElement, ReactNode, Ref } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** Struck out: it is shown, and cannot be chosen. */
  struck?: boolean;
  tabIndex?: 0 | -1;
}

export function Chip({ label, onPress, selected, icon, struck, tabIndex }: Props): ReactElement {
  const tone = selected ? 'inverse' : 'text';
  const state = Platform.OS === 'web' ? { 'aria-pressed': selected } : { 'aria-selected': selected };
  return (
    <Tappable {...state} tabIndex={tabIndex} disabled={struck} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="small" tone={tone} numberOfLines={1} style={[styles.label, struck && styles.struck]}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

/** Scrolls sideways, through the screen's side padding to its edges. */
export function ChipRow({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View style={styles.row}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: {
    minHeight: theme.size.touch,
    minWidth: theme.size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.xs,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: theme.colors.border,
  },
  selected: { backgroundColor: theme.colors.text, borderColor: theme.colors.text },
  label: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -theme.space.lg },
  row: { flexDirection: 'row', gap: theme.space.sm, paddingHorizontal: theme.space.lg },
}));
