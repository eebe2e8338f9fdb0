import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Tappable } from '@/components/ui/Tappable';

interface Props {
  expanded: boolean;
  onToggle: () => void;
  children: ReactNode;
}

/** The sheet's handle and head. The handle is also a button, for those who cannot drag. */
export function SheetGrip({ expanded, onToggle, children }: Props): ReactElement {
  const { t } = useLingui();
  return (
    <View style={styles.head}>
      {children}
      <Tappable
        aria-label={expanded ? t`Show the map` : t`Show all details`}
        aria-expanded={expanded}
        onPress={onToggle}
        style={styles.grip}
      >
        <View style={styles.bar} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  head: { paddingTop: theme.space.xl, paddingHorizontal: theme.space.lg, paddingBottom: theme.space.md },
  grip: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    height: theme.size.touch,
    alignItems: 'center',
    paddingTop: theme.space.sm,
  },
  bar: {
    width: 36,
    height: theme.space.xs,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.border,
  },
}));
