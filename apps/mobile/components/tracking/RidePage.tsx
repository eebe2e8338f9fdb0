import { isPlaced, type Order } from '@errand/core';
import type { ReactElement } from 'react';

import { MessagesButton } from '@/components/shared/messages/MessagesButton';
import { heldStop, openPriceRequest } from '@/components/shared/order/attention';
import { CourierRow } from '@/components/shared/order/CourierRow';
import { orderTitle } from '@/components/shared/order/wording';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';

import { Hero } from './Hero';
import { MapPage } from './MapPage';
import { orderBanners } from './order-banners';
import { OrderDetails } from './OrderDetails';
import { OrderMap } from './OrderMap';
import { OrderNews } from './OrderNews';
import { TrackingHead } from './TrackingHead';
import type { Actions } from './use-actions';
import { useHandOver } from './use-hand-over';

const RESTING_SHARE = { moving: 0.5, asking: 0.68 };

/** An order from its payment to its last stop. It has a map unless its receiver chose the address. */
export function RidePage({ order, actions }: { order: Order; actions: Actions }): ReactElement {
  const { main, others, leadsToMessages } = actions;
  const handOver = useHandOver(order);
  const footer = handOver?.footer ?? (main && <Button {...main} />);
  const head = <TrackingHead order={order} />;
  const news = [
    heldStop(order)?.id,
    openPriceRequest(order)?.mayEndAt,
    ...orderBanners(order).map(({ title }) => title),
  ];
  const body = (
    <>
      {handOver?.choices}
      <OrderNews order={order} />
      {order.courier && !handOver && (
        <CourierRow courier={order.courier}>
          {!leadsToMessages && <MessagesButton order={order} />}
        </CourierRow>
      )}
      <OrderDetails order={order} actions={others} />
    </>
  );

  return (
    <>
      {order.stops.every(isPlaced) ? (
        <MapPage
          map={(covered) => <OrderMap order={order} {...covered} />}
          title={orderTitle(order)}
          news={news.filter(Boolean).join()}
          restingShare={handOver || order.status === 'draft' ? RESTING_SHARE.asking : RESTING_SHARE.moving}
          head={head}
          footer={footer}
        >
          {body}
        </MapPage>
      ) : (
        <Screen title={orderTitle(order)} footer={footer}>
          {!handOver && <Hero order={order} />}
          {head}
          {body}
        </Screen>
      )}
      {handOver?.sheet}
    </>
  );
}
