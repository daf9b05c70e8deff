import { COUNTRIES } from '@superapp/domain/countries.ts';
import { getDefaultZoneSettings } from '@superapp/domain/zones.ts';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { createAdminFixtures } from '../support/admin-fixtures.ts';
import { CITY_CENTER, createPlace, createSquareArea } from '../support/fixture-values.ts';
import { runConcurrently, setUpServer } from '../support/set-up-server.ts';

const server = await setUpServer();
const { call, send, listItems } = await createAdminFixtures(server);
const LA_CEIBA = { lat: 15.77, lng: -86.79 };
const ZONE = { name: 'La Ceiba', area: createSquareArea(LA_CEIBA, 5), ...getDefaultZoneSettings('HN') };
const PROMOTION = {
  title: { es: 'Apertura', en: 'Launch' },
  kind: 'percent',
  value: 1250,
  minSubtotal: 0,
  maxDiscount: null,
  orderTypes: ['delivery'],
  startsOn: '2027-01-08',
  endsOn: '2027-01-08',
  maxUsesPerUser: 5,
  maxTotalUses: null,
  isListed: true,
};

async function createPromotion(code) {
  const { recordId } = await call('POST /admin/promotions', { body: { ...PROMOTION, country: 'HN', code } });
  const params = { promotionId: recordId };
  return {
    params,
    sendUpdate: (fields) =>
      send('PUT /admin/promotions/{promotionId}', { params, body: { ...PROMOTION, code, ...fields } }),
  };
}

const importPlaces = (text) => send('POST /admin/places/import', { query: { country: 'HN' }, body: Buffer.from(text) });

test('a zone serves customers as soon as it is created, changed or deleted', async () => {
  const customer = await server.createUser();
  const listServices = async () => (await server.call(customer, 'GET /service-area', { query: LA_CEIBA })).services;
  const params = { zoneId: (await call('POST /admin/zones', { body: { ...ZONE, country: 'HN' } })).recordId };
  expect(await listServices()).toHaveLength(5);
  const { changes } = await call('PUT /admin/zones/{zoneId}', {
    params,
    body: { ...ZONE, services: ['ride'], courierShareBps: 7550 },
  });
  expect(changes).toEqual([
    { field: 'services', description: null },
    { field: 'courierShareBps', description: '80% → 75.5%' },
  ]);
  expect(await listServices()).toEqual(['ride']);
  await call('DELETE /admin/zones/{zoneId}', { params });
  expect(await listServices()).toEqual([]);

  await server.createOrder();
  expect((await send('DELETE /admin/zones/{zoneId}', { params: { zoneId: server.zone.id } })).code).toBe('zone_in_use');
});

test.each(COUNTRIES.filter(({ code }) => code !== 'HN'))(
  'the default settings of $code are valid',
  async ({ code, capital }) => {
    const body = {
      country: code,
      name: capital.text,
      area: createSquareArea(capital, 10),
      ...getDefaultZoneSettings(code),
    };
    await call('POST /admin/zones', { body });
    expect(await listItems('GET /admin/zones', { country: code })).toMatchObject([body]);
  },
);

test.each([
  ['area_self_intersects', 'area', { area: [0, 2, 1, 3].map((index) => ZONE.area[index]) }],
  ['area_self_intersects', 'area', { area: [...ZONE.area, { lat: 15.77, lng: -86.6 }] }],
  ['area_self_intersects', 'area', { area: [15, 15.1, 15.2].map((lat) => ({ lat, lng: -87 })) }],
  ['area_outside_country', 'area', { country: 'JM' }],
  ['amount_out_of_range', 'cashLimits.dailyMaximum', { cashLimits: { ...ZONE.cashLimits, dailyMaximum: 20_000 } }],
  ['amount_not_multiple', 'cashLimits.minimum', { cashLimits: { ...ZONE.cashLimits, minimum: 15_000 } }],
])('a zone is refused with %s on %s', async (code, field, fields) => {
  const { body } = await send('POST /admin/zones', { body: { ...ZONE, country: 'HN', ...fields } });
  expect(body).toMatchObject({ code, details: { field } });
});

test('a promotion reports its usage, keeps limits above it, and stays ended after an edit', async () => {
  const { params, sendUpdate } = await createPromotion('apertura');
  expect((await send('POST /admin/promotions', { body: { ...PROMOTION, country: 'HN', code: 'APERTURA' } })).code).toBe(
    'promo_code_in_use',
  );
  const { customer, merchant } = await server.createOrder({ promoCode: 'Apertura' });
  await server.createOrder({ customer, promoCode: 'APERTURA' });
  await server.createOrder({ promoCode: 'APERTURA' });
  expect((await server.call(customer, 'GET /promotions')).items).toMatchObject([
    { value: 12.5, startsAt: '2027-01-08T06:00:00.000Z', endsAt: '2027-01-09T06:00:00.000Z' },
  ]);

  expect((await sendUpdate({ maxUsesPerUser: 1 })).body.details).toEqual({ field: 'maxUsesPerUser', minimum: 2 });
  expect((await sendUpdate({ maxTotalUses: 2 })).body.details).toEqual({ field: 'maxTotalUses', minimum: 3 });
  expect((await sendUpdate({ endsOn: '2027-01-07' })).code).toBe('end_before_start');
  expect((await sendUpdate({ value: 10_001 })).code).toBe('invalid_input');
  expect((await sendUpdate({ maxTotalUses: 3 })).body.changes).toEqual([
    { field: 'maxTotalUses', description: '— → 3' },
  ]);
  expect(await listItems('GET /admin/promotions', { search: 'launch' })).toMatchObject([
    { code: 'APERTURA', status: 'exhausted', useCount: 3, customerCount: 2, totalDiscount: 3750 },
  ]);

  await call('POST /admin/promotions/{promotionId}/end', { params });
  await sendUpdate({ isListed: false });
  const body = server.buildQuoteRequest({ merchant, promoCode: 'APERTURA' });
  expect((await server.send(customer, 'POST /orders/quote', { body })).code).toBe('promotion_expired');
});

test('a limit that is lowered during placements is never exceeded', async () => {
  const { sendUpdate } = await createPromotion('CARRERA');
  const merchant = await server.createMerchant();
  const customers = await runConcurrently(6, () => server.createUser());
  const body = await server.buildOrderRequest(customers[0], { merchant, promoCode: 'CARRERA', paymentMethod: 'cash' });
  await Promise.all([
    ...customers.map((customer) => server.send(customer, 'POST /orders', { body })),
    sendUpdate({ maxTotalUses: 1 }),
  ]);
  const [{ useCount, maxTotalUses }] = await listItems('GET /admin/promotions', { search: 'CARRERA' });
  expect(useCount).toBe(maxTotalUses ?? customers.length);
});

test('imported places extend search, reverse lookup and area names, and a second import changes nothing', async () => {
  const json = JSON.stringify([
    {
      text: 'Residencial Añil, Tegucigalpa',
      lat: 14.2,
      lng: -87.3,
      country: 'HN',
      kind: 'neighbourhood',
      population: 1200,
    },
    { text: 'Pulpería Añil, Tegucigalpa', lat: 14.203, lng: -87.3, country: 'HN', kind: 'landmark' },
  ]);
  const csv =
    'Lugares\n\nLongitud;Latitud;Nombre;Tipo;Población\n-87,3;14,2;Residencial Añil, Tegucigalpa;Colonia;1.200\n';
  const rowCounts = [];
  for (const file of [json, json, csv]) rowCounts.push((await importPlaces(file)).body.rowCount);
  expect(rowCounts).toEqual([2, 0, 0]);

  const customer = await server.createCustomer();
  const point = { lat: 14.203, lng: -87.3 };
  const query = { country: 'HN', ...point };
  const findNearestText = async (fields) =>
    (await server.call(customer, 'GET /places/nearest', { query: { ...query, ...fields } })).place?.text;
  expect(
    (await server.call(customer, 'GET /places', { query: { ...query, search: 'ANIL tegu' } })).items,
  ).toMatchObject([{ kind: 'neighbourhood' }, { kind: 'landmark' }]);
  expect(await findNearestText({})).toBe('Pulpería Añil, Tegucigalpa');
  expect(await findNearestText({ lat: 14.205 })).toBe('Residencial Añil, Tegucigalpa');
  expect(await findNearestText(CITY_CENTER)).toBeUndefined();

  const { order } = await server.createOrder({
    type: 'errand',
    customer,
    pickup: createPlace(0, point),
    dropoff: createPlace(-0.6, {}, point),
  });
  const courier = await server.createCourier();
  await server.createOffer(order.id, courier.id);
  expect((await server.call(courier, 'GET /courier/offers')).items).toMatchObject([
    { pickup: { text: 'Residencial Añil' }, dropoff: { text: 'Residencial Añil' } },
  ]);

  const [{ id: placeId }] = await listItems('GET /admin/places', { search: 'pulperia' });
  await call('DELETE /admin/places/{placeId}', { params: { placeId } });
  expect(await findNearestText({})).toBe('Residencial Añil, Tegucigalpa');
});

test('a file with invalid rows imports nothing and names each row', async () => {
  const { body } = await importPlaces(
    'name,lat,lng,country\nValle Azul,14.1,-87.2,\nAl revés,-87.2,14.1,HN\n,14.1,-87.2,HN\nSin punto,,-87.2,HN\nLejos,14.1,-87.2,Perú\nA,14,1,-87,2,HN',
  );
  expect(body.details.rowErrors.map(({ rowNumber, problem }) => `${rowNumber} ${problem}`)).toEqual([
    '3 outside_country',
    '4 text',
    '5 coordinates',
    '6 country',
    '7 extra_cells',
  ]);
  expect(await listItems('GET /admin/places', { search: 'Valle Azul' })).toEqual([]);
  expect((await importPlaces('[{"text": ')).code).toBe('invalid_place_file');
  expect((await importPlaces('[{}, null, 3]')).body.details.errorCount).toBe(3);
});

test('imports places from xlsx with a title row and numeric cells', async () => {
  const workbook = await writeExcelFile([
    ['Colonias de La Ceiba'],
    ['Nombre', 'Latitud', 'Longitud', 'Tipo', 'Población'],
    ['El Toronjal, La Ceiba', 15.7712, -86.7834, 'Colonia', 4200],
  ]).toBuffer();
  expect((await importPlaces(workbook)).body.rowCount).toBe(1);
  expect(await listItems('GET /admin/places', { search: 'toronjal' })).toMatchObject([
    { kind: 'neighbourhood', lat: 15.7712, lng: -86.7834 },
  ]);
});
