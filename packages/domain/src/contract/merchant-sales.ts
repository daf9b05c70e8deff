import Type, { type Static } from 'typebox';
import { STATEMENT_LINE_TYPES } from '../statement-lines.ts';
import {
  createEnum,
  createNullable,
  createPage,
  CurrencySchema,
  LanguageSchema,
  LocalDate,
  PAGE_QUERY_FIELDS,
  SignedAmount,
  Timestamp,
} from './primitives.ts';
import { MERCHANT_STAFF, type RouteDefinitions } from './route.ts';

const RANGE_FIELDS = { from: LocalDate, to: LocalDate };

const SalesReport = Type.Object({
  currency: CurrencySchema,
  balance: Type.Integer({ description: 'What the platform owes the merchant now. Negative if the merchant owes.' }),
  days: Type.Array(
    Type.Object({
      date: LocalDate,
      orderCount: Type.Integer(),
      counterPaymentCount: Type.Integer(),
      sales: SignedAmount,
    }),
  ),
  totals: Type.Object(
    {
      openingBalance: SignedAmount,
      sales: SignedAmount,
      commission: SignedAmount,
      cashback: SignedAmount,
      refunds: SignedAmount,
      payouts: SignedAmount,
      closingBalance: SignedAmount,
    },
    { description: 'Deductions are negative, so `closingBalance` is the sum of the other fields' },
  ),
});
export type SalesReport = Static<typeof SalesReport>;

const StatementLine = Type.Object({
  id: Type.String(),
  type: createEnum(STATEMENT_LINE_TYPES),
  referenceNumber: createNullable(Type.String(), "The order's number, or the counter payment's receipt number"),
  sales: SignedAmount,
  commission: SignedAmount,
  amount: Type.Integer({ description: "The change of the merchant's balance" }),
  createdAt: Timestamp,
});
export type StatementLine = Static<typeof StatementLine>;

export const MERCHANT_SALES_ROUTES = {
  'GET /merchant/sales': {
    summary: 'Get sales by day and the totals of the statement. Both dates are inclusive.',
    roles: MERCHANT_STAFF,
    query: Type.Object(RANGE_FIELDS),
    response: SalesReport,
  },
  'GET /merchant/statement': {
    summary: "List the changes of the merchant's balance, newest first",
    roles: MERCHANT_STAFF,
    query: Type.Object({ ...RANGE_FIELDS, ...PAGE_QUERY_FIELDS }),
    response: createPage(StatementLine),
  },
  'GET /merchant/statement/export': {
    summary: 'Download the statement as CSV, oldest first, with a running balance',
    roles: MERCHANT_STAFF,
    query: Type.Object({ ...RANGE_FIELDS, language: Type.Optional(LanguageSchema) }),
    response: 'binary',
  },
} as const satisfies RouteDefinitions;
