import { sellsCatalogueGoods } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useDrafts } from '@/stores/draft';
import { useUser } from '@/stores/session';

import { CatalogueStep } from './items/CatalogueStep';
import { ListStep } from './items/ListStep';
import { PackageStep } from './items/PackageStep';
import { ReviewStep } from './review/ReviewStep';
import { ServiceStep } from './ServiceStep';
import { stepNamed, type Step } from './steps';
import { StopsStep } from './stops/StopsStep';

// Earlier steps stay mounted under the current one, and must not draw again with each move.
const StepView = memo(function StepView({ step }: { step: Step }): ReactElement {
  const type = useDrafts((state) => state.type);
  if (step === 'service') return <ServiceStep />;
  if (step === 'stops') return <StopsStep key={type} type={type} />;
  if (step === 'review') return <ReviewStep key={type} type={type} />;
  if (sellsCatalogueGoods(type)) return <CatalogueStep key={type} type={type} />;
  return type === 'purchase' ? <ListStep /> : <PackageStep key={type} type={type} />;
});

export function WizardScreen(): ReactElement {
  const { t } = useLingui();
  const { step } = useLocalSearchParams();
  if (useUser()?.role === 'customer') return <StepView step={stepNamed(step)} />;
  return (
    <Screen title={t`New order`}>
      <EmptyState
        art="barrier"
        title={t`Only customers can order`}
        message={t`Sign in with a customer account to place an order.`}
      />
    </Screen>
  );
}
