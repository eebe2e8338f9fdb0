import type { ReactElement } from 'react';

import { Emoji, type EmojiName } from '@/components/ui/Emoji';
import { Column } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';

interface Props {
  art: EmojiName | undefined;
  title: string;
  outlook: string;
  /** The outlook is an explanation, and not a time. */
  quiet?: boolean;
}

export function Headline({ art, title, outlook, quiet }: Props): ReactElement {
  return (
    <Column center gap="xs">
      <Column style={{ height: 88 }}>{art && <Emoji name={art} size={88} />}</Column>
      <Heading variant="title" center>
        {title}
      </Heading>
      <Text variant={quiet ? 'body' : 'strong'} tone={quiet ? 'muted' : 'tint'} center aria-live="polite">
        {outlook}
      </Text>
    </Column>
  );
}
