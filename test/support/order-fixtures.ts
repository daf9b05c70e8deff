import { dispatchOrders } from '@superapp/server/modules/dispatch/dispatch-orders.ts';
import sharp from 'sharp';
import { createPlace } from './fixture-values.ts';

/** Factories that move orders through the public API. */
export function createOrderFixtures({ context, call, createCustomer, createMerchant, createCourier }) {
  /** A quote body for a 2 km trip. With `merchant`, it orders one of its first item. */
  function buildQuoteRequest({ type = 'delivery', merchant, ...fields } = {}) {
    const pickup = createPlace(0);
    const fieldsByType = {
      ride: { pickup, vehicleClass: 'standard' },
      errand: { pickup, errandKind: 'send', description: 'Llaves de la casa' },
      cash: { cashAmount: 50_000 },
    };
    return {
      type,
      dropoff: createPlace(2),
      ...(fieldsByType[type] ?? { merchantId: merchant.id, items: [{ itemId: merchant.items[0].id, qty: 1 }] }),
      ...fields,
    };
  }

  /** An order body whose `expectedTotal` comes from a fresh quote. */
  async function buildOrderRequest(customer, { paymentMethod = 'card', note, photoId, ...fields } = {}) {
    const quoteRequest = buildQuoteRequest(fields);
    const quote = await call(customer, 'POST /orders/quote', { body: quoteRequest });
    return { ...quoteRequest, paymentMethod, cardId: customer.cardId, expectedTotal: quote.total, note, photoId };
  }

  async function uploadPhoto(user) {
    const body = await sharp({ create: { width: 32, height: 24, channels: 3, background: 'teal' } })
      .jpeg()
      .toBuffer();
    return (await call(user, 'POST /photos', { body })).id;
  }

  /** Writes an open offer without running dispatch, so that other couriers and orders in the database do not interfere. */
  async function createOffer(orderId, courierId) {
    const createdAt = context.clock.getNow();
    const offer = { orderId, courierId, status: 'open', createdAt, expiresAt: new Date(createdAt.getTime() + 30_000) };
    await context.db
      .insertInto('offers')
      .values(offer)
      .onConflict((conflict) => conflict.columns(['orderId', 'courierId']).doUpdateSet(offer))
      .execute();
    context.eventBus.publish({ type: 'offers', userId: courierId });
  }

  /**
   * Places an order and advances it to `status`. Missing parties are created. Other options go to `buildOrderRequest`.
   * Returns the customer's view of the order with its parties.
   */
  async function createOrder({
    status = 'placed',
    type = 'delivery',
    customer,
    merchant,
    courier,
    receiptAmount,
    ...fields
  } = {}) {
    customer ??= await createCustomer({ walletBalance: fields.paymentMethod === 'wallet' ? 100_000 : 0 });
    if (type === 'delivery') merchant ??= await createMerchant();
    if (type === 'shop') merchant ??= await createMerchant({ category: 'shop', shopCategory: 'clothing' });
    const order = await call(customer, 'POST /orders', {
      body: await buildOrderRequest(customer, { type, merchant, ...fields }),
    });
    const params = { orderId: order.id };
    const { deliveryCode } = order;

    const stepsByStatus = {
      accepted: () =>
        merchant && call(merchant.staff, 'POST /orders/{orderId}/accept', { params, body: { preparationMinutes: 5 } }),
      async courier_assigned() {
        courier ??= await createCourier({
          vehicleClass: order.vehicleClass ?? undefined,
          cashBalance: order.cashAmount ?? order.maxPurchase ?? 0,
        });
        await createOffer(order.id, courier.id);
        await call(courier, 'POST /courier/offers/{orderId}/accept', { params });
      },
      async picked_up() {
        await call(courier, 'POST /orders/{orderId}/pickup', { params, body: { deliveryCode } });
        if (receiptAmount === undefined) return;
        await call(courier, 'POST /orders/{orderId}/receipt', {
          params,
          body: { amount: receiptAmount, photoId: await uploadPhoto(courier) },
        });
      },
      delivered: () =>
        call(courier, 'POST /orders/{orderId}/deliver', { params, body: { deliveryCode, isAgeConfirmed: true } }),
    };
    const stepCount = Object.keys(stepsByStatus).indexOf(status) + 1;
    for (const performStep of Object.values(stepsByStatus).slice(0, stepCount)) await performStep();
    return { order: await call(customer, 'GET /orders/{orderId}', { params }), params, customer, merchant, courier };
  }

  /** Cancels a cash order after its assignment, so that its customer owes the fee. */
  async function createDebt(fields = {}) {
    const fixture = await createOrder({ ...fields, paymentMethod: 'cash', status: 'courier_assigned' });
    await call(fixture.customer, 'POST /orders/{orderId}/cancel', {
      params: fixture.params,
      body: { expectedCancellationFee: fixture.order.deliveryFee },
    });
    return fixture;
  }

  return {
    buildQuoteRequest,
    buildOrderRequest,
    uploadPhoto,
    createOffer,
    createOrder,
    createDebt,
    listOrderEvents: (orderId) =>
      context.db.selectFrom('orderEvents').selectAll().where('orderId', '=', orderId).orderBy('version').execute(),
    runDispatch: () => dispatchOrders(context),
  };
}
