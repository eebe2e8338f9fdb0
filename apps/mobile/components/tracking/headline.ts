import {
  currentStop,
  etaSeconds,
  isOpen,
  parcelsOf,
  situationOf,
  type Order,
  type Position,
  type Stop,
} from '@errand/core';
import { t } from '@lingui/core/macro';

import { heldStop } from '@/components/shared/order/attention';
import type { Progress } from '@/components/shared/order/use-progress';
import {
  ageWords,
  ARRIVING_S,
  countdown,
  etaMinutes,
  situationLabel,
  statusLabel,
} from '@/components/shared/order/wording';
import { windowWords } from '@/components/shared/when/window-words';
import { formatsFor } from '@/lib/format';
import { currentLang } from '@/lib/i18n';

import { courierName, receiverAt } from './names';

interface Headline {
  title: string;
  detail: string;
  /** When the courier should reach the next door. */
  arrival?: string;
  worrying?: boolean;
}

function whileFetching(order: Order, stop: Stop, position: Position): string {
  if (stop.state === 'arrived') return statusLabel('at_pickup', order.type);
  const minutes = etaMinutes(etaSeconds(order, position, stop.id));
  return stop.kind === 'buy' ? t`${minutes} min from the shop` : t`${minutes} min from the pick-up`;
}

function whileCarrying(order: Order, stop: Stop, { etaS }: Position): string {
  const minutes = etaMinutes(etaS);
  const arriving = etaS < ARRIVING_S;
  if (stop.kind === 'return') return arriving ? t`Nearly back` : t`Back in about ${minutes} min`;
  if (parcelsOf(order).length === 1) return arriving ? t`Arriving now` : t`About ${minutes} min away`;
  const name = receiverAt(order, stop);
  return arriving ? t`Arriving at ${name}` : t`${minutes} min from ${name}`;
}

function riding(order: Order, { position, ageS, signalLost }: Progress): Headline {
  const stop = currentStop(order);
  if (!position || !stop) {
    const detail = order.gift?.askAddress
      ? t`The route is hidden, to keep the address private`
      : t`Waiting for the courier's position`;
    return { title: situationLabel(order), detail };
  }
  const age = ageWords(ageS);
  if (signalLost) return { title: t`Signal lost`, detail: t`Last seen ${age}`, worrying: true };

  const carrying = stop.kind === 'dropoff' || stop.kind === 'return';
  const time = formatsFor(currentLang()).time(Date.parse(position.at) + position.etaS * 1000);
  return {
    title: (carrying ? whileCarrying : whileFetching)(order, stop, position),
    detail: t`Position updated ${age}`,
    arrival: stop.kind === 'return' ? t`Back at ${time}` : t`Drop-off ${time}`,
  };
}

function held(order: Order, stop: Stop, leftMs: number): Headline {
  const [name, courier, time] = [receiverAt(order, stop), courierName(order), countdown(leftMs)];
  const ridesOn = order.stops.some((other) => other.kind === 'dropoff' && isOpen(other));
  return {
    title: stop.tasks.includes('hand_over') ? t`Not handed over to ${name}` : t`Not collected from ${name}`,
    detail: ridesOn
      ? t`${courier} rides on. You have ${time} to choose`
      : t`${courier} waits ${time} more for your choice`,
  };
}

function delivered(order: Order): Headline {
  const { time, date } = formatsFor(currentLang());
  const parcels = parcelsOf(order);
  const done = parcels.filter(({ state }) => state === 'done');
  const lastAt =
    done
      .map(({ doneAt }) => doneAt)
      .sort()
      .at(-1) ?? order.updatedAt;
  const [at, count, all] = [time(lastAt), done.length, parcels.length];
  const handed = parcels.some(({ tasks }) => tasks.includes('hand_over'));
  if (all > 1) {
    const title = handed ? t`${count} of ${all} delivered` : t`${count} of ${all} collected`;
    return { title, detail: `${date(lastAt)}, ${at}` };
  }
  return { title: handed ? t`Delivered at ${at}` : t`Collected at ${at}`, detail: date(lastAt) };
}

/** The one thing that the customer wants to know now, and a line under it. */
export function headlineOf(order: Order, progress: Progress): Headline {
  const format = formatsFor(currentLang());
  const time = countdown(progress.leftMs);
  const window = order.deliverAt && windowWords(order.deliverAt);
  switch (situationOf(order)) {
    case 'unpaid':
      return { title: t`Waiting for payment`, detail: t`${time} left to pay` };
    case 'paying':
      return { title: t`Waiting for payment`, detail: t`This page updates by itself` };
    case 'awaiting_address': {
      const [name, day] = [receiverAt(order), format.date(order.addressBy ?? order.updatedAt)];
      return {
        title: t`Waiting for an address`,
        detail: t`Send ${name} the link to choose where and when. With no answer by ${day}, you get a full refund.`,
      };
    }
    case 'scheduled': {
      const at = format.time(order.deadlineAt ?? order.updatedAt);
      return {
        title: window ?? t`Scheduled`,
        detail: t`Scheduled. We start looking for a courier at ${at}.`,
      };
    }
    case 'searching':
      return { title: t`Finding a courier`, detail: window ?? t`${time} left` };
    case 'held':
      return held(order, heldStop(order)!, progress.leftMs);
    case 'with_operator':
      return { title: t`An operator is deciding`, detail: t`This page updates by itself` };
    case 'silent': {
      const [courier, at] = [courierName(order), format.time(order.silentSince ?? order.updatedAt)];
      return { title: t`No word from ${courier}`, detail: t`Last heard at ${at}`, worrying: true };
    }
    case 'fetching':
    case 'price_asked':
    case 'on_its_way':
    case 'returning':
      return riding(order, progress);
    case 'delivered':
      return delivered(order);
    case 'returned':
    case 'no_courier':
    case 'cancelled':
      return {
        title: situationLabel(order),
        detail: format.dateTime(order.events.at(-1)?.at ?? order.updatedAt),
      };
  }
}
