import sharp from 'sharp';
import { expect, test } from 'vitest';

import { PHONES } from './support/api';
import { startJourney } from './support/journey';

test('a chosen photo is shrunk and survives a reload, and a broken file is explained', async () => {
  const journey = await startJourney();
  const customer = await journey.open({ as: await journey.api.signIn(PHONES.customer) });
  await customer.tap('Deliver');

  async function choose(buffer) {
    const chooser = customer.page.waitForEvent('filechooser');
    await customer.tap('Choose photo');
    await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  }

  await choose(Buffer.from('not a picture'));
  await customer.sees('That photo could not be read.');

  await choose(
    await sharp({ create: { width: 3000, height: 4000, channels: 3, background: 'teal' } })
      .jpeg()
      .toBuffer(),
  );
  await customer.button('Remove photo').waitFor();
  await customer.page.reload();
  const shown = await customer.page.locator('img[src^="data:image/jpeg"]').first().getAttribute('src');
  const kept = await sharp(Buffer.from(shown.split(',')[1], 'base64')).metadata();
  expect(kept).toMatchObject({ width: 960, height: 1280 });
});
