import { createPlace } from '../../support/fixture-values.ts';
import { fillField, openPath, pressButton } from '../support/actions.ts';
import { checkScreen } from '../support/check-screen.ts';
import { test } from '../support/fixtures.ts';

test('discovery and order form screens are accessible', async ({ openPage, server }) => {
  const customer = await server.createCustomer({ walletBalance: 42_000 });
  for (const body of [
    createPlace(3, { label: 'Trabajo', text: 'Barrio El Centro, Tegucigalpa' }),
    createPlace(1, { label: 'Casa', text: 'Colonia Palmira, Tegucigalpa', note: 'Portón verde' }),
  ])
    await server.call(customer, 'POST /addresses', { body });
  const page = await openPage(customer);

  await checkScreen(page, 'home/home-screen', /min · Delivery/);
  await openPath(page, '/address');
  await checkScreen(page, 'addresses/address-screen', 'Saved addresses');
  await openPath(page, '/shop');
  await checkScreen(page, 'marketplace/marketplace-screen', 'Shops near you');
  await openPath(page, '/merchants?category=restaurant');
  await checkScreen(page, 'merchants/merchant-list-screen', 'Baleadas La Ceiba');
  await pressButton(page, /^Baleadas La Ceiba/);
  await pressButton(page, 'Add Baleada sencilla');
  await checkScreen(page, 'merchants/merchant-screen', 'View cart');
  await pressButton(page, 'Hours and address');
  await checkScreen(page, 'merchants/hours-sheet', 'Monday');
  await pressButton(page, 'Close');
  await pressButton(page, /^Baleada con todo/);
  await checkScreen(page, 'cart/item-sheet', 'Optional');
  await pressButton(page, /^Add to cart/);
  await pressButton(page, /^View cart/);
  await checkScreen(page, 'checkout/checkout-screen', 'Delivery fee');

  await openPath(page, '/ride');
  await pressButton(page, /^Drop-off/);
  await checkScreen(page, 'addresses/place-picker-sheet', 'Confirm location');
  await pressButton(page.getByRole('dialog'), 'Trabajo');
  await checkScreen(page, 'rides/ride-screen', 'The fare is fixed');
  await openPath(page, '/errand');
  await pressButton(page, /^Drop-off/);
  await pressButton(page.getByRole('dialog'), 'Trabajo');
  await fillField(page, 'What do you need?', 'Un sobre con documentos');
  await checkScreen(page, 'errands/errand-screen', 'Estimated fee');
  await pressButton(page, 'Continue');
  await checkScreen(page, 'errands/errand-checkout-screen', 'Delivery fee');
  await openPath(page, '/cash');
  await checkScreen(page, 'cash/cash-screen', 'Service fee');
});

test('the empty states of a new customer in Jamaica @gallery', async ({ openPage, server }) => {
  const page = await openPage(await server.createCustomer({ cardNumber: null, country: 'JM' }));
  await checkScreen(page, 'home/home-screen:empty', 'No orders yet');
  for (const [path, screenName, expectedText] of [
    ['/orders', 'order-history/orders-screen:empty', 'will appear here'],
    ['/wallet', 'wallet/wallet-screen:empty', 'No activity yet'],
    ['/payment-methods', 'payments/payment-methods-screen:empty', 'No saved cards'],
    ['/receipts', 'wallet/receipts-screen:empty', 'No receipts yet'],
    ['/merchants?search=zzz', 'merchants/merchant-list-screen:empty', 'Clear filters'],
    ['/shop?search=zzz', 'marketplace/marketplace-screen:empty', 'No products found'],
    ['/checkout', 'checkout/checkout-screen:empty', 'Your cart is empty'],
    ['/errand/checkout', 'errands/errand-checkout-screen:empty', 'Start an errand'],
    ['/ride', 'rides/ride-screen:empty', 'Choose your pickup'],
    ['/cash', 'cash/cash-screen:empty', 'How much do you need?'],
    ['/address', 'addresses/address-screen:empty', 'Confirm address'],
  ]) {
    await openPath(page, path);
    await checkScreen(page, screenName, expectedText);
  }
});
