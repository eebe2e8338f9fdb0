import { useLingui } from '@lingui/react/macro';
import type { LeafletMouseEvent } from 'leaflet';
import { useEffect, useRef, type ReactElement } from 'react';

import { useConfig } from '@/api/config';
import { IconButton } from '@/components/ui/IconButton';

import { MapButtons } from '../MapFrame';
import type { PinMapProps } from '../types';
import { useGround } from './use-ground';
import { CANVAS_STYLE, useLeaflet } from './use-leaflet';

const ZOOM = { streets: 17, landmarks: 14 };
const KEY_STEP_PX = 32;
/** Zooming and resizing round the centre to a pixel, which is not a move. */
const ROUNDING_PX = 2;

export function LeafletPin({ initial, onMove }: PinMapProps): ReactElement {
  const { t } = useLingui();
  const hasStreets = useConfig().data?.hasStreets;
  const [map, ref] = useLeaflet({
    center: initial,
    zoom: hasStreets === false ? ZOOM.landmarks : ZOOM.streets,
    keyboardPanDelta: KEY_STEP_PX,
    scrollWheelZoom: 'center',
    touchZoom: 'center',
    doubleClickZoom: 'center',
  });
  const reported = useRef(initial);
  useGround(map);

  useEffect(() => {
    if (!map) return;
    const handlers = {
      click: ({ latlng }: LeafletMouseEvent): void => void map.panTo(latlng),
      moveend: (): void => {
        const centre = map.getCenter();
        if (map.project(centre).distanceTo(map.project(reported.current)) <= ROUNDING_PX) return;
        const { lat, lng } = centre.wrap();
        reported.current = { lat, lng };
        onMove(reported.current);
      },
    };
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map, onMove]);

  return (
    <>
      <div
        ref={ref}
        role="application"
        aria-label={t`Map. Drag it, or use the arrow keys, to put the pin on the place.`}
        style={CANVAS_STYLE}
      />
      <MapButtons>
        <IconButton floating repeats icon="add" label={t`Zoom in`} onPress={() => map?.zoomIn()} />
        <IconButton floating repeats icon="remove" label={t`Zoom out`} onPress={() => map?.zoomOut()} />
      </MapButtons>
    </>
  );
}
