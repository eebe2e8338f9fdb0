import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { api } from '@/api/client';
import { ApiError } from '@/api/errors';
import { useOutbox } from '@/stores/outbox';
import { openApp, PHONES, PLACES, RECEIVER, standIn, tap, type } from '@/testing/app';
import { device, setOnline } from '@/testing/device';

let customer;
let courier;
let phones = 0;

beforeEach(async () => {
  const operator = await standIn.api.signIn(PHONES.operator);
  const phone = `09130000${String(++phones).padStart(2, '0')}`;
  const { user } = await standIn.api.signIn(phone, 'Tuấn');
  await operator.api.send('PATCH', `/operator/users/${user.id}`, { role: 'courier', vehicle: 'Honda Wave' });
  courier = await standIn.api.signIn(phone);
  customer = await standIn.api.signIn(PHONES.customer);
});

const goOnline = async () => fireEvent(await screen.findByLabelText('Online'), 'valueChange', true);
const read = ({ id }) => customer.api.get(`/orders/${id}`);
const synced = () => waitFor(() => expect(useOutbox.getState().entries).toEqual([]));

async function withPhoto(confirm) {
  await tap('Take photo');
  await screen.findByText('Remove photo');
  await tap(confirm);
}

test('a courier accepts a collection and finishes it, publishing in the background only meanwhile', async () => {
  const order = await customer.api.order({ type: 'collect', collectAmount: 200_000 });
  openApp({ as: courier });
  await goOnline();
  await screen.findByText('Accept');
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  await tap('Accept');
  await tap('I have arrived');
  await waitFor(() => expect(Location.startLocationUpdatesAsync).toHaveBeenCalled());
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

  await tap(/^Record/);
  await tap('I have the cash');
  await tap('Mark picked up');
  await withPhoto('Confirm pick-up');
  await tap('Start delivery');
  await tap('Enter the cash collected');
  await type('Amount collected', '150.000');
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  await withPhoto('Confirm collection');
  await screen.findByText('Job done');

  await waitFor(() => expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled());
  expect((await read(order)).settlement).toMatchObject({ amount: 150_000, status: 'disputed' });
});

test('without the location permission a courier cannot go online', async () => {
  device.position = null;
  openApp({ as: courier });
  await goOnline();
  await screen.findByText('Errand needs your location');
  expect(await courier.api.get('/couriers/me')).toEqual({ online: false });
});

test('a job that another courier won is explained, and leaves the list', async () => {
  const order = await customer.api.order();
  const rival = await standIn.api.signIn(PHONES.secondCourier);
  const realPost = api.post;
  const post = jest.spyOn(api, 'post').mockImplementation(async (path, ...rest) => {
    if (path.endsWith('/status')) await rival.api.accept(order);
    return realPost(path, ...rest);
  });
  openApp({ as: courier });
  await goOnline();
  await tap('Accept');
  await screen.findByText('Another courier has taken this job.');
  await screen.findByText('No jobs nearby yet');
  post.mockRestore();
});

test('with netinfo saying online while the API is down, a step waits and then syncs', async () => {
  const order = await courier.api.accept(await customer.api.order());
  openApp({ as: courier, path: `/job/${order.id}` });
  await screen.findByText('I have arrived');
  const post = jest.spyOn(api, 'post').mockRejectedValue(new ApiError(undefined, undefined));
  await tap('I have arrived');
  await screen.findByText('Waiting for connection');
  screen.getByText(/^Record/);
  expect(screen.queryByText(/You are offline/)).toBeNull();

  post.mockRestore();
  await synced();
  expect((await read(order)).status).toBe('at_pickup');
});

test('a denied camera blocks the step, and a job cancelled while offline says to take the goods back', async () => {
  const order = await courier.api.accept(await customer.api.order());
  await courier.api.post(`/orders/${order.id}/status`, { status: 'at_pickup' });
  await courier.api.post(`/orders/${order.id}/cash`, { amount: order.total });
  openApp({ as: courier, path: `/job/${order.id}` });
  await tap('Mark picked up');
  device.cameraAllowed = false;
  await tap('Take photo');
  await screen.findByText(/This step needs a photo/);
  await tap('Confirm pick-up');
  await screen.findByText('Add a photo for this step.');

  device.cameraAllowed = true;
  act(() => setOnline(false));
  await withPhoto('Confirm pick-up');
  await screen.findByText('Waiting for connection');
  await customer.api.post(`/orders/${order.id}/cancel`);
  act(() => setOnline(true));
  await screen.findByText('Not recorded: Picked up');
  await screen.findByText('If you still have them, return them to Chợ Bến Thành.');
});

test("at a surprise gift's door the courier reads the exact note, collects nothing and calls the sender", async () => {
  const note = ' <i>Mẹ</i> "ơi"\n\n🎁 ';
  const [product] = (await customer.api.get('/products?tags=gift')).items;
  const order = await customer.api.order({
    type: 'gift',
    paymentMethod: 'cash',
    stops: [
      { kind: 'pickup', ...PLACES.benThanh },
      { kind: 'dropoff', ...PLACES.tanDinh, ...RECEIVER },
    ],
    items: [{ productId: product.id, qty: 1 }],
    note,
    gift: { surprise: true },
  });
  await courier.api.accept(order);
  await courier.api.post(`/orders/${order.id}/cash`, { amount: order.total });
  await courier.api.post(`/orders/${order.id}/status`, { status: 'at_pickup' });
  await courier.api.post(`/orders/${order.id}/status`, {
    status: 'picked_up',
    photoId: await courier.api.uploadPhoto(),
  });
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  openApp({ as: courier, path: `/job/${order.id}` });

  await screen.findByText('Collect nothing');
  expect(screen.getByTestId('gift-note').props.children).toBe(note);
  expect(screen.queryByText('Call receiver')).toBeNull();
  await tap('Call sender');
  await tap('Directions');
  expect(open.mock.calls.flat()).toEqual([
    'tel:+84900000004',
    expect.stringContaining('destination=10.7899,106.6899'),
  ]);
});
