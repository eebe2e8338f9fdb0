import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function MissingPageScreen(): ReactElement {
  const { t } = useLingui();
  return (
    <Screen>
      <EmptyState
        art="map"
        title={t`This page does not exist`}
        message={t`The link may be incomplete or out of date.`}
        action={{ label: t`Go to Home`, onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
