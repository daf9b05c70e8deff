import { SHARE_LINK_GRACE_MS, SHARE_LINK_TTL_MS } from '@superapp/domain/timeouts.ts';
import { describe, expect, test } from 'vitest';
import { CITY_CENTER, createPlace } from '../support/fixture-values.ts';
import { searchAllTables } from '../support/search-database.ts';
import { countCodes, runConcurrently, setUpServer } from '../support/set-up-server.ts';
import { openSocket } from '../support/test-socket.ts';

const server = await setUpServer();
const { call, send } = server;

function deliverOrder({ courier, params, order }) {
  return call(courier, 'POST /orders/{orderId}/deliver', { params, body: { deliveryCode: order.deliveryCode } });
}

describe('chat', () => {
  const sendMessage = (user, { params, courier }, text, idempotencyKey) =>
    send(user, 'POST /orders/{orderId}/messages', { params, body: { courierId: courier.id, text }, idempotencyKey });
  const listMessages = async (user, { params }) =>
    (await call(user, 'GET /orders/{orderId}/messages', { params })).items;

  test('delivers a repeated message once, live and with a notification, and tracks what was read', async () => {
    const fixture = await server.createOrder({ status: 'courier_assigned' });
    const { customer, courier, params } = fixture;
    const socket = await openSocket(server, courier, `users/${courier.id}`);

    const responses = await runConcurrently(3, () => sendMessage(customer, fixture, ' Portón verde ', 'key'));
    await sendMessage(customer, fixture, 'Segundo piso');
    await socket.waitForData(({ kind, orderId }) => kind === 'messages' && orderId === params.orderId);
    await call(courier, 'POST /orders/{orderId}/messages/mark-read', {
      params,
      body: { messageId: responses[0].body.id },
    });

    expect(await listMessages(courier, fixture)).toMatchObject([
      { text: 'Portón verde', senderId: customer.id, isRead: true, idempotencyKey: null },
      { text: 'Segundo piso', isRead: false },
    ]);
    await server.runPendingJobs();
    const chatNotifications = server.messaging.notifications.filter(({ data }) => data.subject === 'chat');
    expect(chatNotifications.map(({ userId }) => userId)).toEqual([courier.id, courier.id]);
  });

  test("gives a reassigned courier nothing of the previous courier's conversation", async () => {
    const fixture = await server.createOrder({ status: 'courier_assigned' });
    const { customer, courier, params } = fixture;
    await sendMessage(customer, fixture, 'Solo para ti');
    await call(courier, 'POST /orders/{orderId}/release', { params });
    const nextCourier = await server.createCourier();
    await server.createOffer(params.orderId, nextCourier.id);
    await call(nextCourier, 'POST /courier/offers/{orderId}/accept', { params });

    expect((await sendMessage(customer, fixture, 'Escrito sin conexión')).code).toBe('chat_closed');
    expect(await listMessages(nextCourier, fixture)).toEqual([]);
    expect((await send(courier, 'GET /orders/{orderId}/messages', { params })).code).toBe('order_not_found');
  });

  test.each(['customer', 'courier'])('closes with the order and is erased with the account of the %s', async (role) => {
    const fixture = await server.createOrder({ status: 'picked_up' });
    const texts = [`Pregunta ${role}`, `Respuesta ${role}`];
    await sendMessage(fixture.customer, fixture, texts[0]);
    await sendMessage(fixture.courier, fixture, texts[1]);
    await deliverOrder(fixture);
    await server.runPendingJobs();
    expect((await sendMessage(fixture.courier, fixture, 'Hola')).code).toBe('chat_closed');
    expect(await searchAllTables(server.db, texts)).toHaveLength(2);

    await call(fixture[role], 'DELETE /me');
    expect(await searchAllTables(server.db, texts)).toEqual([]);
  });
});

describe('share links', () => {
  const createToken = async ({ customer, params }) =>
    (await call(customer, 'POST /orders/{orderId}/share-links', { params })).token;
  const openLink = (token) => send(null, 'GET /shared-order', { query: { token } });

  test('show the progress and nothing private, then only the outcome, then nothing', async () => {
    const dropoff = createPlace(2, { text: 'Casa Jacaranda', note: 'Tel. 9777-0123' });
    const fixture = await server.createOrder({ status: 'picked_up', dropoff });
    const token = await createToken(fixture);
    expect(await searchAllTables(server.db, [token])).toEqual([]);

    expect((await openLink(token)).body).toEqual({
      type: 'delivery',
      status: 'picked_up',
      country: 'HN',
      customerName: 'Ana L.',
      merchantName: 'Baleadas La Ceiba',
      courier: { name: fixture.order.courier.name, vehicle: fixture.order.courier.vehicle },
      pickup: { lat: fixture.order.pickup.lat, lng: fixture.order.pickup.lng },
      dropoff: { lat: dropoff.lat, lng: dropoff.lng },
      position: { lat: CITY_CENTER.lat, lng: CITY_CENTER.lng, updatedAt: expect.any(String) },
      route: null,
      roadFactor: fixture.order.roadFactor,
      estimatedReadyAt: fixture.order.estimatedReadyAt,
      readyAt: fixture.order.readyAt,
      arrivedAtPickupAt: null,
      arrivedAtDropoffAt: null,
    });

    await deliverOrder(fixture);
    await server.runPendingJobs();
    expect((await openLink(token)).body).toMatchObject({ status: 'delivered', position: null, dropoff: null });
    server.clock.advanceTime(SHARE_LINK_GRACE_MS);
    expect((await openLink(token)).code).toBe('not_found');
  });

  test('end when revoked, when expired and when the account is deleted', async () => {
    const fixture = await server.createOrder({ type: 'errand' });
    const endings = [
      () => call(fixture.customer, 'DELETE /orders/{orderId}/share-links', fixture),
      () => server.clock.advanceTime(SHARE_LINK_TTL_MS),
      () => call(fixture.customer, 'DELETE /me'),
    ];
    for (const endLink of endings) {
      const token = await createToken(fixture);
      expect((await openLink(token)).code).toBe('ok');
      await endLink();
      expect((await openLink(token)).code).toBe('not_found');
    }
  });

  test('are refused for a cash request', async () => {
    const fixture = await server.createOrder({ type: 'cash' });
    expect((await send(fixture.customer, 'POST /orders/{orderId}/share-links', fixture)).code).toBe(
      'invalid_transition',
    );
  });
});

test('a replayed profile or address edit does not undo a later one', async () => {
  const customer = await server.createCustomer();
  const { id: addressId } = await call(customer, 'POST /addresses', { body: { label: 'Casa', ...createPlace(1) } });
  for (const text of ['Primero', 'Segundo', 'Primero']) {
    const responses = await runConcurrently(4, () =>
      send(customer, 'PATCH /me', { body: { name: text }, idempotencyKey: text }),
    );
    expect(countCodes(responses)).toEqual({ ok: 4 });
    await call(customer, 'PUT /addresses/{addressId}', {
      params: { addressId },
      body: { label: text, ...createPlace(1) },
      idempotencyKey: `address-${text}`,
    });
  }
  expect((await call(customer, 'GET /me')).name).toBe('Segundo');
  expect((await call(customer, 'GET /addresses')).items).toMatchObject([{ label: 'Segundo' }]);
});
