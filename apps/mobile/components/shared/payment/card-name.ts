import type { SavedCard } from '@errand/core';
import { t } from '@lingui/core/macro';

export function cardName({ brand, last4 }: Pick<SavedCard, 'brand' | 'last4'>): string {
  if (!last4) return t`Card`;
  return brand === 'Card' ? t`Card ending ${last4}` : t`${brand} ending ${last4}`;
}
