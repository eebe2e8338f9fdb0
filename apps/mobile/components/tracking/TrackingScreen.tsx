import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { OwnOrder } from './OwnOrder';
import { Tracking } from './Tracking';

export function TrackingScreen(): ReactElement {
  const { t } = useLingui();
  return <OwnOrder title={t`Your order`}>{(order) => <Tracking key={order.id} order={order} />}</OwnOrder>;
}
