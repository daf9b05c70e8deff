/** Calls the core routes as an outside client does: literal paths and minimal bodies, without the contract's client. */
import { once } from 'node:events';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { startDemoServer } from '../support/demo-server.ts';

const server = await startDemoServer({ isSimulatorEnabled: false });
afterAll(() => server.close());

async function callRoute({ token }, route, body) {
  const [method, path] = route.split(' ');
  const isFile = typeof body === 'string';
  const response = await fetch(server.apiUrl + path, {
    method,
    headers: {
      authorization: `Bearer ${token}`,
      ...(body && { 'content-type': isFile ? 'text/csv' : 'application/json' }),
    },
    body: isFile ? body : JSON.stringify(body),
  });
  const result = await response.json();
  expect(response.status, `${route}: ${result.message}`).toBe(200);
  return result;
}

async function signIn(destination) {
  await callRoute({}, 'POST /auth/code', destination);
  const { items } = await callRoute({}, `GET /dev/messages?to=${Object.values(destination)[0]}`);
  return callRoute({}, 'POST /auth/verify', { ...destination, code: items[0].text.match(/\d{6}/)[0] });
}

const [customer, staff, courier] = await Promise.all(
  ['customer', 'merchant', 'courier'].map((role) => signIn({ email: `${role}.hn@example.com` })),
);
const { id: cardId } = await callRoute(customer, 'POST /cards', {
  number: '4242 4242 4242 4242',
  expiry: '12/39',
  cvc: '123',
});
const [dropoff] = (await callRoute(customer, 'GET /addresses')).items;
const { id: merchantId, lat, lng } = await callRoute(customer, `GET /merchants/${staff.user.merchantId}`);
const pickup = { lat, lng, text: 'Mercado' };

async function placeOrder(fields) {
  const { total } = await callRoute(customer, 'POST /orders/quote', { dropoff, ...fields });
  return callRoute(customer, 'POST /orders', { dropoff, ...fields, paymentMethod: 'card', expectedTotal: total });
}

test('an account is created by phone, edited and deleted', async () => {
  const session = await signIn({ phone: '+50499990000' });
  expect((await callRoute(session, 'GET /me')).country).toBeNull();
  await callRoute(session, 'PATCH /me', { name: 'Ana', country: 'HN', language: 'es' });
  await callRoute(session, 'POST /addresses', { label: 'Casa', ...pickup });
  expect(await callRoute(session, 'GET /cards')).toEqual({ items: [], nextCursor: null });
  const route = `GET /merchants?lat=${lat}&lng=${lng}&category=restaurant&isOpen=true&search=a&limit=1`;
  const page = await callRoute(session, route);
  expect(page.items).toMatchObject([{ id: merchantId, cashbackRate: 0.05 }]);
  expect((await callRoute(session, `${route}&cursor=${page.nextCursor}`)).items[0].id).not.toBe(merchantId);
  await callRoute(session, 'DELETE /me');
});

test('one delivery is rejected, and another is followed on the socket until it is delivered', async () => {
  const item = (await callRoute(customer, `GET /merchants/${merchantId}/items`)).items[0];
  const request = { type: 'delivery', merchantId, items: [{ itemId: item.id, qty: 1, options: [] }] };
  await callRoute(staff, `POST /orders/${(await placeOrder(request)).id}/reject`, { reason: 'Agotado' });
  const { id, deliveryCode } = await placeOrder(request);

  const socket = new WebSocket(`${server.apiUrl.replace('http', 'ws')}/ws`);
  onTestFinished(() => socket.terminate());
  const messages = [];
  socket.on('message', (text) => messages.push(JSON.parse(String(text))));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', token: customer.token }));
  socket.send(JSON.stringify({ type: 'subscribe', channel: `orders/${id}` }));

  await callRoute(courier, 'PUT /courier/state', { online: true, lat, lng, heading: 0 });
  await callRoute(staff, `POST /orders/${id}/accept`, { preparationMinutes: 10 });
  await callRoute(staff, `POST /orders/${id}/mark-ready`);
  await expect
    .poll(() => callRoute(courier, 'GET /courier/offers'), { timeout: 25_000 })
    .toMatchObject({ items: [{ orderId: id }] });
  await callRoute(courier, `POST /courier/offers/${id}/accept`);
  await callRoute(courier, `POST /orders/${id}/arrive`);
  await callRoute(courier, `POST /orders/${id}/pickup`);
  await callRoute(courier, `POST /orders/${id}/deliver`, { deliveryCode });
  await expect
    .poll(() => messages, { timeout: 25_000 })
    .toContainEqual({ type: 'event', channel: `orders/${id}`, data: expect.objectContaining({ status: 'delivered' }) });
  expect((await callRoute(customer, 'GET /orders')).items).toMatchObject([
    { status: 'delivered' },
    { status: 'rejected' },
  ]);
});

test.each([
  { type: 'ride', pickup, vehicleClass: 'standard' },
  { type: 'errand', pickup, errandKind: 'send', description: 'Llaves', maxPurchase: 0 },
  { type: 'errand', pickup, errandKind: 'buy', description: 'Pan', maxPurchase: 50_000 },
  { type: 'cash', cashAmount: 50_000 },
])('a $type order is placed and cancelled', async (request) => {
  const { id } = await placeOrder(request);
  await callRoute(customer, `POST /orders/${id}/cancel`, { expectedCancellationFee: 0 });
  expect(await callRoute(customer, `GET /orders/${id}`)).toMatchObject({ type: request.type, status: 'cancelled' });
});

test('a top-up pays a merchant by pay code and earns cashback', async () => {
  const { payCode } = await callRoute(staff, 'GET /merchant/pay-code');
  await callRoute(customer, 'POST /wallet/topups', { amount: 5000, cardId });
  await callRoute(customer, 'POST /merchant-payments', { payCode, amount: 2000, paymentMethod: 'wallet' });
  const { items } = await callRoute(customer, 'GET /wallet/transactions');
  expect(items.filter(({ orderId }) => !orderId).map(({ amount }) => amount)).toEqual([100, -2000, 5000]);
  expect((await callRoute(customer, 'GET /wallet')).balance).toBeGreaterThanOrEqual(3100);
});

test('a catalogue file is previewed and imported', async () => {
  for (const query of ['?dryRun=true', ''])
    expect(
      await callRoute(staff, `POST /merchant/items/import${query}`, 'section,name,price\nNuevo,Atol,35'),
    ).toMatchObject({ createdCount: 1 });
});
