import { TEST_CARD_NUMBERS } from '@superapp/dev-server/fakes/fake-payment-gateway.ts';
import { fillField, openPath, pressButton } from '../support/actions.ts';
import { checkScreen } from '../support/check-screen.ts';
import { test } from '../support/fixtures.ts';

test('wallet, payment and profile screens are accessible', async ({ openPage, server }) => {
  const customer = await server.createCustomer({ walletBalance: 50_000 });
  const merchant = await server.createMerchant({ cashbackBps: 500 });
  await server.call(customer, 'POST /cards', {
    body: { number: TEST_CARD_NUMBERS.declines, expiry: '12/39', cvc: '123' },
  });
  await server.createDebt({ customer, merchant });
  const page = await openPage(customer, { path: '/wallet' });
  const closeSheet = () => pressButton(page, 'Close');

  await checkScreen(page, 'wallet/wallet-screen', 'Top-up');
  await pressButton(page, 'Pay now');
  await checkScreen(page, 'payments/outstanding-balance-sheet', 'Cancellation fee');
  await closeSheet();
  await pressButton(page, 'Top up');
  await checkScreen(page, 'payments/top-up-sheet', 'Visa 4242');
  await pressButton(page.getByRole('dialog'), 'Top up');
  await checkScreen(page, 'payments/payment-sheet:invalid', 'This is required.');
  await pressButton(page, /^Visa 4242/);
  await checkScreen(page, 'payments/payment-method-picker', 'Visa 0002');
  await pressButton(page, 'Add card');
  await checkScreen(page, 'payments/add-card-sheet', 'Card number');
  await closeSheet();
  await closeSheet();
  await openPath(page, '/payment-methods');
  await checkScreen(page, 'payments/payment-methods-screen', 'Visa 4242');

  await openPath(page, '/pay');
  await checkScreen(page, 'pay-at-shop/scan-screen', "We can't use the camera");
  await openPath(page, `/pay/${merchant.payCode}`);
  await fillField(page, 'Amount', '120');
  await checkScreen(page, 'pay-at-shop/confirm-payment-screen', "You'll earn");
  await pressButton(page, /^Pay, /);
  await checkScreen(page, 'pay-at-shop/receipt-screen', 'Payment complete');
  await openPath(page, '/receipts');
  await checkScreen(page, 'wallet/receipts-screen', merchant.name);
  await openPath(page, '/wallet/HNL');
  await checkScreen(page, 'wallet/other-wallet-screen', 'Top-up');

  await openPath(page, '/profile');
  await checkScreen(page, 'account/profile-screen', 'Work with us');
  await pressButton(page, /^Name/);
  await checkScreen(page, 'account/name-sheet', 'Change name');
  await closeSheet();
  await pressButton(page, /^Phone/);
  await checkScreen(page, 'account/phone-sheet', 'Send code');
  await closeSheet();
  await openPath(page, '/profile/apply/merchant_staff');
  await checkScreen(page, 'account/role-request-screen', 'Business name');
  await openPath(page, '/profile/credits');
  await checkScreen(page, 'account/credits-screen', 'GeoNames');
  await openPath(page, '/profile/delete');
  await checkScreen(page, 'account/delete-account-screen', 'Returns to your cards');
});

test('a balance that a cash order collects', { tag: '@gallery' }, async ({ openPage, server }) => {
  const { customer, order: cancelledOrder } = await server.createDebt();
  const { order } = await server.createOrder({ customer, paymentMethod: 'cash' });
  const page = await openPage(customer, { path: '/wallet' });
  await checkScreen(page, 'wallet/wallet-screen:collection', /^You will pay your outstanding balance/);
  await page.goto(`/orders/${order.id}/receipt`);
  await checkScreen(page, 'order-history/order-receipt-screen:collection', 'Total in cash');
  const adminPage = await openPage('admin@example.com', { path: `/orders/${cancelledOrder.id}` });
  await checkScreen(adminPage, 'admin-live/order-screen:collection', 'Cancellation fee · Cash');
});
