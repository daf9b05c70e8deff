import { screen, waitFor } from '@testing-library/react-native';
import { createPlace } from '../support/fixture-values.ts';
import { openJob } from './support/courier-steps.ts';
import { pressControl, restartApp, typeText } from './support/customer-steps.ts';
import { server } from './support/remote-server.ts';
import { renderApp } from './support/render-app.tsx';

test('a courier cannot go online while location is denied, and gets offers and is tracked once it is allowed', async () => {
  const courier = await server.createCourier({ online: false });
  const getState = () => server.call(courier, 'GET /couriers/{courierId}/state', { params: { courierId: courier.id } });
  const device = await renderApp({ user: courier });

  device.isLocationPermitted = false;
  await pressControl('Online', 'switch');
  await screen.findByText(/^You can't work without location access/);
  expect(screen.getByRole('switch', { name: 'Online' })).not.toBeChecked();
  expect((await getState()).online).toBe(false);
  await pressControl('Open settings');

  device.isLocationPermitted = true;
  await pressControl('Online', 'switch');
  await screen.findByText('Looking for jobs');
  await server.createOrder({ type: 'errand', paymentMethod: 'cash' });
  await screen.findByText('Collect L 60.00');
  await pressControl('Accept');
  await pressControl('Waze');
  expect(device.alertSoundCount).toBeGreaterThan(0);
  expect(device.openedUrls).toEqual(['settings', 'https://waze.com/ul?ll=14.0818%2C-87.2068&navigate=yes']);
  device.moveTo(createPlace(1));
  await waitFor(async () => expect((await getState()).lat).toBeCloseTo(createPlace(1).lat, 6));

  await pressControl('Release job');
  expect(await screen.findByRole('button', { name: 'Close' })).toHaveStyle({ width: 56, height: 56 });
  await pressControl('Yes, release it');
  await screen.findByText('This job is no longer yours');
  await pressControl('Done');
  await screen.findByText('Looking for jobs');
});

test('check 11: a wrong code refuses the delivery, and the right one with the age check completes it', async () => {
  const merchant = await server.createMerchant({ items: [{ name: 'Cerveza', ageRestricted: true }] });
  const { order, getOrder, wrongCode } = await openJob({ merchant, status: 'courier_assigned' });
  for (const label of ["I've arrived", 'Picked up', "I've arrived", 'Delivered']) await pressControl(label);

  await typeText("Customer's code", wrongCode);
  await pressControl('Confirm delivery');
  await screen.findByText("Confirm the recipient's age first.");
  await pressControl(/^I checked an ID/, 'checkbox');
  await pressControl('Confirm delivery');
  await screen.findByText('Wrong code. Attempts left: 4.');
  expect((await getOrder()).status).toBe('picked_up');

  await typeText("Customer's code", order.deliveryCode);
  await pressControl('Confirm delivery');
  await screen.findByText('Order delivered');
  await pressControl('Done');
  await screen.findByText('Today L 16.00');
  expect((await getOrder()).status).toBe('delivered');
});

test('five wrong codes lock the start of a ride, and its cancellation is shown', async () => {
  const { order, params, customer, wrongCode } = await openJob({
    type: 'ride',
    status: 'courier_assigned',
    hasArrived: true,
  });
  await pressControl('Start trip');
  await typeText("Customer's code", wrongCode);
  for (const remainingAttempts of [4, 3, 2, 1]) {
    await pressControl('Confirm code');
    await screen.findByText(`Wrong code. Attempts left: ${remainingAttempts}.`);
  }
  await pressControl('Confirm code');
  await screen.findByText(/We alerted operations/);
  expect(screen.queryByRole('button', { name: 'Start trip' })).toBeNull();

  const body = { expectedCancellationFee: order.deliveryFee };
  await server.call(customer, 'POST /orders/{orderId}/cancel', { params, body });
  await screen.findByText('This job was cancelled');
  expect(screen.getByLabelText('You earned: L 32.00')).toBeOnTheScreen();
});

test('a buy errand refuses a receipt above its maximum and is delivered with a photo', async () => {
  const { getOrder } = await openJob({ type: 'errand', errandKind: 'buy', maxPurchase: 50_000, status: 'picked_up' });
  await pressControl('Record receipt');
  await typeText('Receipt amount', '500.01');
  await pressControl('Take photo');
  await screen.findByRole('button', { name: 'Remove photo' });
  await pressControl('Save receipt');
  await screen.findByText('Enter an amount from L 0.00 to L 500.00.');
  await typeText('Receipt amount', '432.50');

  for (const label of ['Save receipt', "I've arrived", 'Delivered', 'Use a photo instead', 'Take photo'])
    await pressControl(label);
  await screen.findByRole('button', { name: 'Remove photo' });
  await pressControl('Confirm delivery');
  await screen.findByText('Errand completed');
  expect(await getOrder()).toMatchObject({ status: 'delivered', total: 49_250, proofPhotoUrl: expect.any(String) });
});

test.each([
  ['respond', 'Hand over L 500.00'],
  ['decline', "Don't give the cash"],
])('a cash job shows "Wait" until the capture outcome is %s, then "%s", across restarts', async (outcome, title) => {
  const { order, device } = await openJob({ type: 'cash', status: 'picked_up', hasArrived: true });
  await server.runPendingJobs();
  await server.gateway.scriptOutcomes('capture', ...Array(20).fill('lose_request'));
  await pressControl('Ask for the code');
  await typeText("Customer's code", order.deliveryCode);
  await pressControl('Confirm code');
  await screen.findByRole('heading', { name: 'Wait' });
  await restartApp(device);
  await screen.findByRole('heading', { name: 'Wait' });
  expect(screen.queryByText(/^Hand over|^Done$/)).toBeNull();

  await server.gateway.scriptOutcomes('capture', outcome);
  await server.runPendingJobs();
  await screen.findByRole('heading', { name: title });
  await restartApp(device);
  await screen.findByRole('heading', { name: title });
});
