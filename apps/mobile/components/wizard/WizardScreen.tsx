import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { stepNamed } from '@/components/shared/draft/steps';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useDrafts } from '@/stores/draft';
import { useUser } from '@/stores/session';

import { StepView } from './StepView';

export function WizardScreen(): ReactElement {
  const { t } = useLingui();
  const { step } = useLocalSearchParams();
  const type = useDrafts((state) => state.type);
  if (useUser()?.role === 'customer') return <StepView key={type} step={stepNamed(step)} type={type} />;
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
