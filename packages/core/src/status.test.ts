import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isSignalLost } from './eta';
import { ORDER_STATUSES, canMove, customerMayCancel, hasEnded } from './status';
import type { OrderStatus } from './status';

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
  expect(ORDER_STATUSES.filter(customerMayCancel)).toEqual([
    'draft',
    'scheduled',
    'searching',
    'accepted',
    'at_pickup',
  ]);
});

test('the signal is lost past 60 s', () => expect([60, 61].map(isSignalLost)).toEqual([false, true]));
