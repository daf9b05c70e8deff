import { getDemoEmail } from '@superapp/dev-server/demo/demo-accounts.ts';
import { fillField, openPath, pressButton } from '../support/actions.ts';
import { checkScreen, checkScreenAndPress } from '../support/check-screen.ts';
import { chooseFile, openTabs } from '../support/console-actions.ts';
import { test } from '../support/fixtures.ts';

/** Gives the demo merchant a new, an accepted and a delivered order, and a counter payment. Returns its staff user. */
async function createMerchantActivity(server) {
  const staff = await server.signIn(getDemoEmail('merchant', 'HN'));
  const { items } = await server.call(staff, 'GET /merchant/items');
  const customer = await server.createCustomer();
  const lines = items
    .filter(({ inStock, optionGroups }) => inStock && optionGroups.every(({ minSelections }) => minSelections === 0))
    .slice(0, 2)
    .map(({ id }, index) => ({ itemId: id, qty: index + 1 }));
  const merchant = { id: staff.merchantId, staff, items };
  for (const status of ['delivered', 'courier_assigned', 'placed'])
    await server.createOrder({ status, merchant, customer, items: lines, note: 'Sin cebolla, por favor' });
  const { payCode } = await server.call(staff, 'GET /merchant/pay-code');
  await server.call(customer, 'POST /merchant-payments', { body: { payCode, amount: 12_345, paymentMethod: 'card' } });
  return staff;
}

test('merchant screens are accessible', async ({ openPage, server }) => {
  const page = await openPage(await createMerchantActivity(server));

  await checkScreenAndPress(page, 'merchant-orders/incoming-orders-screen', 'Reject');
  await checkScreenAndPress(page, 'back-office/reason-sheet', 'Close');
  await pressButton(page.getByRole('region', { name: 'Preparing' }), 'An item is unavailable');
  await checkScreenAndPress(page, 'merchant-orders/remove-line-sheet', 'Close');
  await pressButton(page, 'Past orders');
  await checkScreenAndPress(page, 'merchant-orders/past-orders-screen', /Ana L.*Delivered/);
  await checkScreenAndPress(page, 'merchant-orders/past-order-sheet', 'Close');

  await openPath(page, '/counter');
  await checkScreenAndPress(page, 'merchant-counter/counter-screen', /^Refund payment/);
  await checkScreenAndPress(page, 'back-office/refund-sheet', 'Close');
  await page.getByRole('radio', { name: 'Charge an amount' }).click();
  await fillField(page, 'Amount', '85');
  await pressButton(page, 'Show QR code');
  await checkScreen(page, 'merchant-counter/counter-screen:amount', 'Expires in');

  await openTabs(page, 'Sales');
  await checkScreenAndPress(page, 'merchant-sales/sales-screen', 'View transactions');
  await checkScreen(page, 'merchant-sales/statement-screen', 'QR payment ·');

  await openPath(page, '/catalogue');
  await checkScreen(page, 'merchant-catalogue/catalogue-screen', /L.\d+\.\d\d/);
  await pressButton(page, 'New item');
  await checkScreenAndPress(page, 'merchant-catalogue/item-screen', 'Add option group');
  await checkScreenAndPress(page, 'merchant-catalogue/option-group-sheet', 'Close');
  await openPath(page, '/catalogue/sections');
  await checkScreen(page, 'merchant-catalogue/sections-screen', /\d items/);
  await pressButton(page, 'New section');
  await checkScreenAndPress(page, 'merchant-catalogue/section-sheet', 'Close');
  await openPath(page, '/catalogue/import');
  await checkScreen(page, 'catalogue-import/import-screen', 'Required columns');
  await chooseFile(page, 'Choose file', 'menu.csv', 'Sección;Nombre;Precio;SKU\nSopas;Sopa marinera;180,50;S1');
  await checkScreen(page, 'catalogue-import/import-screen:preview', 'Sopa marinera');

  await openPath(page, '/settings');
  await checkScreenAndPress(page, 'merchant-settings/settings-screen', /^Description/);
  await checkScreenAndPress(page, 'merchant-settings/description-sheet', 'Close');
  await pressButton(page, 'Edit hours');
  await pressButton(page, 'Always open');
  const monday = page.getByRole('group', { name: 'Monday', exact: true });
  await monday.getByRole('checkbox', { name: '24 hours' }).click();
  await pressButton(monday, 'Add hours');
  await checkScreenAndPress(page, 'merchant-settings/hours-screen', /^Closes 10:00/);
  await checkScreenAndPress(page, 'merchant-settings/time-field', 'Close');
  await pressButton(monday, 'Copy to…');
  await checkScreen(page, 'merchant-settings/copy-hours-sheet', 'All other days');
});

test('a new merchant sees empty states @gallery', async ({ openPage, server }) => {
  const { staff } = await server.createMerchant({ items: [], hours: [] });
  const page = await openPage(staff);
  for (const [path, screenName, expectedText] of [
    ['/', 'merchant-orders/incoming-orders-screen:empty', 'Get ready for your first order'],
    ['/catalogue', 'merchant-catalogue/catalogue-screen:empty', 'No items yet'],
    ['/counter', 'merchant-counter/counter-screen:empty', 'No payments yet'],
    ['/sales', 'merchant-sales/sales-screen:empty', 'No sales in this period'],
  ]) {
    await openPath(page, path);
    await checkScreen(page, screenName, expectedText);
  }
});
