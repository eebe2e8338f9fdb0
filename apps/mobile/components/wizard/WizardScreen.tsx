import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/stores/session';

import { StepHost } from './StepHost';
import { stepNamed } from './steps';

export function WizardScreen(): ReactElement {
  const { t } = useLingui();
  const { step } = useLocalSearchParams();
  if (useUser()?.role === 'customer') return <StepHost step={stepNamed(step)} />;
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
