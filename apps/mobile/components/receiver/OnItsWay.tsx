import {
  isCarrying,
  receiverOutlook,
  receiverTitle,
  SERVICES,
  type ReceiverView,
  type Situation,
} from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { RouteMap } from '@/components/shared/map/RouteMap';
import { CourierRow } from '@/components/shared/order/CourierRow';
import { ageWords } from '@/components/shared/order/wording';
import { windowWords } from '@/components/shared/when/window-words';
import { Banner } from '@/components/ui/Banner';
import type { EmojiName } from '@/components/ui/Emoji';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { useLang } from '@/lib/i18n';
import { SERVICE_LOOKS } from '@/lib/services';
import { useNow } from '@/lib/use-now';

import { deliveredWords } from './delivered-words';
import { Headline } from './Headline';
import { Milestones } from './Milestones';

/** The situations in which it may still come, and those with a picture of their own because it may not. */
const MAY_COME: Situation[] = [
  'scheduled',
  'searching',
  'fetching',
  'on_its_way',
  'silent',
  'held',
  'with_operator',
];
const TROUBLE_ART: Partial<Record<Situation, EmojiName>> = {
  silent: 'antenna',
  held: 'scooter',
  with_operator: 'scooter',
  returning: 'barrier',
  returned: 'barrier',
  no_courier: 'barrier',
  cancelled: 'barrier',
};

interface Props {
  view: ReceiverView;
  /** When the view arrived, on the device's clock. */
  heardAt: number;
}

export function OnItsWay({ view, heardAt }: Props): ReactElement {
  const { t } = useLingui();
  const lang = useLang();
  const { type, status, situation, dropoff, position, courier, collectAmount } = view;
  const amount = useFormat().money(collectAmount ?? 0);
  const sinceS = Math.max(0, Math.floor((useNow() - heardAt) / 1000));
  const ageS = (position?.ageS ?? 0) + sinceS;
  const age = ageWords(ageS);
  const trouble = view.declined ? 'letter' : TROUBLE_ART[situation];

  return (
    <>
      <Headline
        art={trouble ?? SERVICE_LOOKS[type].art}
        quiet={Boolean(trouble)}
        title={receiverTitle(view, lang)}
        outlook={receiverOutlook(view, { lang, ageS, wordWindow: windowWords }) || deliveredWords(view)}
      />
      {MAY_COME.includes(situation) && (
        <>
          <Milestones reached={isCarrying(status) ? 2 : Number(Boolean(courier))} />
          {collectAmount !== undefined && (
            <Banner
              icon="cash-outline"
              title={t`Please have ${amount} ready`}
              message={t`Hand it to the courier in cash.`}
            />
          )}
          {dropoff && (
            <Column gap="xs">
              <RouteMap
                stops={[{ lat: dropoff.lat, lng: dropoff.lng, label: dropoff.placeName }]}
                legs={[]}
                courier={position}
                style={styles.map}
              />
              <Text>{dropoff.placeName}</Text>
              {!trouble && (
                <Text variant="small" tone="muted">
                  {position
                    ? t`Position updated ${age}`
                    : t`The courier appears on the map once on the way to you.`}
                </Text>
              )}
            </Column>
          )}
          {courier && <CourierRow courier={courier} />}
          {SERVICES[type].hasCard && (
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
