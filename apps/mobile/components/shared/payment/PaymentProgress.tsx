import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { useConfig } from '@/api/config';
import { errorText } from '@/api/errors';
import { playTheBank } from '@/api/payments';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { openBankPage } from '@/lib/bank-page';
import { useOnline } from '@/lib/connectivity';
import { useSingleFlight } from '@/lib/use-single-flight';

import { askAgain, giveUpPayment, type Subject } from './machine';
import { TransferDetails } from './TransferDetails';
import type { Payment } from './use-payment';

export function isByTransfer({ underWay }: Payment): boolean {
  return underWay?.phase === 'waiting' && underWay.transfer !== undefined;
}

/** What a payment that is under way waits for. A browser may block a window that no tap opened, so it links to the bank's page. */
export function PaymentProgress({ payment: { underWay } }: { payment: Payment }): ReactElement | null {
  const { t } = useLingui();
  const online = useOnline();
  if (!underWay) return null;
  const waiting = underWay.phase === 'waiting' ? underWay : undefined;
  if (waiting?.transfer) return <TransferDetails transfer={waiting.transfer} />;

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

function PlayTheBank({ subject, id }: { subject: Subject; id: string }): ReactElement {
  const { t } = useLingui();
  const playing = useSingleFlight(() => playTheBank(id).then(() => askAgain(subject)));
  return (
    <>
      <Button label={t`Demo: pretend that I have sent it`} busy={playing.busy} onPress={playing.run} />
      <FieldError message={playing.error ? errorText(playing.error) : undefined} />
    </>
  );
}

/** Not offered until the server has said that there is a payment to give up. */
export function PayAnotherWay({ payment: { subject, underWay } }: { payment: Payment }): ReactElement | null {
  const { t } = useLingui();
  const givingUp = useSingleFlight(() => giveUpPayment(subject));
  const demo = useConfig().data?.demo;
  if (underWay?.phase !== 'waiting') return null;
  return (
    <>
      {demo && underWay.transfer && <PlayTheBank subject={subject} id={underWay.id} />}
      <FieldError message={givingUp.error ? errorText(givingUp.error) : undefined} />
      <Button variant="outline" label={t`Pay another way`} busy={givingUp.busy} onPress={givingUp.run} />
    </>
  );
}
