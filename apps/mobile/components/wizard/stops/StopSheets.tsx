import { parseAmount, type OrderType } from '@errand/core';
import type { ReactElement } from 'react';

import { mayCollect } from '@/components/shared/draft/pick-stop';
import { collectsCash, startKind } from '@/components/shared/draft/request';
import { contactLine } from '@/components/shared/places/chosen-place';
import { PinSheet } from '@/components/shared/places/PinSheet';
import { PlaceSheet } from '@/components/shared/places/PlaceSheet';
import { editStop, readDraft, stopAt } from '@/stores/draft';

import { PhoneQuestion } from '../PhoneQuestion';
import { doubtfulPhone } from '../understood';
import { stopWording } from './stop-wording';
import type { StopEditing } from './use-stop-editing';

/** Whichever question is open about a stop: its place, its pin or its phone number. */
export function StopSheets({
  type,
  editing,
}: {
  type: OrderType;
  editing: StopEditing;
}): ReactElement | null {
  const { asking } = editing;
  if (!asking) return null;
  const { slot } = asking;
  const draft = readDraft(type);
  const stop = stopAt(draft, slot);
  const isDoor = slot !== 'start';
  const { question } = stopWording(type, draft, slot);
  const close = (): void => editing.ask(undefined);

  if (asking.about === 'place') {
    return (
      <PlaceSheet
        open
        title={question}
        kind={isDoor ? 'dropoff' : startKind(type, draft)}
        near={stop.pin ?? draft.start.pin}
        initialText={asking.text}
        takesAmount={isDoor && mayCollect(type)}
        onText={isDoor ? editing.takeSeveral : undefined}
        onPick={(place) => editing.pick(slot, place)}
        onClose={close}
      />
    );
  }
  if (asking.about === 'phone') {
    return (
      <PhoneQuestion
        contact={contactLine(stop)}
        onRight={() => {
          editStop(type, slot, { vouchedPhone: doubtfulPhone(stop.contactPhone) });
          editing.finish();
        }}
        onChange={() => {
          close();
          editing.seek(slot);
        }}
      />
    );
  }
  const amount = collectsCash(type, draft) ? parseAmount(stop.amount) : undefined;
  return (
    stop.pin && (
      <PinSheet
        key={slot}
        title={question}
        place={{ ...stop, ...stop.pin, placeName: stop.address, amount }}
        onConfirm={(place) => editing.placePin(slot, place)}
        onClose={close}
      />
    )
  );
}
