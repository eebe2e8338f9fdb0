import type { ReactElement } from 'react';

import { MapFrame } from './MapFrame';
import type { RouteMapProps } from './types';
import { useWebMaps } from './use-web-maps';

export function RouteMap(props: RouteMapProps): ReactElement {
  const maps = useWebMaps();
  return (
    <MapFrame bottomInset={props.bottomInset} style={props.style}>
      {maps && <maps.LeafletRoute {...props} />}
    </MapFrame>
  );
}
