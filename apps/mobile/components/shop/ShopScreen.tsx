import { cityDayStart, cityTime, type ShopView } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { isRefusal } from '@/api/errors';
import { useShop } from '@/api/shop';
import { LanguageSwitch } from '@/components/shared/person/LanguageSwitch';
import { cityDay, inCityTime } from '@/components/shared/when/window-words';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

import { ShopOrderBox } from './ShopOrderBox';

function ComingOrders({ token, shop }: { token: string; shop: ShopView }): ReactElement {
  const { t } = useLingui();
  const { items, open, closesAt } = shop;
  const dayOf = ({ pickupAt }: { pickupAt: string }): number => cityDayStart(Date.parse(pickupAt));
  const time = closesAt && cityTime(closesAt);
  return (
    <>
      {(time || !open) && (
        <Text variant="small" tone="muted">
          {open ? t`Open until ${time}` : t`Closed now`}
        </Text>
      )}
      {items.length === 0 && (
        <EmptyState
          art="store"
          title={t`No orders to prepare`}
          message={t`Keep this page: new orders appear here by themselves.`}
        />
      )}
      {[...new Set(items.map(dayOf))].map((day) => (
        <Column key={day} gap="md">
          <Heading>{inCityTime(cityDay(day), day)}</Heading>
          {items
            .filter((order) => dayOf(order) === day)
            .map((order) => (
              <ShopOrderBox key={order.orderId} token={token} order={order} />
            ))}
        </Column>
      ))}
    </>
  );
}

export function ShopScreen(): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const { token } = useLocalSearchParams<{ token: string }>();
  const query = useShop(token);
  const replaced = isRefusal(query.error);
  const shop = replaced ? undefined : query.data;

  const owed = shop && (
    <Row between accessible>
      <Text tone="muted">{t`Errand owes you`}</Text>
      <Text variant="strong">{money(shop.owed)}</Text>
    </Row>
  );
  return (
    <Screen title={shop?.name ?? 'Errand'} back={false} right={<LanguageSwitch />} footer={owed}>
      {replaced ? (
        <EmptyState
          art="store"
          title={t`This link no longer works`}
          message={t`Ask Errand for your shop's new link.`}
        />
      ) : (
        <QueryView query={query}>{(loaded) => <ComingOrders token={token} shop={loaded} />}</QueryView>
      )}
    </Screen>
  );
}
