import { refusalText } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useRef, type ReactElement } from 'react';

import { useCharge } from '@/api/payments';
import { Button } from '@/components/ui/Button';
import { useLang } from '@/lib/i18n';
import { createUserStore } from '@/stores/user-store';

import { CheckingPayment } from './CheckingPayment';

/** A charge whose outcome is unknown is remembered, so that a restart does not invite a second one. */
export const useUnsettled = createUserStore<{ chargeId?: string }>({
  name: 'top-up',
  version: 1,
  initial: { chargeId: undefined },
});

function forgetCharge(): void {
  useUnsettled.setState({ chargeId: undefined });
}

interface Props {
  chargeId: string;
  startedHere: boolean;
  onDone: () => void;
  onFailed: (message: string) => void;
}

export function UnsettledCharge({ chargeId, startedHere, onDone, onFailed }: Props): ReactElement {
  const { t } = useLingui();
  const lang = useLang();
  const { data: charge, isFetchedAfterMount } = useCharge(chargeId);
  // A charge that settled before the sheet was opened is old news, and just makes way for a new top-up.
  const awaited = useRef(startedHere);

  useEffect(() => {
    if (!charge || !isFetchedAfterMount) return;
    if (charge.status === 'pending') {
      awaited.current = true;
      return;
    }
    forgetCharge();
    if (!awaited.current) return;
    if (charge.status === 'done') onDone();
    else onFailed(refusalText(charge.error ?? 'payment_failed', lang));
  }, [charge, isFetchedAfterMount, lang, onDone, onFailed]);

  return (
    <>
      <CheckingPayment confirmUrl={charge?.confirmUrl} />
      <Button variant="quiet" label={t`Start another top-up`} onPress={forgetCharge} />
    </>
  );
}
