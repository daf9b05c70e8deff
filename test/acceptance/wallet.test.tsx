import { getUserStorageKey } from '@superapp/mobile/state/persistence.ts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openCheckout, pressControl, typeText } from './support/customer-steps.ts';
import { server } from './support/remote-server.ts';
import { renderApp } from './support/render-app.tsx';
import { createTestDevice } from './support/test-device.tsx';

async function openWallet(customerOptions) {
  const customer = await server.createCustomer(customerOptions);
  const device = await renderApp({ user: customer });
  await pressControl('Wallet', 'tab');
  return { customer, device };
}

async function scanCode(text) {
  fireEvent(await screen.findByTestId('scanner'), 'scan', text);
}

async function saveCard(number) {
  await typeText('Card number', number);
  await typeText('Expiry', '339');
  expect(screen.getByLabelText('Expiry')).toHaveDisplayValue('03/39');
  await typeText('Security code', '123');
  await pressControl('Save card');
}

test('check 8: paying 2000 by QR code at a merchant with 5% cashback adds a cashback entry of 100', async () => {
  const { staff } = await server.createMerchant({ cashbackBps: 500 });
  const { device } = await openWallet({ walletBalance: 500 });

  await pressControl('Pay at shop');
  await scanCode((await server.call(staff, 'GET /merchant/pay-code')).payCode);
  await screen.findByRole('heading', { name: 'Baleadas La Ceiba' });
  await typeText('Amount', '20');
  await pressControl('Payment method');
  await pressControl('Wallet', 'radio');
  await screen.findByText('Your wallet is L 15.00 short.');
  expect(screen.getByRole('button', { name: 'Pay, L 20.00' })).toBeDisabled();
  await pressControl('Top up');
  await pressControl('Top up, L 15.00');
  await screen.findByText('L 15.00 added to your wallet');
  await pressControl('Pay, L 20.00');
  await screen.findByText('You earned L 1.00 in cashback.');
  await pressControl('Done');

  expect(await screen.findByRole('button', { name: 'Cashback' })).toHaveTextContent(/\+L 1\.00$/);
  await screen.findByLabelText('Available balance: L 1.00');
  expect(device.capturedErrors).toEqual([]);
});

test('shows the receipt and charges once when a payment that empties the wallet loses its response', async () => {
  const merchant = await server.createMerchant();
  const { device } = await openWallet({ walletBalance: 2000 });
  await pressControl('Pay at shop');
  fireEvent(await screen.findByTestId('scanner'), 'unavailable');
  await screen.findByText(/^We can't use the camera/);
  await typeText('Merchant code', merchant.payCode.toLowerCase());
  await pressControl('Continue');
  await typeText('Amount', '20');
  await pressControl('Payment method');
  await pressControl('Wallet', 'radio');
  await screen.findByText('Wallet · L 20.00');

  device.shouldLoseResponse = (_method, path) => path === '/merchant-payments';
  await pressControl('Pay, L 20.00');
  await screen.findByText(/^We couldn't reach the server/);
  await screen.findByText('Wallet · L 0.00');
  device.shouldLoseResponse = () => false;
  await pressControl('Pay, L 20.00');

  await screen.findByText('Payment complete');
  expect((await server.call(merchant.staff, 'GET /merchant/payments')).items).toHaveLength(1);
});

test('explains each kind of bad code and charges nothing', async () => {
  const { staff } = await server.createMerchant();
  const createRequest = () => server.call(staff, 'POST /merchant/payment-requests', { body: { amount: 2000 } });
  const expiredRequest = await createRequest();
  await server.updateRow('paymentRequests', expiredRequest.id, { expiresAt: new Date(0) });
  const { payCode: usedCode } = await createRequest();
  const payer = await server.createCustomer({ walletBalance: 2000 });
  await server.call(payer, 'POST /merchant-payments', {
    body: { payCode: usedCode, amount: 2000, paymentMethod: 'wallet' },
  });
  const { customer } = await openWallet({ walletBalance: 5000 });
  await pressControl('Pay at shop');

  for (const [payCode, expectedMessage] of [
    [usedCode.replace('20.00', '10.00'), /^This code is damaged/],
    ['https://example.com/menu', "This isn't one of our pay codes."],
    [expiredRequest.payCode, /^This code expired/],
    [usedCode, /^This code was already paid/],
    ['000000', /^No merchant has this code/],
  ]) {
    await scanCode(payCode);
    await screen.findByText(expectedMessage);
    await pressControl('Scan again');
  }
  expect((await server.call(customer, 'GET /wallet')).balance).toBe(5000);
});

test('manages cards, explains a refused top-up and follows a pending one to its result', async () => {
  const { customer } = await openWallet({ cardNumber: null });
  await pressControl('Cards');
  await screen.findByText('No saved cards');
  await pressControl('Add card');
  await saveCard('4242424242424241');
  await screen.findByText('Check the card number.');
  await saveCard('4000000000000002');
  await screen.findByText('Visa 0002');
  await pressControl('Back');

  await pressControl('Top up');
  await pressControl('L 250', 'radio');
  await pressControl('Top up, L 250.00');
  await screen.findByText(/^The payment was refused/);
  await pressControl('Payment method');
  await pressControl('Add card');
  await saveCard('4242424242424242');
  await screen.findByRole('button', { name: 'Visa 4242' });
  await server.gateway.scriptOutcomes('capture', ...Array(20).fill('lose_request'));
  await pressControl('Top up, L 250.00');
  await screen.findByText('Payment pending');
  await server.gateway.scriptOutcomes('capture');
  await server.runPendingJobs();
  await screen.findByText('L 250.00 added to your wallet');
  await screen.findByLabelText('Available balance: L 250.00');

  await pressControl('Cards');
  await pressControl('Make default');
  const listCards = async () => (await server.call(customer, 'GET /cards')).items;
  await waitFor(async () => expect(await listCards()).toMatchObject([{ last4: '4242', isDefault: true }, {}]));
  await pressControl('Remove Visa 0002');
  await pressControl('Remove');
  await waitFor(() => expect(screen.queryAllByText('Visa 0002').length).toBe(0));
  expect(await listCards()).toHaveLength(1);
});

test('names the order of an outstanding fee, and preselects the card instead of an empty wallet', async () => {
  const { customer, order } = await server.createDebt();
  const device = createTestDevice();
  await device.services.storage.setItem(
    getUserStorageKey(customer.id, 'drafts'),
    JSON.stringify({ lastPaymentMethod: 'wallet' }),
  );
  await renderApp({ user: customer, device });
  await pressControl('Wallet', 'tab');

  await screen.findByText(`You have an outstanding balance of L 20.00 from order #${order.number}.`);
  await pressControl('Pay now');
  await screen.findByText('Cancellation fee');
  expect(screen.getByText(`${order.merchant.name} · #${order.number} · Today`)).toBeOnTheScreen();
  await pressControl('Pay, L 20.00');

  await screen.findByText('Your outstanding balance is paid');
  expect((await server.call(customer, 'GET /wallet')).outstandingBalance).toBe(0);
  await pressControl('Receipts');
  await pressControl('Outstanding balance');
  await screen.findByLabelText('Paid with: Visa 4242');
  expect(screen.getByText('Payment of your outstanding balance')).toBeOnTheScreen();
});

test('does not invite paying a balance that a cash order collects, and lists it on the receipt', async () => {
  const { customer, merchant } = await server.createDebt();
  const { order } = await server.createOrder({ customer, type: 'ride', paymentMethod: 'cash' });
  await openCheckout({ customer, merchant });
  await pressControl('Pay now');
  await screen.findByText(new RegExp(`^Order #${order.number} will still collect L 20.00`));
  await pressControl('Close');
  await pressControl('Back');

  await pressControl('Wallet', 'tab');
  await screen.findByText(`You will pay your outstanding balance of L 20.00 in cash with order #${order.number}.`);
  expect(screen.queryByRole('button', { name: 'Pay now' })).toBeNull();

  await pressControl('Orders', 'tab');
  await pressControl(/Finding your driver/);
  await pressControl(/^Ride ·/);
  await screen.findByLabelText('Earlier outstanding balance: L 20.00');
  expect(screen.getByLabelText(`Total in cash: L ${order.total / 100 + 20}.00`)).toBeOnTheScreen();
});

test('lists a pending top-up until it resolves, and keeps the receipt of a card payment without cashback', async () => {
  const { payCode } = await server.createMerchant({ cashbackBps: 0 });
  const { customer } = await openWallet({});
  await pressControl('Top up');
  await pressControl('L 250', 'radio');
  await server.gateway.scriptOutcomes('capture', ...Array(20).fill('lose_request'));
  await pressControl('Top up, L 250.00');
  await screen.findByText('Payment pending');
  fireEvent.press(screen.getAllByRole('button', { name: 'Close' })[0]);
  await screen.findByText(/^Waiting for the bank/);
  await server.gateway.scriptOutcomes('capture');
  await server.runPendingJobs();
  await waitFor(() => expect(screen.queryAllByText(/^Waiting for the bank/).length).toBe(0));

  const { number } = await server.call(customer, 'POST /merchant-payments', {
    body: { payCode, amount: 2000, paymentMethod: 'card' },
  });
  await pressControl('Receipts');
  await pressControl(/^Baleadas La Ceiba/);
  await screen.findByText(new RegExp(number));
});
