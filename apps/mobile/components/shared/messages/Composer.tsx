import {
  countCharacters,
  LIMITS,
  messageTextField,
  QUICK_REPLY_WORDS,
  type MessageRequest,
  type QuickReply,
} from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { PhotoField } from '@/components/ui/PhotoField';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { useLang } from '@/lib/i18n';

interface Props {
  quickReplies: QuickReply[];
  /** What has been typed and not sent. It is kept when the page is left. */
  text: string;
  onChangeText: (text: string) => void;
  /** Says whether the message was saved. */
  onSend: (message: MessageRequest, photoUri?: string) => boolean;
}

export function Composer({ quickReplies, text, onChangeText, onSend }: Props): ReactElement {
  const { t } = useLingui();
  const lang = useLang();
  const { colors } = useUnistyles().theme;
  const [addingPhoto, setAddingPhoto] = useState(false);
  const [photoUri, setPhotoUri] = useState<string>();
  const words = text.trim();
  const [count, limit] = [countCharacters(words), LIMITS.messageCharacters];
  const tooLong = !messageTextField.safeParse(words).success;

  function sendWords(): void {
    if (words && !tooLong && onSend({ text: words })) onChangeText('');
  }

  function sendPhoto(): void {
    if (!onSend({}, photoUri)) return;
    setPhotoUri(undefined);
    setAddingPhoto(false);
  }

  return (
    <>
      {words === '' && (
        <ChipRow>
          {quickReplies.map((quickReply) => (
            <Chip
              key={quickReply}
              label={QUICK_REPLY_WORDS[quickReply][lang]}
              onPress={() => onSend({ quickReply })}
            />
          ))}
        </ChipRow>
      )}
      <FieldError message={tooLong ? t`That is ${count} characters. A message takes ${limit}.` : undefined} />
      <Row gap="xs">
        <IconButton icon="camera-outline" label={t`Send a photo`} onPress={() => setAddingPhoto(true)} />
        <Input
          aria-label={t`Message`}
          placeholder={t`Write a message`}
          placeholderTextColor={colors.muted}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={sendWords}
          submitBehavior="submit"
          blurOnSubmit={false}
          enterKeyHint="send"
          style={styles.input}
        />
        <IconButton
          icon="send"
          tone="tint"
          label={t`Send`}
          disabled={!words || tooLong}
          onPress={sendWords}
        />
      </Row>
      <Sheet
        open={addingPhoto}
        onClose={() => setAddingPhoto(false)}
        title={t`Send a photo`}
        footer={<Button label={t`Send the photo`} disabled={!photoUri} onPress={sendPhoto} />}
      >
        <PhotoField label={t`Photo`} value={photoUri} onChange={setPhotoUri} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.size.touch,
    paddingHorizontal: theme.space.lg,
    borderRadius: theme.radius.pill,
    fontSize: theme.type.body.fontSize,
    color: theme.colors.text,
    backgroundColor: theme.colors.surface,
  },
}));
