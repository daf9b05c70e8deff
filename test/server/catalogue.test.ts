import { Item } from '@superapp/domain/contract/catalogue.ts';
import { expect, test } from 'vitest';
import { CITY_CENTER, createDailyHours, createPlace } from '../support/fixture-values.ts';
import { runConcurrently, setUpServer } from '../support/set-up-server.ts';

const server = await setUpServer();
const { call, send } = server;
const customer = await server.createUser();
const createMerchantAt = (distanceKm, columns) =>
  server.createMerchant({ lat: createPlace(distanceKm).lat, ...columns });

const cafe = await createMerchantAt(1, {
  name: 'Café Morazán',
  items: [{ name: 'Jugo de piña 100%' }, { name: 'Piña colada', inStock: false }],
});
await createMerchantAt(2, { name: 'Cena Tardía', hours: createDailyHours('18:00', '22:00') });
await createMerchantAt(3, { name: 'Pollos en Pausa', paused: true });
await createMerchantAt(4, { name: 'Farmacia del Parque', category: 'pharmacy', items: [{ name: 'Suero de pina' }] });
await createMerchantAt(30, { name: 'Piñas del Valle', items: [{ name: 'Piña entera' }] });
const foreignMerchant = await createMerchantAt(0, { name: 'Pupusería Lupita', country: 'SV' });

async function listAllNames(routeKey, query, params) {
  const names = [];
  let cursor;
  do {
    const page = await call(customer, routeKey, { params, query: { ...CITY_CENTER, limit: 2, ...query, cursor } });
    names.push(...page.items.map((item) => item.name));
    cursor = page.nextCursor;
  } while (cursor);
  return names;
}

test.each([
  [{}, ['Café Morazán', 'Cena Tardía', 'Pollos en Pausa', 'Farmacia del Parque', 'Piñas del Valle']],
  [{ isOpen: true, limit: 1 }, ['Café Morazán', 'Farmacia del Parque', 'Piñas del Valle']],
  [{ isOpen: false }, ['Cena Tardía', 'Pollos en Pausa']],
  [{ category: 'pharmacy' }, ['Farmacia del Parque']],
  [{ search: ' MORAZAN  cafe ' }, ['Café Morazán']],
  [{ search: 'piña' }, ['Café Morazán', 'Farmacia del Parque', 'Piñas del Valle']],
  [{ search: '%' }, ['Café Morazán']],
  [{ search: "_ \\ '; --" }, []],
])("lists the country's merchants for %j, nearest first", async (query, expectedNames) => {
  expect(await listAllNames('GET /merchants', query)).toEqual(expectedNames);
});

test('shows fee, ETA, range and next opening, and hides commercial terms', async () => {
  const { items } = await call(customer, 'GET /merchants', { query: CITY_CENTER });
  expect(items[0]).toMatchObject({ distanceKm: 1, isInRange: true, deliveryFee: 2000, etaMinutes: 21 });
  expect(items[1]).toMatchObject({ isOpen: false, opensAt: '2027-01-09T00:00:00.000Z' });
  expect(items[4]).toMatchObject({ isInRange: false, deliveryFee: null });
  expect(JSON.stringify(items)).not.toMatch(/commission|payCode/);
});

test("hides another country's merchant and its items", async () => {
  for (const routeKey of ['GET /merchants/{merchantId}', 'GET /merchants/{merchantId}/items']) {
    expect((await send(customer, routeKey, { params: { merchantId: foreignMerchant.id } })).code).toBe(
      'merchant_not_found',
    );
  }
});

test('searches in-stock items across the merchants in range', async () => {
  expect((await listAllNames('GET /items', { search: 'PINA', limit: 1 })).sort()).toEqual([
    'Jugo de piña 100%',
    'Suero de pina',
  ]);
});

test.each([
  [{ cursor: 'x' }, 'cursor'],
  [{ limit: 0 }, 'limit'],
  [{ limit: '2x' }, 'limit'],
  [{ search: 'a\u0000' }, 'search'],
])('names the invalid field of the query %j', async (query, field) => {
  const { statusCode, body } = await send(customer, 'GET /merchants/{merchantId}/items', {
    params: { merchantId: cafe.id },
    query,
  });
  expect([statusCode, body.details.field]).toEqual([400, field]);
});

test('pages items in section order, and filters by section and ids', async () => {
  const items = ['A1', 'B1', 'A2', 'C1', 'A3', 'B2'].map((name) => ({ name, section: name[0] }));
  const merchant = await createMerchantAt(200, { items });
  const params = { merchantId: merchant.id };
  const listItemNames = (query) => listAllNames('GET /merchants/{merchantId}/items', query, params);
  const { sections } = await call(customer, 'GET /merchants/{merchantId}', { params });
  expect(await listItemNames({})).toEqual(['A1', 'A2', 'A3', 'B1', 'B2', 'C1']);
  expect(await listItemNames({ sectionId: sections[1].id })).toEqual(['B1', 'B2']);
  expect(await listItemNames({ ids: [merchant.items[3].id, cafe.items[0].id].join() })).toEqual(['C1']);
});

test('answers 304 until a price, the stock or the permission changes, whichever process changed it', async () => {
  const merchant = await createMerchantAt(200);
  const requestPage = (etag = '') =>
    send(customer, 'GET /merchants/{merchantId}/items', {
      params: { merchantId: merchant.id },
      headers: { 'if-none-match': etag },
    });
  for (const change of [{ price: 9500 }, { inStock: false }]) {
    const { etag } = (await requestPage()).headers;
    expect((await requestPage(etag)).statusCode).toBe(304);
    await server.updateRow('items', merchant.items[0].id, change);
    expect((await requestPage(etag)).body.items).toMatchObject([change]);
  }
  const { headers, body } = await requestPage();
  expect(Object.keys(body.items[0]).sort()).toEqual(Object.keys(Item.properties).sort());
  await server.updateRow('merchants', merchant.id, { status: 'suspended' });
  expect((await requestPage(headers.etag)).code).toBe('merchant_not_found');
});

test('lists 20 usable promotions, however many earlier ones are exhausted', async () => {
  await server.createOrder({ type: 'ride', promoCode: (await server.createPromotion({ maxTotalUses: 1 })).code });
  await runConcurrently(21, () => server.createPromotion());
  expect((await call(customer, 'GET /promotions')).items).toHaveLength(20);
});
