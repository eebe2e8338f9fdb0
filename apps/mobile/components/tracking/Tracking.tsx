import { currentStopIndex, hasEnded, isOnTheRoad, isPlaced, SIMULATED_MARK, type Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { RouteMap } from '@/components/shared/map/RouteMap';
import { openPriceRequest } from '@/components/shared/order/attention';
import { CostBox } from '@/components/shared/order/CostBox';
import { CourierRow } from '@/components/shared/order/CourierRow';
import { OrderContents } from '@/components/shared/order/OrderContents';
import { Receipt } from '@/components/shared/order/Receipt';
import { Timeline } from '@/components/shared/order/Timeline';
import { orderTitle } from '@/components/shared/order/wording';
import { CheckingPayment } from '@/components/shared/payment/CheckingPayment';
import { PaySheet } from '@/components/shared/payment/PaySheet';
import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { useCourierPosition } from '@/stores/live';

import { CancelSheet } from './CancelSheet';
import { LinkSheet } from './LinkSheet';
import { MapPage } from './MapPage';
import { orderBanners } from './order-banners';
import { MainAction, OtherActions, type OrderSheetName } from './OrderActions';
import { PriceRequest } from './PriceRequest';
import { ProblemSheet } from './ProblemSheet';
import { Thanks } from './Thanks';
import { TrackingHead } from './TrackingHead';

const RESTING_SHARE = { moving: 0.5, still: 0.68 };

function OrderMap({
  order,
  ...covered
}: {
  order: Order;
  topInset: number;
  bottomInset: number;
}): ReactElement {
  const position = useCourierPosition(order.id);
  return (
    <RouteMap
      interactive
      stops={order.stops.filter(isPlaced).map((stop) => ({ ...stop, label: stop.placeName }))}
      legs={order.legs}
      courier={isOnTheRoad(order.status) ? position : undefined}
      ridingLeg={currentStopIndex(order) - 1}
      {...covered}
      style={styles.map}
    />
  );
}

export function Tracking({ order }: { order: Order }): ReactElement {
  const { t } = useLingui();
  const [sheet, setSheet] = useState<OrderSheetName>();
  const close = (): void => setSheet(undefined);
  const priceRequest = openPriceRequest(order);
  const banners = orderBanners(order);
  const news = [priceRequest?.mayEndAt, order.thanks, ...banners.map(({ title }) => title)];
  const draft = order.status === 'draft';

  return (
    <>
      <MapPage
        map={(covered) => <OrderMap order={order} {...covered} />}
        title={orderTitle(order)}
        news={news.filter(Boolean).join()}
        restingShare={draft || hasEnded(order.status) ? RESTING_SHARE.still : RESTING_SHARE.moving}
        head={<TrackingHead order={order} />}
        footer={<MainAction order={order} onOpen={setSheet} />}
      >
        {order.pendingPayment && <CheckingPayment confirmUrl={order.pendingPayment.confirmUrl} />}
        {priceRequest && <PriceRequest order={order} request={priceRequest} />}
        {banners.map((banner) => (
          <Banner key={banner.title} {...banner} />
        ))}
        {order.thanks !== undefined && (
          <Thanks text={order.thanks} receiver={order.stops.at(-1)?.contactName} />
        )}
        {order.courier && <CourierRow courier={order.courier} />}
        {isOnTheRoad(order.status) && order.courier?.name.endsWith(SIMULATED_MARK) && (
          <Text variant="small" tone="muted">
            {t`Demo: this courier is simulated, and does the whole trip in about a minute. The times are a real rider's.`}
          </Text>
        )}
        {!draft && <Timeline order={order} />}
        <OtherActions order={order} onOpen={setSheet} />
        <OrderContents order={order} />
        <Column>
          <Heading>{t`Cost and payment`}</Heading>
          <CostBox order={order} />
          <Receipt order={order} />
        </Column>
      </MapPage>
      <PaySheet order={order} open={sheet === 'pay'} onClose={close} />
      <ProblemSheet orderId={order.id} open={sheet === 'problem'} onClose={close} />
      {sheet === 'link' && <LinkSheet order={order} onClose={close} />}
      {sheet === 'cancel' && <CancelSheet order={order} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
