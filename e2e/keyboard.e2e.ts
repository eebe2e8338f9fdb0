import type { Locator } from 'playwright-core';
import { expect, test } from 'vitest';

import { PHONES, RECEIVER } from './support/api';
import { startJourney } from './support/journey';
import { radio } from './support/screens';
import { FIND_COURIER, TEA, trackedOrder } from './support/wizard';

const MOST_PRESSES = 40;

function hasFocus(target: Locator) {
  return target.and(target.page().locator(':focus')).count().then(Boolean);
}

async function tabTo(target: Locator, key = 'Tab') {
  await target.waitFor();
  for (let presses = 0; !(await hasFocus(target)); presses++) {
    expect(presses, `presses to reach ${target}`).toBeLessThan(MOST_PRESSES);
    await target.page().keyboard.press(key);
  }
}

test('a gift is sent by keyboard alone, and a closed sheet gives the focus back', async () => {
  const journey = await startJourney();
  const customer = await journey.api.signIn(PHONES.customer);
  const p = await journey.open({ as: customer });
  const { keyboard } = p.page;
  async function press(target: Locator, key?: string) {
    await tabTo(target, key);
    await expect.poll(() => target.isEnabled()).toBe(true);
    await keyboard.press('Enter');
  }
  async function type(label: string, text: string) {
    await tabTo(p.field(label));
    await keyboard.type(text);
  }

  await press(p.button('Send a gift'));
  await p.sees('Choose a gift');
  await press(p.button(`Add ${TEA}`));
  await p.button(`Remove ${TEA}`).waitFor();
  // Continue lies before the products, whose list may have no end.
  await press(p.button('Continue'), 'Shift+Tab');
  await p.sees('Receiver and note');

  await press(p.button('Deliver where?'));
  await type('Search for a place or address', 'nha tho duc ba');
  await press(p.button(/Nhà thờ Đức Bà/).first());
  await expect.poll(() => hasFocus(p.button(/^Deliver where\? .*Nhà thờ/))).toBe(true);
  await type("Receiver's name", RECEIVER.contactName);
  await type("Receiver's phone", RECEIVER.contactPhone);
  await tabTo(p.button('Now'));
  await keyboard.press('ArrowRight');
  expect(await hasFocus(p.button(/^(Today|Tomorrow)$/))).toBe(true);
  await type('Note (optional)', 'Thank you!');
  await press(p.button('Review'));

  await tabTo(radio(p, /^Card/));
  await keyboard.press('Space');
  await type('Card number', '4242424242424242');
  await type('Expiry', '1299');
  await type('Security code', '123');
  await press(p.button(FIND_COURIER));
  expect(await trackedOrder(p, customer)).toMatchObject({ paymentMethod: 'card', note: 'Thank you!' });
});
