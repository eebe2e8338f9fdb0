import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { usePeople, type PeopleFilter } from '@/api/operator';
import { contactOf, RoleBadge } from '@/components/shared/person/identity';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useDebounced } from '@/lib/use-debounced';

export function PeopleScreen(): ReactElement {
  const { t } = useLingui();
  const { show } = useLocalSearchParams<{ show?: string }>();
  const [typed, setTyped] = useState('');
  const views: { name?: string; label: string; filter: PeopleFilter }[] = [
    { label: t`All`, filter: {} },
    { name: 'applied', label: t`Applications`, filter: { applied: true } },
    { name: 'couriers', label: t`Couriers`, filter: { role: 'courier' } },
  ];
  const q = useDebounced(typed).trim() || undefined;
  const people = usePeople({ ...views.find(({ name }) => name === show)?.filter, q });

  const top = (
    <>
      <SearchField label={t`Name, phone or e-mail`} value={typed} onChangeText={setTyped} />
      <ChipRow>
        {views.map(({ name, label }) => (
          <Chip
            key={label}
            label={label}
            selected={name === show}
            onPress={() => router.setParams({ show: name })}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <Screen scroll={false} title={t`People`} top={top}>
      <PagedList
        query={people}
        keyOf={(person) => person.id}
        renderItem={(person) => (
          <ListRow
            title={person.name || (person.deleted ? t`Deleted account` : t`No name yet`)}
            subtitle={contactOf(person)}
            right={<RoleBadge user={person} />}
            onPress={() => router.push(`/operator/people/${person.id}`)}
          />
        )}
        empty={
          <EmptyState
            art="magnifier"
            title={t`Nobody found`}
            message={t`People appear once they have signed in. Search by part of a name, or a whole number or address.`}
          />
        }
      />
    </Screen>
  );
}
