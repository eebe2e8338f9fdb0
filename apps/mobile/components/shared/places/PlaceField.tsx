import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { Box } from '@/components/ui/Box';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

import type { ChosenPlace } from './chosen-place';
import { PlaceSheet } from './PlaceSheet';

interface Props {
  label: string;
  value: ChosenPlace | null;
  onChange: (place: ChosenPlace) => void;
  /** The form was sent without a place. */
  missing: boolean;
  /** A gift's link, with which no account is needed. */
  linkToken?: string;
}

export function PlaceField({ label, value, onChange, missing, linkToken }: Props): ReactElement {
  const { t } = useLingui();
  const [choosing, setChoosing] = useState(false);
  return (
    <Column gap="xs" role="group" aria-label={label}>
      <Text variant="label">{label}</Text>
      <Box rows>
        <ListRow
          icon="location-outline"
          title={value?.placeName ?? t`Choose a place`}
          onPress={() => setChoosing(true)}
        />
      </Box>
      {missing && <FieldError message={t`Search for the place, or put a pin on the map.`} />}
      <PlaceSheet
        open={choosing}
        title={label}
        current={value}
        linkToken={linkToken}
        onPick={onChange}
        onClose={() => setChoosing(false)}
      />
    </Column>
  );
}
