import type { Config, Product } from '@errand/core';
import { expect, test } from 'vitest';

import { PHONES, PLACES } from './support/api';
import { handOver, pickUp, takeCash } from './support/courier';
import { DROPOFF, findProduct, signInBoth } from './support/customers';
import { startJourney } from './support/journey';
import { collectedOrder } from './support/rides';
import { choosePlace, dong, fitsWindow, sheet } from './support/screens';

const HANOI_RING = [
  [105.8, 21],
  [105.9, 21],
  [105.9, 21.06],
  [105.8, 21.06],
  [105.8, 21],
];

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
  await operator.field('Stock').fill('12');
  await operator.tap('Use a sample photo');
  await operator.button('Remove photo 1').waitFor();
  await operator.checkScreen('console-product-form');
  await operator.tap('Sweets');
  await operator.field('Other tags').fill('Đặc sản, ');
  await operator.tap('Save');
  await operator.button(/^Kẹo dừa sáp.*12 in stock/).waitFor();
  await operator.checkScreen('console-supplier');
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
  await operator.tap(/^1\s*Courier applications/);
  await operator.tap(/^Tuấn/);
  await operator.checkScreen('console-person');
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

test('editing a product keeps the stock that an order took meanwhile, and suspending withdraws it', async () => {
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

  await p.tap('Suspend');
  await sheet(p, before.supplier.name).getByRole('button', { name: 'Suspend' }).click();
  await p.button('Lift the suspension').waitFor();
  await expect(customer.api.get(`/products/${before.id}`)).rejects.toThrow('404');
});

test('an area comes from a GeoJSON file, swapped coordinates are named, and areas switch on and off', async () => {
  const journey = await startJourney();
  const areas = async () => (await journey.api.get<Config>('/config')).areas.map((area) => area.name);
  const [city] = await areas();
  const p = await journey.open({ as: await journey.api.signIn(PHONES.operator) });
  await p.tap(/^Service areas/);
  await p.page.getByRole('switch', { name: city }).click();
  await p.sees('Off: no new orders');
  await p.tap('Back');
  await p.sees('No service area is on');
  await p.checkScreen('console-first-steps');

  await p.tap('Set up a service area');
  await p.tap('Add an area');
  const swapped = { type: 'Polygon', coordinates: [HANOI_RING.map(([lng, lat]) => [lat, lng])] };
  await p.field('Or paste the GeoJSON').fill(JSON.stringify(swapped));
  await p.tap('Save and switch on');
  await p.sees('Latitude and longitude are swapped');
  await p.checkScreen('console-area-form');

  const geometry = { type: 'MultiPolygon', coordinates: [[HANOI_RING]] };
  const layer = {
    type: 'FeatureCollection',
    features: [{ type: 'Feature', properties: { name: 'Hà Nội' }, geometry }],
  };
  const [chooser] = await Promise.all([p.page.waitForEvent('filechooser'), p.tap('Choose a file')]);
  await chooser.setFiles({
    name: 'layer.geojson',
    mimeType: 'application/geo+json',
    buffer: Buffer.from(`\ufeff${JSON.stringify(layer)}`),
  });
  await p.stopsSeeing('Latitude and longitude are swapped');
  await p.tap('Save and switch on');
  await p.sees('On: taking orders');
  await p.checkScreen('console-areas');
  expect(await areas()).toEqual(['Hà Nội']);

  const customer = await journey.api.signIn(PHONES.customer);
  const inHanoi = [
    { kind: 'pickup' as const, ...PLACES.hanoi },
    { ...DROPOFF, lat: 21.03, lng: 105.84 },
  ];
  expect(await customer.api.order({ stops: inHanoi })).toMatchObject({ status: 'searching' });
  await expect(customer.api.order()).rejects.toThrow('outside_area');
  await p.page.getByRole('switch', { name: city }).click();
  await expect.poll(areas).toContain(city);

  await p.tap('Edit Hà Nội');
  await p.field('Area name').fill('Hoàn Kiếm');
  await p.checkScreen('console-area-edit');
  await p.tap('Save');
  await p.tap('Edit Hoàn Kiếm');
  expect(await customer.api.order({ stops: inHanoi })).toMatchObject({ status: 'searching' });
  const movedNorth = { type: 'Polygon', coordinates: [HANOI_RING.map(([lng, lat]) => [lng, lat! + 1])] };
  await p.field('Or paste the GeoJSON').fill(JSON.stringify(movedNorth));
  await p.tap('Save');
  await p.stopsSeeing('Edit area');
  await expect(customer.api.order({ stops: inHanoi })).rejects.toThrow('outside_area');
});

test('an operator declines an application and revokes a role, and nobody else gets into the console', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  await customer.api.post('/me/courier-application', { vehicle: 'Xe đạp' });
  const p = await journey.open({ as: await journey.api.signIn(PHONES.operator), path: '/operator/people' });
  await p.sees('Applied');
  await p.checkScreen('console-people');
  await p.tap(/^Lan/);
  await p.tap('Decline the application');
  await p.tap('Decline');
  await p.sees('Application declined');
  expect(await customer.api.get('/me')).not.toHaveProperty('courierAppliedAt');

  await p.tap(/^Minh/);
  await p.tap('Revoke the courier role');
  await p.checkScreen('console-revoke');
  await p.tap('Revoke');
  await p.sees('is no longer a courier');
  expect(await courier.api.get('/me')).toMatchObject({ role: 'customer' });

  const other = await journey.open({ as: customer });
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
    supplier: [`suppliers/${supplierId}`, 'Trà Đà Lạt'],
    areas: ['areas', 'Đang bật'],
  };
  for (const [name, [path, words]] of Object.entries(screens)) {
    await p.page.goto(`/operator/${path}`);
    await p.sees(words);
    await fitsWindow(p);
    await p.screenshot(`${size}-console-${name}`);
  }
});
