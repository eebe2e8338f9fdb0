import type { OrderType } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Box } from '@/components/ui/Box';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

import { DraftRow } from './DraftRow';
import { startOver } from './entry';

interface Props {
  type: OrderType;
  onClose: () => void;
  onDone?: () => void;
}

/** It is open while it is mounted. */
export function StartOverQuestion({ type, onClose, onDone }: Props): ReactElement {
  const { t } = useLingui();
  return (
    <ConfirmSheet
      open
      danger
      title={t`Start over?`}
      message={t`What you have entered for this order is erased.`}
      confirmLabel={t`Erase the draft`}
      cancelLabel={t`Keep it`}
      onClose={onClose}
      onConfirm={() => {
        startOver(type);
        onClose();
        onDone?.();
      }}
    >
      <Box rows>
        <DraftRow type={type} />
      </Box>
    </ConfirmSheet>
  );
}
