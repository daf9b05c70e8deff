import { DAY_MS, HOUR_MS, MINUTE_MS } from '@superapp/domain/timeouts.ts';
import { createAdmin } from '@superapp/server/modules/users/create-admin.ts';
import { createHmac } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createPlace } from '../support/fixture-values.ts';
import { countCodes, runConcurrently, setUpServer } from '../support/set-up-server.ts';
import { TEST_CONFIG } from '../support/test-server.ts';

const server = await setUpServer({
  config: { signInLimits: { ...TEST_CONFIG.signInLimits, sendsPerIpPerHour: 8, sendsPerHour: 12 } },
});
const { call, send, clock, messaging } = server;
const email = 'ana@example.com';

const requestCode = (body = { email }, ip) => send(null, 'POST /auth/code', { body, ip });
const verifyCode = (code = messaging.getLatestCode(email)) =>
  send(null, 'POST /auth/verify', { body: { email, code } });
const verifyWrongCode = () => verifyCode(messaging.getLatestCode(email) === '000000' ? '111111' : '000000');

async function signIn(body) {
  clock.advanceTime(MINUTE_MS);
  const { destination } = await call(null, 'POST /auth/code', { body });
  return call(null, 'POST /auth/verify', { body: { ...body, code: messaging.getLatestCode(destination) } });
}

beforeEach(() => clock.advanceTime(2 * HOUR_MS));

test('creates a customer without a country and issues a JWT with user id, role and session id', async () => {
  const session = await signIn({ phone: '+503 7012 3456', language: 'en' });
  expect(session.user).toMatchObject({
    role: 'customer',
    phone: '+50370123456',
    country: null,
    name: '',
    language: 'en',
  });
  expect(JSON.parse(Buffer.from(session.token.split('.')[1], 'base64url'))).toMatchObject({
    sub: session.user.id,
    role: 'customer',
    sid: expect.any(String),
  });
  expect((await send(session, 'GET /merchants')).code).toBe('country_required');
});

test.each([
  [{ phone: '9999-0000', country: 'HN' }, { phone: '+504 9999 0000' }],
  [
    { phone: '(876) 210-1234', country: 'JM' },
    { phone: '1 876 210 1234', country: 'DO' },
  ],
  [{ email: ' Luis@Example.COM ' }, { email: 'luis@example.com' }],
])('treats %j and %j as one account', async (firstSpelling, secondSpelling) => {
  expect((await signIn(firstSpelling)).user.id).toBe((await signIn(secondSpelling)).user.id);
});

test.each([
  [{ phone: '+1 212 555 0123' }, 'country_not_supported', 'phone'],
  [{ phone: '999', country: 'HN' }, 'invalid_phone', 'phone'],
  [{ phone: '9999-0000' }, 'invalid_phone', 'phone'],
  [{ email: 'ana@example.com\r\nBcc: eve@example.com' }, 'invalid_email', 'email'],
  [{}, 'invalid_input', 'phone'],
])('refuses %j with %s and sends nothing', async (body, code, field) => {
  const messageCount = messaging.messages.length;
  expect((await requestCode(body)).body).toMatchObject({ code, details: { field } });
  expect(messaging.messages).toHaveLength(messageCount);
});

test('refuses a second code within 60 seconds and a sixth within an hour', async () => {
  const messageCount = messaging.messages.length;
  expect(countCodes(await runConcurrently(4, () => requestCode()))).toEqual({ ok: 1, rate_limited: 3 });
  for (let sendNumber = 2; sendNumber <= 6; sendNumber += 1) {
    clock.advanceTime(MINUTE_MS);
    expect((await requestCode()).code).toBe(sendNumber <= 5 ? 'ok' : 'rate_limited');
  }
  expect((await requestCode()).headers['retry-after']).toBe('3300');
  expect(messaging.messages).toHaveLength(messageCount + 5);
});

test('limits sends per IP address and in total', async () => {
  const requestCodes = (ip) => runConcurrently(9, (index) => requestCode({ email: `${ip}.${index}@example.com` }, ip));
  expect(countCodes(await requestCodes('127.0.0.2'))).toEqual({ ok: 8, rate_limited: 1 });
  expect(countCodes(await requestCodes('127.0.0.3'))).toEqual({ ok: 4, rate_limited: 5 });
});

test('locks after five wrong codes across resends, until an hour has passed', async () => {
  await requestCode();
  await runConcurrently(3, verifyWrongCode);
  clock.advanceTime(MINUTE_MS);
  await requestCode();
  expect(countCodes(await runConcurrently(4, verifyWrongCode))).toEqual({ sign_in_code_invalid: 2, sign_in_locked: 2 });
  expect((await verifyCode()).code).toBe('sign_in_locked');
  clock.advanceTime(58 * MINUTE_MS);
  expect((await requestCode()).code).toBe('sign_in_locked');
  clock.advanceTime(MINUTE_MS);
  expect((await signIn({ email })).user.email).toBe(email);
});

test('accepts a code once, even concurrently, and not after 10 minutes', async () => {
  await requestCode();
  expect(countCodes(await runConcurrently(5, () => verifyCode()))).toEqual({ ok: 1, sign_in_code_expired: 4 });
  clock.advanceTime(MINUTE_MS);
  await requestCode();
  clock.advanceTime(10 * MINUTE_MS);
  expect((await verifyCode()).code).toBe('sign_in_code_expired');
});

test('stores a six-digit code as an HMAC that is bound to its destination', async () => {
  await requestCode();
  const code = messaging.getLatestCode(email);
  expect(code).toMatch(/^\d{6}$/);
  const codeHash = createHmac('sha256', TEST_CONFIG.hashSecret).update(`code:${email}:${code}`).digest('base64url');
  expect(await server.countRows('signInChallenges', { codeHash })).toBe(1);
});

test('keeps a code valid for 10 minutes, also after a refused resend', async () => {
  await requestCode();
  clock.advanceTime(MINUTE_MS - 1);
  expect((await requestCode()).code).toBe('rate_limited');
  clock.advanceTime(9 * MINUTE_MS);
  expect((await verifyCode()).code).toBe('ok');
});

test.each([
  ['an hour', () => clock.advanceTime(59 * MINUTE_MS)],
  ['a correct code', () => verifyCode()],
])('allows five attempts again after %s', async (_name, resetFailureCount) => {
  await requestCode();
  await runConcurrently(4, verifyWrongCode);
  clock.advanceTime(MINUTE_MS);
  await resetFailureCount();
  await requestCode();
  expect((await verifyWrongCode()).body.details.remainingAttempts).toBe(4);
});

test('refuses the correct code of a suspended user', async () => {
  const body = { email: (await server.createUser({ suspended: true })).email };
  await requestCode(body);
  const code = messaging.getLatestCode(body.email);
  expect((await send(null, 'POST /auth/verify', { body: { ...body, code } })).code).toBe('account_suspended');
});

test("keeps the user's other sessions on sign-out", async () => {
  const user = await server.createUser();
  await call({ token: await server.createToken(user) }, 'POST /auth/sign-out');
  expect((await send(user, 'GET /me')).code).toBe('ok');
});

test('allows an immediate retry when the provider is unavailable', async () => {
  messaging.isAvailable = false;
  expect(await requestCode()).toMatchObject({ statusCode: 503, code: 'message_not_sent' });
  messaging.isAvailable = true;
  expect((await requestCode()).code).toBe('ok');
  expect(messaging.messages.at(-1).text.length).toBeLessThanOrEqual(70);
});

test.each([
  ['sign-out', (user) => call(user, 'POST /auth/sign-out')],
  ['suspension', (user) => server.updateRow('users', user.id, { suspended: true })],
  ['30 days', () => clock.advanceTime(30 * DAY_MS)],
  [
    'removal of the signature',
    (user) => (user.token = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${user.token.split('.')[1]}.`),
  ],
])('refuses a token after %s', async (_name, invalidateToken) => {
  const user = await server.createUser();
  expect((await send(user, 'GET /me')).code).toBe('ok');
  await invalidateToken(user);
  expect(await send(user, 'GET /me')).toMatchObject({ statusCode: 401, code: 'unauthenticated' });
});

test('changes the phone only with a code sent to a number that no other user has', async () => {
  const user = await server.createUser();
  await server.createUser({ phone: '+50498880001' });
  const changePhone = async (phone) => {
    const { destination } = await call(null, 'POST /auth/code', { body: { phone, country: 'HN' } });
    return send(user, 'PUT /me/phone', { body: { phone, code: messaging.getLatestCode(destination) } });
  };
  expect((await send(user, 'PUT /me/phone', { body: { phone: '9888-0002', code: '123456' } })).code).toBe(
    'sign_in_code_expired',
  );
  expect((await changePhone('9888-0001')).code).toBe('phone_in_use');
  expect((await changePhone('9888-0002')).body.phone).toBe('+50498880002');
});

test('keeps an applicant a customer, and accepts no request for admin', async () => {
  const user = await server.createUser();
  const requestRole = (body) => send(user, 'POST /me/role-request', { body });
  const application = { role: 'courier', vehicle: { class: 'motorcycle', model: 'Honda XR', plate: 'BAK 1' } };
  expect((await requestRole({ role: 'admin' })).body.details.field).toBe('role');
  expect((await send(user, 'PATCH /me', { body: { role: 'admin' } })).body.details.field).toBe('role');
  expect((await requestRole({ role: 'courier' })).body.details.field).toBe('vehicle');
  expect((await requestRole(application)).body).toMatchObject({
    role: 'customer',
    roleRequest: { ...application, status: 'pending' },
  });
  expect((await requestRole(application)).code).toBe('role_request_not_allowed');
});

test('requires the business details of a merchant application', async () => {
  const user = await server.createUser();
  const requestRole = (business) => send(user, 'POST /me/role-request', { body: { role: 'merchant_staff', business } });
  const business = { name: 'Moda Lenca', category: 'shop', address: createPlace(1) };
  expect((await requestRole()).body).toMatchObject({ details: { field: 'business' } });
  expect((await requestRole(business)).body).toMatchObject({ details: { field: 'shopCategory' } });
  expect((await requestRole({ ...business, shopCategory: 'clothing' })).body.roleRequest.status).toBe('pending');
});

test('refuses a role request from a user who already has a role', async () => {
  const { staff } = await server.createMerchant();
  const body = { role: 'courier', vehicle: { class: 'motorcycle', model: 'Honda XR', plate: 'BAK 1' } };
  expect((await send(staff, 'POST /me/role-request', { body })).code).toBe('role_request_not_allowed');
});

test("createAdmin applies to a customer's existing session, and refuses a courier", async () => {
  const [customer, courier] = [await server.createUser(), await server.createCourier({ online: false })];
  await createAdmin(server.db, customer.email);
  expect((await send(customer, 'GET /orders', { query: { relation: 'admin' } })).code).toBe('ok');
  await expect(createAdmin(server.db, courier.email)).rejects.toMatchObject({ code: 'role_request_not_allowed' });
});
