import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Spinner } from '@/components/ui/Spinner';

interface Props {
  value: string;
  onChange: (text: string) => void;
  searching: boolean;
}

const MOST_LINES = 4;
const CHARACTERS_PER_LINE = 28;

/** A browser's text area does not grow by itself. */
function linesFor(text: string): number {
  const wrapped = text.split('\n').map((line) => Math.ceil(line.length / CHARACTERS_PER_LINE) || 1);
  return Math.min(
    MOST_LINES,
    wrapped.reduce((sum, lines) => sum + lines),
  );
}

/** A search field of several lines, since a pasted message is read by its line breaks. */
export function AddressInput({ value, onChange, searching }: Props): ReactElement {
  const { t } = useLingui();
  const { theme } = useUnistyles();
  return (
    <View style={styles.frame}>
      {searching ? <Spinner /> : <Icon name="search" size={20} tone="muted" />}
      <Input
        autoFocus
        multiline
        aria-label={t`Search for a place or address`}
        placeholder={t`Type an address, or paste it`}
        placeholderTextColor={theme.colors.muted}
        enterKeyHint="search"
        submitBehavior="blurAndSubmit"
        {...(Platform.OS === 'web' && { rows: linesFor(value), blurOnSubmit: true })}
        onSubmitEditing={() => undefined}
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close-circle" tone="muted" label={t`Clear search`} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    paddingLeft: theme.space.lg,
    paddingRight: theme.space.xs,
    borderRadius: theme.size.control / 2,
    backgroundColor: theme.colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: theme.type.body.lineHeight * (MOST_LINES + 2),
    paddingVertical: theme.space.md,
    fontSize: theme.type.body.fontSize,
    lineHeight: theme.type.body.lineHeight,
    color: theme.colors.text,
    _web: { outlineStyle: 'none' },
  },
}));
