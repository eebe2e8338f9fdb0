import { LIMITS } from '@errand/core';

import { createUserStore } from './user-store';

interface Announced {
  /** The last event that any tab of this device has dealt with. Null until the server has been heard from. */
  cursor: number | null;
  /** The latest orders whose courier was announced as nearly there. */
  arrivals: string[];
}

export const useAnnounced = createUserStore<Announced>({
  name: 'announced',
  version: 1,
  initial: { cursor: null, arrivals: [] },
});

export function noteArrival(orderId: string): void {
  useAnnounced.setState(({ arrivals }) => ({
    arrivals: [orderId, ...arrivals].slice(0, 2 * LIMITS.activeOrders),
  }));
}
