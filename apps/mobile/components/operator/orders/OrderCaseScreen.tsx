import { formatPhone, hasEnded, type Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { resolveProblems, useWatchedOrder } from '@/api/operator';
import { CostBox } from '@/components/shared/order/CostBox';
import { OrderContents } from '@/components/shared/order/OrderContents';
import { Receipt } from '@/components/shared/order/Receipt';
import { StatusBadge } from '@/components/shared/order/StatusBadge';
import { Timeline } from '@/components/shared/order/Timeline';
import { shortCode } from '@/components/shared/order/wording';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SummaryBox } from '@/components/ui/SummaryBox';

import { ReturnCashSheet } from '../money/ReturnCashSheet';
import { SettlementBox } from '../money/SettlementBox';
import { CancelAndRefundSheet } from './CancelAndRefundSheet';
import { ProblemBox } from './ProblemBox';

function nameAndPhone(person: Order['customer']): string | undefined {
  return person && [person.name, formatPhone(person.phone ?? '')].filter(Boolean).join('\n');
}

function Parties({ order }: { order: Order }): ReactElement {
  const { t } = useLingui();
  const { review } = order;
  const lines = [
    { label: t`Customer`, value: nameAndPhone(order.customer) ?? t`Deleted account` },
    { label: t`Courier`, value: nameAndPhone(order.courier) ?? '' },
    { label: t`Reason for cancelling`, value: order.endReason ?? '' },
    { label: t`Rating`, value: review ? `${review.stars} / 5\n${review.comment ?? ''}`.trim() : '' },
  ];
  return <SummaryBox lines={lines.filter((line) => line.value)} />;
}

function Case({ order }: { order: Order }): ReactElement {
  const { t } = useLingui();
  const [step, setStep] = useState<'resolve' | 'return' | 'cancel'>();
  const close = (): void => setStep(undefined);
  const { settlement } = order;
  return (
    <>
      <StatusBadge order={order} />
      {order.problems.map((problem) => (
        <ProblemBox key={problem.id} order={order} problem={problem} />
      ))}
      {order.problems.some((problem) => !problem.resolvedAt) && (
        <Button label={t`Mark resolved`} onPress={() => setStep('resolve')} />
      )}
      {settlement && <SettlementBox settlement={settlement} onReturn={() => setStep('return')} />}
      <Parties order={order} />
      <OrderContents order={order} />
      <Timeline order={order} />
      <CostBox order={order} />
      <Receipt order={order} />
      {!hasEnded(order.status) && (
        <Button variant="danger" label={t`Cancel order`} onPress={() => setStep('cancel')} />
      )}
      {step === 'resolve' && (
        <ActionSheet
          title={t`Mark the problems as resolved?`}
          message={t`This clears the flag. It moves no money and does not cancel the order.`}
          confirmLabel={t`Clear the flag`}
          action={() => resolveProblems(order.id)}
          onDone={close}
          onClose={close}
        />
      )}
      {step === 'return' && settlement && <ReturnCashSheet settlement={settlement} onClose={close} />}
      {step === 'cancel' && !hasEnded(order.status) && <CancelAndRefundSheet order={order} onClose={close} />}
    </>
  );
}

export function OrderCaseScreen(): ReactElement {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const code = shortCode(id);
  return (
    <Screen title={t`Order ${code}`}>
      <QueryView query={useWatchedOrder(id)}>{(order) => <Case order={order} />}</QueryView>
    </Screen>
  );
}
