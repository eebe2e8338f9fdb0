import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { ChoiceList, type Choice } from '@/components/ui/ChoiceList';
import { useFormat } from '@/lib/format';

import { cardName } from './card-name';
import { CardFields } from './CardFields';
import { methodOf, type Payer, type Way } from './use-payer';

export const METHOD_ICONS = {
  wallet: 'wallet-outline',
  card: 'card-outline',
  transfer: 'qr-code-outline',
  cash: 'cash-outline',
} as const;

interface Props {
  payer: Payer;
  /** Called once the payer has taken the choice. */
  onChange: (way: Way) => void;
  /** Who pays the cash, and where. */
  cashHint?: string;
  disabled?: boolean;
}

export function PaymentChoices({ payer, onChange, cashHint, disabled }: Props): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const balance = payer.balance === undefined ? undefined : money(payer.balance);

  function describe(value: Way): Omit<Choice<Way>, 'value'> {
    if (value === 'wallet') return { label: t`Wallet`, hint: balance && t`Balance ${balance}` };
    if (value === 'cash') return { label: t`Cash`, hint: cashHint };
    if (value === 'transfer') return { label: t`Bank transfer`, hint: t`QR code for your bank or e-wallet` };
    if (value === 'page') return { label: t`Payment page`, hint: t`By card or e-wallet, outside Errand` };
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
          value={payer.way}
          onChange={(way) => {
            payer.choose(way);
            onChange(way);
          }}
          choices={payer.offered.map((value) => ({
            value,
            disabled,
            icon: METHOD_ICONS[methodOf(value)],
            ...describe(value),
          }))}
        />
      )}
      {payer.way === 'card' && <CardFields form={payer.cardForm} />}
    </>
  );
}
