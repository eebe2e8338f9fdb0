import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';

import { errorText } from '@/api/errors';

import { ConfirmSheet } from './ConfirmSheet';

interface Props extends Omit<ComponentProps<typeof ConfirmSheet>, 'open' | 'onConfirm' | 'busy' | 'error'> {
  action: () => Promise<unknown>;
  onDone: () => void;
}

/** Asks first, then runs one request and shows its failure. It is open while it is mounted. */
export function ActionSheet({ action, onDone, ...sheet }: Props): ReactElement {
  const { mutate, isPending, error } = useMutation({ mutationFn: action, onSuccess: () => onDone() });
  return (
    <ConfirmSheet
      {...sheet}
      open
      busy={isPending}
      error={error && errorText(error)}
      onConfirm={() => mutate()}
    />
  );
}
