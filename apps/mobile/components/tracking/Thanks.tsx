import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Emoji } from '@/components/ui/Emoji';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';

export function Thanks({ text, receiver }: { text: string; receiver?: string }): ReactElement {
  const { t } = useLingui();
  return (
    <Row gap="md" style={styles.card}>
      <Emoji name="letter" />
      <Column grow gap="xxs">
        <Heading variant="label">
          {receiver ? t`${receiver} says thank you` : t`The receiver says thank you`}
        </Heading>
        <Text variant="note">{text}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { padding: theme.space.md, borderRadius: theme.radius.box, backgroundColor: theme.colors.card.rose },
}));
