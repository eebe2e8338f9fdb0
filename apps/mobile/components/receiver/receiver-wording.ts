import { isCarrying, isSignalLost, type ReceiverView } from '@errand/core';
import { t } from '@lingui/core/macro';

import { ARRIVING_S, etaMinutes } from '@/components/shared/order/wording';
import { formatsFor } from '@/lib/format';
import { currentLang } from '@/lib/i18n';

export function deliveredWords({ deliveredAt }: ReceiverView): string {
  if (!deliveredAt) return '';
  const format = formatsFor(currentLang());
  const today = format.date(deliveredAt) === format.date(Date.now());
  const time = today ? format.time(deliveredAt) : format.dateTime(deliveredAt);
  return today ? t`Delivered at ${time}` : t`Delivered on ${time}`;
}

export function receiverTitle({ type, status }: ReceiverView): string {
  if (status === 'cancelled' || status === 'failed') return t`This delivery was called off`;
  if (type === 'collect')
    return status === 'delivered'
      ? t`The courier has been to collect`
      : t`A courier is coming to collect a payment`;
  if (status === 'delivered') return t`Your delivery has arrived`;
  return type === 'gift' ? t`A gift is coming for you` : t`A delivery is coming for you`;
}

export function receiverOutlook(view: ReceiverView, ageS: number): string {
  const { status, etaS } = view;
  if (status === 'delivered') return deliveredWords(view);
  if (status === 'cancelled' || status === 'failed')
    return t`No courier is coming. The sender can tell you more.`;
  if (etaS === undefined) return view.courier ? t`A courier is on the way` : t`We are finding a courier`;
  if (isSignalLost(ageS)) return t`Signal lost`;
  const minutes = etaMinutes(etaS);
  return isCarrying(status) && etaS < ARRIVING_S ? t`Arriving now` : t`Arrives in about ${minutes} min`;
}
