import Type, { type Static } from 'typebox';
import { LIMITS } from '../limits.ts';
import { MERCHANT_FIELDS, OpeningHours } from './catalogue.ts';
import { Payment } from './payments.ts';
import {
  Amount,
  createBlankableText,
  createInput,
  createPage,
  createText,
  Id,
  NullableId,
  PageQuery,
  PositiveAmount,
  SignedAmount,
  Timestamp,
} from './primitives.ts';
import { MERCHANT_STAFF, type RouteDefinitions } from './route.ts';

export const OwnMerchant = Type.Object({
  ...MERCHANT_FIELDS,
  commissionRate: Type.Number({ description: 'Fraction of the subtotal of an order' }),
  hasItems: Type.Boolean(),
  today: Type.Object(
    { orderCount: Type.Integer(), sales: SignedAmount },
    { description: "The orders in today's sales report and the accepted orders in progress, with their subtotals" },
  ),
});
export type OwnMerchant = Static<typeof OwnMerchant>;

const PAY_CODE_FIELDS = {
  payCode: Type.String({ description: 'EMVCo merchant-presented payload' }),
  shortCode: Type.String({ description: 'The form that a customer types' }),
};

export const PaymentRequest = Type.Object({ id: Id, ...PAY_CODE_FIELDS, amount: Amount, expiresAt: Timestamp });
export type PaymentRequest = Static<typeof PaymentRequest>;

export const REFUND_FIELDS = {
  amount: PositiveAmount,
  reason: createText(LIMITS.noteLength),
};

export const MERCHANT_COUNTER_ROUTES = {
  'GET /merchant': { summary: "Get the caller's merchant", roles: MERCHANT_STAFF, response: OwnMerchant },
  'PATCH /merchant': {
    summary: 'Change the given settings, such as pausing orders',
    roles: MERCHANT_STAFF,
    body: createInput({
      paused: Type.Optional(Type.Boolean()),
      hours: Type.Optional(OpeningHours),
      description: Type.Optional(createBlankableText(LIMITS.descriptionLength)),
      preparationMinutes: Type.Optional(Type.Integer({ minimum: 0, maximum: LIMITS.preparationMinutes })),
      imageId: Type.Optional(NullableId),
    }),
    response: OwnMerchant,
    isIdempotent: true,
  },
  'GET /merchant/pay-code': {
    summary: 'Get the fixed pay code',
    roles: MERCHANT_STAFF,
    response: Type.Object(PAY_CODE_FIELDS),
  },
  'POST /merchant/payment-requests': {
    summary: 'Create a single-use pay code for an amount',
    roles: MERCHANT_STAFF,
    body: createInput({ amount: Amount }),
    response: PaymentRequest,
  },
  'GET /merchant/payments': {
    summary: 'List captured pay-code payments, newest first',
    roles: MERCHANT_STAFF,
    query: PageQuery,
    response: createPage(Payment),
  },
  'POST /merchant/payments/{paymentId}/refunds': {
    summary: 'Refund all or part of a pay-code payment',
    roles: MERCHANT_STAFF,
    body: createInput(REFUND_FIELDS),
    response: Payment,
    isIdempotent: true,
  },
} as const satisfies RouteDefinitions;
