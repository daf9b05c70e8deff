import { expect } from '@playwright/test';
import { expectText, pressButton } from './support/actions.ts';
import { test } from './support/fixtures.ts';

test('Back, Escape, reload and the page language keep their usual meaning', async ({ openPage }) => {
  const page = await openPage('courier.hn@example.com', { path: '/earnings' });
  const dialog = page.getByRole('dialog');

  await test.step('Back closes the sheet of the tab that it leaves', async () => {
    await page.getByRole('tab', { name: 'Profile' }).click();
    await pressButton(page, /^Name/);
    await expect(dialog).toBeVisible();
    await page.goBack();
    await expect(dialog).toHaveCount(0);
    await expect(page).toHaveURL('/earnings');
    await page.goForward();
  });

  await test.step("a reload keeps a courier's customer screen, and Escape closes its sheet", async () => {
    await pressButton(page, 'Switch to customer screens');
    await expect(page.getByRole('tab', { name: 'Wallet' })).toBeVisible();
    await page.getByRole('tab', { name: 'Profile' }).click();
    await pressButton(page, 'Payment methods');
    await expect(page).toHaveURL('/payment-methods');
    await page.reload();
    await pressButton(page, 'Add card');
    await dialog.press('Escape');
    await expect(dialog).toHaveCount(0);
    await pressButton(page, 'Back');
  });

  await test.step("the page's language follows the user's, and stays after signing out", async () => {
    await page.getByRole('tab', { name: 'Profile' }).click();
    await page.getByRole('radio', { name: 'Español' }).click();
    await pressButton(page, 'Cerrar sesión');
    await pressButton(dialog, 'Cerrar sesión');
    await expectText(page, 'Entra o crea tu cuenta');
    await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  });
});
