import * as z from 'zod';
import { idField, privatePhoto, timeField } from './fields';

export const failureSchema = z.object({
  reason: z.string(),
  at: timeField,
  decideBy: timeField,
  choice: z
    .enum(['retry', 'redirect', 'return', 'operator', 'appeared'])
    .optional()
    .describe('What follows. `operator`: a purchase waits for one. `appeared`: the receiver came after all.'),
});

export const reportSchema = z.object({
  id: idField,
  kind: z.enum(['problem', 'cant_deliver', 'sold_out']),
  byUserId: idField.describe("For `sold_out`, the supplier's id."),
  reason: z.string(),
  stopId: idField.optional(),
  at: timeField,
  resolvedAt: timeField.optional(),
  answer: z.string().optional().describe("The operator's words on resolving it."),
});
export type Report = z.output<typeof reportSchema>;

/** A report, or a claim of money under the names that it had before `claims`. */
export const problemSchema = reportSchema.extend({
  kind: z.enum([...reportSchema.shape.kind.options, 'refused_cash', 'refused_receipt', 'refused_collection']),
  amount: z.int().optional(),
  ...privatePhoto,
});
export type Problem = z.output<typeof problemSchema>;

export const claimSchema = z.object({
  id: idField,
  kind: z
    .enum(['cash', 'receipt', 'collection', 'pickup', 'delivery'])
    .describe('The first three carry an amount, and the others only a photo.'),
  byUserId: idField,
  stopId: idField.optional(),
  amount: z.int().optional(),
  ...privatePhoto,
  refusal: z.string().optional().describe('The code that the step was refused with.'),
  at: timeField,
  status: z.enum(['open', 'booked', 'rejected']),
  decidedAt: timeField.optional(),
  reason: z.string().optional().describe("The operator's."),
});
export type Claim = z.output<typeof claimSchema>;

export const flagSchema = z.enum(['report', 'claim', 'silent', 'no_courier_yet', 'purchase_held']);
/** A reason why an order needs an operator. */
export type OrderFlag = z.output<typeof flagSchema>;
