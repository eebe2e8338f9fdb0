import { useLingui } from '@lingui/react/macro';
import { createElement, type ComponentType, type ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';

import { useSignedInApp, type SignedInApp } from './use-signed-in-app';

/** A route's screen, from the part of the app that a browser fetches only for someone with an account. */
export function signedInPage(pick: (app: SignedInApp) => ComponentType): ComponentType {
  let page: ComponentType | undefined;
  return function SignedInPage(): ReactElement {
    const { t } = useLingui();
    const { app, failed } = useSignedInApp();
    if (app) return createElement((page ??= pick(app)));
    return (
      <Screen title="Errand" back={false}>
        {failed ? (
          <EmptyState
            art="antenna"
            title={t`No connection`}
            message={t`This page opens by itself when the connection is back.`}
            action={{ label: t`Try again`, onPress: () => location.reload() }}
          />
        ) : (
          <SkeletonRows />
        )}
      </Screen>
    );
  };
}
