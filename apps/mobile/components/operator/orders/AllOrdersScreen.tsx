import { ORDER_STATUSES, ORDER_TYPES } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useAllOrders, usePerson, type OrderFilter } from '@/api/operator';
import { OrderRow } from '@/components/shared/order/OrderRow';
import { statusLabel } from '@/components/shared/order/wording';
import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SERVICE_LOOKS } from '@/lib/services';
import { useDebounced } from '@/lib/use-debounced';

function PersonChip({ id }: { id: string }): ReactElement {
  const { t } = useLingui();
  const name = usePerson(id).data?.name || t`One person`;
  return <Chip selected icon="close" label={name} onPress={() => router.setParams({ userId: undefined })} />;
}

export function AllOrdersScreen(): ReactElement {
  const { t } = useLingui();
  const { show, userId } = useLocalSearchParams<{ show?: string; userId?: string }>();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed).trim() || undefined;
  const [{ status, type }, setNarrowed] = useState<Pick<OrderFilter, 'status' | 'type'>>({});
  const [filtering, setFiltering] = useState(false);
  const views: { name?: string; label: string; filter: OrderFilter }[] = [
    { label: t`All`, filter: {} },
    { name: 'flagged', label: t`Flagged`, filter: { flagged: true } },
    { name: 'active', label: t`Active`, filter: { scope: 'active' } },
    { name: 'past', label: t`Past`, filter: { scope: 'past' } },
  ];
  const orders = useAllOrders({
    ...views.find(({ name }) => name === show)?.filter,
    status,
    type,
    userId,
    q,
  });

  const chips = (
    <ChipRow>
      {userId !== undefined && <PersonChip id={userId} />}
      {status && (
        <Chip selected icon="close" label={statusLabel(status)} onPress={() => setNarrowed({ type })} />
      )}
      {type && (
        <Chip
          selected
          icon="close"
          label={SERVICE_LOOKS[type].name()}
          onPress={() => setNarrowed({ status })}
        />
      )}
      {views.map(({ name, label }) => (
        <Chip
          key={label}
          label={label}
          selected={name === show}
          onPress={() => router.setParams({ show: name })}
        />
      ))}
    </ChipRow>
  );
  const top = (
    <>
      <SearchField
        label={t`Order code, name or phone`}
        maxLength={100}
        value={typed}
        onChangeText={setTyped}
      />
      {chips}
    </>
  );
  const filterButton = (
    <Button
      compact
      variant="outline"
      icon="options-outline"
      label={t`Filter`}
      onPress={() => setFiltering(true)}
    />
  );

  return (
    <Screen scroll={false} title={t`All orders`} top={top} right={filterButton}>
      <PagedList
        query={orders}
        keyOf={(order) => order.id}
        empty={
          <EmptyState
            art="receipt"
            title={t`No orders here`}
            message={
              q
                ? t`Search by an order's six-character code, whole words of a name, or a whole phone number.`
                : t`New orders appear by themselves. Another filter may show more.`
            }
          />
        }
        renderItem={(order) => (
          <Box>
            <Row between>
              <Text variant="small" tone="muted" numberOfLines={1}>
                {[order.customer?.name, order.courier?.name].filter(Boolean).join(' · ')}
              </Text>
              {order.flagged && <Badge mood="danger" icon="flag" label={t`Flagged`} />}
            </Row>
            <OrderRow order={order} onPress={() => router.push(`/operator/orders/${order.id}`)} />
          </Box>
        )}
      />
      <Sheet
        open={filtering}
        onClose={() => setFiltering(false)}
        title={t`Filter`}
        footer={<Button label={t`Show orders`} onPress={() => setFiltering(false)} />}
      >
        <Column gap="xs">
          <Text variant="label">{t`Status`}</Text>
          <Row wrap>
            {ORDER_STATUSES.map((each) => (
              <Chip
                key={each}
                label={statusLabel(each)}
                selected={each === status}
                onPress={() => setNarrowed({ type, status: each === status ? undefined : each })}
              />
            ))}
          </Row>
        </Column>
        <Column gap="xs">
          <Text variant="label">{t`Service`}</Text>
          <Row wrap>
            {ORDER_TYPES.map((each) => (
              <Chip
                key={each}
                label={SERVICE_LOOKS[each].name()}
                selected={each === type}
                onPress={() => setNarrowed({ status, type: each === type ? undefined : each })}
              />
            ))}
          </Row>
        </Column>
      </Sheet>
    </Screen>
  );
}
