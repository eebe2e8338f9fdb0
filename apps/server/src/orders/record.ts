import {
  PAYMENT_ERRORS,
  claimSchema,
  endCauseSchema,
  giftSchema,
  goodsFateSchema,
  idField,
  orderItemSchema,
  orderStatusSchema,
  orderTypeSchema,
  packageSizeSchema,
  paymentLineSchema,
  paymentMethodSchema,
  pendingPaymentSchema,
  priceLineSchema,
  priceRequestStateSchema,
  reportSchema,
  routeSchema,
  settlementSchema,
  statusEventSchema,
  stopSchema,
  timeField,
} from '@errand/core';
import * as z from 'zod';

const stopRecordSchema = stopSchema
  .omit({ orderId: true, seq: true, photo: true, linkUrl: true, ready: true })
  .extend({
    /** With `supplierId`, as they were when the order was placed. */
    prepMinutes: z.int().optional(),
    sharePercent: z.number().optional(),
  });
export type StopRecord = z.output<typeof stopRecordSchema>;

const itemRecordSchema = orderItemSchema
  .omit({ orderId: true })
  .extend({ hold: z.enum(['none', 'reserved', 'taken']) });
export type ItemRecord = z.output<typeof itemRecordSchema>;
export type StockHold = ItemRecord['hold'];

const claimRecordSchema = claimSchema.omit({ photo: true });
export type ClaimRecord = z.output<typeof claimRecordSchema>;

const linkRecordSchema = z.object({
  token: z.string(),
  parcelId: idField,
  /** The code that the courier shows at the door. */
  door: z.literal(true).optional(),
  /** With `door`: the code on the printed card, which stays with the gift whoever carries it. */
  printed: z.literal(true).optional(),
  /** Of the note when the card was last printed, which its sender may since have changed. */
  noteHash: z.string().optional(),
  createdAt: timeField,
});
export type LinkRecord = z.output<typeof linkRecordSchema>;

/** The order's postings, summed up by `afterPosting` and written by nothing else. */
const moneySchema = z.object({
  /** The balance of the order's account. */
  held: z.int(),
  /** What the customer has paid towards the total, or has been told is due. */
  charged: z.int(),
  due: z.int(),
  /** What operators have added to the amount due, less what they have waived. It is no part of the price. */
  adjusted: z.int().optional(),
  payments: z.array(paymentLineSchema),
  courierPaid: z.int(),
  tip: z.int().optional(),
  collection: settlementSchema
    .pick({ courierId: true, amount: true, left: true, via: true, at: true })
    .extend({ answered: z.boolean() })
    .optional(),
});
export type OrderMoney = z.output<typeof moneySchema>;

/**
 * An order is stored whole, as JSON, because it is always read and changed whole. A field that is added here is
 * shown to nobody until a view lists it. A change to what is here needs a migration.
 */
export const orderRecordSchema = z.strictObject({
  id: idField,
  type: orderTypeSchema,
  status: orderStatusSchema,
  createdAt: timeField,
  updatedAt: timeField,
  revision: z.int(),
  events: z.array(statusEventSchema.omit({ orderId: true, photo: true })),

  customerId: idField,
  customer: z.object({ name: z.string(), phone: z.string().optional() }).optional(),
  courierId: idField.optional(),
  courier: z
    .object({
      name: z.string(),
      phone: z.string().optional(),
      vehicle: z.string(),
      rating: z.number().optional(),
    })
    .optional(),
  formerCouriers: z.array(z.object({ id: idField, leftAt: timeField })),

  stops: z.array(stopRecordSchema),
  legs: z.array(routeSchema),
  /** Found with the price, so that no map is needed to send the goods back. */
  wayBack: z.array(routeSchema),
  distanceM: z.int(),
  approximate: z.boolean(),
  items: z.array(itemRecordSchema),
  package: z
    .object({ size: packageSizeSchema, weightKg: z.number(), photoId: idField.optional() })
    .optional(),
  gift: giftSchema.omit({ photo: true }).optional(),
  note: z.string().optional(),

  priceLines: z.array(priceLineSchema),
  fee: z.int(),
  total: z.int(),
  returnFee: z.int(),
  feeSharePercent: z.number(),
  goodsEstimate: z.int(),
  goodsActual: z.int().optional(),
  priceRequest: priceRequestStateSchema.optional(),
  approvedGoods: z.int().optional(),
  paymentMethod: paymentMethodSchema,
  pendingPayment: pendingPaymentSchema.optional(),
  paymentError: z.enum(PAYMENT_ERRORS).optional(),
  money: moneySchema,

  deliverAt: timeField.optional(),
  addressBy: timeField.optional(),
  deadlineAt: timeField.optional(),
  /** A scheduled search goes on past its first ten minutes, but is then flagged. */
  longSearchAt: timeField.optional(),
  longSearch: z.literal(true).optional(),
  silenceCheckAt: timeField.optional(),
  silentSince: timeField.optional(),

  reports: z.array(reportSchema),
  claims: z.array(claimRecordSchema),
  endCause: endCauseSchema.optional(),
  endReason: z.string().optional(),
  goodsFate: goodsFateSchema.optional(),

  links: z.array(linkRecordSchema),
  /** Of the key on the device that gave a gift's address. */
  deviceKeyHash: z.string().optional(),
  thanks: z.array(z.object({ token: z.string(), text: z.string(), at: timeField })),
  review: z.object({ id: idField, stars: z.int(), comment: z.string().optional(), at: timeField }).optional(),
  unread: z.object({ customer: z.int(), courier: z.int() }).optional(),
});
export type OrderRecord = z.output<typeof orderRecordSchema>;

/** Takes out what a person wrote, and how to reach them. Places, amounts and a courier's name stay, for the books. */
export function erasePerson(order: OrderRecord, userId: string): void {
  for (const event of order.events) if (event.byUserId === userId) event.reason = undefined;
  for (const report of order.reports) if (report.byUserId === userId) report.reason = '';

  if (order.courierId === userId) {
    if (order.courier) order.courier.phone = undefined;
    if (order.endCause === 'price_not_agreed') order.endReason = undefined;
    for (const { failure } of order.stops) if (failure) failure.reason = '';
  }
  if (order.customerId !== userId) return;

  order.customer = order.note = undefined;
  order.links = [];
  order.thanks = [];
  if (order.endCause === 'customer') order.endReason = undefined;
  if (order.review) order.review.comment = undefined;
  if (order.package) order.package.photoId = undefined;
  if (order.gift) order.gift.from = order.gift.to = order.gift.photoId = undefined;
  for (const stop of order.stops) stop.contactName = stop.contactPhone = stop.directions = undefined;
  for (const item of order.items) {
    item.note = item.text = undefined;
    if (!item.productId) item.name = '';
  }
}
