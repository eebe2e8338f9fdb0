import { api } from '@/api/client';
import { ApiError } from '@/api/errors';
import { drainOutbox } from '@/api/outbox-sender';
import { storage } from '@/lib/storage';
import { PLACES, RECEIVER, signInBoth, standIn } from '@/testing/app';

import { useOutbox } from './outbox';
import firstVersion from './outbox-v1.json';
import { startSession } from './session';

const MINUTE = 60_000;
const sentAt = '2027-01-06T06:20:00.000Z';
const takenAt = (seconds: string) => ({ at: `2027-01-06T06:00:${seconds}Z`, sentAt });

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(sentAt)));
afterEach(() => jest.restoreAllMocks());

test('a queue stored by version 1 opens whole, and is sent with its saved keys and bodies', async () => {
  storage.set('kept.an.outbox', JSON.stringify(firstVersion));
  startSession('token', { id: 'an', name: 'An' });
  expect(useOutbox.getState()).toEqual(firstVersion.state);

  const post = jest.spyOn(api, 'post').mockImplementation(async (path) => {
    if (path === '/photos') return { id: 'photo-2' };
    throw new ApiError(409, { code: 'wrong_status', message: 'No.' });
  });
  await drainOutbox();
  expect(
    post.mock.calls.map(([path, body, { idempotencyKey }]) => [
      path,
      idempotencyKey,
      path === '/photos' || body,
    ]),
  ).toEqual([
    ['/orders/job-1/cash', 'k-cash', { amount: 20_000, ...takenAt('00.000') }],
    [
      '/orders/job-1/status',
      'k-receipt',
      { status: 'picked_up', goodsActual: 180_000, photoId: 'photo-1', ...takenAt('01.000') },
    ],
    ['/orders/job-1/status', 'k-ride', { status: 'delivering', ...takenAt('01.500') }],
    ['/photos', 'k-photo-2', true],
    ['/orders/job-1/status', 'k-door', { status: 'delivered', photoId: 'photo-2', ...takenAt('02.000') }],
  ]);
});

/** The stored queue, as the steps of a real order whose courier arrived half an hour ago. */
async function sendStoredQueueFor({ customer, courier }, { id }) {
  await courier.api.accept(await customer.api.get(`/orders/${id}`));
  await courier.api.post(`/orders/${id}/status`, { status: 'at_pickup' });
  const stored = JSON.stringify(firstVersion)
    .replaceAll('job-1', id)
    .replaceAll('"k-', `"${id}-`)
    .replace('"photo-1"', `"${await courier.api.uploadPhoto()}"`);
  await standIn.advanceClock(30 * MINUTE);
  storage.set(`kept.${courier.user.id}.outbox`, stored);
  startSession(courier.token, courier.user);
  await drainOutbox();
  const order = await courier.api.get(`/orders/${id}`);
  const minutesAgo = (at) => Math.round((Date.parse(order.updatedAt) - Date.parse(at)) / MINUTE);
  return { order, minutesAgo };
}

test("that queue finishes a cash delivery, with each step's own time", async () => {
  const both = await signInBoth(standIn);
  const { order, minutesAgo } = await sendStoredQueueFor(both, await both.customer.api.order());
  expect(order).toMatchObject({ status: 'delivered', claims: [] });
  expect([order.cashTakenAt, ...order.events.slice(-3).map(({ at }) => at)].map(minutesAgo)).toEqual([
    20, 20, 20, 20,
  ]);
  // What was refused, or waits for the customer's yes, is still there to be read.
  expect(useOutbox.getState().entries.map(({ kind }) => kind)).toEqual(['problem', 'order']);
});

test('it finishes a prepaid purchase too, and the cash that nobody owed becomes a claim', async () => {
  const both = await signInBoth(standIn);
  const purchase = await both.customer.api.order({
    type: 'purchase',
    paymentMethod: 'wallet',
    stops: [
      { kind: 'buy', ...PLACES.benThanh },
      { kind: 'dropoff', ...PLACES.tanDinh, ...RECEIVER },
    ],
    items: [{ text: 'Xoài', qty: 2 }],
    goodsEstimate: 200_000,
  });
  await both.customer.api.post('/payments', { orderId: purchase.id, method: 'wallet' });
  const { order, minutesAgo } = await sendStoredQueueFor(both, purchase);
  expect(order).toMatchObject({
    status: 'delivered',
    goodsActual: 180_000,
    claims: [{ kind: 'cash', amount: 20_000 }],
  });
  expect(minutesAgo(order.claims[0].at)).toBe(20);
});
