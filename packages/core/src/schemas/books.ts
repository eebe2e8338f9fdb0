import * as z from 'zod';
import { LIMITS } from '../limits';
import { amountField, idField, reasonField } from './fields';

export const ACCOUNT_KINDS = [
  'wallet',
  'collected',
  'due',
  'order',
  'courier',
  'supplier',
  /** Asked for, and not yet paid out. */
  'withdrawal',
  /** Money that arrived, and whose owner is not known. */
  'unmatched',
  'gateway',
  'bank',
  'till',
  'errand',
] as const;
export type AccountKind = (typeof ACCOUNT_KINDS)[number];

export const booksSchema = z.object({
  accounts: z.array(
    z.object({
      kind: z.enum(ACCOUNT_KINDS),
      balance: z
        .int()
        .describe('Positive where the money is theirs. Money that came in from outside is negative.'),
    }),
  ),
});
export type Books = z.output<typeof booksSchema>;

const { max } = LIMITS.anyAmount;

export const adjustmentSchema = z.object({
  userId: idField,
  account: z.enum(['wallet', 'due', 'courier']),
  amount: z.int().min(-max).max(max).refine(Boolean).describe('Positive favours that person.'),
  reason: reasonField,
  orderId: idField.optional(),
  paidInCash: z.boolean().optional().describe('The customer paid this much of an amount due to an operator.'),
  courierId: idField.optional().describe('With `paidInCash`: the courier who took it, if no operator did.'),
});
export type Adjustment = z.output<typeof adjustmentSchema>;

export const refundRequestSchema = z.object({ amount: amountField({ min: 1, max }), reason: reasonField });
