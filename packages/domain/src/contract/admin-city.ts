import Type, { type Static } from 'typebox';
import { ORDER_TYPES, PROMOTION_KINDS, PROMOTION_ORDER_TYPES, type OrderType } from '../enums.ts';
import { LIMITS } from '../limits.ts';
import { BASIS_POINTS_PER_UNIT } from '../money.ts';
import { TARIFF_NAMES, type TariffName } from '../pricing.ts';
import { PROMO_CODE_PATTERN } from '../promotions.ts';
import { ADMIN_ACTION, AdminListQuery, CountryQuery } from './audit.ts';
import {
  Amount,
  CountrySchema,
  createEnum,
  createInput,
  createNullable,
  createPage,
  createText,
  Id,
  LocalDate,
  POINT_FIELDS,
  PositiveAmount,
  SignedAmount,
} from './primitives.ts';
import { ADMIN, type RouteDefinitions } from './route.ts';

const Tariff = createInput({ base: Amount, perKm: Amount, serviceFee: Amount });

const TARIFF_FIELDS = Object.fromEntries(TARIFF_NAMES.map((name) => [name, Tariff])) as Record<
  TariffName,
  typeof Tariff
>;

const ZoneInput = createInput({
  name: createText(LIMITS.nameLength),
  area: Type.Array(createInput(POINT_FIELDS), { minItems: 3, maxItems: LIMITS.zoneVertices }),
  services: Type.Array(createEnum(ORDER_TYPES), { uniqueItems: true, maxItems: ORDER_TYPES.length }),
  tariffs: createInput(TARIFF_FIELDS),
  cashLimits: createInput({
    step: PositiveAmount,
    minimum: PositiveAmount,
    maximum: PositiveAmount,
    dailyMaximum: PositiveAmount,
  }),
  maxErrandPurchase: Amount,
  roundingStep: PositiveAmount,
  roadFactor: Type.Number({ minimum: 1, maximum: LIMITS.roadFactor }),
  courierShareBps: Type.Integer({ minimum: 0, maximum: BASIS_POINTS_PER_UNIT }),
});
export type ZoneInput = Static<typeof ZoneInput>;

const AdminZone = Type.Object({ id: Id, country: CountrySchema, ...ZoneInput.properties });
export type AdminZone = Static<typeof AdminZone>;

const UseLimit = Type.Integer({ minimum: 1, maximum: LIMITS.promotionUses });

const PromotionInput = createInput({
  code: Type.String({ maxLength: LIMITS.promoCodeLength, pattern: PROMO_CODE_PATTERN.source }),
  title: createInput({ es: createText(LIMITS.nameLength), en: createText(LIMITS.nameLength) }),
  kind: createEnum(PROMOTION_KINDS),
  value: Type.Integer({
    minimum: 0,
    maximum: LIMITS.amount,
    description: 'Basis points for `percent`, minor units for `fixed`, 0 for `free_delivery`',
  }),
  minSubtotal: Amount,
  maxDiscount: createNullable(PositiveAmount),
  orderTypes: Type.Array(createEnum<OrderType>(PROMOTION_ORDER_TYPES), {
    minItems: 1,
    maxItems: PROMOTION_ORDER_TYPES.length,
    uniqueItems: true,
  }),
  startsOn: LocalDate,
  endsOn: LocalDate,
  maxUsesPerUser: UseLimit,
  maxTotalUses: createNullable(UseLimit),
  isListed: Type.Boolean({ description: 'If false, the code works but is not shown on Home' }),
});
export type PromotionInput = Static<typeof PromotionInput>;

const AdminPromotion = Type.Object({
  id: Id,
  country: CountrySchema,
  ...PromotionInput.properties,
  status: createEnum(['scheduled', 'active', 'exhausted', 'ended']),
  useCount: Type.Integer(),
  customerCount: Type.Integer(),
  totalDiscount: SignedAmount,
});
export type AdminPromotion = Static<typeof AdminPromotion>;

export const ADMIN_CITY_ROUTES = {
  'GET /admin/zones': {
    summary: "List a country's zones by name",
    roles: ADMIN,
    query: CountryQuery,
    response: createPage(AdminZone),
  },
  'POST /admin/zones': {
    ...ADMIN_ACTION,
    summary: 'Create a zone. `area` must not intersect itself or repeat its first vertex.',
    body: createInput({ country: CountrySchema, ...ZoneInput.properties }),
  },
  'PUT /admin/zones/{zoneId}': { ...ADMIN_ACTION, summary: 'Replace a zone, for future orders', body: ZoneInput },
  'DELETE /admin/zones/{zoneId}': { ...ADMIN_ACTION, summary: 'Delete a zone that has had no orders' },
  'GET /admin/promotions': {
    summary: 'List promotions with their usage',
    roles: ADMIN,
    query: AdminListQuery,
    response: createPage(AdminPromotion),
  },
  'POST /admin/promotions': {
    ...ADMIN_ACTION,
    summary: 'Create a promotion that is valid from `startsOn` through `endsOn`',
    body: createInput({ country: CountrySchema, ...PromotionInput.properties }),
  },
  'PUT /admin/promotions/{promotionId}': {
    ...ADMIN_ACTION,
    summary: 'Replace a promotion. Its limits cannot be below its uses.',
    body: PromotionInput,
  },
  'POST /admin/promotions/{promotionId}/end': { ...ADMIN_ACTION, summary: 'End a promotion now' },
} as const satisfies RouteDefinitions;
