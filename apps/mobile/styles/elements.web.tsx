// On web, metro.config.js puts these in place of Unistyles' own, which work out every class on every render.
import {
  useInsertionEffect,
  type ComponentProps,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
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

interface StyledProps {
  style?: unknown;
  children?: ReactNode;
}

/** Draws an element that has only classes and children, or gives undefined if it cannot. */
type DrawPlain = (className: string, children: ReactNode) => ReactElement | undefined;

// Most elements are plain, and react-native-web's wrappers would triple React's work for them.
// The classes `view` and `text` are its resets, in public/index.html.
const plainView: DrawPlain = (className, children) => <div className={`view ${className}`}>{children}</div>;

const plainText: DrawPlain = (className, children) =>
  typeof children === 'string' ? (
    <div dir="auto" className={`text ${className}`}>
      {children}
    </div>
  ) : undefined;

function isPlain(props: StyledProps): boolean {
  return Object.keys(props).every((name) => name === 'style' || name === 'children');
}

function styled<Props extends StyledProps>(
  Element: ComponentType<Props>,
  drawPlain?: DrawPlain,
): ComponentType<Props> {
  return function Styled(props: Props): ReactElement {
    useInsertionEffect(applyNewRules);
    const style = webStyle(props.style);
    const plain = style.length === 1 && isPlain(props) && drawPlain?.(style[0].className, props.children);
    return plain || <Element {...props} style={style} />;
  };
}

export const KeyboardAvoidingView = styled(NativeKeyboardAvoidingView);
export const ScrollView = styled(NativeScrollView);
export const Text = styled(NativeText, plainText);
export const TextInput = styled(NativeTextInput);
export const View = styled(NativeView, plainView);

export function Pressable({ style, ...rest }: ComponentProps<typeof NativePressable>): ReactElement {
  useInsertionEffect(applyNewRules);
  return (
    <NativePressable
      {...rest}
      style={(state) => webStyle(typeof style === 'function' ? style(state) : style)}
    />
  );
}
