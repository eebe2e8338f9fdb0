import { formatPhone, isPlaced, parcelsOf, straightRoute, type Order, type Stop } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MessagesButton } from '@/components/shared/messages/MessagesButton';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { call } from '@/lib/call';
import { useFormat } from '@/lib/format';
import { toast } from '@/lib/toast';
import { moveDemoSpot, useOwnPosition } from '@/stores/demo-spot';
import { useLocation } from '@/stores/location';

import { parcelNumber } from './job-stops';
import { StopLine } from './StopLine';
import { readyWords, stopRole } from './wording';

const ARRIVED_M = 50;

export function CurrentStop({ job, stop }: { job: Order; stop: Stop }): ReactElement | null {
  const { t } = useLingui();
  const { distance } = useFormat();
  const position = useOwnPosition();
  const standsInCentre = useLocation((location) => location.standsInCentre);
  if (!isPlaced(stop)) return null;

  const awayM = position ? straightRoute(position, stop).distanceM : 0;
  const away = distance(awayM);
  const parcel = parcelNumber(job, stop);
  // With several parcels on the bike, another try has to say which one it is for.
  const again = parcel !== undefined && parcel !== stop.seq && parcelsOf(job).length > 1;
  const role = [stopRole(job, stop), again && t`Parcel ${parcel}`].filter(Boolean).join(' · ');
  const atGiftDoor = stop.tasks.includes('show_card');
  const surprise = atGiftDoor && job.gift?.surprise === true;
  const anonymous = atGiftDoor && !job.gift?.from;
  const warnings = [
    (stop.precision ?? 'exact') !== 'exact' && t`The pin is a guess. Go by the address.`,
    surprise && t`This is a surprise. Call the sender, not the receiver.`,
    anonymous && t`The sender is anonymous. Do not say who it is from.`,
  ].filter((warning) => warning !== false);

  const atShop = stop.kind === 'buy' || stop.supplierId !== undefined;
  const stopPhone = surprise ? undefined : stop.contactPhone;
  const customerPhone = job.customer?.phone;
  const contactName =
    stop.contactName ?? (atShop || stop.kind === 'dropoff' ? undefined : job.customer?.name);
  const [contact, contactDetail] = [contactName, stopPhone && formatPhone(stopPhone)].filter(Boolean);
  const doorCall = stop.tasks.includes('hand_over') ? t`Call receiver` : t`Call payer`;
  const stopCall = atShop ? t`Call shop` : stop.kind === 'dropoff' ? doorCall : t`Call pick-up`;
  const ready = readyWords(stop);

  const open = (url: string): void =>
    void Linking.openURL(url).catch(() => toast.error(t`This device has no app for that.`));
  const callButton = (label: string, phone: string): ReactElement => (
    <Button
      compact
      variant="outline"
      icon="call-outline"
      label={label}
      style={styles.action}
      onPress={() => call(phone)}
    />
  );

  return (
    <Box role="group" aria-label={t`Current stop`}>
      <StopLine stop={stop} detail={awayM > ARRIVED_M ? t`${role} · about ${away} away` : role} />
      {contact ? <ListRow icon="person-outline" title={contact} subtitle={contactDetail} /> : null}
      {stop.directions ? <ListRow icon="trail-sign-outline" title={stop.directions} /> : null}
      {ready ? <ListRow icon="time-outline" title={ready} /> : null}
      {warnings.map((warning) => (
        <Text key={warning} variant="label" tone="warning">
          {warning}
        </Text>
      ))}
      <Row wrap>
        <Button
          compact
          variant="outline"
          icon="navigate-outline"
          label={t`Directions`}
          style={styles.action}
          onPress={() =>
            open(
              `https://www.google.com/maps/dir/?api=1&travelmode=two-wheeler&destination=${stop.lat},${stop.lng}`,
            )
          }
        />
        {stopPhone && stopPhone !== customerPhone ? callButton(stopCall, stopPhone) : null}
        {customerPhone ? callButton(job.gift ? t`Call sender` : t`Call customer`, customerPhone) : null}
        <MessagesButton large order={anonymous ? { ...job, customer: undefined } : job} />
      </Row>
      {standsInCentre && awayM > ARRIVED_M && (
        <Button
          compact
          variant="quiet"
          icon="sparkles-outline"
          label={t`Demo: move me to this stop`}
          onPress={() => moveDemoSpot(stop)}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
