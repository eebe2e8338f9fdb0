import type { User } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { signOut } from '@/api/auth';
import { applyAsCourier, deleteAccount } from '@/api/me';
import { VehicleSheet } from '@/components/shared/person/VehicleSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Box } from '@/components/ui/Box';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormat } from '@/lib/format';
import { toast } from '@/lib/toast';
import { emptyOutbox, useUnsentCount } from '@/stores/outbox';

export function AccountActions({ user }: { user: User }): ReactElement {
  const { t } = useLingui();
  const unsent = useUnsentCount();
  const [step, setStep] = useState<'apply' | 'signOut' | 'delete'>();
  function close(): void {
    setStep(undefined);
    setErasing(false);
  }
  const [erasing, setErasing] = useState(false);
  const { date } = useFormat();
  const declinedOn = user.courierDeclinedAt && date(user.courierDeclinedAt);
  const applied = user.courierAppliedAt !== undefined;

  return (
    <Box rows>
      {user.role === 'courier' && <ListRow icon="motorbike" title={t`Vehicle`} subtitle={user.vehicle} />}
      {user.role === 'customer' && (
        <ListRow
          icon="motorbike"
          title={applied ? t`Courier application sent` : t`Apply as a courier`}
          subtitle={
            applied
              ? t`An operator will look at it.`
              : declinedOn && t`Your application was declined on ${declinedOn}. You can apply again.`
          }
          onPress={() => setStep('apply')}
        />
      )}
      <ListRow icon="log-out-outline" title={t`Sign out`} onPress={() => setStep('signOut')} />
      <ListRow
        icon="trash-outline"
        tone="danger"
        title={t`Delete account`}
        onPress={() => setStep('delete')}
      />
      {step === 'apply' && (
        <VehicleSheet
          title={t`Apply as a courier`}
          message={t`Once an operator approves you, Home shows jobs in place of the shop.`}
          submitLabel={t`Send application`}
          vehicle={user.vehicle}
          onClose={close}
          onSubmit={async (vehicle) => {
            await applyAsCourier(vehicle);
            close();
          }}
        />
      )}
      {step === 'signOut' && (
        <ActionSheet
          title={t`Sign out?`}
          message={
            unsent > 0
              ? t`Some of your work has not been sent yet. It stays on this device, and goes when you sign in here again.`
              : t`You will need a new code to sign in again.`
          }
          confirmLabel={t`Sign out`}
          action={() => {
            if (erasing) emptyOutbox();
            return signOut();
          }}
          onDone={close}
          onClose={close}
        >
          {unsent > 0 && (
            <SwitchRow
              label={t`Erase it instead`}
              hint={t`It will never be sent.`}
              value={erasing}
              onChange={setErasing}
            />
          )}
        </ActionSheet>
      )}
      {step === 'delete' && (
        <ActionSheet
          danger
          title={t`Delete your account?`}
          message={t`Your name, contacts, addresses, cards and photos are removed for good. First finish your orders, and spend your balance or have an operator pay it out.`}
          confirmLabel={t`Delete for good`}
          action={deleteAccount}
          onDone={() => toast.show(t`Your account has been deleted.`)}
          onClose={close}
        />
      )}
    </Box>
  );
}
