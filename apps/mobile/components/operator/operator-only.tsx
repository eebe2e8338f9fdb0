import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/stores/session';

/** The server refuses everyone else too. This tells them so, in place of a page of errors. */
export function operatorOnly(Page: ComponentType): ComponentType {
  return function OperatorPage(): ReactElement {
    const { t } = useLingui();
    if (useUser()?.role === 'operator') return <Page />;
    return (
      <Screen title={t`Console`}>
        <EmptyState
          art="barrier"
          title={t`This page is for operators`}
          action={{ label: t`Go to Home`, onPress: () => router.replace('/') }}
        />
      </Screen>
    );
  };
}
