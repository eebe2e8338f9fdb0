import { useLingui } from '@lingui/react/macro';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from './IconButton';
import { ReturnFocus } from './ReturnFocus';
import { SheetDrag } from './SheetDrag';
import { Heading } from './Text';
import { Toasts } from './Toasts';

interface Props {
  open: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
  footer?: ReactNode;
}

/** Tells a sheet that another lies over it. */
const Cover = createContext<((covered: boolean) => void) | undefined>(undefined);

/** Its content is mounted only while it is open. */
export function Sheet({ open, onClose, title, children, footer }: Props): ReactElement | null {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const [covered, setCovered] = useState(false);
  const coverOuter = use(Cover);
  useEffect(() => {
    if (!open) return;
    coverOuter?.(true);
    return () => coverOuter?.(false);
  }, [open, coverOuter]);
  if (!open) return null;

  const handle = (
    <View style={styles.head}>
      <Heading style={styles.title}>{title}</Heading>
      <IconButton icon="close" label={t`Close`} onPress={onClose} />
    </View>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // On web, focus is trapped only once an animation has ended.
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      // On web a covered sheet stops being a dialog, but stays in the page.
      aria-hidden={Platform.OS === 'web' && covered}
      onRequestClose={onClose}
    >
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={styles.scrim}
      />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.stage}>
        <View style={styles.panel(insets.top)}>
          <SheetDrag handle={handle} onDismiss={onClose}>
            <View style={styles.body(insets.bottom)}>
              <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
                <View style={styles.content}>
                  <Cover value={setCovered}>{children}</Cover>
                </View>
              </ScrollView>
              {footer && <View style={styles.footer}>{footer}</View>}
            </View>
          </SheetDrag>
        </View>
      </KeyboardAvoidingView>
      <ReturnFocus />
      <Toasts position="top" />
    </Modal>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: theme.colors.scrim },
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  panel: (top: number) => ({
    width: '100%',
    maxWidth: theme.size.content,
    flexShrink: 1,
    marginTop: top + theme.space.xl,
  }),
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: theme.space.sm,
    paddingLeft: theme.space.lg,
    borderTopLeftRadius: theme.radius.sheet,
    borderTopRightRadius: theme.radius.sheet,
    backgroundColor: theme.colors.background,
  },
  title: { flex: 1 },
  body: (bottom: number) => ({
    flexShrink: 1,
    paddingBottom: bottom,
    backgroundColor: theme.colors.background,
  }),
  content: { paddingHorizontal: theme.space.lg, paddingBottom: theme.space.lg, gap: theme.space.lg },
  footer: { paddingHorizontal: theme.space.lg, paddingBottom: theme.space.lg, gap: theme.space.sm },
}));
