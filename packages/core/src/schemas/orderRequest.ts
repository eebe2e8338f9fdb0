import * as z from 'zod';
import { LIMITS, TIMINGS } from '../limits';
import {
  NAMED_STOP_KINDS,
  ORDER_TYPES,
  PAYMENT_METHODS,
  SERVICES,
  cargoOf,
  firstStopKind,
} from '../services';
import { fault } from '../wording/inputFaults';
import type { InputFault } from '../wording/inputFaults';
import { OCCASIONS } from './catalogue';
import { latLngSchema, precisionSchema } from './city';
import {
  amountField,
  idField,
  noteField,
  phoneField,
  quantityField,
  requiredTextField,
  textField,
  timeField,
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

export const estimateField = amountField(LIMITS.estimate);
export const collectAmountField = amountField(LIMITS.collect);

export const stopRequestSchema = latLngSchema.extend({
  kind: z.enum(NAMED_STOP_KINDS),
  placeName: requiredTextField(200).describe('The address as the customer typed or chose it.'),
  precision: precisionSchema
    .optional()
    .describe('Of the pin. Left out, or `exact`, once a person has placed it.'),
  contactName: textField(80).optional(),
  contactPhone: phoneField.optional(),
  directions: textField(300).optional(),
  collectAmount: collectAmountField.optional().describe('At one drop-off of a collection.'),
});
export type StopRequest = z.output<typeof stopRequestSchema>;
export type StopKind = StopRequest['kind'];

export const itemRequestSchema = z.object({
  productId: idField.optional(),
  text: textField(200).optional(),
  qty: quantityField,
  note: textField(LIMITS.lineNoteCharacters).optional().describe('An instruction for the shop.'),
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
  photoId: idField.optional().describe('A photo on the card.'),
  textReceiver: z.boolean().optional().describe('Send the link by SMS at pickup. Never for a surprise.'),
  askAddress: z
    .boolean()
    .optional()
    .describe('The receiver gives the place and time. `stops` is then empty.'),
  to: textField(80).optional().describe('What the sender calls a receiver who has yet to give an address.'),
});

export const deliverAtField = timeField
  .refine((at) => Date.parse(at) % TIMINGS.windowStepMs === 0, fault('window'))
  .describe('Opens a one-hour window at the first drop-off.');

const requestShape = z.object({
  type: orderTypeSchema,
  paymentMethod: paymentMethodSchema,
  stops: z.array(stopRequestSchema).max(LIMITS.dropoffs + 1, fault('too_many_dropoffs')),
  items: z
    .array(itemRequestSchema)
    .max(LIMITS.orderLines)
    .transform((items) => items.filter((item) => item.productId || item.text))
    .default([]),
  goodsEstimate: amountField(LIMITS.anyAmount).optional().describe('Read for a purchase only.'),
  package: packageRequestSchema.optional(),
  collectAmount: collectAmountField
    .optional()
    .describe('For a single drop-off. With several, each has its own.'),
  note: noteField.optional(),
  gift: giftRequestSchema.optional(),
  deliverAt: deliverAtField.optional(),
});
export type ParsedQuoteRequest = z.output<typeof requestShape>;

type Refuse = (message: InputFault, ...path: (string | number)[]) => void;

function checkStops(request: ParsedQuoteRequest, refuse: Refuse): void {
  const kinds = request.stops.map((stop) => stop.kind);
  if (request.gift?.askAddress) {
    const allowed = cargoOf(request) === 'products' && request.paymentMethod !== 'cash' && !request.deliverAt;
    if (!allowed) refuse('ask_address', 'gift', 'askAddress');
    if (kinds.length > 0) refuse('stops', 'stops');
    return;
  }
  const first = firstStopKind(request, request.paymentMethod);
  const doors = kinds.slice(first ? 1 : 0);
  const fits = doors.length > 0 && doors.length <= SERVICES[request.type].mostDropoffs;
  if (!fits || (first && kinds[0] !== first) || doors.some((kind) => kind !== 'dropoff'))
    refuse('stops', 'stops');
}

function checkCargo(request: ParsedQuoteRequest, refuse: Refuse): void {
  const { items, paymentMethod, goodsEstimate = 0 } = request;
  const cargo = cargoOf(request);
  if (cargo === 'products') {
    if (items.length === 0 || items.some((item) => !item.productId)) refuse('no_products', 'items');
    else if (new Set(items.map((item) => item.productId)).size < items.length)
      refuse('repeated_product', 'items');
  } else if (cargo === 'list') {
    if (items.length === 0 || items.some((item) => item.productId)) refuse('no_list', 'items');
    if (paymentMethod === 'cash' && goodsEstimate > LIMITS.cashEstimate)
      refuse('cash_estimate', 'goodsEstimate');
  } else if (items.length > 0) refuse('other_service', 'items');

  if (cargo === 'package' && !request.package) refuse('required', 'package');
  if (cargo !== 'package' && request.package) refuse('other_service', 'package');
  if (request.gift && !SERVICES[request.type].hasCard) refuse('other_service', 'gift');
}

function checkCollection(request: ParsedQuoteRequest, refuse: Refuse): void {
  const { collects } = SERVICES[request.type];
  const doors = request.stops.filter((stop) => stop.kind === 'dropoff');
  const sum = doors.reduce((total, stop) => total + (stop.collectAmount ?? 0), 0);
  request.stops.forEach(({ kind, collectAmount }, index) => {
    if (collectAmount && (!collects || kind !== 'dropoff'))
      refuse('other_service', 'stops', index, 'collectAmount');
    // With no package, a door where nothing is collected has no purpose.
    const idle = collects && kind === 'dropoff' && !collectAmount && !request.package;
    if (idle && doors.length > 1) refuse('required', 'stops', index, 'collectAmount');
  });
  if (!collects) return request.collectAmount ? refuse('other_service', 'collectAmount') : undefined;
  if (sum > LIMITS.collect.max) refuse('collect_total', 'collectAmount');
  else if (!sum && !request.collectAmount) refuse('required', 'collectAmount');
  else if (request.collectAmount && (sum > 0 || doors.length > 1) && request.collectAmount !== sum) {
    refuse('collect_sum', 'collectAmount');
  }
}

function refuseIn(context: z.RefinementCtx): Refuse {
  return (message, ...path) => context.addIssue({ code: 'custom', path, message });
}

function checkService(request: ParsedQuoteRequest, context: z.RefinementCtx): void {
  for (const check of [checkStops, checkCargo, checkCollection]) check(request, refuseIn(context));
  if (cargoOf(request) !== 'list') return;
  const issues = estimateField.safeParse(request.goodsEstimate).error?.issues ?? [];
  for (const issue of issues) context.addIssue({ ...issue, path: ['goodsEstimate'] });
}

function checkReceivers({ stops }: ParsedQuoteRequest, context: z.RefinementCtx): void {
  const refuse = refuseIn(context);
  stops.forEach(({ kind, contactName, contactPhone }, index) => {
    if (kind === 'dropoff' && !contactName) refuse('receiver_name', 'stops', index, 'contactName');
    if (kind === 'dropoff' && !contactPhone) refuse('receiver_phone', 'stops', index, 'contactPhone');
  });
}

// Rules across fields run only once every field has been read.
const whenFieldsAreValid = { when: ({ issues }: z.core.ParsePayload): boolean => issues.length === 0 };

/** A quote needs no receiver yet. */
export const quoteRequestSchema = requestShape
  .extend({ shortest: z.boolean().optional().describe('Price the drop-offs in their shortest order.') })
  .superRefine(checkService, whenFieldsAreValid);
export type QuoteRequest = z.input<typeof quoteRequestSchema>;

export const agreedTotalField = z.int().min(0).describe('The total that the customer saw.');

export const orderRequestSchema = requestShape
  .extend({ agreedTotal: agreedTotalField })
  .superRefine(checkService, whenFieldsAreValid)
  .superRefine(checkReceivers, whenFieldsAreValid);
export type OrderRequest = z.input<typeof orderRequestSchema>;
export type ParsedOrderRequest = z.output<typeof orderRequestSchema>;

export const slotsSchema = z.object({
  items: z.array(z.object({ deliverAt: timeField })),
  now: z.boolean().describe('Whether the order can also go at once.'),
});
export type Slots = z.output<typeof slotsSchema>;
