import { orderCode, type CourierEntry } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

/** `onPress` opens the entry's order, if it has one. */
export function EntryRow({ entry, onPress }: { entry: CourierEntry; onPress: () => void }): ReactElement {
  const { t } = useLingui();
  const { money, dateTime } = useFormat();
  const titles = {
    cash_taken: t`Cash taken`,
    goods_paid: t`Goods paid for`,
    fee_earned: t`Fee earned`,
    goods_returned: t`Goods given back`,
    tip: t`Tip`,
    collection_kept: t`Cash collected`,
    collection_handed: t`Collected cash handed to the customer`,
    adjustment: t`Adjusted by an operator`,
  };
  // The server counts from Errand's side, and the courier reads from their own.
  const inFavour = entry.amount < 0;
  return (
    <ListRow
      title={titles[entry.kind]}
      subtitle={[dateTime(entry.at), entry.orderId && `#${orderCode(entry.orderId)}`, entry.reason]
        .filter(Boolean)
        .join(' · ')}
      onPress={entry.orderId ? onPress : undefined}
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
