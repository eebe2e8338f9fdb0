import { cancelOrder } from '@/api/orders';
import { drainOutbox } from '@/api/outbox-sender';
import { storage } from '@/lib/storage';
import { readDraft, useDrafts } from '@/stores/draft';
import firstVersion from '@/stores/draft-v1.json';
import { useOutbox } from '@/stores/outbox';
import { ordersOf } from '@/testing/app';
import { loseNextReplyFrom, newCustomer, restart } from '@/testing/session';

import { settleAttempt } from '../attempt';
import { placeOrder } from './place-order';

const submit = (terms = {}) => placeOrder('delivery', { method: 'cash', agreedTotal: 50_000, ...terms });

async function customerWithStoredDraft() {
  const customer = await newCustomer();
  storage.set(`user.${customer.user.id}.draft`, JSON.stringify(firstVersion));
  restart();
  return customer;
}

afterEach(() => jest.restoreAllMocks());

test('a draft stored by version 1 opens whole, and becomes the order that was typed', async () => {
  const customer = await customerWithStoredDraft();
  expect(useDrafts.getState()).toEqual(firstVersion.state);
  await submit();
  expect(await ordersOf(customer)).toMatchObject([
    {
      package: { size: 'M', weightKg: 1.5, photoId: expect.any(String) },
      stops: [{ placeName: 'Chợ Bến Thành' }, { contactPhone: '+84905550142', directions: 'Lầu 2' }],
    },
  ]);
});

test('a lost reply, a restart and the same draft again at another price make one order', async () => {
  const customer = await customerWithStoredDraft();
  loseNextReplyFrom('/orders');
  await submit();
  restart();
  await submit({ agreedTotal: 55_000 });
  await drainOutbox();
  restart();
  await submit();
  expect(await ordersOf(customer)).toHaveLength(1);
  expect([settleAttempt('delivery'), readDraft('delivery').weight]).toEqual(['/orders', '']);
});

test('a double tap makes one order, and the same draft after a cancel makes a new one', async () => {
  const customer = await customerWithStoredDraft();
  const unpaid = { method: 'wallet', payLater: true };
  await Promise.all([submit(unpaid), submit(unpaid)]);
  const [first, ...others] = await ordersOf(customer);
  expect(others).toEqual([]);

  await cancelOrder(first.id);
  await submit();
  await submit();
  expect((await ordersOf(customer)).map(({ status }) => status)).toEqual(['searching', 'cancelled']);
});

test('an order that a full storage cannot hold fails, and its draft is kept for another try', async () => {
  const customer = await customerWithStoredDraft();
  const realSet = storage.set.bind(storage);
  const full = jest.spyOn(storage, 'set').mockImplementation((key, value) => {
    if (key.endsWith('outbox') && value.includes('agreedTotal')) throw new Error('Quota exceeded');
    realSet(key, value);
  });
  await expect(submit()).rejects.toThrow('Quota exceeded');
  expect([useOutbox.getState().entries, settleAttempt('delivery')]).toEqual([[], undefined]);

  full.mockRestore();
  await submit();
  expect(await ordersOf(customer)).toHaveLength(1);
});
