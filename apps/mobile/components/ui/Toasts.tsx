import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from './Icon';
import { useAnySheetOpen } from './open-sheets';
import { Column } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Clears a tab bar or a footer's button. */
const BOTTOM_CLEARANCE = 88;
/** Clears Back and the rest of a header, and the Close button of the tallest sheet. */
const TOP_CLEARANCE = 76;

function Message({
  type,
  text1,
  text2,
  isVisible,
  hide,
  props,
}: ToastConfigParams<{ onPress?: () => void; news?: boolean }>): ReactElement {
  function open(): void {
    hide();
    props.onPress?.();
  }
  const content = (
    <View style={styles.toast}>
      <Icon
        name={type === 'error' ? 'alert-circle' : props.news ? 'notifications' : 'checkmark-circle'}
        tone="inverse"
      />
      <Column grow gap="xxs">
        <Text variant="label" tone="inverse">
          {text1}
        </Text>
        {Boolean(text2) && (
          <Text variant="small" tone="inverse">
            {text2}
          </Text>
        )}
      </Column>
      {props.onPress && <Icon name="chevron-forward" size={18} tone="inverse" />}
    </View>
  );
  // A toast that leads nowhere lets taps through to what it covers.
  return (
    <View
      role="status"
      aria-live="polite"
      pointerEvents={props.onPress ? 'box-none' : 'none'}
      style={styles.holder}
    >
      {isVisible && (props.onPress ? <Tappable onPress={open}>{content}</Tappable> : content)}
    </View>
  );
}

const config: ToastConfig = {
  success: (params) => <Message {...params} />,
  error: (params) => <Message {...params} />,
};

export function Toasts(): ReactElement {
  const position = useAnySheetOpen() ? 'top' : 'bottom';
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      position={position}
      topOffset={top + TOP_CLEARANCE}
      bottomOffset={bottom + BOTTOM_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  holder: { width: '100%', maxWidth: theme.size.content, paddingHorizontal: theme.space.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    padding: theme.space.md,
    borderRadius: theme.radius.box,
    backgroundColor: theme.colors.text,
  },
}));
