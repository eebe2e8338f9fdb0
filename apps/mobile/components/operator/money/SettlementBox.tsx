import type { CashSettlement } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

interface Props {
  settlement: CashSettlement;
  onReturn: () => void;
  children?: ReactNode;
}

export function SettlementBox({ settlement, onReturn, children }: Props): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const asked = money(settlement.askedAmount);
  const badge = {
    held: <Badge mood="warning" label={t`Held`} />,
    disputed: <Badge mood="danger" label={t`Disputed`} />,
    returned: (
      <Badge
        mood="success"
        label={settlement.via === 'wallet' ? t`Returned to the wallet` : t`Handed over in person`}
      />
    ),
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
      {children}
      {settlement.status !== 'returned' && (
        <Button compact variant="outline" label={t`Return the cash`} onPress={onReturn} />
      )}
    </Box>
  );
}
