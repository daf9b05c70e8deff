import { CONTRACT } from '@superapp/domain/contract/index.ts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createOwnedRecords, createSampleInput } from '../support/contract-requests.ts';
import { setUpServer } from '../support/set-up-server.ts';

const server = await setUpServer();
let records = await createOwnedRecords(server);

const REQUESTS_PER_ROUTE = Number(process.env.MALFORMED_REQUEST_COUNT ?? 40);
const DESTRUCTIVE_ROUTE_PATTERN = /\/(suspend|reassign|cancel|staff|terms|\{zoneId\})$/;
const UNUSUAL_VALUES = [
  undefined,
  null,
  true,
  0,
  -1,
  1.5,
  5e-324,
  90,
  1e9,
  2 ** 31,
  2 ** 53,
  1e308,
  '',
  ' ',
  '0',
  '\u0000',
  '\ud800',
  '🌮',
  "'; DROP TABLE users; --",
  '%_\\',
  '{{x}}',
  'x'.repeat(600),
  '0000-00-00',
  '2027-02-30',
  '2027-06-30T23:59:60Z',
  '2999-12-31T23:59:59+23:59',
  'ffffffff-ffff-ffff-ffff-ffffffffffff',
  Buffer.from('999999999999999,999999999999999').toString('base64url'),
  [],
  [null],
  [[[]]],
  {},
  { toString: 1 },
];

function listPaths(value) {
  if (typeof value !== 'object' || Buffer.isBuffer(value)) return [];
  return Object.entries(value ?? {}).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

function replaceValue(input, [key, ...restOfPath], value) {
  return Object.assign(Array.isArray(input) ? [] : {}, input, {
    [key]: restOfPath.length > 0 ? replaceValue(input[key], restOfPath, value) : value,
  });
}

/** Path and query parameters are always text. */
function applyMutation({ input, path, value }) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return replaceValue(input, path, path[0] === 'body' ? value : text?.toWellFormed());
}

test.each(Object.keys(CONTRACT))('%s answers malformed input without a 5xx', async (routeKey) => {
  const { roles } = CONTRACT[routeKey];
  const { customer, staff, courier, admin } = records.callers;
  const caller = [customer, staff, courier, admin].find(({ role }) => roles.includes(role));
  const mutations = [true, false].flatMap((includesOptional) => {
    const input = createSampleInput(routeKey, records.valuesByName, { includesOptional });
    return listPaths(input)
      .filter((path) => path.length > 1 || (path[0] === 'body' && input.body))
      .flatMap((path) => UNUSUAL_VALUES.map((value) => ({ input, path, value })));
  });
  const sampleSize = Math.min(mutations.length, REQUESTS_PER_ROUTE);
  const [sampledMutations] = fc.sample(
    fc.shuffledSubarray(mutations, { minLength: sampleSize, maxLength: sampleSize }),
    { seed: 4, numRuns: 1 },
  );

  const invalidJsonInput = {
    ...createSampleInput(routeKey, records.valuesByName),
    body: Buffer.from('{"a":'),
    headers: { 'content-type': 'application/json' },
  };
  const codes = await Promise.all(
    [invalidJsonInput, ...sampledMutations.map(applyMutation)].map(async (input) => {
      const { statusCode, code } = await server.send(caller, routeKey, input);
      expect(
        statusCode < 500 && /^[a-z_]+$/.test(code) && code !== 'unauthenticated',
        `${JSON.stringify(input)} got ${statusCode} ${code}`,
      ).toBe(true);
      return code;
    }),
  );
  if (codes.includes('ok') && DESTRUCTIVE_ROUTE_PATTERN.test(routeKey)) records = await createOwnedRecords(server);
});

test.each([
  [
    'a body above the size limit',
    JSON.stringify({ email: 'x'.repeat(300_000) }),
    'application/json',
    'payload_too_large',
  ],
  ['deeply nested JSON', `{"email":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, 'application/json', 'invalid_input'],
  ['a prototype key', '{"__proto__":{"role":"admin"}}', 'application/json', 'invalid_input'],
  ['another content type', 'email=a', 'application/x-www-form-urlencoded', 'unsupported_media_type'],
])('refuses %s', async (_name, text, contentType, code) => {
  expect(
    (await server.send(null, 'POST /auth/code', { body: Buffer.from(text), headers: { 'content-type': contentType } }))
      .code,
  ).toBe(code);
});

test('refuses deep nesting inside an address, whose unknown fields are otherwise ignored', async () => {
  const customer = await server.createCustomer();
  const request = await server.buildOrderRequest(customer, { type: 'ride' });
  const text = JSON.stringify(request).replace(
    '"dropoff":{',
    `"dropoff":{"extra":${'['.repeat(100_000)}${']'.repeat(100_000)},`,
  );
  const { body } = await server.send(customer, 'POST /orders', {
    body: Buffer.from(text),
    headers: { 'content-type': 'application/json' },
    idempotencyKey: 'key',
  });
  expect(body).toMatchObject({ code: 'invalid_input', message: 'body is nested more than 16 levels deep' });
});
