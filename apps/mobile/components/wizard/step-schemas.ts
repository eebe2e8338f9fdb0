import {
  collectAmountField,
  describeIssue,
  estimateField,
  fault,
  giftRequestSchema,
  itemRequestSchema,
  LIMITS,
  noteField,
  parseAmount,
  phoneField,
  SERVICES,
  stopRequestSchema,
  weightField,
  type Lang,
  type OrderType,
} from '@errand/core';
import * as z from 'zod';

import {
  cargoIn,
  carriesPackage,
  collectsCash,
  receiverChooses,
  signatureOf,
  startKind,
} from '@/components/shared/draft/request';
import type { Draft, Slot } from '@/stores/draft';

import { dropoffName } from './stops/stop-wording';

// A step checks the fields that it shows for this draft, so a fault elsewhere can never jam it.

/** Which rules hold depends on the draft itself: its cargo, its switches and how many doors it has. */
function schemaBy(rulesFor: (draft: Draft) => z.ZodType): z.ZodType {
  return z.custom<Draft>().superRefine((draft, context) => {
    for (const issue of rulesFor(draft).safeParse(draft).error?.issues ?? []) context.addIssue({ ...issue });
  });
}

const CARGO_RULES = {
  products: z.object({ basket: z.array(z.unknown()).min(1, fault('no_products')) }),
  list: z.object({
    list: z
      .array(itemRequestSchema)
      .refine((rows) => rows.some(({ text }) => text), { ...fault('no_list'), path: [0, 'text'] }),
    estimate: estimateField,
  }),
  package: z.object({ weight: weightField }),
  nothing: z.unknown(),
};

export function itemsSchema(type: OrderType): z.ZodType {
  return schemaBy((draft) => CARGO_RULES[cargoIn(type, draft)]);
}

const { placeName, contactName, directions } = stopRequestSchema.shape;
const trimmed = z.string().trim();
const blankOr = (field: z.ZodType<unknown, string | number>): z.ZodType =>
  trimmed.transform((typed): string | number | undefined => typed || undefined).pipe(field.optional());

const anyStop = z.object({
  pin: z.object({ unchecked: z.undefined(fault('pin_unchecked')).optional() }, fault('no_place')),
  address: placeName,
  contactName,
  contactPhone: trimmed.transform((typed) => typed || undefined).pipe(phoneField.optional()),
  directions,
});

const receiver = anyStop.extend({
  contactName: contactName.unwrap().min(1, fault('receiver_name')),
  contactPhone: trimmed.min(1, fault('receiver_phone')).pipe(phoneField),
});

const payer = anyStop.extend({
  contactName: contactName.unwrap().min(1, fault('payer_name')),
  contactPhone: trimmed.min(1, fault('payer_phone')).pipe(phoneField),
});

const amount = trimmed.min(1, fault('no_amount')).pipe(collectAmountField as z.ZodType<number, string>);

const DOORS = {
  receiver,
  payer: payer.extend({ amount }),
  payingReceiver: receiver.extend({ amount }),
  receiverWhoMayHavePaid: receiver.extend({ amount: blankOr(collectAmountField) }),
};

export function totalToCollect({ dropoffs }: Pick<Draft, 'dropoffs'>): number {
  return dropoffs.reduce((sum, stop) => sum + (parseAmount(stop.amount) ?? 0), 0);
}

/** Among several parcels, some may have been paid for already. */
export function mayBePaid(type: OrderType, draft: Draft): boolean {
  return carriesPackage(type, draft) && draft.dropoffs.length > 1;
}

export function stopSchema(type: OrderType, draft: Draft, slot: Slot): z.ZodType {
  if (slot === 'start') return anyStop;
  if (!collectsCash(type, draft)) return DOORS.receiver;
  if (mayBePaid(type, draft)) return DOORS.receiverWhoMayHavePaid;
  return carriesPackage(type, draft) ? DOORS.payingReceiver : DOORS.payer;
}

/** The stops that the step shows. A cash gift's sender is asked for on Review, with the way to pay. */
export function slotsOf(type: OrderType, draft: Draft): Slot[] {
  if (receiverChooses(type, draft)) return [];
  return [...(startKind(type, draft) ? ['start' as const] : []), ...draft.dropoffs.keys()];
}

function stopsRules(type: OrderType, draft: Draft): z.ZodType {
  const { hasCard } = SERVICES[type];
  const asks = receiverChooses(type, draft);
  const sum = collectsCash(type, draft) ? totalToCollect(draft) : undefined;
  return z.object({
    ...(startKind(type, draft) && { start: anyStop }),
    ...(asks
      ? { to: giftRequestSchema.shape.to }
      : {
          dropoffs: z
            .array(stopSchema(type, draft, 0))
            .refine(() => sum !== 0, fault('no_amount'))
            .refine(() => (sum ?? 0) <= LIMITS.collect.max, fault('collect_total')),
        }),
    ...(hasCard && { note: noteField }),
    ...(hasCard && signatureOf(draft) && { from: giftRequestSchema.shape.from }),
  });
}

export function stopsSchema(type: OrderType): z.ZodType {
  return schemaBy((draft) => stopsRules(type, draft));
}

/** A step's first fault, with the stop that it is in where there are several doors. */
export function firstFault(schema: z.ZodType, draft: Draft, lang: Lang): string | undefined {
  const issue = schema.safeParse(draft).error?.issues[0];
  if (!issue) return undefined;
  const message = describeIssue(issue, lang);
  const [field, index] = issue.path;
  const isInOneOfSeveral = field === 'dropoffs' && typeof index === 'number' && draft.dropoffs.length > 1;
  return isInOneOfSeveral ? `${dropoffName(index)} · ${message}` : message;
}
