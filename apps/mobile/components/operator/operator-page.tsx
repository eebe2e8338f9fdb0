import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { createElement, lazy, Suspense, type ComponentType, type ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useUser } from '@/stores/session';

import type { PAGES } from './pages';

// One lazy component for them all, because React holds each new one back for 300 ms.
const Page = lazy(async () => {
  const pages = (await import('./pages')).PAGES;
  return { default: ({ name }: { name: keyof typeof PAGES }) => createElement(pages[name]) };
});

/** Loads a page of the console for an operator. The server refuses everyone else too; this tells them so. */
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
    const loading = (
      <Screen title={t`Console`}>
        <SkeletonRows />
      </Screen>
    );
    return (
      <Suspense fallback={loading}>
        <Page name={name} />
      </Suspense>
    );
  };
}
