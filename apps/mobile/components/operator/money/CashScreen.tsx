import type { NamedSettlement } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useSettlements } from '@/api/operator-money';
import { shortCode } from '@/components/shared/order/wording';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useFormat } from '@/lib/format';

import { SettlementBox } from './SettlementBox';

export function CashScreen(): ReactElement {
  const { t } = useLingui();
  const { dateTime } = useFormat();
  const [shown, setShown] = useState<'unsettled' | 'returned'>('unsettled');
  const settlements = useSettlements(shown);

  function renderSettlement(settlement: NamedSettlement): ReactElement {
    const { orderId, courierName, customerName, at } = settlement;
    return (
      <SettlementBox settlement={settlement}>
        <ListRow
          title={t`Collected by ${courierName} for ${customerName}`}
          subtitle={`${dateTime(at)} · ${shortCode(orderId)}`}
          onPress={() => router.push(`/operator/orders/${orderId}`)}
        />
      </SettlementBox>
    );
  }

  const chips = (
    <ChipRow>
      <Chip label={t`Unsettled`} selected={shown === 'unsettled'} onPress={() => setShown('unsettled')} />
      <Chip label={t`Returned`} selected={shown === 'returned'} onPress={() => setShown('returned')} />
    </ChipRow>
  );

  return (
    <Screen scroll={false} title={t`Collected cash`} top={chips}>
      <PagedList
        query={settlements}
        keyOf={(settlement) => settlement.orderId}
        renderItem={renderSettlement}
        empty={
          <EmptyState
            art="banknote"
            title={shown === 'unsettled' ? t`No cash is waiting` : t`No cash returned yet`}
            message={t`Cash that couriers collect for customers appears here.`}
          />
        }
      />
    </Screen>
  );
}
