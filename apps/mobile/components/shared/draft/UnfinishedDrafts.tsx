import { ORDER_TYPES, type OrderType } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Box } from '@/components/ui/Box';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { SERVICE_LOOKS } from '@/lib/services';
import { BLANK_DRAFT, useDrafts } from '@/stores/draft';

import { DraftRow } from './DraftRow';
import { resumeDraft } from './entry';
import { StartOverQuestion } from './StartOverQuestion';
import { isBegun } from './unfinished';

function UnfinishedDraft({ type }: { type: OrderType }): ReactElement {
  const { t } = useLingui();
  const [erasing, setErasing] = useState(false);
  const service = SERVICE_LOOKS[type].name();
  return (
    <Box rows>
      <Row gap="xxs">
        <Column grow>
          <DraftRow type={type} onPress={() => resumeDraft(type)} />
        </Column>
        <IconButton
          icon="trash-outline"
          tone="muted"
          label={t`Start over: ${service}`}
          onPress={() => setErasing(true)}
        />
      </Row>
      {erasing && <StartOverQuestion type={type} onClose={() => setErasing(false)} />}
    </Box>
  );
}

/** A row for each draft that has been begun. One that has been sent is among the orders instead. */
export function UnfinishedDrafts(): ReactElement | null {
  const types = useDrafts(
    useShallow(({ drafts, attempts }) =>
      ORDER_TYPES.filter((type) => !attempts[type]?.contents && isBegun(drafts[type] ?? BLANK_DRAFT)),
    ),
  );
  if (types.length === 0) return null;
  return (
    <Column>
      {types.map((type) => (
        <UnfinishedDraft key={type} type={type} />
      ))}
    </Column>
  );
}
