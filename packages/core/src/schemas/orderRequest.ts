import * as z from 'zod';
import { LIMITS } from '../limits';
import { ORDER_TYPES, PAYMENT_METHODS, STOP_KINDS, sellsCatalogueGoods, stopsToAskFor } from '../services';
import type { InputFault } from '../wording/inputFaults';
import { OCCASIONS } from './catalogue';
import { latLngSchema } from './city';
import {
  amountField,
  idField,
  noteField,
  phoneField,
  quantityField,
  requiredTextField,
  textField,
  weightField,
} from './fields';

export const orderTypeSchema = z.enum(ORDER_TYPES);
export type OrderType = z.output<typeof orderTypeSchema>;

export const paymentMethodSchema = z.enum(PAYMENT_METHODS);
export type PaymentMethod = z.output<typeof paymentMethodSchema>;

export const packageSizeSchema = z.enum(['S', 'M', 'L']);
export type PackageSize = z.output<typeof packageSizeSchema>;

export const cardDesignSchema = z.enum([...OCCASIONS, 'plain']);
export type CardDesign = z.output<typeof cardDesignSchema>;

export const stopRequestSchema = latLngSchema.extend({
  kind: z.enum(STOP_KINDS),
  placeName: requiredTextField(200),
  contactName: textField(80).optional(),
  contactPhone: phoneField.optional(),
  directions: textField(300).optional(),
});
export type StopRequest = z.output<typeof stopRequestSchema>;
export type StopKind = StopRequest['kind'];

export const itemRequestSchema = z.object({
  productId: idField.optional(),
  text: textField(200).optional(),
  qty: quantityField,
});

const packageRequestSchema = z.object({
  size: packageSizeSchema,
  weightKg: weightField,
  photoId: idField.optional(),
});

export const giftRequestSchema = z.object({
  design: cardDesignSchema.default('plain'),
  from: textField(80).optional().describe('Left out for an anonymous gift.'),
  surprise: z.boolean().default(false),
});

export const estimateField = amountField(LIMITS.estimate);
export const collectAmountField = amountField(LIMITS.collect);

const requestShape = z.object({
  type: orderTypeSchema,
  paymentMethod: paymentMethodSchema,
  stops: z.array(stopRequestSchema).max(3),
  items: z
    .array(itemRequestSchema)
    .max(LIMITS.orderLines)
    .transform((items) => items.filter((item) => item.productId || item.text))
    .default([]),
  goodsEstimate: amountField(LIMITS.anyAmount).optional().describe('Read for a purchase only.'),
  package: packageRequestSchema.optional(),
  collectAmount: collectAmountField.optional(),
  note: noteField.optional(),
  gift: giftRequestSchema.optional(),
});
export type ParsedQuoteRequest = z.output<typeof requestShape>;

function checkService(request: ParsedQuoteRequest, context: z.RefinementCtx): void {
  const { type, items, paymentMethod } = request;
  const refuse = (path: keyof ParsedQuoteRequest, message: InputFault): void =>
    context.addIssue({ code: 'custom', path: [path], message });

  if (request.stops.map((stop) => stop.kind).join() !== stopsToAskFor(type, paymentMethod).join()) {
    refuse('stops', 'stops');
  }

  if (sellsCatalogueGoods(type)) {
    if (items.length === 0 || items.some((item) => !item.productId)) refuse('items', 'no_products');
    else if (new Set(items.map((item) => item.productId)).size < items.length)
      refuse('items', 'repeated_product');
  } else if (type === 'purchase') {
    if (items.length === 0 || items.some((item) => item.productId)) refuse('items', 'no_list');
    const issues = estimateField.safeParse(request.goodsEstimate).error?.issues ?? [];
    for (const issue of issues) context.addIssue({ ...issue, path: ['goodsEstimate'] });
    if (paymentMethod === 'cash' && (request.goodsEstimate ?? 0) > LIMITS.cashEstimate) {
      refuse('goodsEstimate', 'cash_estimate');
    }
  } else if (items.length > 0) refuse('items', 'other_service');

  if (type === 'delivery' && !request.package) refuse('package', 'required');
  if (type !== 'delivery' && type !== 'collect' && request.package) refuse('package', 'other_service');
  if (type === 'collect' && !request.collectAmount) refuse('collectAmount', 'required');
  if (type !== 'collect' && request.collectAmount) refuse('collectAmount', 'other_service');
  if (type !== 'gift' && request.gift) refuse('gift', 'other_service');
}

function checkReceiver({ stops }: ParsedQuoteRequest, context: z.RefinementCtx): void {
  const index = stops.findIndex((stop) => stop.kind === 'dropoff');
  const refuse = (field: keyof StopRequest, message: InputFault): void =>
    context.addIssue({ code: 'custom', path: ['stops', index, field], message });
  if (index < 0) return;
  if (!stops[index]?.contactName) refuse('contactName', 'receiver_name');
  if (!stops[index]?.contactPhone) refuse('contactPhone', 'receiver_phone');
}

// Rules across fields run only once every field has been read.
const whenFieldsAreValid = { when: ({ issues }: z.core.ParsePayload): boolean => issues.length === 0 };

/** A quote needs no receiver yet. */
export const quoteRequestSchema = requestShape.superRefine(checkService, whenFieldsAreValid);
export type QuoteRequest = z.input<typeof quoteRequestSchema>;

export const agreedTotalField = z.int().min(0).describe('The total that the customer saw.');

export const orderRequestSchema = requestShape
  .extend({ agreedTotal: agreedTotalField })
  .superRefine(checkService, whenFieldsAreValid)
  .superRefine(checkReceiver, whenFieldsAreValid);
export type OrderRequest = z.input<typeof orderRequestSchema>;
export type ParsedOrderRequest = z.output<typeof orderRequestSchema>;
