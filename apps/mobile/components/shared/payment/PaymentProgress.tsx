import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { errorText } from '@/api/errors';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { openBankPage } from '@/lib/bank-page';
import { useOnline } from '@/lib/connectivity';
import { useSingleFlight } from '@/lib/use-single-flight';

import { giveUpPayment } from './machine';
import { TransferDetails } from './TransferDetails';
import type { Payment } from './use-payment';

export function isByTransfer({ underWay }: Payment): boolean {
  return underWay?.phase === 'waiting' && underWay.transfer !== undefined;
}

/** What a payment that is under way waits for. A browser may block a window that no tap opened, so it links to the bank's page. */
export function PaymentProgress({ payment: { subject, underWay } }: { payment: Payment }): ReactElement | null {
  const { t } = useLingui();
  const online = useOnline();
  if (!underWay) return null;
  const waiting = underWay.phase === 'waiting' ? underWay : undefined;
  if (waiting?.transfer) return <TransferDetails subject={subject} id={waiting.id} transfer={waiting.transfer} />;

  const url = waiting?.confirmUrl;
  const unknown = online
    ? t`We are asking the bank how it went. You will not be charged twice, and you can leave this page.`
    : t`It may have gone through. We will know once you are back online, and you will not be charged twice.`;
  return (
    <Banner
      icon="hourglass-outline"
      title={t`Checking payment`}
      message={url ? t`Finish paying on the bank's page. We carry on as soon as you have.` : unknown}
      action={url ? { label: t`Open the bank's page`, onPress: () => openBankPage(url) } : undefined}
    />
  );
}

/** Not offered until the server has said that there is a payment to give up. */
export function PayAnotherWay({ payment: { subject, underWay } }: { payment: Payment }): ReactElement | null {
  const { t } = useLingui();
  const givingUp = useSingleFlight(() => giveUpPayment(subject));
  if (underWay?.phase !== 'waiting') return null;
  return (
    <>
      <FieldError message={givingUp.error ? errorText(givingUp.error) : undefined} />
      <Button variant="outline" label={t`Pay another way`} busy={givingUp.busy} onPress={givingUp.run} />
    </>
  );
}
