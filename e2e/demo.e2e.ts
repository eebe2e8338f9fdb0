import { expect, onTestFinished, test } from 'vitest';

import { emptyFolder } from '../apps/server/src/testing/folders';
import { freePort } from '../apps/server/src/testing/localServer';
import { startErrand } from '../apps/server/src/testing/program';
import { visitorsOf } from './support/journey';
import { webBuild } from './support/paths';
import { FIND_COURIER, reviewDelivery } from './support/wizard';

const PHONE = '0912345678';
const RIDE_MS = 120_000;

test('in the demo a newcomer watches a simulated courier deliver at the second try, and the order outlives a restart', async () => {
  const settings = { DATA_DIR: emptyFolder(), WEB_DIR: webBuild(), PORT: String(await freePort()) };
  let demo = await startErrand(['demo'], settings);
  onTestFinished(async () => void (await demo.stop('SIGKILL')));
  const open = visitorsOf(demo.url);

  const p = await open();
  await p.signInWithPhone(PHONE);
  await p.field('Your name').fill('Linh');
  await p.tap('Get started');
  await reviewDelivery(p, 'Chợ Bến Thành', 'Chợ Tân Định');
  await p.sees('The distance is estimated from a straight line.');
  await p.checkScreen('demo-review');
  await p.tap(FIND_COURIER);

  await p.button('Call courier').waitFor();
  await p.sees(/^About \d+ min away/, RIDE_MS);
  await p.sees('Demo: this courier is simulated');
  const marker = p.page.getByTestId('courier-marker').filter({ visible: true });
  const start = await marker.boundingBox();
  expect(start).not.toBeNull();
  await expect.poll(() => marker.boundingBox(), { timeout: 15_000 }).not.toEqual(start);
  await p.screenshot('demo-tracking');
  await p.tap('Pretend nobody is home');
  await p.button(/^Message .* · 1 new$/).waitFor();
  await p.button(/^Ask .* to try again$/).click({ timeout: RIDE_MS });
  await p.sees(/^Delivered at/, RIDE_MS);
  const orderPage = p.page.url();

  expect((await demo.stop()).code).toBe(0);
  demo = await startErrand(['demo'], settings);
  // Another browser has no cache that could answer for the server.
  const later = await open({ path: orderPage });
  await later.signInWithPhone(PHONE);
  await later.page.getByRole('heading', { name: /^Delivered at/ }).waitFor();
  await later.sees('Chợ Tân Định');
});
