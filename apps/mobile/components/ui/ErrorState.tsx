import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { errorText, isUnreachable } from '@/api/errors';

import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useLingui();
  const unreachable = isUnreachable(error);
  return (
    <EmptyState
      art={unreachable ? 'antenna' : 'barrier'}
      title={unreachable ? t`No connection` : t`This could not be loaded`}
      message={errorText(error)}
      action={{ label: t`Try again`, onPress: onRetry }}
    />
  );
}
