import { LIMITS } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { PhotoField } from '@/components/ui/PhotoField';
import { Picture } from '@/components/ui/Picture';
import { Column, Row } from '@/components/ui/Stack';

export function PhotosField({
  value,
  onChange,
}: {
  value: string[];
  onChange: (photos: string[]) => void;
}): ReactElement {
  const { t } = useLingui();
  const most = LIMITS.productPhotos;
  return (
    <Column>
      {value.length < most && (
        <PhotoField
          label={t`Photos`}
          hint={t`Up to ${most}. Lists show the first one.`}
          value={undefined}
          onChange={(uri) => uri && !value.includes(uri) && onChange([...value, uri])}
        />
      )}
      <Row wrap>
        {value.map((photo, index) => {
          const number = index + 1;
          return (
            <Column key={photo} center gap="xxs">
              <Picture source={photo} size={72} label={t`Photo ${number}`} />
              <IconButton
                icon="trash-outline"
                label={t`Remove photo ${number}`}
                onPress={() => onChange(value.filter((other) => other !== photo))}
              />
            </Column>
          );
        })}
      </Row>
    </Column>
  );
}
