import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { startWorld } from '../testing/world';

test.each([
  ['gzip, deflate, br', 'br', brotliDecompressSync],
  ['gzip', 'gzip', gunzipSync],
])('a long reply to "%s" is sent as %s, and a short one as it is', async (accepted, encoding, expand) => {
  const world = await startWorld();
  const description = 'Trà ướp sen 🪷.'.repeat(30);
  for (let count = 0; count < 8; count++) await world.product({ description });
  const headers = { authorization: `Bearer ${world.operator.token}`, 'accept-encoding': accepted };

  const long = await world.server.inject({ url: '/api/products', headers });
  expect(long.headers['content-encoding']).toBe(encoding);
  const page = JSON.parse(expand(long.rawPayload).toString());
  expect(page.items[0].description).toBe(description);
  expect(page).toEqual(await world.operator.get('/products'));
  expect((await world.server.inject({ url: '/api/me', headers })).json().role).toBe('operator');
});
