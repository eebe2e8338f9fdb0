import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { Portal, PortalProvider } from '@gorhom/portal';
import { createContext, use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { useAnySheetOpen, useCovered } from './open-sheets';
import { Scrim, SheetContent, SheetFoot, SheetHead, type SheetProps } from './sheet-parts';

// The library takes its handle and footer as components, which must keep their identity, so their props come this way.
const Current = createContext<SheetProps | null>(null);

/** In place of the library's own, which screen readers announce in English. */
function Ground(): ReactElement {
  return <View pointerEvents="none" style={styles.ground} />;
}

function Handle(): ReactElement {
  const { title, onClose } = use(Current)!;
  return <SheetHead title={title} onClose={onClose} />;
}

function Footer(position: BottomSheetFooterProps): ReactElement {
  const { footer } = use(Current)!;
  const { bottom } = useSafeAreaInsets();
  return (
    <BottomSheetFooter {...position}>
      <SheetFoot homeBar={bottom}>{footer}</SheetFoot>
    </BottomSheetFooter>
  );
}

function OpenSheet(props: SheetProps): ReactElement {
  const { onClose, children } = props;
  const { space } = useUnistyles().theme;
  const { top } = useSafeAreaInsets();
  const covered = useCovered();
  const sheet = useRef<BottomSheet>(null);

  useEffect(() => {
    if (covered) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => listener.remove();
  }, [covered, onClose]);

  function draggedAway(): void {
    onClose();
    // It comes back unless its owner takes it away.
    sheet.current?.expand();
  }

  return (
    <View aria-hidden={covered} style={styles.stage}>
      <Scrim onClose={onClose} />
      <View pointerEvents="box-none" style={styles.column}>
        <Current value={props}>
          <BottomSheet
            ref={sheet}
            topInset={top + space.xl}
            enablePanDownToClose
            // Only the head drags, which leaves a map or a row of chips in the sheet its own gestures.
            enableContentPanningGesture={false}
            keyboardBlurBehavior="restore"
            // Otherwise a screen reader takes the whole sheet for one control.
            accessible={false}
            handleComponent={Handle}
            footerComponent={Footer}
            backgroundComponent={Ground}
            onClose={draggedAway}
          >
            <BottomSheetScrollView enableFooterMarginAdjustment keyboardShouldPersistTaps="handled">
              <SheetContent>{children}</SheetContent>
            </BottomSheetScrollView>
          </BottomSheet>
        </Current>
      </View>
    </View>
  );
}

/** The keyboard of a field under a new sheet would cover it. This runs before the sheet's own fields exist. */
function PutKeyboardAway(): null {
  useEffect(() => Keyboard.dismiss(), []);
  return null;
}

/**
 * Its content is mounted only while it is open, under `SheetHost`: it sees the app's contexts, not its screen's.
 * It is no Modal, because iOS cannot dismiss one while a browser, a picker or another Modal lies over it.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  if (!props.open) return null;
  return (
    <>
      <PutKeyboardAway />
      <Portal>
        <OpenSheet {...props} />
      </Portal>
    </>
  );
}

/** Draws open sheets over its children. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const covered = useAnySheetOpen();
  return (
    <PortalProvider>
      <View collapsable={false} aria-hidden={covered} style={styles.fill}>
        {children}
      </View>
    </PortalProvider>
  );
}

const styles = StyleSheet.create((theme) => ({
  fill: { flex: 1 },
  ground: {
    position: 'absolute',
    inset: 0,
    borderRadius: theme.radius.sheet,
    backgroundColor: theme.colors.background,
  },
  stage: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: theme.size.content },
}));
