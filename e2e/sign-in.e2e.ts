import { expect, test } from 'vitest';

import { PHONES } from './support/api';
import { startJourney } from './support/journey';

test('check 1: a fresh install registers with a phone code and lands on Home with no orders and a zero balance', async () => {
  const journey = await startJourney();
  const linh = await journey.open();

  await linh.field('Phone number').fill('12345');
  await linh.tap('Send code');
  await linh.sees('Enter a Vietnamese phone number of 9 to 11 digits.');
  await linh.checkScreen('welcome');

  await linh.field('Phone number').fill('+84 (91) 234-5678');
  await linh.tap('Send code');
  await linh.sees('We sent a six-digit code to 091 234 5678.');
  await linh.checkScreen('code');
  await linh.field('Six-digit code').fill('000000');

  await linh.field('Your name').fill('Nguyễn Thuỳ Linh');
  await linh.checkScreen('name');
  await linh.tap('Get started');
  await linh.sees('What do you need?');

  await linh.openTab('Orders');
  await linh.sees(/No (active )?orders/);
  await linh.openTab('Wallet');
  await linh.sees(/^0\s₫$/);

  await linh.page.reload();
  await linh.sees(/^0\s₫$/);
  const { user } = await journey.api.signIn('0912345678');
  expect(user).toMatchObject({ name: 'Nguyễn Thuỳ Linh', role: 'customer' });
});

test('a signed-out visitor comes back to the page that they wanted, and again after a 401', async () => {
  const journey = await startJourney();
  const visitor = await journey.open({ path: '/wallet' });
  const path = () => new URL(visitor.page.url()).pathname;

  await visitor.signInWithPhone(PHONES.customer);
  await expect.poll(path, { timeout: 10_000 }).toBe('/wallet');

  // An open page might meet the 401 first, and a reload would then wipe its notice.
  await visitor.page.goto('about:blank');
  await journey.advanceClock(91 * 24 * 60 * 60 * 1000);
  await visitor.page.goto('/wallet');
  await visitor.sees('Your session has ended.');
  await visitor.tap(/^Customer/);
  await expect.poll(path, { timeout: 10_000 }).toBe('/wallet');
});

test('Welcome follows the device language at 320 px, and remembers another choice', async () => {
  const journey = await startJourney();
  const visitor = await journey.open({ lang: 'vi', viewport: { width: 320, height: 568 } });

  await visitor.tap('Gửi mã');
  await visitor.sees('Hãy nhập số điện thoại Việt Nam');
  await visitor.checkScreen('welcome-vi-320');
  await visitor.tap('English');
  await visitor.sees('Enter a Vietnamese phone number');

  await visitor.page.reload();
  await visitor.sees('Send code');
  expect(await visitor.page.locator('html').getAttribute('lang')).toBe('en');
});

test('a 401 on a page deep in the stack comes back to that page, and Back leads Home', async () => {
  const journey = await startJourney();
  const account = await journey.api.signIn(PHONES.customer);
  const { id } = await account.api.order();
  const customer = await journey.open({ as: account, path: '/orders' });
  const path = () => new URL(customer.page.url()).pathname;
  await customer.tap(/Tân Định|Mẹ/);
  await expect.poll(path, { timeout: 10_000 }).toContain(id);

  await account.api.post('/auth/sign-out');
  await customer.tap(/^Customer/);
  await expect.poll(path, { timeout: 10_000 }).toContain(id);
  await customer.tap('Back');
  await customer.sees('What do you need?');
});

test("a new device takes the account's language, unless another was chosen on Welcome", async () => {
  const journey = await startJourney();
  const { api } = await journey.api.signIn('0912345678');
  await api.send('PATCH', '/me', { lang: 'vi' });
  const linh = await journey.open({ path: '/profile' });
  await linh.signInWithPhone('0912345678');
  await linh.sees('Địa chỉ đã lưu');

  await linh.tap('Đăng xuất');
  await linh.page.getByRole('dialog').getByRole('button', { name: 'Đăng xuất' }).click();
  await linh.button('Gửi mã').waitFor();
  await linh.tap('English');
  await linh.signInWithPhone('0912345678');
  await linh.sees('What do you need?');
  await expect.poll(() => api.get('/me')).toMatchObject({ lang: 'en' });
});
