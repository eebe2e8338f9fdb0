import * as z from 'zod';
import { idField, timeField } from './fields';
import { giftSchema, orderItemSchema } from './orders';

const shopOrderSchema = z.object({
  orderId: idField,
  lines: z.array(
    orderItemSchema.pick({
      productId: true,
      name: true,
      nameEn: true,
      photo: true,
      qty: true,
      unitPrice: true,
      note: true,
      soldOut: true,
    }),
  ),
  pickupAt: timeField,
  ready: z.literal(true).optional(),
  othersLoaded: z
    .literal(true)
    .optional()
    .describe("Another shop's goods are on the bike, so `sold_out` drops only its line."),
  courier: z.object({ name: z.string(), vehicle: z.string(), here: z.literal(true).optional() }).optional(),
  card: giftSchema
    .pick({ design: true, from: true, photo: true })
    .optional()
    .describe("A gift's card, for the first shop to print."),
  note: z.string().optional().describe("The card's words."),
  reprint: z.literal(true).optional().describe('They have changed since the card was printed.'),
});
export type ShopOrder = z.output<typeof shopOrderSchema>;

/** All that a shop may know: nobody's contact or address, and no other shop's lines. */
export const shopViewSchema = z.object({
  name: z.string(),
  open: z.boolean(),
  closesAt: timeField.optional(),
  items: z.array(shopOrderSchema).describe('Orders that have yet to be picked up here, soonest first.'),
  owed: z.int(),
});
export type ShopView = z.output<typeof shopViewSchema>;

export const shopAnswerSchema = z.object({
  answer: z.enum(['ready', 'sold_out']),
  productId: idField.optional().describe('What is sold out. Needed when the shop has several lines.'),
});
export type ShopAnswer = z.output<typeof shopAnswerSchema>;

export const printedLinkSchema = z.object({
  url: z.string().optional().describe('Left out once the sender has revoked her link.'),
});
export type PrintedLink = z.output<typeof printedLinkSchema>;
