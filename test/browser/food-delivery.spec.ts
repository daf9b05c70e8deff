import { expect } from '@playwright/test';
import { TEST_CARD_NUMBERS } from '@superapp/dev-server/fakes/fake-payment-gateway.ts';
import { expectText, fillField, pressButton } from './support/actions.ts';
import { test } from './support/fixtures.ts';

test('a new user orders lunch, which a merchant prepares and a courier delivers', async ({ openPage, server }) => {
  const customer = await openPage();
  const merchant = await openPage('merchant.hn@example.com', { viewport: { width: 1280, height: 800 } });
  const courier = await openPage('courier.hn@example.com');

  await test.step('the customer signs up by phone', async () => {
    await fillField(customer, 'Phone number', '+504 9999 0000');
    await pressButton(customer, 'Send code');
    const [signInCode] = (await customer.getByText(/^Latest code/).innerText()).match(/\d{6}/);
    await expectText(customer, /^We sent/);
    await fillField(customer, 'Code', signInCode);
    await fillField(customer, 'Name', 'María Paz');
    await customer.getByRole('radio', { name: 'Honduras' }).click();
    await pressButton(customer, 'Continue');
  });

  await test.step('the customer orders with a new card', async () => {
    await pressButton(customer, /Set your address/);
    await fillField(customer, 'Directions', 'Portón verde');
    await pressButton(customer, 'Confirm address');
    await expectText(customer, 'Baleadas La Ceiba');
    await pressButton(customer, 'Delivery');
    await pressButton(customer, /Baleadas La Ceiba/);
    await pressButton(customer, 'Add Plato típico');
    await pressButton(customer, /^View cart/);
    await pressButton(customer, /Payment method/);
    await pressButton(customer, 'Add card');
    await fillField(customer, 'Card number', TEST_CARD_NUMBERS.approves);
    await fillField(customer, 'Expiry', '12/39');
    await customer.getByLabel('Security code').fill('123');
    await pressButton(customer, 'Save card');
    await expect(customer.getByRole('dialog')).toHaveCount(0);
    await expectText(customer, 'Visa 4242');
    await pressButton(customer, /^Place order/);
    await expectText(customer, 'Waiting for the merchant');
  });

  await test.step('the merchant prepares it', async () => {
    await expectText(merchant, 'Plato típico');
    await pressButton(merchant, /^Accept/);
    await expectText(customer, 'Your order is being prepared');
    await pressButton(merchant, 'Mark ready');
  });

  await test.step('the courier drives to the merchant and picks it up', async () => {
    await pressButton(courier, 'Go online');
    await pressButton(courier, 'Accept');
    const getMarkerBox = (name) => customer.getByRole('img', { name, exact: true }).boundingBox();
    async function measureDistanceFromDropoffPx() {
      const [vehicleBox, dropoffBox] = await Promise.all([getMarkerBox(/'s position/), getMarkerBox('Drop-off')]);
      return Math.hypot(vehicleBox.x - dropoffBox.x, vehicleBox.y - dropoffBox.y);
    }
    // Both simulated devices start at the centre of the city.
    await expect.poll(measureDistanceFromDropoffPx).toBeLessThan(2);
    await courier.getByRole('checkbox', { name: 'Simulate driving' }).check();
    await expect.poll(measureDistanceFromDropoffPx).toBeGreaterThan(10);
    await courier.getByRole('checkbox', { name: 'Simulate driving' }).uncheck();
    await pressButton(courier, "I've arrived");
    await expectText(merchant, 'The courier is waiting');
    await pressButton(courier, 'Picked up');
    await expectText(customer, 'Your order is on its way');
    await expect(customer.getByRole('button', { name: 'Cancel order' })).toBeHidden();
  });

  await test.step("the courier delivers it with the customer's code", async () => {
    const codeLabel = await customer.getByRole('group', { name: /^Delivery code/ }).getAttribute('aria-label');
    await pressButton(courier, "I've arrived");
    await pressButton(courier, 'Delivered');
    await fillField(courier, "Customer's code", codeLabel.match(/\d{4}/)[0]);
    await pressButton(courier, 'Confirm delivery');
    await expectText(courier, 'Order delivered');
  });

  await test.step('the customer rates it', async () => {
    await customer.getByRole('radio', { name: '5 stars' }).click();
    await pressButton(customer, 'Send rating');
    await expectText(customer, 'Thanks for your rating!');
  });

  const { client } = await server.signIn('admin@example.com');
  await expect
    .poll(async () => (await client.request('GET /orders')).items)
    .toMatchObject([
      {
        status: 'delivered',
        paymentStatus: 'captured',
        card: { last4: '4242' },
        subtotal: 18_500,
        rating: { stars: 5 },
      },
    ]);
});
