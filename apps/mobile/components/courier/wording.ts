import {
  nextCourierStep,
  type CourierStep,
  type OpenJob,
  type Order,
  type OrderType,
  type StopKind,
} from '@errand/core';
import { t } from '@lingui/core/macro';

import { formatsFor } from '@/lib/format';
import { currentLang } from '@/lib/i18n';

import { isTakingBack } from './use-job';

const money = (amount: number): string => formatsFor(currentLang()).money(amount);

export function stopRole(type: OrderType, kind: StopKind): string {
  if (kind === 'buy') return type === 'purchase' ? t`Store` : t`Supplier`;
  if (kind === 'pickup') return type === 'gift' ? t`Sender` : t`Pick-up`;
  return type === 'collect' ? t`Payer` : t`Drop-off`;
}

/** What the courier has to do now. */
export function taskTitle(job: Order): string {
  if (isTakingBack(job)) return t`Take the goods back`;
  const { type } = job;
  const total = money(job.total);
  const fromShop = job.stops.some((stop) => stop.kind === 'buy');
  switch (nextCourierStep(job)) {
    case 'cash':
      return type === 'gift' ? t`Take ${total} from the sender` : t`Take ${total} in cash`;
    case 'at_pickup':
      return fromShop ? t`Ride to the shop` : t`Ride to the pick-up`;
    case 'picked_up':
      if (type === 'purchase') return t`Buy what is on the list`;
      return type === 'collect' ? t`Meet the customer` : t`Pick up the goods`;
    case 'delivering':
      return t`Set off for the drop-off`;
    case 'delivered':
      return type === 'collect' ? t`Collect the money` : t`Hand it over`;
    case undefined:
      return t`Job finished`;
  }
}

export function stepButtonLabel(job: Order, step: CourierStep): string {
  const total = money(job.total);
  return {
    cash: t`Record ${total} in cash`,
    at_pickup: t`I have arrived`,
    picked_up: job.type === 'purchase' ? t`Enter the receipt` : t`Mark picked up`,
    delivering: t`Start delivery`,
    delivered: job.type === 'collect' ? t`Enter the cash collected` : t`Mark delivered`,
  }[step];
}

export function packageLabel({ size, weightKg }: NonNullable<OpenJob['package']>): string {
  const weight = formatsFor(currentLang()).decimal(weightKg);
  return t`Size ${size} · ${weight} kg`;
}
