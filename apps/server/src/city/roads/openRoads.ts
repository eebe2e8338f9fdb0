import { formatLatLng, type Route } from '@errand/core';
import { LRUCache } from 'lru-cache';
import type { Roads } from '../../ports/city';
import type { Network } from './network';
import { createRouter } from './router';

const RECENT_ROUTES = 2000;

/** An order is quoted once or twice before it is placed, over the same stops, so routes are remembered. */
export function openRoads(network: Network): Roads {
  const { route: findRoute, distances } = createRouter(network);
  const recent = new LRUCache<string, Route>({ max: RECENT_ROUTES });
  return {
    distances,
    route(from, to) {
      const key = `${formatLatLng(from)} ${formatLatLng(to)}`;
      const route = recent.get(key) ?? findRoute(from, to);
      recent.set(key, route);
      return route;
    },
  };
}
