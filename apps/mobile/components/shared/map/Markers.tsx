import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import type { MapStop } from './types';

export const MARKER_SIZE = { stop: 28, courier: 56 };
export const ROUTE_STROKE = { width: 5, dashes: [2, 10] };
export const OUTLINE = { width: 2, fillOpacity: 0.15 };

const COURIER_DISC = 36;
const PIN = { head: 28, stem: 16 };

interface StopMarkerProps extends Pick<MapStop, 'state' | 'kind'> {
  /** A map's only stop is the door that the courier is heading for, and has none. */
  number: number | undefined;
}

function iconOf({ number, state, kind }: StopMarkerProps): IconName | undefined {
  if (state === 'done') return 'checkmark';
  if (state === 'failed') return 'close';
  if (kind === 'return') return 'arrow-undo';
  return number === undefined ? 'home' : undefined;
}

export function StopMarker(props: StopMarkerProps): ReactElement {
  const { number, state } = props;
  const icon = iconOf(props);
  return (
    <View style={[styles.stop, state === 'done' && styles.done, state === 'failed' && styles.failed]}>
      {icon ? (
        <Icon name={icon} size={14} tone="inverse" />
      ) : (
        <Text variant="label" tone="inverse" allowFontScaling={false}>
          {number}
        </Text>
      )}
    </View>
  );
}

export function CourierMarker({ heading }: { heading: number }): ReactElement {
  return (
    <View testID="courier-marker" style={styles.courier}>
      <View style={styles.halo} />
      <View style={[styles.compass, { transform: [{ rotate: `${heading}deg` }] }]}>
        <View style={styles.pointer} />
      </View>
      <View style={styles.disc}>
        <Icon name="motorbike" size={22} tone="onAccent" />
      </View>
    </View>
  );
}

/** Its tip is at the centre of the map that it covers. */
export function CentrePin(): ReactElement {
  return (
    <View aria-hidden style={styles.pinLayer}>
      <View style={styles.pin}>
        <View style={styles.pinHead}>
          <View style={styles.pinEye} />
        </View>
        <View style={styles.pinStem} />
      </View>
      <View style={styles.pinShadow} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => {
  const circle = { borderRadius: theme.radius.pill, alignItems: 'center', justifyContent: 'center' } as const;
  const cover = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } as const;
  return {
    stop: {
      ...circle,
      width: MARKER_SIZE.stop,
      height: MARKER_SIZE.stop,
      backgroundColor: theme.colors.text,
      borderWidth: 2,
      borderColor: theme.colors.background,
    },
    done: { backgroundColor: theme.colors.muted },
    failed: { backgroundColor: theme.colors.danger },
    courier: { ...circle, width: MARKER_SIZE.courier, height: MARKER_SIZE.courier },
    halo: { ...cover, ...circle, backgroundColor: theme.colors.accent, opacity: 0.28 },
    compass: { ...cover, alignItems: 'center' },
    pointer: {
      marginTop: 5,
      width: 12,
      height: 12,
      borderRadius: 2,
      backgroundColor: theme.colors.accent,
      transform: [{ rotate: '45deg' }],
    },
    disc: {
      ...circle,
      width: COURIER_DISC,
      height: COURIER_DISC,
      backgroundColor: theme.colors.accent,
      borderWidth: 2,
      borderColor: theme.colors.knob,
    },
    pinLayer: { ...cover, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
    pin: { position: 'absolute', bottom: '50%', alignItems: 'center', zIndex: 1 },
    pinHead: { ...circle, width: PIN.head, height: PIN.head, backgroundColor: theme.colors.text },
    pinEye: { ...circle, width: 10, height: 10, backgroundColor: theme.colors.accent },
    pinStem: { width: 3, height: PIN.stem, marginTop: -1, backgroundColor: theme.colors.text },
    pinShadow: { ...circle, width: 12, height: 6, backgroundColor: theme.colors.text, opacity: 0.3 },
  };
});
