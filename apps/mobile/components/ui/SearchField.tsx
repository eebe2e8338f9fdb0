import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { View, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** Shown as the placeholder, and read out as the field's name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: Props): ReactElement {
  const { t } = useLingui();
  const { theme } = useUnistyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.pill, focused && styles.focused]}>
      <Icon name="search" size={20} tone="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={theme.colors.muted}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          tone="muted"
          label={t`Clear search`}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    paddingLeft: theme.space.lg,
    paddingRight: theme.space.xs,
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: theme.colors.surface,
    backgroundColor: theme.colors.surface,
  },
  focused: { borderColor: theme.colors.text },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.size.control,
    fontSize: theme.type.body.fontSize,
    color: theme.colors.text,
    _web: { outlineStyle: 'none' },
  },
}));
