import { join } from 'node:path';

import type { Order } from '@errand/core';
import { expect, test } from 'vitest';

import { PHONES } from './support/api';
import { balanceOf, findProduct, signInBoth } from './support/customers';
import { comingSaturday, noteOn, sendGift, shopLink } from './support/gifts';
import { startJourney } from './support/journey';
import { OUTPUT_DIR } from './support/paths';
import { fitsWindow, radio } from './support/screens';

const LONG_NOTE = `${'Mẹ ơi, con ở xa nhưng lúc nào cũng nhớ mẹ. <b>Thương</b> mẹ!\n'.repeat(4)}\n\nCon gái của mẹ, 🎂 và cả nhà ở bên này`;

test('a shop that is sold out says which product, and the sender is refunded and told why', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  const operator = await journey.api.signIn(PHONES.operator);
  const [cake, cookies] = [
    await findProduct(customer, 'birthday cake'),
    await findProduct(customer, 'butter cookies'),
  ];
  const shop = await journey.open({ path: await shopLink(operator, cake), at: null });
  await shop.sees('No orders to prepare');

  const items = [
    { productId: cake.id, qty: 1, note: 'Ghi <i>"Mẹ"</i>' },
    { productId: cookies.id, qty: 2 },
  ];
  const order = await sendGift(customer, { items, deliverAt: new Date(comingSaturday().nine).toISOString() });
  const sender = await journey.open({ as: customer, path: `/order/${order.id}` });
  await shop.sees('“Ghi <i>"Mẹ"</i>”');
  await shop.tap('Sold out');
  await shop.tap('Cancel the order');
  await shop.sees('Choose the product that is sold out.');
  await radio(shop, /Birthday cake/).click();
  await shop.checkScreen('shop-sold-out');
  await shop.tap('Cancel the order');
  await shop.sees('No orders to prepare');

  await sender.sees('The shop has sold out of Birthday cake');
  await sender.checkScreen('shop-sold-out-sender');
  expect(await customer.api.get<Order>(`/orders/${order.id}`)).toMatchObject({ endCause: 'sold_out' });
  expect(await balanceOf(customer)).toBe(2_000_000);
  expect((await findProduct(customer, 'birthday cake')).available).toBe(0);

  await operator.api.post(`/operator/suppliers/${cake.supplierId}/link`);
  await shop.sees('This link no longer works');
});

test('the longest note, with a photo, prints whole on one A6 page, also from a small dark phone', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  const operator = await journey.api.signIn(PHONES.operator);
  const gift = {
    design: 'tet',
    from: 'Nguyễn Thị Ngọc Linh',
    photoId: await customer.api.uploadPhoto(),
  } as const;
  await sendGift(customer, { note: LONG_NOTE, gift });
  const path = await shopLink(operator, await findProduct(customer, 'oolong'));
  const shop = await journey.open({
    path,
    lang: 'vi',
    scheme: 'dark',
    viewport: { width: 320, height: 568 },
  });
  await shop.button('In thiệp').waitFor();
  await fitsWindow(shop);
  await shop.checkScreen('shop-320');
  await shop.tap('In thiệp');
  const code = shop.page.getByRole('img', { name: 'Mã QR mở trang thiệp' });
  const photo = shop.page.getByRole('img', { name: 'Ảnh trên thiệp' });
  await code.waitFor();
  await shop.checkScreen('shop-card-320');
  expect(await noteOn(shop)).toBe(LONG_NOTE);

  const [above, words, below] = await Promise.all(
    [photo, shop.page.getByTestId('gift-note'), code].map((part) => part.boundingBox()),
  );
  expect(words!.y).toBeGreaterThan(above!.y + above!.height);
  expect(words!.y + words!.height).toBeLessThan(below!.y);

  const pdf = await shop.page.pdf({ preferCSSPageSize: true, path: join(OUTPUT_DIR, 'card.pdf') });
  const pagesInMm = [...pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g)].map((box) =>
    box.slice(1).map((points) => Math.round((Number(points) * 25.4) / 72)),
  );
  expect(pagesInMm).toEqual([[105, 148]]);
});
