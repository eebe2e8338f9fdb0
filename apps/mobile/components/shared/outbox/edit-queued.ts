import { router } from 'expo-router';

import { placedOrder } from '@/api/placed-order';
import { findProduct } from '@/api/products';
import { lineOf } from '@/components/shared/draft/basket';
import { withFreshDraft } from '@/components/shared/draft/entry';
import { draftOfRequest } from '@/components/shared/draft/restore';
import { openStep } from '@/components/shared/draft/steps';
import { isOnline } from '@/lib/connectivity';
import { choosePayWith, editDraft, replaceOrderKey } from '@/stores/draft';
import { findEntry, withdrawEntry, type QueuedOrder } from '@/stores/outbox';

/** Takes an order out of the queue and back to Review, unless it turns out to have arrived. */
export async function editQueued({ key, body, photo, refusal }: QueuedOrder): Promise<void> {
  const placed = !refusal && isOnline() && (await placedOrder(key).catch(() => null));
  if (placed) return router.push(`/order/${placed.id}`);
  const basket = await Promise.all(
    (body.items ?? []).flatMap(({ productId, qty, note }) =>
      productId ? findProduct(productId).then((product) => ({ ...lineOf(product, qty), note })) : [],
    ),
  );
  withFreshDraft(body.type, () => {
    // It may have been sent while the question was open.
    if (!findEntry(key)) return;
    withdrawEntry(key);
    editDraft(body.type, { ...draftOfRequest(body, basket), photo: photo?.uri ?? null });
    // Should an earlier send have arrived after all, the same key makes no second order.
    replaceOrderKey(body.type, key);
    choosePayWith(body.type, body.paymentMethod);
    openStep('review');
  });
}
