import { formatPhone, LIMITS, MAX_PLACE_QUERY, parsePhone, type OrderType } from '@errand/core';
import { readAddress } from '@errand/core/reading';

import { searchPlaces } from '@/api/places';
import { draftStopOf, typedAmount } from '@/components/shared/draft/restore';
import { ADDRESS_CHARACTERS, chosenPlace, isGuess } from '@/components/shared/places/chosen-place';
import { editDraft, readDraft, setDropoffs, type DraftStop } from '@/stores/draft';

/** What was pasted and is not in the list. */
export interface LeftOut {
  repeats: number;
  overLimit: DraftStop[];
}

/** More than any seller's day. What follows is not read. */
const MOST_MESSAGES = 3 * LIMITS.dropoffs;

/** A message that search cannot place, as when offline, keeps all that it says, and waits for a pin. */
function unplacedStop(message: string): DraftStop {
  const read = readAddress(message);
  const parts = [
    [read.number, read.street].filter(Boolean).join(' '),
    read.quarter,
    read.ward,
    read.district,
  ];
  return {
    address: (parts.filter(Boolean).join(', ') || message.replace(/\s+/g, ' ')).slice(0, ADDRESS_CHARACTERS),
    pin: null,
    contactName: read.contactName ?? '',
    contactPhone: formatPhone(read.contactPhone ?? ''),
    directions: read.directions ?? '',
    amount: typedAmount(read.amount),
  };
}

async function stopIn(message: string, type: OrderType): Promise<DraftStop> {
  const text = message.slice(0, MAX_PLACE_QUERY);
  const found = await searchPlaces(text, { near: readDraft(type).start.pin }).catch(() => undefined);
  const place = found?.items[0] ?? found?.asTyped;
  if (!place) return unplacedStop(text);
  const stop = draftStopOf(chosenPlace(place, found?.pasted));
  // Nobody chose this result, so one that lacks the typed number, or is found by name alone, is checked too.
  const { number, position } = readAddress(text);
  const isSure = !isGuess(place) && Boolean(number ?? position);
  return isSure ? stop : { ...stop, pin: stop.pin && { ...stop.pin, unchecked: true } };
}

function isSame(a: DraftStop, b: DraftStop): boolean {
  return (
    a.address === b.address &&
    parsePhone(a.contactPhone) === parsePhone(b.contactPhone) &&
    a.amount === b.amount
  );
}

/** Adds a drop-off for each message, after those that the draft has. */
export async function addPastedStops(type: OrderType, messages: string[]): Promise<LeftOut> {
  const read = await Promise.all(messages.slice(0, MOST_MESSAGES).map((message) => stopIn(message, type)));
  const kept = readDraft(type).dropoffs.filter(({ address }) => address !== '');
  const fresh = read.filter(
    (stop, index) => ![...kept, ...read.slice(0, index)].some((other) => isSame(stop, other)),
  );
  const added = fresh.slice(0, LIMITS.dropoffs - kept.length);
  setDropoffs(type, [...kept, ...added]);
  if (added.some(({ amount }) => amount !== '')) editDraft(type, { collects: true });
  return { repeats: read.length - fresh.length, overLimit: fresh.slice(added.length) };
}
