import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

interface Props {
  /** The number, with whose it is. */
  contact: string;
  onRight: () => void;
  onChange: () => void;
}

/** It is open while it is mounted. */
export function PhoneQuestion({ contact, onRight, onChange }: Props): ReactElement {
  const { t } = useLingui();
  return (
    <Sheet
      open
      title={t`Is this right?`}
      onClose={onChange}
      footer={
        <>
          <Button label={t`Change the number`} onPress={onChange} />
          <Button variant="outline" label={t`Yes, it is right`} onPress={onRight} />
        </>
      }
    >
      <Text variant="heading">{contact}</Text>
      <Text tone="muted">{t`This does not look like a real mobile or landline number, so the courier may not get through.`}</Text>
    </Sheet>
  );
}
