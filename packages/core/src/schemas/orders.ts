import * as z from 'zod';
import { CARD_ERRORS } from '../cards';
import { LIMITS } from '../limits';
import { STOP_KINDS } from '../services';
import { COURIER_STATUSES, ORDER_STATUSES } from '../status';
import { latLngSchema, routeSchema } from './city';
import { amountField, idField, pageQuerySchema, reasonField, textField, timeField } from './fields';
import { cardDesignSchema, orderTypeSchema, packageSizeSchema, paymentMethodSchema } from './orderRequest';

export const orderStatusSchema = z.enum(ORDER_STATUSES);

export const quoteSchema = z.object({
  distanceM: z.int(),
  fee: z.int(),
  goodsEstimate: z.int(),
  total: z.int(),
  approximate: z.boolean(),
  legs: z.array(routeSchema).describe('One route between each stop and the next.'),
});
export type Quote = z.output<typeof quoteSchema>;

export const stopSchema = latLngSchema.extend({
  id: idField,
  orderId: idField,
  seq: z.int(),
  kind: z.enum(STOP_KINDS),
  placeName: z.string(),
  contactName: z.string().optional(),
  contactPhone: z.string().optional(),
  directions: z.string().optional(),
});
export type Stop = z.output<typeof stopSchema>;

export const orderItemSchema = z.object({
  id: idField,
  orderId: idField,
  productId: idField.optional(),
  text: z.string().optional(),
  name: z.string().describe("The product's name when it was ordered, or the text."),
  nameEn: z.string().optional(),
  photo: z.string().optional(),
  qty: z.int(),
  unitPrice: z.int().optional(),
});
export type OrderItem = z.output<typeof orderItemSchema>;

const privatePhoto = {
  photoId: idField.optional(),
  photo: z.string().optional().describe('A signed path that works for at least an hour.'),
};

const statusEventSchema = z.object({
  id: idField,
  orderId: idField,
  status: orderStatusSchema,
  at: timeField,
  byUserId: idField.optional(),
  reason: z.string().optional().describe('Why a courier released the job.'),
  ...privatePhoto,
});
export type StatusEvent = z.output<typeof statusEventSchema>;

export const giftSchema = z.object({
  design: cardDesignSchema,
  from: z.string().optional(),
  surprise: z.boolean(),
});
export type Gift = z.output<typeof giftSchema>;

const receiptLineSchema = z.object({
  cause: z
    .enum(['order', 'receipt', 'amount_due', 'ended', 'late_charge'])
    .describe("`receipt` is the difference that a purchase's receipt made."),
  method: paymentMethodSchema,
  amount: z.int().describe('Positive when paid, negative when returned to the wallet.'),
  at: timeField,
});
export type ReceiptLine = z.output<typeof receiptLineSchema>;

export const settlementSchema = z.object({
  orderId: idField,
  courierId: idField,
  amount: z.int(),
  askedAmount: z.int(),
  status: z.enum(['held', 'returned', 'disputed']),
  via: z.enum(['wallet', 'in_person']).optional(),
  at: timeField,
});
export type CashSettlement = z.output<typeof settlementSchema>;

export const reviewRequestSchema = z.object({
  orderId: idField,
  stars: z.int().min(1).max(5),
  comment: textField(1000).optional(),
});
export type ReviewRequest = z.input<typeof reviewRequestSchema>;

export const reviewSchema = reviewRequestSchema.extend({ id: idField, at: timeField });
export type Review = z.output<typeof reviewSchema>;

const problemSchema = z.object({
  id: idField,
  kind: z.enum(['problem', 'cant_deliver', 'refused_cash', 'refused_receipt', 'refused_collection']),
  byUserId: idField,
  reason: z.string().describe("The person's words, or the code that a courier's step was refused with."),
  amount: z.int().optional(),
  at: timeField,
  resolvedAt: timeField.optional(),
  ...privatePhoto,
});
export type Problem = z.output<typeof problemSchema>;

const endCauseSchema = z.enum([
  'customer',
  'operator',
  'no_courier',
  'released',
  'unpaid',
  'price_not_agreed',
]);
export type EndCause = z.output<typeof endCauseSchema>;

export const orderSchema = quoteSchema.extend({
  id: idField,
  customerId: idField,
  courierId: idField.optional(),
  type: orderTypeSchema,
  status: orderStatusSchema,
  paymentMethod: paymentMethodSchema,
  goodsActual: z.int().optional(),
  collectAmount: z.int().optional(),
  amountDue: z.int(),
  note: z.string().optional(),
  createdAt: timeField,
  updatedAt: timeField,
  revision: z.int().describe('Grows with every change, so that a late reply can be told from a fresh one.'),
  stops: z.array(stopSchema),
  items: z.array(orderItemSchema),
  package: z.object({ size: packageSizeSchema, weightKg: z.number(), ...privatePhoto }).optional(),
  gift: giftSchema.optional(),
  events: z.array(statusEventSchema),
  courier: z.object({ name: z.string(), phone: z.string().optional(), vehicle: z.string() }).optional(),
  customer: z.object({ name: z.string(), phone: z.string().optional() }).optional(),
  deadlineAt: timeField.optional().describe('When a draft is cancelled, or the search for a courier ends.'),
  cashTakenAt: timeField.optional(),
  priceRequest: z
    .object({ amount: z.int(), status: z.enum(['pending', 'approved', 'declined']), mayEndAt: timeField })
    .optional(),
  approvedGoods: z.int().optional(),
  receipt: z.array(receiptLineSchema),
  pendingPayment: z.object({ id: idField, confirmUrl: z.string().optional() }).optional(),
  paymentError: z.enum(CARD_ERRORS).optional(),
  endCause: endCauseSchema.optional(),
  endReason: z.string().optional(),
  flagged: z.boolean(),
  problems: z.array(problemSchema),
  settlement: settlementSchema.optional(),
  review: reviewSchema.optional(),
  linkUrl: z.string().optional(),
  thanks: z.string().optional(),
});
export type Order = z.output<typeof orderSchema>;

export const orderQuerySchema = pageQuerySchema.extend({ scope: z.enum(['active', 'past']).optional() });

export const operatorOrderQuerySchema = orderQuerySchema.extend({
  status: orderStatusSchema.optional(),
  type: orderTypeSchema.optional(),
  flagged: z.stringbool().optional(),
});
export type OperatorOrderQuery = z.output<typeof operatorOrderQuerySchema>;

const anyAmountField = amountField(LIMITS.anyAmount);
export const receiptField = amountField(LIMITS.receipt);
export const collectedField = amountField({ min: 0, max: 2 * LIMITS.collect.max });

export const cancelRequestSchema = z.object({
  reason: textField(500).optional(),
  refundAmount: anyAmountField.optional().describe('Operators only, after pickup, with a reason.'),
});
export type CancelRequest = z.output<typeof cancelRequestSchema>;

export const statusRequestSchema = z.object({
  status: z.enum(COURIER_STATUSES),
  photoId: idField.optional(),
  goodsActual: receiptField.optional(),
  collectedAmount: collectedField.optional(),
});
export type StatusRequest = z.output<typeof statusRequestSchema>;

export const cashRequestSchema = z.object({ amount: anyAmountField });
export const priceRequestSchema = z.object({ amount: receiptField });
export const priceDecisionSchema = priceRequestSchema.extend({ approve: z.boolean() });
export const releaseRequestSchema = z.object({ reason: reasonField });
export const problemRequestSchema = releaseRequestSchema.extend({ cantDeliver: z.boolean().optional() });

const recentStopSchema = stopSchema.omit({ id: true, orderId: true, seq: true });
export type RecentStop = z.output<typeof recentStopSchema>;
export const recentStopsSchema = z.object({ items: z.array(recentStopSchema) });
