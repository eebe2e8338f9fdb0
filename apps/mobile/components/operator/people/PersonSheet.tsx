import type { ManagedUser } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { setRole } from '@/api/operator';
import { contactOf, RoleBadge } from '@/components/shared/person/identity';
import { VehicleSheet } from '@/components/shared/person/VehicleSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { SummaryBox } from '@/components/ui/SummaryBox';
import { useFormat } from '@/lib/format';
import { toast } from '@/lib/toast';

import { PayoutSheet } from './PayoutSheet';

export function PersonSheet({ person, onClose }: { person: ManagedUser; onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const { money, date } = useFormat();
  const [step, setStep] = useState<'grant' | 'revoke' | 'decline' | 'payout'>();
  const name = person.name || contactOf(person);
  const back = (): void => setStep(undefined);
  const makeCustomer = (): Promise<unknown> => setRole(person.id, { role: 'customer' });

  function finish(message: string): void {
    toast.show(message);
    onClose();
  }

  return (
    <Sheet open title={name} onClose={onClose}>
      <RoleBadge user={person} />
      <SummaryBox
        lines={[
          { label: t`Signs in with`, value: contactOf(person) },
          ...(person.vehicle ? [{ label: t`Vehicle`, value: person.vehicle }] : []),
          { label: t`Joined`, value: date(person.createdAt) },
        ]}
        total={{ label: t`Wallet`, value: money(person.balance) }}
      />
      <Column>
        {person.role === 'customer' && <Button label={t`Make a courier`} onPress={() => setStep('grant')} />}
        {person.balance > 0 && (
          <Button variant="outline" label={t`Record a payout`} onPress={() => setStep('payout')} />
        )}
        {person.role === 'customer' && person.courierAppliedAt !== undefined && (
          <Button variant="danger" label={t`Decline the application`} onPress={() => setStep('decline')} />
        )}
        {person.role === 'courier' && (
          <Button variant="danger" label={t`Revoke the courier role`} onPress={() => setStep('revoke')} />
        )}
      </Column>
      {step === 'grant' && (
        <VehicleSheet
          title={t`Make ${name} a courier`}
          message={t`Couriers take jobs, handle cash and see their customers' addresses.`}
          submitLabel={t`Grant the role`}
          vehicle={person.vehicle}
          onClose={back}
          onSubmit={async (vehicle) => {
            await setRole(person.id, { role: 'courier', vehicle });
            finish(t`${name} is now a courier`);
          }}
        />
      )}
      {step === 'revoke' && (
        <ActionSheet
          danger
          title={t`Revoke the courier role?`}
          message={t`${name} goes offline and becomes a customer. Anything owed stays on their account.`}
          confirmLabel={t`Revoke`}
          action={makeCustomer}
          onDone={() => finish(t`${name} is no longer a courier`)}
          onClose={back}
        />
      )}
      {step === 'decline' && (
        <ActionSheet
          danger
          title={t`Decline the application?`}
          message={t`${name} stays a customer, and can apply again.`}
          confirmLabel={t`Decline`}
          action={makeCustomer}
          onDone={() => finish(t`Application declined`)}
          onClose={back}
        />
      )}
      {step === 'payout' && (
        <PayoutSheet person={person} onDone={() => finish(t`Payout recorded`)} onClose={back} />
      )}
    </Sheet>
  );
}
