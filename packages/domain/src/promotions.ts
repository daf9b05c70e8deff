import Joi from 'joi';
import type { OrderType, PromotionKind } from './enums.ts';
import type { ErrorCode } from './errors.ts';
import { applyRate } from './money.ts';
import { ORDER_TYPE_TRAITS } from './order-types.ts';
import type { OrderCharges } from './pricing.ts';

export interface DiscountTerms {
  kind: PromotionKind;
  /** Basis points for `percent`, minor units for `fixed`, 0 for `free_delivery`. */
  value: number;
  maxDiscount: number | null;
}

export interface PromotionTerms extends DiscountTerms {
  minSubtotal: number;
  orderTypes: readonly OrderType[];
  startsAt: Date;
  endsAt: Date;
  maxUsesPerUser: number;
  maxTotalUses: number | null;
}

export interface PromotionUse {
  now: Date;
  orderType: OrderType;
  subtotal: number;
  userUseCount: number;
  totalUseCount: number;
}

export const PROMO_CODE_PATTERN = /^[A-Za-zÑñ0-9-]+$/;

export function normalizePromoCode(code: string): string {
  return code.replace(/\s/g, '').toUpperCase();
}

/** Each key is the error code reported when its rule fails. The context is a `PromotionTerms`. */
const ELIGIBILITY_RULES = {
  promotion_not_started: Joi.date().min(Joi.ref('$startsAt')),
  promotion_expired: Joi.date().less(Joi.ref('$endsAt')),
  promotion_not_applicable: Joi.valid(Joi.in('$orderTypes')),
  promotion_already_used: Joi.number().less(Joi.ref('$maxUsesPerUser')),
  promotion_exhausted: Joi.number().when('$maxTotalUses', {
    not: null,
    then: Joi.number().less(Joi.ref('$maxTotalUses')),
  }),
  promotion_minimum_not_met: Joi.number().min(Joi.ref('$minSubtotal')),
} satisfies Partial<Record<ErrorCode, Joi.Schema>>;
const ELIGIBILITY_SCHEMA = Joi.object(ELIGIBILITY_RULES);

export type PromotionErrorCode = keyof typeof ELIGIBILITY_RULES;

export function findPromotionError(terms: PromotionTerms, use: PromotionUse): PromotionErrorCode | undefined {
  const values: Record<PromotionErrorCode, unknown> = {
    promotion_not_started: use.now,
    promotion_expired: use.now,
    promotion_not_applicable: use.orderType,
    promotion_already_used: use.userUseCount,
    promotion_exhausted: use.totalUseCount,
    promotion_minimum_not_met: use.subtotal,
  };
  const { error } = ELIGIBILITY_SCHEMA.validate(values, { context: terms });
  return error?.details[0]?.path[0] as PromotionErrorCode | undefined;
}

export function calculateDiscount(
  terms: DiscountTerms,
  orderType: OrderType,
  { subtotal, deliveryFee }: OrderCharges,
): number {
  const { percentBase, limit } = {
    order: { percentBase: subtotal, limit: subtotal + deliveryFee },
    delivery_fee: { percentBase: deliveryFee, limit: deliveryFee },
    none: { percentBase: 0, limit: 0 },
  }[ORDER_TYPE_TRAITS[orderType].discountScope];
  const discount = { percent: applyRate(percentBase, terms.value), fixed: terms.value, free_delivery: deliveryFee };
  return Math.min(discount[terms.kind], terms.maxDiscount ?? limit, limit);
}
