import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { LIMITS } from '@errand/core';
import { sql } from 'kysely';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { openSqlite } from '../db/sqlite';
import { newInstallation } from '../testing/production';
import { receiptPhoto } from '../testing/receiptPhoto';
import { purchase } from '../testing/requests';
import { startWorld } from '../testing/world';

const plain = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

test("a delivered order with two of a real camera's photos is stored in 150 KB, at a size that keeps a receipt's print", async () => {
  const db = await openSqlite(':memory:');
  const world = await startWorld({ db });
  const [customer, courier, photo] = [
    await world.customer(1_000_000),
    await world.courier(),
    await receiptPhoto(),
  ];
  courier.photo = async () => (await courier.upload(photo)).body.id;
  const used = sql<{ bytes: number }>`select sum(pgsize - unused) as bytes from dbstat`;
  const storedBytes = async () => (await used.execute(db.read)).rows[0].bytes;

  const before = await storedBytes();
  const job = await courier.ride(await customer.placeAndPay(purchase()), 'delivered', {
    goodsActual: 190_000,
  });
  expect((await storedBytes()) - before).toBeLessThan(150_000);
  const { raw } = await customer.call('GET', job.stops[0].photo.replace('/api', ''));
  expect((await sharp(raw).metadata()).height).toBeGreaterThanOrEqual(1120);
}, 60_000);

test.each([{}, { palette: true }])('a cut-out PNG (%o) stays cut out', async (options) => {
  const { operator } = await startWorld();
  const cutOut = plain(40, 40).ensureAlpha().extend({ left: 40, background: '#0000' }).png(options);
  const { id } = (await operator.upload(await cutOut.toBuffer())).body;
  const alpha = await sharp((await operator.call('GET', `/photos/${id}`)).raw)
    .extractChannel('alpha')
    .raw()
    .toBuffer();
  expect([alpha[0], alpha[79]]).toEqual([0, 255]);
});

test('a photo that is too large is always 413, and senders who give up hold no one else up', async () => {
  const world = await startWorld();
  const { token } = await world.customer();
  const url = `${await world.server.listen({ host: '127.0.0.1', port: 0 })}/api/photos`;
  const headers = { authorization: `Bearer ${token}` };
  const jpeg = await plain(8, 8).jpeg().toBuffer();
  function upload(bytes: number) {
    const body = new FormData();
    body.set('file', new Blob([Buffer.concat([jpeg], bytes)]), 'photo.jpg');
    return fetch(url, { method: 'POST', headers, body }).then(({ status }) => status);
  }
  for (let count = 0; count < 20; count++) expect(await upload(12_000_000 + count * 4099)).toBe(413);

  const arrived = vi.fn();
  world.server.server.on('request', arrived);
  const quitters = Array.from({ length: 8 }, () =>
    request(url, {
      method: 'POST',
      headers: { ...headers, 'content-type': 'multipart/form-data; boundary=b' },
    }).on('error', () => undefined),
  );
  const start = Buffer.from('--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
  const drained = quitters.map((quitter) => {
    quitter.write(Buffer.concat([start], 2 * LIMITS.photoBytes));
    return once(quitter, 'drain').catch(() => undefined);
  });
  await vi.waitFor(() => expect(arrived).toHaveBeenCalledTimes(8), 20_000);
  await Promise.race(drained);
  for (const quitter of quitters) quitter.destroy();
  expect(await upload(LIMITS.photoBytes)).toBe(200);
}, 60_000);

test.runIf(process.platform === 'linux')(
  '20 photos at the limits, all at once, stay under 600 MB',
  async () => {
    const server = await (await newInstallation()).serve();
    const customer = await server.signIn('an@example.com');
    // A progressive JPEG is held whole while it is decoded.
    const jpeg = await plain(8000, 6000).jpeg({ progressive: true }).toBuffer();
    const padded = Buffer.concat([jpeg], LIMITS.photoBytes);
    const replies = await Promise.all(Array.from({ length: 20 }, () => customer.upload(padded)));
    expect(replies.map(({ status }) => status)).toEqual(Array(20).fill(200));
    const pid = /"pid":(\d+)/.exec(server.output())![1];
    const peakKb = Number(/VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))![1]);
    expect(peakKb).toBeLessThan(600_000 / 1.024);
  },
  180_000,
);
