import type { ReactElement } from 'react';

import { Text } from './Text';

export function FieldError({
  message,
  id,
}: {
  message: string | null | undefined;
  id?: string;
}): ReactElement | null {
  if (!message) return null;
  return (
    <Text id={id} role="alert" variant="small" tone="danger">
      {message}
    </Text>
  );
}
