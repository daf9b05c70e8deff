import { expect } from '@playwright/test';
import { expectText, fillField, pressButton } from './support/actions.ts';
import { test } from './support/fixtures.ts';
import { createAssignedOrder } from './support/orders.ts';

const DRIVER_EMAIL = 'driver.hn@example.com';

test.use({ expectedConsoleError: /404.*shared-order/ });

test('a passenger chats with the driver and shares the trip with someone who has no account', async ({
  openPage,
  server,
}) => {
  const { order } = await createAssignedOrder(server, DRIVER_EMAIL, { type: 'ride', vehicleClass: 'standard' });
  const passenger = await openPage('customer.hn@example.com', {
    path: `/orders/${order.id}`,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const driver = await openPage(DRIVER_EMAIL, {
    language: 'es',
    colorScheme: 'dark',
    viewport: { width: 360, height: 740 },
  });

  await expectText(driver, 'Waze');
  await pressButton(driver, 'Chat');
  await pressButton(driver, 'Estoy afuera');
  await pressButton(passenger, 'Chat, 1 new message');
  await fillField(passenger, 'Message', 'Blue shirt, by the gate');
  await passenger.keyboard.press('Enter');
  await expectText(driver, 'Blue shirt, by the gate');
  await expectText(passenger, /· Read$/);

  await pressButton(passenger, 'Back');
  await pressButton(passenger, 'Emergency');
  await expect(passenger.getByRole('dialog')).toBeVisible();
  await passenger.keyboard.press('Escape');
  await pressButton(passenger, 'Share tracking');
  await pressButton(passenger, 'Share link');
  const link = await passenger.getByText(/\/follow\//).innerText();
  const relative = await openPage(undefined, { path: link, hasWebGl: true });
  await expectText(relative, /^The driver is picking up/);
  await expect(relative.getByRole('img', { name: /'s position/ })).toBeVisible();
  await expect(relative.getByText(order.deliveryCode, { exact: true })).toHaveCount(0);

  await pressButton(passenger, 'Stop sharing');
  await expectText(relative, 'This link is no longer active');
});
