import type { StopKind } from '@errand/core';

import {
  BLANK_DRAFT,
  type BasketLine,
  type Draft,
  type DraftState,
  type DraftStop,
  type NamedPoint,
  type Shop,
} from './draft-shape';

interface FirstStop extends Pick<DraftStop, 'contactName' | 'contactPhone' | 'directions'> {
  place: NamedPoint | null;
}

/** Version 1 had one supplier, and one stop of each kind. Its other fields are as they are now. */
interface FirstDraft {
  basket: Omit<BasketLine, 'shop'>[];
  supplier: Shop | null;
  stops: Record<StopKind, FirstStop>;
  collectAmount: string;
}

function stopFrom({ place, ...contact }: FirstStop, amount = ''): DraftStop {
  return {
    ...contact,
    address: place?.placeName ?? '',
    pin: place && { lat: place.lat, lng: place.lng },
    amount,
  };
}

function draftFrom({ basket, supplier, stops, collectAmount, ...unchanged }: FirstDraft): Draft {
  return {
    ...BLANK_DRAFT,
    ...unchanged,
    basket: supplier ? basket.map((line) => ({ ...line, shop: supplier })) : [],
    // No service asked for both.
    start: stopFrom(stops.buy.place ? stops.buy : stops.pickup),
    dropoffs: [stopFrom(stops.dropoff, collectAmount)],
  };
}

export function migrateDrafts(saved: unknown): DraftState {
  const state = saved as Omit<DraftState, 'drafts'> & { drafts: Record<string, FirstDraft> };
  const drafts = Object.entries(state.drafts).map(([type, draft]) => [type, draftFrom(draft)] as const);
  return { ...state, drafts: Object.fromEntries(drafts) };
}
