import { parseAmount, parseWeight, type OrderType, type PaymentMethod, type Route } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { DESIGNS } from '@/components/shared/card/designs';
import { carriesPackage, requestOf, signatureOf } from '@/components/shared/draft/request';
import { useExits } from '@/components/shared/draft/steps';
import { RouteMap } from '@/components/shared/map/RouteMap';
import { contactLine } from '@/components/shared/places/chosen-place';
import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint';
import { Box } from '@/components/ui/Box';
import { Emoji } from '@/components/ui/Emoji';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Heading } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { SERVICE_LOOKS } from '@/lib/services';
import type { Draft } from '@/stores/draft';

import { StopNumber } from '../stops/StopNumber';
import { routeStops } from '../use-price';

interface Props {
  type: OrderType;
  draft: Draft;
  method: PaymentMethod;
}

const NO_LEGS: Route[] = [];

function Contents({ type, draft }: Pick<Props, 'type' | 'draft'>): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const { backTo } = useExits();
  const { size } = draft;
  const from = signatureOf(draft);
  const weight = format.decimal(parseWeight(draft.weight) ?? 0);
  const amount = format.money(parseAmount(draft.dropoffs[0].amount) ?? 0);
  const list = draft.list.flatMap(({ text, qty }) => (text.trim() ? `${text.trim()} × ${qty}` : []));
  const signature = from ? t`From ${from}` : t`Anonymous`;
  const art = (
    <Emoji name={type === 'gift' ? DESIGNS[draft.design].art : SERVICE_LOOKS[type].art} size={24} />
  );

  return (
    <>
      {type === 'gift' && (
        <ListRow
          left={art}
          title={draft.note || t`A card without a note`}
          subtitle={draft.surprise ? `${signature} · ${t`A surprise`}` : signature}
          onPress={() => backTo('stops')}
        />
      )}
      {type === 'purchase' && list.length > 0 && (
        <ListRow left={art} title={list.join('\n')} onPress={() => backTo('items')} />
      )}
      {type === 'collect' && (
        <ListRow left={art} title={t`Collect ${amount}`} onPress={() => backTo('stops')} />
      )}
      {carriesPackage(type, draft) && (
        <ListRow
          left={<Emoji name="package" size={24} />}
          title={t`Size ${size} · ${weight} kg`}
          onPress={() => backTo('items')}
        />
      )}
    </>
  );
}

export const OrderMap = memo(function OrderMap({
  type,
  draft,
  method,
  legs = NO_LEGS,
}: Props & { legs?: Route[] }): ReactElement {
  const stops = useMemo(
    () =>
      routeStops(requestOf(type, draft, method), draft.basket).map(({ lat, lng, placeName }) => ({
        lat,
        lng,
        label: placeName,
      })),
    [type, draft, method],
  );
  return (
    <AfterFirstPaint placeholder={<View style={styles.map} />}>
      <RouteMap stops={stops} legs={legs} style={styles.map} />
    </AfterFirstPaint>
  );
});

/** Each stop, and what travels. A row leads back to where it is edited. */
export const OrderOutline = memo(function OrderOutline({
  type,
  draft,
  method,
  onEditSender,
}: Props & { onEditSender: () => void }): ReactElement {
  const { t } = useLingui();
  const { backTo } = useExits();
  const stops = routeStops(requestOf(type, draft, method), draft.basket);

  return (
    <Column>
      <Heading>{t`Your order`}</Heading>
      <Box rows>
        {stops.map((stop, index) => {
          const kind = stop.kind;
          const supplier = stop.isShop && stop.contactName;
          return (
            <ListRow
              key={index}
              left={<StopNumber number={index + 1} />}
              title={supplier ?? stop.placeName}
              subtitle={supplier ? stop.placeName : contactLine(stop)}
              onPress={
                type === 'gift' && kind === 'pickup'
                  ? onEditSender
                  : () => backTo(supplier ? 'items' : 'stops')
              }
            />
          );
        })}
        <Contents type={type} draft={draft} />
      </Box>
    </Column>
  );
});

const styles = StyleSheet.create((theme) => ({
  map: { height: { xs: 168, md: 260 }, borderRadius: theme.radius.box },
}));
