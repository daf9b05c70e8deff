import { expectText, pressButton } from './support/actions.ts';
import { test } from './support/fixtures.ts';

test('a courier reviews earnings and the account, uses the customer screens and signs out', async ({ openPage }) => {
  const page = await openPage('courier.hn@example.com', { path: '/earnings', colorScheme: 'dark' });
  await expectText(page, 'Cash you hold');

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expectText(page, 'Your account');
  await pressButton(page, 'Delete account');
  await expectText(page, 'Your personal data is erased');
  await pressButton(page, 'Back');
  await pressButton(page, 'Data credits');
  await expectText(page, 'GeoNames');
  await pressButton(page, 'Back');

  await pressButton(page, 'Switch to customer screens');
  await expectText(page, 'No orders yet');
  await pressButton(page, /^Pay/);
  await expectText(page, 'Merchant code');
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Payment methods');
  await page.reload();
  await pressButton(page, 'Add card');
  await pressButton(page, 'Save card');
  await expectText(page, 'This is required.');

  await page.goto('/profile');
  await page.getByRole('radio', { name: 'Español' }).click();
  await pressButton(page, 'Cerrar sesión');
  await expectText(page, '¿Cerrar sesión?');
  await pressButton(page.getByRole('dialog'), 'Cerrar sesión');
  await expectText(page, 'Entra o crea tu cuenta');
});
