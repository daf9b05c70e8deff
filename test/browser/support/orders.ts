import { expect } from '@playwright/test';
import { TEST_CARD_NUMBERS } from '@superapp/dev-server/fakes/fake-payment-gateway.ts';
import { CITY_CENTER, createPlace } from '../../support/fixture-values.ts';

/** Places a card order as the demo customer, and has the demo account `courierEmail` accept it. */
export async function createAssignedOrder(server, courierEmail, fields) {
  const { client: customer } = await server.signIn('customer.hn@example.com');
  const { client: courier } = await server.signIn(courierEmail);
  await courier.request('PUT /courier/state', { body: { online: true, ...CITY_CENTER } });
  await customer.request('POST /cards', { body: { number: TEST_CARD_NUMBERS.approves, expiry: '12/39', cvc: '123' } });
  const request = { pickup: createPlace(0.5), dropoff: createPlace(2), ...fields };
  const { total } = await customer.request('POST /orders/quote', { body: request });
  const order = await customer.request('POST /orders', {
    body: { ...request, paymentMethod: 'card', expectedTotal: total },
  });
  const params = { orderId: order.id };
  await expect.poll(async () => (await courier.request('GET /courier/offers')).items).toHaveLength(1);
  await courier.request('POST /courier/offers/{orderId}/accept', { params });
  return { order, params, customer, courier };
}
