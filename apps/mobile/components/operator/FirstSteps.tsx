import { useLingui } from '@lingui/react/macro';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { useConfig } from '@/api/config';
import { usePeople, useSuppliers } from '@/api/operator';
import { Banner } from '@/components/ui/Banner';

/** Names what a new installation still lacks before it can take an order. */
export function FirstSteps(): ReactElement {
  const { t } = useLingui();
  const config = useConfig().data;
  const steps: { missing: boolean; title: string; message: string; label: string; href: Href }[] = [
    {
      missing: config?.areas.length === 0,
      title: t`No service area is on`,
      message: t`Nobody can order until one is.`,
      label: t`Set up a service area`,
      href: '/operator/areas',
    },
    {
      missing: usePeople({ role: 'courier' }).data?.length === 0,
      title: t`No couriers yet`,
      message: t`Ask each courier to sign in once, then grant them the role.`,
      label: t`Grant the courier role`,
      href: '/operator/people',
    },
    {
      missing: useSuppliers().data?.length === 0,
      title: t`No suppliers yet`,
      message: t`Gifts and shopping need an approved supplier with products.`,
      label: t`Add a supplier`,
      href: '/operator/suppliers',
    },
    {
      missing: config?.paymentMethods.every((method) => method !== 'card' && method !== 'transfer') === true,
      title: t`Nobody can pay ahead`,
      message: t`With your bank account set, customers can pay by transfer and fill their wallets.`,
      label: t`Set the bank account`,
      href: '/operator/settings',
    },
  ];
  return (
    <>
      {config?.hasStreets === false && (
        <Banner
          mood="warning"
          title={t`No street map is loaded`}
          message={t`Fees are priced by straight lines, and few addresses can be found. Load one on the server with the “errand city” command.`}
        />
      )}
      {steps
        .filter((step) => step.missing)
        .map(({ title, message, label, href }) => (
          <Banner
            key={title}
            title={title}
            message={message}
            action={{ label, onPress: () => router.push(href) }}
          />
        ))}
    </>
  );
}
