import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { isRefusal } from '@/api/errors';
import { useReceiverView } from '@/api/tracking';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';

import { ArrivedGift } from './ArrivedGift';
import { OnItsWay } from './OnItsWay';
import { ReceiverPage } from './ReceiverPage';

export function ReceiverScreen(): ReactElement {
  const { t } = useLingui();
  const { token } = useLocalSearchParams<{ token: string }>();
  const query = useReceiverView(token);

  // A revoked link must also take back what it was already showing.
  if (isRefusal(query.error)) {
    return (
      <ReceiverPage>
        <EmptyState
          art="letter"
          title={t`This link no longer works`}
          message={t`It has ended, or the sender has withdrawn it. Ask them for a new one.`}
        />
      </ReceiverPage>
    );
  }
  if (query.data?.gift) return <ArrivedGift token={token} view={query.data} gift={query.data.gift} />;
  return (
    <ReceiverPage>
      <QueryView query={query}>{(view) => <OnItsWay view={view} heardAt={query.dataUpdatedAt} />}</QueryView>
    </ReceiverPage>
  );
}
