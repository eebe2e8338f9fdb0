import { map as createMap, type Map as LeafletMap, type MapOptions } from 'leaflet';
import { useCallback, useState, type CSSProperties, type RefCallback } from 'react';

/** `isolation` keeps Leaflet's high z-indexes under the app's own buttons and sheets. */
export const CANVAS_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  isolation: 'isolate',
  background: 'transparent',
};

/** A Leaflet map in the element that takes the returned ref. The options are read once. */
export function useLeaflet(options: MapOptions): [LeafletMap | undefined, RefCallback<HTMLDivElement>] {
  const [map, setMap] = useState<LeafletMap>();
  const [firstOptions] = useState(options);
  const ref = useCallback(
    (element: HTMLDivElement) => {
      const created = createMap(element, {
        zoomControl: false,
        attributionControl: false,
        trackResize: false,
        minZoom: 9,
        maxZoom: 19,
        ...firstOptions,
      });
      // A screen under the top one is hidden and has no size; its map keeps the view that it had.
      const sizes = new ResizeObserver(() => element.clientHeight > 0 && created.invalidateSize());
      sizes.observe(element);
      setMap(created);
      return () => {
        sizes.disconnect();
        // Leaflet finishes a zoom on a timer, which throws if the map is gone by then.
        setTimeout(() => created.stop());
        setTimeout(() => created.remove(), 300);
      };
    },
    [firstOptions],
  );
  return [map, ref];
}
