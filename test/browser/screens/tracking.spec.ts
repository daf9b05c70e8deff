import { openPath, pressButton } from '../support/actions.ts';
import { checkScreen } from '../support/check-screen.ts';
import { test } from '../support/fixtures.ts';

test('tracking and order history screens are accessible', async ({ openPage, server }) => {
  const { customer, order: pastOrder } = await server.createOrder({ status: 'delivered' });
  const { courier, order, params } = await server.createOrder({ customer, type: 'ride', status: 'courier_assigned' });
  for (const [sender, text] of [
    [courier, 'Estoy afuera'],
    [customer, 'Ya salgo'],
  ])
    await server.call(sender, 'POST /orders/{orderId}/messages', { params, body: { courierId: courier.id, text } });
  const { token } = await server.call(customer, 'POST /orders/{orderId}/share-links', { params });
  const page = await openPage(customer, { path: `/orders/${order.id}` });

  await checkScreen(page, 'tracking/tracking-screen', 'Trip code');
  await pressButton(page, 'Emergency');
  await checkScreen(page, 'orders/emergency-button', 'Call 911');
  await pressButton(page.getByRole('dialog'), 'Close');
  await pressButton(page, 'Share tracking');
  await checkScreen(page, 'tracking/share-button', 'Share link');
  await pressButton(page.getByRole('dialog'), 'Close');
  await pressButton(page, /^Chat/);
  await checkScreen(page, 'chat/chat-screen', 'Estoy afuera');
  await openPath(page, `/follow/${token}`);
  await checkScreen(page, 'shared-order/shared-order-screen', 'Shared by');
  await openPath(page, '/orders');
  await checkScreen(page, 'order-history/orders-screen', 'Past orders');
  await openPath(page, `/orders/${pastOrder.id}/receipt`);
  await checkScreen(page, 'order-history/order-receipt-screen', 'Timeline');
  await pressButton(page, 'Rate');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('radio', { name: /25\.00/ }).click();
  await checkScreen(page, 'rating/rating-screen', 'Visa 4242');
});

test('Tracking in each phase and for each order type @gallery', async ({ openPage, server }) => {
  const { customer, order } = await server.createOrder({ status: 'delivered' });
  const page = await openPage(customer, { path: `/orders/${order.id}` });
  await checkScreen(page, 'tracking/tracking-screen:delivered', 'Order delivered');

  async function checkOrder(fields, expectedText) {
    const fixture = await server.createOrder({ customer, ...fields });
    await openPath(page, `/orders/${fixture.order.id}`);
    await checkScreen(page, `tracking/tracking-screen:${fixture.order.type}-${fields.status}`, expectedText);
    return fixture;
  }

  const { merchant, params } = await checkOrder({ status: 'placed' }, 'Waiting for the merchant');
  await server.call(merchant.staff, 'POST /orders/{orderId}/reject', { params, body: { reason: 'Sin tortillas' } });
  await checkScreen(page, 'tracking/tracking-screen:rejected', 'Order rejected');
  await openPath(page, `/orders/${params.orderId}/receipt`);
  await checkScreen(page, 'order-history/order-receipt-screen:rejected', 'Payment method');
  await checkOrder({ type: 'shop', status: 'accepted' }, 'being prepared');
  await checkOrder({ status: 'picked_up' }, 'Your order is on its way');
  await checkOrder({ type: 'ride', status: 'picked_up' }, 'Your trip has started');
  await checkOrder({ type: 'errand', status: 'placed' }, 'Finding a courier');
  await checkOrder({ type: 'cash', status: 'picked_up' }, 'Your cash is on its way');
  await checkOrder(
    { type: 'errand', errandKind: 'buy', maxPurchase: 30_000, status: 'courier_assigned' },
    'first stop',
  );
  await pressButton(page, 'Cancel errand');
  await checkScreen(page, 'tracking/tracking-screen:cancelling', 'cancelling costs');
  await pressButton(page, /^Cancel and pay/);
  await checkScreen(page, 'tracking/tracking-screen:cancelled', 'Errand cancelled');
  await openPath(page, '/orders');
  await checkScreen(page, 'order-history/orders-screen:many', 'Past orders');
  await openPath(page, '/');
  await checkScreen(page, 'home/home-screen:active-orders', 'Finding a courier');
});
