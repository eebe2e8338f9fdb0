import * as z from 'zod';
import { latLngParam, latLngSchema } from './city';
import { idField, pageQuerySchema, pageSchema, timeField } from './fields';
import { orderSchema, stopSchema } from './orders';

export const onlineRequestSchema = latLngSchema.partial().extend({ online: z.boolean() });
export type OnlineRequest = z.input<typeof onlineRequestSchema>;

export const courierStateSchema = z.object({
  online: z.boolean(),
  jobId: idField.optional(),
  returnIds: z
    .array(idField)
    .optional()
    .describe('Cancelled orders whose goods are still to be brought back.'),
});
export type CourierState = z.output<typeof courierStateSchema>;

export const positionReportSchema = latLngSchema.extend({
  heading: z
    .number()
    .min(-360)
    .max(360)
    .nullish()
    .describe('Degrees from north. Phones give -1 when standing still.'),
  at: timeField,
  sentAt: timeField.optional().describe("The device's clock when sending, to correct `at` by."),
});
export type PositionReport = z.output<typeof positionReportSchema>;

export const positionSchema = latLngSchema.extend({
  heading: z.number(),
  at: timeField,
  ageS: z.int(),
  etaS: z.int().describe('Until the next drop-off or return.'),
});
export type Position = z.output<typeof positionSchema>;

export const jobQuerySchema = pageQuerySchema.extend({ near: latLngParam.optional() });

export const openJobSchema = orderSchema
  .pick({
    id: true,
    type: true,
    paymentMethod: true,
    fee: true,
    total: true,
    goodsEstimate: true,
    collectAmount: true,
    distanceM: true,
    deadlineAt: true,
    deliverAt: true,
  })
  .extend({
    courierPay: z.int(),
    stops: z.array(
      stopSchema.pick({ seq: true, kind: true, placeName: true, lat: true, lng: true }).required(),
    ),
    package: orderSchema.shape.package.unwrap().pick({ size: true, weightKg: true }).optional(),
    awayM: z.int().describe('From the courier to the first stop, in a straight line.'),
  });
export type OpenJob = z.output<typeof openJobSchema>;

const courierEntrySchema = z.object({
  id: idField,
  orderId: idField.optional().describe('Only an adjustment may have none.'),
  kind: z.enum([
    'cash_taken',
    'goods_paid',
    'goods_returned',
    'fee_earned',
    'tip',
    'collection_kept',
    'collection_handed',
    'adjustment',
  ]),
  reason: z.string().optional(),
  amount: z.int().describe('Positive where the courier owes Errand, negative where Errand owes the courier.'),
  at: timeField,
  settledAt: timeField.optional(),
});
export type CourierEntry = z.output<typeof courierEntrySchema>;

const netField = z.int().describe('The sum of the unsettled entries.');

const earnedSchema = z.object({ amount: z.int().describe('Fees and tips.'), jobs: z.int() });

export const courierAccountSchema = pageSchema(courierEntrySchema).extend({
  net: netField,
  name: z.string(),
  unsettled: z
    .object({ cash: z.int(), goods: z.int(), earned: z.int(), adjusted: z.int() })
    .describe('The parts of `net`, signed as entries are.'),
  earnedToday: earnedSchema,
  earnedThisWeek: earnedSchema.describe('From Monday, in city time.'),
  lastSettlement: z.object({ net: z.int(), at: timeField }).optional(),
});
export type CourierAccount = z.output<typeof courierAccountSchema>;

export const courierBalanceSchema = z.object({
  courierId: idField,
  name: z.string(),
  phone: z.string().optional(),
  net: netField,
});
export type CourierBalance = z.output<typeof courierBalanceSchema>;

export const settleCourierSchema = z.object({ net: z.int().describe('The net that the operator saw.') });
