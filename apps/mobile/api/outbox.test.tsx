import { act, screen, waitFor } from '@testing-library/react-native';
import { onlineManager } from '@tanstack/react-query';

import { changeEntry, useOutbox } from '@/stores/outbox';
import { startSession, useSession } from '@/stores/session';
import { openApp, ordersOf, PHONES, PLACES, RECEIVER, standIn, tap } from '@/testing/app';
import { device, setOnline } from '@/testing/device';
import { loseNextReplyFrom, newCustomer, restart } from '@/testing/session';

import { api } from './client';
import { ApiError } from './errors';
import { queueMessage, queueOrder, queueStep } from './outbox';
import { drainOutbox } from './outbox-sender';

afterEach(() => jest.restoreAllMocks());

const delivery = (changes = {}) => ({
  type: 'delivery',
  paymentMethod: 'cash',
  stops: [
    { kind: 'pickup', ...PLACES.benThanh },
    { kind: 'dropoff', ...PLACES.tanDinh, ...RECEIVER },
  ],
  package: { size: 'M', weightKg: 1 },
  agreedTotal: 50_000,
  ...changes,
});
const entries = () => useOutbox.getState().entries;

function waitElevenMinutes() {
  for (const { key } of entries())
    changeEntry(key, (entry) => ({ ...entry, queuedAt: entry.queuedAt - 11 * 60_000 }));
}

test('a lost reply and a restart make one order, also as the tenth', async () => {
  const customer = await newCustomer();
  for (let made = 0; made < 9; made++) await customer.api.order();
  loseNextReplyFrom('/orders');
  expect(await queueOrder(delivery(), 'file:///kept.jpg')).toEqual({ status: 'waiting' });

  restart();
  const report = jest.fn();
  await drainOutbox(report);
  expect(report.mock.calls).toMatchObject([
    [{}, { order: { status: 'searching', package: { photoId: expect.any(String) } } }],
  ]);
  restart();
  await drainOutbox();
  expect(await ordersOf(customer)).toHaveLength(10);
  expect(entries()).toEqual([]);
});

test('an order whose reply was lost stops showing as queued when the list has it, and an unsent one stays', async () => {
  await newCustomer();
  loseNextReplyFrom('/orders');
  await queueOrder(delivery());
  jest.spyOn(api, 'post').mockRejectedValue(new ApiError(undefined, undefined));
  await queueOrder(delivery());
  openApp({ path: '/orders' });

  await screen.findByText('Finding a courier');
  expect(screen.getAllByText('Waiting for connection')).toHaveLength(1);
});

test('an order that is sent while Orders first loads is in the list', async () => {
  await newCustomer();
  const realGet = api.get;
  let sent;
  jest.spyOn(api, 'get').mockImplementation(async (path, ...rest) => {
    // A poll that starts after the order was placed brings no news of it.
    if (path === '/events') return new Promise(() => undefined);
    const reply = await realGet(path, ...rest);
    if (path === '/orders' && !sent) await (sent = queueOrder(delivery()));
    return reply;
  });
  openApp({ path: '/orders' });
  await screen.findByText('Finding a courier');
});

test('an order that is refused at once leaves nothing behind, and can be corrected', async () => {
  await newCustomer();
  const { error } = await queueOrder(delivery({ agreedTotal: 1 }));
  expect([error.code, entries()]).toEqual(['price_changed', []]);
  expect((await queueOrder(delivery())).status).toBe('sent');
});

test.each([408, 429, 500, 503])('a %i keeps the order for another try', async (status) => {
  const customer = await newCustomer();
  jest.spyOn(api, 'post').mockRejectedValueOnce(new ApiError(status, undefined));
  expect(await queueOrder(delivery())).toEqual({ status: 'waiting' });
  await drainOutbox();
  expect(await ordersOf(customer)).toHaveLength(1);
});

test('a 401 keeps the queue for its own user, and nobody else sends it', async () => {
  const first = await newCustomer();
  await first.api.post('/auth/sign-out');
  expect(await queueOrder(delivery())).toEqual({ status: 'waiting' });
  expect(useSession.getState().ended).toBe('expired');

  const other = await newCustomer();
  await drainOutbox();
  expect(await ordersOf(other)).toEqual([]);

  const back = await standIn.api.signIn(first.user.phone);
  startSession(back.token, back.user);
  await drainOutbox();
  expect(await ordersOf(back)).toHaveLength(1);
});

test('of two queued orders the first is refused: it stays with its reason, and the second syncs', async () => {
  const customer = await newCustomer();
  setOnline(false);
  const far = [delivery().stops[0], { kind: 'dropoff', ...PLACES.hanoi, ...RECEIVER }];
  await queueOrder(delivery({ stops: far }));
  await queueOrder(delivery());
  openApp({ path: '/orders' });
  expect(await screen.findAllByText('Waiting for connection')).toHaveLength(2);

  act(() => setOnline(true));
  await screen.findByText('Finding a courier');
  screen.getByText('This order was not placed');
  expect(screen.getAllByText('Delivery not yet available here')).not.toEqual([]);
  expect(await ordersOf(customer)).toHaveLength(1);
  await tap('Remove');
  await tap('Remove order');
  expect(entries()).toEqual([]);
});

test('with netinfo stuck at offline the timer sends a wallet order, and the customer is asked to pay', async () => {
  const customer = await newCustomer();
  setOnline(false);
  await queueOrder(delivery({ paymentMethod: 'wallet' }));
  jest.spyOn(onlineManager, 'setOnline').mockImplementation(() => undefined);
  openApp({ path: '/orders' });
  await screen.findByText('Waiting for connection');

  device.online = true;
  await screen.findByText('Your order is ready to pay');
  expect(onlineManager.isOnline()).toBe(false);
  expect(await ordersOf(customer)).toMatchObject([{ status: 'draft' }]);
});

test('an order that waited over 10 minutes asks first, unless it had already arrived', async () => {
  const customer = await newCustomer();
  loseNextReplyFrom('/orders');
  await queueOrder(delivery());
  setOnline(false);
  await queueOrder(delivery());
  waitElevenMinutes();
  setOnline(true);

  openApp({ path: '/orders' });
  await screen.findByText('Do you still want this order?');
  expect(entries()).toHaveLength(1);
  expect(await ordersOf(customer)).toHaveLength(1);
  await tap(/^Send now/);
  await waitFor(() => expect(entries()).toEqual([]));
  expect(await ordersOf(customer)).toHaveLength(2);
});

async function courierOnAJob() {
  const customer = await newCustomer();
  const courier = await standIn.api.signIn(PHONES.courier);
  const order = await courier.api.accept(await customer.api.order());
  startSession(courier.token, courier.user);
  const step = (status, photo?) => queueStep(order.id, { kind: 'status', body: { status } }, photo);
  return { customer, courier, order, step };
}

test('a step is saved once on a double tap, and all money and photos behind a refused step become claims', async () => {
  const { customer, order, step } = await courierOnAJob();
  setOnline(false);
  await Promise.all([step('at_pickup'), step('at_pickup')]);
  await queueStep(order.id, { kind: 'cash', body: { amount: order.total } });
  await step('picked_up', 'file:///kept.jpg');
  await step('delivering');
  await step('delivered', 'file:///kept.jpg');
  await customer.api.post(`/orders/${order.id}/cancel`);

  setOnline(true);
  await drainOutbox();
  expect(entries().map(({ refusal }) => [refusal.code, refusal.details.claimed])).toEqual(
    [undefined, true, true, undefined, true].map((claimed) => ['wrong_status', claimed]),
  );
  const operator = await standIn.api.signIn(PHONES.operator);
  expect(await operator.api.get(`/orders/${order.id}`)).toMatchObject({
    flagged: true,
    claims: [
      { kind: 'cash', amount: order.total },
      { kind: 'pickup', photoId: expect.any(String) },
      { kind: 'delivery', photoId: expect.any(String) },
    ],
  });
});

test("a late step's money is kept even when its photo is refused", async () => {
  const { customer, courier, order } = await courierOnAJob();
  await customer.api.post(`/orders/${order.id}/cancel`);
  jest.spyOn(api, 'post').mockRejectedValueOnce(new ApiError(413, undefined));
  const body = { status: 'delivered', collectedAmount: 90_000 } as const;
  await queueStep(order.id, { kind: 'status', body }, 'file:///kept.jpg');
  expect((await courier.api.get(`/orders/${order.id}`)).claims).toMatchObject([{ amount: 90_000 }]);
});

test('messages wait offline, and arrive once and in turn after a lost reply and a restart', async () => {
  const { customer, order } = await courierOnAJob();
  const path = `/orders/${order.id}/messages`;
  setOnline(false);
  await queueMessage(order.id, { text: 'Hết trà sữa' }, 'file:///kept.jpg');
  await queueMessage(order.id, { quickReply: 'arrived' });
  setOnline(true);
  loseNextReplyFrom(path);
  await drainOutbox();
  restart();
  await drainOutbox();
  expect(entries()).toEqual([]);
  expect((await customer.api.get(path)).items).toMatchObject([
    { text: 'Hết trà sữa', photoId: expect.any(String) },
    { quickReply: 'arrived' },
  ]);
  await customer.api.post(`/orders/${order.id}/cancel`);
});
