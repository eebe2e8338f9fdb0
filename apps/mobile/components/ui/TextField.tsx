import { useId, useState, type ReactElement, type Ref } from 'react';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { FieldError } from './FieldError';
import { Input } from './Input';
import { Column } from './Stack';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string | null;
  /** A unit shown after the text, such as ₫ or kg. */
  suffix?: string;
  counter?: { count: number; limit: number };
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  suffix,
  counter,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const { theme } = useUnistyles();
  const [focused, setFocused] = useState(false);
  const helpId = useId();
  const help = error || hint;

  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <View style={[styles.frame, focused && styles.focused, Boolean(error) && styles.invalid]}>
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={help ? helpId : undefined}
          accessibilityHint={help}
          placeholderTextColor={theme.colors.muted}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {suffix && (
          <Text tone="muted" style={styles.suffix}>
            {suffix}
          </Text>
        )}
      </View>
      {Boolean(help || counter) && (
        <View style={styles.foot}>
          <Column grow>
            <FieldError id={helpId} message={error} />
            {!error && Boolean(hint) && (
              <Text id={helpId} variant="small" tone="muted">
                {hint}
              </Text>
            )}
          </Column>
          {counter && (
            <Text variant="small" tone={counter.count > counter.limit ? 'danger' : 'muted'}>
              {`${counter.count} / ${counter.limit}`}
            </Text>
          )}
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.box,
  },
  focused: { borderColor: theme.colors.text },
  invalid: { borderColor: theme.colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.size.control,
    padding: theme.space.md,
    fontSize: theme.type.body.fontSize,
    color: theme.colors.text,
    _web: { outlineStyle: 'none' },
  },
  multiline: { minHeight: theme.size.control * 2, textAlignVertical: 'top' },
  suffix: { paddingRight: theme.space.md },
  foot: { flexDirection: 'row', gap: theme.space.sm },
}));
