import type { ReactElement } from 'react';

import { MapFrame } from './MapFrame';
import { CentrePin } from './Markers';
import type { PinMapProps } from './types';
import { useWebMaps } from './use-web-maps';

export function PinMap(props: PinMapProps): ReactElement {
  const maps = useWebMaps();
  return (
    <MapFrame style={props.style}>
      {maps && <maps.LeafletPin {...props} />}
      <CentrePin />
    </MapFrame>
  );
}
