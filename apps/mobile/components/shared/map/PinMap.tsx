import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import MapView from 'react-native-maps';
import { useUnistyles } from 'react-native-unistyles';

import { googleView, regionAround } from './google';
import { MapFrame } from './MapFrame';
import { CentrePin } from './Markers';
import type { PinMapProps } from './types';

export function PinMap({ initial, onMove, style }: PinMapProps): ReactElement {
  const { t } = useLingui();
  const { theme } = useUnistyles();
  return (
    <MapFrame style={style}>
      <MapView
        {...googleView(theme)}
        aria-label={t`Map. Drag it to put the pin on the place.`}
        initialRegion={regionAround(initial)}
        scrollDuringRotateOrZoomEnabled={false}
        onRegionChangeComplete={({ latitude, longitude }, { isGesture }) =>
          isGesture && onMove({ lat: latitude, lng: longitude })
        }
      />
      <CentrePin />
    </MapFrame>
  );
}
