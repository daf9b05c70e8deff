import { expect } from '@playwright/test';
import { TEST_CARD_NUMBERS } from '@superapp/dev-server/fakes/fake-payment-gateway.ts';
import sharp from 'sharp';
import { expectText, fillField, pressButton } from './support/actions.ts';
import { chooseFile } from './support/console-actions.ts';
import { test } from './support/fixtures.ts';

const CUSTOMER_EMAIL = 'customer.jm@example.com';

test.use({ isSimulatorEnabled: true });

test('a customer completes a marketplace order, a ride, an errand and a cash request', async ({ openPage, server }) => {
  const { client } = await server.signIn(CUSTOMER_EMAIL);
  await client.request('POST /cards', { body: { number: TEST_CARD_NUMBERS.approves, expiry: '12/39', cvc: '123' } });
  const page = await openPage(CUSTOMER_EMAIL);
  const selectRadio = (name) => page.getByRole('radio', { name, exact: true }).click();

  async function searchPlace(fieldName, placeName) {
    await pressButton(page, fieldName);
    const dialog = page.getByRole('dialog');
    await dialog.getByRole('searchbox').fill(placeName);
    await dialog.getByRole('button', { name: placeName }).first().click();
    await fillField(dialog, 'Directions', 'By the main gate');
    await pressButton(dialog, 'Confirm location');
  }

  /** Resolves to the delivered order. `confirmedTotal` is the amount that the button showed. */
  async function completeOrder(buttonName, completionText) {
    const button = page.getByRole('button', { name: buttonName, disabled: false });
    const confirmedTotal = Number((await button.getAttribute('aria-label')).replace(/\D/g, ''));
    await button.click();
    await selectRadio('5 stars');
    await expectText(page, completionText);
    await pressButton(page, 'Send rating');
    await expect(page).toHaveURL('/');
    const [order] = (await client.request('GET /orders')).items;
    expect(order).toMatchObject({ status: 'delivered', paymentMethod: 'card', rating: { stars: 5 } });
    return { ...order, confirmedTotal };
  }

  await test.step('marketplace', async () => {
    await pressButton(page, 'Shop');
    await selectRadio('Clothing');
    await page.getByRole('searchbox').fill('jeans');
    await expect(page).toHaveURL(/search=jeans/);
    await page.reload();
    await expectText(page, 'Straight jeans');
    await expect(page.getByText('Linen dress')).toBeHidden();
    await pressButton(page, /^Straight jeans/);
    await selectRadio('M');
    await pressButton(page, /^Add to cart/);
    await pressButton(page, /^View cart/);
    const order = await completeOrder(/^Place order/, 'Order delivered');
    expect(order).toMatchObject({ type: 'shop', total: order.confirmedTotal, items: [{ options: [{ name: 'M' }] }] });
  });

  await test.step('ride', async () => {
    await pressButton(page, 'Rides');
    await searchPlace(/^Drop-off/, 'Liguanea');
    await selectRadio(/^Luxury/);
    const order = await completeOrder(/^Request ride/, 'Trip ended');
    expect(order).toMatchObject({ total: order.confirmedTotal, courier: { vehicle: { class: 'luxury' } } });
  });

  await test.step('errand', async () => {
    await pressButton(page, 'Errands');
    await selectRadio('Buy');
    await searchPlace(/^Where to buy/, 'Half Way Tree');
    await fillField(page, 'What do you need?', 'Two AA batteries');
    await fillField(page, 'Maximum to spend', '1,500');
    const image = sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } });
    await chooseFile(page, 'Choose photo', 'batteries.png', await image.png().toBuffer());
    await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
    await pressButton(page, 'Continue');
    const order = await completeOrder(/^Place order/, 'Errand completed');
    expect(order.photoUrl).not.toBeNull();
    expect(order.total).toBe(order.confirmedTotal - 150_000 + order.receiptAmount);
  });

  await test.step('cash', async () => {
    await pressButton(page, 'Cash');
    const order = await completeOrder(/^Request cash/, 'Cash delivered');
    expect(order).toMatchObject({ type: 'cash', total: order.confirmedTotal, paymentStatus: 'captured' });
  });

  await test.step("the errand's receipt shows the courier's photo", async () => {
    await page.getByRole('tab', { name: 'Orders' }).click();
    await expect(page.getByRole('button', { name: 'Reorder' })).toHaveCount(4);
    await pressButton(page, /Two AA batteries/);
    await expect(page.getByRole('img', { name: 'Purchase receipt' })).not.toHaveJSProperty('naturalWidth', 0);
  });

  await test.step('the application forms are accessible', async () => {
    await pressButton(page, 'Back');
    await page.getByRole('tab', { name: 'Profile' }).click();
    for (const [roleName, fieldLabel] of [
      [/^Deliver or drive/, 'Make and model'],
      [/^Sell/, 'Business name'],
    ]) {
      await pressButton(page, roleName);
      await expectText(page, fieldLabel);
      await pressButton(page, 'Back');
    }
  });
});
