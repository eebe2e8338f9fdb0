import {
  parseAmount,
  parseWeight,
  SERVICES,
  type OrderType,
  type PaymentMethod,
  type Route,
} from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { DESIGNS } from '@/components/shared/card/designs';
import { cargoIn, collectsCash, requestOf, visitsSenderForCash } from '@/components/shared/draft/request';
import { useExits } from '@/components/shared/draft/steps';
import { RouteMap } from '@/components/shared/map/RouteMap';
import { contactLine } from '@/components/shared/places/chosen-place';
import { windowWords } from '@/components/shared/when/window-words';
import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint';
import { Box } from '@/components/ui/Box';
import { Emoji } from '@/components/ui/Emoji';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { SERVICE_LOOKS } from '@/lib/services';
import type { Draft } from '@/stores/draft';

import { totalToCollect } from '../step-schemas';
import { StopNumber } from '../stops/StopNumber';
import { routeStops } from '../use-price';

interface Props {
  type: OrderType;
  draft: Draft;
  method: PaymentMethod;
}

const NO_LEGS: Route[] = [];

function CardRow({ type, draft, method }: Props): ReactElement {
  const { t } = useLingui();
  const { backTo } = useExits();
  const { note, gift } = requestOf(type, draft, method);
  const from = gift?.from;
  const facts = [
    from ? t`From ${from}` : t`Anonymous`,
    draft.photo && t`With a photo`,
    gift?.surprise && t`A surprise`,
    gift?.textReceiver && t`Link by SMS`,
  ];
  return (
    <ListRow
      left={<Emoji name={DESIGNS[draft.design].art} size={24} />}
      title={note ?? t`A card without a note`}
      subtitle={facts.filter(Boolean).join(' · ')}
      onPress={() => backTo('stops')}
    />
  );
}

function Contents(props: Props): ReactElement {
  const { type, draft } = props;
  const { t } = useLingui();
  const format = useFormat();
  const { backTo } = useExits();
  const { size } = draft;
  const cargo = cargoIn(type, draft);
  const weight = format.decimal(parseWeight(draft.weight) ?? 0);
  const amount = format.money(totalToCollect(draft));
  const list = draft.list.flatMap(({ text, qty }) => (text.trim() ? `${text.trim()} × ${qty}` : []));

  return (
    <>
      {SERVICES[type].hasCard && <CardRow {...props} />}
      {cargo === 'list' && list.length > 0 && (
        <ListRow
          left={<Emoji name={SERVICE_LOOKS[type].art} size={24} />}
          title={list.join('\n')}
          onPress={() => backTo('items')}
        />
      )}
      {collectsCash(type, draft) && (
        <ListRow
          left={<Emoji name="banknote" size={24} />}
          title={t`Collect ${amount}`}
          onPress={() => backTo('stops')}
        />
      )}
      {cargo === 'package' && (
        <ListRow
          left={<Emoji name="package" size={24} />}
          title={t`Size ${size} · ${weight} kg`}
          onPress={() => backTo('items')}
        />
      )}
    </>
  );
}

/** The map, under the time if there is one. A gift whose receiver chooses has neither yet. */
export const OrderMap = memo(function OrderMap({
  type,
  draft,
  method,
  legs = NO_LEGS,
}: Props & { legs?: Route[] }): ReactElement {
  const { t } = useLingui();
  const { backTo } = useExits();
  const request = useMemo(() => requestOf(type, draft, method), [type, draft, method]);
  const stops = useMemo(
    () =>
      routeStops(request, draft.basket).map(({ lat, lng, placeName }) => ({ lat, lng, label: placeName })),
    [request, draft.basket],
  );
  const { deliverAt, gift } = request;

  if (gift?.askAddress) {
    const name = gift.to;
    return (
      <Box rows>
        <ListRow
          strong
          icon="link-outline"
          title={name ? t`${name} chooses where and when` : t`The receiver chooses where and when`}
          subtitle={t`Once you have paid, you get a link to send them.`}
          onPress={() => backTo('stops')}
        />
      </Box>
    );
  }
  return (
    <>
      {deliverAt && (
        <Box rows>
          <ListRow
            strong
            icon="time-outline"
            title={windowWords(deliverAt)}
            subtitle={draft.dropoffs.length > 1 ? t`At the first drop-off` : undefined}
            onPress={() => backTo('stops')}
          />
        </Box>
      )}
      <AfterFirstPaint placeholder={<View style={styles.map} />}>
        <RouteMap stops={stops} legs={legs} style={styles.map} />
      </AfterFirstPaint>
    </>
  );
});

/** Each stop with all that the courier will read of it, and what travels. A row leads back to where it is edited. */
export const OrderOutline = memo(function OrderOutline({
  onEditSender,
  ...props
}: Props & { onEditSender: () => void }): ReactElement {
  const { type, draft, method } = props;
  const { t } = useLingui();
  const { money } = useFormat();
  const { backTo } = useExits();
  const stops = routeStops(requestOf(type, draft, method), draft.basket);

  return (
    <Column>
      <Heading>{t`Your order`}</Heading>
      <Box rows>
        {stops.map((stop, index) => {
          const amount = parseAmount(String(stop.collectAmount ?? ''));
          const [title = '', ...details] = [contactLine(stop), stop.placeName, stop.directions].filter(
            Boolean,
          );
          const isSender = stop.kind === 'pickup' && visitsSenderForCash(type, draft);
          return (
            <ListRow
              key={index}
              left={<StopNumber number={index + 1} />}
              title={title}
              subtitle={details.join('\n')}
              right={amount ? <Text variant="label">{money(amount)}</Text> : undefined}
              onPress={isSender ? onEditSender : () => backTo(stop.isShop ? 'items' : 'stops')}
            />
          );
        })}
        <Contents {...props} />
      </Box>
    </Column>
  );
});

const styles = StyleSheet.create((theme) => ({
  map: { height: { xs: 168, md: 260 }, borderRadius: theme.radius.box },
}));
