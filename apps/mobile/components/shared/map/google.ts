import type { LatLng } from '@errand/core';
import {
  PROVIDER_GOOGLE,
  type LatLng as Coordinate,
  type MapViewProps,
  type Region,
} from 'react-native-maps';

import type { Theme } from '@/styles/theme';

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

/** A few blocks round a point. */
export function regionAround(at: LatLng): Region {
  return { ...toCoordinate(at), latitudeDelta: 0.004, longitudeDelta: 0.004 };
}

/** Google's view in the theme's colours, flat and north up, without its own buttons and shops. */
export function googleView({ colors: { map }, isDark }: Theme): MapViewProps {
  return {
    provider: PROVIDER_GOOGLE,
    userInterfaceStyle: isDark ? 'dark' : 'light',
    style: { flex: 1 },
    rotateEnabled: false,
    pitchEnabled: false,
    toolbarEnabled: false,
    moveOnMarkerPress: false,
    customMapStyle: [
      { elementType: 'geometry', stylers: [{ color: map.land }] },
      { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
      { elementType: 'labels.text.fill', stylers: [{ color: map.label }] },
      { elementType: 'labels.text.stroke', stylers: [{ color: map.land }] },
      { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
      { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: map.park }] },
      { featureType: 'road', elementType: 'geometry', stylers: [{ color: map.road }] },
      { featureType: 'water', elementType: 'geometry', stylers: [{ color: map.water }] },
    ],
  };
}
