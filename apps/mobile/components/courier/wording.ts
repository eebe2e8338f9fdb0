import {
  cityTime,
  cashDueAt,
  isLoading,
  nextCourierStep,
  type CourierStep,
  type OpenJob,
  type Order,
  type Stop,
} from '@errand/core';
import { t } from '@lingui/core/macro';

import { formatsFor } from '@/lib/format';
import { currentLang } from '@/lib/i18n';

import { choiceBehind } from './job-stops';

const money = (amount: number): string => formatsFor(currentLang()).money(amount);

export function stopRole(job: Order, stop: Stop): string {
  if (stop.kind === 'return') return t`Way back`;
  if (stop.kind === 'buy') return stop.tasks.includes('buy') ? t`Store` : t`Supplier`;
  if (stop.kind === 'pickup') return isLoading(stop) ? t`Pick-up` : t`Sender`;
  const choice = choiceBehind(job, stop);
  if (choice) return choice === 'retry' ? t`Second try` : t`New address`;
  return stop.tasks.includes('hand_over') ? t`Drop-off` : t`Payer`;
}

/** Who, or else where. */
export function stopName({ contactName, placeName }: Stop): string {
  return contactName || placeName || '';
}

/** When a shop has its goods ready. */
export function readyWords({ ready, readyAt, state }: Stop): string | undefined {
  if (!readyAt || state === 'done') return undefined;
  const time = cityTime(readyAt);
  return ready ? t`Ready now` : t`Ready at about ${time}`;
}

export function collectWords({ collectAmount }: Pick<Stop, 'collectAmount'>): string | undefined {
  const toCollect = money(collectAmount ?? 0);
  return collectAmount ? t`Collect ${toCollect}` : undefined;
}

interface Finishing {
  task: string;
  button: string;
  confirm: string;
  photo: string;
}

/** The words for the step that finishes a stop, which its tasks decide. */
export function finishingWords(stop: Stop): Finishing {
  const { tasks } = stop;
  if (tasks.includes('buy')) {
    const [task, button] = [t`Buy what is on the list`, t`Enter the receipt`];
    return { task, button, confirm: t`Confirm purchase`, photo: t`Photo of the receipt` };
  }
  if (isLoading(stop)) {
    const [task, button] = tasks.includes('meet')
      ? [t`Meet the customer`, t`I have met the customer`]
      : [t`Pick up the goods`, t`Mark picked up`];
    return { task, button, confirm: t`Confirm pick-up`, photo: t`Photo of what you picked up` };
  }
  if (tasks.includes('give_back')) {
    const [task, button] = [t`Take the goods back`, t`Mark returned`];
    return { task, button, confirm: t`Confirm return`, photo: t`Photo of what you gave back` };
  }
  const photo = t`Photo of the handover`;
  if (tasks.includes('collect'))
    return {
      task: t`Collect the money`,
      button: t`Enter the cash collected`,
      confirm: t`Confirm collection`,
      photo,
    };
  return { task: t`Hand it over`, button: t`Mark delivered`, confirm: t`Confirm delivery`, photo };
}

/** What the courier has to do at a stop. */
export function taskTitle(job: Order, stop: Stop): string {
  if (stop.kind === 'return') return finishingWords(stop).task;
  const total = money(cashDueAt(job, stop));
  switch (nextCourierStep(job, stop.id)) {
    case 'cash':
      return stop.tasks.length === 1 ? t`Take ${total} from the sender` : t`Take ${total} in cash`;
    case 'at_pickup':
      return stop.kind === 'buy' ? t`Ride to the shop` : t`Ride to the pick-up`;
    case 'delivering':
      return t`Set off for the drop-off`;
    default:
      return finishingWords(stop).task;
  }
}

/** In place of a task, at a door where the hand-over failed. */
export function waitingTitle({ failure }: Stop): string {
  return failure?.choice === 'operator' ? t`Wait for the operator` : t`Wait for the customer's choice`;
}

export function stepButtonLabel(job: Order, stop: Stop, step: CourierStep): string {
  const total = money(cashDueAt(job, stop));
  if (step === 'cash') return t`Record ${total} in cash`;
  if (step === 'at_pickup') return t`I have arrived`;
  return step === 'delivering' ? t`Start delivery` : finishingWords(stop).button;
}

export function packageLabel({ size, weightKg }: NonNullable<OpenJob['package']>): string {
  const weight = formatsFor(currentLang()).decimal(weightKg);
  return t`Size ${size} · ${weight} kg`;
}
