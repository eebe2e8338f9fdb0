import { expect, test } from 'vitest';

import { PHONES } from './support/api';
import { startJourney } from './support/journey';
import { startDelivery } from './support/wizard';

test('a double tap is one action, whatever appears or is uncovered under it; a lost signal moves nothing', async () => {
  const journey = await startJourney();
  const p = await journey.open({ as: await journey.api.signIn(PHONES.customer), path: '/wallet' });

  /** Unlike `tap`, the mouse does not wait for its target. */
  async function doubleTap(name) {
    await p.button(name).click({ trial: true });
    const { x, y, width, height } = await p.button(name).boundingBox();
    await p.page.mouse.dblclick(x + width / 2, y + height / 2, { delay: 20 });
  }

  // The backdrop comes to lie where the button was.
  await doubleTap('Top up');
  await p.page.getByRole('dialog').waitFor();
  await p.page.keyboard.press('Escape');

  await p.openTab('Home');
  await startDelivery(p);
  await p.sees('3 of 4');
  // Each step has its Back in the same place.
  await doubleTap('Back');
  await p.sees('2 of 4');

  const heading = p.page.getByRole('heading', { level: 1 });
  await p.settle();
  const before = [await heading.boundingBox(), await p.field('Weight').boundingBox()];
  await p.setOffline(true);
  await p.sees('You are offline');
  expect([await heading.boundingBox(), await p.field('Weight').boundingBox()]).toEqual(before);
  await p.checkScreen('offline-notice');
  await p.tap('Back');
  await p.page.getByRole('tab', { name: 'Home' }).waitFor();
});
