import type { OrderType, StopKind } from '@errand/core';

import type { ChosenPlace } from '@/components/places/chosen-place';
import { editStop } from '@/stores/draft';

import { draftStopOf } from '../request';

/** A recent stop brings its contact and directions. A bare place leaves what was typed alone. */
export function pickStop(type: OrderType, kind: StopKind, chosen: ChosenPlace): void {
  const stop = draftStopOf(chosen);
  const bringsDetails = Boolean(stop.contactName || stop.contactPhone || stop.directions);
  editStop(type, kind, bringsDetails ? stop : { place: stop.place });
}
