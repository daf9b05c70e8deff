import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import { expect, test } from 'vitest';
import { createOrderSteps } from '../support/order-steps.ts';
import { countCodes, runConcurrently, setUpServer } from '../support/set-up-server.ts';

const server = await setUpServer();
const { call, gateway } = server;
const { sendCourierStep, getOrder, listGatewayCalls } = createOrderSteps(server);

const getWrongCode = ({ order }) => (order.deliveryCode === '0000' ? '1111' : '0000');

test('locks delivery, by photo too, after five wrong codes', async () => {
  const fixture = await server.createOrder({ status: 'picked_up' });
  const sendWrongCode = () => sendCourierStep(fixture, 'deliver', { deliveryCode: getWrongCode(fixture) }, 'key');
  expect((await sendCourierStep(fixture, 'deliver')).code).toBe('proof_required');
  expect((await sendWrongCode()).body).toMatchObject({
    code: 'delivery_code_invalid',
    details: { remainingAttempts: 4 },
  });
  expect(countCodes(await runConcurrently(8, sendWrongCode))).toEqual({
    delivery_code_invalid: 3,
    delivery_code_locked: 5,
  });
  for (const proof of [
    { deliveryCode: fixture.order.deliveryCode },
    { photoId: await server.uploadPhoto(fixture.courier) },
  ]) {
    expect((await sendCourierStep(fixture, 'deliver', proof)).code).toBe('delivery_code_locked');
  }
  expect(await getOrder(fixture)).toMatchObject({ status: 'picked_up', isCodeLocked: true });
});

test('accepts a photo for one order only, and needs the age check for restricted items', async () => {
  const merchant = await server.createMerchant({ items: [{ ageRestricted: true }] });
  const fixture = await server.createOrder({ status: 'picked_up', merchant });
  const photoId = await server.uploadPhoto(fixture.courier);
  expect((await sendCourierStep(fixture, 'deliver', { photoId })).code).toBe('age_confirmation_required');
  expect((await sendCourierStep(fixture, 'deliver', { photoId, isAgeConfirmed: true })).body).toMatchObject({
    status: 'delivered',
    proofPhotoUrl: `/photos/${photoId}`,
  });
  const nextFixture = await server.createOrder({ status: 'picked_up', courier: fixture.courier });
  expect((await sendCourierStep(nextFixture, 'deliver', { photoId })).body.details.field).toBe('photoId');
});

test('starts a ride only with the code and ends it without proof', async () => {
  const fixture = await server.createOrder({ type: 'ride', status: 'courier_assigned' });
  expect((await sendCourierStep(fixture, 'pickup')).code).toBe('proof_required');
  expect((await sendCourierStep(fixture, 'pickup', { deliveryCode: getWrongCode(fixture) })).code).toBe(
    'delivery_code_invalid',
  );
  await sendCourierStep(fixture, 'pickup', { deliveryCode: fixture.order.deliveryCode });
  expect((await sendCourierStep(fixture, 'deliver')).body.status).toBe('delivered');
});

test('keeps a ride locked when its driver releases it', async () => {
  const fixture = await server.createOrder({ type: 'ride', status: 'courier_assigned' });
  await runConcurrently(5, () => sendCourierStep(fixture, 'pickup', { deliveryCode: getWrongCode(fixture) }));
  await sendCourierStep(fixture, 'release');
  expect(await getOrder(fixture)).toMatchObject({ status: 'placed', isCodeLocked: true });
});

test('holds the maximum of a buy errand and captures the receipt amount', async () => {
  const fixture = await server.createOrder({
    type: 'errand',
    errandKind: 'buy',
    maxPurchase: 50_000,
    status: 'picked_up',
  });
  const photoId = await server.uploadPhoto(fixture.courier);
  const deliverOrder = () => sendCourierStep(fixture, 'deliver', { deliveryCode: fixture.order.deliveryCode });
  expect((await deliverOrder()).code).toBe('receipt_required');
  expect((await sendCourierStep(fixture, 'receipt', { amount: 50_001, photoId })).code).toBe('amount_out_of_range');
  await sendCourierStep(fixture, 'receipt', { amount: 43_250, photoId });
  await deliverOrder();
  expect(await listGatewayCalls(fixture)).toEqual(['authorise 56000', 'capture 49250']);
  expect((await call(fixture.courier, 'GET /courier/earnings')).cashBalance).toBe(6750);
});

test.each([
  ['respond', 'delivered', 0],
  ['decline', 'cancelled', 50_000],
])('ends a cash request within the request when the capture outcome is %s', async (outcome, status, cashBalance) => {
  const fixture = await server.createOrder({ type: 'cash', status: 'picked_up' });
  expect((await sendCourierStep(fixture, 'deliver', { photoId: await server.uploadPhoto(fixture.courier) })).code).toBe(
    'proof_required',
  );
  gateway.scriptOutcomes('capture', outcome);
  expect((await sendCourierStep(fixture, 'deliver', { deliveryCode: fixture.order.deliveryCode })).body.status).toBe(
    status,
  );
  expect((await call(fixture.courier, 'GET /courier/earnings')).cashBalance).toBe(cashBalance);
  expect((await call(fixture.customer, 'GET /wallet')).outstandingBalance).toBe(0);
});

test('makes the courier wait while the capture of a cash request is unknown', async () => {
  const fixture = await server.createOrder({ type: 'cash', status: 'picked_up' });
  gateway.scriptOutcomes('capture', 'lose_response');
  expect((await sendCourierStep(fixture, 'deliver', { deliveryCode: fixture.order.deliveryCode })).body).toMatchObject({
    status: 'picked_up',
    codeVerifiedAt: expect.any(String),
  });
  expect((await sendCourierStep(fixture, 'fail', { reason: 'incident' })).code).toBe('invalid_transition');
  await server.runPendingJobs();
  expect(await getOrder(fixture)).toMatchObject({ status: 'delivered', paymentStatus: 'captured' });
});

test('allows "unreachable" only 10 minutes after arrival at the drop-off', async () => {
  const fixture = await server.createOrder({ status: 'courier_assigned' });
  for (const step of ['arrive', 'pickup']) await sendCourierStep(fixture, step);
  const reportUnreachable = () => sendCourierStep(fixture, 'fail', { reason: 'unreachable' });
  await server.advanceTime(20 * MINUTE_MS);
  expect((await reportUnreachable()).code).toBe('wait_not_elapsed');
  await sendCourierStep(fixture, 'arrive');
  await server.advanceTime(10 * MINUTE_MS - 1);
  expect((await reportUnreachable()).code).toBe('wait_not_elapsed');
  await server.advanceTime(1);
  expect((await reportUnreachable()).body).toMatchObject({ status: 'cancelled', cancelReason: 'unreachable' });
});

test('cancels at once for an under-age recipient, releases the hold and pays the courier', async () => {
  const fixture = await server.createOrder({ status: 'picked_up' });
  expect((await sendCourierStep(fixture, 'fail', { reason: 'under_age' })).body).toMatchObject({
    status: 'cancelled',
    cancelReason: 'under_age',
    cancellationFee: 0,
    courierEarnings: 1600,
  });
  expect(await listGatewayCalls(fixture)).toEqual(['authorise 12000', 'voidAuthorisation']);
});

test('accepts a receipt that equals maxPurchase', async () => {
  const fixture = await server.createOrder({
    type: 'errand',
    errandKind: 'pay',
    maxPurchase: 50_000,
    status: 'picked_up',
  });
  const photoId = await server.uploadPhoto(fixture.courier);
  expect((await sendCourierStep(fixture, 'receipt', { amount: 50_000, photoId })).body.total).toBe(56_000);
});

test('refuses a receipt for a send errand', async () => {
  const fixture = await server.createOrder({ type: 'errand', status: 'picked_up' });
  const photoId = await server.uploadPhoto(fixture.courier);
  expect((await sendCourierStep(fixture, 'receipt', { amount: 100, photoId })).code).toBe('invalid_transition');
});
