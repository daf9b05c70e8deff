import { DAY_MS } from '@superapp/domain/timeouts.ts';
import { deleteExpiredRows } from '@superapp/server/modules/system/delete-expired-rows.ts';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { countCodes, runConcurrently, setUpServer } from '../support/set-up-server.ts';

const server = await setUpServer();
const { call, send } = server;

const SIZE_GROUP = { id: 'size', name: 'Tamaño', minSelections: 1, maxSelections: 1 };
const LARGE = { id: 'large', groupId: 'size', name: 'Grande', priceDelta: 1500 };

test('sections are created once, renamed, reordered and deleted with their items', async () => {
  const {
    id: merchantId,
    staff,
    items,
  } = await server.createMerchant({ items: [{}, { section: 'Postres', name: 'Flan' }] });
  const customer = await server.createCustomer();
  const listMenu = async () =>
    (await call(customer, 'GET /merchants/{merchantId}/items', { params: { merchantId } })).items.map(
      ({ section, name }) => `${section}/${name}`,
    );
  const params = { sectionId: randomUUID() };
  const creation = { body: { id: params.sectionId, name: ' Bebidas ' }, idempotencyKey: 'create' };

  expect(countCodes(await runConcurrently(3, () => send(staff, 'POST /merchant/sections', creation)))).toEqual({
    ok: 3,
  });
  expect((await send(staff, 'POST /merchant/sections', { body: { name: 'BEBÍDAS' } })).code).toBe(
    'section_name_in_use',
  );
  await call(staff, 'POST /merchant/items', { body: { ...params, name: 'Horchata', price: 3500 } });
  await call(staff, 'PATCH /merchant/sections/{sectionId}', { params, body: { name: 'Frescos', index: 0 } });
  expect(await listMenu()).toEqual(['Frescos/Horchata', 'Baleadas/Baleada sencilla', 'Postres/Flan']);

  await call(staff, 'DELETE /merchant/sections/{sectionId}', { params: { sectionId: items[0].sectionId } });
  await call(staff, 'DELETE /merchant/items/{itemId}', { params: { itemId: items[1].id } });
  expect(await listMenu()).toEqual(['Frescos/Horchata']);
  expect((await call(staff, 'GET /merchant/sections')).items).toMatchObject([
    { name: 'Frescos', itemCount: 1 },
    { name: 'Postres', itemCount: 0 },
  ]);
});

test('an edited item is priced with its options, and a stock toggle changes nothing else', async () => {
  const merchant = await server.createMerchant();
  const customer = await server.createCustomer();
  const params = { itemId: merchant.items[0].id };
  const body = server.buildQuoteRequest({ merchant, items: [{ ...params, qty: 2, options: ['large'] }] });
  const item = await call(merchant.staff, 'PATCH /merchant/items/{itemId}', {
    params,
    body: { price: 4000, ageRestricted: true, optionGroups: [SIZE_GROUP], options: [LARGE] },
  });
  expect(await call(customer, 'POST /orders/quote', { body })).toMatchObject({
    subtotal: 11_000,
    items: [{ ageRestricted: true }],
  });

  expect(await call(merchant.staff, 'PATCH /merchant/items/{itemId}', { params, body: { inStock: false } })).toEqual({
    ...item,
    inStock: false,
  });
  expect((await send(customer, 'POST /orders/quote', { body })).code).toBe('item_unavailable');
});

test.each([
  ['a group without options', [SIZE_GROUP], []],
  ['an option without a group', [], [LARGE]],
  ['a repeated option id', [SIZE_GROUP], [LARGE, LARGE]],
  ['a minimum above the option count', [{ ...SIZE_GROUP, minSelections: 2, maxSelections: 2 }], [LARGE]],
  ['a maximum of zero', [{ ...SIZE_GROUP, minSelections: 0, maxSelections: 0 }], [LARGE]],
])('refuses %s', async (_name, optionGroups, options) => {
  const { staff, items } = await server.createMerchant();
  const { body } = await send(staff, 'PATCH /merchant/items/{itemId}', {
    params: { itemId: items[0].id },
    body: { optionGroups, options },
  });
  expect(body).toMatchObject({ code: 'invalid_input', details: { field: 'optionGroups' } });
});

test("a chosen id or section of another merchant is refused and leaves that merchant's item unchanged", async () => {
  const [own, other] = await Promise.all([server.createMerchant(), server.createMerchant()]);
  const body = { sectionId: own.items[0].sectionId, name: 'Nuevo', price: 1 };
  const [{ id, sectionId }] = other.items;
  expect((await send(own.staff, 'POST /merchant/items', { body: { ...body, id } })).body.details).toEqual({
    field: 'id',
  });
  expect((await send(own.staff, 'POST /merchant/items', { body: { ...body, sectionId } })).code).toBe('not_found');
  expect((await send(own.staff, 'POST /merchant/sections', { body: { id: sectionId, name: 'Nueva' } })).code).toBe(
    'invalid_input',
  );
  expect((await call(other.staff, 'GET /merchant/items')).items).toMatchObject([
    { section: 'Baleadas', price: 10_000 },
  ]);
});

test('split and overnight hours decide when the merchant is open', async () => {
  const { staff } = await server.createMerchant({ items: [], hours: [] });
  expect(await call(staff, 'GET /merchant')).toMatchObject({
    hasItems: false,
    isOpen: false,
    opensAt: null,
    commissionRate: 0.15,
  });
  const hours = [
    { day: 5, open: '07:00', close: '11:00' },
    { day: 5, open: '18:00', close: '02:00' },
  ];
  const settings = { hours, description: 'Desde 1990', preparationMinutes: 25 };
  expect(await call(staff, 'PATCH /merchant', { body: settings })).toMatchObject({
    ...settings,
    isOpen: false,
    opensAt: '2027-01-09T00:00:00.000Z',
  });
  const overnightHours = [{ day: 4, open: '20:00', close: '13:00' }];
  expect(await call(staff, 'PATCH /merchant', { body: { hours: overnightHours } })).toMatchObject({
    description: 'Desde 1990',
    isOpen: true,
    closesAt: '2027-01-08T19:00:00.000Z',
  });
});

test('only its uploader attaches an image, and an unattached one expires', async () => {
  const [{ staff, items }, other] = await Promise.all([server.createMerchant(), server.createMerchant()]);
  const body = await sharp({ create: { width: 1920, height: 1080, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const images = await runConcurrently(3, () => call(staff, 'POST /merchant/images', { body }));
  const [cover, photo] = images.map(({ id }) => ({ imageId: id }));

  expect((await send(other.staff, 'PATCH /merchant', { body: cover })).code).toBe('invalid_image');
  expect((await call(staff, 'PATCH /merchant', { body: cover })).imageUrl).toBe(`/images/${cover.imageId}`);
  await call(staff, 'PATCH /merchant/items/{itemId}', { params: { itemId: items[0].id }, body: photo });
  const content = await call(null, 'GET /images/{imageId}', { params: photo });
  expect(await sharp(content).metadata()).toMatchObject({ format: 'webp', width: 960, height: 540 });

  server.clock.advanceTime(8 * DAY_MS);
  await deleteExpiredRows(server.context);
  expect(await Promise.all(images.map(({ id }) => server.countRows('images', { id })))).toEqual([1, 1, 0]);
});
