import type { SavedCard } from '@errand/core';
import { t } from '@lingui/core/macro';

export function cardName({ brand, last4 }: SavedCard): string {
  return brand === 'Card' ? t`Card ending ${last4}` : t`${brand} ending ${last4}`;
}
