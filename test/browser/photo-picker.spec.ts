import { expect } from '@playwright/test';
import sharp from 'sharp';
import { expectText, pressButton } from './support/actions.ts';
import { test } from './support/fixtures.ts';

test('the picker refuses a file that is not an image, and downscales a photo before its upload', async ({
  openPage,
}) => {
  const page = await openPage('customer.hn@example.com');
  await expectText(page, 'Baleadas La Ceiba');
  await expectText(page, 'No orders yet');
  await pressButton(page, 'Errands');
  async function chooseFile(buffer) {
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose photo')]);
    await fileChooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  }

  await chooseFile(Buffer.from('not an image'));
  await expectText(page, "That file isn't a photo.");

  const uploadRequest = page.waitForRequest('**/photos');
  await chooseFile(
    await sharp({ create: { width: 3000, height: 4000, channels: 3, background: 'green' } })
      .png()
      .toBuffer(),
  );
  const metadata = await sharp((await uploadRequest).postDataBuffer()).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 960, height: 1280 });
});
