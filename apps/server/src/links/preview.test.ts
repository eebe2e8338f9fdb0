import { resolve } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { DROPOFF, delivery, gift } from '../testing/requests';
import { startWorld } from '../testing/world';

// The export copies this folder as it is, page and previews included.
const webDir = resolve(import.meta.dirname, '../../../mobile/public');

async function scene() {
  const world = await startWorld({}, { webDir });
  const customer = await world.customer(2_000_000);
  const pageOf = async (url: string, headers: object = {}) =>
    (
      await world.server.inject({
        url: new URL(url).pathname,
        headers: { 'accept-language': 'en', ...headers },
      })
    ).body;
  return { world, customer, pageOf, product: await world.product() };
}

test('the first bytes say what is coming and when, and at no stage hold a name, note, place or product', async () => {
  const { world, customer, pageOf, product } = await scene();
  const order = await customer.placeAndPay(
    gift(product, {
      stops: [],
      note: '<b>Secret wish</b>',
      gift: { from: 'Linh', to: 'Mẹ', askAddress: true },
    }),
  );
  const pages = [await pageOf(order.linkUrl)];
  const deliverAt = '2027-01-09T02:00:00.000Z';
  await world.stranger.post(`${new URL(order.linkUrl).pathname}/address`, { stop: DROPOFF, deliverAt });
  pages.push(await pageOf(order.linkUrl), await pageOf(order.linkUrl, { 'accept-language': '' }));
  await world.wait(Date.parse(deliverAt) - world.now());
  await (await world.courier()).ride(await customer.order(order), 'delivered');
  pages.push(await pageOf(order.linkUrl));

  expect(pages.map((page) => /<h1>(.*)<\/h1><p>(.*)<\/p>/.exec(page)?.slice(1))).toEqual([
    ['There is a gift for you', 'Say where and when to bring it.'],
    ['A gift is coming for you', 'Sat 9 Jan, 09:00–10:00 (Vietnam time)'],
    ['Có món quà đang đến với bạn', 'Thứ 7, 09/01, 09:00–10:00 (giờ Việt Nam)'],
    ['Your gift has arrived', ''],
  ]);
  expect(pages.join()).not.toMatch(/Linh|Mẹ|Secret|Lầu 3|Trà sen|Sample/);
});

test('a preview has a title and a picture of the size that it states; a dead link has neither', async () => {
  const { world, customer, pageOf, product } = await scene();
  const present = await customer.placeAndPay(gift(product));
  const parcel = await customer.post(`/orders/${(await customer.place(delivery())).id}/link`);
  for (const [url, title] of [
    [present.linkUrl, 'There is a gift for you'],
    [parcel.url, 'Follow your courier'],
  ]) {
    const page = await pageOf(url);
    expect(page).toContain(`<meta property="og:title" content="${title}">`);
    const picture = await world.server.inject(new URL(/og:image" content="(.*?)"/.exec(page)![1]!).pathname);
    expect(await sharp(picture.rawPayload).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1200,
      height: 630,
    });
  }
  expect(await pageOf(present.linkUrl, { host: 'a"><script>$&' })).toContain(
    'a&quot;&gt;&lt;script&gt;$&amp;',
  );

  await customer.must('DELETE', `/orders/${present.id}/link`);
  const dead = await pageOf(present.linkUrl);
  expect(dead).toContain('<div id="root">');
  expect(dead).not.toMatch(/og:|first-words/);
});

test('a link searches the map only while its gift waits for an address', async () => {
  const { world, customer, product } = await scene();
  const order = await customer.placeAndPay(gift(product, { stops: [], gift: { askAddress: true } }));
  const page = new URL(order.linkUrl).pathname;
  for (const query of ['/places?q=ben+thanh', '/places/reverse?at=10.7725,106.698'])
    expect(await world.stranger.get(page + query)).toEqual(await customer.get(query));
  await world.stranger.post(`${page}/decline`);
  expect((await world.stranger.call('GET', `${page}/places?q=ben`)).status).toBe(409);
});
