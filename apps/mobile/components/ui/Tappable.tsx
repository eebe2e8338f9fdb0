import type { KeyboardEvent, ReactElement } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { guardSpot } from './tap-guard';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** For a control that is meant to be tapped quickly again, such as a stepper's. Others take a double tap as one. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a button to screen readers, dimmed while pressed or disabled. */
export function Tappable({
  role = 'button',
  style,
  onPress,
  repeats,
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
      onPress={(event) => {
        if (!repeats && event) guardSpot(event.nativeEvent);
        onPress();
      }}
      style={({ pressed }) => [
        style,
        Platform.OS === 'web' ? styles.dimsItself : pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  // A second class for the pressed state would make Unistyles rewrite its whole style sheet under the finger.
  dimsItself: { _web: { _active: { opacity: theme.opacity.pressed } } },
  pressed: { opacity: theme.opacity.pressed },
  disabled: { opacity: theme.opacity.disabled, _web: { _active: { opacity: theme.opacity.disabled } } },
}));
