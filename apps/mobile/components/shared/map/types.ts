import type { LatLng, Route } from '@errand/core';
import type { StyleProp, ViewStyle } from 'react-native';

export interface RouteMapProps {
  /** Numbered in order. The label is read out by screen readers. */
  stops: (LatLng & { label: string })[];
  legs: Route[];
  courier?: LatLng & { heading: number };
  /** Which leg the courier is on, or -1 for none yet. Without it, the nearest. */
  ridingLeg?: number;
  /** Lets people pan and zoom. */
  interactive?: boolean;
  /** How much of the map's foot a sheet covers. */
  bottomInset?: number;
  style?: StyleProp<ViewStyle>;
}

export interface PinMapProps {
  /** Read once. To move the pin from outside, give the map a new key. */
  initial: LatLng;
  /** Called when the map comes to rest somewhere new. */
  onMove(at: LatLng): void;
  style?: StyleProp<ViewStyle>;
}
