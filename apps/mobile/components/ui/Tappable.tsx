import type { KeyboardEvent, ReactElement } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a button to screen readers, dimmed while pressed or disabled. */
export function Tappable({
  role = 'button',
  style,
  onPress,
  disabled,
  ...rest
}: TappableProps): ReactElement {
  // react-native-web answers the space bar on buttons only.
  function pressOnSpace(event: KeyboardEvent): void {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress();
  }
  const needsSpace = Platform.OS === 'web' && (role === 'radio' || role === 'checkbox' || role === 'tab');

  return (
    <Pressable
      {...rest}
      {...(needsSpace && { onKeyDown: pressOnSpace })}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  pressed: { opacity: theme.opacity.pressed },
  disabled: { opacity: theme.opacity.disabled },
}));
