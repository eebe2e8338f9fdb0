import type { OrderType, StopKind } from '@errand/core';

import { draftStopOf } from '@/components/shared/draft/request';
import type { ChosenPlace } from '@/components/shared/places/chosen-place';
import { editStop } from '@/stores/draft';

/** A recent stop brings its contact and directions. Any other place leaves alone what it does not bring. */
export function pickStop(type: OrderType, kind: StopKind, chosen: ChosenPlace): void {
  const stop = draftStopOf(chosen);
  const { place, contactName, contactPhone, directions } = stop;
  editStop(type, kind, contactName || contactPhone ? stop : { place, ...(directions && { directions }) });
}
