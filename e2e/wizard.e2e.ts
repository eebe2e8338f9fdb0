import type { Order } from '@errand/core';
import { expect, test } from 'vitest';

import { PLACES, type Account } from './support/api';
import { balanceOf, ordersOf, signInBoth } from './support/customers';
import { startJourney } from './support/journey';
import type { Person } from './support/person';
import { rideTo } from './support/rides';
import { choosePlace, radio, searchPlace } from './support/screens';
import {
  countTaps,
  enterReceiver,
  FIND_COURIER,
  reviewDelivery,
  startDelivery,
  TEA,
  trackedOrder,
} from './support/wizard';

async function deliver(person: Person, courier: Account, order: Order, amounts = {}) {
  await rideTo(courier, await courier.api.accept(order), 'delivered', amounts);
  await radio(person, /5 stars/).waitFor();
}

test('check 2: with 10 active orders, Find courier shows the limit and creates nothing', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  for (let count = 0; count < 10; count++) await customer.api.order();
  const p = await journey.open({ as: customer });
  await reviewDelivery(p);
  await p.tap(FIND_COURIER);
  await p.sees('Limit of 10 active orders reached');
  expect(await ordersOf(customer)).toHaveLength(10);
  await p.checkScreen('wizard-limit');
  await p.tap('See my orders');
  await p.page.waitForURL('/orders');
  expect(await p.text('Waiting for connection').count()).toBe(0);
});

test('check 3: a drop-off outside the service area disables Find courier and shows the area message', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  const { placeName, ...at } = PLACES.hanoi;
  await customer.api.post('/me/addresses', { label: 'Bà ngoại', text: placeName, ...at });
  const p = await journey.open({ as: customer });
  await startDelivery(p);
  await choosePlace(p, 'Pick up where?', 'Chợ Bến Thành');
  await p.tap(/Bà ngoại/);
  await p.field("Receiver's name").fill('Bà');
  await p.field("Receiver's phone").fill('0905550142');
  await p.tap('Review');
  await p.sees('Hồ Hoàn Kiếm is outside the service area.');
  await p.sees('Delivery not yet available here');
  expect(await p.button(FIND_COURIER).isDisabled()).toBe(true);
  await p.checkScreen('wizard-outside');

  await p.tap('Change the stops');
  await p.tap('Another place');
  await searchPlace(p, 'Chợ Tân Định');
  await p.tap('Review');
  await p.tap(FIND_COURIER);
  expect((await trackedOrder(p, customer)).stops[1]).toMatchObject({ contactName: 'Bà' });
});

test('check 4: a delivery of 5.4 km, size M, shows a fee of 35,000 on Review', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  const p = await journey.open({ as: customer });
  await reviewDelivery(p, 'Hồ Con Rùa', 'Đại học Bách Khoa');
  const feeLine = p.text(/^Delivery fee · (about )?5\.4\skm/).locator('../..');
  expect(await feeLine.innerText()).toMatch(/km\s+35,000\s₫\s+15,000\s₫ base \+ 20,000\s₫ distance$/);
  await p.button(/^Find courier · 35,000/).waitFor();

  await p.tap(/Size M · 1\.5 kg/);
  await radio(p, /Large/).click();
  await p.tap('Continue');
  await p.tap('Review');
  await p.sees(/10,000\s₫ large package/);
  await p.tap(/^Find courier · 45,000/);
  expect(await trackedOrder(p, customer)).toMatchObject({ fee: 45_000, package: { size: 'L' } });
});

test('a delivery goes from Home to delivered, with a photo, a pin and a double tap, and is ordered again in 2 taps', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const p = await journey.open({ as: customer });
  await p.tap('Deliver');
  await p.tap('Continue');
  await p.sees('Enter a weight over 0 and up to 30 kg.');
  await p.field('Weight').fill('1,5');
  await p.tap('Use a sample photo');
  await p.button('Remove photo').waitFor();
  await p.checkScreen('wizard-package');
  await p.tap('Continue');

  await p.tap('Review');
  await p.sees('Choose this place to go on.');
  await p.checkScreen('wizard-stops-empty');
  await p.tap('Pick up where?');
  await p.checkScreen('wizard-place-sheet');
  await p.tap(/Choose on the map$/);
  await expect.poll(() => p.field('Address').inputValue()).toContain('Bến Thành');
  await p.checkScreen('wizard-pin');
  await p.tap('Use this place');
  await enterReceiver(p);
  await p.field('Directions (optional)').fill('Hẻm 12, lầu 3');
  await p.checkScreen('wizard-stops');
  await p.tap('Review');
  await radio(p, /Cash/).click();
  await p.sees('The sender pays at the pick-up');
  await p.checkScreen('wizard-review-delivery');
  await p.button(FIND_COURIER).evaluate((button) => [button.click(), button.click()]);
  const order = await trackedOrder(p, customer);
  expect(await ordersOf(customer)).toHaveLength(1);
  expect(order).toMatchObject({
    paymentMethod: 'cash',
    package: { weightKg: 1.5, photoId: expect.any(String) },
  });
  expect(order.stops[1]).toMatchObject({ contactPhone: '+84905550142', directions: 'Hẻm 12, lầu 3' });
  await deliver(p, courier, order);

  // The wizard has left the history too.
  await p.page.goBack();
  await p.openTab('Orders');
  const taps = await countTaps(p);
  await p.tap('Order again');
  await p.tap(FIND_COURIER);
  const repeat = await trackedOrder(p, customer);
  expect(await taps()).toBe(2);
  expect(repeat.id).not.toBe(order.id);
  expect(repeat).toMatchObject({ status: 'searching', total: order.total, paymentMethod: 'cash' });
});

test('a purchase goes from Home to delivered, and says how far its cost may rise', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const p = await journey.open({ as: customer });
  await p.tap('Buy for me');
  await p.tap('Continue');
  await p.sees('List at least one thing to buy.');
  for (const [index, text] of ['Bánh mì thịt', 'Nhầm', 'Cà phê sữa đá'].entries()) {
    await p.field(`Item ${index + 1}`).fill(text);
    await p.tap('Add another item');
  }
  await p.tap('Remove Item 2');
  await p.tap('One more Item 2');
  await p.field('Estimated cost of the goods').fill('1.500.000');
  await p.sees(/may spend up to 1,800,000\s₫ without asking/);
  await p.sees('You can pay for this order by wallet, card or transfer.');
  await p.checkScreen('wizard-list');
  await p.tap('Continue');
  await choosePlace(p, 'Which store?', 'Chợ Bến Thành');
  await p.tap(/Nhà/);
  await p.tap('Review');

  await radio(p, /Cash/).click();
  await p.sees(/With cash, the estimate can be at most 1,000,000/);
  await p.tap('Change the items');
  await p.field('Estimated cost of the goods').fill('200 000 ₫');
  await p.tap('Continue');
  await p.tap('Review');
  await radio(p, /Wallet/).click();
  await p.sees(/Up to 260,000\s₫ without asking you/);
  await p.checkScreen('wizard-review-purchase');
  await p.tap(/^Find courier · 220,000/);
  const order = await trackedOrder(p, customer);
  expect(order.items).toMatchObject([
    { text: 'Bánh mì thịt', qty: 1 },
    { text: 'Cà phê sữa đá', qty: 2 },
  ]);
  await deliver(p, courier, order, { goodsActual: 180_000 });
  expect(await balanceOf(customer)).toBe(2_000_000 - 200_000);
});

test('a shop order goes from Home to delivered on a tablet', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const p = await journey.open({ as: customer, viewport: { width: 1024, height: 1200 } });
  await p.tap('Shop');
  await p.tap(`Add ${TEA}`);
  await p.tap(`One more ${TEA}`);
  await p.checkScreen('wizard-shop-tablet');
  await p.field('Search goods').fill('chamomile');
  await p.tap('Add Chamomile tea');
  await p.tap(/^3 items/);
  await p.checkScreen('wizard-basket');
  await p.tap('Close');
  await p.tap('Continue');
  await p.tap(/Use my current location$/);
  await p.button(/^Deliver where\? .*Chợ Bến Thành/).waitFor();
  await p.tap('Review');
  await radio(p, /Cash/).click();
  await p.sees('Goods total');
  await p.checkScreen('wizard-review-tablet');
  await p.tap(FIND_COURIER);
  const order = await trackedOrder(p, customer);
  expect(order).toMatchObject({ type: 'shop', goodsEstimate: 620_000 });
  expect(order.stops[1]).toMatchObject({ lat: PLACES.benThanh.lat, contactPhone: '+84900000004' });
  await deliver(p, courier, order);
});

test('a cash collection goes from Home to delivered at 320 px, by search alone when location is denied', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const p = await journey.open({ as: customer, at: null, viewport: { width: 320, height: 568 } });
  await p.tap('Collect cash');
  await p.checkScreen('wizard-collect-320');
  await p.tap('Continue');
  await p.tap('Where does the courier start?');
  await p.sees('Location is off');
  expect(await p.button(/Use my current location$|Choose on the map$/).count()).toBe(0);
  await p.field('Search for a place or address').fill('zzzz qqqq');
  await p.sees('No places match');
  await searchPlace(p, 'Chợ Bến Thành');
  await p.tap('Collect where?');
  await searchPlace(p, 'Ga Sài Gòn');
  await p.tap('Review');
  await p.sees("Enter the payer's name.");
  await p.field("Payer's name").fill('Anh Tư');
  await p.field("Payer's phone").fill('12345678');
  await p.field('Amount to collect').fill('999');
  await p.tap('Review');
  await p.sees('Enter a Vietnamese phone number of 9 to 11 digits.');
  await p.sees(/Enter an amount from 1,000\s₫ to 10,000,000\s₫/);
  await p.checkScreen('wizard-stops-320');
  await p.field("Payer's phone").fill('+84 844 666 531');
  await p.field('Amount to collect').fill('200.000');
  await p.tap('Review');
  await p.sees(/Collect 200,000/);
  await p.checkScreen('wizard-review-320');
  await p.tap(FIND_COURIER);
  const order = await trackedOrder(p, customer);
  expect(order).toMatchObject({ type: 'collect', collectAmount: 200_000 });
  expect(order.package).toBeUndefined();
  await deliver(p, courier, order, { collectedAmount: 200_000 });
});

test("at 320 px a shopping list's field shows a whole item, with its quantity beneath", async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  const p = await journey.open({ as: customer, viewport: { width: 320, height: 568 } });
  await p.tap('Buy for me');
  await p.field('Item 1').fill('Cà phê sữa đá, ít đường');
  await p.tap('One more Item 1');
  expect(await p.field('Item 1').evaluate((field) => field.scrollWidth - field.clientWidth)).toBe(0);
  await p.checkScreen('wizard-list-320');
});
