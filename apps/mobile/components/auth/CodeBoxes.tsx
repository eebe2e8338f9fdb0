import { useLingui } from '@lingui/react/macro';
import type { ReactElement, Ref } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { useUnistyles } from 'react-native-unistyles';

interface Props {
  ref: Ref<OtpInputRef>;
  invalid: boolean;
  onFilled: (code: string) => void;
}

export function CodeBoxes({ ref, invalid, onFilled }: Props): ReactElement {
  const { t } = useLingui();
  const { colors, radius, size, space, type } = useUnistyles().theme;
  return (
    <OtpInput
      ref={ref}
      numberOfDigits={6}
      type="numeric"
      focusColor={colors.text}
      onFilled={onFilled}
      textInputProps={{ 'aria-label': t`Six-digit code` }}
      theme={{
        containerStyle: { gap: space.sm },
        pinCodeContainerStyle: {
          flex: 1,
          height: size.control + space.sm,
          borderRadius: radius.box,
          borderColor: invalid ? colors.danger : colors.border,
        },
        pinCodeTextStyle: { ...type.title, color: colors.text },
      }}
    />
  );
}
