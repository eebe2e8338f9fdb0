import { formatPhone, hasGoodsOut, isHeld, isOnTheRoad, type Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useWatchedOrder } from '@/api/operator';
import { Transcript } from '@/components/shared/messages/Transcript';
import { CostBox } from '@/components/shared/order/CostBox';
import { OrderContents } from '@/components/shared/order/OrderContents';
import { Receipt } from '@/components/shared/order/Receipt';
import { StatusBadge } from '@/components/shared/order/StatusBadge';
import { Timeline } from '@/components/shared/order/Timeline';
import { placeOf, shortCode } from '@/components/shared/order/wording';
import { Banner } from '@/components/ui/Banner';
import { Box } from '@/components/ui/Box';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SummaryBox } from '@/components/ui/SummaryBox';
import { Heading } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

import { SettlementBox } from '../money/SettlementBox';
import { ClaimBox } from './ClaimBox';
import { flagWords } from './flag-wording';
import { HeldStopBox } from './HeldStopBox';
import { OrderActions } from './OrderActions';
import { ReportBox } from './ReportBox';
import { WayBackSheet } from './WayBackSheet';

function PartyRow({
  id,
  part,
  person,
}: {
  id: string;
  part: string;
  person: Order['customer'];
}): ReactElement {
  const { t } = useLingui();
  return (
    <ListRow
      title={person?.name || t`Deleted account`}
      subtitle={[part, formatPhone(person?.phone ?? '')].filter(Boolean).join(' · ')}
      onPress={() => router.push(`/operator/people/${id}`)}
    />
  );
}

function Outcome({ order }: { order: Order }): ReactElement | null {
  const { t } = useLingui();
  const { money } = useFormat();
  const { review, goodsFate, courierId, courierPay = 0, tip } = order;
  const fates = {
    return: t`They go back`,
    write_off: t`Errand bears them`,
    customer: t`The customer bears them`,
    courier: t`The courier bears them`,
  };
  const lines = [
    { label: t`Reason for cancelling`, value: order.endReason ?? '' },
    { label: t`The goods`, value: goodsFate ? fates[goodsFate] : '' },
    { label: t`The courier's pay`, value: courierId ? money(courierPay) : '' },
    { label: t`Tip`, value: tip ? money(tip) : '' },
    { label: t`Rating`, value: review ? `${review.stars} / 5\n${review.comment ?? ''}`.trim() : '' },
  ].filter((line) => line.value);
  return lines.length > 0 ? <SummaryBox lines={lines} /> : null;
}

function GoodsOut({ order }: { order: Order }): ReactElement {
  const { t } = useLingui();
  const [closing, setClosing] = useState(false);
  return (
    <>
      <Banner
        mood="warning"
        icon="arrow-undo-outline"
        title={t`Goods are still to come back`}
        message={t`Call the courier if it takes long.`}
        action={{ label: t`Say what became of them`, onPress: () => setClosing(true) }}
      />
      {closing && <WayBackSheet order={order} onClose={() => setClosing(false)} />}
    </>
  );
}

function Case({ order }: { order: Order }): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const { settlement, courierId, stops, claims } = order;
  const held = isOnTheRoad(order.status) ? stops.filter(isHeld) : [];
  const reports = order.problems.filter(({ id }) => !claims.some((claim) => claim.id === id));

  return (
    <>
      <StatusBadge order={order} />
      {order.flags?.map((flag) => (
        <Banner key={flag} mood="warning" icon="flag" {...flagWords(flag)} />
      ))}
      {hasGoodsOut(order) && <GoodsOut order={order} />}
      {held.map((stop) => (
        <HeldStopBox key={stop.id} order={order} stop={stop} />
      ))}
      {claims.map((claim) => (
        <ClaimBox key={claim.id} order={order} claim={claim} />
      ))}
      {reports.map((report) => (
        <ReportBox key={report.id} order={order} report={report} />
      ))}
      {settlement && <SettlementBox settlement={settlement} />}
      <Box rows>
        <PartyRow id={order.customerId} part={t`Customer`} person={order.customer} />
        {courierId !== undefined && <PartyRow id={courierId} part={t`Courier`} person={order.courier} />}
      </Box>
      <OrderActions order={order} />
      <OrderContents order={order} />
      <Timeline order={order} />
      {stops.map((stop) => {
        const distance = format.distance(stop.offPinM ?? 0);
        return (
          stop.offPinM !== undefined && (
            <Banner
              key={stop.id}
              mood="warning"
              title={t`Handed over ${distance} from the pin`}
              message={placeOf(stop)}
            />
          )
        );
      })}
      <CostBox order={order} />
      <Receipt order={order} />
      <Outcome order={order} />
      <Heading>{t`Messages`}</Heading>
      {/* Operators get no event for a message, but each one changes the order. */}
      <Transcript key={order.revision} order={order} />
    </>
  );
}

export function OrderCaseScreen(): ReactElement {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const code = shortCode(id);
  return (
    <Screen title={t`Order ${code}`}>
      <QueryView query={useWatchedOrder(id)}>{(order) => <Case order={order} />}</QueryView>
    </Screen>
  );
}
