import Type, { type Static } from 'typebox';
import { COUNTER_REFUND_BEARERS, SETTLEMENT_KINDS } from '../enums.ts';
import { ReasonInput } from './admin-partners.ts';
import { ADMIN_ACTION, AdminListQuery } from './audit.ts';
import { REFUND_FIELDS } from './merchant-counter.ts';
import { Payment } from './payments.ts';
import {
  CountrySchema,
  createEnum,
  createInput,
  createNullable,
  createPage,
  LanguageSchema,
  LocalDate,
  OptionalNote,
  PositiveAmount,
  SignedAmount,
} from './primitives.ts';
import { ADMIN, type RouteDefinitions } from './route.ts';

const SettlementInput = createInput({
  kind: createEnum(SETTLEMENT_KINDS),
  amount: PositiveAmount,
  reference: OptionalNote,
});
export type SettlementInput = Static<typeof SettlementInput>;

const ReportTotals = Type.Object({
  deliveredCount: Type.Integer(),
  cancelledCount: Type.Integer(),
  sales: SignedAmount,
  averageDeliveryMinutes: createNullable(Type.Number(), 'From placement to delivery, without rides'),
});
export type ReportTotals = Static<typeof ReportTotals>;

const DailyReport = Type.Object({
  totals: ReportTotals,
  days: Type.Array(Type.Object({ date: Type.String(), ...ReportTotals.properties })),
});
export type DailyReport = Static<typeof DailyReport>;

const PERIOD_FIELDS = { country: CountrySchema, from: LocalDate, to: LocalDate };

export const ADMIN_MONEY_ROUTES = {
  'POST /admin/merchants/{merchantId}/settlements': {
    ...ADMIN_ACTION,
    summary: 'Record a payout to a merchant, or its payment of a negative balance',
    body: SettlementInput,
  },
  'POST /admin/couriers/{courierId}/settlements': {
    ...ADMIN_ACTION,
    summary: "Record a courier's payout, payment of a negative balance, float or remitted cash",
    body: SettlementInput,
  },
  'POST /admin/settlements/{settlementId}/reverse': {
    ...ADMIN_ACTION,
    summary: 'Reverse a settlement that was recorded by mistake, once. `settlementId` is the id of its audit entry.',
    body: ReasonInput,
  },
  'GET /admin/counter-payments': {
    summary:
      "List captured pay-code payments. `search` is a receipt number, a merchant's name or a customer's phone or e-mail.",
    roles: ADMIN,
    query: AdminListQuery,
    response: createPage(Payment),
  },
  'POST /admin/counter-payments/{paymentId}/refunds': {
    ...ADMIN_ACTION,
    summary: 'Refund part or all of a pay-code payment',
    body: createInput({ ...REFUND_FIELDS, bearer: createEnum(COUNTER_REFUND_BEARERS) }),
  },
  'GET /admin/balances/export': {
    summary: 'Download the non-zero merchant and courier balances as CSV',
    roles: ADMIN,
    query: Type.Object({ country: CountrySchema, language: LanguageSchema }),
    response: 'binary',
  },
  'GET /admin/settlements/export': {
    summary: 'Download the settlements of a period as CSV',
    roles: ADMIN,
    query: Type.Object({ ...PERIOD_FIELDS, language: LanguageSchema }),
    response: 'binary',
  },
  'GET /admin/daily-report': {
    summary:
      "Get orders, sales and delivery time by the country's day. Sales exclude cash handed over and errand purchases.",
    roles: ADMIN,
    query: Type.Object(PERIOD_FIELDS),
    response: DailyReport,
  },
} as const satisfies RouteDefinitions;
