import type { CourierStep, Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { queueStep } from '@/api/outbox';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useFormat } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import type { Step } from '@/stores/outbox';

import { ProofSheet } from './ProofSheet';
import { isTakingBack } from './use-job';
import { stepButtonLabel } from './wording';

/** The one big button. Give it the step as its key, so that nothing entered for one step reaches the next. */
export function NextStep({ job, step }: { job: Order; step: CourierStep }): ReactElement {
  const { t } = useLingui();
  const total = useFormat().money(job.total);
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  function take(taken: Step): void {
    haptics.success();
    void queueStep(job.id, taken);
  }

  function press(): void {
    if (step === 'at_pickup' || step === 'delivering') take({ kind: 'status', body: { status: step } });
    else setOpen(true);
  }

  return (
    <>
      <Button
        label={stepButtonLabel(job, step)}
        variant={isTakingBack(job) ? 'outline' : 'primary'}
        style={styles.big}
        onPress={press}
      />
      {step === 'cash' && (
        <ConfirmSheet
          open={open}
          title={t`Do you have ${total} in hand?`}
          message={t`Count it first. It goes on your account, and cannot be undone.`}
          confirmLabel={t`I have the cash`}
          onClose={close}
          onConfirm={() => take({ kind: 'cash', body: { amount: job.total } })}
        />
      )}
      {(step === 'picked_up' || step === 'delivered') && (
        <ProofSheet job={job} status={step} open={open} onClose={close} />
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({ big: { minHeight: theme.size.control + theme.space.sm } }));
