import { act, screen, waitFor } from '@testing-library/react-native';
import { createSquareArea } from '../support/fixture-values.ts';
import { pressAndExpectGuard, pressControl, pressSheetButton, restartApp, typeText } from './support/customer-steps.ts';
import { server } from './support/remote-server.ts';
import { renderApp } from './support/render-app.tsx';

async function openConsole(...tabNames) {
  const admin = await server.createUser({ role: 'admin', name: 'Elena Flores' });
  const device = await renderApp({ user: admin });
  for (const name of tabNames) await pressControl(new RegExp(name), 'tab');
  return {
    device,
    listItems: async (routeKey) => (await server.call(admin, routeKey, { query: { country: 'HN' } })).items,
  };
}

test("shows a cancelled cash order's fee, not its total, as the uncollected amount", async () => {
  const { order } = await server.createDebt();
  await openConsole();
  await typeText('Order number or phone', order.number);
  await pressControl(new RegExp(`#${order.number}`));

  await screen.findByText('Cancellation fee · Cash');
  expect(screen.root).toHaveTextContent(/Couldn't be collectedL\s20\.00/);
});

test('finds an order by phone, reassigns it, returns it to dispatch, issues a new code and cancels it', async () => {
  const customer = await server.createCustomer({ phone: '+50499887766' });
  const { order, params } = await server.createOrder({ customer, status: 'courier_assigned' });
  const courier = await server.createCourier({ name: 'Marta Aguilar' });
  const getOrder = () => server.call(customer, 'GET /orders/{orderId}', { params });
  await openConsole();
  await typeText('Order number or phone', '9988-7766');
  await waitFor(() => expect(screen.queryAllByRole('radio').length).toBe(0));
  await pressControl(new RegExp(`#${order.number}`));

  await pressControl('Reassign');
  await pressControl(/Marta Aguilar/, 'radio');
  await pressSheetButton('Reassign');
  await screen.findByText('Order assigned');
  expect(await getOrder()).toMatchObject({ status: 'courier_assigned', courierId: courier.id });
  await waitFor(() => expect(screen.queryAllByRole('radio').length).toBe(0));
  await pressAndExpectGuard('Reassign', 'Reassign');
  await pressSheetButton('Reassign');
  await screen.findByRole('button', { name: /^Assign/ });
  expect((await getOrder()).courierId).toBeNull();

  await pressAndExpectGuard('Issue new code', 'Issue new code');
  await pressSheetButton('Issue new code');
  await screen.findAllByText('New code issued');
  await pressControl('Cancel order');
  await typeText('Reason', 'Road closed');
  await pressControl('Close');
  // The sheet reopens with the draft of its reason, so it is ready to submit.
  await pressAndExpectGuard('Cancel order', 'Cancel order');
  await pressSheetButton('Cancel order');
  await screen.findByText('Cancelled by operations · Road closed');

  const finalOrder = await getOrder();
  expect(finalOrder).toMatchObject({ status: 'cancelled', cancellationFee: 0 });
  expect(finalOrder.deliveryCode).not.toBe(order.deliveryCode);
});

test('adds staff to a merchant, suspends it and reinstates it', async () => {
  await server.createMerchant({ name: 'Café Neblina' });
  const { device, listItems } = await openConsole('Partners', 'Merchants');
  await pressControl(/Café Neblina/);
  await typeText('Phone or e-mail', 'cajero@');
  await pressControl('Add to staff');
  expect(await screen.findByRole('alert')).toHaveTextContent(/e-mail/);
  await typeText('Phone or e-mail', '9999-0002');
  await pressControl('Add to staff');
  await screen.findByText('+504 9999 0002');
  await pressControl('Call +50499990002');
  expect(device.openedUrls).toEqual(['tel:+50499990002']);
  expect((await listItems('GET /admin/audit-entries'))[0]).toMatchObject({
    action: 'staff_added',
    userName: '+50499990002',
  });

  await pressControl('Suspend');
  await typeText('Reason', 'Expired permit');
  await pressSheetButton('Suspend');
  await screen.findByText('Suspended');
  expect(screen.queryAllByLabelText('Phone or e-mail').length).toBe(0);
  await pressControl('Reinstate');
  await screen.findByText('Open');
});

test('a double press on a row neither approves an application nor reinstates a courier', async () => {
  const applicant = await server.createUser({ name: 'Noé Bonilla' });
  await server.call(applicant, 'POST /me/role-request', {
    body: { role: 'courier', vehicle: { class: 'motorcycle', model: 'Honda Cargo', plate: 'BDR 7315' } },
  });
  const courier = await server.createCourier({ name: 'Iris Zelaya' });
  await server.call(await server.createUser({ role: 'admin' }), 'POST /admin/couriers/{courierId}/suspend', {
    params: { courierId: courier.id },
    body: { reason: 'Expired licence' },
  });
  await openConsole('Partners');

  await pressAndExpectGuard(/Noé Bonilla/, 'Approve');
  await pressControl('Close');
  await pressControl('Couriers', 'tab');
  await pressAndExpectGuard(/Iris Zelaya/, 'Reinstate');
});

test('refuses a crossed outline, and keeps an unsaved zone across a restart', async () => {
  const corners = createSquareArea({ lat: 15.77, lng: -86.79 }, 5);
  const getMapProps = () => screen.getByTestId('map').props;
  const { device, listItems } = await openConsole('City');
  await pressControl('New zone');
  await typeText('Zone name', 'La Ceiba');
  await pressControl('Save zone');
  await screen.findByText('Mark at least three corners on the map.');
  for (const corner of corners) act(() => getMapProps().onPress(corner));
  act(() => getMapProps().markers[0].onDragEnd({ lat: 15.77, lng: -86.6 }));
  await screen.findByText(/^The outline can't cross itself/);
  await pressControl('Undo');
  await typeText("Courier's share", '77,5');
  await pressControl('Cash', 'switch');

  await restartApp(device);
  await pressControl('City', 'tab');
  await pressControl('New zone');
  await pressControl('Save zone');
  await screen.findByText('Zone created');
  expect((await listItems('GET /admin/zones'))[0]).toMatchObject({
    name: 'La Ceiba',
    area: expect.arrayContaining(corners),
    services: ['delivery', 'shop', 'ride', 'errand'],
    courierShareBps: 7750,
  });
});

test('explains a promotion limit below its uses, and ends the promotion', async () => {
  await server.createPromotion({ code: 'VERANO' });
  await server.createOrder({ promoCode: 'VERANO' });
  await server.createOrder({ promoCode: 'VERANO' });
  await openConsole('City', 'Promotions');
  await screen.findByText('Cost: L 40.00');
  await pressControl(/VERANO/);
  await typeText('Total uses', '1');
  await pressControl('Save promotion');
  await screen.findByText("The limit can't be below the uses so far: 2.");
  await pressAndExpectGuard('End promotion', 'End now');
  await pressControl('End now');
  await screen.findByText('Ended');
});

test('records a float once when its response is lost and the admin retries, then reverses it', async () => {
  const courier = await server.createCourier({ name: 'Wilmer Castro' });
  const { device, listItems } = await openConsole('Money', 'Couriers');
  await pressAndExpectGuard(/Wilmer Castro/, /^Record float/);
  await typeText('Amount', '1,500');
  device.shouldLoseResponse = () => true;
  await pressControl(/^Record float/);
  await screen.findByRole('alert');
  device.shouldLoseResponse = () => false;
  await pressControl(/^Record float/);
  await screen.findByText('Float issued');
  expect((await listItems('GET /admin/couriers'))[0]).toMatchObject({ id: courier.id, cashBalance: 150_000 });

  await pressControl('History', 'tab');
  await pressAndExpectGuard('Reverse', 'Reverse entry');
  await typeText('Reason', 'Wrong courier');
  await pressControl('Reverse entry');
  await screen.findByText('Reversed');
  expect((await listItems('GET /admin/couriers'))[0]).toMatchObject({ id: courier.id, cashBalance: 0 });
});

test("refunds part of a QR payment at the merchant's cost", async () => {
  const { payCode } = await server.createMerchant();
  const body = { payCode, amount: 2000, paymentMethod: 'card' };
  const payment = await server.call(await server.createCustomer(), 'POST /merchant-payments', { body });
  const { listItems } = await openConsole('Money', 'QR payments');
  await pressAndExpectGuard(`Refund payment #${payment.number}`, /^Refund,/);
  await typeText('Amount to refund', '5');
  await pressControl('Merchant', 'radio');
  await typeText('Reason', 'Charged twice');
  await pressSheetButton(/^Refund/);
  await screen.findByText(/5\.00 refunded/);
  expect((await listItems('GET /admin/merchants'))[0].balance).toBe(1500);
});
