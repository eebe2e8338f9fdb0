import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { WalletSummary } from '@/api/wallet';
import { shortCode } from '@/components/shared/order/wording';
import { orderNameOf } from '@/components/shared/payment/order-name';
import { Box, Divider } from '@/components/ui/Box';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

const SHOWN_AT_FIRST = 4;

export function CollectedCash({
  wallet: { collected, collections },
}: {
  wallet: WalletSummary;
}): ReactElement | null {
  const { t } = useLingui();
  const { money } = useFormat();
  const [all, setAll] = useState(false);
  if (collections.length === 0) return null;
  const shown = all ? collections : collections.slice(0, SHOWN_AT_FIRST);

  return (
    <Box rows>
      <ListRow
        strong
        title={t`Collected for you`}
        subtitle={t`With couriers, on its way to you`}
        right={<Text variant="strong">{money(collected)}</Text>}
      />
      <Divider />
      {shown.map((collection) => (
        <ListRow
          key={collection.orderId}
          title={orderNameOf(collection)}
          subtitle={shortCode(collection.orderId)}
          right={<Text>{money(collection.amount)}</Text>}
          onPress={() => router.push(`/order/${collection.orderId}`)}
        />
      ))}
      {shown.length < collections.length && (
        <ListRow tone="tint" title={t`Show more`} right={null} onPress={() => setAll(true)} />
      )}
    </Box>
  );
}
