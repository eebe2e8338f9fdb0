import { areaInputSchema, circleOutline, latLngSchema, readGeoJson, type ServiceArea } from '@errand/core';
import * as z from 'zod';

import type { ChosenPlace } from '@/components/shared/places/chosen-place';

import { typedRadius } from '../typed-numbers';

export interface AreaValues {
  name: string;
  shape: 'kept' | 'circle' | 'geojson';
  centre: ChosenPlace | null;
  radius: string;
  geoJson: string;
}

const geoJsonField = z.string().transform((text, context) => {
  const reading = readGeoJson(text);
  if ('polygon' in reading) return reading.polygon;
  context.addIssue({ code: 'custom', message: reading.fault });
  return z.NEVER;
});

const shapeSchema = z.discriminatedUnion('shape', [
  z.object({ shape: z.literal('kept') }),
  z.object({ shape: z.literal('circle'), centre: latLngSchema, radius: typedRadius }),
  z.object({ shape: z.literal('geojson'), geoJson: geoJsonField }),
]);

/** Undefined keeps the outline that the area has. */
export function polygonOf(drawn: z.output<typeof shapeSchema>): ServiceArea['polygon'] | undefined {
  if (drawn.shape === 'kept') return undefined;
  return drawn.shape === 'circle' ? circleOutline(drawn.centre, drawn.radius) : drawn.geoJson;
}

export const areaFormSchema = z.intersection(z.object({ name: areaInputSchema.shape.name }), shapeSchema);

/** What has been given so far, if it is already an outline. */
export function polygonSoFar(values: AreaValues): ServiceArea['polygon'] | undefined {
  const { data } = shapeSchema.safeParse(values);
  return data && polygonOf(data);
}
