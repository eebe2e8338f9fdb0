import type { Order } from '@errand/core';
import type { ReactElement } from 'react';

import { openPriceRequest } from '@/components/shared/order/attention';
import { PaymentUnderWay } from '@/components/shared/payment/PaymentUnderWay';
import { Banner } from '@/components/ui/Banner';

import { orderBanners } from './order-banners';
import { PriceRequest } from './PriceRequest';
import { Thanks } from './Thanks';

/** What stands directly under the headline: questions for the customer first, then what she should know. */
export function OrderNews({ order }: { order: Order }): ReactElement {
  const priceRequest = openPriceRequest(order);
  return (
    <>
      <PaymentUnderWay order={order} />
      {priceRequest && <PriceRequest order={order} request={priceRequest} />}
      {orderBanners(order).map((banner) => (
        <Banner key={banner.title} {...banner} />
      ))}
      <Thanks order={order} />
    </>
  );
}
