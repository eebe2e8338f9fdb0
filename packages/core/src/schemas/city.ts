import * as z from 'zod';
import { LIMITS } from '../limits';
import { crossesItself } from '../outlines';
import { fault } from '../wording/inputFaults';
import { idField, pageSchema, readOr, requiredTextField } from './fields';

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

/** The map has that place or number; the pin lies between known numbers; or only the street or area is known. */
export const precisionSchema = z.enum(['exact', 'estimated', 'street']);
export type Precision = z.output<typeof precisionSchema>;

export const placeSchema = latLngSchema.extend({
  name: z.string(),
  address: z.string(),
  precision: precisionSchema,
});
export type Place = z.output<typeof placeSchema>;

/** What a text holds besides its address. */
export const pastedSchema = z.object({
  contactName: z.string().optional(),
  contactPhone: z.string().optional(),
  amount: z.int().optional(),
  directions: z.string().optional(),
});
export type Pasted = z.output<typeof pastedSchema>;

export const MAX_PLACE_QUERY = 500;

export const placeSearchSchema = pageSchema(placeSchema).extend({
  pasted: pastedSchema.optional(),
  /** The address in the text's own words, for when no item is right. Its pin is where the map should open. */
  asTyped: placeSchema.optional(),
  /** The text has a link that holds no position, such as a short one. No link is ever fetched. */
  unreadLink: z.literal(true).optional(),
});
export type PlaceSearch = z.output<typeof placeSearchSchema>;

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
  toleranceM: z
    .int()
    .optional()
    .describe('On an outline that `/config` has simplified: how far the true border may be from it.'),
});
export type ServiceArea = z.output<typeof serviceAreaSchema>;

const areaFields = z.object({
  name: requiredTextField(100),
  polygon: polygonSchema
    .refine((outline) => !crossesItself(outline), {
      ...fault('outline_crosses'),
      when: ({ issues }) => issues.length === 0,
    })
    .optional(),
  centre: latLngSchema.optional(),
  radiusM: z.number().min(LIMITS.areaRadiusM.min).max(LIMITS.areaRadiusM.max).optional(),
  active: z.boolean().optional(),
});

function givesAtMostOneShape({ polygon, centre, radiusM }: Partial<z.output<typeof areaFields>>): boolean {
  return !centre === !radiusM && !(polygon && centre);
}

export const areaPatchSchema = areaFields.partial().refine(givesAtMostOneShape, fault('outline_or_circle'));
export const areaInputSchema = areaFields.refine(
  (area) => givesAtMostOneShape(area) && (area.polygon ?? area.centre),
  fault('outline_or_circle'),
);
export type AreaInput = z.input<typeof areaInputSchema>;
