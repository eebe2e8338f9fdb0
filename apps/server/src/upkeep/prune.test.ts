import { TIMINGS } from '@errand/core';
import { expect, it } from 'vitest';
import { makeHistory } from '../testing/history';
import { SHOP } from '../testing/requests';
import { startWorld } from '../testing/world';
import { prune } from './prune';

it("removes each kind of row when its time is up, not before, and never the books or an open problem's photos", async () => {
  const world = await startWorld({ codes: { kind: 'sent' } });
  const { orders } = await makeHistory(world);
  const flagged = orders[2];
  const idle = await world.courier();
  await idle.post('/couriers/location', { ...SHOP, at: new Date(world.now()).toISOString() });
  const { read } = world.services.db;
  const all = (table) => read.selectFrom(table).selectAll();
  const count = async (query) => (await query.execute()).length;
  const evidence = read.selectFrom('orderPhotos').select('photoId').where('orderId', '=', flagged.id);
  expect(await count(evidence)).toBe(1);
  const kept = () =>
    Promise.all(
      [
        ...['users', 'orders', 'ledger', 'charges', 'eventCursors'].map(all),
        all('photos').where('public', '=', 1),
        all('photos').where('id', 'in', evidence),
        all('couriers').where('jobId', 'is not', null),
      ].map((query) => query.execute()),
    );
  const books = await kept();

  const start = world.now();
  const timetable = {
    [TIMINGS.codeMs]: [all('signInCodes')],
    [TIMINGS.dayMs]: [
      all('attempts'),
      all('couriers').where('userId', '=', idle.id).where('lat', 'is not', null),
    ],
    [30 * TIMINGS.dayMs]: [all('idempotencyKeys'), all('events')],
    [90 * TIMINGS.dayMs]: [
      all('sessions'),
      all('photos').where('public', '=', 0).where('id', 'not in', evidence),
      all('orderPhotos').where('orderId', '!=', flagged.id),
    ],
  };
  for (const [ageMs, queries] of Object.entries(timetable).sort(([a], [b]) => Number(a) - Number(b))) {
    for (const offMs of [-1, 1]) {
      world.skip(start + Number(ageMs) + offMs - world.now());
      await prune(world.services);
      for (const query of queries) expect((await count(query)) > 0, query.compile().sql).toBe(offMs < 0);
    }
  }
  expect(await kept()).toEqual(books);
});
