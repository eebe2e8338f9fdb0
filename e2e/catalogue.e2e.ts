import { TIMINGS } from '@errand/core';
import { expect, test } from 'vitest';

import { PHONES, PLACES } from './support/api';
import { findProduct } from './support/customers';
import { comingSaturday } from './support/gifts';
import { startJourney } from './support/journey';
import { dong, fitsWindow, sheet } from './support/screens';

const SEARCH = 'Search gifts and goods';

const tiles = (p) => () =>
  p.page
    .getByRole('link')
    .evaluateAll((links) => links.map((link) => link.innerText.trim().split('\n')[0]).sort());

test('check 10: "tea" with the tag "gift" lists only giftable teas, and nonsense shows the empty state', async () => {
  const journey = await startJourney();
  const p = await journey.open({ as: await journey.api.signIn(PHONES.customer) });
  await p.field(SEARCH).fill('tea');
  await p.field(SEARCH).press('Enter');
  const giftable = ['Bat Trang tea set', 'Chamomile tea', 'Da Lat oolong tea', 'West Lake lotus tea'];
  await expect.poll(tiles(p)).toEqual([...giftable, 'Bubble milk tea'].sort());

  await p.tap('Gift');
  await expect.poll(tiles(p)).toEqual(giftable);
  expect(await p.page.getByRole('link', { name: 'Chamomile tea' }).innerText()).toMatch(
    /120,000\s₫\s+Trà & Cà phê Mây Ngàn/,
  );
  await p.checkScreen('search-results');
  await p.page.reload();
  await expect.poll(tiles(p)).toEqual(giftable);

  await p.field(SEARCH).fill('xqzzy');
  await p.sees('No items match');
  expect(await tiles(p)()).toEqual([]);
  await p.checkScreen('search-empty');
});

test('Home shows the services and active orders, and suggests products while typing', async () => {
  const journey = await startJourney();
  const customer = await journey.api.signIn(PHONES.customer);
  const p = await journey.open({ as: customer });
  for (const service of ['Send a gift', 'Buy for me', 'Shop', 'Deliver', 'Collect cash'])
    await p.button(service).waitFor();
  await p.sees('Da Lat oolong tea');
  await p.checkScreen('home');

  const courier = await journey.api.signIn(PHONES.courier);
  await courier.api.accept(await customer.api.order());
  await p
    .button(/Parcel for Mẹ.*Courier accepted/)
    .first()
    .waitFor();
  await p.checkScreen('home-active-order');

  await p.field(SEARCH).fill('tra da lat');
  await p.stopsSeeing('Birthday cake');
  await p.button(/^Da Lat oolong tea/).waitFor();
  await p.checkScreen('home-suggestions');
  await p.tap(/^Da Lat oolong tea/);
  await p.sees('Lâm Đồng');
  await p.sees('40 in stock');
  await p.tap('One more Da Lat oolong tea');
  await p.sees(dong(500_000));
  await p.checkScreen('product');
  await p.tap('Photo 2');
  await expect
    .poll(async () =>
      Math.round((await p.page.getByRole('img', { name: 'Da Lat oolong tea' }).last().boundingBox()).x),
    )
    .toBe(16);
  await p.tap('Add to order');
  await p.sees('2 items');
});

test('in Vietnamese, a tag chip reads in Vietnamese and finds its products', async () => {
  const journey = await startJourney();
  const p = await journey.open({ as: await journey.api.signIn(PHONES.customer), lang: 'vi' });
  await p.sees('Trà Đà Lạt');
  await p.checkScreen('home-vi');
  await p.tap('Cà phê');
  await expect
    .poll(tiles(p))
    .toEqual(['Cà phê hạt Buôn Ma Thuột', 'Cà phê phin nóng', 'Cà phê rang mộc Cầu Đất']);
  expect(await p.button('Cà phê').getAttribute('aria-pressed')).toBe('true');
});

test('outside the area Home shows the banner and can still be browsed, and an unknown location blocks nothing', async () => {
  const journey = await startJourney();
  const customer = await journey.api.signIn(PHONES.customer);
  const away = await journey.open({ as: customer, at: PLACES.hanoi });
  await away.sees('Delivery not yet available here');
  await away.sees('Da Lat oolong tea');
  await away.checkScreen('home-outside');
  await away.tap('Demo: stand in the city centre');
  await away.stopsSeeing('Delivery not yet available here');
  await away.tap('Use my real location');
  await away.sees('Delivery not yet available here');

  const operator = await journey.api.signIn(PHONES.operator);
  await operator.api.post('/operator/areas', { name: 'Hà Nội', centre: PLACES.hanoi, radiusM: 5000 });
  await away.openTab('Orders');
  await away.openTab('Home');
  await away.stopsSeeing('Delivery not yet available here');

  const unknown = await journey.open({ as: customer, at: null });
  await unknown.sees('Da Lat oolong tea');
  expect(await unknown.text('Delivery not yet available here').count()).toBe(0);
});

test('a shared product link opens that product, also through sign-in, until it is withdrawn', async () => {
  const journey = await startJourney();
  const customer = await journey.api.signIn(PHONES.customer);
  const product = await findProduct(customer, 'cuddly bear');
  const p = await journey.open({ as: customer, path: `/product/${product.id}` });
  await p.page.evaluate('void (navigator.share = async (data) => { window.shared = data.text; })');
  await p.tap('Share');
  const [words, link] = (await p.page.evaluate<string>('window.shared')).split('\n');
  expect(words).toBe(`Cuddly bear from ${product.supplier.name}, ${dong(220_000)} on Errand`);
  expect(link).toBe(`${journey.url}/product/${product.id}`);

  const friend = await journey.open({ path: link });
  await friend.signInWithPhone('0912345678');
  await friend.field('Your name').fill('Thảo');
  await friend.tap('Get started');
  await friend.sees('Cuddly bear');
  await friend.tap('Gift this');
  await friend.sees('Receiver and note');

  const operator = await journey.api.signIn(PHONES.operator);
  await operator.api.send('PATCH', `/operator/suppliers/${product.supplierId}`, { suspended: true });
  await p.page.reload();
  await p.sees('This product is no longer on sale');
  await p.checkScreen('product-withdrawn');
});

test('a product that is sold out or not giftable does not offer what cannot be done', async () => {
  const journey = await startJourney();
  const customer = await journey.api.signIn(PHONES.customer);
  const p = await journey.open({
    as: customer,
    path: `/product/${(await findProduct(customer, 'avocados')).id}`,
  });
  expect(await p.button('Sold out').isDisabled()).toBe(true);

  await p.page.goto(`/product/${(await findProduct(customer, 'steak')).id}`);
  await p.button('Add to order').waitFor();
  expect(await p.button('Gift this').count()).toBe(0);

  await p.page.goto(`/product/${(await findProduct(customer, 'notebook')).id}`);
  await p.tap(/^One more/);
  await p.tap(/^One more/);
  expect(await p.button(/^One more/).isDisabled()).toBe(true);
});

test('a basket holds three shops, and it and Home say when stock, a price or a supplier changes', async () => {
  const journey = await startJourney();
  const customer = await journey.api.signIn(PHONES.customer);
  const { api } = await journey.api.signIn(PHONES.operator);
  const [tea, cake, bear] = await Promise.all(
    ['oolong', 'birthday cake', 'cuddly bear'].map((words) => findProduct(customer, words)),
  );
  const p = await journey.open({ as: customer });
  await p.tap('Send a gift');
  for (const name of ['Da Lat oolong tea', 'Happy day bouquet', 'Birthday cake', 'Cuddly bear'])
    await p.tap(`Add ${name}`);
  await p.checkScreen('basket-fourth-shop');
  await p.tap(/^Tiệm hoa Nắng Sớm/);
  await p.tap('One more Birthday cake');
  await p.sees('4 items · 3 shops');
  await p.tap('Back');

  await api.send('PATCH', `/operator/products/${tea.id}`, { price: 260_000 });
  await api.send('PATCH', `/operator/products/${cake.id}`, { stock: 1 });
  await api.send('PATCH', `/operator/suppliers/${cake.supplierId}`, { name: 'Lò Gạch Mới' });
  await api.send('PATCH', `/operator/suppliers/${bear.supplierId}`, { suspended: true });
  await p.openTab('Orders');
  await p.openTab('Home');
  await p.sees('Cuddly bear: No longer on sale');
  await p.page.getByRole('link', { name: /Cuddly bear/ }).waitFor({ state: 'detached' });
  await p.checkScreen('home-basket-changed');

  await p.tap('Check the basket');
  await p.tap('Continue');
  const basket = sheet(p, 'Your basket');
  await basket.getByRole('group', { name: 'Lò Gạch Mới' }).getByText('Only 1 left').waitFor();
  await basket.getByText(`The price has changed from ${dong(250_000)} to ${dong(260_000)}`).waitFor();
  expect(await basket.getByRole('button', { name: 'One more Birthday cake' }).isDisabled()).toBe(true);
  await p.checkScreen('basket-changed');
  await p.tap('Keep only what is in stock');
  await basket.getByText(dong(580_000)).waitFor();
  await basket.getByRole('button', { name: 'Continue' }).click();
  await p.sees('Receiver and note');
});

test('the card starts on the occasion that was browsed, and a product says how soon it can arrive', async () => {
  const journey = await startJourney();
  const customer = await journey.api.signIn(PHONES.customer);
  const { api } = await journey.api.signIn(PHONES.operator);
  const { day, nine } = comingSaturday();
  const closedDates = Array.from({ length: 12 }, (_, back) =>
    new Date(nine - (back + 1) * TIMINGS.dayMs).toISOString().slice(0, 10),
  );
  const { supplierId } = await findProduct(customer, 'fruit basket');
  await api.send('PATCH', `/operator/suppliers/${supplierId}`, {
    hours: { sat: [['08:30', '20:00']] },
    closedDates,
  });
  const p = await journey.open({ as: customer });
  await p.tap('Tết');
  await p.page.getByRole('link', { name: /Orchard fruit basket/ }).click();
  await p.sees(`${day}, 09:00–10:00`);
  await p.checkScreen('product-closed');
  await p.tap('Gift this');
  await p.page.getByRole('button', { name: 'Tết', pressed: true }).waitFor();
});

test.each([
  ['narrow', { width: 320, height: 568 }],
  ['wide', { width: 1280, height: 800 }],
])("a customer's screens fit a %s window", async (size, viewport) => {
  const journey = await startJourney();
  const customer = await journey.api.signIn(PHONES.customer);
  await customer.api.post(`/orders/${(await customer.api.order()).id}/cancel`);
  await customer.api.order({ paymentMethod: 'wallet' });
  const p = await journey.open({ as: customer, lang: 'vi', viewport });
  const screens = {
    home: ['/', 'Trà Đà Lạt'],
    search: ['/search', 'Trà Đà Lạt'],
    product: [`/product/${(await findProduct(customer, 'oolong')).id}`, 'Thêm vào đơn'],
    orders: ['/orders', 'Đã huỷ'],
    wallet: ['/wallet', '+2.000.000'],
    profile: ['/profile', 'Công ty'],
  };
  for (const [name, [path, words]] of Object.entries(screens)) {
    await p.page.goto(path);
    await p.sees(words);
    await fitsWindow(p);
    await p.screenshot(`${size}-${name}`);
  }
});
