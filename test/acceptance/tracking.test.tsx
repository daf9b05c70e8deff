import { offsetPoint } from '@superapp/domain/geo.ts';
import { screen, waitFor } from '@testing-library/react-native';
import { CITY_CENTER, createPlace } from '../support/fixture-values.ts';
import { pressControl, restartApp, typeText } from './support/customer-steps.ts';
import { server } from './support/remote-server.ts';
import { renderApp } from './support/render-app.tsx';

afterEach(() => jest.restoreAllMocks());

async function openTracking(options = {}) {
  const fixture = await server.createOrder(options);
  const device = await renderApp({ user: fixture.customer });
  await pressControl(/^(Waiting for|Your |Payment pending)/);
  await screen.findByLabelText('Tracking map');
  return { ...fixture, device };
}

function reportPosition(courier, { lat, lng }) {
  return server.call(courier, 'PUT /courier/state', { body: { online: true, lat, lng } });
}

function waitForMarker({ lat }) {
  const getMarker = () => screen.getByLabelText('Tracking map').props.markers.find(({ id }) => id === 'courier');
  return waitFor(() => expect(getMarker()?.point.lat).toBeCloseTo(lat, 5), { timeout: 10_000 });
}

test('check 5: a rejected order shows its status and reason, and the card hold is released', async () => {
  const { merchant, order, params } = await openTracking();

  await server.call(merchant.staff, 'POST /orders/{orderId}/reject', { params, body: { reason: 'Sin tortillas' } });

  await screen.findByRole('heading', { name: 'Order rejected' });
  expect(screen.getByText('“Sin tortillas”')).toBeOnTheScreen();
  await screen.findByText('The L 120.00 hold on your card was released.');
  expect(await server.gateway.listCalls(order.paymentId)).toEqual(['authorise 12000', 'voidAuthorisation']);
  await pressControl(/^1 item/);
  await screen.findByLabelText('Charged: L 0.00');
});

test("check 6: the map moves within 10 s of the courier's position, and the estimate follows", async () => {
  const { courier } = await openTracking({ status: 'picked_up' });
  await waitForMarker(createPlace(0));
  expect(screen.getByRole('heading', { name: 'Arrives in 8 min' })).toBeOnTheScreen();

  await reportPosition(courier, createPlace(1.5));

  await waitForMarker(createPlace(1.5));
  await screen.findByRole('heading', { name: 'Arrives in 2 min' });
});

test('a position update renders only the map and the estimate', async () => {
  const { courier } = await openTracking({ status: 'picked_up' });
  const listHostElements = (root) => root.findAll(({ type }) => typeof type === 'string');
  let distanceKm = 0;

  // Every render creates new props. The order's first response also renders the panel, so an attempt can be repeated.
  await waitFor(
    async () => {
      const propsByElement = new Map(listHostElements(screen.root).map((element) => [element, element.props]));
      distanceKm += 0.01;
      await reportPosition(courier, createPlace(distanceKm));
      await waitForMarker(createPlace(distanceKm));
      const renderedContents = listHostElements(screen.root)
        .filter((element) => propsByElement.get(element) !== element.props)
        .map(({ props }) => props.testID ?? props['aria-label'] ?? props.accessibilityLabel ?? props.children)
        .filter((content) => typeof content === 'string' && content !== '');
      // The first two are the estimate on Home's order card, which stays mounted behind Tracking.
      expect(renderedContents.map((content) => content.replace(/\d.*/, '…'))).toEqual([
        'Your order is on its way',
        'Baleadas La Ceiba · Arrives in …',
        'map',
        'Arrives in …',
        'Your order is on its way · …',
      ]);
    },
    { timeout: 10_000 },
  );
});

test('check 9: Cancel is not shown once the courier has picked the order up', async () => {
  const { order } = await openTracking({ status: 'picked_up' });

  expect(screen.getByLabelText(`Delivery code: ${order.deliveryCode}`)).toBeOnTheScreen();
  expect(screen.getByText('BAK 2041')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Cancel/ })).toBeNull();
});

test('shows "Location delayed" after 60 s without any message, until the next position', async () => {
  const { courier } = await openTracking({ status: 'picked_up' });
  const { updatedAt } = await reportPosition(courier, createPlace(0.5));
  await waitForMarker(createPlace(0.5));
  expect(screen.queryByText('Location delayed')).toBeNull();

  const skippedMs = 58_000;
  const getSystemTimeMs = Date.now;
  await server.advanceTime(skippedMs);
  jest.spyOn(Date, 'now').mockImplementation(() => getSystemTimeMs() + skippedMs);

  await screen.findByText('Location delayed', {}, { timeout: 20_000 });
  expect(Date.parse(await server.clock.getNow()) - Date.parse(updatedAt)).toBeGreaterThan(60_000);
  await reportPosition(courier, createPlace(1));
  await waitFor(() => expect(screen.queryByText('Location delayed')).toBeNull());
});

test('asks again, with the fee, if a courier accepts while a free cancellation is being confirmed', async () => {
  const { order, params } = await openTracking({ status: 'accepted' });
  await pressControl('Cancel order');
  await screen.findByText('Cancelling now is free.');
  const courier = await server.createCourier();
  await server.createOffer(order.id, courier.id);
  await server.call(courier, 'POST /courier/offers/{orderId}/accept', { params });

  await pressControl('Yes, cancel');

  await screen.findByText(
    'A courier has already taken the job, so cancelling costs L 20.00. Your card is charged only that.',
  );
  expect(await server.gateway.listCalls(order.paymentId)).toEqual(['authorise 12000']);
  await pressControl('Cancel and pay L 20.00');
  await screen.findByText('You paid only the L 20.00 cancellation fee.');
  await waitFor(async () => expect(await server.gateway.listCalls(order.paymentId)).toContain('capture 2000'));
  await pressControl('Reorder');
  await screen.findByRole('button', { name: 'Place order, L 120.00' });
});

test('says that it is too late if the order is picked up while its cancellation is being confirmed', async () => {
  const { courier, params } = await openTracking({ status: 'courier_assigned' });
  await pressControl('Cancel order');
  await server.call(courier, 'POST /orders/{orderId}/pickup', { params, body: {} });
  await pressControl('Cancel and pay L 20.00');

  expect(await screen.findByText("It's too late to cancel.")).toBeOnTheScreen();
});

test('shows a pending payment until the bank calls back', async () => {
  await server.gateway.scriptOutcomes('authorise', 'lose_response');
  await server.gateway.scriptOutcomes('getPaymentStatus', ...Array(10).fill('lose_request'));
  const { order } = await openTracking();
  expect(screen.getByRole('heading', { name: 'Payment pending' })).toBeOnTheScreen();

  await server.gateway.scriptOutcomes('getPaymentStatus');
  await server.sendCallback(order.paymentId);

  await screen.findByRole('heading', { name: 'Waiting for the merchant' });
});

test('leads from delivery to Rating, and keeps the rating when the first attempt to tip is refused', async () => {
  const customer = await server.createCustomer();
  const card = await server.call(customer, 'POST /cards', {
    body: { number: '5555555555554444', expiry: '12/39', cvc: '123' },
  });
  const { courier, order, params } = await openTracking({
    status: 'picked_up',
    customer: { ...customer, cardId: card.id },
  });
  await server.call(courier, 'POST /orders/{orderId}/deliver', { params, body: { deliveryCode: order.deliveryCode } });
  await pressControl('4 stars', 'radio');
  await typeText('Comment (optional)', 'Llegó caliente');
  await pressControl('L 25.00', 'radio');
  // The order's card is not the default one.
  await screen.findByText('Mastercard 4444');
  await server.gateway.scriptOutcomes('authorise', 'decline');

  await pressControl('Send rating and tip, L 25.00');
  await screen.findByText(/The payment was refused/);
  await pressControl('Send tip, L 25.00');

  await screen.findByText('Thanks! Your L 25.00 tip was sent.');
  expect(await server.call(customer, 'GET /orders/{orderId}', { params })).toMatchObject({
    rating: { stars: 4, comment: 'Llegó caliente' },
    tip: 2500,
  });
});

test('shows a past order and its receipt after a restart without a connection', async () => {
  const { customer, order } = await server.createOrder({ status: 'delivered' });
  const device = await renderApp({ user: customer });
  await waitFor(() => expect([...device.services.storage.valuesByKey.values()].join()).toContain(order.id));
  device.setOnline(false);
  await restartApp(device);

  await pressControl('Orders', 'tab');
  await pressControl('1 × Baleada sencilla');

  await screen.findByLabelText('Total: L 120.00');
});

test('draws only the part of the road geometry that is ahead of the courier', async () => {
  const { customer, courier, order } = await server.createOrder({ status: 'picked_up' });
  const route = [offsetPoint(CITY_CENTER, 1, 0), offsetPoint(CITY_CENTER, 1, 2)];
  await server.updateRow('orders', order.id, { route });
  const position = offsetPoint(CITY_CENTER, 1, 0.3);
  await reportPosition(courier, position);
  await renderApp({ user: customer });

  await pressControl('Your order is on its way');

  const map = await screen.findByLabelText('Tracking map');
  await waitFor(() => expect(map.props.route).toMatchObject([position, route[1], order.dropoff]));
});
