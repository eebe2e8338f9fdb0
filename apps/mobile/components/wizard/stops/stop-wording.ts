import type { OrderType, StopKind } from '@errand/core';
import { t } from '@lingui/core/macro';

interface StopWording {
  /** Asks for the place. */
  question: string;
  name: string;
  phone: string;
  directions: string;
}

export function stopWording(type: OrderType, kind: StopKind): StopWording {
  if (kind === 'buy') {
    return {
      question: t`Which store?`,
      name: t`Who to ask for (optional)`,
      phone: t`Store's phone (optional)`,
      directions: t`Directions to the store (optional)`,
    };
  }
  if (kind === 'pickup') {
    return {
      question: type === 'collect' ? t`Where does the courier start?` : t`Pick up where?`,
      name: t`Sender's name (optional)`,
      phone: t`Sender's phone (optional)`,
      directions: t`Directions to the pick-up (optional)`,
    };
  }
  const directions = t`Directions (optional)`;
  return type === 'collect'
    ? { question: t`Collect where?`, name: t`Payer's name`, phone: t`Payer's phone`, directions }
    : { question: t`Deliver where?`, name: t`Receiver's name`, phone: t`Receiver's phone`, directions };
}
