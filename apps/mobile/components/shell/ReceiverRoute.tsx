import type { ReactElement, ReactNode } from 'react';

import { ReceiverScreen, type AddressFormProps } from '@/components/receiver/ReceiverScreen';

import { useSignedInApp } from './use-signed-in-app';

/** Few links ask for an address, and the others should not wait for the form and its search. */
function AddressFormOnDemand({ meanwhile, ...form }: AddressFormProps): ReactNode {
  const { app } = useSignedInApp();
  return app ? <app.AddressForm {...form} /> : meanwhile;
}

export function ReceiverRoute(): ReactElement {
  return <ReceiverScreen AddressForm={AddressFormOnDemand} />;
}
