import { router } from 'expo-router';

import { queueOrder } from '@/api/outbox';
import { requestOf } from '@/components/shared/draft/request';
import * as connectivity from '@/lib/connectivity';
import { toast } from '@/lib/toast';
import { readDraft, useDrafts } from '@/stores/draft';
import { useOutbox } from '@/stores/outbox';
import { ordersOf, PLACES } from '@/testing/app';
import { loseNextReplyFrom, newCustomer } from '@/testing/session';

import { editQueued } from './edit-queued';

const door = (name, collectAmount) => ({
  kind: 'dropoff',
  ...PLACES.tanDinh,
  contactName: name,
  contactPhone: '090 555 0142',
  collectAmount,
});
const REQUEST = {
  type: 'collect',
  paymentMethod: 'cash',
  stops: [{ kind: 'pickup', ...PLACES.benThanh }, door('Mai', '350k'), door('Khoa')],
  package: { size: 'M', weightKg: '1,5' },
};

async function queuedThoughItArrived() {
  const customer = await newCustomer();
  const opened = jest.spyOn(router, 'push').mockImplementation(() => undefined);
  loseNextReplyFrom('/orders');
  await queueOrder({ ...REQUEST, agreedTotal: 50_000 });
  return { customer, opened, entry: useOutbox.getState().entries[0] };
}

afterEach(() => jest.restoreAllMocks());

test('online, Edit opens an order that had arrived after all', async () => {
  const { customer, opened, entry } = await queuedThoughItArrived();
  await editQueued(entry);
  const [{ id }] = await ordersOf(customer);
  expect(opened.mock.calls).toEqual([[`/order/${id}`]]);
});

test('offline, Edit gives back the whole order; sent again it makes no second one, and says so', async () => {
  const { customer, entry } = await queuedThoughItArrived();
  jest.spyOn(connectivity, 'isOnline').mockReturnValue(false);
  await editQueued(entry);
  expect(useOutbox.getState().entries).toEqual([]);
  const request = requestOf('collect', readDraft('collect'), 'cash');
  expect(request).toEqual(REQUEST);

  const told = jest.spyOn(toast, 'show').mockImplementation(() => undefined);
  const edited = { ...request, package: { size: 'L', weightKg: 9 }, agreedTotal: 60_000 };
  await queueOrder(edited, undefined, useDrafts.getState().orderKeys.collect);
  expect(await ordersOf(customer)).toMatchObject([{ package: { size: 'M' } }]);
  expect(told).toHaveBeenCalledWith('This order was placed before your last changes', expect.anything());
});
