import { nameIn, type Order, type Review } from '@errand/core';
import { t } from '@lingui/core/macro';

import { currentLang } from '@/lib/i18n';
import { SERVICE_LOOKS } from '@/lib/services';

/** For a social network, so it takes nothing from the order but the service and its catalogue products. */
export function reviewText(
  { type, items }: Pick<Order, 'type' | 'items'>,
  { stars, comment }: Review,
): string {
  const products = items
    .filter(({ productId, soldOut }) => productId && !soldOut)
    .map((item) => nameIn(currentLang(), item));
  const what = products.join(', ') || SERVICE_LOOKS[type].name();
  return [`${'★'.repeat(stars)} ${t`${stars}/5 for ${what} on Errand`}`, comment].filter(Boolean).join('\n');
}
