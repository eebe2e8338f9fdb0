import * as z from 'zod';
import { parseAmount, parseWeight } from '../amounts';
import { LIMITS } from '../limits';
import { parseContactPhone, parsePhone } from '../phone';
import { countCharacters, isStorableText } from '../text';
import { fault } from '../wording/inputFaults';
import type { InputFault } from '../wording/inputFaults';

export const idField = z.string().regex(/^[\w-]{1,64}$/);
export const timeField = z.iso.datetime({ offset: true });

/** Free text without its outer spaces. It may be empty. */
export function textField(max: number): z.ZodString {
  return z.string().trim().max(max).refine(isStorableText, fault('bad_characters'));
}

export function requiredTextField(max: number): z.ZodString {
  return textField(max).min(1);
}

/** A transform that reports a fault where `read` finds nothing. */
export function readOr<Input, Output>(
  name: InputFault,
  read: (input: Input) => Output | undefined,
): (input: Input, context: z.RefinementCtx) => Output {
  return (input, context) => {
    const value = read(input);
    if (value !== undefined) return value;
    context.addIssue({ code: 'custom', message: name });
    return z.NEVER;
  };
}

export const phoneField = z.string().max(40, fault('phone')).transform(readOr('phone', parsePhone));

/** A customer's own number, which may be foreign. */
export const contactPhoneField = z
  .string()
  .max(40, fault('contact_phone'))
  .transform(readOr('contact_phone', parseContactPhone));

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email(fault('email')));

const numberOrTyped = z.union([z.number(), z.string().max(40)]);

/** Whole dong within a range, as a number or as a person typed it. */
export function amountField(range: { min: number; max: number }): z.ZodType<number, number | string> {
  return numberOrTyped
    .transform(
      readOr('amount', (input) => {
        const amount = typeof input === 'string' ? parseAmount(input) : input;
        return Number.isInteger(amount) ? amount : undefined;
      }),
    )
    .refine((amount) => amount >= range.min && amount <= range.max, {
      ...fault('amount_range'),
      params: range,
    });
}

export const weightField = numberOrTyped.transform(
  readOr('weight', (input) => {
    const kg = typeof input === 'string' ? parseWeight(input) : input;
    return kg !== undefined && kg > 0 && kg <= LIMITS.weightKg ? kg : undefined;
  }),
);

export const quantityField = z.int(fault('quantity')).min(1).max(LIMITS.quantity);

/** Kept exactly as typed: never trimmed or normalised. */
export const noteField = z
  .string()
  .max(LIMITS.noteBytes, { ...fault('note_too_long'), abort: true })
  .refine(isStorableText, fault('bad_characters'))
  .refine(
    (note) =>
      countCharacters(note) <= LIMITS.noteCharacters &&
      new TextEncoder().encode(note).length <= LIMITS.noteBytes,
    fault('note_too_long'),
  );

export const reasonField = requiredTextField(500);

export const idParamsSchema = z.object({ id: idField });
export const okSchema = z.object({ ok: z.literal(true) });

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^[\w.-]{0,100}$/)
    .optional(),
  // A larger page is cut to the limit, and `nextCursor` leads to the rest.
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .transform((limit) => Math.min(limit, LIMITS.pageSize))
    .default(20),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});

export const privatePhoto = {
  photoId: idField.optional(),
  photo: z.string().optional().describe('A signed path that works for at least an hour.'),
};
