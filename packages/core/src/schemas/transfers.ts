import * as z from 'zod';
import { LIMITS } from '../limits';
import { amountField, idField, pageQuerySchema, reasonField, requiredTextField, timeField } from './fields';
import { bankAccountSchema } from './settings';

/** What to send, and where. */
export const transferSchema = z.object({
  qr: z.string().describe('VietQR, to be drawn as a QR code.'),
  bankBin: z.string(),
  account: z.string(),
  name: z.string().describe("The account holder's."),
  amount: z.int().describe('What is still to be sent.'),
  memo: z.string(),
  received: z.int().describe('What has arrived for it so far. That is in the wallet.'),
  expiresAt: timeField,
});
export type Transfer = z.output<typeof transferSchema>;

/** Money that reached the operator's bank account. */
export const bankTransferSchema = z.object({
  id: z
    .union([requiredTextField(200), z.int().transform(String)])
    .describe("The bank's own, for this transfer."),
  amount: amountField({ min: 1, max: LIMITS.anyAmount.max }),
  // Banks add what they like, and money must not be turned away for that.
  memo: z
    .string()
    .nullish()
    .transform((memo) => (memo ?? '').slice(0, 1000).replace(/[\p{Cc}\p{Cs}]/gu, ' ')),
});
export type BankTransfer = z.output<typeof bankTransferSchema>;

export const expectedTransferSchema = z.object({
  id: idField.describe("The payment's."),
  userId: idField,
  userName: z.string(),
  orderId: idField.optional(),
  amount: z.int().describe('What is still to be sent.'),
  memo: z.string(),
  waiting: z.boolean().describe('False once it has expired or was given up. Its money may still come.'),
  at: timeField,
});
export type ExpectedTransfer = z.output<typeof expectedTransferSchema>;

export const arrivalSchema = z.object({
  id: idField,
  source: z
    .enum(['bank', 'gateway'])
    .describe('`gateway`: a charge that a restored backup had not heard of.'),
  bankId: z.string().describe("The bank's id, or the charge's key."),
  amount: z.int(),
  memo: z.string(),
  status: z.enum(['unmatched', 'matched', 'sent_back']),
  userId: idField.optional().describe('Whose wallet took it. While unmatched, who made the charge.'),
  userName: z.string().optional(),
  at: timeField,
});
export type Arrival = z.output<typeof arrivalSchema>;

export const arrivalQuerySchema = pageQuerySchema.extend({ status: arrivalSchema.shape.status.optional() });

export const arrivalMatchSchema = z.union([
  z.object({ paymentId: idField.describe('An expected transfer, whose order it then pays.') }),
  z.object({ userId: idField.describe('Whose wallet takes it.') }),
]);
export type ArrivalMatch = z.output<typeof arrivalMatchSchema>;

export const referenceSchema = z.object({
  reference: reasonField.describe("The bank's, for the money sent."),
});

export const withdrawalRequestSchema = bankAccountSchema.extend({ amount: amountField(LIMITS.withdrawal) });
export type WithdrawalRequest = z.input<typeof withdrawalRequestSchema>;

export const withdrawalSchema = z.object({
  id: idField,
  amount: z.int(),
  bankBin: z.string(),
  account: z.string(),
  name: z.string(),
  status: z.enum(['waiting', 'paid', 'refused']),
  note: z.string().optional().describe("The bank's reference, or why it was refused."),
  at: timeField,
});
export type Withdrawal = z.output<typeof withdrawalSchema>;

export const namedWithdrawalSchema = withdrawalSchema.extend({
  userId: idField,
  userName: z.string(),
  qr: z.string().optional().describe('While it waits: VietQR that pays it from a bank app.'),
});
export type NamedWithdrawal = z.output<typeof namedWithdrawalSchema>;

export const withdrawalQuerySchema = pageQuerySchema.extend({
  status: withdrawalSchema.shape.status.optional(),
});

export const withdrawalRefusalSchema = z.object({ reason: reasonField });
