import { offsetPoint } from '@superapp/domain/geo.ts';
import { convertWallClockToDate, getLocalDate } from '@superapp/domain/local-time.ts';
import { DAY_MS, MINUTE_MS } from '@superapp/domain/timeouts.ts';
import { fireEvent, screen } from '@testing-library/react-native';
import { CITY_CENTER, createDailyHours, createPlace } from '../support/fixture-values.ts';
import {
  listOrders,
  openCheckout,
  pressControl,
  restartApp,
  SIZE_OPTIONS,
  typeText,
} from './support/customer-steps.ts';
import { server } from './support/remote-server.ts';
import { renderApp } from './support/render-app.tsx';

const getPlaceOrderButton = () => screen.getByRole('button', { name: /^Place order/ });
const findTracking = () => screen.findByRole('heading', { name: 'Waiting for the merchant' });

async function applyPromoCode(code) {
  await typeText('Promo code', code);
  await pressControl('Apply');
}

test('check 3: a subtotal of 10000, a fee of 2000 and a 20% promotion total 10000', async () => {
  const { code } = await server.createPromotion();
  const { customer, device } = await openCheckout();
  await screen.findByLabelText('Total: L 120.00');

  await applyPromoCode(` ${code.slice(0, 2).toLowerCase()} ${code.slice(2)} `);

  await screen.findByLabelText('Total: L 100.00');
  expect(screen.getByLabelText('Subtotal: L 100.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Delivery fee: L 20.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Discount: −L 20.00')).toBeOnTheScreen();
  await pressControl('Place order, L 100.00');
  await findTracking();
  expect(await listOrders(customer)).toMatchObject([{ total: 10_000, discount: 2000, paymentMethod: 'card' }]);
  expect(device.capturedErrors).toEqual([]);
});

test('check 4: an address 30 km away is out of a 10 km range, and each address is repriced', async () => {
  const center = offsetPoint(CITY_CENTER, 150, 0);
  await server.createZone({ center, tariffs: { delivery: { base: 2000, perKm: 1000, serviceFee: 0 } } });
  const customer = await server.createCustomer();
  for (const [label, distanceKm] of Object.entries({ Flat: 2, Office: 8, Farm: 30 })) {
    await server.call(customer, 'POST /addresses', { body: createPlace(distanceKm, { label }, center) });
  }
  const merchant = await server.createMerchant({ ...center, deliveryRadiusKm: 10 });
  await openCheckout({ customer, merchant, address: createPlace(30, {}, center) });
  async function selectAddress(label) {
    await pressControl(/Calle Norte/);
    await pressControl(label);
  }

  await screen.findByText('Address out of range');
  expect(getPlaceOrderButton()).toBeDisabled();

  await selectAddress('Flat');
  await screen.findByLabelText('Delivery fee: L 50.00');
  await selectAddress('Office');
  await screen.findByLabelText('Delivery fee: L 140.00');
  await screen.findByRole('button', { name: /^Place order/, disabled: false });
  await selectAddress('Farm');
  await screen.findByText('Address out of range');
  expect(getPlaceOrderButton()).toBeDisabled();
});

test('check 10: a banner blocks Place order offline, and nothing is sent after reconnecting', async () => {
  const { customer, device } = await openCheckout();
  await screen.findByRole('button', { name: 'Place order, L 120.00', disabled: false });

  device.setOnline(false);
  fireEvent.press(getPlaceOrderButton());

  await screen.findByRole('alert', { name: "You're offline. Ordering and paying need a connection." });
  expect(getPlaceOrderButton()).toBeDisabled();
  await screen.findByRole('alert', { name: "You're offline. Connect and try again." });
  device.setOnline(true);
  await screen.findByRole('button', { name: 'Place order, L 120.00', disabled: false });
  expect(screen.queryByText(/couldn't confirm|You're offline/)).toBeNull();
  expect(await listOrders(customer)).toEqual([]);
});

test('the second press of a double press that closed a sheet does not place the order', async () => {
  const { customer } = await openCheckout();
  await screen.findByRole('button', { name: /^Place order/, disabled: false });
  await pressControl(/^Payment method/);

  fireEvent.press(await screen.findByRole('radio', { name: 'Visa 4242' }));
  fireEvent.press(getPlaceOrderButton());

  await screen.findByRole('button', { name: /^Place order/, disabled: false });
  expect(await listOrders(customer)).toEqual([]);
});

test('states the cash due, including an outstanding balance, beside Place order', async () => {
  const { customer, params } = await server.createOrder({
    paymentMethod: 'cash',
    status: 'courier_assigned',
  });
  await server.call(customer, 'POST /orders/{orderId}/cancel', { params, body: { expectedCancellationFee: 2000 } });
  await openCheckout({ customer });

  await pressControl(/^Payment method/);
  await pressControl(/^Cash/, 'radio');

  expect(await screen.findByText("With your outstanding balance, you'll pay L 140.00 in cash.")).toBeOnTheScreen();
});

test('explains a promo code that does not apply, and applies it once the subtotal reaches its minimum', async () => {
  const { code } = await server.createPromotion({ value: 1500, minSubtotal: 13_000 });
  const merchant = await server.createMerchant({ items: [{ price: 1999 }] });
  const { customer } = await openCheckout({ merchant, qty: 6 });

  await applyPromoCode('UNKNOWN');
  await screen.findByText("That code doesn't exist.");
  await applyPromoCode(code);
  await screen.findByText('This code needs a subtotal of at least L 130.00.');
  await screen.findByRole('button', { name: 'Place order, L 139.94', disabled: false });
  await pressControl('More: Baleada sencilla');
  await screen.findByLabelText('Discount: −L 20.98');
  await pressControl('Place order, L 138.95');

  await findTracking();
  const [order] = await listOrders(customer);
  expect(await server.gateway.listCalls(order.paymentId)).toEqual(['authorise 13895']);
});

test('holds nothing for a stale price until the customer confirms the new total', async () => {
  const merchant = await server.createMerchant({ items: [{ price: 8000 }] });
  const { customer } = await openCheckout({ merchant });
  await screen.findByLabelText('Total: L 100.00');
  await server.updateRow('items', merchant.items[0].id, { price: 9500 });

  await pressControl('Place order, L 100.00');

  await screen.findByText('The total changed to L 115.00. Review it and confirm again.');
  expect(await listOrders(customer)).toEqual([]);
  await pressControl('Place order, L 115.00');
  await findTracking();
  expect(await listOrders(customer)).toMatchObject([{ total: 11_500 }]);
});

test('shows the refusal reason, and keeps the cart and the note through it and a restart', async () => {
  const { customer, device } = await openCheckout();
  await typeText('Note for the merchant', 'Sin cebolla');
  await server.gateway.scriptOutcomes('authorise', 'decline');

  await pressControl(/^Place order/);
  await screen.findByText('The payment was refused. Your bank declined the card.');
  expect(await listOrders(customer)).toEqual([]);

  await restartApp(device);
  await pressControl(/^View cart/);
  await pressControl(/^Payment method/);
  await pressControl('Cash', 'radio');
  await pressControl(/^Place order/);
  await findTracking();
  expect(await listOrders(customer)).toMatchObject([{ note: 'Sin cebolla', paymentMethod: 'cash' }]);
});

test('creates one order after a lost response and a restart, although its promo code is now used up', async () => {
  const { code } = await server.createPromotion({ maxUsesPerUser: 1 });
  const { customer, device } = await openCheckout();
  await applyPromoCode(code);
  device.shouldLoseResponse = (method, path) => method === 'POST' && path === '/orders';
  await pressControl('Place order, L 100.00');
  await screen.findByText(/you won't be charged twice/);

  device.shouldLoseResponse = () => false;
  await restartApp(device);
  await pressControl(/^View cart/);
  await pressControl('Place order, L 100.00');

  await findTracking();
  const orders = await listOrders(customer);
  expect(orders).toHaveLength(1);
  expect(await server.gateway.listCalls(orders[0].paymentId)).toEqual(['authorise 10000']);
});

test('a reorder asks for a newly required option and flags an item that is out of stock', async () => {
  const merchant = await server.createMerchant({ items: [{ name: 'Horchata' }, { name: 'Tajadas' }] });
  const items = merchant.items.map(({ id }) => ({ itemId: id, qty: 1 }));
  const { customer } = await server.createOrder({ status: 'delivered', merchant, items });
  await server.updateRow('items', merchant.items[0].id, SIZE_OPTIONS);
  await server.updateRow('items', merchant.items[1].id, { inStock: false });
  await renderApp({ user: customer });

  await pressControl('Orders', 'tab');
  await pressControl('Reorder');

  await screen.findByText('Choose an option: Size');
  expect(screen.getByText('No longer available')).toBeOnTheScreen();
  expect(getPlaceOrderButton()).toBeDisabled();
  await pressControl('Remove');
  await pressControl('Choose');
  await pressControl('Large', 'radio');
  await pressControl(/^Update item/);
  await pressControl('Place order, L 135.00');
  await findTracking();
  const [order] = await listOrders(customer);
  expect(order.items).toMatchObject([{ name: 'Horchata', options: [{ name: 'Large' }] }]);
});

test('refuses an order after closing time, names the next opening and keeps the cart', async () => {
  await server.clock.setTime(convertWallClockToDate(`${getLocalDate(Date.now() + DAY_MS, 'HN')}T21:58`, 'HN'));
  const merchant = await server.createMerchant({ hours: createDailyHours('08:00', '22:00') });
  const { customer } = await openCheckout({ merchant });
  await screen.findByLabelText('Total: L 120.00');
  await server.advanceTime(3 * MINUTE_MS);

  await pressControl(/^Place order/);

  await screen.findByText('This merchant is closed until tomorrow, 8:00 AM');
  expect(screen.getByHintText('Edit Baleada sencilla')).toBeOnTheScreen();
  expect(await listOrders(customer)).toEqual([]);
});
