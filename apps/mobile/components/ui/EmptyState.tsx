import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from './Button';
import { Emoji, type EmojiName } from './Emoji';
import { Column } from './Stack';
import { Heading, Text } from './Text';

interface Props {
  art: EmojiName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ art, title, message, action }: Props): ReactElement {
  return (
    <Column center style={styles.state}>
      <Emoji name={art} size={88} />
      <Heading center>{title}</Heading>
      {Boolean(message) && (
        <Text tone="muted" center>
          {message}
        </Text>
      )}
      {action && <Button {...action} variant="outline" style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  state: { paddingVertical: theme.space.xxl, paddingHorizontal: theme.space.lg },
  action: { marginTop: theme.space.sm },
}));
