/** Types of `jsonb` and open-ended `text` columns. `scripts/generate-database-types.ts` assigns them to columns. */
export type { Business, Vehicle } from '@superapp/domain/contract/accounts.ts';
export type { AuditAction, AuditChange } from '@superapp/domain/contract/audit.ts';
export type { OrderLine } from '@superapp/domain/contract/order-schemas.ts';
export type { Place } from '@superapp/domain/contract/primitives.ts';
export type {
  AttentionReason,
  CancelReason,
  DeclineReason,
  LedgerKind,
  OrderEventType,
} from '@superapp/domain/enums.ts';
export type { Point as GeoPoint } from '@superapp/domain/geo.ts';
export type { ItemOption, OptionGroup } from '@superapp/domain/item-options.ts';
export type { OpeningInterval } from '@superapp/domain/opening-hours.ts';
export type { CashLimits, Tariff, TariffName } from '@superapp/domain/pricing.ts';
export type { DiscountTerms } from '@superapp/domain/promotions.ts';
