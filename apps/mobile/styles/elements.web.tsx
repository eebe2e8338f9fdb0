// On web, metro.config.js puts these in place of Unistyles' own, which work out every class on every render.
import { useInsertionEffect, type ComponentProps, type ComponentType, type ReactElement } from 'react';
import {
  KeyboardAvoidingView as NativeKeyboardAvoidingView,
  Pressable as NativePressable,
  ScrollView as NativeScrollView,
  Text as NativeText,
  TextInput as NativeTextInput,
  View as NativeView,
} from 'react-native';

import { webStyle } from './classes.web';
import { applyNewRules } from './rules.web';

function styled<Props extends { style?: unknown }>(Element: ComponentType<Props>): ComponentType<Props> {
  return function Styled(props: Props): ReactElement {
    useInsertionEffect(applyNewRules);
    return <Element {...props} style={webStyle(props.style)} />;
  };
}

export const KeyboardAvoidingView = styled(NativeKeyboardAvoidingView);
export const ScrollView = styled(NativeScrollView);
export const Text = styled(NativeText);
export const TextInput = styled(NativeTextInput);
export const View = styled(NativeView);

export function Pressable({ style, ...rest }: ComponentProps<typeof NativePressable>): ReactElement {
  useInsertionEffect(applyNewRules);
  return (
    <NativePressable
      {...rest}
      style={(state) => webStyle(typeof style === 'function' ? style(state) : style)}
    />
  );
}
