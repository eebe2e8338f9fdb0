import * as z from 'zod';
import { TIMINGS } from '../limits';
import { positionSchema } from './dispatch';
import { idField, timeField } from './fields';
import { orderTypeSchema } from './orderRequest';
import { orderStatusSchema } from './orders';
import { walletTxnSchema } from './payments';

export const userEventSchema = z.object({
  seq: z.int(),
  kind: z.enum([
    'status',
    'wallet',
    'job',
    'cash',
    'price_request',
    'price_approved',
    'price_declined',
    'payment_failed',
    /** A payment for an order came too late or was too much, and `amount` is in the wallet. */
    'kept_in_wallet',
    'withdrawal_paid',
    'withdrawal_refused',
    /** For operators: a transfer to look out for or to match, or a withdrawal to pay. */
    'bank',
    'due_paid',
    'cant_deliver',
    'problem',
    'thanks',
    'settlement',
    'role',
    'application_declined',
    /** A stop was reached, done or added, with no change of status. */
    'stop',
    /** The choice after a failed hand-over, or the lack of one. */
    'decision',
    'silent',
    'claim',
    'claim_decided',
    'problem_resolved',
    'message',
    'due',
    'tip',
    /** A gift's receiver gave an address. */
    'address',
    'ready',
    /** The courier's account moved. */
    'earnings',
    /** Something else about the order changed: read it again, and say nothing. */
    'changed',
  ]),
  orderId: idField.optional(),
  orderType: orderTypeSchema.optional(),
  status: orderStatusSchema.optional(),
  stopId: idField.optional(),
  walletKind: walletTxnSchema.shape.kind.optional(),
  amount: z.int().optional(),
  at: timeField,
});
export type UserEvent = z.output<typeof userEventSchema>;

export const eventsQuerySchema = z.object({
  since: z.coerce
    .number()
    .int()
    .min(0)
    .default(0)
    .describe('The last `cursor`. A value past the newest event answers at once with the newest cursor.'),
  wait: z.coerce
    .number()
    .min(0)
    .transform((seconds) => Math.min(seconds, TIMINGS.pollWaitMs / 1000))
    .default(0)
    .describe('Seconds to hold the poll, at most 5.'),
  mark: z.coerce
    .number()
    .optional()
    .describe('The last `mark`, so that a position that came between polls is not held.'),
});
export type EventsQuery = z.output<typeof eventsQuerySchema>;

const orderPositionSchema = positionSchema.extend({ orderId: idField });
export type OrderPosition = z.output<typeof orderPositionSchema>;

export const eventsReplySchema = z.object({
  items: z.array(userEventSchema),
  cursor: z.int(),
  positions: z.array(orderPositionSchema),
  mark: z.number(),
  now: timeField.describe("The server's clock, for countdowns."),
});
export type EventsReply = z.output<typeof eventsReplySchema>;
