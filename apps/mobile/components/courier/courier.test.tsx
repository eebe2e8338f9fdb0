import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { scheduleNotificationAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking } from 'react-native';

import { api } from '@/api/client';
import { ApiError } from '@/api/errors';
import { useOutbox } from '@/stores/outbox';
import { openApp, PHONES, PLACES, RECEIVER, rideTo, standIn, tap, type } from '@/testing/app';
import { device, setOnline } from '@/testing/device';

import { PACE_CHECK_MS } from './position-pace';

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

afterEach(() => focusManager.setFocused(undefined));

const goOnline = async () => fireEvent(await screen.findByLabelText('Online'), 'valueChange', true);
const read = ({ id }) => customer.api.get(`/orders/${id}`);
const synced = () => waitFor(() => expect(useOutbox.getState().entries).toEqual([]));

async function withPhoto(confirm) {
  await tap('Take photo');
  await screen.findByText('Remove photo');
  await tap(confirm);
}

test('a courier finishes a collection with no photo of goods, and the location task runs for as long as they are online', async () => {
  const order = await customer.api.order({ type: 'collect', collectAmount: 200_000 });
  openApp({ as: courier });
  await screen.findByText('Ready to ride?');
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  await goOnline();
  // Without this option Android demands the background permission, which the app does not have.
  await waitFor(() =>
    expect(Location.startLocationUpdatesAsync.mock.calls).toMatchObject([
      [expect.any(String), { foregroundService: {} }],
    ]),
  );
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  await tap('Accept');
  await tap('I have arrived');
  await tap(/^Record/);
  await tap('I have the cash');
  await tap('I have met the customer');
  await tap('Start delivery');
  await tap('Enter the cash collected');
  await screen.findByText(/^You are 2.1.km from this stop/);
  await tap('This is the right place');
  await type('Amount collected', '150.000');
  await withPhoto('Confirm collection');
  await screen.findByText('Job done');
  await synced();
  const operator = await standIn.api.signIn(PHONES.operator);
  expect(await operator.api.get(`/orders/${order.id}`)).toMatchObject({
    settlement: { amount: 150_000, status: 'disputed' },
    stops: [{}, { offPinM: expect.closeTo(2130, -2) }],
  });

  await tap('Back to jobs');
  await screen.findByText('No jobs nearby yet');
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  fireEvent(screen.getByLabelText('Online'), 'valueChange', false);
  await waitFor(() => expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled());
});

test('a waiting courier whose phone has been locked for minutes is still told of a new job', async () => {
  // On a locked Android phone, only the location task runs.
  const realSetInterval = setInterval;
  const timers = jest
    .spyOn(globalThis, 'setInterval')
    .mockImplementation((work, ms) => realSetInterval(ms === PACE_CHECK_MS ? () => undefined : work, ms));
  openApp({ as: courier });
  await goOnline();
  await screen.findByText('No jobs nearby yet');
  act(() => focusManager.setFocused(false));
  const [[, task]] = defineTask.mock.calls;
  const { lat, lng } = PLACES.benThanh;
  const realNow = Date.now;
  let lockedMs = 0;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + lockedMs);
  const reportAfter = (ms) => {
    lockedMs += ms;
    return task({
      data: { locations: [{ coords: { latitude: lat, longitude: lng }, timestamp: Date.now() }] },
    });
  };

  await standIn.advanceClock(3 * 60_000);
  await reportAfter(3 * 60_000);
  scheduleNotificationAsync.mockClear();
  const order = await customer.api.order();
  await waitFor(async () => {
    await reportAfter(5000);
    expect(scheduleNotificationAsync.mock.calls).toMatchObject([
      [{ content: { title: expect.stringMatching(/^New job nearby/) } }],
    ]);
  });
  clock.mockRestore();
  timers.mockRestore();
  await customer.api.post(`/orders/${order.id}/cancel`);
});

test('a receipt that is being typed when the job is given to another courier becomes a claim, with its outcome', async () => {
  const operator = await standIn.api.signIn(PHONES.operator);
  const order = await customer.api.order({
    type: 'purchase',
    stops: [
      { kind: 'buy', ...PLACES.benThanh },
      { kind: 'dropoff', ...PLACES.tanDinh, ...RECEIVER },
    ],
    items: [{ text: 'Xoài', qty: 2 }],
    goodsEstimate: 200_000,
  });
  await courier.api.accept(order);
  await rideTo(courier, order, 'at_pickup');
  openApp({ as: courier, path: `/job/${order.id}` });
  await tap('Enter the receipt');
  await type('Cost of the goods', '180k');
  await operator.api.post(`/orders/${order.id}/reassign`);
  await screen.findByText('You no longer have this job');
  await withPhoto('Send as a claim');
  await screen.findByText('This job is not yours');
  await synced();

  const [claim] = (await operator.api.get(`/orders/${order.id}`)).claims;
  expect(claim).toMatchObject({ kind: 'receipt', amount: 180_000, photoId: expect.any(String) });
  await operator.api.post(`/operator/orders/${order.id}/claims/${claim.id}`, {
    decision: 'reject',
    reason: 'Blurred',
  });
  await screen.findByText('The operator: Blurred');
  screen.getByText('Rejected');
  await tap('Back to jobs');
  await tap('Earnings');
  await tap(/No longer yours/);
  await screen.findByText('File a receipt');
  await customer.api.post(`/orders/${order.id}/cancel`);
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
  await screen.findByText('Kept as a claim: Pick-up photo');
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
  screen.getByText('The sender is anonymous. Do not say who it is from.');
  expect(screen.queryByText(new RegExp(customer.user.name))).toBeNull();
  expect(screen.queryByText('Call receiver')).toBeNull();
  await tap('Call sender');
  await tap('Directions');
  expect(open.mock.calls.flat()).toEqual([
    'tel:+84900000004',
    expect.stringContaining('destination=10.7899,106.6899'),
  ]);
});
