import { api } from '@/api/client';
import { ApiError } from '@/api/errors';
import { drainOutbox } from '@/api/outbox-sender';
import { storage } from '@/lib/storage';

import { useOutbox } from './outbox';
import firstVersion from './outbox-v1.json';
import { startSession } from './session';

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
    ['/orders/job-1/cash', 'k-cash', { amount: 20_000 }],
    ['/orders/job-1/status', 'k-receipt', { status: 'picked_up', goodsActual: 180_000, photoId: 'photo-1' }],
    ['/photos', 'k-photo-2', true],
    ['/orders/job-1/status', 'k-door', { status: 'delivered', photoId: 'photo-2' }],
  ]);
});
