import * as z from 'zod';
import { LIMITS } from '../limits';
import { idField, readOr, requiredTextField } from './fields';

export const latLngSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type LatLng = z.output<typeof latLngSchema>;

/** `lat,lng` in a query string. */
export const latLngParam = z
  .string()
  .max(80)
  .transform(
    readOr('coordinates', (text) => {
      const [lat, lng, ...extra] = text.split(',').map((part) => (part.trim() ? Number(part) : NaN));
      return extra.length === 0 ? latLngSchema.safeParse({ lat, lng }).data : undefined;
    }),
  );

export function formatLatLng({ lat, lng }: LatLng): string {
  return `${lat},${lng}`;
}

export const placeSchema = latLngSchema.extend({ name: z.string(), address: z.string() });
export type Place = z.output<typeof placeSchema>;

export const routeSchema = z.object({
  distanceM: z.int(),
  durationS: z.int(),
  polyline: z.string(),
  approximate: z.boolean(),
});
export type Route = z.output<typeof routeSchema>;

const polygonSchema = z
  .array(z.tuple([latLngSchema.shape.lat, latLngSchema.shape.lng]))
  .min(3)
  .max(LIMITS.areaCorners);

export const serviceAreaSchema = z.object({
  id: idField,
  name: z.string(),
  polygon: polygonSchema,
  active: z.boolean(),
});
export type ServiceArea = z.output<typeof serviceAreaSchema>;

export const areaInputSchema = z.object({
  name: requiredTextField(100),
  polygon: polygonSchema,
  active: z.boolean().optional(),
});
export type AreaInput = z.input<typeof areaInputSchema>;
