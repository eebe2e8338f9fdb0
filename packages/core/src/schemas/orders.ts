import * as z from 'zod';
import { PAYMENT_ERRORS } from '../cards';
import { STOP_KINDS, TASKS } from '../services';
import { ORDER_STATUSES } from '../status';
import { latLngSchema, precisionSchema, routeSchema } from './city';
import { idField, pageQuerySchema, privatePhoto, textField, timeField } from './fields';
import { cardDesignSchema, orderTypeSchema, packageSizeSchema, paymentMethodSchema } from './orderRequest';
import { transferSchema } from './transfers';
import { claimSchema, failureSchema, flagSchema, problemSchema } from './orderTroubles';

export const orderStatusSchema = z.enum(ORDER_STATUSES);

export const priceLineSchema = z.object({
  kind: z
    .enum([
      'goods',
      'base',
      'distance',
      'large_package',
      'extra_stops',
      'redirect',
      'return',
      'goods_returned',
      'sold_out',
      'covered',
    ])
    .describe('`goods_returned`, `sold_out` and `covered`, which Errand bears, are negative.'),
  amount: z.int(),
  stopId: idField.optional().describe('The stop that added this line.'),
});
export type PriceLine = z.output<typeof priceLineSchema>;

const priceSchema = z.object({
  distanceM: z.int(),
  fee: z.int(),
  goodsEstimate: z.int(),
  total: z.int(),
  priceLines: z.array(priceLineSchema).describe('They sum to `total`.'),
  returnFee: z.int().describe('What the way back from the last drop-off would cost.'),
  approximate: z.boolean(),
  legs: z
    .array(routeSchema)
    .describe("One route between each stop and the next. Empty where an address is not the caller's to see."),
});

export const quoteSchema = priceSchema.extend({
  stopOrder: z
    .array(z.int())
    .optional()
    .describe("With `shortest`: the request's stops' indexes, in the order priced."),
  upTo: z
    .literal(true)
    .optional()
    .describe('The receiver chooses the place, so this is the most that it will cost.'),
});
export type Quote = z.output<typeof quoteSchema>;

export const stopSchema = latLngSchema.partial().extend({
  id: idField,
  orderId: idField,
  seq: z.int(),
  kind: z.enum(STOP_KINDS),
  placeName: z
    .string()
    .optional()
    .describe("Left out, with `lat` and `lng`, for a place that a gift's receiver chooses."),
  precision: precisionSchema.optional(),
  contactName: z.string().optional(),
  contactPhone: z.string().optional(),
  directions: z.string().optional(),
  tasks: z.array(z.enum(TASKS)),
  state: z.enum(['waiting', 'arrived', 'done', 'failed']),
  doneAt: timeField.optional(),
  ...privatePhoto,
  parcelId: idField
    .optional()
    .describe('On a drop-off: the id of the first stop at which its parcel was tried.'),
  supplierId: idField.optional(),
  readyAt: timeField.optional().describe('When the shop should have the goods ready, or said that it had.'),
  ready: z.literal(true).optional().describe('The shop has said so.'),
  collectAmount: z.int().optional(),
  collectedAmount: z.int().optional(),
  cashTakenAt: timeField.optional(),
  failure: failureSchema.optional(),
  offPinM: z.int().optional().describe('For operators: how far from the pin a distant hand-over was.'),
  linkUrl: z.string().optional().describe("For the customer: this parcel's link."),
});
export type Stop = z.output<typeof stopSchema>;

export const orderItemSchema = z.object({
  id: idField,
  orderId: idField,
  productId: idField.optional(),
  supplierId: idField.optional(),
  text: z.string().optional(),
  name: z.string().describe("The product's name when it was ordered, or the text."),
  nameEn: z.string().optional(),
  photo: z.string().optional(),
  qty: z.int(),
  unitPrice: z.int().optional(),
  soldOut: z.literal(true).optional().describe('Its shop has said so. It is neither brought nor paid for.'),
  note: z.string().optional(),
});
export type OrderItem = z.output<typeof orderItemSchema>;

export const statusEventSchema = z.object({
  id: idField,
  orderId: idField,
  status: orderStatusSchema,
  at: timeField,
  byUserId: idField.optional(),
  reason: z.string().optional().describe('Why a courier released the job, or `reassigned`.'),
  ...privatePhoto,
});
export type StatusEvent = z.output<typeof statusEventSchema>;

export const giftSchema = z.object({
  design: cardDesignSchema,
  from: z.string().optional(),
  surprise: z.boolean(),
  ...privatePhoto,
  textReceiver: z.boolean().optional(),
  askAddress: z.boolean().optional(),
  to: z.string().optional(),
});
export type Gift = z.output<typeof giftSchema>;

export const paymentLineSchema = z.object({
  cause: z
    .enum([
      'order',
      'receipt',
      'amount_due',
      'ended',
      'late_charge',
      'redirect',
      'return',
      'address',
      'sold_out',
      'goodwill',
    ])
    .describe(
      "`receipt` is the difference that a shop's bill made, and `goodwill` an operator's later refund.",
    ),
  method: paymentMethodSchema,
  amount: z.int().describe('Positive when paid, negative when returned to the wallet.'),
  at: timeField,
});
export type PaymentLine = z.output<typeof paymentLineSchema>;

export const settlementSchema = z.object({
  orderId: idField,
  courierId: idField,
  amount: z.int().describe('All that was collected.'),
  askedAmount: z.int(),
  left: z.int().describe('What has been neither returned nor written off.'),
  status: z.enum(['held', 'returned', 'disputed']),
  via: z.enum(['wallet', 'in_person', 'written_off']).optional(),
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

export const endCauseSchema = z.enum([
  'customer',
  'operator',
  'no_courier',
  'released',
  'unpaid',
  'price_not_agreed',
  'returned',
  'declined',
  'no_address',
  'sold_out',
]);
export type EndCause = z.output<typeof endCauseSchema>;

export const goodsFateSchema = z
  .enum(['return', 'write_off', 'customer', 'courier'])
  .describe(
    'After a cancel past pickup the goods go back, or are borne by Errand, the customer, or a courier who kept them.',
  );

export const priceRequestStateSchema = z.object({
  amount: z.int(),
  status: z.enum(['pending', 'approved', 'declined']),
  mayEndAt: timeField,
});

export const pendingPaymentSchema = z.object({
  id: idField,
  confirmUrl: z.string().optional().describe("The bank's or the gateway's page, for the customer to open."),
  transfer: transferSchema.optional(),
});

export const orderSchema = priceSchema.extend({
  id: idField,
  customerId: idField,
  courierId: idField.optional(),
  type: orderTypeSchema,
  status: orderStatusSchema,
  paymentMethod: paymentMethodSchema,
  goodsActual: z.int().optional(),
  collectAmount: z.int().optional().describe('Over all drop-offs.'),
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
  courier: z
    .object({
      name: z.string(),
      phone: z.string().optional(),
      vehicle: z.string(),
      rating: z.number().optional().describe('The average of their reviews, when they accepted.'),
    })
    .optional(),
  courierPay: z.int().optional().describe("For the courier and operators: the fee less Errand's share."),
  customer: z.object({ name: z.string(), phone: z.string().optional() }).optional(),
  deliverAt: timeField.optional(),
  addressBy: timeField
    .optional()
    .describe("While a gift waits for its receiver's address: when it is cancelled."),
  deadlineAt: timeField
    .optional()
    .describe('When a draft is cancelled, a scheduled search starts, or the search for a courier ends.'),
  silentSince: timeField.optional().describe('While the courier has been unheard from for too long.'),
  cashTakenAt: timeField.optional(),
  priceRequest: priceRequestStateSchema.optional(),
  approvedGoods: z.int().optional(),
  receipt: z.array(paymentLineSchema).describe('Payments and refunds.'),
  pendingPayment: pendingPaymentSchema.optional(),
  paymentError: z.enum(PAYMENT_ERRORS).optional(),
  endCause: endCauseSchema.optional(),
  endReason: z.string().optional(),
  goodsFate: goodsFateSchema.optional(),
  flagged: z.boolean(),
  flags: z.array(flagSchema).optional().describe('For operators: why it is flagged.'),
  problems: z.array(problemSchema),
  claims: z.array(claimSchema),
  settlement: settlementSchema.optional(),
  review: reviewSchema.optional(),
  tip: z.int().optional(),
  unread: z.int().optional().describe('Messages that the caller has not read.'),
  linkUrl: z
    .string()
    .optional()
    .describe("For the customer, the first parcel's link. For the courier, the door's."),
  thanks: z.string().optional(),
  thankedAt: timeField.optional(),
});
export type Order = z.output<typeof orderSchema>;

export const orderQuerySchema = pageQuerySchema.extend({ scope: z.enum(['active', 'past']).optional() });

export const operatorOrderQuerySchema = orderQuerySchema.extend({
  status: orderStatusSchema.optional(),
  type: orderTypeSchema.optional(),
  flagged: z.stringbool().optional(),
  userId: idField.optional().describe('Its customer or courier.'),
  q: textField(100).optional().describe("An order's code, a name or a phone number."),
});
export type OperatorOrderQuery = z.output<typeof operatorOrderQuerySchema>;

const recentStopSchema = latLngSchema.extend({
  kind: z.enum(STOP_KINDS).exclude(['return']),
  placeName: z.string(),
  ...stopSchema.pick({ precision: true, contactName: true, contactPhone: true, directions: true }).shape,
});
export type RecentStop = z.output<typeof recentStopSchema>;
export const recentStopsSchema = z.object({ items: z.array(recentStopSchema) });
