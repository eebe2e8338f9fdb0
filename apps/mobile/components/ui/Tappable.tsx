import type { KeyboardEvent, ReactElement } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { themes } from '@/styles/theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

// Plain objects: on web, a sheet's style would add a rule, and restyle the page, under the finger.
const PRESSED = { opacity: themes.light.opacity.pressed };
const DISABLED = { opacity: themes.light.opacity.disabled };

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
      style={({ pressed }) => [style, pressed && PRESSED, disabled && DISABLED]}
    />
  );
}
