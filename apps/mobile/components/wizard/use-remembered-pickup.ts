import type { OrderType } from '@errand/core';
import { useEffect } from 'react';

import { useRecentStops } from '@/api/places';
import { pickStop } from '@/components/shared/draft/pick-stop';
import { startKind } from '@/components/shared/draft/request';
import { useDrafts } from '@/stores/draft';

/** A draft that needs a pick-up and has none takes the last order's, with its contact and directions. */
export function useRememberedPickup(type: OrderType): void {
  const { data, isFetching } = useRecentStops();
  // What is cached may be from before the last order.
  const last = isFetching ? undefined : data?.find(({ kind }) => kind === 'pickup');
  const lacksOne = useDrafts(
    ({ drafts: { [type]: draft } }) => draft && startKind(type, draft) === 'pickup' && !draft.start.pin,
  );
  useEffect(() => {
    if (lacksOne && last) pickStop(type, 'start', last);
  }, [type, lacksOne, last]);
}
