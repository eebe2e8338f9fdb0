import * as z from 'zod';
import { idField, pageSchema, timeField } from './fields';
import { flagSchema } from './orderTroubles';

const takingsSchema = z.object({
  orders: z.int().describe('Those that ended with money to share out.'),
  sales: z.int().describe("What they brought in: fees and suppliers' goods."),
  couriers: z.int(),
  suppliers: z.int(),
  refunds: z.int().describe('Of orders that had already ended.'),
  corrections: z
    .int()
    .describe("Adjustments, repaid receipts and written-off cash, positive in Errand's favour."),
  errand: z.int().describe('`sales`, less `couriers`, `suppliers` and `refunds`, plus `corrections`.'),
});
export type Takings = z.output<typeof takingsSchema>;

const needSchema = z.object({
  kind: z.enum([
    ...flagSchema.options,
    'transfer_expected',
    'transfer_unmatched',
    'withdrawal',
    'collected',
    'goods_out',
    'applicant',
    'deleted_account',
  ]),
  id: idField.describe("The order's, payment's, transfer's, withdrawal's or person's."),
  name: z.string().describe("The person's, or an unmatched transfer's memo."),
  amount: z.int().optional(),
});
export type Need = z.output<typeof needSchema>;

export const operatorDaySchema = z.object({
  from: timeField.describe('Midnight in the city.'),
  takings: takingsSchema,
  activeOrders: z.int(),
  needs: z.array(needSchema),
  moreNeeds: z.boolean().describe('Others appear as these are dealt with.'),
});
export type OperatorDay = z.output<typeof operatorDaySchema>;

const supplierEntrySchema = z.object({
  id: idField,
  amount: z.int().describe("Positive for an order's goods, less Errand's share. Negative for a payment."),
  orderId: idField.optional(),
  note: z.string().optional().describe("A payment's reference."),
  at: timeField,
});
export type SupplierEntry = z.output<typeof supplierEntrySchema>;

export const supplierAccountSchema = pageSchema(supplierEntrySchema).extend({ owed: z.int() });
export type SupplierAccount = z.output<typeof supplierAccountSchema>;
