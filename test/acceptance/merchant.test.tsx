import { screen, waitFor, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { pressControl, typeText } from './support/customer-steps.ts';
import { server } from './support/remote-server.ts';
import { renderApp } from './support/render-app.tsx';

async function findOrderInColumn(columnName, order) {
  return within(await screen.findByLabelText(columnName)).findByText(`#${order.number}`);
}

function isPressIgnored(element) {
  if (!element) return false;
  return StyleSheet.flatten(element.props.style)?.pointerEvents === 'none' || isPressIgnored(element.parent);
}

/** Waits for the end of the board's double-tap interval, then presses the button. */
async function pressCardButton(name) {
  const button = await screen.findByRole('button', { name });
  await waitFor(() => expect(isPressIgnored(button)).toBe(false));
  await pressControl(name);
}

test('says that an order cancelled after it was ready is still paid', async () => {
  const { merchant, customer, params, order } = await server.createOrder({ status: 'accepted' });
  await server.call(merchant.staff, 'POST /orders/{orderId}/mark-ready', { params });
  await renderApp({ user: merchant.staff });
  await screen.findByText(`#${order.number}`);

  await server.call(customer, 'POST /orders/{orderId}/cancel', { params, body: { expectedCancellationFee: 0 } });
  expect(await screen.findByText(/was cancelled\. Don't hand it over\. You are still paid/)).toBeOnTheScreen();
});

test('shows a dropped socket, and alerts for the order placed and reports the one cancelled meanwhile', async () => {
  const { merchant, customer, params, order: cancelledOrder } = await server.createOrder({ status: 'accepted' });
  const device = await renderApp({ user: merchant.staff });
  await findOrderInColumn('Preparing', cancelledOrder);

  // Polling is cut too, so that the changes can arrive only after the connection returns.
  device.shouldLoseResponse = () => true;
  device.setSocketsBlocked(true);
  const { order: placedOrder } = await server.createOrder({ merchant });
  await server.call(customer, 'POST /orders/{orderId}/cancel', { params, body: { expectedCancellationFee: 0 } });
  await screen.findByText(/^Reconnecting/);
  expect(device.alertSoundCount).toBe(0);
  device.shouldLoseResponse = () => false;
  device.setSocketsBlocked(false);

  await findOrderInColumn('New', placedOrder);
  await screen.findByText(`Order #${cancelledOrder.number} was cancelled. Don't prepare it.`);
  await waitFor(() => expect(screen.queryAllByText(/^Reconnecting/).length).toBe(0));
  expect(screen.queryByText(`#${cancelledOrder.number}`)).toBeNull();
  await waitFor(() => expect(device.alertSoundCount).toBeGreaterThanOrEqual(2));
});

test('accepts with a preparation time, marks ready, rejects with a reason and pauses', async () => {
  const { merchant, order } = await server.createOrder();
  const getOrder = ({ id }) => server.call(merchant.staff, 'GET /orders/{orderId}', { params: { orderId: id } });
  await renderApp({ user: merchant.staff });

  await pressControl('More: Preparation time');
  await screen.findByRole('radio', { name: '35 min', checked: true });
  await pressControl('Accept');
  await pressCardButton('Mark ready');
  await findOrderInColumn('Ready', order);
  expect(await getOrder(order)).toMatchObject({ status: 'accepted', preparationMinutes: 35 });

  const { order: rejectedOrder } = await server.createOrder({ merchant });
  await pressCardButton('Reject');
  await pressControl("We're too busy", 'radio');
  await pressControl('Reject order');
  await screen.findByText('New orders appear here with a sound.');
  expect(await getOrder(rejectedOrder)).toMatchObject({ status: 'rejected', cancelNote: "We're too busy" });

  await pressControl('Pause orders');
  await screen.findByText(/^Orders are paused/);
  await screen.findByText('Today: 1 order · L 100.00');
  await pressControl('Past orders');
  await screen.findByText('Rejected');

  const payment = { payCode: merchant.payCode, amount: 2000, paymentMethod: 'card' };
  await server.call(await server.createCustomer(), 'POST /merchant-payments', { body: payment });
  await screen.findByText('Ana L. paid L 20.00');
});

test('the counter shows a payment of its code, alerts for a new order and refunds in part', async () => {
  const merchant = await server.createMerchant({ cashbackBps: 500 });
  const customer = await server.createCustomer({ walletBalance: 2000 });
  const device = await renderApp({ user: merchant.staff });
  await pressControl('Counter QR', 'tab');
  await pressControl('Charge an amount', 'radio');
  await server.createOrder({ merchant });
  await waitFor(() => expect(device.alertSoundCount).toBeGreaterThan(0));

  await typeText('Amount', '20');
  await pressControl('Show QR code');
  const payCode = (await screen.findByLabelText(/^Code to type/)).props['aria-label'].split(': ')[1];
  await server.call(customer, 'POST /merchant-payments', { body: { payCode, amount: 2000, paymentMethod: 'wallet' } });
  await screen.findByText('L 20.00 received');

  await pressControl(/^Refund payment/);
  await typeText('Amount to refund', '5');
  await typeText('Reason', 'Charged twice for a drink');
  await pressControl('Refund, L 5.00');
  await screen.findByText(/L 5\.00 refunded$/);
  expect((await server.call(customer, 'GET /wallet')).balance).toBe(100 + 500 - 25);
});
