import type { CardDesign, LatLng, OrderType, PackageSize, StopKind } from '@errand/core';

import { newId } from '@/lib/ids';
import { discardPhoto } from '@/lib/photo-files';

import { createUserStore } from './user-store';

export interface NamedPoint extends LatLng {
  placeName: string;
}

export interface DraftStop {
  place: NamedPoint | null;
  contactName: string;
  contactPhone: string;
  directions: string;
}

export interface BasketLine {
  productId: string;
  qty: number;
  name: string;
  nameEn?: string;
  photo?: string;
  unitPrice: number;
}

/** An order as it is being typed. Each service has its own, and reads only the fields that it asks for. */
export interface Draft {
  basket: BasketLine[];
  supplier: (NamedPoint & { name: string }) | null;
  list: { text: string; qty: number }[];
  estimate: string;
  /** Only a collection may go without a package. */
  withPackage: boolean;
  size: PackageSize;
  weight: string;
  photo: string | null;
  stops: Record<StopKind, DraftStop>;
  collectAmount: string;
  note: string;
  design: CardDesign;
  from: string;
  anonymous: boolean;
  surprise: boolean;
}

/** A way to pay: `card` is a new card, and a saved one goes by its id. */
export type PayWith = 'wallet' | 'cash' | 'card' | `saved:${string}`;

/** A draft that has been sent. Until it has an `orderId` it is the outbox's to deliver. */
export interface Attempt {
  /** What was ordered, to tell whether the draft has been edited since. */
  contents: string;
  orderId?: string;
}

interface DraftState {
  type: OrderType;
  drafts: Partial<Record<OrderType, Draft>>;
  attempts: Partial<Record<OrderType, Attempt>>;
  /** The idempotency key of each service's next order. Saved with the draft, so every browser tab sends the same. */
  orderKeys: Partial<Record<OrderType, string>>;
  payWith: Partial<Record<OrderType, PayWith>>;
}

const BLANK_STOP: DraftStop = { place: null, contactName: '', contactPhone: '', directions: '' };

export const BLANK_DRAFT: Draft = {
  basket: [],
  supplier: null,
  list: [{ text: '', qty: 1 }],
  estimate: '',
  withPackage: false,
  size: 'S',
  weight: '',
  photo: null,
  stops: { buy: BLANK_STOP, pickup: BLANK_STOP, dropoff: BLANK_STOP },
  collectAmount: '',
  note: '',
  design: 'plain',
  from: '',
  anonymous: false,
  surprise: false,
};

export const useDrafts = createUserStore<DraftState>({
  name: 'draft',
  version: 1,
  initial: { type: 'delivery', drafts: {}, attempts: {}, orderKeys: {}, payWith: {} },
  onErase: ({ drafts }) => {
    for (const draft of Object.values(drafts)) if (draft?.photo) discardPhoto(draft.photo);
  },
});

export function readDraft(type: OrderType): Draft {
  return useDrafts.getState().drafts[type] ?? BLANK_DRAFT;
}

/** Draws again only when the picked part changes. */
export function useDraft<Part>(type: OrderType, pick: (draft: Draft) => Part): Part {
  return useDrafts(({ drafts }) => pick(drafts[type] ?? BLANK_DRAFT));
}

export function editDraft(type: OrderType, changes: Partial<Draft>): void {
  const draft = { ...readDraft(type), ...changes };
  useDrafts.setState(({ drafts, orderKeys }) => ({
    drafts: { ...drafts, [type]: draft },
    orderKeys: orderKeys[type] ? orderKeys : { ...orderKeys, [type]: newId() },
  }));
}

export function editStop(type: OrderType, kind: StopKind, changes: Partial<DraftStop>): void {
  const { stops } = readDraft(type);
  editDraft(type, { stops: { ...stops, [kind]: { ...stops[kind], ...changes } } });
}

/** Outlives the draft, so that the next order of this service starts from the same choice. */
export function choosePayWith(type: OrderType, choice: PayWith): void {
  useDrafts.setState(({ payWith }) => ({ payWith: { ...payWith, [type]: choice } }));
}

export function noteAttempt(type: OrderType, attempt: Attempt | undefined): void {
  useDrafts.setState(({ attempts }) => ({ attempts: { ...attempts, [type]: attempt } }));
}

/** For when the last key has made an order, or is the outbox's to send. */
export function replaceOrderKey(type: OrderType, key: string): void {
  useDrafts.setState(({ orderKeys }) => ({ orderKeys: { ...orderKeys, [type]: key } }));
}

export function clearDraft(type: OrderType): void {
  const { photo } = readDraft(type);
  if (photo) discardPhoto(photo);
  useDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [type]: undefined } }));
}
