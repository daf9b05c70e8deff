import Type, { type Static } from 'typebox';
import { MERCHANT_CATEGORIES, MERCHANT_STATUSES, ORDER_TYPES, PROMOTION_KINDS, SHOP_CATEGORIES } from '../enums.ts';
import { LIMITS } from '../limits.ts';
import { UUID_PATTERN } from '../protocol.ts';
import {
  Amount,
  CountrySchema,
  createEnum,
  createInput,
  createNullable,
  createPage,
  createText,
  CurrencySchema,
  Id,
  NullableAmount,
  NullableString,
  NullableTimestamp,
  OPTIONAL_POINT_FIELDS,
  OptionalSearch,
  PAGE_QUERY_FIELDS,
  POINT_FIELDS,
  RatingSummary,
  Timestamp,
} from './primitives.ts';
import { SIGNED_IN, type RouteDefinitions } from './route.ts';

const TimeOfDay = Type.String({ pattern: '^([01]\\d|2[0-3]):[0-5]\\d$' });
export const OpeningHours = Type.Array(
  createInput({ day: Type.Integer({ minimum: 0, maximum: 6 }), open: TimeOfDay, close: TimeOfDay }),
  { maxItems: 7 * LIMITS.openingIntervalsPerDay },
);

export const MERCHANT_FIELDS = {
  id: Id,
  name: Type.String(),
  description: Type.String(),
  country: CountrySchema,
  currency: CurrencySchema,
  category: createEnum(MERCHANT_CATEGORIES),
  shopCategory: createNullable(createEnum(SHOP_CATEGORIES)),
  ...POINT_FIELDS,
  addressText: Type.String(),
  imageUrl: createNullable(Type.String(), "Path relative to the server's address"),
  hours: OpeningHours,
  paused: Type.Boolean(),
  status: createEnum(MERCHANT_STATUSES),
  deliveryRadiusKm: Type.Number(),
  cashbackRate: Type.Number({ description: 'Fraction from 0 to 0.2' }),
  preparationMinutes: Type.Integer(),
  rating: RatingSummary,
  isOpen: Type.Boolean({ description: 'Within opening hours and not paused' }),
  opensAt: NullableTimestamp,
  closesAt: NullableTimestamp,
};

export const Merchant = Type.Object({
  ...MERCHANT_FIELDS,
  distanceKm: createNullable(Type.Number(), 'Straight-line distance. Null without `lat` and `lng`.'),
  isInRange: createNullable(Type.Boolean(), 'Whether it delivers to the point. Null without `lat` and `lng`.'),
  deliveryFee: createNullable(Amount, 'Null unless `isInRange`'),
  etaMinutes: createNullable(Type.Integer(), 'Null unless `isInRange`'),
});
export type Merchant = Static<typeof Merchant>;

export const Section = Type.Object({ id: Id, name: Type.String() });
export type Section = Static<typeof Section>;

export const MerchantDetail = Type.Object({ ...Merchant.properties, sections: Type.Array(Section) });
export type MerchantDetail = Static<typeof MerchantDetail>;

export const OptionId = createText(LIMITS.labelLength);
const SelectionCount = Type.Integer({ minimum: 0, maximum: LIMITS.itemOptions });
export const OptionGroups = Type.Array(
  createInput({
    id: OptionId,
    name: createText(LIMITS.nameLength),
    minSelections: SelectionCount,
    maxSelections: SelectionCount,
  }),
  { maxItems: LIMITS.optionGroups },
);
export const ItemOptions = Type.Array(
  createInput({ id: OptionId, groupId: OptionId, name: createText(LIMITS.nameLength), priceDelta: Amount }),
  { maxItems: LIMITS.itemOptions },
);

export const Item = Type.Object({
  id: Id,
  merchantId: Id,
  sectionId: Id,
  section: Type.String(),
  name: Type.String(),
  description: Type.String(),
  price: Amount,
  currency: CurrencySchema,
  inStock: Type.Boolean(),
  ageRestricted: Type.Boolean(),
  imageUrl: NullableString,
  optionGroups: OptionGroups,
  options: ItemOptions,
});
export type Item = Static<typeof Item>;

export const ItemSearchResult = Type.Object({ ...Item.properties, merchantName: Type.String() });
export type ItemSearchResult = Static<typeof ItemSearchResult>;

export const Promotion = Type.Object({
  id: Id,
  country: CountrySchema,
  currency: CurrencySchema,
  code: Type.String(),
  title: Type.Object({ es: Type.String(), en: Type.String() }),
  kind: createEnum(PROMOTION_KINDS),
  value: Type.Number({ description: 'A percentage for `percent`, minor units for `fixed`, 0 for `free_delivery`' }),
  minSubtotal: Amount,
  maxDiscount: NullableAmount,
  orderTypes: Type.Array(createEnum(ORDER_TYPES)),
  startsAt: Timestamp,
  endsAt: Timestamp,
  maxUsesPerUser: Type.Integer(),
});
export type Promotion = Static<typeof Promotion>;

export const ServiceArea = Type.Object({
  isCovered: Type.Boolean({ description: "False if the point is outside every zone of the user's country" }),
  services: Type.Array(createEnum(ORDER_TYPES)),
  currency: CurrencySchema,
  maxErrandPurchase: Amount,
  cashLimits: createNullable(Type.Object({ step: Amount, minimum: Amount, maximum: Amount, remainingToday: Amount })),
});
export type ServiceArea = Static<typeof ServiceArea>;

const DISCOVERY_QUERY_FIELDS = {
  ...OPTIONAL_POINT_FIELDS,
  category: Type.Optional(createEnum(MERCHANT_CATEGORIES)),
  shopCategory: Type.Optional(createEnum(SHOP_CATEGORIES)),
  search: OptionalSearch,
  ...PAGE_QUERY_FIELDS,
};

export const CATALOGUE_ROUTES = {
  'GET /merchants': {
    summary: "List the merchants of the user's country, nearest first. `search` also matches item names.",
    roles: SIGNED_IN,
    query: Type.Object({ ...DISCOVERY_QUERY_FIELDS, isOpen: Type.Optional(Type.Boolean()) }),
    response: createPage(Merchant),
  },
  'GET /merchants/{merchantId}': {
    summary: 'Get a merchant with its non-empty sections',
    roles: SIGNED_IN,
    query: Type.Object(OPTIONAL_POINT_FIELDS),
    response: MerchantDetail,
  },
  'GET /merchants/{merchantId}/items': {
    summary: "List a merchant's items in section order. `ids` is a comma-separated list.",
    roles: SIGNED_IN,
    query: Type.Object({
      sectionId: Type.Optional(Id),
      ids: Type.Optional(Type.String({ pattern: `^${UUID_PATTERN}(,${UUID_PATTERN}){0,${LIMITS.orderLines - 1}}$` })),
      search: OptionalSearch,
      ...PAGE_QUERY_FIELDS,
    }),
    response: createPage(Item),
  },
  'GET /items': {
    summary: 'List or search the in-stock items of the nearest merchants that deliver to a point',
    roles: SIGNED_IN,
    query: Type.Object(DISCOVERY_QUERY_FIELDS),
    response: createPage(ItemSearchResult),
  },
  'GET /promotions': {
    summary: 'List the promotions that the user can still use',
    roles: SIGNED_IN,
    response: createPage(Promotion),
  },
  'GET /service-area': {
    summary: 'Get the services and limits that apply at a point',
    roles: SIGNED_IN,
    query: Type.Object(POINT_FIELDS),
    response: ServiceArea,
  },
} as const satisfies RouteDefinitions;
