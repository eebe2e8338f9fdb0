import { formatPhone, type ManagedUser } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { usePerson } from '@/api/operator';
import { useWalletOf } from '@/api/operator-money';
import { TransactionRow } from '@/components/shared/payment/TransactionRow';
import { contactOf, RoleBadge } from '@/components/shared/person/identity';
import { Box } from '@/components/ui/Box';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SummaryBox } from '@/components/ui/SummaryBox';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

import { PersonMoney } from './PersonMoney';
import { RoleActions } from './RoleActions';

function PersonPage({ person }: { person: ManagedUser }): ReactElement {
  const { t } = useLingui();
  const { date } = useFormat();
  const { entries, totals } = useWalletOf(person.id);
  const facts = [
    { label: t`Signs in with`, value: contactOf(person) },
    { label: t`Contact number`, value: formatPhone(person.contactPhone ?? '') },
    { label: t`Vehicle`, value: person.vehicle ?? '' },
    { label: t`Joined`, value: date(person.createdAt) },
  ];
  const firstsOfDay = new Set(
    entries.data?.filter(({ at }, index, all) => index === 0 || date(at) !== date(all[index - 1]?.at ?? at)),
  );
  // Someone who is no longer a courier may still owe, or be owed.
  const mayHaveRidden = person.role === 'courier' || person.vehicle !== undefined || person.deleted;

  const header = (
    <>
      <RoleBadge user={person} />
      <SummaryBox lines={facts.filter(({ value }) => value)} />
      <RoleActions person={person} />
      <Box rows>
        <ListRow
          icon="receipt-outline"
          title={t`Their orders`}
          onPress={() => router.push(`/operator/orders?userId=${person.id}`)}
        />
        {mayHaveRidden && (
          <ListRow
            icon="motorbike"
            title={t`Their account as a courier`}
            onPress={() => router.push(`/operator/couriers/${person.id}`)}
          />
        )}
      </Box>
      {totals && <PersonMoney person={person} wallet={totals} />}
    </>
  );

  return (
    <PagedList
      query={entries}
      header={header}
      keyOf={({ id }) => id}
      renderItem={(entry) => (
        <>
          {firstsOfDay.has(entry) && (
            <Text variant="label" tone="muted">
              {date(entry.at)}
            </Text>
          )}
          <TransactionRow transaction={entry} orderPages="/operator/orders" />
        </>
      )}
      empty={<Text tone="muted">{t`No transactions yet`}</Text>}
    />
  );
}

export function PersonScreen(): ReactElement {
  const { t } = useLingui();
  const person = usePerson(useLocalSearchParams<{ id: string }>().id);
  const title = person.data?.deleted ? t`Deleted account` : person.data?.name || t`People`;
  return (
    <Screen scroll={!person.data} title={title}>
      <QueryView query={person}>{(loaded) => <PersonPage person={loaded} />}</QueryView>
    </Screen>
  );
}
