import { expect } from '@playwright/test';
import { getDemoEmail } from '@superapp/dev-server/demo/demo-accounts.ts';
import sharp from 'sharp';
import { expectText, fillField, openPath, pressButton } from './support/actions.ts';
import { chooseFile, downloadFile } from './support/console-actions.ts';
import { test } from './support/fixtures.ts';

const STAFF_EMAIL = getDemoEmail('merchant', 'HN');

test('a merchant imports, edits and exports its catalogue on a desktop', async ({ openPage, server }) => {
  const page = await openPage(STAFF_EMAIL, { path: '/catalogue', viewport: { width: 1280, height: 800 } });
  await expect(page.getByRole('switch').first()).toBeVisible();

  await pressButton(page, 'Import');
  await chooseFile(page, 'Choose file', 'menu.csv', 'Menú\nCategoría;Producto;Precio\nSopas;Sopa marinera;caro');
  await expectText(page, 'Row 3 · Precio');
  await chooseFile(page, 'Choose another file', 'menu.csv', 'Categoría;Producto;Precio\nSopas;Sopa marinera;L 180,50');
  await expectText(page, 'L 180.50');
  await pressButton(page, 'Import 1 item');
  await pressButton(page, 'View catalogue');

  await page.getByRole('searchbox').fill('marinera');
  await pressButton(page, /^Sopa marinera/);
  const photo = sharp({ create: { width: 64, height: 48, channels: 3, background: 'coral' } }).png();
  await chooseFile(page, 'Choose photo', 'sopa.png', await photo.toBuffer());
  // The preview moves the controls below it.
  await expect(page.getByRole('button', { name: 'Remove: Photo' })).toBeVisible();
  await pressButton(page, 'Add option group');
  await fillField(page, 'Group name', 'Tamaño');
  await fillField(page, 'Option 1', 'Taza');
  await pressButton(page, 'Add option');
  await fillField(page, 'Option 2', 'Tazón');
  await fillField(page, 'Extra price 2', '40');
  await pressButton(page, 'More: Minimum to choose');
  await pressButton(page, 'Done');
  await page.reload();
  await expectText(page, 'Choose 1 · Taza, Tazón');
  await pressButton(page, 'Save item');

  await pressButton(page, 'Sections');
  await pressButton(page, /^Sopas/);
  await fillField(page, /^Position/, '1');
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  const { client } = await server.signIn(STAFF_EMAIL);
  expect((await client.request('GET /merchant/items')).items[0]).toMatchObject({
    price: 18_050,
    imageUrl: expect.stringContaining('/images/'),
    optionGroups: [{ name: 'Tamaño', minSelections: 1, maxSelections: 1 }],
    options: [{ priceDelta: 0 }, { name: 'Tazón', priceDelta: 4000 }],
  });

  await openPath(page, '/catalogue/import');
  await chooseFile(page, 'Choose file', 'catalogue.csv', await downloadFile(page, 'Export catalogue'));
  await expectText(page, 'Your catalogue already matches this file.');
});

test('a merchant answers orders and exports its sales on a small tablet', async ({ openPage, server }) => {
  const merchant = await server.createMerchant();
  const customer = await server.createCustomer();
  const { number } = await server.call(customer, 'POST /merchant-payments', {
    body: { payCode: merchant.payCode, amount: 12_345, paymentMethod: 'card' },
  });
  await server.createOrder({ merchant, customer });
  const { order: secondOrder } = await server.createOrder({ merchant, customer });

  const page = await openPage(merchant.staff);
  const acceptButtons = page.getByRole('button', { name: 'Accept' });
  await expect(acceptButtons).toHaveCount(2);
  // Records whether the second order's button could take a press at the moment that it replaces the first one.
  await acceptButtons.evaluateAll(([firstButton, secondButton]) =>
    new MutationObserver(() => {
      if (!firstButton.isConnected) window.pointerEventsAfterMove ??= getComputedStyle(secondButton).pointerEvents;
    }).observe(document.body, { childList: true, subtree: true }),
  );
  await acceptButtons.first().click();
  await expect.poll(() => page.evaluate(() => window.pointerEventsAfterMove)).toBe('none');
  await pressButton(page, 'Reject');
  await fillField(page, 'Reason', 'No power');
  // The sheet stays open when a rotation switches the board to the wide layout.
  await page.setViewportSize({ width: 960, height: 600 });
  await pressButton(page, 'Reject order');
  await pressButton(page, 'Past orders');
  await expectText(page, `#${secondOrder.number} ·`);
  await pressButton(page, 'Back');

  await page.getByRole('tab', { name: 'Sales' }).click();
  await expect(page.locator('[inert]').getByText('Pause orders')).toBeAttached();
  await expectText(page, 'L 123.45 · 1 sale');
  await page.getByRole('radio', { name: 'Dates' }).click();
  await pressButton(page, /^Apply/);
  await pressButton(page, 'View transactions');
  await expectText(page, `QR payment · #${number}`);
  expect(String(await downloadFile(page, 'Export CSV'))).toContain(`QR payment,#${number},123.45,0.00,123.45,123.45`);
});

test('a list below another screen fetches no further page and keeps its scroll offset', async ({
  openPage,
  server,
}) => {
  const items = Array.from({ length: 60 }, (_, index) => ({ name: `Item ${100 + index}` }));
  const page = await openPage((await server.createMerchant({ items })).staff, { path: '/catalogue' });
  const pageUrls = [];
  page.on('request', (request) => request.url().includes('cursor=') && pageUrls.push(request.url()));
  await pressButton(page, /^Item 111/);
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Item 111/ })).toBeInViewport();
  expect(pageUrls).toEqual([]);
});
