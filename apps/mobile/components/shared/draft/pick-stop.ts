import { SERVICES, type OrderType } from '@errand/core';

import type { ChosenPlace } from '@/components/shared/places/chosen-place';
import { editDraft, editStop, type Slot } from '@/stores/draft';

import { draftStopOf } from './restore';

export function mayCollect(type: OrderType): boolean {
  return SERVICES[type].collects || SERVICES[type].cargo === 'package';
}

/** Another place has other directions. The contact and the amount stay, unless the place brings its own. */
export function pickStop(type: OrderType, slot: Slot, chosen: ChosenPlace): void {
  const { contactName, contactPhone, amount, ...place } = draftStopOf(chosen);
  editStop(type, slot, {
    ...place,
    ...((contactName || contactPhone) && { contactName, contactPhone }),
    ...(amount && { amount }),
  });
  if (amount) editDraft(type, { collects: true });
}
