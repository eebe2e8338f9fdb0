import { cancelOrder } from '@/api/orders';
import { drainOutbox } from '@/api/outbox-sender';
import { storage } from '@/lib/storage';
import { editDraft, readDraft, useDrafts } from '@/stores/draft';
import firstVersion from '@/stores/draft-v1.json';
import { useOutbox } from '@/stores/outbox';
import { balanceOf, ordersOf, PHONES } from '@/testing/app';
import { loseNextReplyFrom, newCustomer, restart, signIn } from '@/testing/session';

import { settleAttempt } from '@/components/shared/draft/attempt';
import { placeOrder } from './place-order';

const submit = (terms = {}) => placeOrder('delivery', { method: 'cash', agreedTotal: 50_000, ...terms });

async function customerWithStoredDraft(phone?: string) {
  const customer = await (phone ? signIn(phone) : newCustomer());
  storage.set(`user.${customer.user.id}.draft`, JSON.stringify(firstVersion));
  restart();
  return customer;
}

afterEach(() => jest.restoreAllMocks());

test('a draft stored by version 1 opens whole, and becomes the order that was typed', async () => {
  const customer = await customerWithStoredDraft();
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

/** Sends as a second tab would, which has not yet heard what the first one did. */
async function submitFromTwoTabs(terms = {}) {
  const before = useDrafts.getState();
  await submit(terms);
  useDrafts.setState(before, true);
  await submit(terms);
}

test('two tabs that each upload the photo of one draft make one order, and pay once', async () => {
  const customer = await customerWithStoredDraft(PHONES.customer);
  const balance = await balanceOf(customer);
  await submitFromTwoTabs({ method: 'wallet' });
  const [order, ...others] = await ordersOf(customer);
  expect(others).toEqual([]);
  expect(await balanceOf(customer)).toBe(balance - order.total);
  expect([settleAttempt('delivery'), useOutbox.getState().entries]).toEqual([`/order/${order.id}`, []]);
});

test('two tabs that send a draft edited since an unpaid try replace that order with one', async () => {
  const customer = await customerWithStoredDraft();
  await submit({ method: 'wallet', payLater: true });
  editDraft('delivery', { weight: '2' });
  await submitFromTwoTabs();
  expect((await ordersOf(customer)).map(({ status }) => status)).toEqual(['searching', 'cancelled']);
});

test.each(['answered', 'lost'])(
  'the same draft typed again after an order whose reply was %s is another order',
  async (reply) => {
    const customer = await customerWithStoredDraft();
    const draft = readDraft('delivery');
    if (reply === 'lost') loseNextReplyFrom('/orders');
    await submit();
    settleAttempt('delivery');
    await drainOutbox();
    editDraft('delivery', draft);
    await submit();
    expect(await ordersOf(customer)).toHaveLength(2);
  },
);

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
