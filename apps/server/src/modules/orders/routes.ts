import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { OrderRelation } from '@superapp/domain/enums.ts';
import { isOrderActive, type OrderAction } from '@superapp/domain/order-transitions.ts';
import type { RouteHandlers } from '../../http/route-handlers.ts';
import { sendSettlement } from '../payments/settle-payment.ts';
import {
  deliverOrder,
  failDelivery,
  pickUpOrder,
  recordArrival,
  recordReceipt,
  releaseCourier,
} from './courier-steps.ts';
import { cancelOrder, rateOrder, tipCourier } from './customer-steps.ts';
import { acceptOrder, markOrderReady, rejectOrder, removeOrderLine } from './merchant-steps.ts';
import { runOrderCommand, type OrderCommand, type OrderStep } from './order-command.ts';
import { getOrderView, listOrders } from './order-queries.ts';
import { placeOrder } from './place-order.ts';
import { quoteOrder } from './quote-order.ts';
import { getServiceArea } from './service-area.ts';

/** A handler that performs one step and responds with the caller's view of the order. */
function createStepHandler<Body>(
  relation: OrderRelation,
  action: OrderAction,
  performStep: (step: OrderStep, body: Body) => Promise<unknown>,
): (command: OrderCommand<Body>) => Promise<Order> {
  return async (command) => {
    await runOrderCommand(command, relation, action, performStep);
    return getOrderView(command.context.db, command.actor, command.params.orderId);
  };
}

const handleDeliveryStep = createStepHandler('courier', 'deliver', deliverOrder);

export const ORDER_HANDLERS = {
  'GET /service-area': ({ context, actor, query }) => getServiceArea(context, actor, query),
  'POST /orders/quote': ({ context, actor, body }) => quoteOrder(context, actor, body),
  'POST /orders': (request) => placeOrder(request, request.body),
  'GET /orders': ({ context, actor, query }) => listOrders(context.db, actor, query),
  'GET /orders/{orderId}': ({ context, actor, params }) => getOrderView(context.db, actor, params.orderId),
  'POST /orders/{orderId}/cancel': createStepHandler('customer', 'cancel', cancelOrder),
  'POST /orders/{orderId}/rating': createStepHandler('customer', 'rate', rateOrder),
  'POST /orders/{orderId}/tip': tipCourier,
  'POST /orders/{orderId}/accept': createStepHandler('merchant', 'accept', acceptOrder),
  'POST /orders/{orderId}/reject': createStepHandler('merchant', 'reject', rejectOrder),
  'POST /orders/{orderId}/remove-line': createStepHandler('merchant', 'remove_line', removeOrderLine),
  'POST /orders/{orderId}/mark-ready': createStepHandler('merchant', 'mark_ready', markOrderReady),
  'POST /orders/{orderId}/arrive': createStepHandler('courier', 'arrive', recordArrival),
  'POST /orders/{orderId}/pickup': createStepHandler('courier', 'pickup', pickUpOrder),
  'POST /orders/{orderId}/receipt': createStepHandler('courier', 'record_receipt', recordReceipt),
  async 'POST /orders/{orderId}/deliver'(request) {
    const order = await handleDeliveryStep(request);
    if (!isOrderActive(order)) return order;
    // The order awaits its capture. Sending it now lets the courier see the result in this response.
    await sendSettlement(request.context, order.paymentId);
    return getOrderView(request.context.db, request.actor, order.id);
  },
  'POST /orders/{orderId}/fail': createStepHandler('courier', 'fail_delivery', failDelivery),
  async 'POST /orders/{orderId}/release'(request) {
    await runOrderCommand(request, 'courier', 'release_courier', releaseCourier);
    return {};
  },
} satisfies Partial<RouteHandlers>;
