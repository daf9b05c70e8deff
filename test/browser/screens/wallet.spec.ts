import { openPath, pressButton } from '../support/actions.ts';
import { checkScreen } from '../support/check-screen.ts';
import { test } from '../support/fixtures.ts';

test('wallet screens are accessible', async ({ openPage, server }) => {
  const customer = await server.createCustomer({ walletBalance: 50_000 });
  const page = await openPage(customer, { path: '/wallet' });
  await checkScreen(page, 'wallet/wallet-screen', 'Cashback earned');
  await pressButton(page, 'Top up');
  await checkScreen(page, 'payments/top-up-sheet', 'Visa 4242');
  await pressButton(page, 'Close');
  await openPath(page, '/payment-methods');
  await checkScreen(page, 'payments/payment-methods-screen', 'Visa 4242');
});
