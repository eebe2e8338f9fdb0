import { Axios } from 'axios';

import { isOnline } from '@/lib/connectivity';
import { chooseLang } from '@/lib/i18n';
import { startSession, useSession } from '@/stores/session';
import { PHONES, PLACES, RECEIVER, standIn } from '@/testing/app';
import { connectionListeners, setOnline } from '@/testing/device';
import { signIn } from '@/testing/session';

import { api } from './client';
import { ApiError, errorText, isRefusal, isRetryable, isUnreachable } from './errors';
import { uploadPhoto } from './photos';

const failureOf = (call) =>
  call.then(
    () => Promise.reject(new Error('It succeeded')),
    (error) => error,
  );

test('a refusal carries its code, and its message in the chosen language', async () => {
  await signIn(PHONES.customer);
  const english = await failureOf(api.get('/orders/missing'));
  chooseLang('vi');
  const vietnamese = await failureOf(api.get('/orders/missing'));

  expect([isRefusal(english, 'not_found'), isRefusal(english, 'forbidden'), isRetryable(english)]).toEqual([
    true,
    false,
    false,
  ]);
  expect(errorText(english)).toBe('We could not find that.');
  expect(errorText(vietnamese)).toBe('Không tìm thấy nội dung này.');
});

test('a write repeated with its key has one effect, and without one has two', async () => {
  await signIn('0913000001');
  const request = {
    type: 'delivery',
    paymentMethod: 'cash',
    package: { size: 'S', weightKg: 1 },
    stops: [
      { kind: 'pickup', ...PLACES.benThanh },
      { kind: 'dropoff', ...PLACES.tanDinh, ...RECEIVER },
    ],
    agreedTotal: 100_000,
  };
  const order = async (options) => (await api.post('/orders', request, options)).id;

  expect(await order({ idempotencyKey: 'saved-key' })).toBe(await order({ idempotencyKey: 'saved-key' }));
  expect(await order()).not.toBe(await order());
});

test('every write but a position carries a key', async () => {
  const sent = jest.spyOn(Axios.prototype, '_request');
  await signIn(PHONES.courier);
  await Promise.allSettled([api.get('/orders'), api.post('/orders'), api.post('/couriers/location')]);

  expect(sent.mock.calls.map(([request]) => request.headers['Idempotency-Key'])).toEqual([
    undefined,
    expect.stringMatching(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/),
    undefined,
  ]);
  sent.mockRestore();
});

test('a photo uploads as multipart', async () => {
  await signIn(PHONES.customer);
  expect(await uploadPhoto('file:///kept.jpg')).toMatch(/^[\w-]{16,}$/);
});

test('a lost connection can be retried, and keeps the session', async () => {
  await signIn(PHONES.customer);
  setOnline(false);
  const error = await failureOf(api.get('/me'));

  expect([isUnreachable(error), isRetryable(error), isRefusal(error)]).toEqual([true, true, false]);
  expect(useSession.getState().token).not.toBeNull();
});

test('a read is tried when netinfo wrongly says offline, and corrects it', async () => {
  for (const listener of connectionListeners) listener({ isConnected: false });
  expect(isOnline()).toBe(false);
  await api.get('/config');
  expect(isOnline()).toBe(true);
});

test('a late 401 for an old token leaves the new session alone', async () => {
  const { token, user } = await standIn.api.signIn(PHONES.customer);
  startSession('revoked', user);
  const late = failureOf(api.get('/me'));
  startSession(token, user);

  expect((await late).status).toBe(401);
  expect(useSession.getState().token).toBe(token);
});

test.each([
  [408, true],
  [429, true],
  [502, true],
  [400, false],
  [409, false],
])("a proxy's %i page is never shown, and retrying it is %s", (status, retryable) => {
  const error = new ApiError(status, '<html>Bad gateway</html>');
  expect(isRetryable(error)).toBe(retryable);
  expect(errorText(error)).toBe('Something went wrong on our side. Please try again.');
});
