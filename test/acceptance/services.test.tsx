import { offsetPoint } from '@superapp/domain/geo.ts';
import { fireEvent, screen } from '@testing-library/react-native';
import { CITY_CENTER, createPlace } from '../support/fixture-values.ts';
import { listOrders, pressControl, restartApp, typeText } from './support/customer-steps.ts';
import { server } from './support/remote-server.ts';
import { renderApp, resizeWindow } from './support/render-app.tsx';

async function openService(tileName, { customer, address = createPlace(2) } = {}) {
  customer ??= await server.createCustomer({ walletBalance: 100_000 });
  const device = await renderApp({ user: customer, address });
  await pressControl(tileName);
  return { customer, device };
}

test('check 7: a cash request offers neither cash nor the wallet', async () => {
  await openService('Cash');

  await pressControl(/^Payment method/);

  expect(await screen.findByRole('radio', { name: 'Visa 4242' })).toBeChecked();
  expect(screen.queryByRole('radio', { name: /Cash|Wallet/ })).toBeNull();
});

test("keeps the cash amount between the zone's minimum and the remaining daily allowance", async () => {
  const { customer } = await server.createOrder({ type: 'cash', cashAmount: 200_000 });
  await server.createOrder({ type: 'cash', cashAmount: 70_000, customer });
  await openService(/^Cash$/, { customer });

  await screen.findByLabelText('Cash amount: L 200.00');
  expect(screen.getByRole('button', { name: 'Less: Amount' })).toBeDisabled();
  await pressControl('More: Amount');
  expect(screen.getByRole('button', { name: 'More: Amount' })).toBeDisabled();
  await pressControl('Request cash, L 345.00');

  await screen.findByRole('heading', { name: 'Finding a courier' });
  expect((await listOrders(customer))[0]).toMatchObject({ cashAmount: 30_000, serviceFee: 1500 });
  expect(screen.getByText('Cash · L 300.00')).toBeOnTheScreen();
  await pressControl('Close');
  await pressControl(/^Cash$/);
  await screen.findByText(/^You've reached today's limit/);
});

test('shows both ride fares with the nearest car of each class, and books the chosen one', async () => {
  await server.createCourier({ vehicleClass: 'luxury' });
  const { customer } = await openService('Rides');
  fireEvent(await screen.findByLabelText(/^Trip map/), 'press', offsetPoint(CITY_CENTER, 0, 70));
  await screen.findByText('The drop-off is outside our service area.');

  fireEvent(await screen.findByLabelText(/^Trip map/), 'press', offsetPoint(CITY_CENTER, 0, 4));

  expect(await screen.findByRole('radio', { name: 'L 70.00' })).toHaveTextContent(/Standard.*No cars nearby/);
  expect(await screen.findByRole('radio', { name: 'L 140.00' })).toHaveTextContent(/Luxury.*8 min away/);
  await pressControl('Luxury', 'radio');
  await pressControl('Request ride, L 140.00');
  await screen.findByRole('heading', { name: 'Finding your driver' });
  const [order] = await listOrders(customer);
  expect(order.vehicleClass).toBe('luxury');
  expect(screen.getByLabelText(`Trip code: ${order.deliveryCode}`)).toBeOnTheScreen();
});

test('books a ride to a saved address with the directions of both stops', async () => {
  const customer = await server.createCustomer();
  await server.call(customer, 'POST /addresses', { body: createPlace(4, { label: 'Trabajo', note: 'Torre 2' }) });
  await openService('Rides', { customer, address: createPlace(2, { note: 'Portón verde' }) });

  await pressControl('Trabajo');
  await pressControl('Request ride, L 70.00');

  await screen.findByRole('heading', { name: 'Finding your driver' });
  expect(await screen.findByText('Pickup · Portón verde')).toBeOnTheScreen();
  expect(await listOrders(customer)).toMatchObject([
    { pickup: { note: 'Portón verde' }, dropoff: { note: 'Torre 2' } },
  ]);
});

test('warns that a ride is already under way before a second one is requested', async () => {
  await openService('Rides', await server.createOrder({ type: 'ride' }));

  expect(await screen.findByText(/^You already have a ride under way/)).toBeOnTheScreen();
});

test('distinguishes ride stops named only by their city, uses imported places, and requires directions to the pickup', async () => {
  const landmark = createPlace(-1, { text: 'Estadio Añil, Tegucigalpa' });
  await server.call(await server.createUser({ role: 'admin' }), 'POST /admin/places/import', {
    query: { country: 'HN' },
    body: Buffer.from(JSON.stringify([landmark])),
  });
  await openService('Rides', { address: createPlace(0, { text: 'Tegucigalpa, Honduras' }) });

  fireEvent(await screen.findByLabelText(/^Trip map/), 'press', offsetPoint(CITY_CENTER, -0.3, 0.3));
  await screen.findByText('Drop-off · Northwest of the pickup');
  fireEvent(screen.getByLabelText(/^Trip map/), 'press', offsetPoint(CITY_CENTER, 0, -1));

  expect(await screen.findByText(landmark.text)).toBeOnTheScreen();
  expect(screen.getByText(/^Open the pickup and add directions/)).toBeOnTheScreen();
  await pressControl(/^Pickup: Tegucigalpa/);
  await pressControl('Confirm location');
  await screen.findByText('This is required.');
  expect(screen.getByRole('button', { name: /^Request ride, / })).toBeDisabled();
  await typeText('Directions', 'Portón verde');
  // Directions survive closing the picker.
  await pressControl('Close');
  await pressControl(/^Pickup: Tegucigalpa/);
  await pressControl('Confirm location');
  await screen.findByText('Pickup · Portón verde');
  expect(screen.queryByText(/^Open the pickup and add directions/)).toBeNull();
});

test('validates a purchase errand, keeps its input through a rotation and a restart, and holds the maximum plus the fees', async () => {
  const { customer, device } = await openService('Errands');
  await pressControl('Buy', 'radio');
  await pressControl(/^Where to buy/);
  fireEvent(await screen.findByTestId('map'), 'centerChange', CITY_CENTER);
  await typeText('Directions', 'Pulpería Lila');
  resizeWindow(1000);
  await screen.findByLabelText(/^Trip map/);
  await pressControl('Confirm location');
  await screen.findByLabelText('Estimated fee: L 60.00');
  await typeText('What do you need?', 'Dos baterías AA');
  await typeText('Maximum to spend', '2,000.01');
  await pressControl('Continue');
  await screen.findByText('Enter an amount from L 0.01 to L 2,000.00.');
  await typeText('Maximum to spend', '500');

  await restartApp(device);
  await pressControl('Errands');
  await pressControl('Continue');
  await pressControl('Place order, L 560.00');

  await screen.findByRole('heading', { name: 'Finding a courier' });
  expect(await listOrders(customer)).toMatchObject([
    {
      errandKind: 'buy',
      description: 'Dos baterías AA',
      maxPurchase: 50_000,
      pickup: { note: 'Pulpería Lila' },
      dropoff: { text: 'Calle Norte, km 2' },
    },
  ]);
});

test('explains a switched-off service on its first screen', async () => {
  const center = offsetPoint(CITY_CENTER, 150, 0);
  await server.createZone({ center, services: ['delivery'] });
  await renderApp({ user: await server.createCustomer(), address: createPlace(0, {}, center) });

  for (const [tileName, actionName] of Object.entries({
    Rides: 'Request ride',
    Errands: 'Continue',
    Cash: 'Request cash',
  })) {
    await pressControl(tileName);
    await screen.findByText("This service isn't available in this area.");
    expect(screen.getByRole('button', { name: actionName })).toBeDisabled();
    await pressControl('Back');
  }
});
