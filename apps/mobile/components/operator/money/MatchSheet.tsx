import type { Arrival, ArrivalMatch } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { usePeople } from '@/api/operator';
import { matchArrival, useExpectedTransfers } from '@/api/operator-money';
import { contactOf } from '@/components/shared/person/identity';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { toast } from '@/lib/toast';
import { useDebounced } from '@/lib/use-debounced';

interface Owner {
  name: string;
  match: ArrivalMatch;
}

interface ListProps {
  onChoose: (owner: Owner) => void;
}

function ExpectedOwners({ onChoose }: ListProps): ReactElement {
  const { money, dateTime } = useFormat();
  return (
    <QueryView query={useExpectedTransfers()}>
      {(transfers) =>
        transfers.map(({ id, userName, amount, memo, at }) => (
          <ListRow
            key={id}
            title={`${userName} · ${money(amount)}`}
            subtitle={`${memo} · ${dateTime(at)}`}
            onPress={() => onChoose({ name: userName, match: { paymentId: id } })}
          />
        ))
      }
    </QueryView>
  );
}

function FoundOwners({ q, onChoose }: ListProps & { q: string }): ReactElement {
  const { t } = useLingui();
  return (
    <QueryView query={usePeople({ q })}>
      {(people) =>
        people.length === 0 ? (
          <Text tone="muted">{t`Nobody found`}</Text>
        ) : (
          people.map((person) => (
            <ListRow
              key={person.id}
              title={person.name || t`No name yet`}
              subtitle={contactOf(person)}
              onPress={() =>
                onChoose({ name: person.name || contactOf(person), match: { userId: person.id } })
              }
            />
          ))
        )
      }
    </QueryView>
  );
}

export function MatchSheet({ arrival, onClose }: { arrival: Arrival; onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const amount = useFormat().money(arrival.amount);
  const [typed, setTyped] = useState('');
  const [owner, setOwner] = useState<Owner>();
  const q = useDebounced(typed).trim();
  const name = owner?.name;
  const { userId, userName = '' } = arrival;

  return (
    <Sheet open title={t`Whose is ${amount}?`} onClose={onClose}>
      <Text tone="muted">{t`Choose the transfer that it was meant to be, or find its owner.`}</Text>
      <SearchField label={t`Name, phone or e-mail`} maxLength={100} value={typed} onChangeText={setTyped} />
      <Column gap="xxs">
        {userId !== undefined && (
          <ListRow
            title={userName}
            subtitle={t`Made this card payment`}
            onPress={() => setOwner({ name: userName, match: { userId } })}
          />
        )}
        {q ? <FoundOwners q={q} onChoose={setOwner} /> : <ExpectedOwners onChoose={setOwner} />}
      </Column>
      {owner && (
        <ActionSheet
          title={t`Give ${amount} to ${name}?`}
          message={
            'paymentId' in owner.match
              ? t`It goes to their wallet, and pays what that transfer was for if it is enough.`
              : t`It goes to their wallet.`
          }
          confirmLabel={t`Yes, it is theirs`}
          action={() => matchArrival(arrival.id, owner.match)}
          onDone={() => {
            toast.show(t`Transfer matched`);
            onClose();
          }}
          onClose={() => setOwner(undefined)}
        />
      )}
    </Sheet>
  );
}
