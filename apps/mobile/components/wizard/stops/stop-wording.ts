import type { OrderType } from '@errand/core';
import { t } from '@lingui/core/macro';

import { cargoIn } from '@/components/shared/draft/request';
import type { Draft, Slot } from '@/stores/draft';

interface StopWording {
  /** Asks for the place. */
  question: string;
  name: string;
  phone: string;
  directions: string;
}

/** By its number in the list and on the map, where the pick-up is the first. */
export function dropoffName(index: number): string {
  const number = index + 2;
  return t`Stop ${number}`;
}

export function stopWording(type: OrderType, draft: Draft, slot: Slot): StopWording {
  const cargo = cargoIn(type, draft);
  if (slot === 'start' && cargo === 'list') {
    return {
      question: t`Which store?`,
      name: t`Who to ask for (optional)`,
      phone: t`Store's phone (optional)`,
      directions: t`Directions to the store (optional)`,
    };
  }
  if (slot === 'start') {
    return {
      question: cargo === 'nothing' ? t`Where does the courier start?` : t`Pick up where?`,
      name: t`Sender's name (optional)`,
      phone: t`Sender's phone (optional)`,
      directions: t`Directions to the pick-up (optional)`,
    };
  }
  const words =
    cargo === 'nothing'
      ? { question: t`Collect where?`, name: t`Payer's name`, phone: t`Payer's phone` }
      : { question: t`Deliver where?`, name: t`Receiver's name`, phone: t`Receiver's phone` };
  const isOneOfSeveral = slot > 0 || draft.dropoffs.length > 1;
  return {
    ...words,
    ...(isOneOfSeveral && { question: dropoffName(slot) }),
    directions: t`Directions (optional)`,
  };
}
