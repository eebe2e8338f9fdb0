import { CITY_CENTRE, type LatLng } from '@errand/core';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { textStorage } from '@/lib/text-storage';

interface LocationState {
  permission: 'undetermined' | 'granted' | 'denied';
  /** Only an approximate location is allowed. */
  approximate?: boolean;
  /** The last position that the device gave. */
  fix: LatLng | null;
  /** The demo's way to try Errand from outside the city, or without location. */
  standsInCentre: boolean;
}

export const useLocation = create<LocationState>()(
  persist((): LocationState => ({ permission: 'undetermined', fix: null, standsInCentre: false }), {
    name: 'location',
    version: 1,
    storage: createJSONStorage(() => textStorage),
    partialize: ({ standsInCentre }) => ({ standsInCentre }),
  }),
);

export function positionOf({ standsInCentre, fix }: LocationState): LatLng | null {
  return standsInCentre ? CITY_CENTRE : fix;
}

export function standInCentre(standsInCentre: boolean): void {
  useLocation.setState({ standsInCentre });
}
