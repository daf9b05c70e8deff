import { checkScreenAndPress, expectAccessible } from './support/accessibility.ts';
import { expectText, pressButton } from './support/actions.ts';
import { test } from './support/fixtures.ts';

async function expectAccessibleScreen(page, expectedText) {
  await expectText(page, expectedText);
  await expectAccessible(page);
}

test('a courier reviews earnings and the account, uses the customer screens and signs out', async ({ openPage }) => {
  const page = await openPage('courier.hn@example.com', { path: '/earnings', colorScheme: 'dark' });
  await expectAccessibleScreen(page, 'Cash you hold');

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expectAccessibleScreen(page, 'Your account');
  await pressButton(page, 'Delete account');
  await expectAccessibleScreen(page, 'Your personal data is erased');
  await pressButton(page, 'Back');
  await pressButton(page, 'Data credits');
  await expectAccessibleScreen(page, 'GeoNames');
  await pressButton(page, 'Back');

  await pressButton(page, 'Switch to customer screens');
  await expectText(page, 'No orders yet');
  await pressButton(page, /^Pay/);
  await expectAccessibleScreen(page, 'Merchant code');
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Payment methods');
  await page.reload();
  await checkScreenAndPress(page, 'Add card');
  await pressButton(page, 'Save card');
  await expectAccessibleScreen(page, 'This is required.');

  await page.goto('/profile');
  await page.getByRole('radio', { name: 'Español' }).click();
  await pressButton(page, 'Cerrar sesión');
  await expectAccessibleScreen(page, '¿Cerrar sesión?');
  await pressButton(page.getByRole('dialog'), 'Cerrar sesión');
  await expectAccessibleScreen(page, 'Entra o crea tu cuenta');
});
