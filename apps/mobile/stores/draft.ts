import type { OrderType } from '@errand/core';

import { newId } from '@/lib/ids';
import { discardPhoto } from '@/lib/photo-files';

import { migrateDrafts } from './draft-migration';
import {
  BLANK_DRAFT,
  BLANK_STOP,
  type Attempt,
  type Draft,
  type DraftState,
  type DraftStop,
  type PayWith,
} from './draft-shape';
import { createUserStore } from './user-store';

export * from './draft-shape';

export const useDrafts = createUserStore<DraftState>({
  name: 'draft',
  version: 2,
  migrate: migrateDrafts,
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

/** The start, or a drop-off by its index. */
export type Slot = 'start' | number;

export function stopAt({ start, dropoffs }: Draft, slot: Slot): DraftStop {
  return slot === 'start' ? start : (dropoffs[slot] ?? BLANK_STOP);
}

export function setDropoffs(type: OrderType, [first = BLANK_STOP, ...others]: DraftStop[]): void {
  editDraft(type, { dropoffs: [first, ...others] });
}

/** A slot past the last drop-off adds one. */
export function editStop(type: OrderType, slot: Slot, changes: Partial<DraftStop>): void {
  const draft = readDraft(type);
  const stop = { ...stopAt(draft, slot), ...changes };
  if (slot === 'start') editDraft(type, { start: stop });
  else setDropoffs(type, [...draft.dropoffs.slice(0, slot), stop, ...draft.dropoffs.slice(slot + 1)]);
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
