import type { CashSettlement } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

import { ReturnCashSheet } from './ReturnCashSheet';

interface Props {
  settlement: CashSettlement;
  children?: ReactNode;
}

export function SettlementBox({ settlement, children }: Props): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const [returning, setReturning] = useState(false);
  const [asked, left] = [money(settlement.askedAmount), money(settlement.left)];
  const ways = {
    wallet: t`Returned to the wallet`,
    in_person: t`Handed over in person`,
    written_off: t`Written off`,
  };
  const open = settlement.status !== 'returned';
  const badge = {
    held: <Badge mood="warning" label={t`Held`} />,
    disputed: <Badge mood="danger" label={t`Disputed`} />,
    returned: <Badge mood="success" label={ways[settlement.via ?? 'wallet']} />,
  }[settlement.status];

  return (
    <Box>
      <Row between wrap>
        <Text variant="heading">{money(settlement.amount)}</Text>
        {badge}
      </Row>
      {settlement.amount !== settlement.askedAmount && (
        <Text variant="small">{t`The customer asked for ${asked}.`}</Text>
      )}
      {open && settlement.left !== settlement.amount && (
        <Text variant="label">{t`${left} is not yet returned.`}</Text>
      )}
      {children}
      {open && (
        <Button compact variant="outline" label={t`Return the cash`} onPress={() => setReturning(true)} />
      )}
      {returning && open && <ReturnCashSheet settlement={settlement} onClose={() => setReturning(false)} />}
    </Box>
  );
}
