import fc from 'fast-check';
import { expect, test } from 'vitest';
import { currentStopIndex, isSignalLost, nextCourierStep } from './job';
import type { JobState } from './job';
import { ORDER_STATUSES, canMove, customerMayCancel, hasEnded } from './status';
import type { OrderStatus } from './status';

function walk(type: JobState['type'], paymentMethod: JobState['paymentMethod'], stops: string[]) {
  let job: JobState = { type, paymentMethod, status: 'accepted' };
  const steps = [];
  for (let step = nextCourierStep(job); step; step = nextCourierStep(job)) {
    steps.push(`${step}@${stops[currentStopIndex({ ...job, stops })]}`);
    job = step === 'cash' ? { ...job, cashTakenAt: 1 } : { ...job, status: step };
  }
  return steps.join(' ');
}

test.each([
  ['gift', 'wallet', ['shop', 'door'], 'at_pickup@shop picked_up@shop delivering@door delivered@door'],
  [
    'gift',
    'cash',
    ['sender', 'shop', 'door'],
    'cash@sender at_pickup@shop picked_up@shop delivering@door delivered@door',
  ],
  [
    'shop',
    'cash',
    ['shop', 'door'],
    'at_pickup@shop picked_up@shop delivering@door cash@door delivered@door',
  ],
  [
    'delivery',
    'cash',
    ['home', 'door'],
    'at_pickup@home cash@home picked_up@home delivering@door delivered@door',
  ],
] as const)('the steps of a %s by %s', (type, method, stops, steps) => {
  expect(walk(type, method, [...stops])).toBe(steps);
});

test('no run of moves leaves an ending, or delivers what was not picked up', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...ORDER_STATUSES.filter((status) => status !== 'cancelled')), {
        size: 'large',
      }),
      (wishes) => {
        const trail: OrderStatus[] = ['draft'];
        for (const wish of wishes) if (canMove(trail.at(-1)!, wish)) trail.push(wish);
        expect(trail.slice(0, -1).filter((status) => ['delivered', 'failed'].includes(status))).toEqual([]);
        if (trail.includes('delivered'))
          expect(trail.slice(-3)).toEqual(['picked_up', 'delivering', 'delivered']);
      },
    ),
    { seed: 5, numRuns: 300 },
  );
  expect(ORDER_STATUSES.filter(hasEnded)).toEqual(['delivered', 'cancelled', 'failed']);
});

test('a customer may cancel until pickup', () => {
  expect(ORDER_STATUSES.filter(customerMayCancel)).toEqual(['draft', 'searching', 'accepted', 'at_pickup']);
});

test('the signal is lost past 60 s', () => expect([60, 61].map(isSignalLost)).toEqual([false, true]));
