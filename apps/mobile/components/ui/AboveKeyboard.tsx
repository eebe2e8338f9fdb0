import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform } from 'react-native';

const fill = { flex: 1 };

/** Fills its parent, less what the keyboard covers. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return (
    // Android places a closed keyboard at the window's height less its bars. Edge to edge, that would leave a gap.
    <KeyboardAvoidingView behavior="padding" enabled={shown || Platform.OS !== 'android'} style={fill}>
      {children}
    </KeyboardAvoidingView>
  );
}
