import type { OrderType } from '@errand/core';

import type { ChosenPlace } from '@/components/shared/places/chosen-place';
import { editStop, type Slot } from '@/stores/draft';

import { draftStopOf } from './restore';

/** Another place has other directions. The contact stays, unless the place brings its own. */
export function pickStop(type: OrderType, slot: Slot, chosen: ChosenPlace): void {
  const { contactName, contactPhone, amount: _amount, ...place } = draftStopOf(chosen);
  editStop(type, slot, { ...place, ...((contactName || contactPhone) && { contactName, contactPhone }) });
}
