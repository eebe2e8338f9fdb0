import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PhotoThumb } from '@/components/shared/order/PhotoThumb';
import { Text } from '@/components/ui/Text';

const PHOTO_PX = 176;

interface Props {
  text: string;
  photo?: string;
  /** The reader's own messages stand on the right. */
  own: boolean;
  /** When it was sent, or why it has not been. */
  caption: string;
  failed?: boolean;
  /** Buttons under the caption. */
  children?: ReactNode;
}

export function Bubble({ text, photo, own, caption, failed, children }: Props): ReactElement {
  const { t } = useLingui();
  return (
    <View style={styles.message(own)}>
      {photo !== undefined && <PhotoThumb source={photo} size={PHOTO_PX} label={t`Photo in a message`} />}
      {text !== '' && (
        <Text selectable style={styles.bubble(own)}>
          {text}
        </Text>
      )}
      <Text variant="caption" tone={failed ? 'danger' : 'muted'}>
        {caption}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  message: (own: boolean) => ({
    maxWidth: '85%',
    gap: theme.space.xxs,
    alignSelf: own ? 'flex-end' : 'flex-start',
    alignItems: own ? 'flex-end' : 'flex-start',
  }),
  bubble: (own: boolean) => ({
    maxWidth: '100%',
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    overflow: 'hidden',
    borderRadius: theme.radius.sheet,
    backgroundColor: own ? theme.colors.tintSoft : theme.colors.surface,
  }),
}));
