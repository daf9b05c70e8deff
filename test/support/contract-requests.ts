import { CONTRACT } from '@superapp/domain/contract/index.ts';
import { Value } from 'typebox/value';
import { CITY_CENTER, createPlace } from './fixture-values.ts';

const SAMPLE_STRINGS = [
  'Texto',
  '1234',
  '123456',
  '08:00',
  '2027-01-08',
  '2027-01-08T18:00:00.000Z',
  '00000000-0000-4000-8000-000000000000',
];

/** One user per role who owns a connected set of records, one per role who does not, an admin, and the records' ids. */
export async function createOwnedRecords(server) {
  const { call } = server;
  const { order, customer, merchant, courier } = await server.createOrder({ status: 'courier_assigned' });
  await server.createOffer(order.id, courier.id);
  const [address, payment, photoId, otherCustomer, otherMerchant, otherCourier, admin] = await Promise.all([
    call(customer, 'POST /addresses', { body: { label: 'Casa', ...createPlace(1) } }),
    call(customer, 'POST /merchant-payments', {
      body: { payCode: merchant.payCode, amount: 5000, paymentMethod: 'card' },
    }),
    server.uploadPhoto(customer),
    server.createCustomer(),
    server.createMerchant(),
    server.createCourier(),
    server.createUser({ role: 'admin' }),
  ]);
  const [{ id: itemId, sectionId }] = merchant.items;
  return {
    callers: {
      signedOut: null,
      otherCustomer,
      otherStaff: otherMerchant.staff,
      otherCourier,
      admin,
      staff: merchant.staff,
      courier,
      customer,
    },
    /** Used for the path parameters and request fields of the same name. */
    valuesByName: {
      ...CITY_CENTER,
      orderId: order.id,
      merchantId: merchant.id,
      courierId: courier.id,
      userId: customer.id,
      addressId: address.id,
      cardId: customer.cardId,
      paymentId: payment.id,
      zoneId: server.zone.id,
      photoId,
      itemId,
      sectionId,
      payCode: merchant.payCode,
      country: 'HN',
      amount: 1000,
      expectedTotal: 12_000,
      pushToken: 'ExponentPushToken[sample]',
      promoCode: '',
      cursor: '',
    },
  };
}

function createSampleValue(schema, name, valuesByName, includesOptional) {
  if (schema.properties) {
    const names = includesOptional ? Object.keys(schema.properties) : (schema.required ?? []);
    return Object.fromEntries(
      names.map((key) => [key, createSampleValue(schema.properties[key], key, valuesByName, includesOptional)]),
    );
  }
  if (schema.items)
    return Array.from({ length: schema.minItems || 1 }, () =>
      createSampleValue(schema.items, name, valuesByName, includesOptional),
    );
  return [valuesByName[name], ...(schema.enum ?? []), schema.minimum, 1, true, ...SAMPLE_STRINGS].find(
    (value) => value !== undefined && Value.Check(schema, value),
  );
}

/** Builds an input that passes the route's schema, from `valuesByName` where a name matches. */
export function createSampleInput(routeKey, valuesByName, { includesOptional = false } = {}) {
  const { query, body, binaryBody } = CONTRACT[routeKey];
  const createPart = (schema) => schema && createSampleValue(schema, '', valuesByName, includesOptional);
  return {
    params: Object.fromEntries(
      Array.from(routeKey.matchAll(/\{(\w+)\}/g), ([, name]) => [name, valuesByName[name] ?? SAMPLE_STRINGS.at(-1)]),
    ),
    query: createPart(query),
    body: binaryBody ? Buffer.from('sample') : createPart(body),
  };
}
