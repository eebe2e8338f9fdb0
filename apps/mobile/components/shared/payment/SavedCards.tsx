import type { SavedCard } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { errorText } from '@/api/errors';
import { useRemoveCard, useSavedCards } from '@/api/payments';
import { Box } from '@/components/ui/Box';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Heading } from '@/components/ui/Text';

import { cardName } from './card-name';

/** A section with its own heading. It draws nothing until a card has been saved. */
export function SavedCards(): ReactElement | null {
  const { t } = useLingui();
  const cards = useSavedCards().data;
  const removal = useRemoveCard();
  const [leaving, setLeaving] = useState<SavedCard>();
  if (!cards?.length) return null;

  function close(): void {
    setLeaving(undefined);
    removal.reset();
  }

  return (
    <Column>
      <Heading>{t`Saved cards`}</Heading>
      <Box rows>
        {cards.map((card) => {
          const name = cardName(card);
          const remove = (
            <IconButton icon="trash-outline" label={t`Remove ${name}`} onPress={() => setLeaving(card)} />
          );
          return <ListRow key={card.id} icon="card-outline" title={name} right={remove} />;
        })}
      </Box>
      {leaving && (
        <ConfirmSheet
          open
          danger
          title={t`Remove this card?`}
          message={cardName(leaving)}
          confirmLabel={t`Remove card`}
          busy={removal.isPending}
          error={removal.error && errorText(removal.error)}
          onConfirm={() => removal.mutate(leaving.id, { onSuccess: close })}
          onClose={close}
        />
      )}
    </Column>
  );
}
