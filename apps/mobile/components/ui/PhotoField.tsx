import { useLingui } from '@lingui/react/macro';
import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { useConfig } from '@/api/config';
import { getPhoto, recoverPhoto, type PhotoResult, type PhotoSource } from '@/lib/photos';

import { Banner } from './Banner';
import { Button } from './Button';
import { FieldError } from './FieldError';
import type { IconName } from './Icon';
import { Picture } from './Picture';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  hint?: string;
  error?: string | null;
  value: string | null | undefined;
  onChange: (uri: string | undefined) => void;
  required?: boolean;
}

export function PhotoField({ label, hint, error, value, onChange, required }: Props): ReactElement {
  const { t } = useLingui();
  const demo = useConfig().data?.demo;
  const [busy, setBusy] = useState<PhotoSource>();
  const [outcome, setOutcome] = useState<PhotoResult['status']>();
  const asker = `${usePathname()} ${label}`;

  function receive(result: PhotoResult): void {
    setBusy(undefined);
    setOutcome(result.status);
    if (result.status === 'taken') onChange(result.uri);
  }

  // It gives a photo only once.
  useEffect(() => void recoverPhoto(asker)?.then(receive));

  async function add(source: PhotoSource): Promise<void> {
    setBusy(source);
    receive(await getPhoto(source, asker));
  }

  function offer(source: PhotoSource, icon: IconName, text: string): ReactElement {
    return (
      <Button
        compact
        variant="outline"
        icon={icon}
        label={text}
        busy={busy === source}
        onPress={() => void add(source)}
      />
    );
  }

  return (
    <Column role="group" aria-label={label}>
      <Text variant="label">{label}</Text>
      {value ? (
        <Row gap="lg">
          <Picture source={value} label={label} size={96} />
          <Button
            compact
            variant="outline"
            icon="trash-outline"
            label={t`Remove photo`}
            onPress={() => onChange(undefined)}
          />
        </Row>
      ) : (
        <Row wrap>
          {offer('camera', 'camera-outline', t`Take photo`)}
          {offer('library', 'images-outline', t`Choose photo`)}
          {demo && offer('sample', 'sparkles-outline', t`Use a sample photo`)}
        </Row>
      )}
      {Boolean(hint) && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
      {outcome === 'denied' && (
        <Banner
          mood="warning"
          title={t`Errand may not use the camera`}
          message={
            required
              ? t`This step needs a photo. Allow the camera in Settings, or choose a photo.`
              : t`You can go on without a photo.`
          }
          action={
            Platform.OS === 'web'
              ? undefined
              : { label: t`Open Settings`, onPress: () => void Linking.openSettings() }
          }
        />
      )}
      {outcome === 'no-room' && (
        <Banner
          mood="danger"
          title={t`There is no room for another photo`}
          message={t`Everything so far is kept. Connect so that the waiting photos are sent, then try again.`}
        />
      )}
      <FieldError
        message={outcome === 'unreadable' ? t`That photo could not be read. Try another one.` : error}
      />
    </Column>
  );
}
