import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { createElement, type ComponentType, type ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/stores/session';

import { PAGES } from './pages';

/** A page of the console, for an operator. The server refuses everyone else too; this tells them so. */
export function operatorPage(name: keyof typeof PAGES): ComponentType {
  return function OperatorPage(): ReactElement {
    const { t } = useLingui();
    if (useUser()?.role !== 'operator')
      return (
        <Screen title={t`Console`}>
          <EmptyState
            art="barrier"
            title={t`This page is for operators`}
            action={{ label: t`Go to Home`, onPress: () => router.replace('/') }}
          />
        </Screen>
      );
    return createElement(PAGES[name]);
  };
}
