import type { LatLng, Route } from '@errand/core';
import type { StyleProp, ViewStyle } from 'react-native';

export interface MapStop extends LatLng {
  /** Read out by screen readers. */
  label: string;
  /** `done` and `failed` show in place of its number. */
  state?: 'waiting' | 'arrived' | 'done' | 'failed';
  /** A `return` shows an arrow in place of its number. */
  kind?: string;
}

export interface RouteMapProps {
  /** Numbered in order. */
  stops: MapStop[];
  legs: Route[];
  courier?: LatLng & { heading: number };
  /** Which leg the courier is on, or -1 for none yet. Without it, the nearest. */
  ridingLeg?: number;
  /** The road to the first stop, drawn while `ridingLeg` is -1. Without it, that way is a dashed straight line. */
  approach?: Route;
  /** Areas to draw and to keep in view. */
  outlines?: LatLng[][];
  /** Lets people pan and zoom. */
  interactive?: boolean;
  /** How much of the map's head a status bar and a title cover. */
  topInset?: number;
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
