import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useEffect, useState, type ComponentType, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { withUnistyles } from 'react-native-unistyles';

type Props = TextInputProps & { ref?: Ref<TextInput> };

const LiftingInput = withUnistyles(BottomSheetTextInput) as ComponentType<Props>;

/**
 * A value from outside a sheet comes through its portal a render late. React Native would put the old text back
 * meanwhile, which moves the caret and breaks a half-typed Vietnamese letter. So what was typed stands until then.
 */
function SheetInput({ value, onChangeText, ...rest }: Props): ReactElement {
  const [typed, setTyped] = useState<string>();
  useEffect(() => {
    if (typed === undefined) return;
    const timer = setTimeout(() => setTyped(undefined));
    return () => clearTimeout(timer);
  }, [typed]);
  return (
    <LiftingInput
      {...rest}
      value={value === undefined ? undefined : (typed ?? value)}
      onChangeText={(text) => {
        setTyped(text);
        onChangeText?.(text);
      }}
    />
  );
}

/** A text input that lifts the sheet that it is in, if any, above the keyboard. */
export function Input(props: Props): ReactElement {
  const inSheet = useBottomSheetInternal(true) !== null;
  return inSheet ? <SheetInput {...props} /> : <TextInput {...props} />;
}
