import { hasEnded, isFetching, netPaid, type Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { reassignOrder, refundOrder } from '@/api/operator';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { useFormat } from '@/lib/format';

import { EntrySheet } from '../EntrySheet';
import { AdjustSheet } from '../money/AdjustSheet';
import { CancelAndRefundSheet } from './CancelAndRefundSheet';

export function OrderActions({ order }: { order: Order }): ReactElement {
  const { t } = useLingui();
  const [step, setStep] = useState<'reassign' | 'cancel' | 'refund' | 'due'>();
  const close = (): void => setStep(undefined);
  const ended = hasEnded(order.status);
  const refundable = netPaid(order);
  const paid = useFormat().money(refundable);
  const name = order.courier?.name;

  return (
    <Row wrap>
      {isFetching(order.status) && (
        <Button
          compact
          variant="outline"
          label={t`Find another courier`}
          onPress={() => setStep('reassign')}
        />
      )}
      {!ended && (
        <Button compact variant="danger" label={t`Cancel order`} onPress={() => setStep('cancel')} />
      )}
      {ended && refundable > 0 && (
        <Button compact variant="outline" label={t`Give a refund`} onPress={() => setStep('refund')} />
      )}
      {(order.amountDue > 0 || (ended && order.courierId !== undefined)) && (
        <Button compact variant="outline" label={t`Adjust the amount due`} onPress={() => setStep('due')} />
      )}
      {step === 'due' && (
        <AdjustSheet
          userId={order.customerId}
          account="due"
          orderId={order.id}
          due={order.amountDue}
          courierId={order.courierId}
          onClose={close}
        />
      )}
      {step === 'reassign' && isFetching(order.status) && (
        <ActionSheet
          title={t`Take the job from ${name}?`}
          message={t`The search starts again. It counts as a release, and the third one ends the order.`}
          confirmLabel={t`Take the job away`}
          action={() => reassignOrder(order.id)}
          onDone={close}
          onClose={close}
        />
      )}
      {step === 'cancel' && !ended && <CancelAndRefundSheet order={order} onClose={close} />}
      {step === 'refund' && (
        <EntrySheet
          title={t`Give a refund`}
          message={t`The customer has paid ${paid}, after any refunds. Errand bears this one: the courier and the shops keep what they earned.`}
          amount={{ label: t`Amount`, max: refundable }}
          note={{ label: t`Reason`, hint: t`The customer sees this.` }}
          submitLabel={t`Refund to the wallet`}
          onSubmit={({ amount, note }) => refundOrder(order.id, { amount, reason: note })}
          done={t`Refund made`}
          onClose={close}
        />
      )}
    </Row>
  );
}
