import type { LatLng } from '@errand/core';
import { divIcon, marker, type Map as LeafletMap } from 'leaflet';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

interface Props {
  map: LeafletMap;
  at: LatLng;
  size: number;
  onTop?: boolean;
  children: ReactNode;
}

/** Pins a React view to the map. Leaflet is handed an element, never a string of HTML. */
export function LeafletMarker({ map, at: { lat, lng }, size, onTop, children }: Props): ReactElement {
  const [{ element, pin }] = useState(() => {
    const element = document.createElement('div');
    const icon = divIcon({ html: element, className: '', iconSize: [size, size] });
    const pin = marker([lat, lng], {
      icon,
      interactive: false,
      keyboard: false,
      zIndexOffset: onTop ? 1000 : 0,
    });
    return { element, pin };
  });
  useEffect(() => {
    pin.addTo(map);
    return () => void pin.remove();
  }, [map, pin]);
  useEffect(() => void pin.setLatLng([lat, lng]), [pin, lat, lng]);
  return createPortal(children, element);
}
