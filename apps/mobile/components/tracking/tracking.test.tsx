import type { Page, Product } from '@errand/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, Share } from 'react-native';

import { useAnnounced } from '@/stores/announced';
import { openApp, PLACES, RECEIVER, rideTo, signInBoth, standIn, tap, type } from '@/testing/app';

const scheduled = jest.mocked(Notifications.scheduleNotificationAsync);
const shared = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

const listening = () => waitFor(() => expect(useAnnounced.getState().cursor).not.toBeNull());

beforeEach(() => jest.clearAllMocks());

test('an acceptance raises one notification, whose tap opens live tracking', async () => {
  const { customer, courier } = await signInBoth(standIn);
  const order = await customer.api.order();
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  openApp({ as: customer, path: '/wallet' });
  await listening();

  await courier.api.accept(order);
  await waitFor(() => expect(scheduled).toHaveBeenCalledTimes(1));
  const [request] = scheduled.mock.calls[0]!;
  expect(request.content).toMatchObject({
    title: `${courier.user.name} accepted your order`,
    body: 'Parcel for Mẹ',
  });

  const [onTap] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall!;
  act(() => onTap({ notification: { request } } as never));
  await tap('Call courier');
  expect(dial).toHaveBeenCalledWith('tel:+84900000002');
  expect(screen.getByTestId('courier-marker')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cancel order' })).toBeOnTheScreen();

  await rideTo(courier, order, 'picked_up');
  await screen.findByRole('button', { name: 'Photo: Picked up' });
  expect(screen.queryByRole('button', { name: 'Cancel order' })).toBeNull();
  await rideTo(courier, order, 'delivered');
  await screen.findByRole('button', { name: "The courier's photo at the door" });
});

test('where the phone forbids notifications, the news is a toast', async () => {
  for (const call of ['getPermissionsAsync', 'requestPermissionsAsync'] as const)
    jest.spyOn(Notifications, call).mockResolvedValueOnce({ granted: false } as never);
  const customer = await standIn.api.signIn('0911000001');
  openApp({ as: customer, path: '/wallet' });
  await listening();
  await customer.api.order();
  await screen.findByText('We are finding you a courier');
  expect(scheduled).not.toHaveBeenCalled();
});

test("the share sheet gets a gift's link, and a review that gives nothing private away", async () => {
  const { customer, courier } = await signInBoth(standIn);
  const { items } = await customer.api.get<Page<Product>>('/products?tags=gift');
  const order = await customer.api.order({
    type: 'gift',
    paymentMethod: 'wallet',
    stops: [{ kind: 'dropoff', ...PLACES.tanDinh, ...RECEIVER }],
    items: [{ productId: items[0]!.id, qty: 1 }],
    note: 'Con thương mẹ',
  });
  await customer.api.post('/payments', { orderId: order.id, method: 'wallet' });
  await rideTo(courier, await courier.api.accept(order), 'delivered');
  openApp({ as: customer, path: `/order/${order.id}` });

  await tap('Send the receiver a link');
  await tap('Share the link');
  expect(shared).toHaveBeenLastCalledWith({ message: expect.stringContaining(`${standIn.url}/track/`) });
  await tap('Close');

  await tap('5 stars', 'radio');
  await type('Comment (optional)', ' Lovely ');
  await tap('Send rating');
  await tap('Share');
  expect(shared).toHaveBeenLastCalledWith({
    message: `★★★★★ 5/5 for ${order.items[0]?.nameEn} on Errand\nLovely`,
  });
});
