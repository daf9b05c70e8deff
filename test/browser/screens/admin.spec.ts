import { createAdminFixtures } from '../../support/admin-fixtures.ts';
import { createPlace } from '../../support/fixture-values.ts';
import { openPath, pressButton } from '../support/actions.ts';
import { checkScreen, checkScreenAndPress } from '../support/check-screen.ts';
import { closeSheet, openTabs } from '../support/console-actions.ts';
import { test } from '../support/fixtures.ts';

/** Creates at least one row for each list of the console. */
async function createConsoleRecords(server) {
  const { admin, call } = await createAdminFixtures(server);
  const merchant = await server.createMerchant({ name: 'Antojitos Abuela Rosa' });
  const customer = await server.createCustomer({ phone: '+50499887766' });
  const courier = await server.createCourier({ name: 'Abel Mejía', phone: '+50499881122', email: null });
  await server.createOrder({ status: 'delivered', merchant, customer, courier, paymentMethod: 'cash' });
  const { order } = await server.createOrder({ status: 'courier_assigned', merchant, customer, courier });
  await server.call(customer, 'POST /merchant-payments', {
    body: { payCode: merchant.payCode, amount: 12_345, paymentMethod: 'card' },
  });
  await server.call(
    await server.createUser({ name: 'Lucía Paz', email: 'lucia@example.com' }),
    'POST /me/role-request',
    {
      body: {
        role: 'merchant_staff',
        business: { name: 'Repostería Lucía', category: 'restaurant', address: createPlace(1) },
      },
    },
  );
  await call('POST /admin/merchants/{merchantId}/settlements', {
    params: { merchantId: merchant.id },
    body: { kind: 'payout', amount: 5000, reference: 'Transferencia 4471' },
  });
  await call('POST /admin/places/import', {
    query: { country: 'HN' },
    body: Buffer.from('name;latitude;longitude\nResidencial Añil, Tegucigalpa;14.09;-87.2068'),
  });
  await server.createPromotion({ code: 'FERIA' });
  return { admin, order };
}

test('operations screens are accessible', async ({ openPage, server }) => {
  const { admin, order } = await createConsoleRecords(server);
  const page = await openPage(admin, { viewport: { width: 1280, height: 800 } });

  await checkScreen(page, 'admin-live/live-screen', 'Free couriers');
  await pressButton(page, 'Honduras');
  await checkScreenAndPress(page, 'admin/country-button', 'Close');
  await openPath(page, `/orders/${order.id}`);
  await checkScreenAndPress(page, 'admin-live/order-screen', 'Reassign');
  await checkScreen(page, 'admin-live/reassign-sheet', 'Back to dispatch');
  await closeSheet(page);

  await openPath(page, '/partners');
  await checkScreenAndPress(page, 'admin-partners/partners-screen', /Repostería Lucía/);
  await checkScreenAndPress(page, 'admin-partners/application-sheet', 'Close');
  await openTabs(page, 'Couriers');
  await checkScreenAndPress(page, 'admin-partners/partners-screen:couriers', /^Abel Mejía \+/);
  await checkScreenAndPress(page, 'admin-partners/courier-sheet', 'Close');
  await openTabs(page, 'Merchants');
  await checkScreenAndPress(page, 'admin-partners/partners-screen:merchants', /^Antojitos Abuela Rosa/);
  await checkScreen(page, 'admin-partners/merchant-screen', 'Counter code');

  await openPath(page, '/money');
  await checkScreen(page, 'admin-money/money-screen', 'Sales by day');
  await openTabs(page, 'Merchants');
  await checkScreen(page, 'admin-money/money-screen:merchants', 'Balance to pay');
  await openTabs(page, 'Couriers');
  await checkScreenAndPress(page, 'admin-money/money-screen:couriers', /^Abel Mejía \+/);
  await checkScreenAndPress(page, 'admin-money/settlement-sheet', 'Close');
  await openTabs(page, 'History');
  await checkScreen(page, 'admin-money/money-screen:history', 'Transferencia 4471');
  await pressButton(page, 'Export history');
  await checkScreenAndPress(page, 'admin-money/history-export-button', 'Close');
  await openTabs(page, 'QR payments');
  await checkScreenAndPress(page, 'admin-money/money-screen:payments', /^Refund payment/);
  await checkScreenAndPress(page, 'back-office/refund-sheet:bearers', 'Close');

  await openTabs(page, 'City');
  await checkScreenAndPress(page, 'admin-city/city-screen', /^Tegucigalpa.*Delivery from/);
  await checkScreen(page, 'admin-city/zone-screen', 'Services and tariffs');
  await pressButton(page, 'Back');
  await openTabs(page, 'Places');
  await checkScreen(page, 'admin-city/city-screen:places', 'Residencial Añil');
  await pressButton(page, 'Import places');
  await checkScreenAndPress(page, 'admin-city/place-import-sheet', 'Close');
  await openTabs(page, 'Audit log');
  await checkScreen(page, 'admin-city/city-screen:audit', 'Places imported');
  await openTabs(page, 'Promotions');
  await checkScreenAndPress(page, 'admin-city/city-screen:promotions', /^FERIA/);
  await checkScreenAndPress(page, 'admin-city/promotion-sheet', 'End promotion');
  await checkScreen(page, 'admin-city/end-promotion-button', 'End FERIA?');
});

test.describe('on an empty database', () => {
  test.use({ hasDemoData: false });

  test('an admin sees empty states @gallery', async ({ openPage, server }) => {
    const page = await openPage((await createAdminFixtures(server)).admin, { viewport: { width: 1280, height: 800 } });
    for (const [tabName, screenName, expectedText] of [
      ['Live', 'admin-live/live-screen:empty', 'No active orders'],
      ['Partners', 'admin-partners/partners-screen:empty', 'No applications to review'],
      ['Money', 'admin-money/money-screen:empty', 'No orders in this period'],
      ['City', 'admin-city/city-screen:empty', 'Audit log'],
    ]) {
      await openTabs(page, tabName);
      await checkScreen(page, screenName, expectedText);
    }
  });
});
