import { formatCount } from '@errand/core';
import type { ServiceArea } from '@errand/core';
import { areasOffMap } from '../city/coverage';
import type { MapSummary } from '../city/mapFile';

const ADD_STREETS = 'npx errand city https://download.geofabrik.de/asia/vietnam-latest.osm.pbf';

/** What the map holds and which areas have outgrown it, or how to get one. */
export function describeMap(
  summary: MapSummary | undefined,
  areas: Pick<ServiceArea, 'name' | 'polygon'>[],
): string {
  if (!summary)
    return `No street map yet, so distances are straight lines × 1.3. To add streets:\n  ${ADD_STREETS}`;
  const [roadKm, places] = [summary.roadKm, summary.places].map((count) => formatCount(count, 'en'));
  return [
    `Map: ${roadKm} km of roads and ${places} places. © OpenStreetMap contributors`,
    ...(summary.isSourceless
      ? [
          'An earlier Errand compiled this map, and it still works. Run "errand city" again to find more house numbers.',
        ]
      : []),
    ...areasOffMap(areas, summary).map(
      ({ name }) =>
        `The area "${name}" has outgrown the map, and distances beyond the map's edge are straight lines × 1.3. Run "errand city" with an extract that covers it.`,
    ),
  ].join('\n');
}
