import type { ManagedUser } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { setRole } from '@/api/operator';
import { contactOf } from '@/components/shared/person/identity';
import { VehicleSheet } from '@/components/shared/person/VehicleSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { toast } from '@/lib/toast';

export function RoleActions({ person }: { person: ManagedUser }): ReactElement | null {
  const { t } = useLingui();
  const [step, setStep] = useState<'grant' | 'revoke' | 'decline'>();
  const name = person.name || contactOf(person);
  const back = (): void => setStep(undefined);
  const makeCustomer = (): Promise<unknown> => setRole(person.id, { role: 'customer' });
  const applied = person.courierAppliedAt !== undefined;
  if (person.deleted || person.role === 'operator') return null;

  function finish(message: string): void {
    toast.show(message);
    back();
  }

  return (
    <Row wrap>
      {person.role === 'customer' && (
        <Button
          compact
          variant={applied ? 'primary' : 'outline'}
          label={t`Make a courier`}
          onPress={() => setStep('grant')}
        />
      )}
      {applied && (
        <Button
          compact
          variant="danger"
          label={t`Decline the application`}
          onPress={() => setStep('decline')}
        />
      )}
      {person.role === 'courier' && (
        <Button
          compact
          variant="danger"
          label={t`Revoke the courier role`}
          onPress={() => setStep('revoke')}
        />
      )}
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
    </Row>
  );
}
