import { expect } from '@playwright/test';
import sharp from 'sharp';
import { expectText, pressButton } from './support/actions.ts';
import { chooseFile } from './support/console-actions.ts';
import { test } from './support/fixtures.ts';
import { createAssignedOrder } from './support/orders.ts';

const COURIER_EMAIL = 'courier.hn@example.com';

test.use({ serviceWorkers: 'allow', expectedConsoleError: /ERR_INTERNET_DISCONNECTED|ERR_CONNECTION_RESET/ });

test('a courier delivers offline, reloads, and loses the first response: one delivery and one capture', async ({
  openPage,
  server,
}) => {
  const { order, params, customer } = await createAssignedOrder(server, COURIER_EMAIL, {
    type: 'errand',
    errandKind: 'send',
    description: 'House keys',
  });
  const capturedAmounts = server.recordCaptures();
  const page = await openPage(COURIER_EMAIL);
  await expectText(page, 'Pick up the item');
  await page.waitForFunction(
    (paymentId) => navigator.serviceWorker.controller && Object.values(sessionStorage).join().includes(paymentId),
    order.paymentId,
  );

  await page.context().setOffline(true);
  await expectText(page, "You're offline");
  for (const name of ["I've arrived", 'Picked up', "I've arrived", 'Delivered', 'Use a photo instead'])
    await pressButton(page, name);
  const buffer = await sharp({ create: { width: 800, height: 600, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await chooseFile(page, 'Take photo', 'door.png', buffer);
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await pressButton(page, 'Confirm delivery');
  await expectText(page, 'Awaiting confirmation');

  await page.reload();
  await expectText(page, 'Awaiting confirmation');
  await pressButton(page, '5 changes waiting to send');

  const deliveryKeys = [];
  await page.context().route('**/deliver', async (route) => {
    if (deliveryKeys.push(route.request().headers()['idempotency-key']) > 1) return route.continue();
    expect((await route.fetch()).status()).toBe(200);
    return route.abort('connectionreset');
  });
  await page.context().setOffline(false);
  await expect(page.getByText('Unsent changes')).toBeHidden();
  await expectText(page, 'Errand completed');

  expect(deliveryKeys).toEqual([expect.any(String), deliveryKeys[0]]);
  const getOrder = () => customer.request('GET /orders/{orderId}', { params });
  await expect.poll(getOrder).toMatchObject({ paymentStatus: 'captured', proofPhotoUrl: expect.any(String) });
  expect((await getOrder()).events.filter(({ type }) => type === 'delivered')).toHaveLength(1);
  expect(capturedAmounts).toEqual([order.total]);
});
