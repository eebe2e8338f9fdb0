import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCourierBalances } from '@/api/operator-money';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

import { whoOwes } from './net-wording';

export function CourierBalancesScreen(): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  return (
    <Screen scroll={false} title={t`Couriers' accounts`}>
      <PagedList
        query={useCourierBalances()}
        keyOf={(balance) => balance.courierId}
        renderItem={({ courierId, name, net }) => (
          <ListRow
            title={name || t`Deleted account`}
            subtitle={whoOwes(net)}
            right={<Text variant="strong">{money(Math.abs(net))}</Text>}
            onPress={() => router.push(`/operator/couriers/${courierId}`)}
          />
        )}
        empty={
          <EmptyState
            art="scooter"
            title={t`Everyone is settled`}
            message={t`A courier appears here after taking cash, paying for goods or earning a fee.`}
          />
        }
      />
    </Screen>
  );
}
