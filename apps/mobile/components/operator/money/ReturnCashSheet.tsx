import type { CashSettlement, SettlementReturn } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { returnCash } from '@/api/operator-money';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { SummaryBox } from '@/components/ui/SummaryBox';
import { useFormat } from '@/lib/format';

import { EntrySheet } from '../EntrySheet';

export function ReturnCashSheet({
  settlement,
  onClose,
}: {
  settlement: CashSettlement;
  onClose: () => void;
}): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const [via, setVia] = useState<SettlementReturn['via']>('wallet');
  const { orderId, amount: collected, askedAmount, left } = settlement;
  const writingOff = via === 'written_off';
  // A disputed amount is typed afresh, so that neither side's figure is confirmed by default.
  const disputed = settlement.status === 'disputed';
  const unrecorded = writingOff ? 0 : Math.max(0, askedAmount - collected);

  return (
    <EntrySheet
      title={t`Return the cash`}
      amount={{
        label: disputed ? t`Confirmed amount` : t`Amount`,
        hint: disputed
          ? t`Check with both first. What you leave stays here for later.`
          : t`What you leave stays here for later.`,
        min: 0,
        max: left + unrecorded,
        initial: disputed ? undefined : left,
      }}
      submitLabel={writingOff ? t`Write it off` : t`Mark returned`}
      danger={writingOff}
      onSubmit={({ amount }) => returnCash(orderId, { via, amount })}
      done={writingOff ? t`Cash written off` : t`Cash marked as returned`}
      onClose={onClose}
    >
      <SummaryBox
        lines={[
          { label: t`The customer asked for`, value: money(askedAmount) },
          { label: t`The courier collected`, value: money(collected) },
        ]}
        total={left === collected ? undefined : { label: t`Not yet returned`, value: money(left) }}
      />
      <ChoiceList
        label={t`Return the cash`}
        value={via}
        onChange={setVia}
        choices={[
          {
            value: 'wallet',
            icon: 'wallet-outline',
            label: t`To the customer's wallet`,
            hint: t`The courier still owes Errand this cash`,
          },
          {
            value: 'in_person',
            icon: 'cash-outline',
            label: t`Handed over in person`,
            hint: t`By the courier. The wallet is not credited`,
          },
          {
            value: 'written_off',
            icon: 'close-circle-outline',
            label: t`Written off`,
            hint: t`The customer does not get it. The courier still owes it`,
          },
        ]}
      />
    </EntrySheet>
  );
}
