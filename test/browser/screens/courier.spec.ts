import { createPlace } from '../../support/fixture-values.ts';
import { fillField, pressButton } from '../support/actions.ts';
import { checkScreen, checkScreenAndPress } from '../support/check-screen.ts';
import { closeSheet, openTabs } from '../support/console-actions.ts';
import { test } from '../support/fixtures.ts';

const PURCHASE = { type: 'errand', errandKind: 'buy', maxPurchase: 50_000, description: 'Dos libras de café molido' };

test('courier screens are accessible', async ({ openPage, server }) => {
  const courier = await server.createCourier({ cashBalance: 100_000 });
  const page = await openPage(courier);
  await checkScreen(page, 'courier/courier-home-screen', 'Looking for jobs');

  const { order, params } = await server.createOrder({ ...PURCHASE, pickup: createPlace(0.6), paymentMethod: 'cash' });
  await server.createOffer(order.id, courier.id);
  await checkScreenAndPress(page, 'courier/courier-home-screen:offer', 'Accept');
  await checkScreen(page, 'courier/job-screen', 'Check the price at the stop');

  await server.call(courier, 'POST /orders/{orderId}/pickup', { params, body: {} });
  await pressButton(page, 'Record receipt');
  await checkScreen(page, 'courier/receipt-sheet', 'Receipt amount');
  await closeSheet(page);
  await pressButton(page, 'Report a problem');
  await checkScreen(page, 'courier/failure-sheet', 'What happened?');
  await closeSheet(page);

  const receipt = { amount: 43_250, photoId: await server.uploadPhoto(courier) };
  await server.call(courier, 'POST /orders/{orderId}/receipt', { params, body: receipt });
  await server.call(courier, 'POST /orders/{orderId}/arrive', { params, body: {} });
  await pressButton(page, 'Delivered');
  await fillField(page, "Customer's code", order.deliveryCode);
  await checkScreenAndPress(page, 'courier/proof-sheet', 'Confirm delivery');
  await checkScreenAndPress(page, 'courier/job-screen:done', 'Done');
  await openTabs(page, 'Earnings');
  await checkScreen(page, 'courier/earnings-screen', 'By day');
});

test('each type of job has its own screen @gallery', async ({ openPage, server }) => {
  const courier = await server.createCourier({ cashBalance: 100_000 });
  const page = await openPage(courier, { path: '/earnings' });
  await checkScreenAndPress(page, 'courier/earnings-screen:empty', 'Find jobs');
  await page.getByRole('switch').click();
  await checkScreenAndPress(page, 'courier/courier-home-screen:offline', 'Go online');

  const merchant = await server.createMerchant({ items: [{ name: 'Cerveza nacional', ageRestricted: true }] });
  const dropoff = createPlace(2, { note: 'Portón negro, frente a la pulpería' });
  for (const [title, fields] of [
    ['Pick up the order', { type: 'delivery', merchant, paymentMethod: 'cash', note: 'Bien frías, por favor' }],
    ['Deliver the package', { type: 'shop', status: 'picked_up' }],
    ['Pick up your passenger', { type: 'ride', pickup: createPlace(0.6) }],
    ['Get the cash ready', { type: 'cash' }],
  ]) {
    const job = await server.createOrder({ status: 'courier_assigned', dropoff, ...fields });
    await checkScreen(await openPage(job.courier), `courier/job-screen:${fields.type}`, title);
  }
});
