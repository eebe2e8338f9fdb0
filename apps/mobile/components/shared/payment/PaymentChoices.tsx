import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { ChoiceList, type Choice } from '@/components/ui/ChoiceList';
import { useFormat } from '@/lib/format';
import type { PayWith } from '@/stores/draft';

import { cardName } from './card-name';
import { CardFields } from './CardFields';
import { methodOf, type Payer } from './use-payer';

export const METHOD_ICONS = { wallet: 'wallet-outline', card: 'card-outline', cash: 'cash-outline' } as const;

interface Props {
  payer: Payer;
  onChange: (payWith: PayWith) => void;
  /** Who pays the cash, and where. */
  cashHint?: string;
  disabled?: boolean;
}

export function PaymentChoices({ payer, onChange, cashHint, disabled }: Props): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const balance = payer.balance === undefined ? undefined : money(payer.balance);

  function describe(value: PayWith): Omit<Choice<PayWith>, 'value'> {
    if (value === 'wallet') return { label: t`Wallet`, hint: balance && t`Balance ${balance}` };
    if (value === 'cash') return { label: t`Cash`, hint: cashHint };
    const saved = payer.savedCards.find(({ id }) => value === `saved:${id}`);
    if (saved) return { label: cardName(saved), hint: t`Saved card` };
    return {
      label: payer.savedCards.length > 0 ? t`Another card` : t`Card`,
      hint: t`Credit or debit`,
    };
  }

  return (
    <>
      {payer.offered.length > 1 && (
        <ChoiceList
          label={t`Pay with`}
          value={payer.payWith}
          onChange={onChange}
          choices={payer.offered.map((value) => ({
            value,
            disabled,
            icon: METHOD_ICONS[methodOf(value)],
            ...describe(value),
          }))}
        />
      )}
      {payer.payWith === 'card' && <CardFields form={payer.cardForm} />}
    </>
  );
}
