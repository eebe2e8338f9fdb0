import { useLingui } from '@lingui/react/macro';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { absoluteUrl } from '@/lib/server';

/** A browser may block a window that no tap opened, so the banner keeps a link to the page. */
export function openBankPage(confirmUrl: string | undefined): void {
  if (confirmUrl) openBrowserAsync(absoluteUrl(confirmUrl)).catch(() => undefined);
}

export function CheckingPayment({ confirmUrl }: { confirmUrl: string | undefined }): ReactElement {
  const { t } = useLingui();
  return (
    <Banner
      icon="hourglass-outline"
      title={t`Checking payment`}
      message={
        confirmUrl
          ? t`Your bank asks you to confirm this payment. We carry on as soon as you have.`
          : t`We are asking the bank how it went. You will not be charged twice, and you can leave this page.`
      }
      action={
        confirmUrl ? { label: t`Open the bank's page`, onPress: () => openBankPage(confirmUrl) } : undefined
      }
    />
  );
}
