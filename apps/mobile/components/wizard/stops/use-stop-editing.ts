import { SERVICES, type OrderType } from '@errand/core';
import { splitMessages } from '@errand/core/reading';
import { useState } from 'react';

import { pickStop } from '@/components/shared/draft/pick-stop';
import { openStep } from '@/components/shared/draft/steps';
import type { ChosenPlace } from '@/components/shared/places/chosen-place';
import { readClipboard } from '@/lib/clipboard';
import { useSingleFlight } from '@/lib/use-single-flight';
import { editStop, readDraft, stopAt, type DraftStop, type Slot } from '@/stores/draft';

import { slotsOf, stopSchema } from '../step-schemas';
import { doubtfulPhone } from '../understood';
import { addPastedStops, type LeftOut } from './pasted-stops';

/** The sheet that is open, and the stop that it is about. */
type Asking = { about: 'place'; slot: Slot; text?: string } | { about: 'pin' | 'phone'; slot: Slot };

export interface StopEditing {
  unfolded: Slot | undefined;
  unfold: (slot: Slot | undefined) => void;
  /** The stop to scroll to. Each request is a new object. */
  sought: { slot: Slot } | undefined;
  /** Unfolds a stop, and brings it into sight. */
  seek: (slot: Slot | undefined) => void;
  asking: Asking | undefined;
  ask: (asking: Asking | undefined) => void;
  /** What a tap on the stop's row does. */
  open: (slot: Slot) => void;
  pick: (slot: Slot, place: ChosenPlace) => void;
  placePin: (slot: Slot, place: ChosenPlace) => void;
  /** Where the next drop-off goes. */
  freeSlot: () => number;
  paste: () => void;
  /** True if the text holds several messages, which are then added. */
  takeSeveral: (text: string) => boolean;
  adding: boolean;
  leftOut: LeftOut | undefined;
  showFault: () => void;
  askForAmount: () => void;
  /** Goes on to Review, once every doubtful phone number has been asked about. */
  finish: () => void;
}

function firstStop(type: OrderType, matches: (stop: DraftStop, slot: Slot) => unknown): Slot | undefined {
  const draft = readDraft(type);
  return slotsOf(type, draft).find((slot) => matches(stopAt(draft, slot), slot));
}

function isFaulty(type: OrderType, stop: DraftStop, slot: Slot): boolean {
  return !stopSchema(type, readDraft(type), slot).safeParse(stop).success;
}

function firstIncomplete(type: OrderType): Slot | undefined {
  return firstStop(type, (stop, slot) => stop.pin && !stop.pin.unchecked && isFaulty(type, stop, slot));
}

/** Leads from one thing that the stops lack to the next. */
export function useStopEditing(type: OrderType): StopEditing {
  const [unfolded, unfold] = useState(() => firstIncomplete(type));
  const [asking, ask] = useState<Asking>();
  const [leftOut, setLeftOut] = useState<LeftOut>();

  const [sought, setSought] = useState<{ slot: Slot }>();

  function seek(slot: Slot | undefined): void {
    unfold(slot);
    if (slot !== undefined) setSought({ slot });
  }

  function showFault(): void {
    const slot = firstStop(type, ({ pin }) => pin?.unchecked);
    ask(slot === undefined ? undefined : { about: 'pin', slot });
    if (slot === undefined) seek(firstStop(type, (stop, at) => isFaulty(type, stop, at)));
  }

  const adding = useSingleFlight(async (messages: string[]) => {
    setLeftOut(await addPastedStops(type, messages));
    showFault();
  });

  function takeSeveral(text: string): boolean {
    const messages = SERVICES[type].mostDropoffs > 1 && /[\r\n]/.test(text) ? splitMessages(text) : [];
    if (messages.length > 1) adding.run(messages);
    return messages.length > 1;
  }

  function freeSlot(): number {
    const { dropoffs } = readDraft(type);
    return dropoffs[0].address === '' ? 0 : dropoffs.length;
  }

  return {
    unfolded,
    unfold,
    sought,
    seek,
    asking,
    ask,
    freeSlot,
    takeSeveral,
    adding: adding.busy,
    leftOut,
    showFault,
    askForAmount: () => unfold(firstStop(type, ({ amount }, slot) => slot !== 'start' && amount === '')),
    open(slot) {
      const { pin, address } = stopAt(readDraft(type), slot);
      if (!pin) ask({ about: 'place', slot, text: address });
      else if (pin.unchecked) ask({ about: 'pin', slot });
      else unfold(unfolded === slot ? undefined : slot);
    },
    pick(slot, place) {
      const { pin, directions } = stopAt(readDraft(type), slot);
      // A pasted stop that only lacked its pin is still the same door.
      pickStop(type, slot, pin ? place : { ...place, directions: place.directions ?? directions });
      unfold(firstIncomplete(type) ?? (unfolded === slot ? slot : undefined));
    },
    placePin(slot, { placeName, lat, lng, precision }) {
      const wasUnchecked = stopAt(readDraft(type), slot).pin?.unchecked;
      editStop(type, slot, { address: placeName, pin: { lat, lng, precision } });
      if (wasUnchecked) showFault();
      else ask(undefined);
    },
    paste() {
      void readClipboard().then(
        (text) => takeSeveral(text) || ask({ about: 'place', slot: freeSlot(), text }),
      );
    },
    finish() {
      const slot = firstStop(type, (stop) => doubtfulPhone(stop.contactPhone, stop.vouchedPhone));
      ask(slot === undefined ? undefined : { about: 'phone', slot });
      if (slot === undefined) openStep('review');
    },
  };
}
