import { TAG_LABELS, wordsOf } from '@errand/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { commit } from '../db/commit';
import { addSampleData } from '../demo/sampleData';
import { gift } from '../testing/requests';
import { startWorld } from '../testing/world';
import type { World } from '../testing/world';
import { addProduct } from './editing';

async function names(world: World, query: Record<string, string>) {
  const { items } = await world.operator.get(`/products?${new URLSearchParams(query)}`);
  return items.map(({ name }) => name);
}

async function everyPage(world: World, query: Record<string, string>) {
  const ids: string[] = [];
  let cursor = '';
  do {
    const page = await world.operator.get(`/products?${new URLSearchParams({ ...query, cursor })}`);
    if (page.nextCursor) expect(page.items).toHaveLength(Number(query.limit));
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

async function teaShop() {
  const world = await startWorld();
  await world.product({ name: 'Trà Đà Lạt', nameEn: 'Oolong tea', tags: ['Tết', 'hot drinks'] });
  await world.product({ name: 'Trà sữa', tags: ['tea', 'gift'], giftable: false, price: 45_000 });
  await world.product({ name: 'Steak', description: 'Bò Úc', descriptionEn: 'Sirloin', giftable: false });
  return world;
}

test('ignores case, accents and Unicode form, and matches only the starts of words', async () => {
  const world = await teaShop();
  for (const q of ['tra da lat', 'TRÀ ĐÀ', 'Trà Đà Lạt'.normalize('NFD'), ' lat,  tr ', 'oolo', 'tet']) {
    expect(await names(world, { q }), q).toEqual(['Trà Đà Lạt']);
  }
  expect(await names(world, { q: 'tea' })).toEqual(['Trà sữa', 'Trà Đà Lạt']);
  expect(await names(world, { q: 'bo sirl' })).toEqual(['Steak']);
  for (const q of ['%', '_', '*', '"', '🎁', 'eak', 'tra steak', 'xyzzy']) {
    expect(await names(world, { q }), q).toEqual([]);
  }
  expect(await names(world, { q: ' ' })).toHaveLength(3);
});

test('tags match whole and combine with the words, and gift means giftable', async () => {
  const world = await teaShop();
  expect(await names(world, { q: 'tea', tags: 'gift' })).toEqual(['Trà Đà Lạt']);
  expect(await names(world, { tags: ' TET, Hot  drinks,,' })).toEqual(['Trà Đà Lạt']);
  for (const tags of ['te', 'hot', 'tet,tea', '%']) expect(await names(world, { tags }), tags).toEqual([]);
  expect((await world.operator.get('/tags')).items).toEqual(['gift', 'hot drinks', 'tea', 'tết']);
});

test('whole words of the name come first, then starts of them, then other text', async () => {
  const world = await startWorld();
  for (const name of ['Trà xanh', 'Trái cây']) await world.product({ name });
  await world.product({ name: 'Ấm sứ', description: 'Để pha trà' });
  expect(await names(world, { q: 'tra' })).toEqual(['Trà xanh', 'Trái cây', 'Ấm sứ']);
});

test("the sample catalogue is found in people's words", async () => {
  const world = await startWorld();
  await addSampleData(world.services);
  const all = (query: Record<string, string>) => names(world, { ...query, limit: '100' });
  expect(await all({ tags: 'thanks' })).not.toEqual([]);
  for (const [tag, labels] of TAG_LABELS) {
    const ofChip = await all({ tags: tag });
    for (const q of Object.values(labels))
      expect((await all({ q })).slice(0, ofChip.length), q).toEqual(ofChip);
  }
  for (const [q, name] of [
    ['hoa hồng', /^Hồng đỏ/],
    ['birthday cakes', /sinh nhật/],
    ['socola', /^Sô-cô-la/],
    ['chocolates', /^Sô-cô-la/],
  ] as const) {
    expect((await all({ q }))[0], q).toMatch(name);
  }
  const { items } = await world.operator.get('/products?q=tiem hoa nang som&limit=100');
  expect(items.map(({ name }) => name)).toEqual(await all({ supplierId: items[0].supplierId }));
  expect(items[0].supplier.name).toContain('Nắng Sớm');
});

test('a hidden product leaves no gap in a page, and no tag', async () => {
  const world = await teaShop();
  const id = await world.product({ name: 'Trà cũ', tags: ['old'] });
  expect(await names(world, { limit: '1' })).toEqual(['Trà cũ']);
  await world.operator.patch(`/operator/products/${id}`, { hidden: true });
  expect(await names(world, { limit: '1' })).toEqual(['Steak']);
  expect((await world.operator.get('/tags')).items).not.toContain('old');
  await world.operator.patch(`/operator/products/${id}`, { hidden: false });
  expect(await names(world, { q: 'cu' })).toEqual(['Trà cũ']);
});

test('a page goes on from its cursor while products are added, and a made-up cursor is refused', async () => {
  const world = await teaShop();
  const { nextCursor: cursor } = await world.operator.get('/products?limit=1');
  await world.product({ name: 'Newer' });
  expect(await names(world, { cursor })).toEqual(['Trà sữa', 'Trà Đà Lạt']);
  expect((await world.operator.call('GET', '/products?cursor=next')).body.code).toBe('invalid_input');
});

test("every process sees another's edits, orders and suspensions at once", async () => {
  const writer = await startWorld();
  const reader = await startWorld({ db: writer.services.db });
  const { id: supplierId } = await writer.supplier();
  expect(await names(reader, {})).toEqual([]);

  const id = await writer.product({ supplierId, name: 'Trà sen', tags: ['tea'] });
  expect(await names(reader, { q: 'sen' })).toEqual(['Trà sen']);
  await writer.operator.patch(`/operator/products/${id}`, { name: 'Trà lài', price: 99_000, tags: ['new'] });
  expect(await names(reader, { q: 'sen' })).toEqual([]);
  expect(await names(reader, { q: 'lai', maxPrice: '99000' })).toEqual(['Trà lài']);
  expect((await reader.operator.get('/tags')).items).toEqual(['gift', 'new']);

  const order = await (await writer.customer(500_000)).placeAndPay(gift(id));
  expect((await reader.operator.get('/products')).items).toMatchObject([{ stock: 5, available: 4 }]);
  await (await writer.courier()).step(order, 'accepted');
  expect((await reader.operator.get('/products')).items).toMatchObject([{ stock: 4, available: 4 }]);

  await writer.operator.patch(`/operator/suppliers/${supplierId}`, { name: 'Renamed' });
  expect((await reader.operator.get('/products')).items[0].supplier.name).toBe('Renamed');
  expect(await names(reader, { q: 'renamed' })).toEqual(['Trà lài']);
  await writer.operator.patch(`/operator/suppliers/${supplierId}`, { suspended: true });
  expect(await names(reader, {})).toEqual([]);
  expect((await reader.operator.get('/tags')).items).toEqual([]);
  await writer.operator.patch(`/operator/suppliers/${supplierId}`, { suspended: false });
  expect(await names(reader, {})).toEqual(['Trà lài']);
});

test('a product from a process whose clock is behind is found, in its place', async () => {
  const world = await teaShop();
  await names(world, {});
  const id = await world.product({ name: 'Early' });
  await world.services.db.transact(({ sql }) =>
    sql.updateTable('products').set({ id: '0' }).where('id', '=', id).execute(),
  );
  expect(await names(world, {})).toEqual(['Steak', 'Trà sữa', 'Trà Đà Lạt', 'Early']);
});

test('paging through any search gives what reading every product gives', async () => {
  const word = fc.constantFrom('trà', 'trái', 'tea', 'team', 'Đà', 'dâu', 'hoa', 'hồng', 'bánh', 'b', '12');
  const text = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '));
  const price = fc.integer({ min: 1, max: 60 }).map((thousands) => thousands * 1000);
  const tags = fc.subarray(['tet', 'love', 'tea']);
  const fields = fc.record({ name: text, description: text, price, tags, giftable: fc.boolean() });

  const world = await startWorld();
  const suppliers = [
    await world.supplier({ name: 'One' }),
    await world.supplier({ name: 'Other' }),
    await world.supplier({ approved: false }),
  ];
  await names(world, {});
  // More than are indexed in one step.
  const products = await commit(world.services, async (change) => {
    const added = [];
    for (const [index, product] of fc.sample(fields, { seed: 1, numRuns: 600 }).entries()) {
      const whole = { ...product, stock: 1, supplierId: suppliers[index % 3].id };
      added.push({ ...whole, id: await addProduct(change, world.operator.id, whole) });
    }
    return added;
  });

  const search = fc.record({
    words: fc.array(fc.constantFrom('t', 'tra', 'tea', 'da', 'ho', 'b', 'banh', '1', 'zz'), { maxLength: 2 }),
    tags: fc.subarray(['tet', 'gift']),
    bounds: fc.record({ minPrice: price, maxPrice: price }, { requiredKeys: [] }),
    supplier: fc.record(
      { supplierId: fc.constantFrom(...suppliers.map(({ id }) => id)) },
      { requiredKeys: [] },
    ),
    limit: fc.integer({ min: 5, max: 100 }),
  });
  await fc.assert(
    fc.asyncProperty(search, fc.nat(599), fields, async (asked, edited, patch) => {
      await world.operator.patch(`/operator/products/${products[edited].id}`, patch);
      Object.assign(products[edited], patch);

      const { words, tags, bounds, supplier, limit } = asked;
      const expected = products.filter((product) => {
        const chips = [...product.tags, ...(product.giftable ? ['gift'] : [])].flatMap((tag) => [
          tag,
          ...Object.values(TAG_LABELS.get(tag)!),
        ]);
        const own = wordsOf(`${product.name} ${product.description} ${chips}`);
        return (
          product.supplierId !== suppliers[2].id &&
          product.supplierId === (supplier.supplierId ?? product.supplierId) &&
          words.every((start) => own.some((whole) => whole.startsWith(start))) &&
          tags.every((tag) => (tag === 'gift' ? product.giftable : product.tags.includes(tag))) &&
          product.price >= (bounds.minPrice ?? 0) &&
          product.price <= (bounds.maxPrice ?? Infinity)
        );
      });
      const found = await everyPage(world, {
        q: words.join(' '),
        tags: tags.join(),
        limit,
        ...bounds,
        ...supplier,
      });
      expect(found.sort()).toEqual(expected.map(({ id }) => id).sort());
    }),
    { seed: 2, numRuns: 120 },
  );
});
