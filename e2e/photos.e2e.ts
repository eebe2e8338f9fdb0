import sharp from 'sharp';
import { expect, test } from 'vitest';

import { PHONES } from './support/api';
import { startJourney } from './support/journey';

test('a chosen photo is shrunk and survives a reload, a cut-out stays one, and a broken file is explained', async () => {
  const journey = await startJourney();
  const customer = await journey.open({ as: await journey.api.signIn(PHONES.customer) });
  await customer.tap('Deliver');

  async function choose(buffer, format = 'jpeg') {
    const chooser = customer.page.waitForEvent('filechooser');
    await customer.tap('Choose photo');
    await (await chooser).setFiles({ name: `photo.${format}`, mimeType: `image/${format}`, buffer });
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

  await customer.tap('Remove photo');
  const clear = { width: 1500, height: 1500, channels: 4, background: 'transparent' };
  await choose(await sharp({ create: clear }).png().toBuffer(), 'png');
  const cutOut = await customer.page.locator('img[src^="data:image/webp"]').first().getAttribute('src');
  expect((await sharp(Buffer.from(cutOut.split(',')[1], 'base64')).stats()).isOpaque).toBe(false);
});
