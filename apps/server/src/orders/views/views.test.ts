import { expect, test, vi } from 'vitest';
import { commit } from '../../db/commit';
import { MINUTE, startCast } from '../../testing/cast';
import { collect, delivery, gift } from '../../testing/requests';
import { changeOrder } from '../store';

/** Adds a field to the record, and to every object inside it. */
function plant(value: unknown): void {
  if (typeof value !== 'object' || value === null) return;
  for (const inner of Object.values(value)) plant(inner);
  if (!Array.isArray(value)) Object.assign(value, { addedLater: 'LEAK' });
}

test('a field added to the stored order is shown to nobody', async () => {
  const { world, customer, courier, operator, productId, supplierId, cantDeliver } = await startCast();
  const collection = await customer.placeAndPay(
    collect({ paymentMethod: 'wallet', package: { size: 'S', weightKg: 1 } }),
  );
  await courier.ride(collection, 'delivered', { collectedAmount: 200_000 });
  await customer.post('/reviews', { orderId: collection.id, stars: 5 });
  const present = await courier.ride(await customer.placeAndPay(gift(productId)), 'delivering');
  await cantDeliver(present);
  await courier.attempt(`/orders/${present.id}/cash`, { amount: 1000 });
  const open = await customer.place(delivery());
  const coming = await (await world.customer(500_000)).placeAndPay(gift(productId));
  for (const { id } of [collection, present, open, coming])
    await commit(world.services, (change) => changeOrder(change, id, plant));

  const shop = await operator.post(`/operator/suppliers/${supplierId}/link`);
  const links = [(await customer.order(present)).linkUrl, present.linkUrl, shop.url].map(
    (url) => new URL(url).pathname,
  );
  const reads = new Map([
    [customer, ['/orders', '/me/recent-stops', '/events']],
    [courier, ['/orders', '/couriers/jobs']],
    [operator, ['/operator/orders', '/operator/settlements']],
    [world.stranger, links],
  ]);
  for (const [person, paths] of reads) {
    for (const path of paths) {
      const told = JSON.stringify(await person.get(path));
      expect(told.length, path).toBeGreaterThan(100);
      expect(told, path).not.toContain('LEAK');
    }
  }
});

test.each(['{"id":', '{}'])(
  'an order stored as %s is named in the log, and holds up no list and no other timer',
  async (record) => {
    const { world, customer, courier, operator } = await startCast();
    const [broken, sound] = [await customer.place(delivery()), await customer.place(delivery())];
    await world.services.db.transact(({ sql }) =>
      sql.updateTable('orders').set({ record }).where('id', '=', broken.id).execute(),
    );
    const logged = vi.spyOn(world.server.log, 'error');

    for (const [person, path] of [
      [customer, '/orders'],
      [courier, '/couriers/jobs'],
      [operator, '/operator/orders'],
    ]) {
      expect(
        (await person.get(path)).items.map(({ id }) => id),
        path,
      ).toEqual([sound.id]);
      expect(JSON.stringify(logged.mock.lastCall)).toContain(broken.id);
      logged.mockClear();
    }
    await world.wait(10 * MINUTE);
    expect((await customer.order(sound)).status).toBe('failed');
    expect(JSON.stringify(logged.mock.calls)).toContain(broken.id);
  },
);
