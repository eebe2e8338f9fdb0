import type { OrderType } from '@errand/core';
import { t } from '@lingui/core/macro';

export function whoPaysCash(type: OrderType): string {
  switch (type) {
    case 'gift':
      return t`The courier comes to you first`;
    case 'delivery':
      return t`The sender pays at the pick-up`;
    case 'collect':
      return t`You pay the fee at the pick-up`;
    default:
      return t`The receiver pays at the drop-off`;
  }
}
