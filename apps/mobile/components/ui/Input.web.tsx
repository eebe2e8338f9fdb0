import type { ComponentProps, ReactElement } from 'react';
import { TextInput } from 'react-native';

export function Input(props: ComponentProps<typeof TextInput>): ReactElement {
  return <TextInput {...props} />;
}
