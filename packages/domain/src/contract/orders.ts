import Type from 'typebox';
import { DELIVERY_FAILURE_REASONS, ORDER_RELATIONS } from '../enums.ts';
import { LIMITS } from '../limits.ts';
import { Order, OrderRequest, Quote, QuoteRequest } from './order-schemas.ts';
import {
  Amount,
  createBlankableText,
  createEnum,
  createInput,
  createPage,
  createText,
  Empty,
  Id,
  OptionalNote,
  PAGE_QUERY_FIELDS,
  TimestampInput,
} from './primitives.ts';
import { COURIER, MERCHANT_STAFF, SIGNED_IN, type RouteDefinitions } from './route.ts';

const ORDER_COMMAND = { response: Order, isIdempotent: true } as const;
const OptionalDeliveryCode = Type.Optional(Type.String({ pattern: `^\\d{${LIMITS.deliveryCodeLength}}$` }));
/** The device's time of a courier step. It is stored beside the server's time. */
const STEP_FIELDS = { occurredAt: Type.Optional(TimestampInput) };

export const ORDER_ROUTES = {
  'POST /orders/quote': {
    summary:
      'Price an order. By type it needs `merchantId` and `items`; `pickup` and `vehicleClass`; `pickup`, `errandKind`, `description` and `maxPurchase`; or `cashAmount`.',
    roles: SIGNED_IN,
    body: QuoteRequest,
    response: Quote,
  },
  'POST /orders': {
    summary: 'Place an order and hold its total',
    roles: SIGNED_IN,
    body: OrderRequest,
    ...ORDER_COMMAND,
  },
  'GET /orders': {
    summary: "List orders, newest first. `relation` defaults to the one that matches the caller's role.",
    roles: SIGNED_IN,
    query: Type.Object({
      relation: Type.Optional(createEnum(ORDER_RELATIONS)),
      state: Type.Optional(createEnum(['active', 'past'])),
      ...PAGE_QUERY_FIELDS,
    }),
    response: createPage(Order),
  },
  'GET /orders/{orderId}': { summary: 'Get an order', roles: SIGNED_IN, response: Order },
  'POST /orders/{orderId}/cancel': {
    summary: 'Cancel as the customer',
    roles: SIGNED_IN,
    body: createInput({ expectedCancellationFee: Amount }),
    ...ORDER_COMMAND,
  },
  'POST /orders/{orderId}/rating': {
    summary: 'Rate a delivered order',
    roles: SIGNED_IN,
    body: createInput({
      stars: Type.Integer({ minimum: 1, maximum: 5 }),
      comment: Type.Optional(createBlankableText(LIMITS.descriptionLength)),
    }),
    ...ORDER_COMMAND,
  },
  'POST /orders/{orderId}/accept': {
    summary: 'Accept as the merchant',
    roles: MERCHANT_STAFF,
    body: createInput({ preparationMinutes: Type.Integer({ minimum: 0, maximum: LIMITS.preparationMinutes }) }),
    ...ORDER_COMMAND,
  },
  'POST /orders/{orderId}/reject': {
    summary: 'Reject as the merchant. The customer sees `reason`.',
    roles: MERCHANT_STAFF,
    body: createInput({ reason: createText(LIMITS.noteLength) }),
    ...ORDER_COMMAND,
  },
  'POST /orders/{orderId}/mark-ready': { summary: 'Mark as ready for pickup', roles: MERCHANT_STAFF, ...ORDER_COMMAND },
  'POST /orders/{orderId}/remove-line': {
    summary:
      'Remove an unavailable line before pickup. `expectedLineCount` is the number of lines that the caller saw.',
    roles: MERCHANT_STAFF,
    body: createInput({
      lineIndex: Type.Integer({ minimum: 0, maximum: LIMITS.orderLines - 1 }),
      expectedLineCount: Type.Integer({ minimum: 1, maximum: LIMITS.orderLines }),
    }),
    ...ORDER_COMMAND,
  },
  'POST /orders/{orderId}/arrive': {
    summary: 'Record arrival at the pickup or, after pickup, at the drop-off',
    roles: COURIER,
    body: createInput(STEP_FIELDS),
    ...ORDER_COMMAND,
  },
  'POST /orders/{orderId}/pickup': {
    summary: 'Record the pickup. A ride needs `deliveryCode`.',
    roles: COURIER,
    body: createInput({ deliveryCode: OptionalDeliveryCode, ...STEP_FIELDS }),
    ...ORDER_COMMAND,
  },
  'POST /orders/{orderId}/receipt': {
    summary: 'Record or correct the receipt of a buy or pay errand',
    roles: COURIER,
    body: createInput({ amount: Amount, photoId: Id, ...STEP_FIELDS }),
    ...ORDER_COMMAND,
  },
  'POST /orders/{orderId}/deliver': {
    summary: 'Complete the order, with the proof that its type requires',
    roles: COURIER,
    body: createInput({
      deliveryCode: OptionalDeliveryCode,
      photoId: Type.Optional(Id),
      isAgeConfirmed: Type.Optional(Type.Boolean()),
      ...STEP_FIELDS,
    }),
    ...ORDER_COMMAND,
  },
  'POST /orders/{orderId}/fail': {
    summary: 'Report a failed delivery after pickup',
    roles: COURIER,
    body: createInput({ reason: createEnum(DELIVERY_FAILURE_REASONS), note: OptionalNote, ...STEP_FIELDS }),
    ...ORDER_COMMAND,
  },
  'POST /orders/{orderId}/release': {
    summary: 'Return the job to dispatch before pickup',
    roles: COURIER,
    response: Empty,
    isIdempotent: true,
  },
} as const satisfies RouteDefinitions;
