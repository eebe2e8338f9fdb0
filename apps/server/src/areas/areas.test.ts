import { LIMITS, circleOutline, isServed } from '@errand/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Person } from '../testing/person';
import { delivery } from '../testing/requests';
import { startWorld } from '../testing/world';

const HANOI = { lat: 21.03, lng: 105.85 };

/** A ragged ring, about 3 km in radius. */
function raggedOutline(lat: number, lng: number) {
  return Array.from({ length: LIMITS.areaCorners }, (_, index) => {
    const angle = (2 * Math.PI * index) / LIMITS.areaCorners;
    const radius = 0.027 + 0.002 * Math.sin(7 * angle) + 0.0002 * Math.sin(401 * angle);
    return [lat + radius * Math.sin(angle), lng + radius * Math.cos(angle)].map((degrees) =>
      Number(degrees.toFixed(6)),
    );
  });
}

test('50 areas of 5,000 corners are parsed once, and sent small without shutting out a served place', async () => {
  const world = await startWorld();
  const customer = await world.customer();
  const outlines = Array.from({ length: 50 }, (_, n) => raggedOutline(12 + n / 10, 108));
  for (const polygon of outlines) await world.operator.post('/operator/areas', { name: 'Sample', polygon });

  const { raw, body } = await world.stranger.call('GET', '/config');
  expect(raw.length).toBeLessThan(60_000);
  expect(body.areas).toHaveLength(51);
  const border = outlines[7].map(([lat, lng]) => ({ lat, lng }));
  expect(isServed(border, body.areas)).toBe(true);
  expect(isServed([{ lat: 12.7, lng: 108.035 }], body.areas)).toBe(false);
  const asReleased = body.areas.map(({ toleranceM: _unknown, ...area }) => area);
  expect(isServed([{ lat: 12.7, lng: 108.02 }], asReleased)).toBe(true);

  const parse = vi.spyOn(JSON, 'parse');
  onTestFinished(() => parse.mockRestore());
  await customer.post('/quotes', delivery());
  await customer.get('/config');
  expect(parse.mock.calls.filter(([text]) => text.startsWith('[['))).toEqual([]);
}, 60_000);

test('a change reaches every server at once', async () => {
  const first = await startWorld();
  const second = await startWorld({ db: first.services.db });
  const customer = new Person(second.server, (await first.customer()).token);
  expect(await customer.attempt('/quotes', delivery())).toBe('ok');
  for (const { id } of (await customer.get('/config')).areas)
    await first.operator.patch(`/operator/areas/${id}`, { active: false });
  expect((await customer.get('/config')).areas).toEqual([]);
  expect(await customer.attempt('/quotes', delivery())).toBe('outside_area');
});

test('an area may be a centre and a radius, but not an outline that crosses itself', async () => {
  const { operator, stranger } = await startWorld();
  const area = await operator.post('/operator/areas', { name: 'Hà Nội', centre: HANOI, radiusM: 5000 });
  expect(area.polygon).toEqual(circleOutline(HANOI, 5000));
  expect((await stranger.get('/config')).areas).toContainEqual(area);
  const wider = await operator.patch(`/operator/areas/${area.id}`, { centre: HANOI, radiusM: 8000 });
  expect(wider.polygon).toEqual(circleOutline(HANOI, 8000));

  const bowTie = [
    [21, 105],
    [22, 106],
    [22, 105],
    [21, 106],
  ];
  for (const [method, path] of [
    ['POST', '/operator/areas'],
    ['PATCH', `/operator/areas/${area.id}`],
  ]) {
    const refusalOf = async (shape) =>
      (await operator.call(method, path, { name: 'Sample', ...shape })).body.message;
    expect(await refusalOf({ polygon: bowTie })).toMatch(/^polygon: This outline crosses/);
    for (const shape of [
      { centre: HANOI },
      { radiusM: 500 },
      { polygon: area.polygon, centre: HANOI, radiusM: 500 },
    ])
      expect(await refusalOf(shape)).toMatch(/either an outline, or a centre and a radius/);
  }
  expect(await operator.attempt('/operator/areas', { name: 'Nowhere' })).toBe('invalid_input');
});
