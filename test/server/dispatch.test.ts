import { MINUTE_MS, SECOND_MS } from '@superapp/domain/timeouts.ts';
import { afterEach, expect, test } from 'vitest';
import { createPlace } from '../support/fixture-values.ts';
import { countCodes, runConcurrently, setUpServer } from '../support/set-up-server.ts';
import { openSocket } from '../support/test-socket.ts';

const server = await setUpServer();
const { call, send, db, runDispatch } = server;

const createCourierAt = (distanceKm, options) =>
  server.createCourier({ position: createPlace(distanceKm), ...options });
const listOffers = async (courier) => (await call(courier, 'GET /courier/offers')).items;
const countOffers = (...couriers) => Promise.all(couriers.map(async (courier) => (await listOffers(courier)).length));
const acceptOffer = (courier, { params }) => send(courier, 'POST /courier/offers/{orderId}/accept', { params });

/** Advances the clock while every courier keeps reporting the same position, then runs a round. */
async function dispatchAfter(durationMs) {
  await db
    .updateTable('courierStates')
    .set({ updatedAt: new Date(server.clock.getNow().getTime() + durationMs) })
    .where('online', '=', true)
    .execute();
  await server.advanceTime(durationMs);
  await runDispatch();
}

afterEach(async () => {
  await db.updateTable('courierStates').set({ online: false }).execute();
  // The first pass releases assigned jobs and the second cancels them.
  await server.advanceTime(60 * MINUTE_MS);
  await server.advanceTime(60 * MINUTE_MS);
});

test('offers exclusively, moves on after a skip or 30 seconds, and opens to everyone nearby after two minutes', async () => {
  const couriers = await Promise.all([0.5, 1, 1.5, 2, 9].map((distanceKm) => createCourierAt(distanceKm)));
  const fixture = await server.createOrder({ type: 'errand' });
  await runConcurrently(3, runDispatch);
  await dispatchAfter(29 * SECOND_MS);
  expect(await countOffers(...couriers)).toEqual([1, 0, 0, 0, 0]);
  expect((await acceptOffer(couriers[1], fixture)).code).toBe('offer_unavailable');

  await call(couriers[0], 'POST /courier/offers/{orderId}/skip', fixture);
  await runDispatch();
  expect(await countOffers(...couriers)).toEqual([0, 1, 0, 0, 0]);
  await dispatchAfter(30 * SECOND_MS);
  expect(await countOffers(...couriers)).toEqual([0, 0, 1, 0, 0]);
  expect((await acceptOffer(couriers[1], fixture)).code).toBe('offer_unavailable');

  await dispatchAfter(61 * SECOND_MS);
  expect(await countOffers(...couriers)).toEqual([0, 1, 1, 1, 0]);
  expect(countCodes(await Promise.all(couriers.map((courier) => acceptOffer(courier, fixture))))).toEqual({
    ok: 1,
    offer_unavailable: 4,
  });
  expect(await countOffers(...couriers)).toEqual([0, 0, 0, 0, 0]);
});

test("measures an offer's distance to the approximate point of a private pickup", async () => {
  const courier = await createCourierAt(1);
  const { order } = await server.createOrder({ type: 'errand' });
  await server.createOffer(order.id, courier.id);
  // The distance to the exact pickup is 1.5 km.
  expect((await server.call(courier, 'GET /courier/offers')).items).toMatchObject([
    { pickup: { lat: 14.08, lng: -87.205 }, pickupDistanceKm: 1.824 },
  ]);
});

test('reveals the address of a private pickup only after acceptance', async () => {
  const courier = await createCourierAt(1);
  const pickup = createPlace(0, { text: 'Casa 12', note: 'Portón azul' });
  const fixture = await server.createOrder({ type: 'errand', pickup });
  await runDispatch();
  expect(JSON.stringify(await listOffers(courier))).not.toMatch(/Casa 12|Portón/);
  expect((await acceptOffer(courier, fixture)).body.pickup).toMatchObject(pickup);
});

test('pushes an offer with the fee and the neighbourhood, but not the address', async () => {
  const courier = await createCourierAt(1);
  const socket = await openSocket(server, courier, `users/${courier.id}`);
  const dropoff = createPlace(2, { text: 'Casa 77', note: 'Portón verde' });
  await server.createOrder({ status: 'accepted', paymentMethod: 'cash', dropoff });
  await runDispatch();
  const { offers } = await socket.waitForData(({ kind }) => kind === 'offers');
  expect(offers).toMatchObject([
    {
      type: 'delivery',
      fee: 1600,
      cashToCollect: 12_000,
      pickupDistanceKm: 1.5,
      tripDistanceKm: 3,
      pickup: { text: 'Baleadas La Ceiba' },
    },
  ]);
  expect(JSON.stringify(offers)).not.toMatch(new RegExp(`Casa 77|Portón|${dropoff.lat}`));
  await server.runPendingJobs();
  expect(server.messaging.notifications).toContainEqual(
    expect.objectContaining({ userId: courier.id, ttlSeconds: 30 }),
  );
});

test('offers nothing to offline, stale, suspended, out-of-zone or busy couriers, or for their own order', async () => {
  const staleCourier = await createCourierAt(0);
  server.clock.advanceTime(91 * SECOND_MS);
  const suspendedCourier = await createCourierAt(0);
  await server.updateRow('users', suspendedCourier.id, { suspended: true });
  await Promise.all([
    createCourierAt(0, { online: false }),
    createCourierAt(51),
    server.createOrder({ status: 'picked_up' }),
  ]);
  const { order } = await server.createOrder({
    type: 'errand',
    customer: await createCourierAt(0),
    paymentMethod: 'cash',
  });
  const listRecipientIds = async () =>
    (await db.selectFrom('offers').select('courierId').where('orderId', '=', order.id).execute()).map(
      ({ courierId }) => courierId,
    );
  await runDispatch();
  expect(await listRecipientIds()).toEqual([]);
  await dispatchAfter(6 * MINUTE_MS);
  await dispatchAfter(3 * MINUTE_MS);
  expect(await listRecipientIds()).toEqual([staleCourier.id]);
});

test('offers to a courier whose position is exactly 90 seconds old', async () => {
  const courier = await createCourierAt(0);
  server.clock.advanceTime(90 * SECOND_MS);
  await server.createOrder({ type: 'errand' });
  await runDispatch();
  expect(await countOffers(courier)).toEqual([1]);
});

test('offers no order that awaits its payment or its merchant', async () => {
  const courier = await createCourierAt(0);
  await server.createOrder();
  server.gateway.scriptOutcomes('authorise', 'lose_response');
  expect((await server.createOrder({ type: 'errand' })).order.status).toBe('payment_pending');
  await runDispatch();
  expect(await countOffers(courier)).toEqual([0]);
});

test('withdraws the offer of a courier who goes offline', async () => {
  const courier = await createCourierAt(0);
  const fixture = await server.createOrder({ type: 'errand' });
  await server.createOffer(fixture.order.id, courier.id);
  await call(courier, 'PUT /courier/state', { body: { online: false } });
  expect((await acceptOffer(courier, fixture)).code).toBe('offer_unavailable');
});

test('offers a released job to other couriers only', async () => {
  const fixture = await server.createOrder({ type: 'errand', status: 'courier_assigned' });
  const otherCourier = await createCourierAt(1);
  await call(fixture.courier, 'POST /orders/{orderId}/release', fixture);
  await runDispatch();
  await dispatchAfter(2 * MINUTE_MS);
  expect(await countOffers(fixture.courier, otherCourier)).toEqual([0, 1]);
});

test('offers an errand to a standard car, not to a nearer luxury car', async () => {
  const couriers = [
    await createCourierAt(0, { vehicleClass: 'luxury' }),
    await createCourierAt(1, { vehicleClass: 'standard' }),
  ];
  await server.createOrder({ type: 'errand' });
  await runDispatch();
  expect(await countOffers(...couriers)).toEqual([0, 1]);
});

test('offers a pickup near the zone boundary to a courier inside the zone, not to a nearer one outside', async () => {
  // The zone ends 50 km from its center.
  const couriers = [await createCourierAt(50.2), await createCourierAt(48.5)];
  await server.createOrder({ type: 'errand', pickup: createPlace(49.8), dropoff: createPlace(48) });
  await runDispatch();
  expect(await countOffers(...couriers)).toEqual([0, 1]);
});

test.each([
  ['standard', [0, 1, 0]],
  ['luxury', [0, 0, 1]],
])('offers a %s ride only to a car of that class', async (vehicleClass, expectedCounts) => {
  const couriers = await Promise.all(
    ['motorcycle', 'standard', 'luxury'].map((courierClass, index) =>
      createCourierAt(index, { vehicleClass: courierClass }),
    ),
  );
  await server.createOrder({ type: 'ride', vehicleClass });
  await runDispatch();
  await dispatchAfter(2 * MINUTE_MS);
  expect(await countOffers(...couriers)).toEqual(expectedCounts);
});

test.each([
  { type: 'cash', cashAmount: 50_000 },
  { type: 'errand', errandKind: 'buy', maxPurchase: 50_000 },
])('offers a $type job only to a courier whose cash covers it', async (request) => {
  const couriers = [
    await createCourierAt(1, { cashBalance: 49_999 }),
    await createCourierAt(5, { cashBalance: 50_000 }),
  ];
  await server.createOrder(request);
  await runDispatch();
  expect(await countOffers(...couriers)).toEqual([0, 1]);
});

test('lets a courier with a negative cash balance take a job that needs no cash', async () => {
  const courier = await createCourierAt(0, { cashBalance: -1 });
  const fixture = await server.createOrder({ type: 'errand' });
  await runDispatch();
  expect((await acceptOffer(courier, fixture)).code).toBe('ok');
});

test('gives a courier who accepts two offers at once one job, and keeps the other order on offer', async () => {
  const [courier, otherCourier] = [await createCourierAt(0), await createCourierAt(1)];
  const fixtures = await runConcurrently(2, () => server.createOrder({ type: 'errand' }));
  for (const { order } of fixtures) await server.createOffer(order.id, courier.id);
  const responses = await Promise.all(fixtures.map((fixture) => acceptOffer(courier, fixture)));
  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  await runDispatch();
  expect(await listOffers(otherCourier)).toMatchObject([
    fixtures[responses.findIndex(({ code }) => code !== 'ok')].params,
  ]);
});

test('has one winner when ten acceptances race the timeout', async () => {
  const fixture = await server.createOrder({ type: 'errand' });
  server.clock.advanceTime(10 * MINUTE_MS);
  const couriers = await runConcurrently(10, () => createCourierAt(0));
  for (const { id } of couriers) await server.createOffer(fixture.order.id, id);
  const [, ...responses] = await Promise.all([
    server.advanceTime(0),
    ...couriers.map((courier) => acceptOffer(courier, fixture)),
  ]);
  await server.runPendingJobs();
  const { status, paymentStatus } = await call(fixture.customer, 'GET /orders/{orderId}', fixture);
  expect([
    [9, 'courier_assigned', 'authorised'],
    [10, 'cancelled', 'voided'],
  ]).toContainEqual([countCodes(responses).offer_unavailable, status, paymentStatus]);
});

test('holds an order back until near its ready time without using up its timeout', async () => {
  const courier = await createCourierAt(0);
  const fixture = await server.createOrder();
  await call(fixture.merchant.staff, 'POST /orders/{orderId}/accept', { ...fixture, body: { preparationMinutes: 15 } });
  await dispatchAfter(9 * MINUTE_MS);
  expect(await countOffers(courier)).toEqual([0]);
  await dispatchAfter(2 * MINUTE_MS);
  await call(fixture.merchant.staff, 'POST /orders/{orderId}/mark-ready', fixture);
  await dispatchAfter(SECOND_MS);
  expect((await acceptOffer(courier, fixture)).body.status).toBe('courier_assigned');
});

test.each([
  [1.9, 1],
  [5, 0],
])(
  'with a better match finishing, offers a ready order to a free courier %d km away at once: %i',
  async (distanceKm, expectedCount) => {
    await server.createOrder({ status: 'picked_up', dropoff: createPlace(0.1) });
    const idleCourier = await createCourierAt(distanceKm);
    await server.createOrder({ type: 'errand' });
    await runDispatch();
    expect(await countOffers(idleCourier)).toEqual([expectedCount]);
    await dispatchAfter(5 * MINUTE_MS);
    expect(await countOffers(idleCourier)).toEqual([1]);
  },
);

test('offers to a distant courier after five minutes instead of letting the order time out', async () => {
  const courier = await createCourierAt(20);
  await server.createOrder({ type: 'errand' });
  await dispatchAfter(5 * MINUTE_MS);
  expect(await countOffers(courier)).toEqual([1]);
});
