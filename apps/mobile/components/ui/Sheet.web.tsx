import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { useCovered } from './open-sheets';
import { ReturnFocus } from './ReturnFocus';
import { Scrim, SheetContent, SheetFoot, SheetHead, type SheetProps } from './sheet-parts';
import { Toasts } from './Toasts';

export { Fragment as SheetHost } from 'react';

function OpenSheet({ onClose, title, children, footer }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  // A covered sheet stops being a dialog, but stays in the page.
  const covered = useCovered();
  return (
    <Modal transparent aria-label={title} aria-hidden={covered} onRequestClose={onClose}>
      <View style={styles.stage}>
        <Scrim onClose={onClose} />
        <View style={styles.panel(insets.top)}>
          <SheetHead title={title} onClose={onClose} />
          <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
            <SheetContent>{children}</SheetContent>
          </ScrollView>
          <SheetFoot homeBar={insets.bottom}>{footer}</SheetFoot>
        </View>
      </View>
      <ReturnFocus />
      <Toasts />
    </Modal>
  );
}

/** A dialog that traps the focus, and spares a browser the gesture libraries. */
export function Sheet(props: SheetProps): ReactElement | null {
  return props.open ? <OpenSheet {...props} /> : null;
}

const styles = StyleSheet.create((theme) => ({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  panel: (top: number) => ({
    width: '100%',
    maxWidth: theme.size.content,
    flexShrink: 1,
    marginTop: top + theme.space.xl,
    borderTopLeftRadius: theme.radius.sheet,
    borderTopRightRadius: theme.radius.sheet,
    backgroundColor: theme.colors.background,
  }),
}));
