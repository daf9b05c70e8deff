import { CONTRACT } from '@superapp/domain/contract/index.ts';
import { expect, test } from 'vitest';
import { createOwnedRecords, createSampleInput } from '../support/contract-requests.ts';
import { setUpServer } from '../support/set-up-server.ts';
import { openSocket } from '../support/test-socket.ts';

const server = await setUpServer();
let records = await createOwnedRecords(server);

const EVERYONE = Object.keys(records.callers);
const SIGNED_IN = EVERYONE.filter((name) => name !== 'signedOut');
const ORDER_PARTIES = ['admin', 'staff', 'courier', 'customer'];

/** Who may call each route, declared independently of the contract. `customer`, `staff` and `courier` own the records. */
const ALLOWED_CALLERS = [
  [
    /^GET \/(health|ready|capabilities|shared-order|images\/\{imageId\})$|^POST \/(auth\/(code|verify)|payments\/callback)$/,
    EVERYONE,
  ],
  [/^\w+ \/(me|wallet)(\/[\w-]+)?$|^POST \/auth\/sign-out$/, SIGNED_IN],
  [/^\w+ \/(addresses|cards|photos|orders|orders\/quote|pay-codes\/resolve|merchant-payments)$/, SIGNED_IN],
  [/^GET \/(merchants(\/\{merchantId\}(\/items)?)?|items|promotions|service-area|places(\/nearest)?)$/, SIGNED_IN],
  [/^\w+ \/(addresses|cards|payments)\/\{\w+\}(\/make-default)?$/, ['customer']],
  [/^\w+ \/orders\/\{orderId\}\/messages/, ['courier', 'customer']],
  [/^\w+ \/orders\/\{orderId\}\/share-links$/, ['customer']],
  [/^GET \/photos\/\{photoId\}$/, ['admin', 'customer']],
  [/^GET \/(orders\/\{orderId\}|couriers\/\{courierId\}\/state)$/, ORDER_PARTIES],
  [/^POST \/orders\/\{orderId\}\/(cancel|rating|tip)$/, ['customer']],
  [/^POST \/orders\/\{orderId\}\/(accept|reject|mark-ready|remove-line)$/, ['staff']],
  [/^POST \/orders\/\{orderId\}\/(arrive|pickup|receipt|deliver|fail|release)$/, ['courier']],
  [/^\w+ \/courier\/.*\{/, ['courier']],
  [/^\w+ \/courier\//, ['otherCourier', 'courier']],
  [/^\w+ \/merchant\/.*\{/, ['staff']],
  [/^\w+ \/merchant(\/|$)/, ['otherStaff', 'staff']],
  [/^\w+ \/admin\//, ['admin']],
];

/** Calling these as an allowed user ends a session, or changes a record that later routes need. */
const DESTRUCTIVE_ROUTE_PATTERN = /^DELETE |\/(sign-out|cancel|release|suspend|reassign|staff|terms|\{zoneId\})$/;

function isAccessDenied(routeKey, { statusCode, code }) {
  // Another user's record is reported as missing, so that its existence is not revealed.
  const hidesForeignRecords =
    routeKey.includes('{') && CONTRACT[routeKey].roles !== 'public' && !routeKey.includes('/admin/');
  return (
    code === 'unauthenticated' ||
    code === 'forbidden' ||
    (hidesForeignRecords && (statusCode === 404 || code === 'offer_unavailable'))
  );
}

test.each(Object.keys(CONTRACT))('%s', async (routeKey) => {
  const [, allowedNames] = ALLOWED_CALLERS.find(([pattern]) => pattern.test(routeKey)) ?? [];
  expect(allowedNames, 'The route needs a row in ALLOWED_CALLERS').toBeDefined();
  const { callers, valuesByName } = records;
  const input = createSampleInput(routeKey, valuesByName);
  if (routeKey.includes('/offers/')) {
    input.params = (await server.createOrder({ type: 'errand' })).params;
    await server.createOffer(input.params.orderId, callers.courier.id);
  }

  async function checkAccess(name) {
    const response = await server.send(callers[name], routeKey, input);
    expect(isAccessDenied(routeKey, response), `${name} got ${response.code}`).toBe(!allowedNames.includes(name));
    expect(response.statusCode).toBeLessThan(500);
    return response.code;
  }

  // Refused callers go first, while the records are still in their initial state.
  await Promise.all(EVERYONE.filter((name) => !allowedNames.includes(name)).map(checkAccess));
  const codes = await Promise.all(allowedNames.map(checkAccess));
  if (codes.includes('ok') && DESTRUCTIVE_ROUTE_PATTERN.test(routeKey)) records = await createOwnedRecords(server);
});

test.each([
  ['orders', 'orderId', ORDER_PARTIES],
  ['courierStates', 'courierId', ORDER_PARTIES],
  ['users', 'userId', ['customer']],
])('channel %s', async (prefix, idName, allowedNames) => {
  const { callers, valuesByName } = await createOwnedRecords(server);
  for (const name of EVERYONE) {
    const { firstReplies } = await openSocket(server, callers[name], `${prefix}/${valuesByName[idName]}`);
    expect(firstReplies[0].type, name).toBe(allowedNames.includes(name) ? 'event' : 'error');
  }
});

test('the OpenAPI document lists exactly the routes of the contract', async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();
  const routeKeys = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(routeKeys.sort()).toEqual(Object.keys(CONTRACT).sort());
  expect((await server.app.inject('/docs')).body).toContain('swagger-ui');
});
