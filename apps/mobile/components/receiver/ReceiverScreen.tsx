import type { ReceiverView } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactElement, type ReactNode } from 'react';

import { isRefusal } from '@/api/errors';
import { useReceiverView } from '@/api/receiver';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { SkeletonRows } from '@/components/ui/Skeleton';

import { ArrivedGift } from './ArrivedGift';
import { takeFirstWords } from './first-words';
import { GiftOffer } from './GiftOffer';
import { Headline } from './Headline';
import { OnItsWay } from './OnItsWay';
import { ReceiverPage } from './ReceiverPage';

export interface AddressFormProps {
  token: string;
  view: ReceiverView;
  /** Shown until the form's code has arrived. */
  meanwhile: ReactNode;
}

export function ReceiverScreen({
  AddressForm,
}: {
  AddressForm: ComponentType<AddressFormProps>;
}): ReactElement {
  const { t } = useLingui();
  const { token } = useLocalSearchParams<{ token: string }>();
  const query = useReceiverView(token);
  const [firstWords] = useState(takeFirstWords);
  const view = query.data;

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
  if (view?.gift) return <ArrivedGift token={token} view={view} gift={view.gift} />;
  if (view?.situation === 'awaiting_address') {
    const loading = (
      <ReceiverPage view={view}>
        <GiftOffer view={view} />
        <SkeletonRows count={3} />
      </ReceiverPage>
    );
    return <AddressForm token={token} view={view} meanwhile={loading} />;
  }
  return (
    <ReceiverPage view={view}>
      <QueryView query={query} skeleton={firstWords && <Headline art={undefined} {...firstWords} />}>
        {(loaded) => <OnItsWay view={loaded} heardAt={query.dataUpdatedAt} />}
      </QueryView>
    </ReceiverPage>
  );
}
