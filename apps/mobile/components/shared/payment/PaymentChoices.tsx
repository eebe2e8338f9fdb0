import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { ChoiceList, type Choice } from '@/components/ui/ChoiceList';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

import { cardName } from './card-name';
import { CardFields } from './CardFields';
import { methodOf, type Payer, type Way } from './use-payer';

const METHOD_ICONS = {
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

function useWayWords(payer: Payer, cashHint?: string): (way: Way) => Omit<Choice<Way>, 'value'> {
  const { t } = useLingui();
  const { money } = useFormat();
  const balance = payer.balance === undefined ? undefined : money(payer.balance);

  return (value) => {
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
  };
}

/** Names the way to pay beside the button that pays, since the choices may be out of sight. It leads to them. */
export function ChosenWay({ payer, onPress }: { payer: Payer; onPress: () => void }): ReactElement {
  const { t } = useLingui();
  const { label } = useWayWords(payer)(payer.way);
  return (
    <Tappable onPress={onPress} style={styles.chosen}>
      <Icon name={METHOD_ICONS[payer.method]} size={20} />
      <Text variant="label" style={styles.way}>
        {label}
      </Text>
      <Text variant="label" tone="tint">{t`Other ways to pay`}</Text>
    </Tappable>
  );
}

export function PaymentChoices({ payer, onChange, cashHint, disabled }: Props): ReactElement {
  const { t } = useLingui();
  const describe = useWayWords(payer, cashHint);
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

const styles = StyleSheet.create((theme) => ({
  chosen: {
    minHeight: theme.size.touch,
    // The footer's padding is part of the target.
    marginTop: -theme.space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
  },
  way: { flex: 1 },
}));
