import { hasEnded, type ReceiverView } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { RouteMap } from '@/components/shared/map/RouteMap';
import { CourierRow } from '@/components/shared/order/CourierRow';
import { ageWords } from '@/components/shared/order/wording';
import { Banner } from '@/components/ui/Banner';
import { Emoji } from '@/components/ui/Emoji';
import { Column } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { SERVICE_LOOKS } from '@/lib/services';
import { useNow } from '@/lib/use-now';

import { Milestones } from './Milestones';
import { receiverOutlook, receiverTitle } from './receiver-wording';

interface Props {
  view: ReceiverView;
  /** When the view arrived, on the device's clock. */
  heardAt: number;
}

export function OnItsWay({ view, heardAt }: Props): ReactElement {
  const { t } = useLingui();
  const { type, status, dropoff, position, courier, collectAmount } = view;
  const amount = useFormat().money(collectAmount ?? 0);
  const sinceS = Math.max(0, Math.floor((useNow() - heardAt) / 1000));
  const ageS = (position?.ageS ?? 0) + sinceS;
  const age = ageWords(ageS);
  const ended = hasEnded(status);

  return (
    <>
      <Column center gap="xs">
        <Emoji name={ended && status !== 'delivered' ? 'barrier' : SERVICE_LOOKS[type].art} size={88} />
        <Heading variant="title" center>
          {receiverTitle(view)}
        </Heading>
        <Text variant={ended ? 'body' : 'strong'} tone={ended ? 'muted' : 'tint'} center aria-live="polite">
          {receiverOutlook(view, ageS)}
        </Text>
      </Column>
      {!ended && (
        <>
          <Milestones status={status} />
          {collectAmount !== undefined && (
            <Banner
              icon="cash-outline"
              title={t`Please have ${amount} ready`}
              message={t`Hand it to the courier in cash.`}
            />
          )}
          <Column gap="xs">
            <RouteMap
              stops={[{ lat: dropoff.lat, lng: dropoff.lng, label: dropoff.placeName }]}
              legs={[]}
              courier={position}
              style={styles.map}
            />
            <Text>{dropoff.placeName}</Text>
            <Text variant="small" tone="muted">
              {position
                ? t`Position updated ${age}`
                : t`The courier appears on the map once on the way to you.`}
            </Text>
          </Column>
          {courier && <CourierRow courier={courier} />}
          {type === 'gift' && (
            <Banner
              mood="success"
              icon="gift-outline"
              title={t`There is nothing to pay`}
              message={t`Keep this page: when the gift arrives, its card opens here.`}
            />
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({ map: { height: 240, borderRadius: theme.radius.box } }));
