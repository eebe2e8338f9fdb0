import { SANDBOX_CARDS } from '@errand/core';
import { expect, test } from 'vitest';

import { PHONES } from './support/api';
import { startJourney } from './support/journey';
import { rideTo } from './support/rides';
import { choosePlace, dong, radio, sheet } from './support/screens';
import { goTo } from './support/tracking';
import { FIND_COURIER, reviewDelivery, TEA } from './support/wizard';

test("Orders lists drafts, active and past orders, repeats one, and opens a courier's job as a job", async () => {
  const journey = await startJourney();
  const customer = await journey.api.signIn(PHONES.customer);
  const courier = await journey.api.signIn(PHONES.courier);
  const p = await journey.open({ as: customer, path: '/orders' });
  await p.sees('No orders yet');
  await p.checkScreen('orders-empty');

  const done = await courier.api.accept(await customer.api.order());
  await rideTo(courier, done, 'delivered');
  await customer.api.order({ type: 'collect', collectAmount: 200_000 });
  await customer.api.order({ paymentMethod: 'wallet' });
  await p.page.reload();
  for (const row of [/Not paid yet/, /Cash from Mẹ.*Finding a courier/, /Parcel for Mẹ.*Delivered/])
    await p.button(row).waitFor();
  await p.sees('2 of 10 in use');
  await p.checkScreen('orders');
  await p.tap('Order again');
  await p.button(/^Find courier/).waitFor();

  const rider = await journey.open({ as: courier, path: '/orders' });
  await rider.button(/Delivered/).waitFor();
  expect(await rider.button('Order again').count()).toBe(0);
  await rider.tap(/Delivered/);
  await rider.page.waitForURL(`**/job/${done.id}`);
});

test('Wallet shows the balance and each transaction, and offers Top up', async () => {
  const journey = await startJourney();
  const customer = await journey.api.signIn('0912345678');
  const p = await journey.open({ as: customer, path: '/wallet' });
  await p.sees('No transactions yet');
  await p.page.getByText(dong(0), { exact: true }).waitFor();
  await p.checkScreen('wallet-empty');

  const card = { number: SANDBOX_CARDS.succeeds, expMonth: 12, expYear: 2099, cvc: '123' };
  await customer.api.post('/wallet/topup', { amount: 500_000, card });
  const order = await customer.api.order({ paymentMethod: 'wallet' });
  await customer.api.post('/payments', { orderId: order.id, method: 'wallet' });
  await p.sees(`−${dong(order.total)}`);
  await p.sees(dong(500_000 - order.total));
  await p.checkScreen('wallet');
  await p.tap('Top up');
  await sheet(p, 'Top up your wallet').waitFor();
  await p.tap('Close');
  await p.tap(/^Parcel for Mẹ/);
  await p.page.waitForURL(`**/order/${order.id}`);
});

test('Profile changes the name, number, addresses, notifications and language, applies and signs out', async () => {
  const journey = await startJourney();
  const customer = await journey.api.signIn('0912345678');
  const me = () => customer.api.get('/me');
  const p = await journey.open({ as: customer, path: '/profile' });

  await p.sees('The one you sign in with');
  expect(await p.text('091 234 5678').count()).toBe(1);
  await p.tap(/^Contact number/);
  await p.field('Your name').fill('Thuỳ Linh');
  await p.field('Contact number').fill('0905');
  await p.tap('Save');
  await p.sees('Enter a Vietnamese phone number, or a foreign one with its +.');
  await p.checkScreen('profile-details');
  await p.tap('Close');
  await p.checkScreen('profile-discard');
  await p.tap('Keep editing');
  await p.field('Contact number').fill('+84 905.550.142');
  await p.tap('Save');
  await p.sees('090 555 0142');
  expect(await me()).toMatchObject({
    name: 'Thuỳ Linh',
    phone: '+84912345678',
    contactPhone: '+84905550142',
  });

  await p.tap(/^Contact number/);
  await p.field('Contact number').fill('');
  await p.tap('Save');
  await p.sees('The one you sign in with');
  expect(await me()).not.toHaveProperty('contactPhone');

  await p.page.getByRole('switch', { name: 'Notices by SMS or mail' }).click();
  await expect.poll(me).toMatchObject({ notices: false });

  await p.tap('Add an address');
  await p.field('Name it').fill('Sạp của mẹ');
  await p.tap('Save');
  await p.sees('Search for the place, or put a pin on the map.');
  await p.checkScreen('profile-address');
  await choosePlace(p, 'Choose a place', 'cho ben thanh', /^Chợ Bến Thành/);
  await p.tap('Save');
  await p.button('Remove Sạp của mẹ').waitFor();
  await p.checkScreen('profile');
  await p.tap('Remove Sạp của mẹ');
  await p.checkScreen('profile-remove-address');
  await p.tap('Remove address');
  await p.stopsSeeing('Sạp của mẹ');
  expect(await customer.api.get('/me/addresses')).toMatchObject({ items: [] });

  await p.tap('Apply as a courier');
  await p.field('Vehicle and number plate').fill('Honda Wave');
  await p.checkScreen('profile-apply');
  await p.tap('Send application');
  await p.sees('Courier application sent');
  expect(await me()).toMatchObject({
    role: 'customer',
    vehicle: 'Honda Wave',
    courierAppliedAt: expect.any(String),
  });

  const notifications = p.page.getByRole('switch', { name: 'Notifications' });
  await notifications.click();
  await p.tap('Tiếng Việt');
  await expect.poll(me).toMatchObject({ lang: 'vi' });
  await p.page.reload();
  await p.sees('Địa chỉ đã lưu');
  await p.tap('English');
  expect(await notifications.isChecked()).toBe(false);

  await p.tap('Sign out');
  await p.checkScreen('profile-sign-out');
  await sheet(p, 'Sign out?').getByRole('button', { name: 'Sign out' }).click();
  await p.button('Send code').waitFor();
  await expect(me()).rejects.toThrow('401');
});

test('a saved address is renamed and given directions, which an order then takes beside its receiver', async () => {
  const journey = await startJourney();
  const customer = await journey.api.signIn(PHONES.customer);
  const p = await journey.open({ as: customer, path: '/profile' });
  await p.tap('Edit Công ty');
  await p.field('Name it').fill('Văn phòng');
  await p.field('Directions (optional)').fill('Lầu 9, cổng sau');
  await p.checkScreen('profile-edit-address');
  await p.tap('Save');
  await p.button('Edit Văn phòng').waitFor();
  expect(await customer.api.get('/me/addresses')).toMatchObject({ items: { length: 2 } });

  await p.openTab('Home');
  await p.tap('Shop');
  await p.tap(`Add ${TEA}`);
  await p.tap('Continue');
  await p.tap(/^Văn phòng/);
  await p.button(/090 000 0004.*Lầu 9, cổng sau/).waitFor();
});

test('an account is deleted only once nothing is left open', async () => {
  const journey = await startJourney();
  const customer = await journey.api.signIn('0912345678');
  const order = await customer.api.order();
  const p = await journey.open({ as: customer, path: '/profile' });
  await p.tap('Delete account');
  await p.tap('Delete for good');
  await p.sees('active order');
  await p.checkScreen('profile-delete');

  await customer.api.post(`/orders/${order.id}/cancel`);
  await customer.api.post(`/orders/${order.id}/problem`, { reason: 'Nobody came' });
  await p.tap('Delete for good');
  await p.sees('an open report');

  await (await journey.api.signIn(PHONES.operator)).api.post(`/operator/orders/${order.id}/resolve`);
  await p.tap('Delete for good');
  await p.button('Send code').waitFor();
  await p.sees('Your account has been deleted.');
  expect((await journey.api.signIn('0912345678')).user.id).not.toBe(customer.user.id);
});

test('signing out can erase an order that was never sent', async () => {
  const journey = await startJourney();
  const p = await journey.open({ as: await journey.api.signIn(PHONES.customer) });
  await reviewDelivery(p);
  await radio(p, /^Cash/).click();
  await p.page.route('**/api/orders', (route) => route.abort());
  await p.tap(FIND_COURIER);
  const queued = () =>
    p.page.evaluate<string>("Object.entries(localStorage).find(([key]) => key.endsWith('.outbox'))?.[1]");
  await expect.poll(queued).toContain('"delayed":true');

  await goTo(p, '/profile');
  await p.tap('Sign out');
  await p.page.getByRole('switch', { name: 'Erase it instead' }).click();
  await p.checkScreen('profile-erase');
  await sheet(p, 'Sign out?').getByRole('button', { name: 'Sign out' }).click();
  await p.button('Send code').waitFor();
  expect(JSON.parse(await queued()).state.entries).toEqual([]);
});
