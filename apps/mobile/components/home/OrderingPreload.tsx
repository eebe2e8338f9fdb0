import { GIFT_TAG } from '@errand/core';

import { useAddresses } from '@/api/addresses';
import { useOrders } from '@/api/orders';
import { useSavedCards } from '@/api/payments';
import { useRecentStops } from '@/api/places';
import { useProducts } from '@/api/products';
import { useBalance } from '@/api/wallet';

/** Loads what the wizard needs, so that it works offline and does not change its way to pay as replies arrive. */
export function OrderingPreload(): null {
  useAddresses();
  useRecentStops();
  useOrders('past');
  useBalance();
  useSavedCards();
  useProducts({ tags: [GIFT_TAG] });
  useProducts();
  return null;
}
