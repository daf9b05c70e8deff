import { MINUTE_MS, SESSION_TTL_MS } from '@superapp/domain/timeouts.ts';
import { createExpoPushNotifier } from '@superapp/server/adapters/expo-push-notifier.ts';
import { sendOrderNotification } from '@superapp/server/modules/notifications/order-notifications.ts';
import { checkPushReceipts } from '@superapp/server/modules/notifications/push-results.ts';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startHttpDouble } from '../support/http-double.ts';
import { setUpServer } from '../support/set-up-server.ts';

const scriptedResponses = [];
const expo = await startHttpDouble(
  ({ body }) =>
    scriptedResponses.shift() ?? [200, { data: JSON.parse(body).map(() => ({ status: 'ok', id: randomUUID() })) }],
);
const notifier = createExpoPushNotifier({
  baseUrl: expo.url,
  accessToken: 'secret',
  retryDelaysMs: [1, 1],
  timeoutMs: 30_000,
});
const server = await setUpServer({ adapters: { notifier } });
afterAll(expo.close);
beforeEach(() => {
  expo.requests.length = scriptedResponses.length = 0;
});

const createErrorStatus = (error) => ({ status: 'error', message: error, details: { error } });
const drainRequestBodies = () => expo.requests.splice(0).map(({ body }) => JSON.parse(body));
const sendToTokens = (pushTokens) =>
  notifier.sendNotifications([
    { userId: 'user', pushTokens, title: 'Title', body: 'Body', data: { subject: 'order' } },
  ]);

async function createDevice() {
  const { courier, order } = await server.createOrder({ status: 'courier_assigned' });
  const pushToken = `ExponentPushToken[${randomUUID()}]`;
  await server.call(courier, 'PUT /me/push-token', { body: { pushToken } });
  async function sendOffer() {
    await sendOrderNotification(server.context, { kind: 'job_offer', orderId: order.id });
    return drainRequestBodies().flat();
  }
  return { courier, order, pushToken, sendOffer };
}

test('sends an offer with high priority, its lifetime and identifiers only', async () => {
  const { courier, order, pushToken, sendOffer } = await createDevice();
  expect(await sendOffer()).toEqual([
    {
      to: pushToken,
      title: expect.any(String),
      body: expect.any(String),
      sound: 'default',
      priority: 'high',
      ttl: 30,
      channelId: 'requests',
      data: { userId: courier.id, audience: 'courier', subject: 'offer', orderId: order.id },
    },
  ]);
});

test.each([
  ['sign-out', ({ courier }) => server.call(courier, 'POST /auth/sign-out')],
  ['suspension', ({ courier }) => server.updateRow('users', courier.id, { suspended: true })],
  ['session expiry', () => server.clock.advanceTime(SESSION_TTL_MS)],
  [
    "another user's sign-in on the device",
    async ({ pushToken }) => server.call(await server.createUser(), 'PUT /me/push-token', { body: { pushToken } }),
  ],
  [
    'a DeviceNotRegistered ticket',
    ({ sendOffer }) => {
      scriptedResponses.push([200, { data: [createErrorStatus('DeviceNotRegistered')] }]);
      return sendOffer();
    },
  ],
])('stops sending to a device after %s', async (_name, endRegistration) => {
  const device = await createDevice();
  expect(await device.sendOffer()).toHaveLength(1);
  await endRegistration(device);
  expect(await device.sendOffer()).toEqual([]);
});

test('checks a receipt every 15 minutes until it is ready, and drops an unregistered token', async () => {
  await server.db.deleteFrom('pushTickets').execute();
  const { sendOffer } = await createDevice();
  scriptedResponses.push(
    [200, { data: [{ status: 'ok', id: 'ticket' }] }],
    [200, { data: {} }],
    [200, { data: { ticket: createErrorStatus('DeviceNotRegistered') } }],
  );
  await sendOffer();

  for (const [minutes, expectedBodies] of [
    [14, []],
    [1, [{ ids: ['ticket'] }]],
    [15, [{ ids: ['ticket'] }]],
    [15, []],
  ]) {
    server.clock.advanceTime(minutes * MINUTE_MS);
    await checkPushReceipts(server.context);
    expect(drainRequestBodies()).toEqual(expectedBodies);
  }
  expect(await sendOffer()).toEqual([]);
});

test('sends at most 100 messages per authenticated request', async () => {
  const results = await sendToTokens(Array.from({ length: 101 }, (_, index) => `token-${index}`));
  expect(results).toHaveLength(101);
  expect(expo.requests[0]).toMatchObject({ url: '/--/api/v2/push/send', headers: { authorization: 'Bearer secret' } });
  expect(drainRequestBodies().map(({ length }) => length)).toEqual([100, 1]);
});

test('retries 429, 5xx and only the throttled messages', async () => {
  scriptedResponses.push(
    [429, {}],
    [503, {}],
    [200, { data: [{ status: 'ok', id: 'first' }, createErrorStatus('MessageRateExceeded')] }],
  );
  expect(await sendToTokens(['a', 'b'])).toMatchObject([
    { status: 'accepted' },
    { status: 'accepted', pushToken: 'b' },
  ]);
  expect(drainRequestBodies().map((messages) => messages.map(({ to }) => to).join())).toEqual([
    'a,b',
    'a,b',
    'a,b',
    'b',
  ]);
});

test('does not retry a 400, and rejects when the retries are exhausted', async () => {
  scriptedResponses.push([400, { errors: [{ code: 'VALIDATION_ERROR' }] }], [500, {}], [500, {}], [500, {}]);
  expect(await sendToTokens(['a'])).toMatchObject([{ status: 'failed', reason: 'VALIDATION_ERROR' }]);
  await expect(sendToTokens(['a'])).rejects.toThrow('status=500');
  expect(expo.requests).toHaveLength(4);
});
