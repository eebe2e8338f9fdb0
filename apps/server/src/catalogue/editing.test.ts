import { expect, test } from 'vitest';
import { gift } from '../testing/requests';
import { startWorld } from '../testing/world';

test('a new supplier is neither listed nor sold until it is approved', async () => {
  const world = await startWorld();
  const { operator } = world;
  const supplier = await world.supplier({ approved: undefined, phone: '028 3822 2000' });
  expect(supplier).toMatchObject({ approved: false, suspended: false, phone: '+842838222000' });
  const id = await world.product({ supplierId: supplier.id });
  await world.product();
  const customer = await world.customer();

  expect((await customer.get('/products')).items).toHaveLength(1);
  expect((await customer.call('GET', `/products/${id}`)).status).toBe(404);
  expect(await customer.attempt('/quotes', gift(id))).toBe('product_unavailable');
  expect((await operator.get(`/operator/products?supplierId=${supplier.id}`)).items).toMatchObject([{ id }]);

  const approved = await operator.patch(`/operator/suppliers/${supplier.id}`, { approved: true });
  expect(approved).toEqual({ ...supplier, approved: true });
  expect((await customer.get(`/products/${id}`)).supplier.name).toBe(supplier.name);
  expect(await customer.attempt('/quotes', gift(id))).toBe('ok');
});

test('a patch changes only the fields that it names', async () => {
  const world = await startWorld();
  const photos = [await world.operator.photo()];
  const id = await world.product({ nameEn: 'Lotus tea', description: 'Thơm', tags: ['tea'], photos });
  const path = `/operator/products/${id}`;
  const before = await world.operator.get(path);
  expect(await world.operator.patch(path, {})).toEqual(before);
  expect(await world.operator.patch(path, { price: '199.000' })).toEqual({ ...before, price: 199_000 });
  const cleared = await world.operator.patch(path, { nameEn: '', tags: [], photos: [], giftable: false });
  expect(cleared).toMatchObject({ tags: [], photos: [], giftable: false, description: 'Thơm' });
  expect(cleared.nameEn).toBeUndefined();
});

test('tags are tidied', async () => {
  const world = await startWorld();
  const id = await world.product({
    tags: [' Tea ', '', 'TEA', 'Tết'.normalize('NFD'), 'tet', 'hot  drinks, New'],
  });
  expect((await world.operator.get(`/products/${id}`)).tags).toEqual(['tea', 'tết', 'hot drinks', 'new']);
});

test('stock cannot go below what waiting orders hold', async () => {
  const world = await startWorld();
  const id = await world.product({ price: 10_000 });
  await (await world.customer(500_000)).placeAndPay(gift(id, { items: [{ productId: id, qty: 2 }] }));
  const path = `/operator/products/${id}`;
  const refused = await world.operator.call('PATCH', path, { stock: 1, name: 'Renamed' });
  expect(refused.body.code).toBe('stock_reserved');
  expect(await world.operator.patch(path, { stock: 2 })).toMatchObject({ name: 'Trà sen', available: 0 });
});

test("an operator's own photos become public, and nobody else's can", async () => {
  const world = await startWorld();
  const { operator, stranger } = world;
  const [own, theirs] = [await operator.photo(), await (await world.customer()).photo()];
  const path = `/operator/products/${await world.product()}`;
  const isPublic = async (id: string) => (await stranger.call('GET', `/photos/${id}`)).status === 200;

  for (const other of [theirs, `/api/photos/${theirs}`, 'https://example.com/a.jpg']) {
    const { body } = await operator.call('PATCH', path, { photos: [own, other] });
    expect(body.details.fields).toMatchObject([{ path: 'photos' }]);
  }
  expect([await isPublic(own), await isPublic(theirs)]).toEqual([false, false]);

  const { photos } = await operator.patch(path, { photos: [own] });
  expect(photos).toEqual([`/api/photos/${own}`]);
  expect(await isPublic(own)).toBe(true);
  const colleague = await world.person('operator');
  expect((await colleague.patch(path, { photos: [...photos, own] })).photos).toEqual(photos);
});

test('a repeated request adds one product, and a bad one adds none', async () => {
  const world = await startWorld();
  const { operator } = world;
  const product = { supplierId: (await world.supplier()).id, name: 'Trà', price: 20_000, stock: 1 };
  const first = await operator.post('/operator/products', product, 'once');
  expect(await operator.post('/operator/products', product, 'once')).toEqual(first);
  for (const bad of [{ supplierId: 'nobody' }, { name: ' ' }, { price: 0 }, { stock: -1 }]) {
    expect(await operator.attempt('/operator/products', { ...product, ...bad })).not.toBe('ok');
  }
  expect((await operator.get('/operator/products')).items).toEqual([first]);
  for (const path of ['/operator/products/none', '/operator/suppliers/none']) {
    expect((await operator.call('PATCH', path, {})).status).toBe(404);
  }
});

test("the operator's lists are paged, newest first", async () => {
  const world = await startWorld();
  for (const name of ['A', 'B', 'C'])
    await world.product({ name, supplierId: (await world.supplier({ name })).id });
  for (const list of ['/operator/products', '/operator/suppliers']) {
    const first = await world.operator.get(`${list}?limit=2`);
    const rest = await world.operator.get(`${list}?limit=2&cursor=${first.nextCursor}`);
    expect([...first.items, ...rest.items].map(({ name }) => name)).toEqual(['C', 'B', 'A']);
    expect(rest.nextCursor).toBeNull();
  }
});
