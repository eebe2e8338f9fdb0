import { LIMITS, type Adjustment } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { adjustAccount } from '@/api/operator-money';
import { ChoiceList, type Choice } from '@/components/ui/ChoiceList';

import { EntrySheet } from '../EntrySheet';

type Way = 'favour' | 'against' | 'cash' | 'courier';

interface Props extends Pick<Adjustment, 'userId' | 'account' | 'orderId'> {
  /** What is due on `orderId`. */
  due?: number;
  /** That order's courier, who may have been paid it. */
  courierId?: string;
  onClose: () => void;
}

export function AdjustSheet({ due: dueNow, courierId, onClose, ...target }: Props): ReactElement {
  const { t } = useLingui();
  // Held still, or a retry after a lost reply would become another adjustment.
  const [due] = useState(dueNow);
  const [way, setWay] = useState<Way>('favour');
  const wordings: Record<Adjustment['account'], { title: string; ways: Choice<Way>[] }> = {
    wallet: {
      title: t`Adjust the wallet`,
      ways: [
        { value: 'favour', label: t`Add to it`, hint: t`Errand bears it` },
        { value: 'against', label: t`Take from it`, hint: t`It cannot go below zero` },
      ],
    },
    due: {
      title: t`Adjust the amount due`,
      ways: [
        { value: 'favour', label: t`Waive it`, hint: t`Errand bears it` },
        { value: 'cash', label: t`They paid it in cash`, hint: t`To you, or into Errand's till` },
        { value: 'courier', label: t`They paid this order's courier`, hint: t`Who then owes it to Errand` },
        { value: 'against', label: t`They owe more`, hint: t`They cannot order again until it is paid` },
      ],
    },
    courier: {
      title: t`Adjust the account`,
      ways: [
        { value: 'favour', label: t`In the courier's favour`, hint: t`Errand owes them this much more` },
        { value: 'against', label: t`In Errand's favour`, hint: t`They owe Errand this much more` },
      ],
    },
  };
  const { title, ways } = wordings[target.account];
  // With nothing due, the only thing to do is to raise it.
  const offered = ways.filter(({ value }) =>
    due === 0 ? value === 'against' : value !== 'courier' || courierId,
  );
  const chosen = due === 0 ? 'against' : way;

  return (
    <EntrySheet
      title={title}
      amount={{ label: t`Amount`, max: LIMITS.anyAmount.max, initial: due || undefined }}
      note={{ label: t`Reason`, hint: t`It is kept in the books with your name, and they may see it.` }}
      submitLabel={t`Make the adjustment`}
      onSubmit={({ amount, note }) =>
        adjustAccount({
          ...target,
          amount: chosen === 'against' ? -amount : amount,
          reason: note,
          paidInCash: chosen === 'cash' || chosen === 'courier' || undefined,
          courierId: chosen === 'courier' ? courierId : undefined,
        })
      }
      done={t`Adjustment made`}
      onClose={onClose}
    >
      <ChoiceList label={title} choices={offered} value={chosen} onChange={setWay} />
    </EntrySheet>
  );
}
