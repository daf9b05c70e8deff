import { expect } from '@playwright/test';
import sharp from 'sharp';
import { expectText, pressButton } from './support/actions.ts';
import { chooseFile } from './support/console-actions.ts';
import { test } from './support/fixtures.ts';

test('the picker refuses a file that is not an image, and downscales a photo before its upload', async ({
  openPage,
}) => {
  const page = await openPage('customer.hn@example.com');
  await expectText(page, 'Baleadas La Ceiba');
  await expectText(page, 'No orders yet');
  await pressButton(page, 'Errands');
  const choosePhoto = (buffer) => chooseFile(page, 'Choose photo', 'photo.png', buffer);

  await choosePhoto(Buffer.from('not an image'));
  await expectText(page, "That file isn't a photo.");

  const uploadRequest = page.waitForRequest('**/photos');
  await choosePhoto(
    await sharp({ create: { width: 3000, height: 4000, channels: 3, background: 'green' } })
      .png()
      .toBuffer(),
  );
  const metadata = await sharp((await uploadRequest).postDataBuffer()).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 960, height: 1280 });
});
