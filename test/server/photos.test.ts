import { LIMITS } from '@superapp/domain/limits.ts';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { setUpServer } from '../support/set-up-server.ts';

const server = await setUpServer();
const { call, send } = server;
const customer = await server.createCustomer();

const createImage = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });

/** Overwrites the dimensions in the start-of-frame segment of a small JPEG. */
async function createJpegWithDeclaredSize(width, height) {
  const file = await createImage(8, 8).jpeg().toBuffer();
  const segmentOffset = file.indexOf('ffc0', 0, 'hex');
  file.writeUInt16BE(height, segmentOffset + 5);
  file.writeUInt16BE(width, segmentOffset + 7);
  return file;
}

test('stores a photo upright, downscaled and without metadata', async () => {
  const body = await createImage(1600, 800)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '14/1 5/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(body).metadata()).exif).toBeDefined();
  const { id: photoId } = await call(customer, 'POST /photos', { body });
  const { format, width, height, exif } = await sharp(
    await call(customer, 'GET /photos/{photoId}', { params: { photoId } }),
  ).metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'webp', width: 640, height: 1280 });
});

test.each([
  ['text labelled as JPEG', async () => Buffer.from('not an image'), 'invalid_image'],
  ['an empty body', async () => Buffer.alloc(0), 'invalid_image'],
  [
    'an SVG document',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'invalid_image',
  ],
  ['a truncated JPEG', async () => (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 800), 'invalid_image'],
  ['too many pixels', () => createJpegWithDeclaredSize(8000, 5001), 'image_too_large'],
  ['too many bytes', async () => Buffer.alloc(LIMITS.photoBytes + 1), 'payload_too_large'],
])('refuses %s', async (_name, createBody, code) => {
  expect(
    (await send(customer, 'POST /photos', { body: await createBody(), headers: { 'content-type': 'image/jpeg' } }))
      .code,
  ).toBe(code);
});

test("serves an errand's photo only to the order's parties", async () => {
  const photoId = await server.uploadPhoto(customer);
  await expect(server.createOrder({ type: 'errand', photoId })).rejects.toThrow('photoId');
  const { courier } = await server.createOrder({ type: 'errand', status: 'courier_assigned', customer, photoId });
  const users = [customer, courier, await server.createUser({ role: 'admin' }), await server.createCourier(), null];
  const responses = await Promise.all(
    users.map((user) => send(user, 'GET /photos/{photoId}', { params: { photoId } })),
  );
  expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200, 404, 401]);
});
