import * as z from 'zod';
import { LIMITS } from '../limits';
import { COURIER_STATUSES } from '../status';
import { fault } from '../wording/inputFaults';
import { latLngSchema } from './city';
import {
  amountField,
  idField,
  noteField,
  phoneField,
  reasonField,
  requiredTextField,
  textField,
  timeField,
} from './fields';
import { agreedTotalField, deliverAtField, stopRequestSchema } from './orderRequest';
import { goodsFateSchema } from './orders';

const anyAmountField = amountField(LIMITS.anyAmount);
export const receiptField = amountField(LIMITS.receipt);
export const collectedField = amountField({ min: 0, max: 2 * LIMITS.collect.max });
export const tipField = amountField(LIMITS.tip);

export const cancelRequestSchema = z.object({
  reason: textField(500).optional(),
  refundAmount: anyAmountField.optional().describe('Operators only, after pickup, with a reason.'),
  payCourier: z.boolean().optional().describe('Operators only, after pickup. True unless given.'),
  goods: goodsFateSchema
    .exclude(['courier'])
    .optional()
    .describe('Operators only, after pickup. `return` unless given.'),
});
export type CancelRequest = z.output<typeof cancelRequestSchema>;

export const wayBackClosingSchema = z.object({
  goods: z
    .enum(['back', 'write_off', 'courier'])
    .describe('They are back after all; or they are lost, and Errand or the courier bears them.'),
  reason: reasonField,
});
export type WayBackClosing = z.output<typeof wayBackClosingSchema>;

const stepTimes = {
  at: timeField.optional().describe('When the step was taken.'),
  sentAt: timeField
    .optional()
    .describe("The device's clock when sending, to correct `at` by. A retry may change it."),
};
export type StepTimes = z.output<z.ZodObject<typeof stepTimes>>;

export const statusRequestSchema = z.object({
  status: z.enum(COURIER_STATUSES),
  stopId: idField.optional().describe('The current stop, unless given.'),
  photoId: idField.optional(),
  goodsActual: receiptField.optional(),
  collectedAmount: collectedField.optional(),
  position: latLngSchema.optional().describe('Where the step was taken.'),
  ...stepTimes,
});
export type StatusRequest = z.output<typeof statusRequestSchema>;

export const cashRequestSchema = z.object({
  amount: anyAmountField,
  stopId: idField.optional().describe('The stop that cash is due at next, unless given.'),
  ...stepTimes,
});
export const priceRequestSchema = z.object({ amount: receiptField });
export const priceDecisionSchema = priceRequestSchema.extend({ approve: z.boolean() });
export const releaseRequestSchema = z.object({ reason: reasonField });

export const problemRequestSchema = releaseRequestSchema.extend({
  cantDeliver: z.boolean().optional(),
  stopId: idField.optional(),
  ...stepTimes,
});
export type ProblemRequest = z.output<typeof problemRequestSchema>;

export const resolveRequestSchema = z.object({
  problemId: idField.optional().describe('Every open report, unless given. Never a claim.'),
  answer: textField(500).optional(),
});

export const lateReceiptSchema = z.object({ amount: receiptField, photoId: idField });
export const claimDecisionSchema = z.object({ decision: z.enum(['book', 'reject']), reason: reasonField });
export type ClaimDecision = z.output<typeof claimDecisionSchema>;

/** A drop-off given after the order was placed. */
export const laterStopSchema = stopRequestSchema
  .omit({ collectAmount: true })
  .extend({ kind: z.literal('dropoff').optional() });
export type LaterStop = z.output<typeof laterStopSchema>;

export const decisionRequestSchema = z
  .object({
    stopId: idField,
    choice: z.enum(['retry', 'redirect', 'return']),
    stop: laterStopSchema
      .optional()
      .describe('The other address. It keeps the contact, unless one is given.'),
    agreedTotal: agreedTotalField.optional(),
  })
  .refine(({ choice, stop }) => choice !== 'redirect' || stop, { ...fault('no_place'), path: ['stop'] });
export type DecisionRequest = z.output<typeof decisionRequestSchema>;

export const redirectQuoteRequestSchema = z.object({ stopId: idField, stop: laterStopSchema });
export const redirectQuoteSchema = z.object({ extra: z.int(), total: z.int(), returnFee: z.int() });
export type RedirectQuote = z.output<typeof redirectQuoteSchema>;

export const tipRequestSchema = z.object({ amount: tipField });
export const linkRequestSchema = z.object({
  stopId: idField.optional().describe('The first drop-off, unless given.'),
});

export const orderPatchSchema = z
  .object({
    deliverAt: deliverAtField,
    note: noteField,
    contactName: requiredTextField(80),
    contactPhone: phoneField,
  })
  .partial();
export type OrderPatch = z.output<typeof orderPatchSchema>;
