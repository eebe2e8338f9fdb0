import * as z from 'zod';
import { SITUATIONS } from '../situation';
import { fault } from '../wording/inputFaults';
import { latLngSchema } from './city';
import { positionSchema } from './dispatch';
import { idField, noteField, phoneField, requiredTextField, timeField } from './fields';
import { laterStopSchema } from './orderActions';
import { deliverAtField, orderTypeSchema } from './orderRequest';
import { giftSchema, orderItemSchema, orderStatusSchema } from './orders';

export const linkSchema = z.object({ token: z.string(), url: z.string() });
export type ReceiverLink = z.output<typeof linkSchema>;

/** All that a link's holder may know: no price, phone number, sender's stop or other parcel. */
export const receiverViewSchema = z.object({
  type: orderTypeSchema,
  status: orderStatusSchema.describe("This parcel's."),
  situation: z.enum(SITUATIONS),
  dropoff: latLngSchema
    .extend({ placeName: z.string() })
    .optional()
    .describe("Left out on the door's link, and for an address that the receiver gave on another device."),
  deliverAt: timeField.optional(),
  addressBy: timeField.optional(),
  askedBy: z.string().optional().describe("The card's From name, while the gift waits for an address."),
  anonymous: z.literal(true).optional().describe('The card has no From name.'),
  declined: z.literal(true).optional(),
  courier: z.object({ name: z.string(), vehicle: z.string() }).optional(),
  etaS: z.int().optional(),
  position: positionSchema.omit({ etaS: true }).optional(),
  collectAmount: z.int().optional(),
  deliveredAt: timeField.optional(),
  note: z.string().optional(),
  gift: giftSchema.pick({ design: true, from: true, photo: true }).optional(),
  items: z.array(orderItemSchema.pick({ name: true, nameEn: true, photo: true, qty: true })).optional(),
  supplierName: z.string().optional(),
  thanked: z.boolean(),
  own: z.literal(true).optional().describe("The request carried the sender's own token."),
  deviceKey: idField.optional().describe('In the reply to giving an address.'),
});
export type ReceiverView = z.output<typeof receiverViewSchema>;

export const trackQuerySchema = z.object({
  deviceKey: idField.optional().describe('Shows an address that this device gave.'),
});

export const thanksRequestSchema = z.object({
  text: noteField.refine((text) => text.trim() !== '', fault('required')),
});

export const receiverSlotsRequestSchema = z.object({ stop: latLngSchema });

export const addressRequestSchema = z.object({
  stop: laterStopSchema.extend({ contactName: requiredTextField(80), contactPhone: phoneField }),
  deliverAt: deliverAtField.optional(),
  deviceKey: idField
    .min(16)
    .optional()
    .describe('A random key that the device keeps. With it, a retry succeeds.'),
});
export type AddressRequest = z.output<typeof addressRequestSchema>;
