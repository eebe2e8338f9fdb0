import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { FieldError } from '@/components/ui/FieldError';
import { useOnline } from '@/lib/connectivity';

/** Why the last try failed or, before a card is typed in vain, that there is no connection. */
export function PaymentFault({ message }: { message: string | undefined }): ReactElement {
  const { t } = useLingui();
  const online = useOnline();
  if (online || message) return <FieldError message={message} />;
  return <Banner mood="warning" icon="cloud-offline-outline" title={t`Payment needs a connection`} />;
}
