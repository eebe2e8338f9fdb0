import { currentStopIndex, isOnTheRoad, isPlaced, type Order, type Stop } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useApproach } from '@/api/order-changes';
import { RouteMap } from '@/components/shared/map/RouteMap';
import { useCourierPosition } from '@/stores/live';

interface Props {
  order: Order;
  topInset: number;
  bottomInset: number;
}

export function OrderMap({ order, ...covered }: Props): ReactElement {
  const { t } = useLingui();
  const known = useCourierPosition(order.id);
  const courier = isOnTheRoad(order.status) ? known : undefined;
  const stops = order.stops.filter(isPlaced);
  const ridingLeg = currentStopIndex(order) - 1;
  const approach = useApproach(ridingLeg < 0 && order.status === 'accepted' ? courier : undefined, stops[0]);

  function labelOf(place: string, state: Stop['state']): string {
    if (state === 'failed') return t`${place} (could not hand over)`;
    return state === 'done' ? t`${place} (done)` : place;
  }

  return (
    <RouteMap
      interactive
      stops={stops.map(({ lat, lng, placeName, state, kind }) => ({
        lat,
        lng,
        state,
        kind,
        label: labelOf(placeName, state),
      }))}
      legs={order.legs}
      courier={courier}
      ridingLeg={ridingLeg}
      approach={approach}
      {...covered}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
