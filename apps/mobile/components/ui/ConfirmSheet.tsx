import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { FieldError } from './FieldError';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  open: boolean;
  onClose: () => void;
  onConfirm: () => void;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  error?: string | null;
  children?: ReactNode;
}

export function ConfirmSheet({
  open,
  onClose,
  onConfirm,
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  error,
  children,
}: Props): ReactElement {
  const { t } = useLingui();
  const footer = (
    <>
      <FieldError message={error} />
      <Button label={confirmLabel} variant={danger ? 'danger' : 'primary'} busy={busy} onPress={onConfirm} />
      <Button label={cancelLabel ?? t`Not now`} variant="outline" onPress={onClose} />
    </>
  );
  return (
    <Sheet open={open} onClose={onClose} title={title} footer={footer}>
      {Boolean(message) && <Text tone="muted">{message}</Text>}
      {children}
    </Sheet>
  );
}
