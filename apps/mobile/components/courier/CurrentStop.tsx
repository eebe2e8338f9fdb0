import { formatPhone, straightRoute, type Order, type Stop } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { toast } from '@/lib/toast';
import { moveDemoSpot, useOwnPosition } from '@/stores/demo-spot';
import { useLocation } from '@/stores/location';

import { StopLine } from './StopLine';
import { stopRole } from './wording';

const ARRIVED_M = 50;

export function CurrentStop({ job, stop }: { job: Order; stop: Stop }): ReactElement {
  const { t } = useLingui();
  const { distance } = useFormat();
  const position = useOwnPosition();
  const standsInCentre = useLocation((location) => location.standsInCentre);
  const awayM = position ? straightRoute(position, stop).distanceM : 0;
  const away = distance(awayM);
  const role = stopRole(job.type, stop.kind);

  const surprise = job.gift?.surprise === true && stop.kind === 'dropoff';
  const stopPhone = surprise ? undefined : stop.contactPhone;
  const customerPhone = job.customer?.phone;
  const contactName = stop.contactName ?? (stop.kind === 'pickup' ? job.customer?.name : undefined);
  const [contact, contactDetail] = [contactName, stopPhone && formatPhone(stopPhone)].filter(Boolean);
  const stopCall = {
    buy: t`Call shop`,
    pickup: t`Call pick-up`,
    dropoff: job.type === 'collect' ? t`Call payer` : t`Call receiver`,
  }[stop.kind];

  const open = (url: string): void =>
    void Linking.openURL(url).catch(() => toast.error(t`This device has no app for that.`));
  const call = (label: string, phone: string): ReactElement => (
    <Button
      compact
      variant="outline"
      icon="call-outline"
      label={label}
      style={styles.action}
      onPress={() => open(`tel:${phone}`)}
    />
  );

  return (
    <Box role="group" aria-label={t`Current stop`}>
      <StopLine
        seq={stop.seq}
        title={stop.placeName}
        detail={awayM > ARRIVED_M ? t`${role} · about ${away} away` : role}
      />
      {contact ? <ListRow icon="person-outline" title={contact} subtitle={contactDetail} /> : null}
      {stop.directions ? <ListRow icon="trail-sign-outline" title={stop.directions} /> : null}
      {surprise && (
        <Text
          variant="label"
          tone="warning"
        >{t`This is a surprise. Call the sender, not the receiver.`}</Text>
      )}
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
        {stopPhone && stopPhone !== customerPhone ? call(stopCall, stopPhone) : null}
        {customerPhone ? call(job.type === 'gift' ? t`Call sender` : t`Call customer`, customerPhone) : null}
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
