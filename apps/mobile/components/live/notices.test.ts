import type { UserEvent } from '@errand/core';

import { chooseLang } from '@/lib/i18n';

import { eventNotices, isNearlyThere, type Reader } from './notices';

const AT = '2027-01-06T06:00:00.000Z';

function noticesFor(role: Reader['user']['role'], events: Omit<UserEvent, 'seq' | 'at'>[], laterMs = 0) {
  const numbered = events.map((event, seq) => ({ ...event, seq, at: AT }));
  return eventNotices(numbered, {
    user: { id: 'me', role },
    now: Date.parse(AT) + laterMs,
    orderOf: () => undefined,
    messagesOf: () => [],
  });
}

const gift = { orderId: 'g', orderType: 'gift' } as const;

test('a failure and its refund are one notice, and other money has its own', () => {
  expect(
    noticesFor('customer', [
      { ...gift, kind: 'status', status: 'searching' },
      { kind: 'wallet', walletKind: 'topup', amount: 50_000 },
      { ...gift, kind: 'status', status: 'failed' },
      { ...gift, kind: 'wallet', walletKind: 'refund', amount: 285_000 },
    ]),
  ).toMatchObject([
    { title: '50,000\u00a0₫ added to your wallet', path: '/wallet' },
    {
      title: 'We could not find a courier',
      body: 'Gift · 285,000\u00a0₫ refunded to your wallet',
      path: '/order/g',
    },
  ]);
});

test('a payment is worded without its sign, in the language in use', () => {
  chooseLang('vi');
  expect(
    noticesFor('customer', [{ ...gift, kind: 'wallet', walletKind: 'payment', amount: -285_000 }]),
  ).toMatchObject([{ title: 'Đã thanh toán 285.000\u00a0₫ từ ví' }]);
});

test('a courier hears of a cancellation, not of their own steps, and an operator of a problem', () => {
  expect(noticesFor('courier', [{ ...gift, kind: 'status', status: 'picked_up' }])).toEqual([]);
  expect(noticesFor('courier', [{ ...gift, kind: 'status', status: 'cancelled' }])).toMatchObject([
    { title: 'Your job was cancelled', path: '/job/g' },
  ]);
  expect(noticesFor('operator', [{ ...gift, kind: 'problem' }])).toMatchObject([
    { path: '/operator/orders/g' },
  ]);
});

test('a job is news only while it can still be taken', () => {
  const offer = [{ ...gift, kind: 'job', amount: 35_000 } as const];
  expect(noticesFor('courier', offer, 599_999)).toMatchObject([
    { title: 'New job nearby for 35,000\u00a0₫', path: '/' },
  ]);
  expect(noticesFor('courier', offer, 600_000)).toEqual([]);
});

test('a kind of event from a newer server is passed over', () => {
  expect(noticesFor('customer', [{ kind: 'lottery' as never }])).toEqual([]);
});

test('a courier is nearly there under two minutes away, unless the signal is lost', () => {
  const at = { orderId: 'g', lat: 0, lng: 0, heading: 0, at: AT };
  const cases = [
    { etaS: 120, ageS: 0 },
    { etaS: 119, ageS: 60 },
    { etaS: 119, ageS: 61 },
  ];
  expect(cases.map((position) => isNearlyThere({ ...at, ...position }))).toEqual([false, true, false]);
});

test('a declined application is told as such, and what only refreshes says nothing', () => {
  expect(
    noticesFor('customer', [
      { kind: 'application_declined' },
      { ...gift, kind: 'changed' },
      { kind: 'earnings' },
    ]),
  ).toMatchObject([{ title: 'Your application to be a courier was declined', path: '/profile' }]);
});

test("a message is a notice of its own beside the order's news, and opens the conversation", () => {
  expect(
    noticesFor('customer', [
      { ...gift, kind: 'message' },
      { ...gift, kind: 'status', status: 'delivering' },
    ]),
  ).toMatchObject([
    { title: 'New message', path: '/messages/g' },
    { title: 'Your order is on its way', path: '/order/g' },
  ]);
});
