import type { PromotionInput } from '@superapp/domain/contract/admin-city.ts';
import type { Currency } from '@superapp/domain/countries.ts';
import { addToDate, type DateRange } from '@superapp/domain/date-range.ts';
import { PROMOTION_KINDS, type PromotionKind } from '@superapp/domain/enums.ts';
import { createMoneyRule, createPercentRule, createTextRule } from '@superapp/domain/field-rules.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { BASIS_POINTS_PER_UNIT, convertBpsToPercent, formatDecimalAmount } from '@superapp/domain/money.ts';
import { PROMO_CODE_PATTERN } from '@superapp/domain/promotions.ts';
import Joi from 'joi';
import type { Control } from 'react-hook-form';

const DEFAULT_DURATION_DAYS = 30;

type OptionalNumberName = 'percent' | 'fixed' | 'minSubtotal' | 'maxDiscount' | 'maxTotalUses';
type SharedFields = Pick<PromotionInput, 'code' | 'kind' | 'orderTypes' | 'isListed'> &
  PromotionInput['title'] & { period: DateRange };
type TypedFields = SharedFields & Record<OptionalNumberName | 'maxUsesPerUser', string>;
type ValidFields = SharedFields & Partial<Record<OptionalNumberName, number>> & { maxUsesPerUser: number };
export type PromotionControl = Control<TypedFields, unknown, ValidFields>;

export function createPromotionSchema(currency: Currency): Joi.ObjectSchema<ValidFields> {
  const createAmountRule = (minimum: number): Joi.Schema =>
    createMoneyRule(currency, { minimum, maximum: LIMITS.amount });
  const requireForKind = (kind: PromotionKind, rule: Joi.Schema): Joi.Schema =>
    Joi.when('kind', { is: kind, then: rule, otherwise: Joi.any().strip() });
  const limitRule = Joi.number().integer().min(1).max(LIMITS.promotionUses).empty('');
  return Joi.object<ValidFields>({
    code: createTextRule(LIMITS.promoCodeLength).pattern(PROMO_CODE_PATTERN, 'promoCode'),
    es: createTextRule(LIMITS.nameLength),
    en: createTextRule(LIMITS.nameLength),
    kind: Joi.valid(...PROMOTION_KINDS),
    percent: requireForKind('percent', createPercentRule(1, BASIS_POINTS_PER_UNIT)),
    fixed: requireForKind('fixed', createAmountRule(1)),
    minSubtotal: createAmountRule(0).optional().empty(''),
    maxDiscount: createAmountRule(1).optional().empty(''),
    orderTypes: Joi.array().min(1),
    period: Joi.object(),
    maxUsesPerUser: limitRule.required(),
    maxTotalUses: limitRule,
    isListed: Joi.boolean(),
  });
}

export function createDefaultPromotion(today: string): PromotionInput {
  return {
    code: '',
    title: { es: '', en: '' },
    kind: 'percent',
    value: 1000,
    minSubtotal: 0,
    maxDiscount: null,
    orderTypes: ['delivery', 'shop'],
    startsOn: today,
    endsOn: addToDate(today, DEFAULT_DURATION_DAYS - 1),
    maxUsesPerUser: 1,
    maxTotalUses: null,
    isListed: true,
  };
}

export function convertPromotionToFields(promotion: PromotionInput): TypedFields {
  const { code, title, kind, value, orderTypes, isListed } = promotion;
  const formatAmount = (amount: number | null): string => (amount ? formatDecimalAmount(amount) : '');
  return {
    ...title,
    code,
    kind,
    orderTypes,
    isListed,
    percent: kind === 'percent' ? String(convertBpsToPercent(value)) : '',
    fixed: kind === 'fixed' ? formatAmount(value) : '',
    minSubtotal: formatAmount(promotion.minSubtotal),
    maxDiscount: formatAmount(promotion.maxDiscount),
    period: { from: promotion.startsOn, to: promotion.endsOn },
    maxUsesPerUser: String(promotion.maxUsesPerUser),
    maxTotalUses: String(promotion.maxTotalUses ?? ''),
  };
}

export function convertFieldsToPromotion(fields: ValidFields): PromotionInput {
  const { es, en, percent, fixed, period, minSubtotal = 0, maxDiscount = null, maxTotalUses = null, ...terms } = fields;
  return {
    ...terms,
    title: { es, en },
    value: percent ?? fixed ?? 0,
    startsOn: period.from,
    endsOn: period.to,
    minSubtotal,
    maxDiscount,
    maxTotalUses,
  };
}
