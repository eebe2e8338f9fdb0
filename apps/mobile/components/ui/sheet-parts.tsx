import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from './IconButton';
import { guardSpot } from './tap-guard';
import { Heading } from './Text';

export interface SheetProps {
  open: boolean;
  /** Asks to close. The sheet stays until `open` is false, so its owner can put a question first. */
  onClose: () => void;
  title: string;
  children: ReactNode;
  footer?: ReactNode;
}

export function Scrim({ onClose }: Pick<SheetProps, 'onClose'>): ReactElement {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) => {
        guardSpot(nativeEvent);
        onClose();
      }}
      style={styles.scrim}
    />
  );
}

export function SheetHead({ title, onClose }: Pick<SheetProps, 'title' | 'onClose'>): ReactElement {
  const { t } = useLingui();
  return (
    <View style={styles.head}>
      <Heading style={styles.title}>{title}</Heading>
      <IconButton icon="close" label={t`Close`} onPress={onClose} />
    </View>
  );
}

export function SheetContent({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.content}>{children}</View>;
}

/** With no buttons it is only the room for the home bar. */
export function SheetFoot({ children, homeBar }: { children: ReactNode; homeBar: number }): ReactElement {
  return (
    <View style={styles.foot(homeBar)}>{children && <View style={styles.buttons}>{children}</View>}</View>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: theme.colors.scrim },
  head: { flexDirection: 'row', alignItems: 'center', padding: theme.space.sm, paddingLeft: theme.space.lg },
  title: { flex: 1 },
  content: { paddingHorizontal: theme.space.lg, paddingBottom: theme.space.sm, gap: theme.space.lg },
  foot: (homeBar: number) => ({
    paddingTop: theme.space.sm,
    paddingBottom: homeBar,
    backgroundColor: theme.colors.background,
  }),
  buttons: { paddingHorizontal: theme.space.lg, paddingBottom: theme.space.lg, gap: theme.space.sm },
}));
