import { TIMINGS, type Order } from '@errand/core';
import { expect, test } from 'vitest';

import { PHONES, RECEIVER } from './support/api';
import { findProduct, ordersOf, signInBoth } from './support/customers';
import { comingSaturday, noteOn, shopLink } from './support/gifts';
import { startJourney } from './support/journey';
import { rideTo } from './support/rides';
import { choosePlace, dong, radio, sheet } from './support/screens';
import { goTo, headline } from './support/tracking';
import { enterReceiver, FIND_COURIER, trackedOrder } from './support/wizard';

const NOTE = 'Chúc mừng sinh nhật mẹ!\nĐể dành con một miếng bánh nhé.';
const LOS_ANGELES = { at: { lat: 34.0522, lng: -118.2437 }, timezoneId: 'America/Los_Angeles' };

test('from Los Angeles, flowers and a cake reach a mother on Saturday at nine, with a printed card', async () => {
  const journey = await startJourney();
  const [operator, courier] = [
    await journey.api.signIn(PHONES.operator),
    await journey.api.signIn(PHONES.courier),
  ];
  const [bouquet, cake] = [
    await findProduct(operator, 'happy day bouquet'),
    await findProduct(operator, 'birthday cake'),
  ];
  const hours = Object.fromEntries(
    ['mon', 'tue', 'wed', 'thu', 'fri', 'sat'].map((name) => [name, [['07:30', '20:00']]]),
  );
  await operator.api.send('PATCH', `/operator/suppliers/${cake.supplierId}`, { hours, prepMinutes: 60 });
  const { day, nine } = comingSaturday();
  const window = `${day}, 09:00–10:00 (Vietnam time)`;

  const linh = await journey.open(LOS_ANGELES);
  await linh.tap('Use e-mail instead');
  await linh.field('E-mail address').fill('linh@example.com');
  await linh.tap('Send code');
  await linh.field('Six-digit code').fill('000000');
  await linh.field('Your name').fill('Linh');
  await linh.tap('Get started');
  await linh.sees('Delivery not yet available here');
  await linh.checkScreen('afar-banner');
  await linh.tap('Send to Ho Chi Minh City');
  await linh.sees('Ordering in Ho Chi Minh City');

  await linh.tap('Send a gift');
  await linh.tap('Add Happy day bouquet');
  await linh.tap('Add Birthday cake');
  await linh.checkScreen('afar-picker');
  await linh.tap(/2 items · 2 shops/);
  await linh.tap('Add an instruction for Birthday cake');
  await linh.field('Instruction for the shop: Birthday cake').fill('Ghi "Mẹ 60"');
  await linh.checkScreen('afar-basket');
  await sheet(linh, 'Your basket').getByRole('button', { name: 'Continue' }).click();
  await enterReceiver(linh);
  await linh.tap(day);
  await linh.sees(/is open 07:30–20:00.*needs 1 hour.*Times are Vietnam's/);
  expect(await linh.button('08:30').isDisabled()).toBe(true);
  await linh.checkScreen('afar-when');
  await linh.field('Note (optional)').fill(NOTE);
  await linh.tap('Use a sample photo');
  await linh.page.getByRole('img', { name: 'Photo on the card', exact: true }).scrollIntoViewIfNeeded();
  await linh.checkScreen('afar-card');
  await linh.tap('Review');

  await linh.sees(window);
  await linh.tap('Add a phone number');
  await linh.field('Your phone number').fill('+1 415 555 0123');
  await linh.tap('Save');
  await linh.sees('please pay ahead');
  await radio(linh, /^Bank transfer/).click();
  await linh.checkScreen('afar-review');
  await linh.tap(FIND_COURIER);
  const memo = await linh.text(/^ERR\w{8}$/).innerText();
  const [unpaid] = (await operator.api.get<{ items: Order[] }>('/operator/orders')).items;
  await journey.api.withToken('sandbox').post('/bank/transfers', { id: 'FT1', amount: unpaid!.total, memo });
  await headline(linh, window);
  await linh.checkScreen('afar-scheduled');
  await goTo(linh, '/');
  await linh.sees('Coming up');
  await linh.checkScreen('afar-home');
  await linh.tap(/^Gift for Mẹ/);

  const shop = await journey.open({ path: await shopLink(operator, cake), at: null });
  await shop.sees('“Ghi "Mẹ 60"”');
  expect(await shop.page.locator('body').innerText()).not.toMatch(/bouquet|Linh|Tân Định|0142/);
  await shop.tap('Ready');
  await shop.sees('Marked ready');
  await shop.page.goto(await shopLink(operator, bouquet));
  await shop.sees(/Happy day bouquet/);
  expect(await shop.page.locator('body').innerText()).not.toMatch(/cake|Tân Định|0142/);
  await shop.checkScreen('afar-florist');
  const printed = shop.page.waitForResponse(/\/card$/);
  await shop.tap('Print the card');
  const { url } = (await (await printed).json()) as { url: string };
  await shop.page.evaluate('void (window.print = () => (window.printed = true))');
  await shop.tap('Print');
  expect([await shop.page.evaluate('window.printed'), await noteOn(shop)]).toEqual([true, NOTE]);
  await shop.checkScreen('afar-printed');

  await journey.advanceClock(nine - Date.now() - 15 * 60_000);
  const accepted = await courier.api.accept(unpaid!);
  await rideTo(courier, accepted, 'delivering');
  await journey.advanceClock(25 * 60_000);
  const deliveredAt = Date.parse((await rideTo(courier, accepted, 'delivered')).stops.at(-1)!.doneAt!);
  expect(deliveredAt - nine).toSatisfy((late: number) => late >= 0 && late < TIMINGS.windowMs);
  await shop.tap('See your orders');
  await shop.sees(dong(350_000));

  const mother = await journey.open({ path: url, lang: 'vi', at: null });
  await mother.tap('Mở hộp quà');
  await mother.page.getByRole('img', { name: 'Ảnh trên thiệp' }).waitFor();
  expect(await noteOn(mother)).toBe(NOTE);
  await mother.tap('Gửi lời cảm ơn');
  await mother.page.getByRole('textbox').fill('Cảm ơn con gái. Hoa đẹp lắm!');
  await mother.page.getByRole('dialog').getByRole('button', { name: /^Gửi/ }).click();
  await linh.sees('Cảm ơn con gái. Hoa đẹp lắm!');
  await mother.checkScreen('afar-mother');
  await linh.checkScreen('afar-thanked');
});

test('her own gift is fetched like a parcel, and comes with its card and a link by SMS', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const p = await journey.open({ as: customer });
  await p.tap('Send a gift');
  await p.tap(/^My own gift/);
  await p.field('Weight').fill('500g');
  await p.checkScreen('own-gift-package');
  await p.tap('Continue');
  await choosePlace(p, 'Pick up where?', 'Chợ Bến Thành');
  await enterReceiver(p);
  await p.field('Note (optional)').fill(NOTE);
  await p.page.getByRole('switch', { name: 'Text them the link' }).click();
  await p.tap('Review');
  await p.checkScreen('own-gift-review');
  await p.tap(FIND_COURIER);
  const order = await trackedOrder(p, customer);
  expect(order).toMatchObject({ type: 'gift', items: [], package: { weightKg: 0.5 }, total: order.fee });

  await rideTo(courier, await courier.api.accept(order), 'delivered');
  const texted = async () => {
    const { items } = await journey.api.get<{ items: { to: string; text: string }[] }>('/test/messages');
    return items
      .find(({ to }) => to.endsWith(RECEIVER.contactPhone.slice(1)))
      ?.text.match(/\/track\/[\w-]+/)?.[0];
  };
  await expect.poll(texted).toBeDefined();
  const receiver = await journey.open({ path: await texted(), at: null });
  await receiver.tap('Open your gift');
  expect(await noteOn(receiver)).toBe(NOTE);
  await receiver.checkScreen('own-gift-open');
});

test('"Let them choose" is paid up to the farthest fee, and hands the sender a link', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  const p = await journey.open({ as: customer });
  await p.tap('Send a gift');
  await p.tap('Add Birthday cake');
  await p.tap('Continue');
  await p.tap('Let them choose');
  await p.field('Who is it for? (optional)').fill('Mai');
  await p.checkScreen('choose-stops');
  await p.tap('Review');
  await p.checkScreen('choose-review');
  await p.tap(/up to/);
  await p.page.waitForURL(/\/order\/(?!new)/);
  await p.button(/link/).first().waitFor();
  await p.checkScreen('choose-waiting');
  expect(await ordersOf(customer)).toMatchObject([
    { status: 'scheduled', gift: { askAddress: true, to: 'Mai' } },
  ]);
});
