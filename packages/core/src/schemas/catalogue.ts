import * as z from 'zod';
import { LIMITS } from '../limits';
import { latLngSchema } from './city';
import {
  amountField,
  idField,
  pageQuerySchema,
  phoneField,
  readOr,
  requiredTextField,
  textField,
} from './fields';

/** Searching for this tag means "giftable". */
export const GIFT_TAG = 'gift';
/** Tags that the gift picker offers as occasions. Each is also a card design. */
export const OCCASIONS = ['birthday', 'thanks', 'love', 'congratulations', 'tet'] as const;

const timeOfDayField = z
  .string()
  .max(12)
  .transform(
    readOr('time_of_day', (typed) => {
      const [, hour, minute = '00'] = /^(\d\d?)\s*(?:[:.hg]\s*([0-5]\d)?)?$/i.exec(typed.trim()) ?? [];
      const time = `${hour?.padStart(2, '0')}:${minute}`;
      return hour && time <= '24:00' ? time : undefined;
    }),
  );

/** In the order of `Date.getDay`. */
export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

function weekOf<Time extends z.ZodType>(
  time: Time,
): z.ZodRecord<
  z.ZodEnum<{ [Day in Weekday]: Day }> & z.core.$partial,
  z.ZodArray<z.ZodTuple<[Time, Time], null>>
> {
  return z.partialRecord(z.enum(WEEKDAYS), z.array(z.tuple([time, time])).max(4));
}
type Weekday = (typeof WEEKDAYS)[number];

const openingSchema = z.object({
  hours: weekOf(z.string())
    .optional()
    .describe(
      'In city time. A span that closes at or before its opening runs past midnight. Without hours, always open.',
    ),
  closedDates: z.array(z.iso.date()).max(366).optional(),
  prepMinutes: z
    .int()
    .min(0)
    .max(7 * 24 * 60)
    .optional(),
});
export type Opening = z.output<typeof openingSchema>;

export const percentField = z.number().min(0).max(100);

export const supplierInputSchema = latLngSchema.extend({
  name: requiredTextField(100),
  originRegion: requiredTextField(100),
  placeName: requiredTextField(200),
  phone: phoneField,
  approved: z.boolean().optional(),
  suspended: z.boolean().optional(),
  ...openingSchema.shape,
  hours: weekOf(timeOfDayField).nullish().describe('Null for always open.'),
  sharePercent: percentField.optional().describe("Errand's share of the goods."),
});
export type SupplierInput = z.input<typeof supplierInputSchema>;

const productSupplierSchema = latLngSchema.extend({
  id: idField,
  name: z.string(),
  originRegion: z.string(),
  placeName: z.string(),
  ...openingSchema.shape,
});

export const supplierSchema = productSupplierSchema.extend({
  phone: z.string(),
  approved: z.boolean(),
  suspended: z.boolean(),
  sharePercent: z.number(),
});
export type Supplier = z.output<typeof supplierSchema>;

export const productInputSchema = z.object({
  supplierId: idField,
  name: requiredTextField(120),
  nameEn: textField(120).optional(),
  description: textField(2000).optional(),
  descriptionEn: textField(2000).optional(),
  price: amountField(LIMITS.price),
  stock: z.int().min(0).max(1_000_000),
  tags: z.array(textField(40)).max(20).optional(),
  photos: z
    .array(textField(100))
    .max(LIMITS.productPhotos)
    .optional()
    .describe('Ids from POST /photos, or the paths made from them.'),
  giftable: z.boolean().optional(),
  hidden: z.boolean().optional(),
});
export type ProductInput = z.input<typeof productInputSchema>;

export const productSchema = z.object({
  id: idField,
  supplierId: idField,
  supplier: productSupplierSchema,
  name: z.string(),
  nameEn: z.string().optional(),
  description: z.string(),
  descriptionEn: z.string().optional(),
  price: z.int(),
  stock: z.int(),
  available: z.int().describe('Stock less what waiting orders have reserved.'),
  tags: z.array(z.string()),
  photos: z.array(z.string()).describe('Paths on this server.'),
  giftable: z.boolean(),
  hidden: z.literal(true).optional().describe('Only operators see a hidden product.'),
});
export type Product = z.output<typeof productSchema>;

const priceBound = z.coerce.number().int().min(0).max(LIMITS.price.max).optional();

export const productQuerySchema = pageQuerySchema.extend({
  q: textField(200).optional(),
  tags: textField(400).optional().describe('Comma-separated.'),
  supplierId: idField.optional(),
  minPrice: priceBound,
  maxPrice: priceBound,
});
export type ProductQuery = z.output<typeof productQuerySchema>;
