import * as z from 'zod';
import { fault } from '../wording/inputFaults';
import { latLngSchema } from './city';
import { positionSchema } from './dispatch';
import { noteField, timeField } from './fields';
import { orderTypeSchema } from './orderRequest';
import { giftSchema, orderItemSchema, orderStatusSchema } from './orders';

export const linkSchema = z.object({ token: z.string(), url: z.string() });
export type ReceiverLink = z.output<typeof linkSchema>;

/** All that a link's holder may know: no price, phone number or sender's stop. */
export const receiverViewSchema = z.object({
  type: orderTypeSchema,
  status: orderStatusSchema,
  dropoff: latLngSchema.extend({ placeName: z.string() }),
  courier: z.object({ name: z.string(), vehicle: z.string() }).optional(),
  etaS: z.int().optional(),
  position: positionSchema.omit({ etaS: true }).optional(),
  collectAmount: z.int().optional(),
  deliveredAt: timeField.optional(),
  note: z.string().optional(),
  gift: giftSchema.omit({ surprise: true }).optional(),
  items: z.array(orderItemSchema.pick({ name: true, nameEn: true, photo: true, qty: true })).optional(),
  supplierName: z.string().optional(),
  thanked: z.boolean(),
});
export type ReceiverView = z.output<typeof receiverViewSchema>;

export const thanksRequestSchema = z.object({
  text: noteField.refine((text) => text.trim() !== '', fault('required')),
});
