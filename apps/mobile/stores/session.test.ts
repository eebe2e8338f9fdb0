import { dismissAllNotificationsAsync } from 'expo-notifications';

import '@/components/live/announce';

import { signOut } from '@/api/auth';
import { api } from '@/api/client';
import { isUnreachable } from '@/api/errors';
import { keys } from '@/api/keys';
import { deleteAccount } from '@/api/me';
import { fetchOrder } from '@/api/orders';
import { queueOrder } from '@/api/outbox';
import { queryClient } from '@/api/query-client';
import { discardPhoto } from '@/lib/photo-files';
import { PHONES, RECEIVER, standIn, storedText } from '@/testing/app';
import { setOnline } from '@/testing/device';
import { newCustomer } from '@/testing/session';

import { editDraft, editStop } from './draft';
import { endSession, startSession, useSession } from './session';

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test("signing out leaves no draft, draft's photo, cached order or notification", async () => {
  const customer = await newCustomer();
  await fetchOrder((await customer.api.order()).id);
  editStop('delivery', 'dropoff', RECEIVER);
  editDraft('delivery', { photo: 'file:///kept.jpg' });
  expect(storedText()).toContain(RECEIVER.contactPhone);

  await signOut();
  expect(storedText()).not.toContain(RECEIVER.contactPhone);
  expect(queryClient.getQueriesData({ queryKey: keys.orders })).toEqual([]);
  expect(discardPhoto).toHaveBeenCalledWith('file:///kept.jpg');
  expect(dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test("an expired session keeps the draft's photo for its user's return", async () => {
  await newCustomer();
  editDraft('delivery', { photo: 'file:///kept.jpg' });
  endSession('expired');
  expect(discardPhoto).not.toHaveBeenCalled();
});

test('a reply that arrives after the next user has signed in stays out of their cache', async () => {
  const next = await standIn.api.signIn(PHONES.customer);
  const { id } = await (await newCustomer()).api.order();
  const late = fetchOrder(id).catch((error) => error);
  endSession('signed_out');
  startSession(next.token, next.user);

  expect(isUnreachable(await late)).toBe(true);
  expect(queryClient.getQueryData(keys.order(id))).toBeUndefined();
});

test('deleting the account also erases its queue and the photos in it', async () => {
  await newCustomer();
  setOnline(false);
  await queueOrder({ type: 'delivery', stops: [RECEIVER] }, 'file:///queued.jpg');
  setOnline(true);
  expect(storedText()).toContain(RECEIVER.contactPhone);

  await deleteAccount();
  expect(storedText()).not.toContain(RECEIVER.contactPhone);
  expect(discardPhoto).toHaveBeenCalledWith('file:///queued.jpg');
});

test.each([
  ['signing out', 'post', signOut],
  ['deleting the account', 'delete', deleteAccount],
])("%s erases the user's data although another request's 401 comes first", async (_name, method, leave) => {
  await newCustomer();
  editStop('delivery', 'dropoff', RECEIVER);
  const real = api[method];
  jest.spyOn(api, method).mockImplementationOnce(async (...request) => {
    const reply = await real(...request);
    await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
    return reply;
  });

  await leave();
  expect(storedText()).not.toContain(RECEIVER.contactPhone);
  expect(useSession.getState()).toMatchObject({ user: null, ended: 'signed_out' });
});

test('a sign-out that the app was killed in is finished by the next 401', async () => {
  const customer = await newCustomer();
  editStop('delivery', 'dropoff', RECEIVER);
  jest.spyOn(api, 'post').mockReturnValueOnce(new Promise(() => {}));
  void signOut();
  await customer.api.post('/auth/sign-out');
  await useSession.persist.rehydrate();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);

  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(storedText()).not.toContain(RECEIVER.contactPhone);
});

test('after a refused deletion, a session still expires and keeps the draft', async () => {
  const customer = await newCustomer();
  await customer.api.order();
  editStop('delivery', 'dropoff', RECEIVER);
  await expect(deleteAccount()).rejects.toThrow('still has an active order');
  await customer.api.post('/auth/sign-out');

  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().ended).toBe('expired');
  expect(storedText()).toContain(RECEIVER.contactPhone);
});
