import type { ServiceArea } from '@errand/core';
import { GridLayer, layerGroup, polygon, type Layer, type Map as LeafletMap } from 'leaflet';
import { leafletLayer, type View } from 'protomaps-leaflet';
import { useEffect } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { useConfig } from '@/api/config';
import { absoluteUrl } from '@/lib/server';
import type { Theme } from '@/styles/theme';

import type { Trip } from '../route-lines';
import { RetryingTiles } from './retrying-tiles';
import { labelRules, paintRules } from './street-style';

/** The deepest tiles that hold more detail; closer views enlarge them. */
const DEEPEST_TILES = 16;
// prettier-ignore
const WORLD: [number, number][] = [[-85, -180], [-85, 180], [85, 180], [85, -180]];

/** Draws the city under a map: its streets or, without them, a grid and landmarks; and the edge of the served area. */
export function useGround(map: LeafletMap | undefined, trip?: Trip): void {
  const { theme } = useUnistyles();
  const { hasStreets, areas } = useConfig().data ?? {};
  const colors = theme.colors.map;
  // Without streets, names are all there is to go by.
  const label = hasStreets ? colors.label : theme.colors.text;

  useEffect(() => {
    if (!map || hasStreets === undefined) return;
    // The query only keeps a browser from showing its cached landmarks once there are streets.
    const source = new RetryingTiles(
      absoluteUrl(`/api/map/{z}/{x}/{y}?${hasStreets ? 'streets' : 'landmarks'}`),
    );
    const tiles = leafletLayer({
      url: source.url,
      maxDataZoom: DEEPEST_TILES,
      paintRules: paintRules(colors),
      labelRules: labelRules({ ...colors, label }, trip ?? { stops: [], legs: [] }),
      devicePixelRatio: Math.max(2, Math.ceil(window.devicePixelRatio)),
      zIndex: 2,
    }) as unknown as Layer & { views: Map<string, View> };
    for (const { tileCache } of tiles.views.values()) tileCache.source = source;
    const ground = layerGroup(hasStreets ? [tiles] : [graphPaper(colors.road), tiles]).addTo(map);
    return () => {
      source.stop();
      // Freeing the tiles is slow, and must not hold up the page that comes next.
      setTimeout(() => ground.remove());
    };
  }, [map, hasStreets, colors, label, trip]);

  // A route along streets needs no other frame of reference.
  const outlined = !trip || (!hasStreets && trip.stops.length > 0);
  useEffect(() => {
    if (!map || !outlined || !areas?.length) return;
    const outline = servedOutline(areas, theme).addTo(map).bringToBack();
    return () => void outline.remove();
  }, [map, outlined, areas, theme]);
}

/** A veil over the world with a hole for each area. */
function servedOutline(areas: ServiceArea[], { colors }: Theme): ReturnType<typeof polygon> {
  return polygon([WORLD, ...areas.map((area) => area.polygon)], {
    interactive: false,
    color: colors.map.route,
    weight: 1.5,
    opacity: 0.5,
    fillColor: colors.background,
    fillOpacity: 0.55,
  });
}

/** Squares that move and scale with the map, so that dragging it shows even where no landmark is in view. */
function graphPaper(color: string): GridLayer {
  class GraphPaper extends GridLayer {
    override createTile(): HTMLElement {
      const tile = document.createElement('div');
      const rule = (direction: string): string =>
        `linear-gradient(${direction}, ${color} 1px, transparent 1px)`;
      tile.style.backgroundImage = `${rule('to right')}, ${rule('to bottom')}`;
      tile.style.backgroundSize = '32px 32px';
      return tile;
    }
  }
  return new GraphPaper({ zIndex: 1 });
}
