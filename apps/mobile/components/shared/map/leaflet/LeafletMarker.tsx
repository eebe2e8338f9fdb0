import type { LatLng } from '@errand/core';
import { divIcon, marker, type Map as LeafletMap } from 'leaflet';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

interface Props {
  map: LeafletMap;
  at: LatLng;
  size: number;
  /** A higher one covers a lower one. */
  layer: number;
  children: ReactNode;
}

/** Leaflet adds a marker's height on the screen to its offset, and this outweighs that. */
const LAYER_STEP = 1000;

/** Pins a React view to the map. Leaflet is handed an element, never a string of HTML. */
export function LeafletMarker({ map, at: { lat, lng }, size, layer, children }: Props): ReactElement {
  const [{ element, pin }] = useState(() => {
    const element = document.createElement('div');
    const icon = divIcon({ html: element, className: '', iconSize: [size, size] });
    const pin = marker([lat, lng], {
      icon,
      interactive: false,
      keyboard: false,
    });
    return { element, pin };
  });
  useEffect(() => {
    pin.addTo(map);
    return () => void pin.remove();
  }, [map, pin]);
  useEffect(() => void pin.setLatLng([lat, lng]), [pin, lat, lng]);
  useEffect(() => void pin.setZIndexOffset(layer * LAYER_STEP), [pin, layer]);
  return createPortal(children, element);
}
