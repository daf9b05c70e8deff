import { expect, test } from 'vitest';
import { CITY_CENTER } from '../support/fixture-values.ts';
import { createOrderSteps } from '../support/order-steps.ts';
import { setUpServer } from '../support/set-up-server.ts';

const server = await setUpServer();
const { call, send } = server;
const { sendStep, sendCourierStep, getOrder } = createOrderSteps(server);

test('shows each party only its own fields', async () => {
  const fixture = await server.createOrder({ status: 'picked_up' });
  const views = await Promise.all(
    [fixture.merchant.staff, fixture.courier, await server.createUser({ role: 'admin' })].map((user) =>
      getOrder(fixture, user),
    ),
  );
  const [merchantView, courierView] = views;
  for (const view of views) expect(view).not.toHaveProperty('deliveryCode');
  for (const view of [merchantView, courierView]) expect(view).not.toHaveProperty('card');
  for (const view of [merchantView, fixture.order]) expect(view).not.toHaveProperty('courierEarnings');
  expect(merchantView).toMatchObject({ dropoff: null, customerName: 'Ana L.' });
  expect(courierView).toMatchObject({ dropoff: fixture.order.dropoff, courierEarnings: 1600 });
  expect(
    (await sendCourierStep(fixture, 'deliver', { deliveryCode: fixture.order.deliveryCode })).body.dropoff,
  ).toBeNull();
});

test('hides the road route, which ends at the drop-off, from the merchant', async () => {
  const fixture = await server.createOrder();
  const { lat, lng } = fixture.order.dropoff;
  const route = [CITY_CENTER, { lat, lng }];
  await server.updateRow('orders', fixture.order.id, { route });
  expect((await getOrder(fixture)).route).toEqual(route);
  expect((await getOrder(fixture, fixture.merchant.staff)).route).toBeNull();
});

test('treats a courier or staff member as the customer of their own order', async () => {
  const merchant = await server.createMerchant({ cashbackBps: 500 });
  const fixture = await server.createOrder({ customer: merchant.staff, paymentMethod: 'cash' });
  expect(fixture.order.deliveryCode).toMatch(/^\d{4}$/);
  expect((await sendStep(merchant.staff, fixture, 'accept', { preparationMinutes: 5 })).code).toBe('forbidden');
  expect(
    (await call(merchant.staff, 'POST /orders/quote', { body: server.buildQuoteRequest({ merchant }) })).cashback,
  ).toBe(0);
  expect((await call(merchant.staff, 'GET /orders')).items).toEqual([]);
  expect((await call(merchant.staff, 'GET /orders', { query: { relation: 'customer' } })).items).toHaveLength(1);
});

test.each([
  ['María de los Ángeles Paz', 'María Á.'],
  ['Keisha 🌺 Brown', 'Keisha B.'],
])('the merchant sees the customer %s as %s', async (name, expectedName) => {
  const fixture = await server.createOrder({ customer: await server.createCustomer({ name }) });
  expect((await getOrder(fixture, fixture.merchant.staff)).customerName).toBe(expectedName);
});

test("shows the courier's full name only to admins", async () => {
  const fixture = await server.createOrder({ status: 'courier_assigned' });
  expect(fixture.order.courier.name).toBe('Carlos M.');
  expect((await getOrder(fixture, await server.createUser({ role: 'admin' }))).courier.name).toBe('Carlos Mejía');
});

test('hides the proof photo from the merchant', async () => {
  const fixture = await server.createOrder({ status: 'picked_up' });
  const photoId = await server.uploadPhoto(fixture.courier);
  await sendCourierStep(fixture, 'deliver', { photoId });
  expect((await getOrder(fixture)).proofPhotoUrl).toBe(`/photos/${photoId}`);
  expect((await getOrder(fixture, fixture.merchant.staff)).proofPhotoUrl).toBeNull();
  expect((await send(fixture.merchant.staff, 'GET /photos/{photoId}', { params: { photoId } })).statusCode).toBe(404);
});

test('shows a private pickup to the courier only until the order ends', async () => {
  const fixture = await server.createOrder({ type: 'ride', status: 'picked_up' });
  expect((await getOrder(fixture, fixture.courier)).pickup).toEqual(fixture.order.pickup);
  expect((await sendCourierStep(fixture, 'deliver')).body.pickup).toBeNull();
});

test('shows the review flag of a failed delivery only to admins', async () => {
  const fixture = await server.createOrder({ status: 'picked_up' });
  await sendCourierStep(fixture, 'fail', { reason: 'refused' });
  expect((await getOrder(fixture, await server.createUser({ role: 'admin' }))).attentionReason).toBe('delivery_failed');
  for (const user of [fixture.customer, fixture.courier, fixture.merchant.staff]) {
    expect(await getOrder(fixture, user)).not.toHaveProperty('attentionReason');
  }
});

test.each(['admin', 'courier', 'merchant'])('refuses a customer the order list of relation=%s', async (relation) => {
  expect((await send(await server.createUser(), 'GET /orders', { query: { relation } })).code).toBe('forbidden');
});

test('lists active and past orders separately', async () => {
  const pastFixture = await server.createOrder({ type: 'errand' });
  const { customer } = pastFixture;
  await sendStep(customer, pastFixture, 'cancel', { expectedCancellationFee: 0 });
  const activeFixture = await server.createOrder({ type: 'errand', customer });
  const listIds = async (state) =>
    (await call(customer, 'GET /orders', { query: { state } })).items.map(({ id }) => id);
  expect([await listIds('active'), await listIds('past')]).toEqual([[activeFixture.order.id], [pastFixture.order.id]]);
});
