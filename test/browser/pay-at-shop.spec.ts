import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { expectText, fillField, pressButton } from './support/actions.ts';
import { LAUNCH_OPTIONS } from './support/chromium.ts';
import { test } from './support/fixtures.ts';

/** Chromium reads this file when a page opens the camera, so it can be written after the launch. */
const VIDEO_PATH = join(tmpdir(), `superapp-camera-${randomUUID()}.y4m`);
const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;

test.use({
  launchOptions: {
    ...LAUNCH_OPTIONS,
    args: [
      ...LAUNCH_OPTIONS.args,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
    ],
  },
});
test.afterEach(() => rm(VIDEO_PATH, { force: true }));

/** Writes `image` as one greyscale YUV 4:2:0 frame, which the fake camera repeats. */
async function writeCameraVideo(image) {
  const lumaPlane = await sharp(image)
    .resize(FRAME_WIDTH, FRAME_HEIGHT, { fit: 'contain', background: 'white' })
    .greyscale()
    .raw()
    .toBuffer();
  const header = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(VIDEO_PATH, Buffer.concat([Buffer.from(header), lumaPlane, Buffer.alloc(lumaPlane.length / 2, 128)]));
}

test("the customer scans the merchant's QR image, pays once, and the merchant sees the payment", async ({
  openPage,
  server,
}) => {
  const { client } = await server.signIn('merchant.hn@example.com');
  const listPayments = async () => (await client.request('GET /merchant/payments')).items;
  const earlierPayments = await listPayments();

  const merchantPage = await openPage('merchant.hn@example.com', {
    path: '/counter',
    viewport: { width: 1280, height: 800 },
  });
  const [download] = await Promise.all([
    merchantPage.waitForEvent('download'),
    pressButton(merchantPage, 'Save to print'),
  ]);
  expect(await sharp(await download.path()).metadata()).toMatchObject({ format: 'png', width: 1024 });
  await merchantPage.getByRole('radio', { name: 'Charge an amount' }).click();
  await fillField(merchantPage, 'Amount', '20');
  await pressButton(merchantPage, 'Show QR code');
  await writeCameraVideo(await merchantPage.getByRole('img', { name: 'QR pay code' }).screenshot());

  const customerPage = await openPage('customer.hn@example.com', { path: '/wallet', permissions: ['camera'] });
  await pressButton(customerPage, 'Pay at shop');
  await expect(customerPage.getByRole('heading', { name: 'Baleadas La Ceiba' })).toBeVisible();
  await expectText(customerPage, 'Your wallet is L 20.00 short.');
  await pressButton(customerPage, 'Top up');
  await pressButton(customerPage, /^Add a card/);
  await fillField(customerPage, 'Card number', '4242424242424242');
  await fillField(customerPage, 'Expiry', '1239');
  await fillField(customerPage, 'Security code', '123');
  await pressButton(customerPage, 'Save card');
  await pressButton(customerPage, /^Top up, L\s20\.00$/);
  await customerPage.getByRole('button', { name: /^Pay, L\s20\.00$/ }).dblclick();
  await expectText(merchantPage, 'L 20.00 received');

  await customerPage.goto('/wallet');
  const cashbackEntry = customerPage.getByRole('button', { name: /^Cashback.*\+L\s1\.00$/ });
  await expect(cashbackEntry).toHaveCount(1);
  await cashbackEntry.click();
  await expectText(customerPage, 'You earned L 1.00 in cashback.');
  await pressButton(customerPage, 'Back');
  await pressButton(customerPage, /receipts$/i);
  await pressButton(customerPage, /^Baleadas La Ceiba/);
  expect(await listPayments()).toMatchObject([{ capturedAmount: 2000, paymentMethod: 'wallet' }, ...earlierPayments]);
});
