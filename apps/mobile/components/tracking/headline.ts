import { currentStopIndex, etaSeconds, isCarrying, isPlaced, type Order, type Position } from '@errand/core';
import { t } from '@lingui/core/macro';

import { failedHandover } from '@/components/shared/order/attention';
import type { Progress } from '@/components/shared/order/use-progress';
import { ageWords, ARRIVING_S, countdown, etaMinutes, statusLabel } from '@/components/shared/order/wording';
import { formatsFor } from '@/lib/format';
import { currentLang } from '@/lib/i18n';

interface Headline {
  title: string;
  detail: string;
}

function whileFetching(order: Order, position: Position): string {
  if (order.status === 'at_pickup') return statusLabel(order.status, order.type);
  const stop = order.stops[currentStopIndex(order)]!;
  const minutes = etaMinutes(position.etaS - etaSeconds(order, isPlaced(stop) ? stop : position));
  return stop.kind === 'buy' ? t`${minutes} min from the shop` : t`${minutes} min from the pick-up`;
}

function onTheRoad(order: Order, { position, ageS, signalLost }: Progress): Headline {
  if (!position)
    return { title: statusLabel(order.status, order.type), detail: t`Waiting for the courier's position` };
  const age = ageWords(ageS);
  if (signalLost) return { title: t`Signal lost`, detail: t`Last seen ${age}` };

  const detail = t`Position updated ${age}`;
  if (failedHandover(order)) return { title: t`Delivery on hold`, detail };
  if (!isCarrying(order.status)) return { title: whileFetching(order, position), detail };
  const minutes = etaMinutes(position.etaS);
  return { title: position.etaS < ARRIVING_S ? t`Arriving now` : t`About ${minutes} min away`, detail };
}

/** The one thing that the customer wants to know now, and a line under it. */
export function headlineOf(order: Order, progress: Progress): Headline {
  const time = countdown(progress.leftMs);
  const endedAt = formatsFor(currentLang()).dateTime(order.events.at(-1)?.at ?? order.updatedAt);
  switch (order.status) {
    case 'draft':
      return {
        title: t`Waiting for payment`,
        detail: order.pendingPayment ? t`This page updates by itself` : t`${time} left to pay`,
      };
    case 'searching':
      return { title: t`Finding a courier`, detail: t`${time} left` };
    case 'failed':
      return { title: t`No courier found`, detail: endedAt };
    case 'cancelled':
    case 'delivered':
      return { title: statusLabel(order.status), detail: endedAt };
    default:
      return onTheRoad(order, progress);
  }
}
