import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function OrdersScreen(): ReactElement {
  const { t } = useLingui();
  return <Screen title={t`Orders`}>{null}</Screen>;
}
