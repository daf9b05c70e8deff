import { expect } from '@playwright/test';
import { expectText, fillField, openPath, pressButton } from './support/actions.ts';
import { chooseFile, closeSheet, downloadFile, openTabs } from './support/console-actions.ts';
import { test } from './support/fixtures.ts';

const DESKTOP = { viewport: { width: 1280, height: 800 } };

test.use({ hasDemoData: false });

async function completeProfile(page, name, role = 'Order and pay') {
  await fillField(page, 'Name', name);
  await page.getByRole('radio', { name: 'Honduras' }).click();
  if (role) await page.getByRole('radio', { name: role }).click();
  await pressButton(page, 'Continue');
}

// The server fixture fails the test if the final database violates a ledger invariant.
test('an operator launches a city from an empty database and settles its first order', async ({ openPage, server }) => {
  await server.createAdmin('elena@example.com');
  const [admin, merchant, courier, customer] = await Promise.all([
    openPage('elena@example.com', DESKTOP),
    openPage('rosa@example.com', DESKTOP),
    openPage('carlos@example.com'),
    openPage('ana@example.com'),
  ]);

  await test.step('the admin draws a zone and imports places', async () => {
    await completeProfile(admin, 'Elena Flores', null);
    await pressButton(admin, 'Draw the first zone');
    for (const [x, y] of [
      [250, 200],
      [650, 200],
      [650, 600],
      [250, 600],
    ])
      await admin.getByLabel('Outline of the zone').click({ position: { x, y } });
    await fillField(admin, 'Zone name', 'Tegucigalpa');
    await fillField(admin, 'Delivery: Base', '30');
    await pressButton(admin, 'Save zone');
    await openTabs(admin, 'City', 'Places');
    await pressButton(admin, 'Import places');
    await chooseFile(
      admin,
      'Choose file',
      'datos.csv',
      'nombre;latitud;longitud\nResidencial Añil, Tegucigalpa;14,09;-87,2068',
    );
    await expectText(admin, '1 place added or updated');
    await closeSheet(admin, 'Done');
  });

  await test.step('a merchant and a courier apply, and are approved', async () => {
    await completeProfile(merchant, 'Rosa Martínez', 'Sell with my business');
    await fillField(merchant, 'Business name', 'Comedor Rosa');
    await pressButton(merchant, /^Business address/);
    await fillField(merchant, 'Directions', 'Frente al parque');
    await pressButton(merchant, 'Confirm location');
    await pressButton(merchant, 'Send application');
    await completeProfile(courier, 'Carlos Mejía', 'Deliver or drive');
    await fillField(courier, 'Make and model', 'Honda Cargo');
    await fillField(courier, 'Plate', 'BAK 2041');
    await pressButton(courier, 'Send application');

    await openTabs(admin, 'Partners');
    await pressButton(admin, /Comedor Rosa/);
    await closeSheet(admin, 'Approve');
    await fillField(admin, 'Commission', '12,5');
    await pressButton(admin, 'Save terms');
    await expectText(admin, 'Terms saved');
    await pressButton(admin, 'Back');
    await pressButton(admin, /Carlos Mejía/);
    await closeSheet(admin, 'Approve');
    await pressButton(courier, 'Go online');
  });

  await test.step('the merchant imports a catalogue and opens', async () => {
    await openTabs(merchant, 'Catalogue');
    await pressButton(merchant, 'Import');
    await chooseFile(
      merchant,
      'Choose file',
      'datos.csv',
      'Sección;Nombre;Precio\nPlatos;Plato típico;200\nBebidas;Horchata;35,50',
    );
    await pressButton(merchant, 'Import 2 items');
    await pressButton(merchant, 'View catalogue');
    await openTabs(merchant, 'Settings');
    await pressButton(merchant, 'Edit hours');
    await pressButton(merchant, 'Always open');
    await pressButton(merchant, 'Save hours');
    await openTabs(merchant, 'Orders');
  });

  await test.step('the admin creates a promotion', async () => {
    await openTabs(admin, 'City', 'Promotions');
    await pressButton(admin, 'New promotion');
    await fillField(admin, 'Code', 'hola');
    await fillField(admin, 'Title in Spanish', '20% de bienvenida');
    await fillField(admin, 'Title in English', '20% welcome');
    await fillField(admin, 'Discount', '20');
    await closeSheet(admin, 'Save promotion');
    await expectText(admin, '20% welcome');
  });

  await test.step('a customer orders with the code and pays in cash', async () => {
    await completeProfile(customer, 'Ana López');
    await pressButton(customer, /Set your address/);
    await customer.getByRole('searchbox').fill('anil');
    await pressButton(customer, /^Residencial Añil, Tegucigalpa/);
    await pressButton(customer, 'Confirm address');
    await pressButton(customer, /Comedor Rosa/);
    await pressButton(customer, 'Add Plato típico');
    await pressButton(customer, /^View cart/);
    await fillField(customer, 'Promo code', 'Hola');
    await pressButton(customer, 'Apply');
    // 200 for the food, 40 for 1.3 km, 7 of service fee and 40 of discount.
    await pressButton(customer, /^Place order.*207\.00/);

    await pressButton(merchant, /^Accept/);
    await pressButton(merchant, 'Mark ready');
    for (const name of ['Accept', "I've arrived", 'Picked up']) await pressButton(courier, name);
    await expectText(customer, 'Your order is on its way');
    await openTabs(admin, 'Live');
    await expectText(admin, 'Comedor Rosa · Residencial Añil');
    await pressButton(admin, /Comedor Rosa/);
    const codeLabel = await customer.getByRole('group', { name: /^Delivery code/ }).getAttribute('aria-label');
    for (const name of ["I've arrived", 'Delivered']) await pressButton(courier, name);
    await fillField(courier, "Customer's code", codeLabel.match(/\d{4}/)[0]);
    await pressButton(courier, /^Confirm delivery/);
    await expectText(courier, 'Order delivered');
  });

  await test.step("the admin refunds part of it at the merchant's cost", async () => {
    await pressButton(admin, 'Refund');
    await fillField(admin, 'Amount to refund', '25');
    await admin.getByRole('radio', { name: 'Merchant' }).click();
    await fillField(admin, 'Reason', 'Faltaron las tortillas');
    await closeSheet(admin, /^Refund.*25\.00/);
    await expectText(admin, 'Refunded to the wallet');
    await pressButton(admin, 'Back');
    await openPath(customer, '/wallet');
    await expectText(customer, 'L 25.00');
  });

  await test.step('the admin settles both parties to zero', async () => {
    await openTabs(admin, 'Money');
    await expect(admin.getByRole('group', { name: /^Sales: L.207\.00/ })).toBeVisible();
    await openTabs(admin, 'Merchants');
    await pressButton(admin, /Comedor Rosa.*L.150\.00/);
    await closeSheet(admin, /^Record payout.*150\.00/);
    await expect(admin.getByRole('button', { name: /Comedor Rosa.*L.0\.00$/ })).toBeVisible();
    await openTabs(admin, 'Couriers');
    await pressButton(admin, /Carlos Mejía.*L.207\.00 L.32\.00/);
    await closeSheet(admin, /^Record payout.*32\.00/);
    await pressButton(admin, /Carlos Mejía.*L.207\.00 L.0\.00/);
    await admin.getByRole('radio', { name: 'Receive cash' }).click();
    await closeSheet(admin, /^Record cash received.*207\.00/);
    await expect(admin.getByRole('button', { name: /Carlos Mejía.*L.0\.00 L.0\.00/ })).toBeVisible();

    await openTabs(admin, 'History');
    await pressButton(admin, 'Export history');
    expect(String(await downloadFile(admin, 'Export CSV'))).toContain('Cash remitted,Courier,Carlos Mejía,HNL,207.00');
    await closeSheet(admin, 'Close');
    await openTabs(admin, 'City', 'Audit log');
    await expectText(admin, 'Commission: 15% → 12.5%');
  });
});

test('dragging a corner of a zone moves it without removing it', async ({ openPage, server }) => {
  const admin = await openPage(await server.createUser({ role: 'admin' }), {
    ...DESKTOP,
    path: '/city/zones/new',
    hasWebGl: true,
  });
  await admin.getByLabel('Outline of the zone').click({ position: { x: 250, y: 200 } });
  const corner = admin.getByRole('button', { name: 'Remove corner 1' });
  await corner.hover();
  await admin.mouse.down();
  await admin.mouse.move(150, 150, { steps: 3 });
  await admin.mouse.up();
  await expect.poll(async () => (await corner.boundingBox())?.x).toBeLessThan(150);
  await expect(admin.getByRole('button', { name: 'Remove corner' })).toHaveCount(1);
});
