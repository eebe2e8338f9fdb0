import type { Product } from '@errand/core';
import { expect, test } from 'vitest';

import { PHONES } from './support/api';
import { checkAtBothWidths } from './support/console';
import { handOver, pickUp, takeCash } from './support/courier';
import { DROPOFF, findProduct, signInBoth } from './support/customers';
import { startJourney } from './support/journey';
import { collectedOrder } from './support/rides';
import { choosePlace, dong, fitsWindow, sheet } from './support/screens';
import { goTo } from './support/tracking';

test('a new operator adds a supplier, a product and a courier, and a customer orders that product from that courier', async () => {
  const journey = await startJourney();
  const newcomer = await journey.api.signIn('0911000001', 'Hạnh');
  const first = await journey.api.signIn(PHONES.operator);
  await first.api.send('PATCH', `/operator/users/${newcomer.user.id}`, { role: 'operator' });
  const operator = await journey.open();
  await operator.signInWithPhone('0911000001');

  await operator.tap(/^Suppliers/);
  await operator.sees('Approved');
  await operator.checkScreen('console-suppliers');
  await operator.tap('Add a supplier');
  await operator.field('Supplier name').fill('Kẹo Cô Ba');
  await operator.field('Origin').fill('Bến Tre');
  await operator.field('Phone number').fill('028 3822 1234');
  await choosePlace(operator, 'Choose a place', 'cho ben thanh', /^Chợ Bến Thành/);
  await operator.checkScreen('console-supplier-form');
  await operator.tap('Save');
  await operator.sees('No products yet');
  await operator.sees('028 3822 1234');
  await operator.tap('Approve');
  await operator.checkScreen('console-approve');
  await sheet(operator, 'Kẹo Cô Ba').getByRole('button', { name: 'Approve' }).click();
  await operator.button('Suspend').waitFor();

  await operator.tap('Add a product');
  await operator.field('Product name').fill('Kẹo dừa sáp');
  await operator.field('Price').fill('85.000');
  await operator.page.goBack();
  await operator.tap(/^Kẹo Cô Ba/);
  await expect.poll(() => operator.field('Price').inputValue()).toBe('85.000');
  await operator.tap('Close');
  await operator.tap('Keep editing');
  await operator.field('Stock').fill('12');
  await operator.tap('Use a sample photo');
  await operator.button('Remove photo 1').waitFor();
  await operator.checkScreen('console-product-form');
  await operator.tap('Sweets');
  await operator.field('Other tags').fill('Đặc sản, ');
  await operator.tap('Save');
  await operator.button(/^Kẹo dừa sáp.*12 in stock/).waitFor();
  await checkAtBothWidths(operator, 'console-supplier');
  expect(await findProduct(first, 'keo dua')).toMatchObject({
    price: 85_000,
    tags: ['sweets', 'đặc sản'],
    photos: [expect.any(String)],
  });

  const courier = await journey.open();
  await courier.signInWithPhone('0911000002');
  await courier.field('Your name').fill('Tuấn');
  await courier.page.getByRole('radio', { name: 'Apply as a courier' }).click();
  await courier.field('Vehicle and number plate').fill('Yamaha Sirius');
  await courier.tap('Get started');
  await courier.sees('What do you need?');

  await operator.page.goto('/');
  await operator.tap(/^A courier has applied.*Tuấn/);
  await operator.tap('Make a courier');
  await operator.checkScreen('console-grant');
  await operator.tap('Grant the role');
  await operator.sees('Tuấn is now a courier');
  await courier.page.getByRole('switch', { name: 'Online' }).click();
  await courier.sees('No jobs nearby yet');

  const customer = await journey.open({ as: await journey.api.signIn(PHONES.customer) });
  await customer.field('Search gifts and goods').fill('keo dua');
  await customer.tap(/^Kẹo dừa sáp/);
  await customer.tap('Add to order');
  await customer.tap('Continue');
  await customer.tap(/^Nhà/);
  await customer.tap('Review');
  await customer.page.getByRole('radio', { name: 'Cash' }).click();
  await customer.tap(/^Find courier · /);

  await courier.tap('Accept');
  await customer.sees('Yamaha Sirius');
  await courier.tap('I have arrived');
  await pickUp(courier);
  await courier.tap('Start delivery');
  await takeCash(courier);
  await handOver(courier);
  await expect
    .poll(() => first.api.get('/operator/orders'))
    .toMatchObject({
      items: [{ status: 'delivered', courier: { name: 'Tuấn' }, items: [{ name: 'Kẹo dừa sáp', qty: 1 }] }],
    });
  expect((await findProduct(first, 'keo dua')).stock).toBe(11);
});

test('editing a product keeps the stock that an order took meanwhile, and hiding, hours, the link and suspending all take effect', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const operator = await journey.api.signIn(PHONES.operator);
  const before = await findProduct(customer, 'oolong');
  const p = await journey.open({ as: operator, path: `/operator/suppliers/${before.supplierId}` });
  await p.tap(/^Da Lat oolong tea/);
  await p.field('Price').fill('260,000');
  await courier.api.accept(
    await customer.api.order({ type: 'shop', stops: [DROPOFF], items: [{ productId: before.id, qty: 3 }] }),
  );
  await p.tap('Save');
  await p.sees(`${dong(260_000)} · 37 in stock`);
  expect(await customer.api.get<Product>(`/products/${before.id}`)).toEqual({
    ...before,
    price: 260_000,
    stock: 37,
    available: 37,
  });

  await p.tap('Edit');
  await p.field('Origin').fill('Bảo Lộc');
  await p.tap('Save');
  await sheet(p, 'Edit supplier').waitFor({ state: 'detached' });
  expect((await findProduct(customer, 'oolong')).supplier).toEqual({
    ...before.supplier,
    originRegion: 'Bảo Lộc',
  });

  await p.tap(/^Hours/);
  await p.page.getByRole('switch', { name: 'Always open' }).click();
  await p.field('Monday').fill('sáng');
  await p.field('Sunday').fill('');
  await p.field('Closed dates').fill('31/2/2027');
  await p.field('Minutes to prepare').fill('45');
  await p.tap('Save');
  await p.sees('Enter hours such as');
  await p.sees('Enter dates with the day first');
  await checkAtBothWidths(p, 'console-hours');
  await p.field('Monday').fill('7h30 - 11h, 14-20.30');
  await p.field('Closed dates').fill('6/2/2027; 2027-02-07,');
  await p.tap('Save');
  await p.sees(/Tuesday–Saturday: 08:00–20:00\sSunday: Closed/);
  expect((await findProduct(customer, 'oolong')).supplier).toMatchObject({
    hours: {
      mon: [
        ['07:30', '11:00'],
        ['14:00', '20:30'],
      ],
      sun: [],
    },
    closedDates: ['2027-02-06', '2027-02-07'],
    prepMinutes: 45,
  });

  await p.tap(/^The shop's link/);
  const oldLink = await p.text(/\/shop\//).innerText();
  await p.checkScreen('console-shop-link');
  await p.tap('Replace the link');
  await p.tap('Replace it');
  await p.stopsSeeing(oldLink);
  await expect(journey.api.get(`/shop/${oldLink.split('/').at(-1)}`)).rejects.toThrow('404');
  await p.tap('Close');

  for (const shown of [/Hidden · 260,000/, /tea\s*260,000/]) {
    await p.tap(/^Da Lat oolong tea/);
    await p.page.getByRole('switch', { name: 'Hide it' }).click();
    await p.tap('Save');
    await p.button(shown).waitFor();
    const found = await customer.api.get(`/products/${before.id}`).then(Boolean, () => false);
    expect(found).toBe(!shown.source.startsWith('Hidden'));
  }

  await p.tap('Suspend');
  await sheet(p, before.supplier.name).getByRole('button', { name: 'Suspend' }).click();
  await p.tap('Lift the suspension');
  await p.sees('Customers see its products again at once.');
  await expect(customer.api.get(`/products/${before.id}`)).rejects.toThrow('404');
});

test('an operator declines an application and revokes a role, and nobody else gets into the console', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  await customer.api.post('/me/courier-application', { vehicle: 'Xe đạp' });
  const p = await journey.open({ as: await journey.api.signIn(PHONES.operator), path: '/operator/people' });
  await p.sees('Applied');
  await p.checkScreen('console-people');
  await p.tap(/^Lan/);
  const other = await journey.open({ as: customer, path: '/profile' });
  await other.sees('Courier application sent');
  await p.tap('Decline the application');
  await p.tap('Decline');
  await p.sees('Application declined');
  expect(await customer.api.get('/me')).not.toHaveProperty('courierAppliedAt');

  await other.sees('Your application to be a courier was declined');
  await other.sees(/Your application was declined on .* You can apply again/);

  await p.tap('Back');
  await p.tap(/^Minh/);
  await p.tap('Revoke the courier role');
  await p.checkScreen('console-revoke');
  await p.tap('Revoke');
  await p.sees('is no longer a courier');
  expect(await courier.api.get('/me')).toMatchObject({ role: 'customer' });

  for (const page of [
    '',
    'orders',
    'orders/x',
    'cash',
    'couriers',
    'couriers/x',
    'people',
    'suppliers',
    'suppliers/x',
    'areas',
    'people/x',
    'supplier-accounts/x',
    'transfers',
    'withdrawals',
    'settings',
  ]) {
    await other.page.goto(`/operator/${page}`);
    await other.sees('This page is for operators');
  }
  await other.checkScreen('console-refused');
});

test.each([
  ['narrow', { width: 320, height: 568 }],
  ['wide', { width: 1280, height: 800 }],
])('the console fits a %s window', async (size, viewport) => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await collectedOrder(customer, courier, 150_000);
  await customer.api.post(`/orders/${order.id}/problem`, { reason: 'Thiếu tiền' });
  const { supplierId } = await findProduct(customer, 'oolong');
  const p = await journey.open({ as: await journey.api.signIn(PHONES.operator), lang: 'vi', viewport });
  const screens = {
    overview: ['', 'Quản lý'],
    orders: ['orders', 'Mẹ'],
    order: [`orders/${order.id}`, 'Thiếu tiền'],
    cash: ['cash', 'Đang tranh chấp'],
    ledger: [`couriers/${courier.user.id}`, 'Tất toán'],
    people: ['people', 'Minh'],
    person: [`people/${customer.user.id}`, '090 000 0004'],
    supplier: [`suppliers/${supplierId}`, 'Trà Đà Lạt'],
    areas: ['areas', 'Đang bật'],
  };
  for (const [name, [path, words]] of Object.entries(screens)) {
    await goTo(p, `/operator/${path}`);
    await p.sees(words);
    await fitsWindow(p);
    await p.screenshot(`${size}-console-${name}`);
  }
});
