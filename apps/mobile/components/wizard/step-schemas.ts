import {
  collectAmountField,
  estimateField,
  fault,
  itemRequestSchema,
  noteField,
  phoneField,
  sellsCatalogueGoods,
  stopRequestSchema,
  giftRequestSchema,
  weightField,
  type OrderType,
  type StopKind,
} from '@errand/core';
import * as z from 'zod';

import { carriesPackage, signatureOf } from '@/components/shared/draft/request';
import type { Draft } from '@/stores/draft';

// A step checks the fields that it shows for this service, so a fault elsewhere can never jam it.

const basketSchema = z.object({ basket: z.array(z.unknown()).min(1, fault('no_products')) });

const listSchema = z.object({
  list: z
    .array(itemRequestSchema)
    .refine((rows) => rows.some(({ text }) => text), { ...fault('no_list'), path: [0, 'text'] }),
  estimate: estimateField,
});

export function itemsSchema(type: OrderType): z.ZodType {
  if (sellsCatalogueGoods(type)) return basketSchema;
  if (type === 'purchase') return listSchema;
  return z
    .object({ withPackage: z.boolean(), weight: z.string() })
    .refine((draft) => !carriesPackage(type, draft) || weightField.safeParse(draft.weight).success, {
      ...fault('weight'),
      path: ['weight'],
    });
}

const { contactName, directions } = stopRequestSchema.shape;
const trimmed = z.string().trim();

const anyStop = z.object({
  pin: z.object({}, fault('no_place')),
  contactName,
  contactPhone: trimmed.transform((typed) => typed || undefined).pipe(phoneField.optional()),
  directions,
});

const receiverStop = anyStop.extend({
  contactName: contactName.unwrap().min(1, fault('receiver_name')),
  contactPhone: trimmed.min(1, fault('receiver_phone')).pipe(phoneField),
});

export function stopSchema(kind: StopKind): z.ZodType {
  return kind === 'dropoff' ? receiverStop : anyStop;
}

function buildStopsSchema(type: OrderType): z.ZodType {
  const schema = z.object({
    ...(!sellsCatalogueGoods(type) && { start: anyStop }),
    dropoffs: z.array(
      type === 'collect' ? receiverStop.extend({ amount: collectAmountField }) : receiverStop,
    ),
    ...(type === 'gift' && { note: noteField, from: giftRequestSchema.shape.from }),
  });
  return z.preprocess((draft: Draft) => ({ ...draft, from: signatureOf(draft) }), schema);
}

const stopsSchemas: Partial<Record<OrderType, z.ZodType>> = {};

/** A cash gift's sender is asked for on Review, with the way to pay. */
export function stopsSchema(type: OrderType): z.ZodType {
  return (stopsSchemas[type] ??= buildStopsSchema(type));
}
