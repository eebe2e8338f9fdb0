import { cargoOf, formatPhone, parcelsOf, type Order, type Stop } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { GiftCard } from '@/components/shared/card/GiftCard';
import { StopMarker } from '@/components/shared/map/Markers';
import { contactLine } from '@/components/shared/places/chosen-place';
import { windowWords } from '@/components/shared/when/window-words';
import { Box } from '@/components/ui/Box';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

import { PhotoThumb } from './PhotoThumb';
import { itemLabel, placeOf, shortCode } from './wording';

/** The person comes first, as on Review. A shop's name is too long to share its line. */
function stopWords(stop: Stop): { title: string; subtitle: string } {
  const who = stop.supplierId
    ? [stop.contactName, formatPhone(stop.contactPhone ?? '')]
    : [contactLine(stop)];
  const [title = '', ...details] = [...who, placeOf(stop), stop.directions].filter(Boolean);
  return { title, subtitle: details.join('\n') };
}

/** What was ordered and where it goes. */
export function OrderContents({ order }: { order: Order }): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const { gift, package: parcel, collectAmount } = order;
  const [size, weight] = [parcel?.size, format.decimal(parcel?.weightKg ?? 0)];
  const several = parcelsOf(order).length > 1;

  return (
    <Column>
      <Column gap="xxs">
        <Heading>{t`Order details`}</Heading>
        <Text variant="small" tone="muted" selectable>
          {`${shortCode(order.id)} · ${format.dateTime(order.createdAt)}`}
        </Text>
      </Column>
      <Box rows>
        {order.stops.map((stop, index) => (
          <ListRow
            key={stop.id}
            left={<StopMarker number={index + 1} state={stop.state} kind={stop.kind} />}
            {...stopWords(stop)}
            right={
              several &&
              stop.collectAmount !== undefined && (
                <Text variant="label">{format.money(stop.collectAmount)}</Text>
              )
            }
          />
        ))}
        {order.deliverAt !== undefined && (
          <ListRow icon="time-outline" title={t`Delivery window`} subtitle={windowWords(order.deliverAt)} />
        )}
        {cargoOf(order) === 'list' && (
          <ListRow
            icon="list-outline"
            title={t`Shopping list`}
            subtitle={order.items.map(itemLabel).join('\n')}
          />
        )}
        {parcel && (
          <ListRow
            icon="cube-outline"
            title={t`Package`}
            subtitle={t`Size ${size} · ${weight} kg`}
            right={
              parcel.photo !== undefined && (
                <PhotoThumb source={parcel.photo} label={t`Photo of the package`} />
              )
            }
          />
        )}
        {collectAmount !== undefined && (
          <ListRow icon="cash-outline" title={t`Amount to collect`} subtitle={format.money(collectAmount)} />
        )}
        {gift?.surprise && (
          <ListRow
            icon="eye-off-outline"
            title={t`A surprise`}
            subtitle={t`The courier calls you, not the receiver`}
          />
        )}
      </Box>
      {gift && <GiftCard design={gift.design} note={order.note} from={gift.from} photo={gift.photo} />}
    </Column>
  );
}
