import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function ProfileScreen(): ReactElement {
  const { t } = useLingui();
  return <Screen title={t`Profile`}>{null}</Screen>;
}
