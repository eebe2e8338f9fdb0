import { useEffect, useState } from 'react';

import { useOnline } from '@/lib/connectivity';

type WebMaps = typeof import('./leaflet/maps');

let loaded: WebMaps | undefined;

/** Fetches Leaflet on first use. Offline, the screen works on without a map, and it is fetched on reconnecting. */
export function useWebMaps(): WebMaps | undefined {
  const [maps, setMaps] = useState(loaded);
  const online = useOnline();
  useEffect(() => {
    import('./leaflet/maps').then(
      ({ LeafletPin, LeafletRoute }) => setMaps((loaded = { LeafletPin, LeafletRoute })),
      () => undefined,
    );
  }, [online]);
  return maps;
}
