import type { CourierEntry } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { shortCode } from '@/components/shared/order/wording';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

export function EntryRow({ entry, onPress }: { entry: CourierEntry; onPress: () => void }): ReactElement {
  const { t } = useLingui();
  const { money, dateTime } = useFormat();
  const titles = {
    cash_taken: t`Cash taken`,
    goods_paid: t`Goods paid for`,
    fee_earned: t`Fee earned`,
    collection_kept: t`Collected cash kept`,
  };
  // The server counts from Errand's side, and the courier reads from their own.
  const inFavour = entry.amount < 0;
  return (
    <ListRow
      title={titles[entry.kind]}
      subtitle={`${dateTime(entry.at)} · ${shortCode(entry.orderId)}`}
      onPress={onPress}
      right={
        <Column gap="xxs" center>
          <Text variant="strong" tone={inFavour ? 'success' : 'text'}>
            {`${inFavour ? '+' : '−'}${money(Math.abs(entry.amount))}`}
          </Text>
          {entry.settledAt && <Badge label={t`Settled`} />}
        </Column>
      }
    />
  );
}
