import { DEMO_CITIES } from '@superapp/dev-server/demo/cities.ts';
import { getDemoEmail } from '@superapp/dev-server/demo/demo-accounts.ts';
import { TEST_CARD_NUMBERS } from '@superapp/dev-server/fakes/fake-payment-gateway.ts';
import { MERCHANT_CATEGORIES, PROMOTION_KINDS, SHOP_CATEGORIES } from '@superapp/domain/enums.ts';
import { offsetPoint } from '@superapp/domain/geo.ts';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { afterAll, describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { startDemoServer } from '../support/demo-server.ts';

const POLL_OPTIONS = { timeout: 50_000, interval: 200 };
const [CITY] = DEMO_CITIES;
const server = await startDemoServer({ isSimulatorEnabled: true });
afterAll(() => server.close());

/** A new user with a card, at the centre of `city`. */
async function createCustomer({ country, center }) {
  const { client } = await server.signIn(`${randomUUID()}@example.com`);
  await client.request('PATCH /me', { body: { name: 'Ana López', country } });
  const card = await client.request('POST /cards', {
    body: { number: TEST_CARD_NUMBERS.approves, expiry: '12/39', cvc: '123' },
  });
  const { cashLimits } = await client.request('GET /service-area', { query: center });
  const pickup = { ...offsetPoint(center, 1, 2), text: 'Pickup' };
  const listMerchants = async (query = {}) =>
    (await client.request('GET /merchants', { query: { ...center, limit: 100, ...query } })).items;
  const listItems = async (merchantId) =>
    (await client.request('GET /merchants/{merchantId}/items', { params: { merchantId }, query: { limit: 100 } }))
      .items;
  const getOrder = ({ id }) => client.request('GET /orders/{orderId}', { params: { orderId: id } });

  async function buildItemRequest(type, category, predicate) {
    const [{ id: merchantId }] = await listMerchants({ category, limit: 1 });
    return { type, merchantId, items: [{ itemId: (await listItems(merchantId)).find(predicate).id, qty: 1 }] };
  }
  const hasNoOptions = (item) => item.options.length === 0;
  const requestBuilders = {
    lunch: () => buildItemRequest('delivery', 'restaurant', hasNoOptions),
    ageRestricted: () => buildItemRequest('delivery', 'supermarket', (item) => item.ageRestricted),
    shop: () => buildItemRequest('shop', 'shop', hasNoOptions),
    standardRide: () => ({ type: 'ride', pickup, vehicleClass: 'standard' }),
    luxuryRide: () => ({ type: 'ride', pickup, vehicleClass: 'luxury' }),
    errand: () => ({
      type: 'errand',
      pickup,
      errandKind: 'buy',
      description: 'Batteries',
      maxPurchase: cashLimits.step,
    }),
    cash: () => ({ type: 'cash', cashAmount: cashLimits.maximum }),
  };

  return {
    client,
    listMerchants,
    listItems,
    getOrder,
    requestNames: Object.keys(requestBuilders),
    async placeOrder(requestName) {
      const body = { ...(await requestBuilders[requestName]()), dropoff: { ...center, text: 'Home' } };
      const { total } = await client.request('POST /orders/quote', { body });
      return client.request('POST /orders', {
        body: { ...body, paymentMethod: 'card', cardId: card.id, expectedTotal: total },
      });
    },
    async waitForEvent(order, eventType) {
      const listEventTypes = async () => (await getOrder(order)).events.map(({ type }) => type);
      await expect
        .poll(listEventTypes, { ...POLL_OPTIONS, message: `${order.type} in ${country}` })
        .toContain(eventType);
    },
  };
}

const customersByCity = new Map(await Promise.all(DEMO_CITIES.map(async (city) => [city, await createCustomer(city)])));

/** Signs in as a demo account and keeps a socket open, as the app does. */
async function openDemoSession(role) {
  const account = await server.signIn(getDemoEmail(role, CITY.country));
  const socket = new WebSocket(`${server.apiUrl.replace('http', 'ws')}/ws`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', token: account.token }));
  return { ...account, socket };
}

describe('demo data', () => {
  test.each(DEMO_CITIES)(
    '$name has open merchants of every category in range, and every promotion kind',
    async (city) => {
      const customer = customersByCity.get(city);
      const merchants = (await customer.listMerchants({ isOpen: true })).filter(({ isInRange }) => isInRange);
      const { items: promotions } = await customer.client.request('GET /promotions');
      const supermarket = merchants.find(({ category }) => category === 'supermarket');

      expect(new Set(merchants.map(({ category }) => category))).toEqual(new Set(MERCHANT_CATEGORIES));
      expect(new Set(merchants.flatMap(({ shopCategory }) => shopCategory ?? []))).toEqual(new Set(SHOP_CATEGORIES));
      expect(new Set(promotions.map(({ kind }) => kind))).toEqual(new Set(PROMOTION_KINDS));
      expect((await customer.listItems(supermarket.id)).length).toBeGreaterThanOrEqual(60);
    },
  );
});

describe('simulator', () => {
  test('completes each service in each city', async () => {
    await Promise.all(
      DEMO_CITIES.map(async (city) => {
        const customer = customersByCity.get(city);
        const orders = await Promise.all(customer.requestNames.map(customer.placeOrder));
        for (const order of orders) await customer.waitForEvent(order, 'delivered');
      }),
    );
  }, 120_000);

  test("leaves a merchant's orders to its signed-in staff, until their socket closes", async () => {
    const merchant = await openDemoSession('merchant');
    const customer = customersByCity.get(CITY);
    const order = await customer.placeOrder('lunch');
    await customer.waitForEvent(await customer.placeOrder('shop'), 'ready');
    expect(await customer.getOrder(order)).toMatchObject({ merchantId: merchant.user.merchantId, status: 'placed' });

    merchant.socket.close();
    await customer.waitForEvent(order, 'picked_up');
  });

  test('leaves a job to a person who is online, although simulated couriers are nearer', async () => {
    const courier = await openDemoSession('courier');
    await courier.client.request('PUT /courier/state', { body: { online: true, ...offsetPoint(CITY.center, 0, -2) } });
    const customer = customersByCity.get(CITY);
    const order = await customer.placeOrder('cash');
    await expect
      .poll(() => courier.client.request('GET /courier/offers'), POLL_OPTIONS)
      .toMatchObject({ items: [{ orderId: order.id }] });
    expect((await customer.getOrder(order)).courierId).toBeNull();

    await courier.client.request('PUT /courier/state', { body: { online: false } });
    await customer.waitForEvent(order, 'courier_assigned');
    courier.socket.close();
  });

  test('resumes a job after a restart', async () => {
    const customer = customersByCity.get(CITY);
    const order = await customer.placeOrder('standardRide');
    await customer.waitForEvent(order, 'courier_assigned');
    await server.restart();
    await customer.waitForEvent(order, 'delivered');
  });
});
