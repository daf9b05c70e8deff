import { act, screen, waitFor } from '@testing-library/react-native';
import { createPlace } from '../support/fixture-values.ts';
import { openJob } from './support/courier-steps.ts';
import { pressAndExpectGuard, pressControl, restartApp, typeText } from './support/customer-steps.ts';
import { server } from './support/remote-server.ts';
import { renderApp } from './support/render-app.tsx';

const setOnline = (device, isOnline) => act(() => device.setOnline(isOnline));

function waitUntilStored({ services }, text) {
  return waitFor(() => expect([...services.storage.valuesByKey.values()].join()).toContain(text));
}

async function pressControls(...labels) {
  for (const label of labels) await pressControl(label);
}

async function deliverWithPhoto() {
  await pressControls('Delivered', 'Use a photo instead', 'Take photo');
  await screen.findByRole('button', { name: 'Remove photo' });
  await pressControl('Confirm delivery');
}

async function openJobOffline(orderOptions) {
  const job = await openJob(orderOptions);
  await screen.findByText(`#${job.order.number}`);
  await waitUntilStored(job.device, job.order.paymentId);
  setOnline(job.device, false);
  return job;
}

test('an offline delivery survives a restart and the loss of every first response, and is applied once', async () => {
  const { order, device, getOrder } = await openJobOffline({ status: 'courier_assigned' });
  await pressControls("I've arrived", 'Picked up', "I've arrived");
  await deliverWithPhoto();
  await screen.findByText('Awaiting confirmation');
  await restartApp(device);
  await screen.findByText('Awaiting confirmation');
  await screen.findByText('5 changes waiting to send');
  expect(device.filesByName.size).toBe(1);

  const sentSteps = [];
  device.shouldLoseResponse = (method, path) => method === 'POST' && sentSteps.push(path.split('/').pop()) % 2 === 1;
  setOnline(device, true);
  await screen.findByText('Order delivered');
  await waitFor(() => expect(screen.queryAllByText(/waiting to send/).length).toBe(0));

  expect(sentSteps).toEqual(['arrive', 'pickup', 'arrive', 'photos', 'deliver'].flatMap((step) => [step, step]));
  const events = (await server.listOrderEvents(order.id)).filter(({ deviceTime }) => deviceTime);
  expect(events.map(({ type }) => type)).toEqual(['arrived_at_pickup', 'picked_up', 'arrived_at_dropoff', 'delivered']);
  expect(Date.parse(events[3].deviceTime)).toBeLessThan(Date.parse(events[3].createdAt));
  await server.runPendingJobs();
  await waitFor(async () =>
    expect(await getOrder()).toMatchObject({ paymentStatus: 'captured', proofPhotoUrl: expect.any(String) }),
  );
  expect(await server.gateway.listCalls(order.paymentId)).toEqual([
    `authorise ${order.total}`,
    `capture ${order.total}`,
  ]);
  expect(device.filesByName.size).toBe(0);
  expect(device.capturedErrors).toEqual([]);
});

test('a wrong code typed offline is explained, and a photo corrects it', async () => {
  const { device, wrongCode } = await openJobOffline({ status: 'picked_up' });
  await pressAndExpectGuard("I've arrived", 'Delivered');
  await pressControl('Delivered');
  await typeText("Customer's code", wrongCode);
  await pressControl('Confirm delivery');
  await screen.findByText('Awaiting confirmation');

  setOnline(device, true);
  await screen.findByText(/wasn't accepted.*Wrong code. Attempts left: 4/);
  await deliverWithPhoto();
  await screen.findByText('Order delivered');
  expect(screen.queryByText(/not accepted/)).toBeNull();
});

test('the end of a trip waits for the correction of its start', async () => {
  const { order, device, wrongCode, getOrder } = await openJobOffline({ type: 'ride', status: 'courier_assigned' });
  await pressControls("I've arrived", 'Start trip');
  await typeText("Customer's code", wrongCode);
  await pressControls('Confirm code', 'End trip', 'Confirm end of trip');
  await screen.findByText('Awaiting confirmation');

  setOnline(device, true);
  await screen.findByText('1 change was not accepted');
  expect((await getOrder()).status).toBe('courier_assigned');
  await pressControl('Start trip');
  await typeText("Customer's code", order.deliveryCode);
  await pressControl('Confirm code');
  await screen.findByText('Trip ended');
});

test('steps wait through an account switch, and a cancellation meanwhile is shown as a conflict', async () => {
  const { order, params, customer, courier, device, getOrder } = await openJobOffline({ status: 'courier_assigned' });
  await pressControls("I've arrived", 'Picked up');
  await screen.findByText('2 changes waiting to send');
  await server.call(courier, 'POST /auth/sign-out');
  setOnline(device, true);
  await screen.findByRole('button', { name: 'Send code' });

  const sentPaths = [];
  device.shouldLoseResponse = (_method, path) => void sentPaths.push(path);
  screen.unmount();
  await renderApp({ device, user: await server.createCourier({ online: false }) });
  await screen.findByText("You're not taking jobs");
  expect(screen.queryByText(/waiting to send/)).toBeNull();
  expect(sentPaths.join()).not.toContain(order.id);

  await server.call(customer, 'POST /orders/{orderId}/cancel', {
    params,
    body: { expectedCancellationFee: order.deliveryFee },
  });
  screen.unmount();
  await renderApp({ device, user: { ...courier, token: await server.createToken(courier) } });
  await pressControls('1 change was not accepted', 'Correct');
  await screen.findByText('This job was cancelled');
  await screen.findByText(/^The steps you took without signal weren't recorded/);
  await pressControl('Done');
  await waitFor(() => expect(screen.queryAllByText(/not accepted|waiting to send/).length).toBe(0));
  expect((await getOrder()).arrivedAtPickupAt).toBeNull();
});

test.each([
  [{ type: 'errand', errandKind: 'buy', maxPurchase: 50_000, status: 'courier_assigned' }, 'Confirm before paying'],
  [{ type: 'cash', status: 'picked_up' }, 'Ask for the code'],
])('a step before cash changes hands is never queued: %j', async (orderOptions, label) => {
  const { order } = await openJobOffline(orderOptions);
  await pressControls("I've arrived", label);
  if (order.type === 'cash') {
    await typeText("Customer's code", order.deliveryCode);
    await pressControl('Confirm code');
  }
  await screen.findByText("You're offline. Connect and try again.");
  expect(screen.getByText('1 change waiting to send', { includeHiddenElements: true })).toBeOnTheScreen();
});

test("a customer's offline edits show at once and after a restart, and a refused one can be discarded", async () => {
  const { customer, order, params } = await server.createOrder({ status: 'delivered' });
  const office = await server.call(customer, 'POST /addresses', { body: { label: 'Oficina', ...createPlace(1) } });
  const device = await renderApp({ user: customer, address: createPlace(2) });
  await pressControl('Orders', 'tab');
  await waitUntilStored(device, order.paymentId);
  setOnline(device, false);
  await restartApp(device);

  await pressControl('Orders', 'tab');
  await pressControl(/^Rate/);
  await pressControl('4 stars', 'radio');
  await pressControl('Send rating');
  await pressControl('Profile', 'tab');
  await pressControl(/^Name/);
  await typeText('Name', 'Ana Sin Señal');
  await pressControl('Save');
  await screen.findByText('Waiting to send');
  await pressControl('Home', 'tab');
  await pressControl(/^Deliver to/);
  await typeText(/^Save as/, 'Casa');
  await pressControls('Confirm address', /^Deliver to/);
  for (const [label, newLabel] of [
    ['Casa', 'Casa nueva'],
    ['Oficina', 'Trabajo'],
  ]) {
    await pressControl(`Edit ${label}`);
    await typeText('Name', newLabel);
    await pressControl('Save changes');
  }
  await screen.findByText('5 changes waiting to send');
  await restartApp(device);
  await screen.findByText(/Casa nueva/);

  await server.call(customer, 'DELETE /addresses/{addressId}', { params: { addressId: office.id } });
  setOnline(device, true);
  await pressControl('1 change was not accepted');
  await screen.findByText('Save address “Trabajo”');
  await pressControls('Discard', 'Yes, discard');
  await waitFor(() => expect(screen.queryAllByText('Unsent changes').length).toBe(0));
  expect((await server.call(customer, 'GET /addresses')).items).toMatchObject([{ label: 'Casa nueva' }]);
  expect((await server.call(customer, 'GET /me')).name).toBe('Ana Sin Señal');
  expect((await server.call(customer, 'GET /orders/{orderId}', { params })).rating.stars).toBe(4);
});
