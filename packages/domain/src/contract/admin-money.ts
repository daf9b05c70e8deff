import Type, { type Static } from 'typebox';
import { SETTLEMENT_KINDS } from '../enums.ts';
import { PositiveAmount } from './admin-city.ts';
import { ADMIN_ACTION } from './audit.ts';
import {
  CountrySchema,
  createEnum,
  createInput,
  createNullable,
  LanguageSchema,
  LocalDate,
  OptionalNote,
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
