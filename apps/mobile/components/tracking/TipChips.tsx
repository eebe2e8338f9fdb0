import { parseAmount } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useBalance } from '@/api/wallet';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

const USUAL_TIPS = [10_000, 20_000];

interface Props {
  /** As it was chosen or typed. Empty is no tip. */
  value: string;
  onChange: (tip: string) => void;
  /** The field for another amount. */
  children: ReactNode;
}

export function TipChips({ value, onChange, children }: Props): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const balance = useBalance().data;
  const amount = money(balance ?? 0);
  const isShort = balance !== undefined && balance < (parseAmount(value) ?? 0);
  const [typing, setTyping] = useState(false);
  const choices = [['', t`None`], ...USUAL_TIPS.map((tip) => [String(tip), money(tip)])] as [
    string,
    string,
  ][];

  function choose(tip: string, other = false): void {
    setTyping(other);
    onChange(tip);
  }

  return (
    <Column gap="xs" role="group" aria-label={t`Add a tip`}>
      <Heading variant="label">{t`Add a tip`}</Heading>
      <Row wrap gap="xs">
        {choices.map(([tip, label]) => (
          <Chip key={tip} label={label} selected={!typing && tip === value} onPress={() => choose(tip)} />
        ))}
        <Chip label={t`Other`} selected={typing} onPress={() => choose('', true)} />
      </Row>
      {typing && children}
      {isShort ? (
        <Banner
          mood="warning"
          title={t`A tip comes from your wallet, which has ${amount}`}
          action={{ label: t`Top up`, onPress: () => router.navigate('/wallet') }}
        />
      ) : (
        <Text
          variant="small"
          tone="muted"
        >{t`It comes from your wallet, and all of it goes to the courier.`}</Text>
      )}
    </Column>
  );
}
