import { expect, test } from 'vitest';
import { tasksAt } from './services';
import { situationOf } from './situation';
import { applyStep, cashDueAt, nextCourierStep, stopToWorkAt } from './steps';

const at = '2027-01-06T03:00:00.000Z';

/** Stops are written `kind:name`. */
function jobOf(shipment, written: string) {
  const stops = written.split(' ').map((text) => {
    const [kind, id] = text.split(':');
    const tasks = tasksAt(shipment, { kind, collectAmount: shipment.type === 'collect' ? 1000 : undefined });
    return { id, kind, tasks, state: 'waiting', parcelId: kind === 'dropoff' ? id : undefined };
  });
  return {
    status: 'accepted',
    stops,
    legs: [],
    distanceM: 0,
    priceLines: [],
    fee: 35_000,
    total: 35_000,
    goodsEstimate: 0,
  };
}

function walk(job) {
  const steps = [];
  for (let next = nextCourierStep(job); next; next = nextCourierStep(job)) {
    const stop = stopToWorkAt(job);
    const step =
      next === 'cash' ? { kind: 'cash', amount: cashDueAt(job, stop) } : { kind: 'status', status: next };
    job = applyStep(job, { ...step, at }).job;
    steps.push(`${next}@${stop.id}`);
  }
  return { job, steps: steps.join(' ') };
}

test.each([
  ['gift', 'wallet', 'buy:shop dropoff:door', 'at_pickup@shop picked_up@shop delivering@door delivered@door'],
  [
    'gift',
    'cash',
    'pickup:sender buy:shop dropoff:door',
    'cash@sender at_pickup@shop picked_up@shop delivering@door delivered@door',
  ],
  [
    'gift',
    'card',
    'buy:a buy:b dropoff:door',
    'at_pickup@a picked_up@a at_pickup@b picked_up@b delivering@door delivered@door',
  ],
  [
    'shop',
    'cash',
    'buy:shop dropoff:door',
    'at_pickup@shop picked_up@shop delivering@door cash@door delivered@door',
  ],
  [
    'delivery',
    'cash',
    'pickup:home dropoff:door',
    'at_pickup@home cash@home picked_up@home delivering@door delivered@door',
  ],
  [
    'collect',
    'wallet',
    'pickup:home dropoff:a dropoff:b',
    'at_pickup@home picked_up@home delivering@a delivered@a delivered@b',
  ],
])('the steps of a %s by %s through %s', (type, paymentMethod, stops, steps) => {
  expect(walk(jobOf({ type, paymentMethod }, stops))).toMatchObject({ steps, job: { status: 'delivered' } });
});

test('the status follows the stops: picked up with the first goods, delivered with the last stop', () => {
  let job = jobOf({ type: 'gift', paymentMethod: 'wallet' }, 'buy:a buy:b dropoff:door');
  const seen = ['at_pickup', 'picked_up', 'at_pickup', 'picked_up', 'delivering', 'delivered'].map(
    (status) => {
      job = applyStep(job, { kind: 'status', status, at }).job;
      return `${job.status}/${situationOf(job)}`;
    },
  );
  expect(seen).toEqual([
    'at_pickup/fetching',
    'picked_up/fetching',
    'picked_up/fetching',
    'picked_up/on_its_way',
    'delivering/on_its_way',
    'delivered/delivered',
  ]);
});

test('a step out of turn, or taken twice, is refused and changes nothing', () => {
  const job = jobOf({ type: 'gift', paymentMethod: 'wallet' }, 'buy:a buy:b dropoff:door');
  const before = JSON.stringify(job);
  const step = (from, status, stopId) => applyStep(from, { kind: 'status', status, stopId, at });
  const loaded = step(step(job, 'at_pickup', 'b').job, 'picked_up', 'b').job;
  for (const refused of [
    step(loaded, 'picked_up', 'b'),
    step(loaded, 'delivering'),
    step(loaded, 'delivered', 'door'),
  ]) {
    expect(refused.refusal).toEqual({ code: 'wrong_status' });
  }
  expect(JSON.stringify(job)).toBe(before);
});
